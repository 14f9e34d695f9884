export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Every bound that a form, the dose gate, the patch or the server enforces. */
export const LIMITS = {
  carbsG: { min: 0, max: 300 },
  exerciseMin: { min: 1, max: 600 },
  glucoseMgdl: { min: 20, max: 600 },
  targetMgdl: { min: 54, max: 250 },
  carbRatio: { min: 2, max: 150 },
  ratioStretches: 4,
  sensitivity: { min: 10, max: 500 },
  actionHours: { min: 2, max: 8 },
  bolusU: { min: 0.05, max: 25 },
  injectionU: { min: 0.05, max: 50 },
  injectionAgeHours: 24,
  basalUph: { min: 0, max: 15 },
  basalSegmentMin: 30,
  tempBasalPercent: { min: 0, max: 200, step: 10 },
  tempBasalMin: { min: 30, max: 720, step: 30 },
  /**
   * The years 1969 to 2199, for what is typed or uploaded (S11). Stored records are read whatever
   * their date, so that a wrong clock can stop neither a dose nor an alarm.
   */
  timeMs: { min: Date.UTC(1969, 0), max: Date.UTC(2200, 0) - 1 },
  /** A clock that is no further off than this is taken as right. */
  clockToleranceMs: 5 * 60 * 1000,
  nameLength: { min: 1, max: 60 },
  passwordLength: { min: 8, max: 128 },
  idLength: { min: 1, max: 128 },
  pushRecords: 1000,
  requestBytes: 2 * 1024 * 1024,
  inviteHours: 48,
  redeemAttemptsPerHour: 5,
} as const;

export function isWithin(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
