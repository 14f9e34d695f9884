import { MINUTE_MS, recordMs, type Clock, type SyncRecord } from '../model';
import { fillSlice, missingSpan, openSlice, sliceEvents, type Slice } from './slice';
import type { Source } from './source';
import { isInSpan, type Span } from './trends';
import type { Feed, HistoryEvent } from './types';
import { createView } from './view';

const PAGE_EVENTS = 100;
/** A page that a restore or a bulk write has grown by this many is cut back to its usual size. */
const EXCESS_EVENTS = 400;
/** With this many events held, pages far from the reader are let go before another is added. */
const HELD_EVENTS = 6000;

/** Equal times go by id, so that the order never depends on where a record came from. */
function newestFirst(events: HistoryEvent[]): HistoryEvent[] {
  return events
    .map((event) => ({ event, atMs: recordMs(event) }))
    .sort((one, other) => other.atMs - one.atMs || (one.event.id < other.event.id ? 1 : -1))
    .map(({ event }) => event);
}

/**
 * A program's record moves in time with each write, so its logged events stand in its place. A
 * program with no events, as release 0.1.0 stored them all, is still listed as a record.
 */
function isLogged(program: SyncRecord, events: readonly SyncRecord[]): boolean {
  return events.some((event) => {
    if (event.type !== 'therapyChange' || !event.data.programId) return false;
    // Activating one program also rewrites the record of the one that it replaces.
    const atOneTime = Math.abs(recordMs(event) - recordMs(program)) < MINUTE_MS;
    return event.data.programId === program.id || atOneTime;
  });
}

function removalOf(event: HistoryEvent): HistoryEvent[] {
  if (event.type !== 'device' || !event.data.removedAt) return [];
  const data = { ...event.data, pairedAt: event.data.removedAt };
  return [{ ...event, id: `${event.id} removed`, data, removal: true }];
}

/** Pages are spans of time and not counts, so new, edited and deleted records shift none of them. */
export function createFeed(clock: Clock, source: Source, pageEvents = PAGE_EVENTS): Feed {
  const overfullEvents = pageEvents + EXCESS_EVENTS;
  function nthNewestMs(toMs: number, count: number): number {
    const reached = source.newest(toMs, count)[count - 1];
    return reached ? recordMs(reached) : -Infinity;
  }
  const pageBefore = (toMs: number): Slice =>
    openSlice({ fromMs: nthNewestMs(toMs, pageEvents), toMs });

  /** Newest first, each starting where the next ends. */
  let pages = [pageBefore(Infinity)];
  /** The newer pages that were let go, without their records. The nearest is last. */
  let newerSpans: Span[] = [];
  const oldestMs = (): number => pages.at(-1)?.fromMs ?? -Infinity;
  const holdsMost = (): boolean => pages.length * pageEvents >= HELD_EVENTS;

  const view = createView(clock, source, {
    adjust() {
      if (source.status().accessRemoved) {
        pages = [pageBefore(Infinity)];
        newerSpans = [];
      }
      // Only the outer pages can be open-ended, so only they can grow without bound.
      for (const page of new Set([pages[0], pages.at(-1)])) {
        if (page && nthNewestMs(page.toMs, overfullEvents) > page.fromMs) {
          page.fromMs = nthNewestMs(page.toMs, pageEvents);
        }
      }
      // A page that was cut short no longer meets the next, so the list ends there for now.
      const cut = pages.findIndex((page, index) => page.fromMs !== pages[index + 1]?.toMs);
      pages = pages.slice(0, cut + 1);
    },
    missingBeforeMs: () =>
      pages.some((page) => missingSpan(source, page)) ? source.completeFromMs() : undefined,
    async fetchMissing() {
      const page = pages.find((each) => missingSpan(source, each));
      if (page) await fillSlice(source, page, page === pages.at(-1) ? pageEvents : overfullEvents);
    },
    compute() {
      const removals = (source.types.includes('device') ? source.allOf('device') : [])
        .flatMap(removalOf)
        .filter((event) => pages.some((page) => isInSpan(recordMs(event), page)));
      const held = newestFirst(pages.flatMap((page) => sliceEvents(source, page)).concat(removals));
      // An entry whose time was edited between two fetches would otherwise be listed twice.
      const ids = new Set<string>();
      const events = held
        .filter(({ id }) => !ids.has(id) && ids.add(id))
        .filter(
          (event) =>
            event.type !== 'basalProgram' ||
            !(isLogged(event, held) || isLogged(event, source.allOf('therapyChange'))),
        );
      return { events, hasOlder: oldestMs() > -Infinity, hasNewer: newerSpans.length > 0 };
    },
  });

  // Pages go many at a time. A list keeps the reader's place only if its length changes.
  return {
    ...view,
    older(keepToMs) {
      const { hasOlder, loading } = view.state.getState();
      if (!hasOlder || loading) return;
      const newer = holdsMost() ? pages.filter(({ fromMs }) => fromMs > keepToMs) : [];
      newerSpans.push(...newer.map(({ fromMs, toMs }) => ({ fromMs, toMs })));
      pages = [...pages.slice(newer.length), pageBefore(oldestMs())];
      view.update();
    },
    newer(keepFromMs) {
      const span = view.state.getState().loading ? undefined : newerSpans.pop();
      if (!span) return;
      const kept = holdsMost() ? pages.filter(({ toMs }) => toMs > keepFromMs) : pages;
      pages = [openSlice(span), ...kept];
      view.update();
    },
  };
}
