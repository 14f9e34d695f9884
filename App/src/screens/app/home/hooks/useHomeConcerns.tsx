import { toIso, type Alert, type PumpState } from '@companion/core';
import Activity from 'lucide-react-native/icons/activity';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { applying, type Concern } from '@/components/concerns/concern';
import { useAppConcerns } from '@/layouts/useAppConcerns';
import { navigationRef } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import {
  alertConcern,
  isAboutNoInsulin,
  isPartOf,
  lowsFirst,
  missedConcern,
  noInsulinConcern,
  stopUseConcern,
} from '../../alerts/alert-concerns';
import { NextStepButton, type NextStep } from '../../alerts/components/NextStepButton';
import { StopBasal } from '../../alerts/components/StopBasal';
import { UsingInjections } from '../../alerts/components/UsingInjections';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';
import {
  basalCommandConcern,
  bolusConcern,
  oldPatchConcern,
  tempBasalConcern,
} from '../pump-concerns';

type Cause = NonNullable<PumpState['noInsulin']>['cause'];

const NO_INSULIN: Record<Cause, { words: string; step: NextStep }> = {
  occluded: { words: 'Patch blocked', step: 'replacePatch' },
  empty: { words: 'Patch empty', step: 'replacePatch' },
  expired: { words: 'Patch expired', step: 'replacePatch' },
  noProgram: { words: 'No basal is running', step: 'startBasal' },
  noPatch: { words: 'No patch', step: 'pairPatch' },
};

function useNoInsulinConcern(): Concern | undefined {
  const { noInsulin, awaitingOffBody, nowMs } = usePumpNow();
  const injectionsUntil = useStore(usePatient().alerts.state).noInsulin[0]?.injectionsUntil;
  // A patch that never confirmed its stop may be delivering, so "no insulin" could be false.
  if (!noInsulin || awaitingOffBody) return undefined;
  const { words, step } = NO_INSULIN[noInsulin.cause];
  return {
    ...noInsulinConcern({ since: toIso(noInsulin.sinceMs), injectionsUntil }, words, nowMs),
    actions: (
      <>
        <NextStepButton step={step} />
        <UsingInjections label={injectionsUntil ? 'Change how long' : 'I’m using injections'} />
      </>
    ),
  };
}

function useDeviceConcerns(): { bluetooth?: Concern; sensors: Concern[] } {
  const { sensor, meter } = useStore(usePatient().glucose.state);
  const problem = useBluetoothProblem();
  const open = (): void => navigationRef.navigate('Pairing');
  const line = { icon: Activity, tone: 'caution', minor: true, open } as const;
  return {
    bluetooth: problem && {
      id: 'bluetooth',
      tone: 'warning',
      icon: BluetoothOff,
      title: problem.title,
      message: problem.message,
      actions: problem.fix && (
        <Button label={problem.fix.label} size="small" onPress={problem.fix.apply} />
      ),
    },
    sensors: applying([
      !sensor && !meter && { ...line, id: 'sensor', tone: 'accent', title: 'Pair a sensor' },
      !problem &&
        sensor?.link === 'disconnected' && { ...line, id: 'sensor', title: 'Sensor not connected' },
      sensor?.fault !== undefined && { ...line, id: 'sensor-fault', title: sensor.fault },
      meter?.fault !== undefined && { ...line, id: 'meter-fault', title: meter.fault },
    ]),
  };
}

/** All that is running or wrong for a patient, the most urgent first. */
export function useHomeConcerns(): Concern[] {
  const { alerts, pump } = usePatient();
  const state = usePumpNow();
  const alertsState = useStore(alerts.state);
  const noInsulin = useNoInsulinConcern();
  const { bluetooth, sensors } = useDeviceConcerns();
  const app = useAppConcerns();
  const { boluses, basalCommand, nowMs } = state;
  const [stopUse] = alertsState.stopUse;

  const open = boluses.find((tracked) => tracked.open);
  const ended = boluses.find((tracked) => tracked.needsAttention && !tracked.open);
  const oldPatch = oldPatchConcern(state);
  const active = (level: Alert['alarm']['level']): Concern[] =>
    alertsState.active
      .filter((alert) => alert.alarm.level === level && !isPartOf(alert, stopUse))
      .filter((alert) => !(isAboutNoInsulin(alert) && noInsulin))
      .filter(({ alarm }) => !(alarm.code.startsWith('bolus_') && (open ?? ended)))
      .filter(({ alarm }) => !(alarm.code === 'patch_key_lost' && oldPatch))
      .map((alert) => alertConcern(alert, nowMs));

  const concerns = applying([
    stopUse && {
      ...stopUseConcern(stopUse, nowMs),
      actions: stopUse.side === 'low' && <StopBasal offered={stopUse.offers.stopBasal} />,
    },
    ...active('warning'),
    oldPatch?.tone === 'warning' && oldPatch,
    noInsulin?.tone === 'warning' && noInsulin,
    bluetooth,
    ...app.filter(({ minor }) => !minor),
    !open && ended && bolusConcern(ended, state, pump),
    basalCommand && basalCommandConcern(basalCommand),
    ...active('caution'),
    missedConcern(alertsState.missed, alerts, nowMs),
    noInsulin?.tone === 'caution' && noInsulin,
    oldPatch?.tone === 'caution' && oldPatch,
    tempBasalConcern(state),
    ...sensors,
    ...app.filter(({ minor }) => minor),
  ]);
  // An open bolus leads, so that it is plain what the pinned Cancel would stop.
  return applying([open && bolusConcern(open, state, pump), ...lowsFirst(concerns)]);
}
