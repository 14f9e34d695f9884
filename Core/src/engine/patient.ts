import { createPatientAlerting } from '../alarms';
import { createLog, createSync, openDosingPhone, type Sender } from '../data';
import { createGlucose } from '../devices';
import { createHistory } from '../history';
import { createBasal, createCalculator, createPairing, createPump } from '../insulin';
import type { Service, User } from '../model';
import { joinServices, openAccountData } from './account-data';
import { followDevices } from './follow-devices';
import { shareChannel } from './shared-channel';
import type { PatientEngine, Ports, StartOptions } from './types';

export function createPatientEngine(
  ports: Ports,
  user: User,
  options: StartOptions = {},
): PatientEngine {
  const stored = openAccountData(ports, user, (): number => pump.highestRateUph());
  const dosingPhone = openDosingPhone({ ...ports, ...stored });
  // Sync makes its first request only once the engine is whole.
  const sender: Sender = { dosingPhone, status: () => undefined, ageOf: () => undefined };
  const data = { ...stored, sync: createSync({ ...ports, ...stored, ...options, sender }) };
  const shared = { ...ports, ...data, dosingPhone, channel: shareChannel(ports.channel) };
  const pump = createPump({
    ...shared,
    therapy: () => data.settings.state.getState().therapy,
    isRestoring: () => data.sync.state.getState().restoring !== undefined,
  });
  const glucose = createGlucose(shared);
  followDevices(dosingPhone, pump, glucose);
  const parts = { ...shared, pump, glucose };
  const alerting = createPatientAlerting(parts);
  const pairing = createPairing(parts);
  const history = createHistory(parts);
  const radio: Service = { wake: () => undefined, stop: () => ports.radio.close() };

  return {
    ...data,
    ...joinServices([pump, glucose, pairing, alerting, data.sync, history, radio]),
    role: 'patient',
    dosingPhone,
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
