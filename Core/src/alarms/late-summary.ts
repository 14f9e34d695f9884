import type { Notifier } from '../ports';
import { MINUTE_MS, SECOND_MS } from '../model';
import { unheeded } from './bookings';
import type { Late, LineStore } from './line-store';
import { gravestFirst, type Line } from './lines';
import type { Voice } from './voice';

export const SUMMARY_KEY = 'alarm:late';
/** Late alarms come in a burst, so the first one waits this long for the rest. */
const GATHER_MS = SECOND_MS;
/** A straggler within this time updates the summary without another sound. */
const SAME_BURST_MS = MINUTE_MS;
const LINES_NAMED = 3;

export function withLate(late: Late | undefined, line: Line, nowMs: number): Late {
  const sinceMs = nowMs - (late?.sounded?.atMs ?? nowMs);
  const joins = late && (late.dueMs !== undefined || (sinceMs >= 0 && sinceMs <= SAME_BURST_MS));
  const { lineIds, dueMs, sounded }: Late = joins ? late : { lineIds: [] };
  return {
    lineIds: lineIds.includes(line.id) ? lineIds : [...lineIds, line.id],
    dueMs: dueMs ?? nowMs + GATHER_MS,
    sounded,
  };
}

export function showSummaryIfDue(
  lines: LineStore,
  voice: Voice,
  notifier: Notifier,
  nowMs: number,
): void {
  const late = lines.late();
  // One that is due further ahead than it can be shows a clock set back, and is not waited for.
  if (late?.dueMs === undefined || (late.dueMs > nowMs && late.dueMs <= nowMs + GATHER_MS)) return;
  const gathered = late.lineIds.flatMap((id) => lines.get(id) ?? []).sort(gravestFirst);
  const [gravest] = gathered;
  if (!gravest) return lines.setLate(undefined);

  const { level, id: alarmId } = gravest.alarm;
  const asWarning = level === 'warning';
  const silent = late.sounded !== undefined && (late.sounded.asWarning || !asWarning);
  const count = gathered.reduce((sum, line) => sum + line.alarmIds.length - line.answeredCount, 0);
  const named = gathered.slice(0, LINES_NAMED).map((line) => {
    const { title, body } = voice.textOf(line);
    return `${title}, ${body}`;
  });
  const title = count > 1 ? `${count} earlier alarms` : 'An earlier alarm';
  const body = [...named, ...(gathered.length > LINES_NAMED ? ['More are in Alerts.'] : [])];
  unheeded(
    notifier.show({ key: SUMMARY_KEY, level, title, body: body.join('\n'), alarmId, silent }),
  );
  lines.setLate({ lineIds: late.lineIds, sounded: { atMs: nowMs, asWarning } });
}
