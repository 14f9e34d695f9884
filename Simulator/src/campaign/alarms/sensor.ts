import { createTimer, MINUTE_MS, SECOND_MS, type PatientEngine } from '@companion/core';
import { createSimulatedSensor, type SimulatedSensor } from '../../sensor';
import { condition, type Certainty, type Condition, type News } from './news';
import type { Mark, Person } from './person';
import { BACKFILL_SLACK_MS, GAP_MS } from './table';

/** The sensor on the body, and what the patient's phone has had from it. */
export interface WornSensor {
  readonly device: SimulatedSensor;
  readonly everyMs: number;
  /** Reads this now and at each interval. */
  setLevel(mgdl: number): void;
  /** Stops reading, and says how long until a reading can have a minute of its own. */
  halt(): number;
  /** A frame reached the app, and with it every reading that it lacked. */
  onReceived(): News[];
  noReading(): Condition;
}

function countsAt(ageMs: number): Certainty {
  if (ageMs > GAP_MS + BACKFILL_SLACK_MS) return 'absent';
  return ageMs < GAP_MS - BACKFILL_SLACK_MS ? 'sure' : 'possible';
}

export function wearSensor(patient: Person<PatientEngine>, everyMs: number): WornSensor {
  const { clock } = patient.phone.time;
  const device = createSimulatedSensor({ serial: 'SIM-S1', clock });
  const waiting: { mgdl: number; takenAtMs: number }[] = [];
  let level = NaN;
  let takenAtMs = -Infinity;
  let last: Mark & { slackMs?: number } = patient.mark();

  const timer = createTimer(clock, () => setLevel(level));
  function setLevel(mgdl: number): void {
    level = mgdl;
    takenAtMs = clock.wallMs();
    waiting.push({ mgdl, takenAtMs });
    device.send(mgdl);
    timer.restart(everyMs);
  }

  device.setPaused(true);

  return {
    device,
    everyMs,
    setLevel,
    halt() {
      timer.cancel();
      return Math.max(0, takenAtMs + MINUTE_MS - clock.wallMs());
    },
    onReceived: () =>
      waiting.splice(0).map((reading) => {
        const ageMs = clock.wallMs() - reading.takenAtMs;
        const slackMs = ageMs > SECOND_MS ? BACKFILL_SLACK_MS : undefined;
        last = { ...patient.mark(), atMs: reading.takenAtMs, slackMs };
        return { about: 'reading', ...reading, counts: countsAt(ageMs) };
      }),
    noReading() {
      const delay = { ms: GAP_MS, slackMs: last.slackMs, isBooked: true };
      return condition(patient.hasPassed(last, delay), last.atMs);
    },
  };
}
