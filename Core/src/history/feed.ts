import { recordMs, type Clock } from '../model';
import { fillSegment, lackingSpan, openSegment, segmentEvents, type Segment } from './segment';
import type { Source } from './source';
import type { Feed, HistoryEvent } from './types';
import { createView } from './view';

const PAGE_EVENTS = 100;
/** A page that a restore or a bulk write has swollen to this many is cut back. */
const SWOLLEN_EVENTS = 5 * PAGE_EVENTS;
/**
 * A list only ever grows, up to this many pages, and the reader then asks for the next part.
 * Dropping rows from a list while it scrolls makes it jump, and events would pass unseen.
 */
const PART_PAGES = 60;

/** Equal times go by id, so that the order never depends on where a record came from. */
function newestFirst(events: HistoryEvent[]): HistoryEvent[] {
  return events
    .map((event) => ({ event, atMs: recordMs(event) }))
    .sort((one, other) => other.atMs - one.atMs || (one.event.id < other.event.id ? 1 : -1))
    .map(({ event }) => event);
}

/** Pages are spans of time and not counts, so new, edited and deleted records shift none of them. */
export function createFeed(clock: Clock, source: Source): Feed {
  const pageBefore = (toMs: number): Segment =>
    openSegment({ fromMs: source.reachMs(toMs, PAGE_EVENTS), toMs });

  /** Newest first, each starting where the next ends. */
  let pages = [pageBefore(Infinity)];
  /** Where each newer part ends, the nearest last. */
  const newerEndsMs: number[] = [];
  const oldestMs = (): number => pages.at(-1)?.fromMs ?? -Infinity;

  const view = createView(clock, source, {
    adjust() {
      if (source.standing().accessRemoved) {
        pages = [pageBefore(Infinity)];
        newerEndsMs.length = 0;
      }
      // Only the outer pages can be open-ended, so only they can swell without bound.
      for (const page of new Set([pages[0], pages.at(-1)])) {
        if (page && source.reachMs(page.toMs, SWOLLEN_EVENTS) > page.fromMs) {
          page.fromMs = source.reachMs(page.toMs, PAGE_EVENTS);
        }
      }
      // A page that was cut short no longer meets the next, so the list ends there for now.
      const cut = pages.findIndex((page, index) => page.fromMs !== pages[index + 1]?.toMs);
      pages = pages.slice(0, cut + 1);
    },
    lacksBeforeMs: () =>
      pages.some((page) => lackingSpan(source, page)) ? source.completeFromMs() : undefined,
    async fill() {
      const page = pages.find((each) => lackingSpan(source, each));
      if (!page) return;
      await fillSegment(source, page, page === pages.at(-1) ? PAGE_EVENTS : SWOLLEN_EVENTS);
    },
    compute({ loading }) {
      const events = newestFirst(pages.flatMap((page) => segmentEvents(source, page)));
      // An entry whose time was edited between two fetches would otherwise be listed twice.
      const ids = new Set<string>();
      return {
        events: events.filter(({ id }) => !ids.has(id) && ids.add(id)),
        hasOlder: oldestMs() > -Infinity,
        full: pages.length >= PART_PAGES && oldestMs() > -Infinity && !loading,
        part: newerEndsMs.length,
      };
    },
  });

  function open(toMs: number): void {
    pages = [pageBefore(toMs)];
    view.update();
  }

  return {
    ...view,
    more() {
      const { hasOlder, full, loading } = view.state.getState();
      if (!hasOlder || full || loading) return;
      pages.push(pageBefore(oldestMs()));
      view.update();
    },
    olderPart() {
      if (!view.state.getState().full) return;
      newerEndsMs.push(pages[0]?.toMs ?? Infinity);
      open(oldestMs());
    },
    newerPart: () => open(newerEndsMs.pop() ?? Infinity),
  };
}
