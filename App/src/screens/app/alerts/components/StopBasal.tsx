import { LIMITS, timeLeftMs } from '@companion/core';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Refusal } from '@/components/Refusal';
import { Strong } from '@/components/Text';
import { formatClock } from '@/lib/time';
import { useArmed } from '@/lib/useArmed';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';

/** The shortest that there is, since a forgotten stop has dangers of its own. */
const STOP = { percent: 0, durationMin: LIMITS.tempBasalMin.min };

interface StopBasalProps {
  /** Core offers it only during a low, and while basal runs (A5). */
  offered: boolean;
  disabled?: boolean;
}

/** The stop-use notice's 0% temp basal, and what came of it. */
export function StopBasal({ offered, disabled }: StopBasalProps): ReactNode {
  const { pump, basal, ages } = usePatient();
  const temp = useStore(pump.state, (state) => state.tempBasal);
  const nowMs = useNow();
  // The notice can appear under a finger that was aimed at a tile.
  const armed = useArmed();
  const [refusal, setRefusal] = useState<string>();
  const leftMs = temp?.percent === 0 ? timeLeftMs(ages, temp.end) : 0;
  const stopped = leftMs > 0;
  // An unanswered command can turn out to have been accepted.
  if (stopped && refusal) setRefusal(undefined);

  async function stop(): Promise<void> {
    setRefusal(undefined);
    const outcome = await basal.startTemp(STOP);
    if (!outcome.ok) setRefusal(`Basal may still be running. ${outcome.message}`);
  }

  if (stopped) {
    return (
      <Strong role="status" tone="accent">
        Basal is at 0% until {formatClock(nowMs + leftMs)}, then starts again.
      </Strong>
    );
  }
  if (!offered) return null;
  return (
    <>
      <Refusal message={refusal} />
      <Button
        label={`Set basal to 0% for ${STOP.durationMin} min`}
        icon={Pause}
        variant="dangerSoft"
        size="small"
        disabled={disabled || !armed}
        onPress={stop}
      />
    </>
  );
}
