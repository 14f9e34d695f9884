import { PULSE_INTERVAL_MS } from '../../devices/patch';
import { isOpenBolus, isSimulatedSerial, toPulses, toUnits } from '../../model';
import { timeLeftMs } from './countdown';
import { bolusDose } from './doses';
import { isReplacedElsewhere, lastPatch, patchElsewhere } from './from-records';
import { basalFailureMessage } from './refusals';
import {
  bolusRecord,
  recordIdOf,
  type BoundPatch,
  type OwnBolus,
  type SavedState,
} from './saved-state';
import type {
  PumpData,
  BasalCommand,
  BasalStopped,
  Patch,
  PatchElsewhere,
  PumpState,
  TrackedBolus,
} from './types';

// The saved state as screens and alarms see it.

export function viewPatch({ driver }: PumpData, patch: BoundPatch): Patch {
  const { deviceId, serial, lastHeardAtMs, condition, heard, reservoirPulses, expiryMs } = patch;
  const link = driver?.linkState() ?? 'connecting';
  return {
    deviceId,
    serial,
    lastHeardAtMs,
    condition,
    link,
    heard,
    active: link === 'connected' && condition === 'ok',
    reservoirU: reservoirPulses === undefined ? undefined : toUnits(reservoirPulses),
    lifeMs: expiryMs,
    expiry:
      expiryMs === undefined ? undefined : { from: heard, lengthMs: expiryMs - patch.heardMs },
    expiresAtMs: expiryMs === undefined ? undefined : patch.zeroAtMs + expiryMs,
  };
}

function viewElsewhere(pump: PumpData): PatchElsewhere | undefined {
  const record = patchElsewhere(pump);
  if (!record) return undefined;
  const { serial, expiresAt, lastHeardAt = record.updatedAt } = record.data;
  const lastHeardAtMs = Date.parse(lastHeardAt);
  const noted = pump.saved.heardElsewhere;
  const heard = noted?.deviceId === record.id ? noted.heard : pump.ages.stampByDate(lastHeardAtMs);
  return {
    deviceId: record.id,
    serial,
    heard,
    lastHeardAtMs,
    expiry: expiresAt
      ? { from: heard, lengthMs: Date.parse(expiresAt) - lastHeardAtMs }
      : undefined,
    keyLost: pump.saved.keyLostFor === record.id,
  };
}

function viewBolus(entry: OwnBolus): TrackedBolus {
  const { id, status, details, cancel, dismissed } = entry;
  const bolus = bolusRecord(entry);
  const open = isOpenBolus(status);
  const isPlain = status.kind === 'completed' && !cancel && !details.corrected;
  const pulsesLeft = toPulses(details.requestedU) - toPulses(details.deliveredU);
  return {
    id,
    status,
    open,
    dismissed,
    bolus,
    at: entry.age.stamp,
    notGivenU: bolusDose(bolus).notGivenU ?? 0,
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
function viewNoInsulin(pump: PumpData): BasalStopped | undefined {
  const { patch, basalStopped, awaitingOffBody } = pump.saved;
  const last = patch ? undefined : lastPatch(pump);
  const serial = (patch ?? last?.data)?.serial;
  if (!basalStopped || !serial) return undefined;
  const { since, sinceMs, assumed = false } = basalStopped;
  const { removedAt, condition: lastCondition } = last?.data ?? {};
  const condition = patch?.condition ?? (removedAt ? undefined : lastCondition) ?? 'stopped';
  const cause = condition === 'ok' ? 'noProgram' : condition === 'stopped' ? 'noPatch' : condition;
  // A patch that had already halted delivers nothing, whether or not it answered its stop.
  const hadHalted = (serial: string): boolean =>
    pump.records.all('device').some(({ data }) => data.serial === serial && data.condition);
  const unconfirmed = assumed || (!!awaitingOffBody && !hadHalted(awaitingOffBody.serial));
  return { since, sinceMs, cause, unconfirmed, simulated: isSimulatedSerial(serial) };
}

export function viewPump(pump: PumpData): PumpState {
  const { saved, records, ages } = pump;
  const { patch, lastProgramId = '', tempBasalNotCarried: notCarried } = saved;
  return {
    patch: patch && viewPatch(pump, patch),
    patchElsewhere: patch ? undefined : viewElsewhere(pump),
    replacedElsewhere: patch && isReplacedElsewhere(pump) ? { serial: patch.serial } : undefined,
    awaitingOffBody: saved.awaitingOffBody,
    noInsulin: viewNoInsulin(pump),
    boluses: saved.boluses.map(viewBolus).reverse(),
    program: patch?.program,
    tempBasal: patch?.temp && {
      ...patch.temp,
      id: recordIdOf(patch, patch.temp.commandId),
      end: { from: patch.heard, lengthMs: patch.temp.endsMs - patch.heardMs },
      endsAtMs: patch.zeroAtMs + patch.temp.endsMs,
    },
    basalCommand: viewBasalCommand(saved),
    lastProgram: patch?.program ? undefined : records.find('basalProgram', lastProgramId),
    tempBasalNotCarried:
      notCarried && timeLeftMs(ages, notCarried.end) > 0 ? notCarried : undefined,
  };
}
