import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS, type Clock, type Unsubscribe } from '../model';
import type { Source } from './source';
import type { Availability, HistoryView } from './types';

/** Changes come in bursts, and each burst is worth one recomputation. */
const SETTLE_MS = 30;
const RETRY_MS = 5 * SECOND_MS;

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
  let everWatched = false;
  let filling = false;
  let failed = false;
  let cancelRetry: Unsubscribe | undefined;
  let cancelSettle: Unsubscribe | undefined;

  function snapshot(): Content & Availability {
    content.adjust();
    const standing = source.standing();
    const lacksBeforeMs = standing.accessRemoved ? undefined : content.lacksBeforeMs();
    if (lacksBeforeMs === undefined) failed = false;
    const availability = {
      ...standing,
      loading: lacksBeforeMs !== undefined && !failed,
      missingBeforeMs: failed ? lacksBeforeMs : undefined,
    };
    return { ...content.compute(availability), ...availability };
  }

  const state = createStore(snapshot);

  function fill(): void {
    const { loading, missingBeforeMs } = state.getState();
    if (filling || watchers === 0 || (!loading && missingBeforeMs === undefined)) return;
    filling = true;
    cancelRetry?.();
    void content
      .fill()
      .then(
        () => (failed = false),
        () => (failed = true),
      )
      .then(() => {
        filling = false;
        // The statement of what is missing stays up during these tries, so that it does not flicker.
        if (failed && watchers > 0) cancelRetry = clock.after(RETRY_MS, fill);
        update();
      });
  }

  function update(): void {
    state.setState(snapshot(), true);
    if (!failed) fill();
  }

  function updateSoon(): void {
    cancelSettle ??= clock.after(SETTLE_MS, () => {
      cancelSettle = undefined;
      if (watchers > 0) update();
    });
  }

  function watch(): Unsubscribe {
    watchers += 1;
    const unsubscribe = source.subscribe(updateSoon);
    const everyMinute = (): Unsubscribe =>
      clock.after(MINUTE_MS, () => {
        cancelTick = everyMinute();
        source.refresh();
        update();
      });
    let cancelTick = everyMinute();
    source.refresh();
    fill();
    // Catches up with what changed unwatched. A new view is all but current, so it is drawn first.
    const cancelCatchUp = clock.after(everWatched ? 0 : SECOND_MS, update);
    everWatched = true;
    return () => {
      watchers -= 1;
      unsubscribe();
      cancelTick();
      cancelCatchUp();
    };
  }

  function refresh(): void {
    failed = false;
    source.refresh();
    update();
  }

  return { state, watch, refresh, update };
}
