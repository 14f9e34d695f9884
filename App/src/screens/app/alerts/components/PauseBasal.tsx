import { LIMITS } from '@companion/core';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';

/** The shortest that there is, since a forgotten pause has dangers of its own. */
const PAUSE = { percent: 0, durationMin: LIMITS.tempBasalMin.min };

export function PauseBasal({ disabled }: { disabled?: boolean }): ReactNode {
  const { pump, basal } = usePatient();
  const temp = useStore(pump.state, (state) => state.tempBasal);
  const nowMs = useNow();
  const [refusal, setRefusal] = useState<string>();
  const paused = temp?.percent === 0 && temp.endsAtMs > nowMs;
  // An unanswered command can turn out to have been taken.
  if (paused && refusal) setRefusal(undefined);

  const pause = async (): Promise<void> => {
    setRefusal(undefined);
    const outcome = await basal.startTemp(PAUSE);
    if (!outcome.ok) setRefusal(outcome.message);
  };

  if (paused) {
    const title = `Basal is at 0% until ${formatClock(temp.endsAtMs)}`;
    return <Notice title={title} message="It then resumes by itself." />;
  }
  return (
    <>
      {refusal && <Notice tone="warning" title="Basal may still be running" message={refusal} />}
      <Button
        label={`Set basal to 0% for ${PAUSE.durationMin} min`}
        icon={Pause}
        variant="dangerSoft"
        disabled={disabled}
        onPress={pause}
      />
    </>
  );
}
