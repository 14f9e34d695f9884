import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';
import { NotificationTest } from './NotificationTest';
import { ReadinessList } from './ReadinessList';

export function ReadinessScreen(): ReactNode {
  return (
    <Screen title="Alarm readiness" footer={<NotificationTest />}>
      <ReadinessList />
    </Screen>
  );
}
