import * as z from 'zod';
import { MINUTE_MS, stampSchema } from '../../model';
import { BEFORE_PAIRING_MS, type DriverHost, type DriverOptions } from './driver';
import { sessionTag } from './ids';

/** How many of the newest offsets stay listed, so that one missing among them can still come. */
const KEPT_OFFSETS = 6;

const progressSchema = z.object({
  serial: z.string(),
  startMs: z.number().optional(),
  tag: z.string(),
  /** When the sensor was last known to be in this session. */
  heard: stampSchema.optional(),
  /** The latest pairing, and the sensor's count of minutes at it. */
  pairing: z.object({ deviceId: z.string(), atMin: z.number() }).optional(),
  /** Every record before this offset is dealt with. */
  fromMin: z.number(),
  /** Those dealt with from there on. */
  offsetsMin: z.array(z.number()),
});

/** Which records of a sensor's session this phone has. */
export interface SensorProgress {
  /** Takes up the session that the sensor reports, and says whether it is another one. */
  enter(host: DriverHost, seen: { startMs?: number; nowMin: number; hasRewound: boolean }): boolean;
  /** Names the session, and so the sensor's count of minutes. */
  tag(): string;
  fromMin(): number;
  /** The offsets held from `fromMin` on, ascending. */
  listedMin(): number[];
  isBeforePairing(offsetMin: number): boolean;
  has(offsetMin: number): boolean;
  add(offsetMin: number): void;
  /** Nothing older is missing, so it need not be asked for again. */
  forgetOlder(): void;
  save(): void;
}

export function trackSensorProgress({ ages, records, isAllSaved }: DriverOptions): SensorProgress {
  const slot = records.slot('glucose.sensorProgress', progressSchema);
  let session = slot.read() ?? { serial: '', tag: '', fromMin: 0, offsetsMin: [] };
  let offsetsMin = new Set(session.offsetsMin);

  const ascending = (): number[] => [...offsetsMin].sort((a, b) => a - b);

  return {
    enter({ deviceId, serial }, { startMs, nowMin, hasRewound }) {
      const isSameSensor = serial === session.serial;
      // A start time that was unknown until now is no sign of a new session.
      if (isSameSensor) session.startMs ??= startMs;
      const isSameStart = isSameSensor && startMs === session.startMs;
      // A start time can be rewritten. A count that began before the sensor was last heard cannot
      // belong to a new session.
      const unheardMs = isSameSensor && session.heard ? ages.of(session.heard).mostMs : Infinity;
      const isSameSession = !hasRewound && (isSameStart || nowMin * MINUTE_MS > unheardMs);
      const { pairing: before = { deviceId, atMin: 0 } } = session;
      const isNewPairing = !isSameSensor || before.deviceId !== deviceId;
      const pairing = { deviceId, atMin: isNewPairing ? nowMin : isSameSession ? before.atMin : 0 };
      session = { ...session, serial, startMs, pairing, heard: ages.stamp() };
      if (isSameSession) return false;
      session = {
        ...session,
        // A sensor that starts anew under its old start time must not reuse its old ids.
        tag: isSameStart ? sessionTag(session.tag) : sessionTag(serial, startMs),
        fromMin: isSameSensor ? 0 : Math.max(0, nowMin - BEFORE_PAIRING_MS / MINUTE_MS),
        offsetsMin: [],
      };
      offsetsMin = new Set();
      return true;
    },
    tag: () => session.tag,
    fromMin: () => session.fromMin,
    listedMin: ascending,
    has: (offsetMin) => offsetMin < session.fromMin || offsetsMin.has(offsetMin),
    isBeforePairing: (offsetMin) => offsetMin < (session.pairing?.atMin ?? 0),

    add(offsetMin) {
      offsetsMin.add(offsetMin);
      session.heard = ages.stamp();
    },
    forgetOlder() {
      const all = ascending();
      const newestDropped = all[all.length - KEPT_OFFSETS - 1];
      if (newestDropped === undefined) return;
      session.fromMin = newestDropped + 1;
      offsetsMin = new Set(all.slice(-KEPT_OFFSETS));
    },
    save: () => void (isAllSaved() && slot.tryWrite({ ...session, offsetsMin: [...offsetsMin] })),
  };
}
