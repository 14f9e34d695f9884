import type { Alarm, Share } from '../model';
import type { Alert } from './types';

/** How far an alarm has travelled. "Reached" and "seen" rest on the server's word alone. */
export function relayStage(
  alarm: Alarm,
  isSent: boolean,
  shares: readonly Share[],
): NonNullable<Alert['relay']> {
  const names = (ids: readonly string[]): string[] =>
    ids.map((id) => {
      const share = shares.find((candidate) => candidate.caregiverId === id);
      return share?.caregiverName ?? share?.inviteEmail ?? 'A caregiver';
    });
  if (alarm.seenBy.length > 0) return { stage: 'seen', names: names(alarm.seenBy) };
  if (alarm.receivedBy?.length) return { stage: 'reached', names: names(alarm.receivedBy) };
  return { stage: isSent ? 'sent' : 'waiting', names: [] };
}
