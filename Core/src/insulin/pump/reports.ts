import type { PatchEvent, PatchReport, PatchStatus } from '../../devices/patch';
import { SECOND_MS, toIso, toUnits } from '../../model';
import { endTemp, logSpan, setProgram, simulatedMark, startTemp } from './basal-events';
import type { PumpContext } from './context';
import { longestBolusMs } from './deadlines';
import {
  recordIdOf,
  reviseBolus,
  type BolusEntry,
  type BoundPatch,
  type OpenCommand,
} from './journal';
import { startDoubt } from './other-phones';
import { bolusOf, closeBolus, finishTime, notTaken, taken } from './outcomes';
import { failureOf } from './wording';

/** Small differences are left alone, so that one basal span starts where the last one ended. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/**
 * A 0% temp basal is sent even when it cannot be saved, so after a restart its id can be used again.
 * An event therefore answers a command only if it describes that command.
 */
function describes(event: PatchEvent, command: OpenCommand): boolean {
  if (!('id' in event) || event.id !== command.id) return false;
  switch (command.kind) {
    case 'bolus':
      return event.kind === 'bolusStarted';
    case 'program':
      return event.kind === 'programSet';
    case 'tempBasal':
      return event.kind === 'tempStarted' && event.percent === command.percent;
  }
}

function endBolus(
  { journal, ages }: PumpContext,
  patch: BoundPatch,
  event: Extract<PatchEvent, { kind: 'bolusEnded' }>,
): void {
  const entry = bolusOf(journal, event.id);
  if (!entry) return;
  const { ending } = event;
  closeBolus(entry);
  entry.age = ages.start(0, { [patch.deviceId]: event.atMs });
  reviseBolus(journal, entry, {
    ...(ending === 'completed' || ending === 'cancelled'
      ? { state: ending }
      : { state: 'failed', failure: failureOf(ending) }),
    deliveredU: toUnits(event.pulses),
    finishedAt: finishTime(entry, patch.zeroAtMs + event.atMs),
  });
}

/** Storage has lost writes, and the patch knows of a bolus that the journal does not. */
function adoptBolus(
  context: PumpContext,
  patch: BoundPatch,
  event: Extract<PatchEvent, { kind: 'bolusStarted' }>,
): void {
  const { journal, records, ages } = context;
  const id = recordIdOf(patch, event.id);
  const requestedU = toUnits(event.pulses);
  const createdAt = toIso(patch.zeroAtMs + event.atMs);
  const known = records.find('bolus', id)?.data ?? { suggestedU: 0, createdAt };
  const entry: BolusEntry = {
    id,
    commandId: event.id,
    dismissed: false,
    age: ages.start(-longestBolusMs(requestedU)),
    bolus: { ...known, requestedU, deliveredU: 0, state: 'delivering' },
  };
  journal.boluses.push(entry);
  reviseBolus(journal, entry, {
    failure: undefined,
    unconfirmed: undefined,
    simulated: simulatedMark(patch),
  });
  startDoubt(context);
}

function applyEvent(context: PumpContext, patch: BoundPatch, event: PatchEvent): void {
  const answered = patch.commands.find((command) => describes(event, command));
  if (answered) taken(context, patch, answered);
  if (event.kind === 'bolusStarted' && !answered) adoptBolus(context, patch, event);
  // A program that the journal does not know must not be shown as the one before it.
  if (event.kind === 'programSet') {
    setProgram(context, patch, answered?.kind === 'program' ? answered.program : undefined);
  }

  if (event.kind === 'refused') {
    const refused = patch.commands.find((command) => command.id === event.id);
    if (refused) notTaken(context, patch, refused, failureOf(event.refusal));
  }
  if (event.kind === 'bolusEnded') endBolus(context, patch, event);
  if (event.kind === 'tempStarted') startTemp(context.journal, patch, event);
  if (event.kind === 'tempEnded') endTemp(context.journal, patch, event.atMs);
  if (event.kind === 'basalSpan') logSpan(context.journal, patch, event);
}

/** Only with the whole history in hand does the lack of an event mean anything. */
function applyStatus(context: PumpContext, patch: BoundPatch, status: PatchStatus): void {
  patch.condition = status.condition;
  for (const command of patch.commands) {
    const barred = command.id <= status.highestId || status.condition === 'stopped';
    if (barred) notTaken(context, patch, command, 'neverReceived');
  }
  const running = bolusOf(context.journal, status.bolusId);
  const deliveredU = toUnits(status.bolusPulses);
  if (running && running.bolus.deliveredU !== deliveredU) {
    reviseBolus(context.journal, running, { deliveredU });
  }
}

export function applyReport(
  context: PumpContext,
  patch: BoundPatch,
  { status, events }: PatchReport,
  timing: { patchClockMs: number; roundTripMs?: number },
): void {
  const wallMs = Math.floor(context.clock.wallMs());
  const zeroAtMs = wallMs - timing.patchClockMs;
  if (Math.abs(zeroAtMs - patch.zeroAtMs) > CLOCK_TOLERANCE_MS) patch.zeroAtMs = zeroAtMs;
  patch.lastHeardAtMs = wallMs;
  patch.reservoirPulses = status.reservoirPulses;
  patch.expiryMs = status.expiresAtMs;
  patch.lastCommandId = Math.max(patch.lastCommandId, status.highestId);

  // Each event is taken once and in order, however often the patch repeats it.
  events.forEach((event, index) => {
    if (status.firstEvent + index !== patch.eventsRead) return;
    applyEvent(context, patch, event);
    patch.eventsRead += 1;
  });
  if (patch.eventsRead === status.eventCount) applyStatus(context, patch, status);
  context.ages.witness(patch.deviceId, status.clockMs, timing.roundTripMs);
}
