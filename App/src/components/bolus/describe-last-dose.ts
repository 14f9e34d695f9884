import { formatAmount, formatUnits, type RecentDose } from '@companion/core';
import { formatAge } from '@/lib/time';

type Dose = Omit<RecentDose, 'id'>;

/** "6.00 U for 60 g", "0.15 of 6.00 U", "4.00 U by injection" or, if unconfirmed, "Up to 6.00 U". */
export function describeDose({ kind, units, unconfirmedU, notGivenU, carbsG }: Dose): string {
  const outOf = notGivenU ? ` of ${formatUnits(units + notGivenU)}` : '';
  const amount = `${unconfirmedU > 0 ? 'Up to ' : ''}${formatUnits(units + unconfirmedU)}${outOf} U`;
  if (kind === 'injection') return `${amount} by injection`;
  return carbsG ? `${amount} for ${formatAmount(carbsG)} g` : amount;
}

/** The answer to "Did I already bolus?": "6.00 U for 60 g, 12 min ago". */
export function describeLastDose(dose: Dose): string {
  const age = formatAge(dose.ageMs).toLowerCase();
  return `${describeDose(dose)}, ${dose.ageUnsure ? `up to ${age}` : age}`;
}
