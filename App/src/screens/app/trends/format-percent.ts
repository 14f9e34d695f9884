/** A whole number, though never 0 for "a little" or 100 for "nearly all". */
export function formatPercent(pct: number): string {
  const rounded = Math.round(pct);
  if (rounded === 0 && pct > 0) return '<1';
  return rounded === 100 && pct < 100 ? '>99' : String(rounded);
}
