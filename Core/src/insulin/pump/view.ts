import type { Stored } from '../../data/store';
import { PULSE_INTERVAL_MS } from '../../devices/patch';
import { isClosed, isOpenBolus, isSimulatedSerial, recordMs, toPulses, toUnits } from '../../model';
import { isReplacedElsewhere, patchElsewhere, patchRecords } from './from-records';
import { basalFailureMessage } from './refusals';
import {
  bolusRecord,
  recordIdOf,
  type BoundPatch,
  type OwnBolus,
  type SavedState,
} from './saved-state';
import type { PumpData } from './store';
import type {
  BasalCommand,
  BasalStopped,
  Patch,
  PatchElsewhere,
  PumpState,
  TrackedBolus,
} from './types';

// The saved state as screens and alarms see it.

export function viewPatch({ driver }: PumpData, patch: BoundPatch): Patch {
  const { deviceId, serial, pairedAtMs, lastHeardAtMs, condition, reservoirPulses } = patch;
  const link = driver?.linkState() ?? 'connecting';
  return {
    deviceId,
    serial,
    pairedAtMs,
    lastHeardAtMs,
    condition,
    link,
    clockZeroMs: patch.zeroAtMs,
    active: link === 'connected' && condition === 'ok',
    reservoirU: reservoirPulses === undefined ? undefined : toUnits(reservoirPulses),
    expiresAtMs: patch.expiryMs === undefined ? undefined : patch.zeroAtMs + patch.expiryMs,
  };
}

function viewElsewhere(pump: PumpData, record?: Stored<'device'>): PatchElsewhere | undefined {
  if (!record) return undefined;
  const { serial, expiresAt, lastHeardAt = record.updatedAt } = record.data;
  return {
    deviceId: record.id,
    serial,
    pairedAtMs: recordMs(record),
    lastHeardAtMs: Date.parse(lastHeardAt),
    expiresAtMs: expiresAt === undefined ? undefined : Date.parse(expiresAt),
    keyLost: pump.saved.keyLostFor === record.id,
  };
}

function viewAwaitingOffBody(pump: PumpData): PumpState['awaitingOffBody'] {
  const serial = pump.saved.awaitingOffBody?.serial;
  if (serial === undefined) return undefined;
  const record = patchRecords(pump).find((one) => one.data.serial === serial && !isClosed(one));
  return { serial, elsewhere: viewElsewhere(pump, record) };
}

function viewBolus(entry: OwnBolus): TrackedBolus {
  const { id, status, details, cancel, dismissed } = entry;
  const open = isOpenBolus(status);
  const isPlain = status.kind === 'completed' && !cancel && !details.corrected;
  const pulsesLeft = toPulses(details.requestedU) - toPulses(details.deliveredU);
  return {
    id,
    status,
    open,
    dismissed,
    bolus: bolusRecord(entry),
    cancel: open ? cancel : undefined,
    timeLeftMs: status.kind === 'delivering' ? pulsesLeft * PULSE_INTERVAL_MS : undefined,
    needsAttention: open || !(dismissed || isPlain),
  };
}

function viewBasalCommand({ patch, basalOutcome }: SavedState): BasalCommand | undefined {
  const { kind, status } = patch?.commands.at(-1) ?? {};
  if (!kind) return basalOutcome;
  return status === 'pending'
    ? { kind, state: 'pending', message: 'Waiting for the patch to answer.' }
    : { kind, state: 'unconfirmed', message: basalFailureMessage('noAcknowledgement') };
}

/** Without a patch of its own, a phone goes by the account's last patch, whichever phone had it. */
export function viewNoInsulin(pump: PumpData): BasalStopped | undefined {
  const { patch, basalStoppedAtMs } = pump.saved;
  const last = patch ? undefined : (patchElsewhere(pump) ?? patchRecords(pump).at(-1));
  const { removedAt, condition: lastCondition } = last?.data ?? {};
  const sinceMs = basalStoppedAtMs ?? (removedAt ? Date.parse(removedAt) : undefined);
  const { deviceId, serial } = patch ?? { deviceId: last?.id, serial: last?.data.serial };
  if (sinceMs === undefined || !deviceId || !serial || isReplacedElsewhere(pump)) return undefined;
  const condition = patch?.condition ?? (removedAt ? undefined : lastCondition) ?? 'stopped';
  const cause = condition === 'ok' ? 'noProgram' : condition === 'stopped' ? 'noPatch' : condition;
  return { deviceId, sinceMs, cause, simulated: isSimulatedSerial(serial) };
}

export function viewPump(pump: PumpData): PumpState {
  const { saved, records, clock } = pump;
  const { patch, lastProgramId = '', tempBasalNotCarried: notCarried } = saved;
  const lastProgram = patch?.program ? undefined : records.find('basalProgram', lastProgramId);
  return {
    patch: patch && viewPatch(pump, patch),
    patchElsewhere: patch ? undefined : viewElsewhere(pump, patchElsewhere(pump)),
    replacedElsewhere: patch && isReplacedElsewhere(pump) ? { serial: patch.serial } : undefined,
    awaitingOffBody: viewAwaitingOffBody(pump),
    noInsulin: viewNoInsulin(pump),
    boluses: saved.boluses.map(viewBolus).reverse(),
    program: patch?.program,
    tempBasal: patch?.temp && {
      id: recordIdOf(patch, patch.temp.commandId),
      percent: patch.temp.percent,
      endsAtMs: patch.zeroAtMs + patch.temp.endsMs,
      cancel: patch.temp.cancel,
    },
    basalCommand: viewBasalCommand(saved),
    lastProgram: lastProgram && { id: lastProgram.id, name: lastProgram.data.name },
    tempBasalNotCarried:
      notCarried && notCarried.endsAtMs > clock.wallMs() ? notCarried : undefined,
  };
}
