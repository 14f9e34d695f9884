import type { EventOf, PatchClock, PatchEvent, PatchReport } from '../../devices/patch';
import {
  dateMs,
  DAY_MS,
  isOpenBolus,
  SECOND_MS,
  toIso,
  toUnits,
  type BolusFailure,
} from '../../model';
import { phoneDayOffsetMs } from './basal-checks';
import {
  endTemp,
  logSpan,
  markBasalStopped,
  setProgram,
  simulatedMark,
  startProgram,
  startTemp,
} from './basal-records';
import { addBolus, endBasalCommand, endBolus, failBolus, setBolusStatus } from './commands';
import { settleByPatch, startAge } from './dose-age';
import { markHistoryIncomplete } from './from-records';
import { failureOf } from './refusals';
import {
  commandIdOf,
  openBolus,
  recordIdOf,
  type BoundPatch,
  type OwnBolus,
  type SentBasal,
} from './saved-state';
import type { PumpData } from './types';

// What the patch reports is the only source of a command's outcome and of amounts (D2).

/** Small differences are left alone, so that one basal span starts where the last one ended. */
const DATE_TOLERANCE_MS = 5 * SECOND_MS;

function findBolus({ saved }: PumpData, patch: BoundPatch, id: number): OwnBolus | undefined {
  return saved.boluses.find((entry) => entry.id === recordIdOf(patch, id));
}

function bolusStarted(pump: PumpData, patch: BoundPatch, event: EventOf<'bolusStarted'>): void {
  const { saved, records } = pump;
  const entry = findBolus(pump, patch, event.id);
  if (entry && isOpenBolus(entry.status)) {
    const corrected = entry.status.kind === 'unconfirmed' || entry.details.corrected;
    setBolusStatus(saved, entry, { kind: 'delivering' }, { corrected });
  }
  if (entry) return;

  // Storage has lost writes or was damaged, so the patch knows of a bolus that the phone does not.
  const id = recordIdOf(patch, event.id);
  const startedAtMs = patch.zeroAtMs + event.atMs;
  const known = records.find('bolus', id)?.data;
  if (known && patch.heardMs - event.atMs > DAY_MS) return;
  const details = {
    ...(known ?? { suggestedU: 0, createdAt: toIso(startedAtMs) }),
    requestedU: toUnits(event.pulses),
    deliveredU: 0,
    simulated: simulatedMark(patch),
  };
  addBolus(pump, { id, status: { kind: 'delivering' }, details });
  markHistoryIncomplete(pump);
}

function bolusEnded(pump: PumpData, patch: BoundPatch, event: EventOf<'bolusEnded'>): void {
  const entry = findBolus(pump, patch, event.id);
  if (!entry) return;
  const { ending, atMs } = event;
  const onPatch = { latestMs: atMs, unsureMs: 0 };
  entry.age = { ...startAge(pump.ages, patch.heardMs - atMs), onPatch };
  entry.details = { ...entry.details, deliveredU: toUnits(event.pulses) };
  const isFault = ending !== 'completed' && ending !== 'cancelled';
  endBolus(
    pump.saved,
    entry,
    isFault ? { kind: 'failed', failure: failureOf(ending) } : { kind: ending },
    patch.zeroAtMs + atMs,
  );
}

/**
 * A 0% temp basal is sent even when it cannot be saved, so after a restart its id can be used again.
 * An event therefore answers a command only if it describes that command.
 */
function accepts(event: PatchEvent, command: SentBasal): boolean {
  return command.kind === 'program'
    ? event.kind === 'programSet' && event.id === command.id
    : event.kind === 'tempStarted' && event.id === command.id && event.percent === command.percent;
}

/** Ends each command that still waits for the patch, if `applies` says that it never will start. */
function failCommands(
  pump: PumpData,
  patch: BoundPatch,
  failure: BolusFailure,
  applies: (commandId: number) => boolean,
): void {
  const { saved } = pump;
  for (const command of patch.commands) {
    if (applies(command.id)) endBasalCommand(saved, patch, command, failure);
  }
  const bolus = openBolus(saved);
  if (bolus && bolus.status.kind !== 'delivering' && applies(commandIdOf(bolus))) {
    failBolus(pump, bolus, failure);
  }
}

function applyEvent(pump: PumpData, patch: BoundPatch, event: PatchEvent): void {
  const accepted = patch.commands.find((command) => accepts(event, command));
  if (accepted) endBasalCommand(pump.saved, patch, accepted, 'accepted');
  switch (event.kind) {
    case 'bolusStarted':
      return bolusStarted(pump, patch, event);
    case 'bolusEnded':
      return bolusEnded(pump, patch, event);
    case 'refused':
      return failCommands(pump, patch, failureOf(event.refusal), (id) => id === event.id);
    case 'tempStarted':
      // When the history is read again, the temp basal that is running stays as it is.
      return event.id > (patch.temp?.commandId ?? 0) ? startTemp(pump, patch, event) : undefined;
    case 'tempEnded':
      if (event.id !== patch.temp?.commandId) return;
      return endTemp(pump, patch, event.atMs, event.ending !== 'cancelled');
    case 'basalSpan':
      return logSpan(pump, patch, event);
    case 'programSet':
      if (accepted) pump.saved.basalStopped = undefined;
      patch.spansUntilMs = event.atMs;
      if (accepted?.kind === 'program')
        return startProgram(pump, patch, accepted.program, event.atMs);
      // A program that the phone does not know must not be shown as the one before it.
      if (event.id > (patch.program?.commandId ?? 0)) setProgram(pump);
  }
}

/** Only with the whole history in hand does the lack of an event mean anything. */
function applyStatus(pump: PumpData, patch: BoundPatch, status: PatchReport['status']): void {
  const { condition, highestId } = status;
  patch.condition = condition;
  const hasProgram = patch.program !== undefined || patch.spansUntilMs !== undefined;
  if (condition === 'ok' && hasProgram) pump.saved.basalStopped = undefined;
  // A patch that halts ends its basal span at that moment.
  else markBasalStopped(pump, patch, patch.spansUntilMs ?? 0);
  failCommands(pump, patch, 'neverReceived', (id) => id <= highestId || condition === 'stopped');
  const running = findBolus(pump, patch, status.bolusId);
  const deliveredU = toUnits(status.bolusPulses);
  if (running && running.details.deliveredU !== deliveredU) {
    setBolusStatus(pump.saved, running, running.status, { deliveredU });
  }
}

export function applyReport(
  pump: PumpData,
  patch: BoundPatch,
  { status, events }: PatchReport,
  { clockMs, marginMs, isCurrent }: PatchClock,
): void {
  const { ages, clock } = pump;
  patch.heard = ages.stamp();
  patch.heardMs = clockMs;
  patch.lastHeardAtMs = dateMs(clock);
  const shiftMs = patch.lastHeardAtMs - clockMs - patch.zeroAtMs;
  // A report that was long on its way would date everything in it later than it happened.
  if (shiftMs < -DATE_TOLERANCE_MS || shiftMs > DATE_TOLERANCE_MS + marginMs) {
    patch.zeroAtMs += shiftMs;
  }
  patch.reservoirPulses = status.reservoirPulses;
  patch.expiryMs = status.expiresAtMs;
  patch.lastCommandId = Math.max(patch.lastCommandId, status.highestId);

  // Each event is applied once and in order, however often the patch repeats it.
  events.forEach((event, index) => {
    if (status.firstEvent + index !== patch.eventsRead) return;
    applyEvent(pump, patch, event);
    patch.eventsRead += 1;
  });
  if (patch.eventsRead === status.eventCount) applyStatus(pump, patch, status);
  if (!isCurrent) return;
  patch.dayOffsetMs ??= phoneDayOffsetMs(clock, clockMs);
  settleByPatch(pump, clockMs, marginMs);
}
