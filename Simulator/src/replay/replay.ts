import {
  createPatientEngine,
  glucoseFigures,
  MINUTE_MS,
  READING_GAP_MS,
  SECOND_MS,
  STANDARD_RANGE,
  toPulses,
  toUnits,
  type Alarm,
  type Bolus,
  type Stored,
} from '@companion/core';
import {
  createDice,
  createMemoryStorage,
  createSpeaker,
  createVirtualTime,
  offlineBackend,
  offlineChannel,
  PATIENT,
  unwatchedNotifier,
} from '../testing';
import { createWorld } from '../world';
import type { TraceRow } from './trace';
import { createWearer } from './wearer';

/** Long enough for a row's reading to cross the radio before its meal is typed. */
const READING_TRAVEL_MS = SECOND_MS / 10;
const LOW_MGDL = 70;
const SET_UP_MS = 5 * MINUTE_MS;

export interface ReplayResult {
  readings: number;
  /** Null for a trace without readings. */
  averageMgdl: number | null;
  timeInRangePct: number | null;
  boluses: (Bolus & { id: string; userId: string })[];
  /** By the simulated patches' own ledgers. */
  patchBolusU: number;
  alarms: Alarm[];
  stopUseNotices: number;
  /** Each chime, and each start of the siren. */
  sounds: number;
  /** The longest that glucose stayed under 70 without a sound about it. */
  longestSilentLowMin: number;
}

/** A low lasts from its first reading until one of 70 or more, or until its last before a gap. */
function longestSilentLowMs(
  readings: { atMs: number; mgdl: number }[],
  soundsMs: number[],
): number {
  let longestMs = 0;
  let silentFromMs: number | undefined;
  let sound = 0;
  for (const [index, { atMs, mgdl }] of readings.entries()) {
    if (atMs - (readings[index - 1]?.atMs ?? atMs) > READING_GAP_MS) silentFromMs = undefined;
    for (
      let soundMs = soundsMs[sound];
      soundMs !== undefined && soundMs <= atMs;
      soundMs = soundsMs[++sound]
    ) {
      if (silentFromMs === undefined) continue;
      longestMs = Math.max(longestMs, soundMs - silentFromMs);
      silentFromMs = soundMs;
    }
    longestMs = Math.max(longestMs, atMs - (silentFromMs ?? atMs));
    silentFromMs = mgdl < LOW_MGDL ? (silentFromMs ?? atMs) : undefined;
  }
  return longestMs;
}

/** Runs rows, in time order, through the simulated devices and the real engine in virtual time. */
export async function replay(
  rows: readonly TraceRow[],
  onProgress?: (rowsDone: number) => void,
): Promise<ReplayResult> {
  const time = createVirtualTime((rows[0]?.atMs ?? 0) - SET_UP_MS);
  const random = createDice(1);
  const world = createWorld({ clock: time.clock, random });
  const speaker = createSpeaker(time.clock);
  const lowSoundsMs: number[] = [];
  const engine = createPatientEngine(
    {
      clock: time.startPhoneClock(),
      sound: speaker.soundFor({ isAlive: () => true, deliver: (event) => event() }),
      random,
      storage: createMemoryStorage(),
      radio: world.radio,
      notifier: {
        ...unwatchedNotifier,
        show({ silent, code }) {
          const isLow = code === 'glucose_low' || code === 'glucose_very_low';
          if (isLow && !silent) lowSoundsMs.push(time.clock.wallMs());
          return Promise.resolve();
        },
      },
      backend: offlineBackend,
      channel: offlineChannel,
    },
    PATIENT,
  );
  const wearer = createWearer(engine, world, time);
  const untilMs = (atMs: number): number => Math.max(0, atMs - time.clock.wallMs());

  const stopUseNotices = new Set<string>();
  engine.alerts.state.subscribe(({ stopUse }) => {
    for (const { side, raisedAt } of stopUse) stopUseNotices.add(`${side} ${raisedAt}`);
  });

  // The sensor keeps its own time, whatever its wearer is waiting for.
  const readings = rows.flatMap(({ atMs, mgdl }) => (mgdl === undefined ? [] : [{ atMs, mgdl }]));
  function sendFrom(index: number): void {
    const next = readings[index];
    if (!next) return void time.clock.after(SECOND_MS, () => engine.glucose.remove('sensor'));
    time.clock.after(untilMs(next.atMs), () => {
      world.sensor.send(next.mgdl);
      sendFrom(index + 1);
    });
  }

  await world.radio.open();
  await wearer.attend();
  // The sensor is worn from the first reading to the last, so a gap is always between two.
  if (readings[0]) {
    time.clock.after(untilMs(readings[0].atMs - MINUTE_MS), () => void wearer.pairSensor());
    sendFrom(0);
  }
  for (const [index, { atMs, carbs }] of rows.entries()) {
    await time.advance(untilMs(atMs + READING_TRAVEL_MS));
    await wearer.attend();
    if (carbs !== undefined) await wearer.eat(carbs);
    onProgress?.(index + 1);
  }
  await wearer.awaitBolus();

  const all = <T extends 'glucose' | 'bolus' | 'alarm'>(type: T): Stored<T>[] =>
    engine.records.between([type], -Infinity, Infinity);
  const figures = glucoseFigures(
    all('glucose').map(({ data }) => data),
    STANDARD_RANGE,
  );
  const pulses = world.patches().map((patch) => toPulses(patch.panel.getState().bolusU));
  return {
    readings: figures?.readings ?? 0,
    averageMgdl: figures?.averageMgdl ?? null,
    timeInRangePct: figures?.timeInRangePct ?? null,
    boluses: all('bolus').map(({ id, data }) => ({ id, userId: PATIENT.id, ...data })),
    patchBolusU: toUnits(pulses.reduce((sum, count) => sum + count, 0)),
    alarms: all('alarm').map(({ id, data }) => ({ id, userId: PATIENT.id, ...data })),
    stopUseNotices: stopUseNotices.size,
    sounds: speaker.log.length,
    longestSilentLowMin: Math.round(longestSilentLowMs(readings, lowSoundsMs) / MINUTE_MS),
  };
}
