import { isSame } from '../../data/store';
import { BASAL_SLOT_MS, NO_TEMP_BASAL, type EventOf } from '../../devices/patch';
import {
  dateMs,
  HOUR_MS,
  isSimulatedSerial,
  MINUTE_MS,
  PULSES_PER_U,
  toIso,
  toUnits,
  type DataOf,
  type TempBasal,
} from '../../model';
import { scaledUph } from '../formula/basal-schedule';
import { patchClockMs, rateNowUph } from './basal-checks';
import { queueRecord, recordIdOf, type BoundPatch, type Program } from './saved-state';
import type { PumpData } from './types';

// What ran as basal, from the patch's events to the saved state and the records.

export type ProgramContents = Pick<Program, 'name' | 'segments'>;
type TempRecord = { id: string; data: TempBasal };

/** Every time zone's half hours fall on these. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** More than the two clocks can drift apart in a patch's life. */
const DRIFT_MS = 3 * MINUTE_MS;

export function simulatedMark({ serial }: { serial: string }): true | undefined {
  return isSimulatedSerial(serial) || undefined;
}

/** No basal has run since `atMs` on the patch's clock, or since an earlier stop (A12). */
export function markBasalStopped(pump: PumpData, patch: BoundPatch, atMs: number): void {
  const agoMs = patchClockMs(pump, patch) - atMs;
  const { saved, ages, clock } = pump;
  if (saved.basalStopped?.assumed) saved.basalStopped = undefined;
  saved.basalStopped ??= { since: ages.stamp(agoMs), sinceMs: dateMs(clock, agoMs) };
}

export function isSameProgram(one: ProgramContents, other: ProgramContents): boolean {
  return one.name === other.name && isSame(one.segments, other.segments);
}

/** Marks the program that the patch runs as the one active program, or none. */
export function setProgram({ saved, records }: PumpData, program?: Program): void {
  const queued = saved.unsavedRecords.filter((record) => record.type === 'basalProgram');
  for (const { id, data } of [...records.all('basalProgram'), ...queued]) {
    if (!data.active || id === program?.programId) continue;
    queueRecord(saved, { type: 'basalProgram', id, data: { ...data, active: false } });
    saved.lastProgramId = id;
  }
  if (saved.patch) saved.patch.program = program;
  if (!program) return;
  const { programId: id, name, segments } = program;
  saved.lastProgramId = id;
  queueRecord(saved, { type: 'basalProgram', id, data: { name, segments, active: true } });
}

/** The patch has taken a program. History dates that by the patch, however late it is heard. */
export function startProgram(
  pump: PumpData,
  patch: BoundPatch,
  program: Program,
  atMs: number,
): void {
  const { programId, name, segments } = program;
  const data: DataOf<'therapyChange'> = {
    kind: patch.program?.programId === programId ? 'programEdited' : 'programActivated',
    changedAt: toIso(patch.zeroAtMs + atMs),
    programId,
    program: { name, segments },
    simulated: simulatedMark(patch),
  };
  const isNews = patch.program?.programId !== programId || !isSameProgram(patch.program, program);
  const id = `${patch.deviceId}:p${patch.eventsRead}`;
  if (isNews) queueRecord(pump.saved, { type: 'therapyChange', id, data });
  setProgram(pump, program);
}

/** Closes a temp basal `ranMs` after its start. `lostMs` of it would remain, had its patch lasted. */
export function closeTemp(
  { saved, ages }: PumpData,
  { id, data }: TempRecord,
  ranMs: number,
  lostMs: number,
): void {
  const durationMs = data.durationMin * MINUTE_MS;
  const startedAtMs = Date.parse(data.startedAt);
  const endedAt = toIso(startedAtMs + Math.max(0, Math.min(ranMs, durationMs)));
  const state = ranMs >= durationMs ? 'completed' : 'cancelled';
  queueRecord(saved, { type: 'tempBasal', id, data: { ...data, state, endedAt } });
  if (state === 'cancelled' && lostMs > 0) {
    const end = { from: ages.stamp(), lengthMs: lostMs };
    saved.tempBasalNotCarried = { percent: data.percent, end };
  }
}

function tempRecord(patch: BoundPatch, temp: NonNullable<BoundPatch['temp']>): TempRecord {
  const { percent, durationMin, startedAt } = temp;
  return {
    id: `${recordIdOf(patch, temp.commandId)}t`,
    data: { percent, durationMin, startedAt, state: 'running', simulated: simulatedMark(patch) },
  };
}

export function startTemp(pump: PumpData, patch: BoundPatch, event: EventOf<'tempStarted'>): void {
  const { id: commandId, atMs, percent, durationMin } = event;
  const startedAt = toIso(patch.zeroAtMs + atMs);
  const endsMs = atMs + durationMin * MINUTE_MS;
  patch.temp = { commandId, percent, durationMin, startedAt, endsMs };
  pump.saved.tempBasalNotCarried = undefined;
  queueRecord(pump.saved, { type: 'tempBasal', ...tempRecord(patch, patch.temp) });
}

export function endTemp(pump: PumpData, patch: BoundPatch, atMs: number, withPatch: boolean): void {
  const { temp } = patch;
  if (!temp) return;
  const record = tempRecord(patch, temp);
  const lostMs = withPatch ? temp.endsMs - patchClockMs(pump, patch) : 0;
  closeTemp(pump, record, atMs - temp.endsMs + temp.durationMin * MINUTE_MS, lostMs);
  patch.temp = undefined;
}

/** The patch's half hours are put on the phone's, so that a span starts at 00:30 and not 00:29:59. */
function spanTimeMs({ zeroAtMs, program }: BoundPatch, clockMs: number): number {
  const atMs = zeroAtMs + clockMs;
  const roundedMs = Math.round(atMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const isHalfHour = program && (clockMs + program.dayOffsetMs) % BASAL_SLOT_MS === 0;
  return isHalfHour && Math.abs(roundedMs - atMs) < DRIFT_MS ? roundedMs : atMs;
}

function spanTimes(
  patch: BoundPatch,
  fromMs: number,
  toMs: number,
): Pick<DataOf<'basalSpan'>, 'startedAt' | 'endedAt' | 'simulated'> {
  const startedAtMs = spanTimeMs(patch, fromMs);
  const endedAt = toIso(Math.max(startedAtMs, spanTimeMs(patch, toMs)));
  return { startedAt: toIso(startedAtMs), endedAt, simulated: simulatedMark(patch) };
}

export function logSpan({ saved }: PumpData, patch: BoundPatch, event: EventOf<'basalSpan'>): void {
  const percent = event.percent === NO_TEMP_BASAL ? undefined : event.percent;
  const rateUph = scaledUph(event.pulsesPerHour, percent ?? 100);
  const times = spanTimes(patch, event.startedMs, event.atMs);
  const data = { ...times, rateUph, deliveredU: toUnits(event.pulses), percent };
  const id = `${patch.deviceId}:s${patch.eventsRead}`;
  if (!patch.storedSpanIds?.includes(id)) queueRecord(saved, { type: 'basalSpan', id, data });
  patch.spansUntilMs = event.atMs;
}

/** Basal since the last span, which the patch reports only once it ends. Right to within a pulse. */
export function openSpan(pump: PumpData, patch: BoundPatch): DataOf<'basalSpan'> | undefined {
  const isHeard = pump.driver?.linkState() === 'connected';
  const clockMs = isHeard ? patchClockMs(pump, patch) : patch.heardMs;
  const fromMs = patch.spansUntilMs ?? Infinity;
  const toMs = Math.min(clockMs, fromMs + BASAL_SLOT_MS);
  const rateUph = toMs > fromMs ? rateNowUph({ patch, clockMs: fromMs }) : undefined;
  if (rateUph === undefined) return undefined;
  const deliveredU = toUnits(Math.floor((rateUph * PULSES_PER_U * (toMs - fromMs)) / HOUR_MS));
  return { ...spanTimes(patch, fromMs, toMs), rateUph, deliveredU, percent: patch.temp?.percent };
}
