import * as z from 'zod';
import { alarmSchema, type Alarm } from '../model';

/** Lines that need nothing more are kept up to this many. History holds every alarm. */
const SETTLED_LINES = 100;

const REPLACED_BY = new Map([
  ['glucose_low', 'glucose_very_low'],
  ['glucose_high', 'glucose_very_high'],
]);

/** An alarm, or a run of glucose warnings, as one phone knows it. */
export const lineSchema = z.object({
  id: z.string(),
  /** The newest of the run. */
  alarm: alarmSchema.extend({ id: z.string(), userId: z.string() }),
  /** In the order that they arrived. */
  alarmIds: z.array(z.string()),
  firstRaisedAt: z.string(),
  /** How many of `alarmIds` this reader has answered. */
  answeredCount: z.number(),
  /** Set while it rings: the steady time of its next repeat. */
  repeatMs: z.number().optional(),
  /** It sounds when its quiet period ends, if it still holds. */
  waiting: z.boolean().optional(),
  /** Glucose has since reached the level that ends a quiet period. */
  recovered: z.boolean().optional(),
});
export type Line = z.infer<typeof lineSchema>;

export function lineIdOf(alarm: Alarm): string {
  return `${alarm.userId}/${alarm.runId ?? alarm.id}`;
}

export function isRinging(line: Line): line is Line & { repeatMs: number } {
  return line.repeatMs !== undefined;
}

export function isAnswered(line: Line): boolean {
  return line.answeredCount === line.alarmIds.length && !isRinging(line);
}

export function isOpen(line: Line): boolean {
  return line.alarm.endedAt === undefined;
}

/** Its condition holds, and no warning has replaced it. */
export function isActive(line: Line, open: readonly Line[]): boolean {
  if (!isOpen(line)) return false;
  const warning = REPLACED_BY.get(line.alarm.code);
  return !open.some(({ alarm }) => alarm.code === warning && alarm.userId === line.alarm.userId);
}

function isBefore(a: string, b: string): boolean {
  return Date.parse(a) < Date.parse(b);
}

/** Copies arrive in any order, so what one of them has said is never taken back. */
function mergeCopies(held: Alarm, copy: Alarm): Alarm {
  const union = (a: string[] = [], b: string[] = []): string[] => [...new Set([...a, ...b])];
  return {
    ...copy,
    acknowledgedAt: held.acknowledgedAt ?? copy.acknowledgedAt,
    endedAt: held.endedAt ?? copy.endedAt,
    seenBy: union(held.seenBy, copy.seenBy),
    receivedBy: union(held.receivedBy, copy.receivedBy),
  };
}

/** The line once it has taken in a new alarm, or another copy of one that it holds. */
export function withAlarm(line: Line | undefined, alarm: Alarm): Line {
  const { id, raisedAt } = alarm;
  if (!line) {
    return {
      id: lineIdOf(alarm),
      alarm,
      alarmIds: [id],
      firstRaisedAt: raisedAt,
      answeredCount: 0,
    };
  }
  if (line.alarm.id === id) return { ...line, alarm: mergeCopies(line.alarm, alarm) };
  const isKnown = line.alarmIds.includes(id);
  const alarmIds = isKnown ? line.alarmIds : [...line.alarmIds, id];
  if (!isKnown && !isBefore(raisedAt, line.alarm.raisedAt)) {
    return { ...line, alarm, alarmIds, recovered: undefined };
  }
  return {
    ...line,
    // A run ends as a whole.
    alarm: { ...line.alarm, endedAt: line.alarm.endedAt ?? alarm.endedAt },
    alarmIds,
    firstRaisedAt: isBefore(raisedAt, line.firstRaisedAt) ? raisedAt : line.firstRaisedAt,
    // An answer to the newest alarm covers the older ones, whenever they arrive.
    answeredCount: isAnswered(line) ? alarmIds.length : line.answeredCount,
  };
}

/** Parsing a time for each comparison was most of the cost of listing. */
const raisedTimes = new WeakMap<Alarm, number>();

function raisedMs({ alarm }: Line): number {
  const atMs = raisedTimes.get(alarm) ?? Date.parse(alarm.raisedAt);
  if (!raisedTimes.has(alarm)) raisedTimes.set(alarm, atMs);
  return atMs;
}

export function newestFirst(a: Line, b: Line): number {
  return raisedMs(b) - raisedMs(a);
}

/** What still holds before what has ended, warnings before cautions, a low before anything else. */
export function gravestFirst(a: Line, b: Line): number {
  const rank = (line: Line): number =>
    (isOpen(line) ? 0 : 4) +
    (line.alarm.level === 'warning' ? 0 : 2) +
    (line.alarm.code === 'glucose_very_low' ? 0 : 1);
  return rank(a) - rank(b) || newestFirst(a, b);
}

/** The lines to drop from a list in order of arrival. Age alone never drops one. */
export function surplus(lines: readonly Line[]): Line[] {
  const settled = lines.filter(
    (line) => !isOpen(line) && (isAnswered(line) || line.alarm.level === 'caution'),
  );
  return settled.slice(0, -SETTLED_LINES);
}
