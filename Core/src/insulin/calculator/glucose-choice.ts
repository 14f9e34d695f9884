import type { AgedReading } from '../../devices/glucose';
import { isWithin, LIMITS, type GlucoseReading } from '../../model';

export type UnusedReason = NonNullable<GlucoseReading['flag']> | 'offScale' | 'ageUnsure';

/** What the fresh readings mean for a dose (C6, C8). */
export interface GlucoseChoice {
  /** The reading that fills in the glucose field. */
  used?: AgedReading;
  /** A newer reading than that, which cannot be dosed from. */
  unused?: { reading: GlucoseReading; reason: UnusedReason };
  /** The lowest of the readings that still describe the present: `used` and each source's newest. */
  lowestMgdl?: number;
  fallingFast: boolean;
}

function whyUnusable({ reading, ageUnproven }: AgedReading): UnusedReason | undefined {
  if (ageUnproven) return 'ageUnsure';
  if (!isWithin(reading.valueMgdl, LIMITS.glucoseMgdl)) return 'offScale';
  return reading.flag;
}

/** `fresh` is newest first. A reading that cannot be dosed from still warns of a low or a fall. */
export function chooseGlucose(fresh: AgedReading[]): GlucoseChoice {
  const usable = fresh.find((aged) => !whyUnusable(aged));
  const newer = usable ? fresh.slice(0, fresh.indexOf(usable)) : fresh;
  const lower = usable && newer.find(({ reading }) => reading.valueMgdl < usable.reading.valueMgdl);
  const used = lower ? undefined : usable;
  const unused = lower ?? newer[0];
  const reason = unused && whyUnusable(unused);

  const current = fresh.filter(
    (aged) =>
      aged === usable ||
      aged === fresh.find(({ reading }) => reading.source === aged.reading.source),
  );
  const values = current.map(({ reading }) => reading.valueMgdl);
  const newestWithArrow = fresh.find(({ reading }) => !reading.trendUnknown);
  return {
    used,
    unused: unused && reason && { reading: unused.reading, reason },
    lowestMgdl: values.length > 0 ? Math.min(...values) : undefined,
    fallingFast: newestWithArrow?.reading.trend === 'down2',
  };
}
