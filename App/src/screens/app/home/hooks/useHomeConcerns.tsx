import { timeLeftMs, type Alert, type Status } from '@companion/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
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
import { usePatient } from '@/stores/engine';
import {
  alertConcern,
  isAboutNoInsulin,
  isPartOf,
  lowsFirst,
  missedConcern,
  stopUseConcern,
} from '../../alerts/alert-concerns';
import { NextStepButton } from '../../alerts/components/NextStepButton';
import { UsingInjections } from '../../alerts/components/QuietAlarms';
import { StopBasal } from '../../alerts/components/StopBasal';
import {
  basalCommandConcern,
  bolusConcern,
  oldPatchConcern,
  tempBasalConcern,
} from '../pump-concerns';
import { useDeviceConcerns } from './useDeviceConcerns';

const NEXT_STEPS = {
  occluded: 'replacePatch',
  empty: 'replacePatch',
  expired: 'replacePatch',
  noProgram: 'startBasal',
  noPatch: 'pairPatch',
} as const;

const ROLE_LOST: Concern = {
  id: 'role-lost',
  tone: 'caution',
  icon: Smartphone,
  title: 'Another phone is now your dosing phone',
  message: 'Caregivers see its figures, not these. This phone still alarms for its own devices.',
};

function ownNoInsulinConcern(status?: Status): Concern | undefined {
  const concern = noInsulinConcern(status);
  if (!concern || !status?.noInsulin) return undefined;
  const { cause, injectionsLeftMs } = status.noInsulin;
  const actions = (
    <>
      <NextStepButton step={NEXT_STEPS[cause]} />
      <UsingInjections label={injectionsLeftMs ? 'Change how long' : 'I’m using injections'} />
    </>
  );
  return { ...concern, actions };
}

/** Caregivers who will not be alerted as the patient expects (A11, A14). */
function useCaregiverConcerns(): Concern[] {
  const { sharing, ages } = usePatient();
  const { people, ended } = useStore(sharing.state);
  return applying([
    ...ended.map(({ shareId, displayName }): Concern => ({
      id: `ended-${shareId}`,
      tone: 'caution',
      icon: UserRoundX,
      title: `${displayName} deleted their account`,
      message: 'They no longer get your alarms.',
      actions: <MinorButton label="Dismiss" onPress={() => sharing.dismissEnded(shareId)} />,
    })),
    ...people.map(
      ({ id, caregiverName, inviteEmail, pause }) =>
        pause && pauseLine(id, caregiverName ?? inviteEmail, timeLeftMs(ages, pause)),
    ),
  ]);
}

/** All that is running or wrong for a patient, the most urgent first. */
export function useHomeConcerns(status?: Status): Concern[] {
  const { alerts, pump, ages, dosingPhone } = usePatient();
  const { role } = useStore(dosingPhone.state);
  const state = useStore(pump.state);
  const alertsState = useStore(alerts.state);
  const devices = useDeviceConcerns(status);
  const { boluses, basalCommand } = state;
  const stopUse = alertsState.stopUse.find(({ isPast }) => !isPast);

  const isViewer = role === 'viewer';
  const noInsulin = isViewer ? noInsulinConcern(status) : ownNoInsulinConcern(status);
  const oldPatch =
    isViewer && !state.awaitingOffBody ? oldPatchLine(status) : oldPatchConcern(state);
  const phone = [...(isViewer ? [] : devices), ...useAppConcerns()];
  const open = boluses.find((tracked) => tracked.open);
  const ended = boluses.find((tracked) => tracked.needsAttention && !tracked.open);
  const active = (level: Alert['alarm']['level']): Concern[] =>
    alertsState.active
      .filter((alert) => alert.alarm.level === level && !isPartOf(alert, stopUse))
      .filter((alert) => alert.id !== alertsState.banner?.id)
      .filter((alert) => !(isAboutNoInsulin(alert) && noInsulin))
      .filter(({ alarm }) => !(alarm.code.startsWith('bolus_') && (open ?? ended)))
      .filter(({ alarm }) => !(alarm.code === 'patch_key_lost' && oldPatch?.tone === 'warning'))
      .map(alertConcern);

  const concerns = applying([
    stopUse && {
      ...stopUseConcern(stopUse),
      actions: stopUse.side === 'low' && <StopBasal offered={stopUse.offers.stopBasal} />,
    },
    ...active('warning'),
    oldPatch?.tone === 'warning' && oldPatch,
    noInsulin?.tone === 'warning' && noInsulin,
    ...phone.filter(({ minor }) => !minor),
    !open && ended && bolusConcern(ended, state, pump),
    basalCommand && basalCommandConcern(basalCommand),
    ...active('caution'),
    missedConcern(alertsState.missed, alerts),
    noInsulin?.tone === 'caution' && noInsulin,
    role === 'former' && ROLE_LOST,
    oldPatch?.tone === 'caution' && oldPatch,
    isViewer ? tempBasalLine(status) : tempBasalConcern(state, ages),
    ...phone.filter(({ minor }) => minor),
    ...useCaregiverConcerns(),
  ]);
  // An open bolus leads, so that it is plain what the pinned Cancel would stop.
  return applying([open && bolusConcern(open, state, pump), ...lowsFirst(concerns)]);
}
