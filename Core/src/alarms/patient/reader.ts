import type { PumpState } from '../../insulin/pump';
import { isLocal, isNoInsulin, sideOf, type AlertGroup } from '../rules';
import type { SharingState } from '../sharing';
import type { Alert, StopUseNotice } from '../types';

/** How far an alert has travelled. "Reached" and "seen" rest on the server's word alone (A11). */
export function relayOf(
  { alarm, seenBy }: AlertGroup,
  isSent: boolean,
  { shares }: SharingState,
): Alert['relay'] {
  const names = (ids: readonly string[]): string[] =>
    ids.map((id) => {
      const share = shares.find((candidate) => candidate.caregiverId === id);
      return share?.caregiverName ?? share?.inviteEmail ?? 'A caregiver';
    });
  // An earlier "seen" in the run stays in view, unless the newest alarm is stuck on this phone.
  if (seenBy.length > 0 && isSent) return { stage: 'seen', names: names(seenBy) };
  if (alarm.receivedBy?.length) return { stage: 'reached', names: names(alarm.receivedBy) };
  if (isLocal(alarm.code) || !shares.some(({ state }) => state === 'active')) return undefined;
  return { stage: isSent ? 'sent' : 'waiting', names: [] };
}

export function nextStepOf(code: string, { patch }: PumpState): Alert['nextStep'] {
  if (sideOf(code) === 'low') return 'logCarbs';
  if (code === 'no_basal') return patch ? 'startBasal' : 'pairPatch';
  return isNoInsulin(code) || code === 'patch_key_lost' ? 'replacePatch' : undefined;
}

/** The insulin that this phone could stop now (A5). */
export function stoppable(pump: PumpState): StopUseNotice['offers'] {
  const isDelivering = pump.patch !== undefined && pump.noInsulin === undefined;
  return {
    cancelBolus: pump.boluses.some(({ open }) => open),
    stopBasal: isDelivering && pump.tempBasal?.percent !== 0,
  };
}
