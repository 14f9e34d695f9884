import { formatUnits, type Alert, type Bolus, type Role } from '@companion/core';
import { formatClock, formatDayAndClock } from '@/lib/time';

export const ANSWER_LABELS: Record<Role, string> = {
  patient: 'Acknowledge',
  caregiver: 'Mark as seen',
};

export function titleOf({ title, patientName }: Alert): string {
  return patientName === undefined ? title : `${patientName}: ${title}`;
}

/** The alarm's own time, however late it arrived. */
export function describeTime({ alarm, alarmIds, firstRaisedAt }: Alert, nowMs: number): string {
  const time = formatDayAndClock(alarm.raisedAt, nowMs);
  if (alarmIds.length === 1) return time;
  return `${time} · ${alarmIds.length} warnings since ${formatClock(firstRaisedAt)}`;
}

export function describeRelay({ stage, names }: NonNullable<Alert['relay']>): string {
  const who = names.join(', ') || 'a caregiver';
  switch (stage) {
    case 'waiting':
      return 'Waiting to be sent';
    case 'sent':
      return 'No caregiver has received it';
    case 'reached':
      return `Reached ${who}, not seen yet`;
    case 'seen':
      return `Seen by ${who}`;
  }
}

/** Only what the patch has reported counts as delivered. */
export function describeDelivery({ state, unconfirmed, deliveredU, requestedU }: Bolus): string {
  const requested = `${formatUnits(requestedU)} U`;
  const part = `${formatUnits(deliveredU)} of ${requested}`;
  if (unconfirmed) return `Up to ${requested} unconfirmed`;
  switch (state) {
    case 'pending':
      return `${requested} sent, not yet acknowledged`;
    case 'delivering':
      return `Delivering, last known ${part}`;
    case 'completed':
      return `${formatUnits(deliveredU)} U delivered`;
    case 'cancelled':
      return `Cancelled, ${part} delivered`;
    case 'failed':
      return `Failed, ${part} delivered`;
  }
}
