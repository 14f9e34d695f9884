import { timeLeftMs } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Caption, Title } from '@/components/Text';
import { formatClock, formatDuration } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { CancelTempBasal } from './CancelTempBasal';

export function TempBasalCard(): ReactNode {
  const { tempBasal, nowMs } = usePumpNow();
  const { ages } = usePatient();
  if (!tempBasal) return null;
  const { id, percent, end, cancel } = tempBasal;
  const leftMs = timeLeftMs(ages, end);
  const endsAt = formatClock(nowMs + leftMs);
  return (
    <Card testID="temp-basal-card" outline={cancel === 'unanswered' ? 'warning' : 'accent'}>
      <View>
        <Title>Temp basal {percent}%</Title>
        <Caption>
          {leftMs > 0
            ? `${formatDuration(leftMs)} left, until ${endsAt}`
            : `It should have ended at ${endsAt}. The patch has not confirmed that yet.`}
        </Caption>
      </View>
      {cancel === 'asked' && <Notice message="Cancelling…" />}
      {cancel === 'unanswered' && (
        <Notice
          tone="warning"
          title="Cancel not confirmed"
          message="The temp basal may still be running. Keep your phone next to the patch."
        />
      )}
      <CancelTempBasal key={id} />
    </Card>
  );
}
