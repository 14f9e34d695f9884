import { createTimer, MINUTE_MS, SECOND_MS, type PatientEngine } from '@companion/core';
import { createSimulatedSensor, type SimulatedSensor } from '../../sensor';
import type { Condition, News } from './news';
import type { Mark, Person } from './person';

const READING_EVERY_MS = 5 * MINUTE_MS;
/** Both the gap that is an alarm (A3), and the age past which backfill raises nothing (A6). */
const GAP_MS = 20 * MINUTE_MS;
/** A sensor dates its stored readings in whole minutes. */
const BACKFILL_SLACK_MS = MINUTE_MS + 5 * SECOND_MS;

/** The sensor on the body, and what the patient's phone has had from it. */
export interface WornSensor {
  readonly device: SimulatedSensor;
  /** Reads this now and every 5 minutes, or nothing more if undefined. */
  setLevel(mgdl: number | undefined): void;
  /** How long until its next reading can have a minute of its own. */
  busyMs(): number;
  /** A frame reached the app, and with it every reading that it lacked. */
  onReceived(): News[];
  noReading(): Condition;
  /** Names the gap that would follow the last reading that the phone has. */
  gapCause(): string;
}

export function wearSensor(patient: Person<PatientEngine>): WornSensor {
  const { clock } = patient.phone.time;
  const device = createSimulatedSensor({ serial: 'SIM-S1', clock });
  const waiting: { mgdl: number; takenAtMs: number }[] = [];
  let level: number | undefined;
  let takenAtMs = -Infinity;
  let last: Mark & { slackMs?: number } = patient.mark();

  const timer = createTimer(clock, () => setLevel(level));
  function setLevel(mgdl: number | undefined): void {
    level = mgdl;
    if (mgdl === undefined) return timer.cancel();
    takenAtMs = clock.wallMs();
    waiting.push({ mgdl, takenAtMs });
    device.send(mgdl);
    timer.restart(READING_EVERY_MS);
  }

  const gapCause = (): string => String(last.atMs);
  device.setPaused(true);

  return {
    device,
    setLevel,
    gapCause,
    busyMs: () => Math.max(0, takenAtMs + MINUTE_MS - clock.wallMs()),
    onReceived: () =>
      waiting.splice(0).flatMap((reading): News[] => {
        const ageMs = clock.wallMs() - reading.takenAtMs;
        const slackMs = ageMs > SECOND_MS ? BACKFILL_SLACK_MS : undefined;
        last = { ...patient.mark(), atMs: reading.takenAtMs, slackMs };
        if (ageMs > GAP_MS + BACKFILL_SLACK_MS) return [];
        return [{ about: 'reading', ...reading, isSure: ageMs < GAP_MS - BACKFILL_SLACK_MS }];
      }),
    noReading() {
      const certainty = patient.hasPassed(last, {
        ms: GAP_MS,
        slackMs: last.slackMs,
        isBooked: true,
      });
      return { certainty, cause: certainty === 'absent' ? '' : gapCause() };
    },
  };
}
