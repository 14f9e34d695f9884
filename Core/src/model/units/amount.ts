/** Grams, a ratio or hours: up to two decimals, and no zeros at the end. */
export function formatAmount(value: number): string {
  return String(Number(value.toFixed(2)));
}
