import { note, ok, problem } from './check';
import type { ReadinessCheck, ReadinessInput } from './types';

/** Alarms between two people travel through the server. */
export function linkCheck({
  role,
  link,
  sharing,
  nobodyReachable,
}: ReadinessInput): ReadinessCheck {
  const id = 'link';
  if (!sharing) {
    return role === 'patient'
      ? note(id, 'No caregiver is linked', 'Nobody else gets your alarms.')
      : note(id, 'Nobody shares with you', 'No alarms come until you enter an invite code.');
  }
  if (link === 'connecting') {
    return note(id, 'Connecting…', 'No alarm reaches a caregiver until this phone is online.');
  }
  if (link === 'down') {
    return role === 'patient'
      ? problem(
          id,
          'Caregivers are not getting your alarms',
          'The server cannot be reached. Alarms still sound here, and are sent when it is back.',
        )
      : problem(
          id,
          'Alarms cannot reach this phone',
          'The server cannot be reached. Check your connection.',
        );
  }
  if (nobodyReachable) {
    const detail = 'Their apps are closed, offline or silenced. Sharing shows each one.';
    return note(id, 'No caregiver is reachable now', detail);
  }
  const detail =
    role === 'patient' ? 'Your alarms go to your caregivers.' : 'Alarms can reach you.';
  return ok(id, 'You are online', detail);
}
