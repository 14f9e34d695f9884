import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../live';
import type { Clock } from '../ports';
import { MINUTE_MS } from '../time';
import type { Source } from './source';
import type { Availability, HistoryView } from './types';

/** Changes come in bursts, and each burst is worth one recomputation. */
const SETTLE_MS = 30;

export interface ViewContent<Content> {
  /** From what is at hand, without waiting. */
  compute(availability: Availability): Content;
  /** The time before which something is still needed from the server. */
  lacksBeforeMs(): number | undefined;
  fill(): Promise<void>;
  /** Brings its bounds in line with the time and with what the phone now holds. */
  adjust(): void;
}

/** What Trends and History share: show what is held at once, then add the server's part. */
export function createView<Content>(
  clock: Clock,
  source: Source,
  content: ViewContent<Content>,
): HistoryView<Content & Availability> & { update(): void } {
  let watchers = 0;
  let filling = false;
  let failed = false;
  let cancelSettle: Unsubscribe | undefined;

  function snapshot(): Content & Availability {
    content.adjust();
    const standing = source.standing();
    const lacksBeforeMs = standing.accessRemoved ? undefined : content.lacksBeforeMs();
    const availability = {
      ...standing,
      loading: lacksBeforeMs !== undefined && !failed,
      missingBeforeMs: failed ? lacksBeforeMs : undefined,
    };
    return { ...content.compute(availability), ...availability };
  }

  const state = createStore(snapshot);

  function fillIfLacking(): void {
    if (filling || watchers === 0 || !state.getState().loading) return;
    filling = true;
    void content
      .fill()
      .catch(() => (failed = true))
      .then(() => {
        filling = false;
        update();
      });
  }

  function update(): void {
    state.setState(snapshot(), true);
    fillIfLacking();
  }

  function updateSoon(): void {
    cancelSettle ??= clock.after(SETTLE_MS, () => {
      cancelSettle = undefined;
      if (watchers > 0) update();
    });
  }

  function refresh(): void {
    failed = false;
    source.refresh();
    update();
  }

  function watch(): Unsubscribe {
    watchers += 1;
    const unsubscribe = source.subscribe((news) => {
      if (news === 'changed' || failed) updateSoon();
      if (news === 'reachable') failed = false;
    });
    const everyMinute = (): Unsubscribe =>
      clock.after(MINUTE_MS, () => {
        cancelTick = everyMinute();
        refresh();
      });
    let cancelTick = everyMinute();
    failed = false;
    source.refresh();
    fillIfLacking();
    // Whatever changed while nobody watched is caught up after the first picture.
    updateSoon();
    return () => {
      watchers -= 1;
      unsubscribe();
      cancelTick();
    };
  }

  return { state, watch, refresh, update };
}
