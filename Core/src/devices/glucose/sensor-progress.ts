import * as z from 'zod';
import type { RecordStore } from '../../data/store';
import { MINUTE_MS } from '../../model';
import { BEFORE_PAIRING_MS } from './driver';
import { sessionTag } from './ids';

/** How many of the newest offsets stay listed, so that one missing among them can still come. */
const KEPT_OFFSETS = 6;

const progressSchema = z.object({
  serial: z.string(),
  startMs: z.number().optional(),
  tag: z.string(),
  /** Every record before this offset is dealt with. */
  fromMin: z.number(),
  /** Those dealt with from there on. */
  offsetsMin: z.array(z.number()),
});

/** Which records of a sensor's session this phone has. */
export interface SensorProgress {
  /** Takes up the session that the sensor reports, and says whether it is another one. */
  enter(session: {
    serial: string;
    startMs?: number;
    nowMin: number;
    hasRewound: boolean;
  }): boolean;
  /** Names the session, and so the sensor's count of minutes. */
  tag(): string;
  fromMin(): number;
  /** The offsets held from `fromMin` on, ascending. */
  listedMin(): number[];
  has(offsetMin: number): boolean;
  add(offsetMin: number): void;
  /** Nothing older is missing, so it need not be asked for again. */
  forgetOlder(): void;
  /** Does nothing while a reading is unsaved, so that a restart fetches that one again. */
  save(): void;
}

export function trackSensorProgress(
  records: Pick<RecordStore, 'slot'>,
  isAllSaved: () => boolean,
): SensorProgress {
  const slot = records.slot('glucose.sensorProgress', progressSchema);
  let session = slot.read() ?? { serial: '', tag: '', fromMin: 0, offsetsMin: [] };
  let offsetsMin = new Set(session.offsetsMin);

  const ascending = (): number[] => [...offsetsMin].sort((a, b) => a - b);

  return {
    enter({ serial, startMs, nowMin, hasRewound }) {
      const isSameSensor = serial === session.serial;
      // A start time that was unknown until now is no sign of a new session.
      if (isSameSensor) session.startMs ??= startMs;
      const isSameStart = isSameSensor && startMs === session.startMs;
      if (isSameStart && !hasRewound) return false;
      session = {
        serial,
        startMs,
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
    add: (offsetMin) => void offsetsMin.add(offsetMin),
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
