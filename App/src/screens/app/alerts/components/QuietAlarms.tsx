import { INJECTION_HOURS, PAUSE_HOURS } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { MinorButton } from '@/components/Button';
import { Segmented } from '@/components/fields/Segmented';
import { Confirm, type ConfirmProps } from '@/components/overlays/ConfirmDialog';
import { StatusLine } from '@/components/StatusLine';
import { formatWhen } from '@/lib/time';
import { useCaregiver, usePatient } from '@/stores/engine';
import { dateOf } from '../wording';

interface AskHowLongProps<Hours> extends Pick<ConfirmProps, 'trigger' | 'title' | 'message'> {
  /** The first word of the button, as in "Pause for 4 hours". */
  verb: string;
  choices: readonly [Hours, ...Hours[]];
  onChoose: (hours: Hours) => void;
}

function AskHowLong<Hours extends number>(props: AskHowLongProps<Hours>): ReactNode {
  const { trigger, verb, choices, onChoose, ...words } = props;
  const [hours, setHours] = useState(choices[0]);
  const options = choices.map((value) => ({ value, label: `${value} h` }));
  const fromShortest = (ask: () => void) => (): void => {
    setHours(choices[0]);
    ask();
  };
  return (
    <Confirm
      {...words}
      trigger={(ask) => trigger(fromShortest(ask))}
      confirmLabel={`${verb} for ${hours} ${hours === 1 ? 'hour' : 'hours'}`}
      onConfirm={() => onChoose(hours)}
    >
      <Segmented label="How long" hideLabel options={options} value={hours} onChange={setHours} />
    </Confirm>
  );
}

/** Quietens the no-insulin warning for some hours (A12). */
export function UsingInjections({ label }: { label: string }): ReactNode {
  const { alerts } = usePatient();
  return (
    <AskHowLong
      trigger={(ask) => <MinorButton label={label} onPress={ask} />}
      title="Using injections?"
      message="The no-insulin alarm stays quiet for this long, and caregivers can see why. Glucose alarms still sound."
      verb="Quiet"
      choices={INJECTION_HOURS}
      onChoose={alerts.usingInjections}
    />
  );
}

/** A caregiver's pause of one patient's alarms, and the way out of it (A14). */
export function PauseAlarms({ patientId }: { patientId: string }): ReactNode {
  const { alerts } = useCaregiver();
  const pause = useStore(alerts.state).pauses.find((one) => one.patientId === patientId);
  if (pause) {
    return (
      <StatusLine
        testID="alarms-paused"
        tone="caution"
        icon={BellOff}
        title={`Alarms paused until ${formatWhen(dateOf(pause.endBootMs))}. A very low still sounds.`}
        action="Resume"
        onPress={() => alerts.resume(patientId)}
      />
    );
  }
  return (
    <AskHowLong
      trigger={(ask) => (
        <StatusLine tone="muted" icon={BellOff} title="Pause alarms" onPress={ask} />
      )}
      title="Pause alarms?"
      message="A very low still sounds, and the rest show in silence. The patient and their other caregivers see that you have paused."
      verb="Pause"
      choices={PAUSE_HOURS}
      onChoose={(hours) => alerts.pause(patientId, hours)}
    />
  );
}
