import { createPatientAlerting } from '../alarms';
import { createLog, startClockCorrection } from '../data';
import { createGlucose } from '../devices';
import { createHistory } from '../history';
import { createBasal, createCalculator, createPairing, createPump } from '../insulin';
import type { Service, User } from '../model';
import { joinServices, openAccountData } from './account-data';
import type { PatientEngine, Ports, StartOptions } from './types';

export function createPatientEngine(
  ports: Ports,
  user: User,
  options: StartOptions = {},
): PatientEngine {
  const data = openAccountData(ports, user, {
    ...options,
    highestRateInForceUph: (): number => pump.highestRateUph(),
  });
  const shared = { ...ports, ...data };
  const clockCorrection = startClockCorrection(shared);
  const pump = createPump({
    ...shared,
    therapy: () => data.settings.state.getState().therapy,
    isRestoring: () => data.sync.state.getState().restoring !== undefined,
  });
  const glucose = createGlucose({ ...shared, onPatchTime: pump.onPatchTime });
  const parts = { ...shared, pump, glucose };
  const alerting = createPatientAlerting(parts);
  const pairing = createPairing(parts);
  const history = createHistory(parts);
  const radio: Service = { wake: () => undefined, stop: () => ports.radio.close() };

  return {
    ...data,
    ...joinServices([clockCorrection, pump, glucose, pairing, alerting, data.sync, history, radio]),
    role: 'patient',
    pump,
    glucose,
    history,
    alerts: alerting.alerts,
    sharing: alerting.sharing,
    calculator: createCalculator(parts),
    basal: createBasal(parts),
    pairing,
    log: createLog(shared),
  };
}
