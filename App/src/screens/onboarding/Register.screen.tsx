import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CheckboxField } from '@/components/fields/Toggles';
import { Page } from '@/layouts/Page.layout';
import type { RouteProps } from '@/navigation/routes';
import { NoticePoints } from './components/NoticePoints';

/** The first of registration's three steps. */
export function RegisterScreen({ navigation }: RouteProps<'Register'>): ReactNode {
  const [noticeAccepted, setNoticeAccepted] = useState(false);
  const [tried, setTried] = useState(false);

  const proceed = (): void => {
    setTried(true);
    if (noticeAccepted) navigation.navigate('ChooseRole', { noticeAccepted });
  };

  return (
    <Page
      title="Before you start"
      onBack={() => navigation.goBack()}
      footer={
        <>
          <CheckboxField
            label="I have read and accept this notice"
            value={noticeAccepted}
            error={tried && !noticeAccepted ? 'Tick the box to continue.' : undefined}
            className="px-2"
            onChange={setNoticeAccepted}
          />
          <Button label="Continue" onPress={proceed} />
        </>
      }
    >
      <NoticePoints />
    </Page>
  );
}
