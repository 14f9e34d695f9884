import {
  appendCrc,
  CGM_FEATURE,
  CGM_MEASUREMENT,
  CGM_RECORDS,
  CGM_SERVICE,
  CGM_SESSION_START,
  CGM_STATUS,
  createTimer,
  decodeCgmSessionStart,
  MINUTE_MS,
  toLocalMs,
  u16Bytes,
  type Clock,
  type Live,
  type Storage,
} from '@companion/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Central, Peripheral } from '../radio';
import { openSaved } from '../saved';
import { selectRecords, sfloatBytes } from '../sig';
import { syntheticMgdl } from './synthetic-day';

const INTERVAL_MIN = 5;
const INTERVAL_MS = INTERVAL_MIN * MINUTE_MS;
/** Two days of readings. */
const KEPT_RECORDS = 576;
/** The profile counts a session's minutes in 16 bits. */
const LONGEST_SESSION_MS = 65_000 * MINUTE_MS;
/** Result range, E2E-CRC and trend; interstitial fluid, under the skin. */
const FEATURE = [0x00, 0x91, 0x00, 0x59];
const UNKNOWN_START = [0, 0, 0, 0, 0, 0, 0, 0x80, 0xff];
const FLAG_BITS = { calibration: 1 << 11, temperature: 1 << 13 };

const stateSchema = z.object({
  paused: z.boolean(),
  paired: z.boolean(),
  session: z
    .object({
      ageMs: z.number(),
      atWallMs: z.number(),
      dueMs: z.number(),
      start: z.array(z.number()),
      lastMgdl: z.number().optional(),
      records: z.array(z.object({ position: z.number(), bytes: z.array(z.number()) })),
    })
    .optional(),
});
type SensorState = z.infer<typeof stateSchema>;
type Session = NonNullable<SensorState['session']>;

export interface SensorPanel {
  paired: boolean;
  paused: boolean;
}

export interface SensorExtras {
  /** By default, the change since the last reading, spread over at least five minutes. */
  rateMgdlPerMin?: number;
  /** The profile's 24 status bits. */
  status?: number;
  /** Adds the status bit for "calibration required" or "too cold". */
  flag?: keyof typeof FLAG_BITS;
}

export interface SimulatedSensor extends Peripheral {
  readonly panel: Live<SensorPanel>;
  /** Takes this reading now. NaN is an error code, and an infinite value is off the scale. */
  send(mgdl: number, extras?: SensorExtras): void;
  /** Paused, it takes only the readings that it is sent. */
  setPaused(paused: boolean): void;
  /** Held, its frames wait as they do for a suspended phone, and then all arrive in one burst. */
  setHeld(held: boolean): void;
  /** Forgets its readings and counts from minute 0, as when a new filament is put in. */
  restartSession(): void;
  stop(): void;
}

function encodeRecord(mgdl: number, offsetMin: number, rate: number, status: number): number[] {
  const octets = status === 0 ? [] : [...u16Bytes(status), status >> 16];
  const flags = status === 0 ? 0x01 : 0xe1;
  const fields = [...sfloatBytes(mgdl), ...u16Bytes(offsetMin), ...octets];
  const body = [flags, ...fields, ...sfloatBytes(rate * 10, -1)];
  return [...appendCrc([body.length + 3, ...body])];
}

export function createSimulatedSensor(options: {
  serial: string;
  clock: Clock;
  storage?: Storage;
}): SimulatedSensor {
  const { serial, clock, storage } = options;
  const saved = openSaved(storage, `sensor.${serial}`, stateSchema);
  const state: SensorState = saved.value ?? { paused: false, paired: false };
  const panel = createStore<SensorPanel>(() => ({ paused: state.paused, paired: state.paired }));
  const awayMs = Math.max(0, clock.wallMs() - (state.session?.atWallMs ?? 0));
  let zeroMs = clock.bootMs() - (state.session?.ageMs ?? 0) - awayMs;
  let central: Central | undefined;
  let heldFrames: Uint8Array[] | undefined;
  const nextReading = createTimer(clock, () => act());

  const ageMs = (): number => clock.bootMs() - zeroMs;
  const minuteAt = (atMs: number): number => Math.floor(atMs / MINUTE_MS);

  function begin(): Session {
    zeroMs = clock.bootMs();
    state.session = { ageMs: 0, atWallMs: 0, dueMs: 0, start: UNKNOWN_START, records: [] };
    return state.session;
  }

  function measure(session: Session, atMs: number, mgdl: number, extras: SensorExtras): void {
    const position = minuteAt(atMs);
    const gapMin = Math.max(INTERVAL_MIN, position - (session.records.at(-1)?.position ?? 0));
    const { rateMgdlPerMin = (mgdl - (session.lastMgdl ?? mgdl)) / gapMin, flag } = extras;
    const status = (extras.status ?? 0) | (flag ? FLAG_BITS[flag] : 0);
    const bytes = encodeRecord(mgdl, position, rateMgdlPerMin, status);
    if (session.records.push({ position, bytes }) > KEPT_RECORDS) session.records.shift();
    session.lastMgdl = Number.isFinite(mgdl) ? mgdl : undefined;
    session.dueMs = atMs + INTERVAL_MS;
    if (heldFrames) heldFrames.push(Uint8Array.from(bytes));
    else central?.notify(CGM_MEASUREMENT, Uint8Array.from(bytes));
  }

  /** Takes the readings that have fallen due, also while nobody listened, then makes a change. */
  function act(change?: (session: Session) => void): void {
    const session = state.session && ageMs() < LONGEST_SESSION_MS ? state.session : begin();
    while (!state.paused && session.dueMs <= ageMs()) {
      const wallMs = clock.wallMs() - (ageMs() - session.dueMs);
      const mgdl = syntheticMgdl(toLocalMs(clock, wallMs));
      measure(session, session.dueMs, mgdl, {});
    }
    change?.(session);
    nextReading.cancel();
    if (central && !state.paused) nextReading.start(session.dueMs - ageMs());
    Object.assign(session, { ageMs: ageMs(), atWallMs: clock.wallMs() });
    publish();
  }

  function publish(): void {
    saved.write(state);
    panel.setState({ paused: state.paused, paired: state.paired });
  }

  function report(request: Uint8Array, { records }: Session): void {
    const { selected, response } = selectRecords(request, records);
    let frame: number[] = [];
    for (const [index, { bytes }] of selected.entries()) {
      frame.push(...bytes);
      const nextBytes = selected[index + 1]?.bytes.length ?? Infinity;
      if (frame.length + nextBytes <= (central?.maxNotifyBytes ?? 0)) continue;
      central?.notify(CGM_MEASUREMENT, Uint8Array.from(frame));
      frame = [];
    }
    central?.notify(CGM_RECORDS, response);
  }

  return {
    serial,
    services: [CGM_SERVICE],
    panel,

    connect(connected) {
      act(() => {
        central = connected;
        state.paired = true;
      });
    },

    disconnect() {
      central = undefined;
      nextReading.cancel();
    },

    read({ uuid }) {
      if (uuid === CGM_FEATURE.uuid) return appendCrc(FEATURE);
      if (uuid === CGM_SESSION_START.uuid) return appendCrc(state.session?.start ?? UNKNOWN_START);
      if (uuid === CGM_STATUS.uuid) return appendCrc([...u16Bytes(minuteAt(ageMs())), 0, 0, 0]);
      throw new Error('The sensor has no such characteristic');
    },

    write: ({ uuid }, bytes) =>
      act((session) => {
        if (uuid === CGM_RECORDS.uuid) report(bytes, session);
        if (uuid === CGM_SESSION_START.uuid && decodeCgmSessionStart(bytes, true).ok) {
          session.start = [...bytes.subarray(0, UNKNOWN_START.length)];
        }
      }),

    send: (mgdl, extras = {}) =>
      act((session) => {
        // The profile knows a reading by its minute, so the sensor's clock skips to a free one.
        const freeMs = ((session.records.at(-1)?.position ?? -1) + 1) * MINUTE_MS;
        zeroMs -= Math.max(0, Math.ceil(freeMs - ageMs()));
        measure(session, ageMs(), mgdl, extras);
      }),

    setPaused(paused) {
      if (!state.session) {
        state.paused = paused;
        return publish();
      }
      act((session) => {
        state.paused = paused;
        session.dueMs = Math.max(session.dueMs, ageMs());
      });
    },

    restartSession() {
      begin();
      act();
    },

    setHeld(held) {
      if (!held) heldFrames?.forEach((frame) => central?.notify(CGM_MEASUREMENT, frame));
      heldFrames = held ? (heldFrames ?? []) : undefined;
    },

    stop: nextReading.cancel,
  };
}
