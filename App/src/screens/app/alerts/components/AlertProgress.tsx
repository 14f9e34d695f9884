import type { Alert } from '@companion/core';
import type { ReactNode } from 'react';
import { Caption } from '@/components/Text';
import { useNow } from '@/lib/useNow';
import { describeProgress } from '../wording';

/** Who has answered and when, and how far the alert has travelled (A9). */
export function AlertProgress(props: { alert: Alert; className?: string }): ReactNode {
  const { alert, className } = props;
  useNow();
  const progress = describeProgress(alert);
  if (!progress) return null;
  return (
    <Caption tone={alert.relay?.stage === 'waiting' ? 'caution' : 'default'} className={className}>
      {progress}
    </Caption>
  );
}
