import { isSimulated, recordMs, type RecordOf, type Zone } from '../model';
import { localDay } from './trends';
import type { HistoryEvent } from './types';

/** What a device records by itself all day. */
export type RoutineEvent = HistoryEvent & RecordOf<'glucose' | 'basalSpan'>;

/** One line of the History list. Its key stays the same while newer or older events are added. */
export type HistoryRow = { key: string; atMs: number } & (
  | { kind: 'day' }
  | { kind: 'event'; event: HistoryEvent }
  /** Two or more sensor readings, or basal spans, with no other event between them. Newest first. */
  | { kind: 'run'; events: RoutineEvent[]; open: boolean }
);

function isRoutine(event: HistoryEvent): event is RoutineEvent {
  return event.type === 'basalSpan' || (event.type === 'glucose' && event.data.source === 'sensor');
}

function eventRow(event: HistoryEvent): HistoryRow {
  return { kind: 'event', key: event.id, atMs: recordMs(event), event };
}

function runRows(key: string, events: RoutineEvent[], open: boolean): HistoryRow[] {
  const [newest] = events;
  if (!newest || events.length === 1) return events.map(eventRow);
  const run: HistoryRow = { kind: 'run', key, atMs: recordMs(newest), events, open };
  return open ? [run, ...events.map(eventRow)] : [run];
}

/**
 * Events, newest first, under a heading for each local day. With `openIds`, sensor readings fold
 * into runs, and so do basal spans, which would otherwise end a run every half hour. A run is
 * open if it holds one of those ids.
 */
export function toHistoryRows(
  events: readonly HistoryEvent[],
  zone: Zone,
  openIds?: ReadonlySet<string>,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  const runs = new Map<string, RoutineEvent[]>();
  function endRuns(): void {
    for (const [key, run] of runs) {
      const isOpen = run.some(({ id }) => openIds?.has(id));
      rows.push(...runRows(key, run, isOpen));
    }
    runs.clear();
  }

  let lastDay: number | undefined;
  for (const event of events) {
    const atMs = recordMs(event);
    const day = localDay(zone, atMs);
    if (day !== lastDay) {
      endRuns();
      rows.push({ kind: 'day', key: `day ${day}`, atMs });
      lastDay = day;
    }
    if (openIds && isRoutine(event)) {
      // A run is named after the row above it, since either of its own ends can still move.
      const key = `${event.type} ${isSimulated(event)} under ${rows.at(-1)?.key}`;
      const run = runs.get(key) ?? [];
      run.push(event);
      runs.set(key, run);
    } else {
      endRuns();
      rows.push(eventRow(event));
    }
  }
  endRuns();
  return rows;
}
