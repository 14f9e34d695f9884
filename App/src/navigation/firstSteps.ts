import { CommonActions } from '@react-navigation/native';
import type { Engine } from '@/stores/engine';
import { navigationRef } from './routes';

/** Leaves the alarm permission step: for Pairing if the patient has no device, else for Home. */
export function leaveAlarmStep(engine: Engine): void {
  const unpaired =
    engine.role === 'patient' &&
    !engine.pump.state.getState().patch &&
    !engine.glucose.state.getState().sensor;
  const routes = unpaired ? [{ name: 'Tabs' }, { name: 'Pairing' }] : [{ name: 'Tabs' }];
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}
