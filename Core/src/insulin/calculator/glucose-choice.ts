import { trustOf, type AgedReading } from '../../devices/glucose';
import { formatGlucose, type GlucoseReading, type GlucoseUnit, type Trend } from '../../model';

const AGREE_WITHIN = { mgdl: 20, percent: 20 };

/** A reading that may be dosed from. */
export interface UsableReading {
  /** Its value in the patient's unit. */
  text: string;
  source: GlucoseReading['source'];
  /** A choice by this key holds across the sensor's readings, until the next finger test. */
  key: string;
  ageMs: number;
  trend?: Trend;
}

type KeyedReading = AgedReading & Pick<UsableReading, 'key'>;

/** What the fresh readings mean for a dose (C6, C8). */
export interface GlucoseChoice {
  /** The reading that fills in the glucose field. */
  used?: KeyedReading;
  /** The finger test or sensor reading that disagrees with `used`. */
  other?: KeyedReading;
  /** A reading that cannot be dosed from, and that nothing of its source has replaced. */
  unused?: AgedReading;
  /** The lowest of the readings that still describe the present. Infinity if there is none. */
  lowestMgdl: number;
  fallingFast: boolean;
}

const valueOf = ({ reading }: AgedReading): number => reading.valueMgdl;
const canDose = (aged: AgedReading): boolean => !trustOf(aged).notDosedBecause;

/** A finger test is a meter's result, or a value that was typed. */
function originOf({ reading }: AgedReading): 'sensor' | 'fingerTest' {
  return reading.source === 'sensor' ? 'sensor' : 'fingerTest';
}

export function disagree(oneMgdl: number, otherMgdl: number): boolean {
  const gapMgdl = Math.abs(oneMgdl - otherMgdl);
  const lowerMgdl = Math.min(oneMgdl, otherMgdl);
  return gapMgdl > AGREE_WITHIN.mgdl && 100 * gapMgdl > AGREE_WITHIN.percent * lowerMgdl;
}

function newestOfEach(
  readings: AgedReading[],
  kindOf: (aged: AgedReading) => string,
): AgedReading[] {
  return readings.filter((aged) => aged === readings.find((one) => kindOf(one) === kindOf(aged)));
}

/** `fresh` is newest first. A reading that cannot be dosed from still warns of a low or a fall. */
export function chooseGlucose(fresh: AgedReading[], chosenKey?: string): GlucoseChoice {
  const both = newestOfEach(fresh.filter(canDose), originOf);
  const testId = both.find((aged) => originOf(aged) === 'fingerTest')?.id;
  const usable = both.map((aged) => ({ ...aged, key: [originOf(aged), testId].join() }));
  const [newest, earlier] = usable;
  const isDisputed = newest && earlier && disagree(valueOf(newest), valueOf(earlier));
  const [first, second] = isDisputed
    ? [...usable].sort((a, b) => valueOf(a) - valueOf(b))
    : [newest];

  function newerAndLower(than: AgedReading | undefined): AgedReading | undefined {
    const place = fresh.findIndex(({ id }) => id === than?.id);
    const newer = fresh.slice(0, place).filter((aged) => !canDose(aged));
    return than && newer.find((aged) => valueOf(aged) < valueOf(than));
  }
  const lower = newerAndLower(first);
  const isSwapped = second && second.key === chosenKey;
  const [used, other] = lower ? [] : isSwapped ? [second, first] : [first, second];

  const latest = newestOfEach(fresh, ({ reading }) => reading.source);
  return {
    used,
    other,
    unused: lower ?? newerAndLower(used) ?? latest.find((aged) => !canDose(aged)),
    lowestMgdl: Math.min(...usable.map(valueOf), ...latest.map(valueOf)),
    fallingFast: fresh.find(({ reading }) => !reading.trendUnknown)?.reading.trend === 'down2',
  };
}

export function asUsable({ reading, key, ageMs }: KeyedReading, unit: GlucoseUnit): UsableReading {
  const text = formatGlucose(reading.valueMgdl, unit);
  const trend = reading.trendUnknown ? undefined : reading.trend;
  return { text, source: reading.source, key, ageMs, trend };
}
