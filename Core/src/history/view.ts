import { createStore } from 'zustand/vanilla';
import { createTimer, MINUTE_MS, SECOND_MS, type Clock, type Unsubscribe } from '../model';
import type { Source } from './source';
import type { Availability, HistoryView } from './types';

/** Changes that come within this time of each other are computed together. */
const BATCH_MS = 30;
const RETRY_MS = 5 * SECOND_MS;

export interface ViewContent<Content> {
  /** From what the phone has now, without waiting. */
  compute(availability: Availability): Content;
  /** The time before which something is still needed from the server. */
  missingBeforeMs(): number | undefined;
  fetchMissing(): Promise<void>;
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
  let fetching = false;
  let failed = false;
  const retry = createTimer(clock, () => {
    source.refresh();
    void fetchMissing();
  });
  const nextUpdate = createTimer(clock, update);
  const nextMinute = createTimer(clock, () => {
    nextMinute.start(MINUTE_MS);
    source.refresh();
    update();
  });

  function snapshot(): Content & Availability {
    content.adjust();
    const status = source.status();
    const missingBeforeMs = status.accessRemoved ? undefined : content.missingBeforeMs();
    if (missingBeforeMs === undefined) failed = false;
    const availability = {
      ...status,
      loading: missingBeforeMs !== undefined && !failed,
      missingBeforeMs: failed ? missingBeforeMs : undefined,
    };
    return { ...content.compute(availability), ...availability };
  }

  const state = createStore(snapshot);

  async function fetchMissing(): Promise<void> {
    const { loading, missingBeforeMs } = state.getState();
    if (fetching || watchers === 0 || (!loading && missingBeforeMs === undefined)) return;
    fetching = true;
    retry.cancel();
    // `failed` stays set during a retry, so that the message about missing records does not flicker.
    failed = await content.fetchMissing().then(
      () => false,
      () => true,
    );
    fetching = false;
    if (watchers === 0) return;
    update();
  }

  function update(): void {
    state.setState(snapshot(), true);
    if (!failed) void fetchMissing();
    const unanswered = failed || state.getState().missingAfterMs !== undefined;
    if (unanswered && watchers > 0) retry.start(RETRY_MS);
  }

  function watch(): Unsubscribe {
    watchers += 1;
    const unsubscribe = source.subscribe(() => nextUpdate.restart(BATCH_MS));
    nextMinute.start(MINUTE_MS);
    // Takes in what changed while unwatched. A new view was only just computed, so it can wait.
    nextUpdate.start(everWatched ? 0 : SECOND_MS);
    everWatched = true;
    source.refresh();
    void fetchMissing();
    return () => {
      unsubscribe();
      watchers -= 1;
      if (watchers === 0) for (const timer of [retry, nextUpdate, nextMinute]) timer.cancel();
    };
  }

  function refresh(): void {
    failed = false;
    source.refresh();
    update();
  }

  return { state, watch, refresh, update };
}
