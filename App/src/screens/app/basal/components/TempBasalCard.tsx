import { formatDuration, timeLeftMs } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Confirm } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { Caption, Title } from '@/components/Text';
import { formatClock } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';

/** It asks first where cancelling gives more insulin (B6). */
function CancelTempBasal({ percent, again }: { percent: number; again: boolean }): ReactNode {
  const { basal } = usePatient();
  const [refusal, setRefusal] = useState<string>();

  async function cancel(): Promise<void> {
    const outcome = await basal.cancelTemp();
    setRefusal(outcome.ok ? undefined : outcome.message);
  }

  return (
    <>
      <Refusal message={refusal} />
      <Confirm
        trigger={(ask) => (
          <MinorButton
            label={again ? 'Cancel again' : 'Cancel temp basal'}
            onPress={() => (basal.cancelRaisesBasal() ? ask() : cancel())}
          />
        )}
        title="Go back to full basal?"
        message={`You will get more insulin. Basal rises from ${percent}% to 100% right away.`}
        confirmLabel="Raise to 100%"
        cancelLabel={`Keep ${percent}%`}
        onConfirm={() => void cancel()}
      />
    </>
  );
}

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
      <CancelTempBasal key={id} percent={percent} again={cancel === 'unanswered'} />
    </Card>
  );
}
