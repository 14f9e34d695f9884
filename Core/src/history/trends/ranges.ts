/** One of the five standard ranges of glucose reports, whatever the patient's own target is. */
interface GlucoseRange {
  name: 'veryLow' | 'low' | 'inRange' | 'high' | 'veryHigh';
  /** Both bounds are included. */
  minMgdl: number;
  maxMgdl: number;
}

const STANDARD_RANGES: GlucoseRange[] = [
  { name: 'veryLow', minMgdl: -Infinity, maxMgdl: 53 },
  { name: 'low', minMgdl: 54, maxMgdl: 69 },
  { name: 'inRange', minMgdl: 70, maxMgdl: 180 },
  { name: 'high', minMgdl: 181, maxMgdl: 250 },
  { name: 'veryHigh', minMgdl: 251, maxMgdl: Infinity },
];

export type RangeShare = GlucoseRange & { pct: number };

/** The share of readings in each range, lowest first. Empty without a reading. */
export function rangeShares(readings: readonly { valueMgdl: number }[]): RangeShare[] {
  if (readings.length === 0) return [];
  return STANDARD_RANGES.map((range) => {
    let count = 0;
    for (const { valueMgdl } of readings) {
      if (valueMgdl >= range.minMgdl && valueMgdl <= range.maxMgdl) count += 1;
    }
    return { ...range, pct: (100 * count) / readings.length };
  });
}
