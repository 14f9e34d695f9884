import { toIso, type Alarm } from '../../model';
import {
  amend,
  dangerOf,
  drop,
  episodeOf,
  holds,
  isLocal,
  isOpen,
  isOwnRecord,
  update,
} from './groups';
import { soundRuleOf } from './sounds';
import type { AlarmState, AlertGroup, Quiet, Step } from './state';
import { WARNING_OF } from './thresholds';

export function quietKeyOf(alarm: Alarm): string {
  return `${dangerOf(alarm)}:${episodeOf(alarm)}`;
}

/** It may be over. One is kept for as long as its alert is open. */
export function quietOf({ quiet }: AlarmState, { alarm }: AlertGroup): Quiet | undefined {
  const key = quietKeyOf(alarm);
  return quiet.find((one) => one.key === key);
}

export function startQuiet(
  step: Step,
  { alarm, valueMgdl, injectionsEndMs = -Infinity }: AlertGroup,
  start: Pick<Quiet, 'fromMs' | 'answered' | 'fromMgdl'>,
): void {
  const { quietMs } = soundRuleOf(alarm);
  if (quietMs === undefined) return;
  const key = quietKeyOf(alarm);
  const untilMs = Math.max(start.fromMs + quietMs, injectionsEndMs);
  const others = step.state.quiet.filter((one) => one.key !== key);
  step.state.quiet = [...others, { key, untilMs, fromMgdl: valueMgdl, ...start }];
}

export function markAnswered(step: Step, group: AlertGroup): void {
  update(step, group, { status: 'answered', answeredCount: group.alarmIds.length });
}

/** Writes the patient's acknowledgement, or sends the caregiver's "seen". */
function tell(step: Step, group: AlertGroup): void {
  const { alarm, alarmIds, answeredCount } = group;
  const now = toIso(step.wallMs);
  if (isOwnRecord(step, alarm)) {
    // An answer to a call-back covers no new alarm, and is written on the newest.
    const ids = [...new Set([...alarmIds.slice(answeredCount), alarm.id])];
    // A correction is news, so it is over once the patient knows.
    const ending = alarm.code === 'bolus_corrected' ? { endedAt: now } : {};
    amend(step, group, { acknowledgedAt: now, ...ending }, ids);
  } else if (!isLocal(alarm.code) && answeredCount < alarmIds.length) {
    const unseen = alarmIds.slice(answeredCount);
    step.effects.push({ kind: 'markSeen', patientId: alarm.userId, alarmIds: unseen });
  }
}

/** Silences this phone alone, for this alert and for what came before it of the same danger (A9). */
export function answer(step: Step, group: AlertGroup): void {
  const { groups } = step.state;
  const { userId, code } = group.alarm;
  if (code === 'test') return drop(step, ({ alarm }) => alarm.code === 'test');
  const isLasting = soundRuleOf(group.alarm).quietMs !== undefined;
  const kin = groups.filter((one) => isLasting && dangerOf(one.alarm) === dangerOf(group.alarm));
  // The caution that a warning stands in place of starts quiet on the way back (A4).
  const replaced = groups.filter(
    (one) =>
      isOpen(one) &&
      !holds(one, groups) &&
      one.alarm.userId === userId &&
      WARNING_OF.get(one.alarm.code) === code,
  );
  const covered = isOpen(group) ? [...kin, ...replaced] : kin.filter((one) => !isOpen(one));
  for (const one of new Set([group, ...covered])) {
    if (one.status !== 'answered') tell(step, one);
    markAnswered(step, one);
  }
  // An answer to an old run does not quieten the one that followed it.
  if (!isOpen(group) && kin.some(isOpen)) return;
  const start = { fromMs: step.nowMs, fromMgdl: group.valueMgdl, answered: true };
  for (const one of [group, ...covered.filter(isOpen)]) startQuiet(step, one, start);
}
