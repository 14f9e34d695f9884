import { alarmId, MINUTE_MS, SECOND_MS } from '../../model';
import { answer, episodeOf } from './answers';
import { isNoInsulin } from './sounds';
import type { AlarmState, Condition, Copy, Step, TrackedAlarm } from './state';
import { isGlucoseCode } from './thresholds';
import {
  amend,
  end,
  isUsed,
  momentOf,
  openAlarms,
  raise,
  sinceMs,
  timeOf,
  update,
} from './tracked';

/** How long a device or the server gets to answer, before a deadline is believed. */
export const ASK_MS = 30 * SECOND_MS;
/** Deadlines are worked out afresh at each report, and a wobble in one must not end its alarm. */
const WOBBLE_MS = SECOND_MS;
const EXPIRY_WOBBLE_MS = 5 * MINUTE_MS;

function isAlarmOf(
  condition: Condition,
  { alarm, subject = condition.subject }: TrackedAlarm,
): boolean {
  return alarm.code === condition.code && subject === condition.subject;
}

/** A silence ends with news, and never because its start is reckoned anew. */
function sustains(condition: Condition, tracked: TrackedAlarm, nowMs: number): boolean {
  const { code, cause, dueMs } = condition;
  const wobbleMs = code.startsWith('patch_expir') ? EXPIRY_WOBBLE_MS : WOBBLE_MS;
  const isSameCause = cause !== undefined && cause === tracked.cause;
  return isAlarmOf(condition, tracked) && (isSameCause || dueMs <= nowMs + wobbleMs);
}

function ownAlarms({ state, userId }: Step): TrackedAlarm[] {
  return openAlarms(state, userId).filter(
    ({ alarm: { code } }) => !isGlucoseCode(code) && code !== 'test',
  );
}

const ownNoInsulin = (step: Step): TrackedAlarm[] =>
  ownAlarms(step).filter(({ alarm }) => isNoInsulin(alarm.code));

/** The conditions that have no alarm yet. */
export function unraised(step: Step): Condition[] {
  const open = ownAlarms(step);
  return step.state.conditions.filter((one) => !open.some((tracked) => isAlarmOf(one, tracked)));
}

export function raiseTimeMs({ askedMs }: AlarmState, { dueMs, askFirst }: Condition): number {
  return askFirst && askedMs !== undefined ? Math.max(dueMs, askedMs + ASK_MS) : dueMs;
}

/** An alarm that ended too early must not silence the true one. */
function unusedId(step: Step, condition: Condition): string {
  if (condition.code === 'server_silent') return `server_silent:${step.dateOf(step.nowMs)}`;
  const firstId = alarmId(step.userId, condition.code, condition.cause ?? condition.subject);
  let id = firstId;
  for (let turn = 2; isUsed(step, id); turn += 1) id = `${firstId}-${turn}`;
  return id;
}

/** A correction is news, and is told once. */
function wasTold(step: Step, { code, subject }: Condition): boolean {
  return code === 'bolus_corrected' && step.wasEnded(alarmId(step.userId, code, subject));
}

/** No insulin is one episode across every cause, patch and phone, and so is "using injections" (A12). */
function joinEpisode(step: Step, tracked: TrackedAlarm, earlier: Copy): TrackedAlarm {
  const { injectionsEndAt } = earlier.alarm;
  const endMs = injectionsEndAt ? momentOf(earlier, injectionsEndAt) : -Infinity;
  return amend(step, tracked, {
    episodeId: episodeOf(earlier),
    sinceAt: timeOf(tracked, sinceMs(earlier)),
    injectionsEndAt: endMs > step.nowMs ? timeOf(tracked, endMs) : undefined,
  });
}

function raiseCondition(step: Step, condition: Condition, elsewhere?: Copy): void {
  const { code, subject, cause, dueMs, sinceMs: fromMs, details } = condition;
  const id = unusedId(step, condition);
  const [own] = ownNoInsulin(step);
  const raisedMs = Number.isFinite(dueMs) ? Math.min(dueMs, step.nowMs) : step.nowMs;
  let tracked = raise(step, { ...details, id, code }, { subject, cause, raisedMs });
  if (fromMs !== undefined) tracked = amend(step, tracked, { sinceAt: timeOf(tracked, fromMs) });
  if (!isNoInsulin(code)) return;
  tracked = joinEpisode(step, tracked, own ?? elsewhere ?? tracked);
  if (!own && tracked.alarm.injectionsEndAt) answer(step, tracked);
}

function askIfDue(step: Step, conditions: Condition[]): void {
  const { state, nowMs } = step;
  const near = conditions.filter(({ askFirst, dueMs }) => askFirst && dueMs <= nowMs + ASK_MS);
  // A sleep can outlast the wait, and pass a deadline that nobody was asked about.
  const coveredMs = (state.askedMs ?? Infinity) + ASK_MS + WOBBLE_MS;
  const isUnasked = near.some(({ dueMs }) => dueMs > coveredMs && dueMs <= nowMs);
  if (near.length === 0) {
    state.askedMs = undefined;
  } else if (state.askedMs === undefined || isUnasked) {
    state.askedMs = nowMs;
    step.effects.asks = true;
  }
}

/** Keeps one open alarm for each condition that holds. */
export function followConditions(
  step: Step,
  conditions: Condition[],
  /** How a subject's alarm ends, if it does. */
  endingOf?: (subject?: string) => string | undefined,
  /** Another phone's open warning of no insulin, which this one would carry on. */
  elsewhere?: Copy,
): void {
  const { state, nowMs } = step;
  // A suspended app's timers stood still, so the gap that this news ends may be unrecorded (A3).
  const gap = unraised(step).find(
    (one) => one.code === 'no_reading' && !one.askFirst && one.dueMs <= nowMs,
  );
  if (gap) raiseCondition(step, gap);

  const hasNoInsulin = ownNoInsulin(step).length > 0 || elsewhere !== undefined;
  const untold = conditions.filter((condition) => !wasTold(step, condition));
  state.conditions = untold.map((condition) =>
    condition.code === 'no_basal' && hasNoInsulin ? { ...condition, dueMs: -Infinity } : condition,
  );
  const pending = unraised(step);
  askIfDue(step, pending);
  const due = pending.filter((condition) => raiseTimeMs(state, condition) <= nowMs);
  for (const condition of due) raiseCondition(step, condition, elsewhere);
  if (due.some(({ askFirst }) => askFirst)) state.askedMs = undefined;

  // A correction stays open after its end, until it is answered, and must not be ended again.
  for (const tracked of ownAlarms(step).filter(({ alarm }) => !alarm.endedAt)) {
    const { code, message, bolusCutShort } = tracked.alarm;
    const condition = state.conditions.find((one) => sustains(one, tracked, nowMs));
    const { details, cause, sinceMs: fromMs } = condition ?? {};
    if (!details) {
      end(step, tracked, nowMs, { endMessage: endingOf?.(tracked.subject) });
      // The system sounded it from its booking, so it needs no summary.
      if (tracked.status === 'new') update(step, tracked, { status: 'unanswered' });
    } else if (details.message !== message || (details.bolusCutShort && !bolusCutShort)) {
      amend(step, tracked, details);
    } else if (code === 'no_reading' && cause !== tracked.cause && fromMs !== undefined) {
      // Backfill that is too old to end the gap still shortens it.
      amend(step, update(step, tracked, { cause }), { sinceAt: timeOf(tracked, fromMs) });
    }
  }
}

/** "I'm using injections" answers no insulin for that long, also before its warning is due (A12). */
export function startInjections(step: Step, forMs: number): void {
  const early = unraised(step).find(({ code }) => code === 'no_basal');
  if (early) raiseCondition(step, early);
  for (const one of ownNoInsulin(step)) {
    answer(step, amend(step, one, { injectionsEndAt: timeOf(one, step.nowMs + forMs) }));
  }
}
