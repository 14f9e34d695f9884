import * as z from 'zod';
import {
  DAY_MS,
  isEditable,
  LIMITS,
  MINUTE_MS,
  recordMs,
  SECOND_MS,
  timeFieldsOf,
  toIso,
  type Clock,
  type Service,
} from '../model';
import type { Backend } from '../ports';
import { attempt, RECORD_TYPES, type RecordStore, type Stored } from './store';

// Records made while the phone's clock was ahead get their true times once it is put right (S11).
// A clock that goes back may equally have been right before, so the records are only noted then.
// They are re-dated when the server's time proves that the earlier clock was ahead.

const TOLERANCE_MS = LIMITS.clockToleranceMs;
const KEPT_JUMPS = 10;

/** A moment on the wall clock, and on the monotonic time of all the app's runs added up. */
const readingSchema = z.object({ wallMs: z.number(), runMs: z.number() });
type ClockReading = z.infer<typeof readingSchema>;

/** From the time `toMs` on, the clock showed `byMs` more than before. */
const forwardJumpSchema = z.object({ toMs: z.number(), byMs: z.number() });

const clockLogSchema = z.object({
  last: readingSchema,
  /** Sleep looks the same, since the monotonic clock can pause in it. */
  forwardJumps: z.array(forwardJumpSchema),
  /** Set while the server's time shows that the clock is ahead. */
  ahead: forwardJumpSchema.optional(),
});

const setBackSchema = z.object({
  before: readingSchema,
  /** The forward jump that this undid, if the app saw one of that size or the server showed it. */
  undid: forwardJumpSchema.optional(),
  records: z.array(
    z.object({
      type: z.enum(RECORD_TYPES),
      id: z.string(),
      atMs: z.number(),
      times: z.array(z.tuple([z.string(), z.string()])),
    }),
  ),
});
const setBacksSchema = z.array(setBackSchema);
type SetBack = z.infer<typeof setBackSchema>;

interface ClockCorrectionOptions {
  clock: Clock;
  records: RecordStore;
  backend: Pick<Backend, 'onServerTime'>;
}

/** The records that may have been written between these two times on the earlier clock. */
function writtenBetween(records: RecordStore, fromMs: number, toMs: number): SetBack['records'] {
  const isWithin = (atMs: number): boolean => atMs >= fromMs && atMs <= toMs;
  const dated = RECORD_TYPES.filter((type) => type !== 'device');
  return [...records.all('device'), ...records.between(dated, fromMs - DAY_MS, toMs + 1)]
    .filter((record) => isWithin(recordMs(record)) || isWithin(Date.parse(record.updatedAt)))
    .map((record) => ({
      type: record.type,
      id: record.id,
      atMs: recordMs(record),
      // `receivedAt` is on the server's clock.
      times: timeFieldsOf(record).filter(([name]) => name !== 'receivedAt'),
    }));
}

/** `aheadMs` is how far the earlier clock was ahead. A time that has changed since is left alone. */
function redate(records: RecordStore, setBack: SetBack, aheadMs: number): void {
  const futureFromMs = setBack.before.wallMs - aheadMs;
  const changes = setBack.records.flatMap(({ type, id, atMs, times }) => {
    const held: Stored | undefined = records.find(type, id, atMs);
    if (!held) return [];
    // An entry that was not in the future may have been typed on another phone, at its true time.
    const jumpedToMs = isEditable(type) ? undefined : setBack.undid?.toMs;
    const fromMs = Math.min(futureFromMs, jumpedToMs ?? Infinity);
    const current = new Map(timeFieldsOf(held));
    const shifted = times
      .filter(([name, time]) => current.get(name) === time && Date.parse(time) >= fromMs)
      .map(([name, time]) => [name, toIso(Date.parse(time) - aheadMs)] as const);
    return shifted.length > 0 ? [{ held, times: Object.fromEntries(shifted) }] : [];
  });
  records.redate(changes);
}

export function startClockCorrection({ clock, records, backend }: ClockCorrectionOptions): Service {
  const logSlot = records.slot('clock.log', clockLogSchema);
  const setBackSlot = records.slot('clock.setBack', setBacksSchema);
  const stored = logSlot.read();
  const runStartMs = (stored?.last.runMs ?? 0) - clock.monotonicMs();
  const read = (): ClockReading => ({
    wallMs: clock.wallMs(),
    runMs: runStartMs + clock.monotonicMs(),
  });
  let { last, forwardJumps, ahead } = stored ?? { last: read(), forwardJumps: [] };
  let savedRunMs = -Infinity;
  let setBacks = setBackSlot.read() ?? [];

  function noteSetBack(byMs: number, nowMs: number): void {
    const sizeMs = ahead?.byMs ?? byMs;
    const undid =
      forwardJumps.findLast((jump) => Math.abs(jump.byMs - sizeMs) < MINUTE_MS) ?? ahead;
    ahead = undefined;
    const fromMs = Math.min(nowMs, undid?.toMs ?? Infinity);
    const noted = writtenBetween(records, fromMs, nowMs + byMs + TOLERANCE_MS);
    if (noted.length === 0) return;
    setBacks = [...setBacks, { before: last, undid, records: noted }].slice(-KEPT_JUMPS);
    setBackSlot.tryWrite(setBacks);
  }

  function look(): void {
    const now = read();
    const jumpMs = now.wallMs - last.wallMs - (now.runMs - last.runMs);
    if (jumpMs < -TOLERANCE_MS) noteSetBack(-jumpMs, now.wallMs);
    if (jumpMs > TOLERANCE_MS) {
      const jump = { toMs: last.wallMs + jumpMs, byMs: jumpMs };
      forwardJumps = [...forwardJumps, jump].slice(-KEPT_JUMPS);
    }
    last = now;
    if (Math.abs(jumpMs) <= TOLERANCE_MS && now.runMs - savedRunMs < TOLERANCE_MS) return;
    savedRunMs = now.runMs;
    logSlot.tryWrite({ last, forwardJumps, ahead });
  }

  function correct(serverMs: number, roundTripMs: number): void {
    look();
    // The server's time comes in whole seconds.
    const latestServerMs = serverMs + roundTripMs + SECOND_MS;
    const byMs = last.wallMs - latestServerMs;
    const isRightNow = Math.abs(byMs) <= TOLERANCE_MS;
    if (byMs <= TOLERANCE_MS) ahead = undefined;
    else if (!ahead || Math.abs(ahead.byMs - byMs) > MINUTE_MS) ahead = { toMs: last.wallMs, byMs };
    if (setBacks.length === 0) return;
    const due = setBacks;
    setBacks = [];
    const failed = due.filter((setBack) => {
      const { before, undid } = setBack;
      // Sleep only makes this smaller, so no dose is ever dated earlier than it was given.
      const atLeastMs = before.wallMs + (last.runMs - before.runMs) - latestServerMs;
      const aheadMs = Math.round(isRightNow && undid ? Math.max(undid.byMs, atLeastMs) : atLeastMs);
      return atLeastMs > TOLERANCE_MS && !attempt(() => redate(records, setBack, aheadMs));
    });
    setBacks = [...failed, ...setBacks];
    setBackSlot.tryWrite(setBacks);
  }

  look();
  const subscriptions = [records.subscribe(look), backend.onServerTime(correct)];
  return { wake: look, stop: () => subscriptions.forEach((end) => end()) };
}
