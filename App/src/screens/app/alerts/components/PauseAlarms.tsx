import { PAUSE_HOURS } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusLine } from '@/components/StatusLine';
import { formatWhen } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import { dateOf } from '../wording';
import { QuietDialog } from './QuietDialog';

/** A caregiver's pause of one patient's alarms, and the way out of it (A14). */
export function PauseAlarms({ patientId }: { patientId: string }): ReactNode {
  const { alerts } = useCaregiver();
  const pause = useStore(alerts.state).pauses.find((one) => one.patientId === patientId);
  const nowMs = useNow();
  const [asking, setAsking] = useState(false);
  if (pause) {
    return (
      <StatusLine
        testID="alarms-paused"
        tone="caution"
        icon={BellOff}
        title={`Alarms paused until ${formatWhen(dateOf(pause.endBootMs), nowMs)}. A very low still sounds.`}
        action="Resume"
        onPress={() => alerts.resume(patientId)}
      />
    );
  }
  return (
    <>
      <StatusLine
        tone="muted"
        icon={BellOff}
        title="Pause alarms"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <QuietDialog
          title="Pause alarms?"
          message="A very low still sounds, and the rest show in silence. The patient and their other caregivers see that you have paused."
          verb="Pause"
          choices={PAUSE_HOURS}
          onChoose={(hours) => alerts.pause(patientId, hours)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
