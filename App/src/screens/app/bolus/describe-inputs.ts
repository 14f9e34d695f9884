import { formatAmount, formatUnits, type LoggedMeal, type UsableReading } from '@companion/core';
import { SOURCES } from '@/components/glucose/describe-reading';
import { formatAgo } from '@/lib/time';

/** "Sensor, 2 min ago" */
export function describeSource({ source, ageMs }: Pick<UsableReading, 'source' | 'ageMs'>): string {
  return `${SOURCES[source]}, ${formatAgo(ageMs)}`;
}

/** "45 g, 5 min ago" */
export function describeMeal({ grams, ageMs }: LoggedMeal): string {
  return `${formatAmount(grams)} g, ${formatAgo(ageMs)}`;
}

export function describeMealInsulin({ bolusU, unconfirmed }: LoggedMeal): string {
  if (bolusU === 0) return 'No bolus for it';
  return `It has had ${unconfirmed ? 'up to ' : ''}${formatUnits(bolusU)} U`;
}
