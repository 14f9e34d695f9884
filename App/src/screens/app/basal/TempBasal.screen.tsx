import { formatDuration, formatUnits, LIMITS, MINUTE_MS } from '@companion/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { ValueLine } from '@/components/ValueLine';
import { Screen } from '@/layouts/Screen.layout';
import { formatClock } from '@/lib/time';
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
  // The percent that is waiting to be confirmed.
  const [asking, setAsking] = useState<number>();
  const { send, ...answer } = useBasalCommand();
  useEffect(() => pump.refresh(), [pump]);

  const preview = basal.previewTemp({ percent, durationMin });
  const duration = formatDuration(durationMin * MINUTE_MS);
  const stopping = asking === 0;

  function result(of: number): ReactNode {
    const rates = basal.previewTemp({ percent: of, durationMin });
    if (!rates.ok) return null;
    return (
      <>
        <ValueLine label="Basal rate" value={formatRates(rates.value)} />
        <ValueLine label="Until" value={formatClock(nowMs + durationMin * MINUTE_MS)} />
      </>
    );
  }

  function start(confirmed: number): void {
    setAsking(undefined);
    send(
      () => basal.startTemp({ percent: confirmed, durationMin }),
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
            <Refusal testID="temp-refusal" message={preview.message}>
              {!program && (
                <MinorButton
                  label={patch ? 'Set up basal' : 'Pair a patch'}
                  onPress={() => navigation.navigate(patch ? 'BasalPrograms' : 'PatchChange')}
                />
              )}
            </Refusal>
          )}
          <Button
            label="Review temp basal"
            disabled={!preview.ok}
            onPress={() => setAsking(percent)}
          />
          {patch && (
            <Button
              label="Stop basal (0%)"
              variant="dangerSoft"
              size="small"
              onPress={() => setAsking(0)}
            />
          )}
        </>
      }
    >
      <TempBasalCard />
      <StepCard
        label="Percent"
        hint="100% is your usual basal."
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
      {preview.ok && <Card testID="temp-result">{result(percent)}</Card>}
      {asking !== undefined && (
        <ConfirmDialog
          open
          title={
            stopping ? `Stop basal for ${duration}?` : `Run basal at ${asking}% for ${duration}?`
          }
          message={`${tempBasal ? `This replaces your ${tempBasal.percent}% temp basal. ` : ''}Afterwards your usual basal starts again by itself.`}
          confirmLabel={stopping ? 'Stop basal' : 'Start temp basal'}
          onConfirm={() => start(asking)}
          onCancel={() => setAsking(undefined)}
        >
          {result(asking)}
        </ConfirmDialog>
      )}
    </Screen>
  );
}
