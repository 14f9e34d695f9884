import type { Storage } from '../../ports';
import type { RecordType } from '../../model';
import { attempt } from './account-storage';
import type { HealthLog } from './health';
import { RECORD_TYPES } from './layouts';
import {
  decodePage,
  emptyPage,
  encodePage,
  isWaiting,
  UNDATED,
  waitingCountIn,
  type Page,
} from './page';

export type PageName = Pick<Page, 'type' | 'day'>;

interface WaitingPage extends PageName {
  count: number;
}

export type Write = (key: string, value: string) => void;

/** An account's pages, each decoded when first asked for. */
export interface PageCache {
  /** The days that have a page, oldest first. */
  days(type: RecordType): readonly number[];
  read(type: RecordType, day: number): Page;
  /** One write. If it throws, the page stays as it was. */
  save(page: Page, write?: Write): void;
  waiting(): WaitingPage[];
}

/** Room for a quarter of a year, the longest period that is commonly viewed. */
const CACHED_ROWS = 40_000;
const PAGE_KEY = /^(\w+)\/(-?\d+)$/;
/** No dated page before this day has a row to upload, so a start need not look at them. */
const SYNCED_BEFORE_KEY = 'synced-before';

const keyOf = (type: RecordType, day: number): string => `${type}/${day}`;

export function openPageCache(
  storage: Storage,
  keys: readonly string[],
  health: HealthLog,
): PageCache {
  const daysByType = new Map<string, number[]>(RECORD_TYPES.map((type) => [type, []]));
  for (const key of keys) {
    const [, type = '', day] = PAGE_KEY.exec(key) ?? [];
    daysByType.get(type)?.push(Number(day));
  }
  for (const list of daysByType.values()) list.sort((a, b) => a - b);
  const days = (type: RecordType): number[] => daysByType.get(type) ?? [];

  const decoded = new Map<string, Page>();
  let cachedRows = 0;
  let waiting: Map<string, WaitingPage> | undefined;
  let syncedBefore = Number(storage.get(SYNCED_BEFORE_KEY)) || -Infinity;

  function advanceSyncedBefore(day: number): void {
    if (!waiting) return;
    const unsent = [...waiting.values()].filter((page) => page.day !== UNDATED);
    const next = unsent.reduce((first, page) => Math.min(first, page.day), day);
    if (next <= syncedBefore) return;
    if (attempt(() => storage.set(SYNCED_BEFORE_KEY, String(next)))) syncedBefore = next;
  }

  function remember(key: string, page: Page): void {
    cachedRows += page.rows.length - (decoded.get(key)?.rows.length ?? 0);
    decoded.delete(key);
    decoded.set(key, page);
    for (const [oldKey, old] of decoded) {
      if (cachedRows <= CACHED_ROWS || old === page) break;
      decoded.delete(oldKey);
      cachedRows -= old.rows.length;
    }
    const count = page.rows.filter(isWaiting).length;
    if (count > 0) waiting?.set(key, { type: page.type, day: page.day, count });
    else waiting?.delete(key);
  }

  function save(page: Page, write: Write = storage.set): void {
    const { type, day } = page;
    const key = keyOf(type, day);
    const isEmpty = page.rows.length + page.damaged.length === 0;
    if (day < syncedBefore && day !== UNDATED && page.rows.some(isWaiting)) {
      write(SYNCED_BEFORE_KEY, String(day));
      syncedBefore = day;
    }
    const isNew = days(type).lastIndexOf(day) < 0;
    if (isEmpty) storage.remove(key);
    else write(key, encodePage(page));
    // The list is replaced rather than changed, since a caller may be walking it.
    if (isEmpty || isNew) {
      const others = days(type).filter((other) => other !== day);
      daysByType.set(type, isEmpty ? others : [...others, day].sort((a, b) => a - b));
    }
    remember(key, page);
    if (isNew) advanceSyncedBefore(day);
  }

  function read(type: RecordType, day: number): Page {
    const key = keyOf(type, day);
    const known = decoded.get(key);
    if (known) return known;
    const text = storage.get(key);
    const page = text === undefined ? emptyPage(type, day) : decodePage(type, day, text);
    remember(key, page);
    if (page.damaged.length > 0 && health.setAside(key, page.damaged)) {
      // Whoever was told of the damage may have written to this page meanwhile.
      attempt(() => save({ ...(decoded.get(key) ?? page), damaged: [] }));
    }
    return decoded.get(key) ?? page;
  }

  function findWaiting(): Map<string, WaitingPage> {
    const found = new Map<string, WaitingPage>();
    for (const type of RECORD_TYPES) {
      for (const day of days(type)) {
        if (day < syncedBefore && day !== UNDATED) continue;
        const count =
          waitingCountIn(storage.get(keyOf(type, day)) ?? '') ??
          read(type, day).rows.filter(isWaiting).length;
        if (count > 0) found.set(keyOf(type, day), { type, day, count });
      }
    }
    return found;
  }

  return { days, read, save, waiting: () => [...(waiting ??= findWaiting()).values()] };
}
