import type { ReactNode } from 'react';
import { Caption } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { formatDayAndClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { NoticePoints } from '@/screens/onboarding/components/NoticePoints';
import { useEngine } from '@/stores/engine';

export function NoticeScreen(): ReactNode {
  const { user } = useEngine();
  const nowMs = useNow();
  return (
    <Screen title="Safety notice">
      <NoticePoints />
      <Caption className="px-4">
        Accepted: {formatDayAndClock(user.disclaimerAcceptedAt, nowMs)}
      </Caption>
    </Screen>
  );
}
