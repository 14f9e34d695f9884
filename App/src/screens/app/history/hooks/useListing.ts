import type { Feed } from '@companion/core';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useEngine } from '@/stores/engine';
import { EVERYTHING, type Filter } from '../components/TypeFilter';

/** About a day, which is about a screen once its readings are folded. */
const FOLDED_PAGE_EVENTS = 300;

/** One pass through the history. It outlives the list, which is unmounted while it is covered. */
export interface Listing {
  key: number;
  filter: Filter;
  feed: Feed;
  /** `openIds` is absent where nothing is folded. */
  place: StoreApi<{ topRowKey?: string; openIds?: ReadonlySet<string> }>;
}

/** The listing, and a way to start again from the newest event, with another filter or the same. */
export function useListing(patientId: string): [Listing, (filter?: Filter) => void] {
  const { history } = useEngine();
  function start(filter: Filter, key: number): Listing {
    const folded = filter === EVERYTHING;
    return {
      key,
      filter,
      feed: history.feed(patientId, filter.types, folded ? FOLDED_PAGE_EVENTS : undefined),
      place: createStore(() => ({ openIds: folded ? new Set<string>() : undefined })),
    };
  }
  const [listing, setListing] = useState(() => start(EVERYTHING, 0));
  return [listing, (filter) => setListing((last) => start(filter ?? last.filter, last.key + 1))];
}
