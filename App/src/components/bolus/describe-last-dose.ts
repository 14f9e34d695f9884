import { formatAmount, formatUnits, type RecentDose } from '@companion/core';
import { formatAge } from '@/lib/time';

/** "6.00 U for 60 g", "4.00 U by injection" or, where the outcome is unknown, "Up to 6.00 U". */
export function describeDose({ kind, units, unconfirmedU, carbsG }: RecentDose): string {
  const amount = `${unconfirmedU > 0 ? 'Up to ' : ''}${formatUnits(units + unconfirmedU)} U`;
  if (kind === 'injection') return `${amount} by injection`;
  return carbsG ? `${amount} for ${formatAmount(carbsG)} g` : amount;
}

/** The answer to "Did I already bolus?": "6.00 U for 60 g, 12 min ago". */
export function describeLastDose(dose: RecentDose): string {
  return `${describeDose(dose)}, ${formatAge(dose.ageMs).toLowerCase()}`;
}
