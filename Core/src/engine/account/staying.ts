import type { Role } from '../../model';
import type { AccountState } from './types';

type Engine = AccountState['engine'];

const OTHER_ACCOUNT_BUSY =
  'A bolus is running or unconfirmed on this phone. Change accounts once it has ended.';
const OTHER_ACCOUNT_PAIRED =
  'This account has a patch or sensor paired. To change accounts, continue offline and sign out in Settings.';

/** An unconfirmed bolus counts, since the patch may be delivering it. */
export function isDelivering(engine: Engine): boolean {
  return (
    engine?.role === 'patient' && engine.pump.state.getState().boluses.some(({ open }) => open)
  );
}

/** Only this phone can stop that patch, or knows that it may still be delivering. */
export function holdsPatch(engine: Engine): boolean {
  const pump = engine?.role === 'patient' ? engine.pump.state.getState() : undefined;
  return (pump?.patch ?? pump?.awaitingOffBody) !== undefined;
}

/** Why another account cannot take this one's place. Sign-out warns of what that would end (S4). */
export function reasonToStay(engine: Engine): string | undefined {
  if (engine?.role !== 'patient') return undefined;
  if (isDelivering(engine)) return OTHER_ACCOUNT_BUSY;
  const isPaired = holdsPatch(engine) || engine.glucose.state.getState().sensor;
  return isPaired ? OTHER_ACCOUNT_PAIRED : undefined;
}

/** What ends with this phone's sign-in depends on this. */
export function phoneKindOf(engine: NonNullable<Engine>): Role | 'viewer' {
  const isViewer =
    engine.role === 'patient' && engine.dosingPhone.state.getState().role === 'viewer';
  return isViewer ? 'viewer' : engine.role;
}
