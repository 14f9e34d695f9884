import { DAY_MS, HOUR_MS } from '@companion/core';

const FASTING_MGDL = 104;
const MEALS = [
  { peakHour: 8.5, riseMgdl: 58 },
  { peakHour: 13.5, riseMgdl: 50 },
  { peakHour: 19.75, riseMgdl: 62 },
];

/** A made-up day with three meals that stays between 90 and 180 mg/dL, and so raises no alarm. */
export function syntheticMgdl(localMs: number): number {
  const hour = (localMs % DAY_MS) / HOUR_MS;
  const meals = MEALS.reduce((sum, { peakHour, riseMgdl }) => {
    // Glucose rises faster after a meal than it falls.
    const widthHours = hour < peakHour ? 0.6 : 1.5;
    return sum + riseMgdl * Math.exp(-(((hour - peakHour) / widthHours) ** 2));
  }, 0);
  const hours = localMs / HOUR_MS;
  return FASTING_MGDL + meals + 8 * Math.sin(hours * 0.9) + 3 * Math.sin(hours * 5.3);
}
