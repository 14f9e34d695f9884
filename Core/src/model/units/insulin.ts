/** The patch moves insulin in pulses of 0.05 U, and all counting is done in whole pulses. */
export const PULSES_PER_U = 20;

export function toUnits(pulses: number): number {
  return pulses / PULSES_PER_U;
}

/** For amounts that are on the step. */
export function toPulses(units: number): number {
  return Math.round(units * PULSES_PER_U);
}

export function isOnStep(units: number): boolean {
  return toUnits(toPulses(units)) === units;
}

/** Always a leading zero and two decimals, so that 0.50 cannot be read as 5. */
export function formatUnits(units: number): string {
  return units.toFixed(2);
}
