import { trustOf, type AgedReading, type NotDosedReason } from '../../devices/glucose';
import type { GlucoseReading } from '../../model';

const AGREE_WITHIN = { mgdl: 20, percent: 20 };

export interface KeyedReading extends AgedReading {
  key: string;
}

/** What the fresh readings mean for a dose (C6, C8). */
export interface GlucoseChoice {
  /** The reading that fills in the glucose field. */
  used?: KeyedReading;
  /** The finger test or sensor reading that disagrees with `used`. */
  other?: KeyedReading;
  /** A reading that cannot be dosed from, and that nothing of its source has replaced. */
  unused?: { reading: GlucoseReading; reason: NotDosedReason };
  /** The lowest of the readings that still describe the present. */
  lowestMgdl?: number;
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

  const newerAndLower = (than: AgedReading | undefined): AgedReading | undefined =>
    than &&
    fresh
      .slice(
        0,
        fresh.findIndex(({ id }) => id === than.id),
      )
      .find((aged) => !canDose(aged) && valueOf(aged) < valueOf(than));
  const lower = newerAndLower(first);
  const isSwapped = second && second.key === chosenKey;
  const [used, other] = lower ? [] : isSwapped ? [second, first] : [first, second];

  const latest = newestOfEach(fresh, ({ reading }) => reading.source);
  const unused = lower ?? newerAndLower(used) ?? latest.find((aged) => !canDose(aged));
  const reason = unused && trustOf(unused).notDosedBecause;
  const values = [...usable, ...latest].map(valueOf);
  return {
    used,
    other,
    unused: unused && reason && { reading: unused.reading, reason },
    lowestMgdl: values.length > 0 ? Math.min(...values) : undefined,
    fallingFast: fresh.find(({ reading }) => !reading.trendUnknown)?.reading.trend === 'down2',
  };
}
