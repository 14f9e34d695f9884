import type { DosingPhone } from '../../data';
import type { Glucose } from '../../devices/glucose';
import type { Pairing } from '../../insulin/pairing';
import type { Pump } from '../../insulin/pump';
import type { Ages } from '../../model';
import type { Care } from '../care';
import type { Sharing } from '../sharing';
import type { Alerts } from '../types';
import type { ReadinessInput } from './types';

interface PatientParts {
  role: 'patient';
  ages: Ages;
  dosingPhone: DosingPhone;
  glucose: Glucose;
  pairing: Pairing;
  pump: Pump;
  sharing: Sharing;
}

export type WatchedEngine = { alerts: Alerts } & (PatientParts | { role: 'caregiver'; care: Care });

function devicesOf({ ages, glucose, pairing, pump }: PatientParts): ReadinessInput['devices'] {
  const { sensor } = glucose.state.getState();
  const { patch } = pump.state.getState();
  const readingAgeMs = glucose.latest('sensor')?.ageMs ?? Infinity;
  return {
    radio: pairing.state.getState().radio,
    sensor: sensor && {
      ...sensor,
      silentMs: Math.min(readingAgeMs, ages.of(sensor.paired).mostMs),
    },
    patch: patch && {
      link: patch.link,
      silentMs: ages.of(patch.heard).mostMs,
    },
  };
}

export function factsOf(
  engine: WatchedEngine,
): Pick<ReadinessInput, 'role' | 'sharing' | 'nobodyReachable' | 'devices'> {
  const { role } = engine;
  if (role === 'caregiver')
    return { role, sharing: engine.care.state.getState().patients.length > 0 };
  const { shares, current } = engine.sharing.state.getState();
  return {
    role,
    // While the server is silent, an invite may have been redeemed.
    sharing: shares.some(({ state }) => state === 'active' || (state === 'invited' && !current)),
    nobodyReachable: current && !shares.some(({ reachable }) => reachable),
    devices:
      engine.dosingPhone.state.getState().role === 'viewer' ? 'elsewhere' : devicesOf(engine),
  };
}
