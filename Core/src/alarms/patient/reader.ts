import type { PumpState } from '../../insulin/pump';
import { isLocal, isNoInsulin, sideOf, type TrackedAlarm } from '../rules';
import type { SharingState } from '../sharing';
import type { Alert, StopUseNotice } from '../types';

/** How far an alert has travelled. "Reached" and "seen" rest on the server's word alone (A11). */
export function relayOf(
  { alarm }: TrackedAlarm,
  isSent: boolean,
  { shares }: SharingState,
): Alert['relay'] {
  const names = (ids: readonly string[]): string[] =>
    ids.map((id) => {
      const share = shares.find((candidate) => candidate.caregiverId === id);
      return share?.caregiverName ?? share?.inviteEmail ?? 'A caregiver';
    });
  const { seenBy, receivedBy = [], endedAt } = alarm;
  // While it lasts, what a caregiver had of it says nothing about a version stuck on this phone.
  if (isSent || endedAt) {
    if (seenBy.length > 0) return { stage: 'seen', names: names(seenBy) };
    if (receivedBy.length > 0) return { stage: 'reached', names: names(receivedBy) };
  }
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
