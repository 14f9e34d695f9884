import { alarmId, alarmIdOfTurn, HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from '../../model';
import { answer } from './answers';
import { amend, end, episodeOf, openGroups, raise, update } from './groups';
import { isNoInsulin } from './sounds';
import type { AlarmState, AlertGroup, Condition, Step } from './state';
import { isGlucoseCode } from './thresholds';

/** How long the patch or the server gets to answer, before the clock is believed (A6). */
export const ASK_MS = 30 * SECOND_MS;
/** Deadlines are worked out afresh at each report, and a wobble in one must not end its alarm. */
const WOBBLE_MS = SECOND_MS;
const EXPIRY_WOBBLE_MS = 5 * MINUTE_MS;

function isAlarmOf(
  condition: Condition,
  { alarm, subject = condition.subject }: AlertGroup,
): boolean {
  return alarm.code === condition.code && subject === condition.subject;
}

/** A silence ends with news, and never because its start is reckoned anew. */
function sustains(condition: Condition, group: AlertGroup, nowMs: number): boolean {
  const { code, cause, dueMs } = condition;
  const wobbleMs = code.startsWith('patch_expir') ? EXPIRY_WOBBLE_MS : WOBBLE_MS;
  const isSameCause = cause !== undefined && cause === group.cause;
  return isAlarmOf(condition, group) && (isSameCause || dueMs <= nowMs + wobbleMs);
}

function ownGroups({ state, userId }: Step): AlertGroup[] {
  return openGroups(state.groups, userId).filter(
    ({ alarm: { code } }) => !isGlucoseCode(code) && code !== 'test',
  );
}

/** The conditions that have no alarm yet. */
export function unraised(step: Step): Condition[] {
  const open = ownGroups(step);
  return step.state.conditions.filter((one) => !open.some((group) => isAlarmOf(one, group)));
}

export function raiseTimeMs({ askedMs }: AlarmState, { dueMs, askFirst }: Condition): number {
  return askFirst && askedMs !== undefined ? Math.max(dueMs, askedMs + ASK_MS) : dueMs;
}

/** An alarm that ended too early, through a wrong clock, must not silence the true one. */
function unusedId(step: Step, { code, subject, cause = subject }: Condition): string | undefined {
  if (code === 'server_silent') return `${code}:${step.nowMs}`;
  const firstId = alarmId(step.userId, code, cause);
  for (let turn = 1; ; turn += 1) {
    const id = alarmIdOfTurn(firstId, turn);
    const isEnded = step.state.groups.some(({ alarm }) => alarm.id === id && alarm.endedAt);
    if (!isEnded && !step.wasEnded(id)) return id;
    // A correction is news, and is told once.
    if (code === 'bolus_corrected') return undefined;
  }
}

function raiseCondition(step: Step, condition: Condition): AlertGroup | undefined {
  const { code, subject, cause, dueMs, details } = condition;
  const id = unusedId(step, condition);
  if (id === undefined) return undefined;
  const atMs = Number.isFinite(dueMs) ? Math.min(dueMs, step.nowMs) : step.nowMs;
  const alarm = { ...details, id, code, raisedAt: toIso(step.wallMs + atMs - step.nowMs) };
  if (!isNoInsulin(code)) return raise(step, alarm, { subject, cause, atMs });
  // One episode lasts across every cause, and across removing the patch (A12).
  const earlier = ownGroups(step).find((group) => isNoInsulin(group.alarm.code));
  const { sinceAt, injectionsEndAt } = earlier?.alarm ?? {};
  const episodeId = earlier ? episodeOf(earlier.alarm) : id;
  const episode = { episodeId, sinceAt: sinceAt ?? details.sinceAt ?? alarm.raisedAt };
  return raise(step, { ...alarm, ...episode, injectionsEndAt }, { subject, cause, atMs });
}

function askIfDue(step: Step, conditions: Condition[]): void {
  const { state, nowMs } = step;
  const near = conditions.filter(({ askFirst, dueMs }) => askFirst && dueMs <= nowMs + ASK_MS);
  // A jump of the clock can end the wait, and pass a deadline that nobody was asked about.
  const coveredMs = (state.askedMs ?? Infinity) + ASK_MS;
  const isUnasked = near.some(({ dueMs }) => dueMs > coveredMs && dueMs <= nowMs);
  if (near.length === 0) {
    state.askedMs = undefined;
  } else if (state.askedMs === undefined || isUnasked) {
    state.askedMs = nowMs;
    step.effects.push({ kind: 'ask' });
  }
}

/** Keeps one open alarm for each condition that holds. */
export function followConditions(
  step: Step,
  conditions: Condition[],
  endings: Record<string, string> = {},
): void {
  const { state, nowMs } = step;
  // A suspended app's timers stood still, so the gap that this news ends may be unrecorded (A3).
  const gap = unraised(step).find(
    (one) => one.code === 'no_reading' && !one.askFirst && one.dueMs <= nowMs,
  );
  if (gap) raiseCondition(step, gap);

  const hasNoInsulin = ownGroups(step).some(({ alarm }) => isNoInsulin(alarm.code));
  state.conditions = conditions.map((condition) =>
    condition.code === 'no_basal' && hasNoInsulin ? { ...condition, dueMs: -Infinity } : condition,
  );
  const pending = unraised(step);
  askIfDue(step, pending);
  const due = pending.filter((condition) => raiseTimeMs(state, condition) <= nowMs);
  for (const condition of due) raiseCondition(step, condition);
  if (due.some(({ askFirst }) => askFirst)) state.askedMs = undefined;

  for (const group of ownGroups(step)) {
    const { message, bolusCutShort } = group.alarm;
    const details = state.conditions.find((one) => sustains(one, group, nowMs))?.details;
    if (!details) {
      end(step, group, { endMessage: endings[group.subject ?? ''] });
      // The system sounded it from its booking, and it is over.
      if (group.status === 'new') update(step, group, { status: 'waiting' });
    } else if (details.message !== message || (details.bolusCutShort && !bolusCutShort)) {
      amend(step, group, { message: details.message, bolusCutShort: details.bolusCutShort });
    }
  }
}

/** "I'm using injections" answers no insulin for that long, also before its warning is due (A12). */
export function startInjections(step: Step, hours: number): void {
  const early = unraised(step).find(({ code }) => code === 'no_basal');
  if (early) raiseCondition(step, early);
  const injectionsEndAt = toIso(step.wallMs + hours * HOUR_MS);
  const groups = ownGroups(step).filter(({ alarm }) => isNoInsulin(alarm.code));
  const [first] = groups.map((group) => amend(step, group, { injectionsEndAt }));
  if (first) answer(step, first);
}

/** Raises or ends an alarm for this phone's reader alone. */
export function setLocal(step: Step, patientId: string, code: string, message?: string): void {
  for (const group of openGroups(step.state.groups, patientId)) {
    if (group.alarm.code === code) end(step, group);
  }
  const id = `${code}:${step.nowMs}:${step.state.groups.length}`;
  if (message !== undefined) raise(step, { id, userId: patientId, code, message });
}
