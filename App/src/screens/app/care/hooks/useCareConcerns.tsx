import {
  describeRemoval,
  describeUnmonitored,
  type AlertsState,
  type PatientSummary,
} from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { applying, type Concern } from '@/components/concerns/concern';
import { useAppConcerns } from '@/layouts/useAppConcerns';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import {
  alertConcern,
  isAboutNoInsulin,
  isPartOf,
  lowsFirst,
  missedConcern,
  noInsulinConcern,
  stopUseConcern,
} from '../../alerts/alert-concerns';
import { AlertProgress } from '../../alerts/components/AlertProgress';

function unmonitoredConcern(patient: PatientSummary): Concern | undefined {
  const message = describeUnmonitored(patient);
  if (!message) return undefined;
  const title = `No ${patient.monitoring === 'noSensor' ? 'sensor ' : ''}alarms will come`;
  return { id: 'unmonitored', tone: 'caution', icon: BellOff, title, message };
}

/** All that is wrong with one patient, the most urgent first. */
export function patientConcerns(
  patient: PatientSummary,
  state: AlertsState,
  nowMs: number,
): Concern[] {
  const theirs = ({ patientId }: { patientId: string }): boolean => patientId === patient.id;
  const [stopUse, noInsulin] = [state.stopUse.find(theirs), state.noInsulin.find(theirs)];
  const active = state.active.filter(({ alarm }) => alarm.userId === patient.id);
  const cause = active.find(isAboutNoInsulin);
  const severe = active.find((alert) => isPartOf(alert, stopUse));
  // The patient's acknowledgement stays in view on the card that stands for its alert (A9).
  const concerns = applying([
    stopUse && {
      ...stopUseConcern(stopUse, nowMs),
      actions: severe && <AlertProgress alert={severe} />,
    },
    ...active
      .filter((alert) => alert !== severe && !(isAboutNoInsulin(alert) && noInsulin))
      .map((alert) => alertConcern(alert, nowMs)),
    noInsulin && {
      ...noInsulinConcern(
        noInsulin,
        cause?.alarm.code === 'no_basal' ? undefined : cause?.title,
        nowMs,
      ),
      actions: cause && <AlertProgress alert={cause} />,
    },
    !active.some(({ alarm }) => alarm.code === 'alerts_ended') && unmonitoredConcern(patient),
  ]);
  const isWarning = ({ tone }: Concern): number => Number(tone === 'warning');
  return lowsFirst(concerns.sort((a, b) => isWarning(b) - isWarning(a)));
}

/** What is wrong on the caregiver's own side, or concerns more than one patient. */
export function useOwnConcerns(): Concern[] {
  const { alerts, care } = useCaregiver();
  const { active, missed } = useStore(alerts.state);
  const { patients, removed } = useStore(care.state);
  const nowMs = useNow();
  return applying([
    ...useAppConcerns(),
    ...active
      .filter(({ alarm }) => !patients.some(({ id }) => id === alarm.userId))
      .map((alert) => alertConcern(alert, nowMs)),
    missedConcern(missed, alerts, nowMs),
    ...removed.map(({ id, displayName, reason }): Concern => ({
      id: `removed-${id}`,
      tone: 'caution',
      icon: UserRoundX,
      title: describeRemoval(displayName, reason).title,
      message: describeRemoval(displayName, reason).body,
      actions: (
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          onPress={() => care.dismissRemoved(id)}
        />
      ),
    })),
  ]);
}
