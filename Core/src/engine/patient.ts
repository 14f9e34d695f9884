import { createPatientAlerting } from '../alarms';
import { createLog, createSync, openDosingPhone, type Sender } from '../data';
import { createGlucose } from '../devices';
import { createHistory } from '../history';
import { createBasal, createCalculator, createPairing, createPump } from '../insulin';
import type { User } from '../model';
import { joinServices, openAccountData } from './account-data';
import { followDevices } from './follow-devices';
import { shareChannel } from './shared-channel';
import { createStatus } from './status';
import type { PatientEngine, Ports, StartOptions } from './types';

export function createPatientEngine(
  ports: Ports,
  user: User,
  options: StartOptions = {},
): PatientEngine {
  const stored = openAccountData(ports, user, {
    highestRateInForceUph: (): number => pump.highestRateUph(),
    publishedRateUph: (): number => status.published()?.highestBasalUph ?? 0,
  });
  const dosingPhone = openDosingPhone({ ...ports, ...stored });
  // Sync makes its first request only once the engine is whole.
  const sender: Sender = {
    dosingPhone,
    status: () => status.toSend(),
    ageOf: (record) => pump.ageOf(record) ?? alerting.ageOf(record) ?? calculator.ageOf(record),
  };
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
  const calculator = createCalculator(parts);
  const basal = createBasal(parts);
  const status = createStatus({ ...parts, calculator, basal, alerts: alerting.alerts });
  const pairing = createPairing(parts);
  const history = createHistory(parts);
  const radio = { stop: (): void => ports.radio.close() };

  return {
    ...data,
    ...joinServices([pump, glucose, pairing, alerting, status, data.sync, history, radio]),
    role: 'patient',
    dosingPhone,
    pump,
    glucose,
    history,
    alerts: alerting.alerts,
    sharing: alerting.sharing,
    status,
    calculator,
    basal,
    pairing,
    log: createLog({ ...shared, storeInjection: pump.saveInjection }),
  };
}
