import * as z from 'zod';
import { READING_GAP_MS, type AgedReading, type Glucose } from '../devices/glucose';
import { alarmId, MINUTE_MS, SECOND_MS, toIso, type GlucoseReading } from '../model';
import { attempt, type RecordStore } from '../data/store';
import type { Board } from './board';
import { GLUCOSE_CODES, isPast, judgeReading, warningSide, type Sample } from './glucose-rules';
import type { Recorder } from './recorder';
import {
  afterWarning,
  lapsesAtMs,
  standingStopSchema,
  STOP_USE_WINDOW_MS,
  type StandingStop,
} from './stop-use';
import { glucoseMessage } from './wording';

/** A reading this old is backfill, and newer ones are likely to be right behind it. */
const BACKFILL_AGE_MS = 2 * MINUTE_MS;
const BACKFILL_WAIT_MS = 2 * SECOND_MS;

const memorySchema = z.object({
  recent: z.array(z.object({ id: z.string(), atMs: z.number(), valueMgdl: z.number() })),
  stops: z.array(standingStopSchema),
});

interface Arrived {
  id: string;
  reading: GlucoseReading;
  atMs: number;
}

interface GlucoseWatchOptions {
  userId: string;
  records: RecordStore;
  glucose: Pick<Glucose, 'latest'>;
  board: Board;
  recorder: Recorder;
  startMs: number;
}

/** Applies the glucose rules and the stop-use rule to each reading once. */
export interface GlucoseWatch {
  take(aged: AgedReading, nowMs: number): void;
  /** Gives the time by which it must run again. */
  run(nowMs: number): number;
  stops(): readonly StandingStop[];
  /** Comes after the alarms are stored, so a crash in between repeats a reading and skips none. */
  save(): void;
}

export function createGlucoseWatch(options: GlucoseWatchOptions): GlucoseWatch {
  const { userId, records, board, recorder, startMs } = options;
  const slot = records.slot('alarms.glucose', memorySchema);
  const stored = slot.read() ?? { recent: [], stops: [] };
  // Times in the future show a clock set back while the app was closed.
  const aheadMs = Math.max(0, (stored.recent.at(-1)?.atMs ?? 0) - startMs);
  let recent = stored.recent.map((sample) => ({ ...sample, atMs: sample.atMs - aheadMs }));
  let stops = stored.stops.map((stop) => ({
    ...stop,
    lastWarningMs: stop.lastWarningMs - aheadMs,
  }));
  let isSaved = true;
  let pending: Arrived[] = [];
  let pendingDueMs = Infinity;

  function take({ id, reading, ageMs }: AgedReading, nowMs: number): void {
    if (ageMs > READING_GAP_MS) return;
    pending.push({ id, reading, atMs: nowMs - ageMs });
    pendingDueMs = Math.min(pendingDueMs, nowMs + (ageMs < BACKFILL_AGE_MS ? 0 : BACKFILL_WAIT_MS));
  }

  function record(
    { id, reading }: Arrived,
    sample: Sample,
    previous?: Sample,
    later?: Sample,
  ): void {
    const verdict = judgeReading(sample, previous);
    if (!verdict) return;
    const { code, continues } = verdict;
    const { valueMgdl, takenAt: raisedAt, simulated } = reading;
    const ownId = alarmId(userId, code, id);
    const isWarning = warningSide(valueMgdl) !== undefined;
    const details = {
      message: glucoseMessage(code, valueMgdl, 'mg/dL'),
      raisedAt,
      valueMgdl,
      simulated,
    };
    const [open] = recorder.openLines(code);
    if (later && !isPast(code, later.valueMgdl)) {
      const endedAt = toIso(Date.parse(raisedAt) + later.atMs - sample.atMs);
      return recorder.raise(ownId, code, {
        ...details,
        runId: isWarning ? ownId : undefined,
        endedAt,
      });
    }
    // The caution that the later reading raised already stands for this one.
    if (later && open && !isWarning) return;
    // Readers order a run by its times, so a clock that was set back starts a new one.
    const isInOrder = open && Date.parse(raisedAt) >= Date.parse(open.alarm.raisedAt);
    const joins = isWarning && open && (later !== undefined || (continues && isInOrder));
    if (open && !joins && open.alarm.id !== ownId) recorder.end(open);
    const runId = joins ? open.alarm.runId : ownId;
    recorder.raise(ownId, code, { ...details, runId: isWarning ? runId : undefined });
  }

  function judge(arrived: Arrived): void {
    const { id, reading, atMs } = arrived;
    if (recent.some((sample) => sample.id === id)) return;
    const { valueMgdl } = reading;
    const sample = { id, atMs, valueMgdl };
    const before = recent.filter((other) => other.atMs <= atMs);
    const after = recent.slice(before.length);
    if (after.length === 0) {
      board.observe(userId, valueMgdl);
      for (const code of GLUCOSE_CODES) {
        if (!isPast(code, valueMgdl)) recorder.openLines(code).forEach(recorder.end);
      }
    }
    record(arrived, sample, before.at(-1), after.at(-1));
    const kept = before.filter((other) => atMs - other.atMs <= STOP_USE_WINDOW_MS);
    recent = [...kept, sample, ...after];
    if (warningSide(valueMgdl)) stops = afterWarning(stops, recent, reading.takenAt);
    isSaved = false;
  }

  /** The app may have died between saving readings and judging them. */
  function catchUp(): void {
    const latest = options.glucose.latest();
    if (!latest || latest.ageMs > READING_GAP_MS) return;
    const latestMs = Date.parse(latest.reading.takenAt);
    for (const { id, data } of records.between(['glucose'], latestMs - READING_GAP_MS, latestMs)) {
      const ageMs = latest.ageMs + latestMs - Date.parse(data.takenAt);
      take({ id, reading: data, ageMs }, startMs);
    }
    take(latest, startMs);
    pendingDueMs = startMs;
  }

  catchUp();

  return {
    take,
    stops: () => stops,
    run(nowMs) {
      if (nowMs >= pendingDueMs) {
        const batch = pending.sort((a, b) => a.atMs - b.atMs);
        pending = [];
        pendingDueMs = Infinity;
        batch.forEach(judge);
      }
      if (stops.some((stop) => nowMs >= lapsesAtMs(stop))) {
        stops = stops.filter((stop) => nowMs < lapsesAtMs(stop));
        isSaved = false;
      }
      return Math.min(pendingDueMs, ...stops.map(lapsesAtMs));
    },
    save() {
      isSaved ||= attempt(() => slot.write({ recent, stops }));
    },
  };
}
