import type { LinkState } from '../../devices/link';
import { toIso, toUnits, type Device } from '../../model';
import type { PumpContext } from './context';
import { isOwn, recordIdOf, type BoundPatch, type Journal } from './journal';
import { patchElsewhere } from './other-phones';
import type { BasalCommand, Patch, PumpState } from './types';
import { NOT_DELIVERED } from './wording';

const PENDING = 'Waiting for the patch to acknowledge.';
const UNCONFIRMED = `${NOT_DELIVERED}. It did not answer, and may still have taken the change.`;

export function viewPatch(patch: BoundPatch, link: LinkState): Patch {
  const { deviceId, serial, pairedAtMs, lastHeardAtMs, condition, reservoirPulses } = patch;
  return {
    deviceId,
    serial,
    pairedAtMs,
    lastHeardAtMs,
    condition,
    link,
    active: link === 'connected' && condition === 'ok',
    reservoirU: reservoirPulses === undefined ? undefined : toUnits(reservoirPulses),
    expiresAtMs: patch.expiryMs === undefined ? undefined : patch.zeroAtMs + patch.expiryMs,
  };
}

function deviceState({ reservoirU, condition, link }: Patch): Device['state'] {
  if (reservoirU === undefined) return 'pairing';
  if (condition === 'expired') return 'expired';
  return link === 'connected' ? 'active' : 'disconnected';
}

export function deviceRecord(patch: Patch): Device {
  return {
    kind: 'patch',
    serial: patch.serial,
    pairedAt: toIso(patch.pairedAtMs),
    expiresAt: patch.expiresAtMs === undefined ? undefined : toIso(patch.expiresAtMs),
    reservoirUnits: patch.reservoirU,
    state: deviceState(patch),
  };
}

function basalCommand(journal: Journal): BasalCommand | undefined {
  const open = journal.patch?.commands.filter((command) => command.kind !== 'bolus').at(-1);
  if (!open) return journal.basalOutcome;
  return open.overdue
    ? { kind: open.kind, state: 'unconfirmed', message: UNCONFIRMED }
    : { kind: open.kind, state: 'pending', message: PENDING };
}

export function viewPump(context: PumpContext, link: LinkState): PumpState {
  const { journal } = context;
  const { patch, awaitingOffBody } = journal;
  const elsewhere = patch ? undefined : patchElsewhere(context);
  return {
    patch: patch && viewPatch(patch, link),
    patchElsewhere: elsewhere && { deviceId: elsewhere.id, serial: elsewhere.data.serial },
    awaitingOffBody,
    boluses: journal.boluses
      .filter(({ id }) => isOwn(journal, id))
      .map(({ id, bolus, commandId, cancel, dismissed }) => ({
        id,
        bolus,
        open: commandId !== undefined,
        cancel,
        dismissed,
      }))
      .reverse(),
    program: patch?.program,
    tempBasal: patch?.temp && {
      id: recordIdOf(patch, patch.temp.commandId),
      percent: patch.temp.percent,
      endsAtMs: patch.zeroAtMs + patch.temp.endsMs,
      cancel: patch.temp.cancel,
    },
    basalCommand: basalCommand(journal),
  };
}
