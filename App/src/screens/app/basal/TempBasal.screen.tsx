import { formatUnits, LIMITS, MINUTE_MS } from '@companion/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { ValueLine } from '@/components/ValueLine';
import { Screen } from '@/layouts/Screen.layout';
import { formatClock, formatDuration } from '@/lib/time';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { useTherapyFirst } from '../bolus/hooks/useTherapyFirst';
import { BasalCommandNotice } from './components/BasalCommandNotice';
import { StepCard } from './components/StepCard';
import { TempBasalCard } from './components/TempBasalCard';
import { useBasalCommand } from './hooks/useBasalCommand';

function formatRates({ minUph, maxUph }: { minUph: number; maxUph: number }): string {
  const ends = minUph === maxUph ? [minUph] : [minUph, maxUph];
  return `${ends.map(formatUnits).join(' to ')} U/h`;
}

export function TempBasalScreen({ navigation }: RouteProps<'TempBasal'>): ReactNode {
  const { basal, pump } = usePatient();
  const therapy = useTherapyFirst({ then: 'TempBasal' });
  const { patch, program, tempBasal, nowMs } = usePumpNow();
  const [percent, setPercent] = useState(100);
  const [durationMin, setDurationMin] = useState(60);
  const [asking, setAsking] = useState(false);
  const { send, ...answer } = useBasalCommand();
  useEffect(() => pump.refresh(), [pump]);

  const preview = basal.previewTemp({ percent, durationMin });
  const duration = formatDuration(durationMin * MINUTE_MS);
  const result = preview.ok && (
    <>
      <ValueLine label="Resulting rate" value={formatRates(preview.value)} />
      <ValueLine label="Until" value={formatClock(nowMs + durationMin * MINUTE_MS)} />
    </>
  );

  function start(): void {
    setAsking(false);
    send(
      () => basal.startTemp({ percent, durationMin }),
      () => navigation.popTo('Tabs'),
    );
  }

  if (!therapy) return null;
  return (
    <Screen
      title="Temp basal"
      footer={
        <>
          <BasalCommandNotice {...answer} />
          {!preview.ok && (
            <Notice testID="temp-refusal" tone="warning" message={preview.message}>
              {!program && (
                <Button
                  label={patch ? 'Set up basal' : 'Pair a patch'}
                  variant="secondary"
                  size="small"
                  onPress={() => navigation.navigate(patch ? 'BasalPrograms' : 'Pairing')}
                />
              )}
            </Notice>
          )}
          <Button
            label="Review temp basal"
            disabled={!preview.ok}
            onPress={() => setAsking(true)}
          />
        </>
      }
    >
      <TempBasalCard />
      <StepCard
        label="Percent"
        hint="100% is unchanged, and 0% stops basal."
        {...LIMITS.tempBasalPercent}
        value={percent}
        valueText={`${percent}%`}
        onChange={setPercent}
      />
      <StepCard
        label="Duration"
        {...LIMITS.tempBasalMin}
        value={durationMin}
        valueText={duration}
        onChange={setDurationMin}
      />
      {result && <Card testID="temp-result">{result}</Card>}
      <ConfirmDialog
        open={asking}
        title={`Run basal at ${percent}% for ${duration}?`}
        message={`${tempBasal ? 'It replaces the running temp basal. ' : ''}Your program returns by itself afterwards.`}
        confirmLabel="Start temp basal"
        onConfirm={start}
        onCancel={() => setAsking(false)}
      >
        {result}
      </ConfirmDialog>
    </Screen>
  );
}
