import { dateMs, type Alert, type AlertAnswer, type Role } from '@companion/core';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatDayAndClock, formatWhen } from '@/lib/time';
import { clock } from '@/services/clock.service';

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

export function inOneLine(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One of an alert's moments, by this phone's own date. */
export function dateOf(bootMs: number): number {
  return dateMs(clock, clock.bootMs() - bootMs);
}

/** The alarm's own time, however late it arrived. One that lasts says since when (A12). */
export function describeTime(alert: Alert): string {
  const { active, raisedBootMs, sinceBootMs = raisedBootMs } = alert;
  return active
    ? `Since ${formatWhen(dateOf(sinceBootMs))}`
    : formatDayAndClock(dateOf(raisedBootMs));
}

function describeAnswer({ name, byPatient, atBootMs }: AlertAnswer): string {
  const at = formatWhen(dateOf(atBootMs));
  return byPatient ? `${name ?? 'You'} acknowledged at ${at}` : `Seen by ${name ?? 'you'} at ${at}`;
}

function describeRelay({ stage, names }: NonNullable<Alert['relay']>): string {
  const who = names.join(', ') || 'a caregiver';
  return {
    waiting: 'Not sent to caregivers yet',
    sent: 'No caregiver has received it yet',
    reached: `Reached ${who}, not seen yet`,
    seen: `Seen by ${who}`,
  }[stage];
}

/** Each answer has its time, so that none is taken for an answer to a later reading (A9). */
export function describeProgress(alert: Alert): string {
  const { alarm, answers, relay, patientName } = alert;
  const isUnacknowledged = patientName !== undefined && !answers.some(({ byPatient }) => byPatient);
  const isToldByAnswers = relay?.stage === 'seen' && answers.some(({ byPatient }) => !byPatient);
  return inOneLine([
    isUnacknowledged && alarm.level === 'warning' && 'They have not acknowledged it',
    ...answers.map(describeAnswer),
    relay && !isToldByAnswers && describeRelay(relay),
  ]);
}

/** The one line of state that each alert has in the list. */
export function describeState(alert: Alert): string {
  const { active, answered, endedBootMs } = alert;
  const isMissed = endedBootMs !== undefined && !answered;
  return inOneLine([active && 'Active', isMissed && 'Missed', describeProgress(alert)]);
}
