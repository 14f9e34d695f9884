import type { Alert, Role } from '@companion/core';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatDayAndClock, formatWhen } from '@/lib/time';

export const ANSWER_LABELS: Record<Role, string> = {
  patient: 'Acknowledge',
  caregiver: 'Mark as seen',
};

export const LEVELS = {
  warning: { label: 'Warning', icon: OctagonAlert },
  caution: { label: 'Caution', icon: TriangleAlert },
};

export function titleOf({ title, patientName }: Alert): string {
  return patientName === undefined ? title : `${patientName}: ${title}`;
}

/** The alarm's own time, however late it arrived. */
export function describeTime({ alarm, alarmIds, firstRaisedAt }: Alert, nowMs: number): string {
  const time = formatDayAndClock(alarm.raisedAt, nowMs);
  if (alarmIds.length === 1) return time;
  return `${time} · ${alarmIds.length} warnings since ${formatWhen(firstRaisedAt, nowMs)}`;
}

export function describeRelay({ stage, names }: NonNullable<Alert['relay']>): string {
  const who = names.join(', ') || 'a caregiver';
  switch (stage) {
    case 'waiting':
      return 'Not sent to caregivers yet';
    case 'sent':
      return 'No caregiver has received it yet';
    case 'reached':
      return `Reached ${who}, not seen yet`;
    case 'seen':
      return `Seen by ${who}`;
  }
}
