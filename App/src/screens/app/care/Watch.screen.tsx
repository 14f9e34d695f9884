import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { Screen } from '@/layouts/Screen.layout';
import { useCaregiver } from '@/stores/engine';
import { readinessStore } from '@/stores/readiness.store';
import { ActiveAlerts } from './components/ActiveAlerts';
import { PatientGlucose } from './components/PatientGlucose';
import { RemovedNotices } from './components/RemovedNotices';

const TAG = 'watch';

const ADVICE =
  Platform.OS === 'ios'
    ? 'Leave this open, plugged in, with the volume up. If you lock the iPhone or open another app, no alarm arrives until you come back.'
    : 'Leave this open, plugged in, with the volume up.';

/** False when the system refused. A browser lets go whenever its tab is hidden, so it asks again. */
function useScreenAwake(): boolean {
  const [awake, setAwake] = useState(true);
  useEffect(() => {
    const hold = (): void => {
      if (AppState.currentState !== 'active') return;
      activateKeepAwakeAsync(TAG).then(
        () => setAwake(true),
        () => setAwake(false),
      );
    };
    const subscription = AppState.addEventListener('change', hold);
    hold();
    return () => {
      subscription.remove();
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, []);
  return awake;
}

export function WatchScreen(): ReactNode {
  const patients = useStore(useCaregiver().care.state, (state) => state.patients);
  const checks = useStore(readinessStore, (state) => state.readiness?.checks) ?? [];
  const problems = checks.filter(({ state, fix }) => state === 'problem' && fix !== 'watchScreen');
  const awake = useScreenAwake();
  return (
    <Screen title="Watch">
      <RemovedNotices />
      {problems.map(({ id, title, detail }) => (
        <Notice key={id} tone="caution" title={title} message={detail} />
      ))}
      {patients.map((patient) => (
        <PatientGlucose key={patient.id} patient={patient} />
      ))}
      {awake ? (
        <Notice title="The screen stays on" message={ADVICE} />
      ) : (
        <Notice
          tone="warning"
          title="The screen may turn off"
          message={`Turn off auto-lock in system settings. ${ADVICE}`}
        />
      )}
      <ActiveAlerts />
    </Screen>
  );
}
