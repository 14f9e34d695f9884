import { describeRemoval, describeUnmonitored, type LinkedPatient } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useStore } from 'zustand';
import { MinorButton } from '@/components/Button';
import { applying, type Concern } from '@/components/concerns/concern';
import {
  noInsulinConcern,
  oldPatchLine,
  pauseLine,
  tempBasalLine,
} from '@/components/status/status-concerns';
import { useAppConcerns } from '@/layouts/useAppConcerns';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import { useStatus } from '@/stores/status';
import {
  alertConcern,
  isAboutNoInsulin,
  isPartOf,
  lowsFirst,
  missedConcern,
  stopUseConcern,
} from '../../alerts/alert-concerns';
import { AlertProgress } from '../../alerts/components/AlertProgress';

function unmonitoredConcern(patient: LinkedPatient): Concern | undefined {
  const message = describeUnmonitored(patient);
  if (!message) return undefined;
  const title = `No ${patient.monitoring === 'noSensor' ? 'sensor ' : ''}alarms will come`;
  return { id: 'unmonitored', tone: 'caution', icon: BellOff, title, message };
}

/** All that is running or wrong for one patient, the most urgent first. */
export function usePatientConcerns(
  patient: LinkedPatient,
  { besideBanner = false } = {},
): Concern[] {
  const { alerts, ages, user } = useCaregiver();
  const state = useStore(alerts.state);
  const status = useStatus(patient.id);
  const { pauses = [], received } = patient;
  const heldMs = received ? ages.of(received).leastMs : 0;
  const stopUse = state.stopUse.find(
    ({ patientId, isPast }) => patientId === patient.id && !isPast,
  );
  const noInsulin = noInsulinConcern(status);
  const active = state.active.filter(
    ({ id, alarm }) => alarm.userId === patient.id && !(besideBanner && id === state.banner?.id),
  );
  const cause = active.find(isAboutNoInsulin);
  const severe = active.find((alert) => isPartOf(alert, stopUse));
  // The patient's acknowledgement stays in view on the card that stands for its alert (A9).
  const concerns = applying([
    stopUse && {
      ...stopUseConcern(stopUse),
      actions: severe && <AlertProgress alert={severe} />,
    },
    ...active
      .filter((alert) => alert !== severe && !(isAboutNoInsulin(alert) && noInsulin))
      .map(alertConcern),
    noInsulin && { ...noInsulin, actions: cause && <AlertProgress alert={cause} /> },
    !active.some(({ alarm }) => alarm.code === 'alerts_ended') && unmonitoredConcern(patient),
    oldPatchLine(status),
    tempBasalLine(status),
    ...pauses
      .filter(({ userId }) => userId !== user.id)
      .map(({ userId, displayName, leftMs }) => pauseLine(userId, displayName, leftMs - heldMs)),
  ]);
  const isWarning = ({ tone }: Concern): number => Number(tone === 'warning');
  return lowsFirst(concerns.sort((a, b) => isWarning(b) - isWarning(a)));
}

/** What is wrong on the caregiver's own side, or concerns more than one patient. */
export function useOwnConcerns(): Concern[] {
  const { alerts, care } = useCaregiver();
  const { active, missed, banner } = useStore(alerts.state);
  const { patients, removed } = useStore(care.state);
  useNow();
  return applying([
    ...useAppConcerns(),
    ...active
      .filter((alert) => alert.id !== banner?.id)
      .filter(({ alarm }) => !patients.some(({ id }) => id === alarm.userId))
      .map(alertConcern),
    missedConcern(missed, alerts),
    ...removed.map(({ id, displayName, reason }): Concern => ({
      id: `removed-${id}`,
      tone: 'caution',
      icon: UserRoundX,
      title: describeRemoval(displayName, reason).title,
      message: describeRemoval(displayName, reason).body,
      actions: <MinorButton label="Dismiss" onPress={() => care.dismissRemoved(id)} />,
    })),
  ]);
}
