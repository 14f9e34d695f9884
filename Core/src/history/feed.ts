import type { Clock } from '../ports';
import { fillSegment, lackingSpan, openSegment, segmentEvents, type Segment } from './segment';
import { recordMs, type Source } from './source';
import type { Feed, HistoryEvent } from './types';
import { createView } from './view';

const PAGE_EVENTS = 100;
/** A page that a restore or a bulk write has swollen to this many is cut back. */
const SWOLLEN_EVENTS = 5 * PAGE_EVENTS;
const WINDOW_PAGES = 10;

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
  /** The ends of the newer pages that have left the window, the nearest last. */
  const leftEndsMs: number[] = [];
  const oldestMs = (): number => pages.at(-1)?.fromMs ?? -Infinity;

  const view = createView(clock, source, {
    adjust() {
      if (source.standing().accessRemoved) {
        pages = [pageBefore(Infinity)];
        leftEndsMs.length = 0;
      }
      for (const page of pages) {
        if (source.reachMs(page.toMs, SWOLLEN_EVENTS) > page.fromMs) {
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
    compute() {
      const events = newestFirst(pages.flatMap((page) => segmentEvents(source, page)));
      // An entry whose time was edited between two fetches would otherwise be listed twice.
      const ids = new Set<string>();
      return {
        events: events.filter(({ id }) => !ids.has(id) && ids.add(id)),
        hasOlder: oldestMs() > -Infinity,
        hasNewer: leftEndsMs.length > 0,
      };
    },
  });

  return {
    ...view,
    older() {
      const { hasOlder, loading } = view.state.getState();
      if (!hasOlder || loading) return;
      pages.push(pageBefore(oldestMs()));
      leftEndsMs.push(...pages.splice(0, pages.length - WINDOW_PAGES).map((page) => page.toMs));
      view.update();
    },
    newer() {
      const [fromMs, toMs] = [pages[0]?.toMs, leftEndsMs.pop()];
      if (fromMs === undefined || toMs === undefined) return;
      pages = [openSegment({ fromMs, toMs }), ...pages].slice(0, WINDOW_PAGES);
      view.update();
    },
  };
}
