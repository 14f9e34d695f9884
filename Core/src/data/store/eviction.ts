import { DAY_MS, type Clock, type RecordType } from '../../model';
import type { Storage } from '../../ports';
import { attempt } from './account-storage';
import type { HealthLog } from './health';
import { dayAt, encodePage, without, type Page } from './page';
import type { PageCache, Write } from './page-cache';

export interface Eviction {
  /** Throws if storage still refuses after room was made. */
  write: Write;
  completeFromMs(): number;
  /** Whether that day's synced records were given up, so that taking them back would be churn. */
  hasDropped(type: RecordType, day: number): boolean;
}

/** In the order in which they are given up. What a person wrote is never dropped. */
const DROPPABLE: readonly RecordType[] = ['glucose', 'basalSpan', 'alarm', 'tempBasal', 'bolus'];
const KEPT_DAYS = 2;
/** Freeing this much beyond a value's own size must be enough, if lack of room is the trouble. */
const SPARE_CHARS = 32_000;

const MARK_KEY = 'complete-from';
const MARK = /^\d{7}$/;

export function openEviction(
  storage: Storage,
  clock: Clock,
  cache: PageCache,
  health: HealthLog,
): Eviction {
  // The mark has a fixed width and exists from the start, so that a full storage still takes it.
  const saveMark = (day: number): boolean =>
    attempt(() => storage.set(MARK_KEY, String(day).padStart(7, '0')));
  const mark = storage.get(MARK_KEY) ?? '';
  let completeFromDay = Number(mark);
  if (!MARK.test(mark)) {
    completeFromDay = mark === '' ? 0 : Math.max(0, dayAt('glucose', clock.wallMs()) - KEPT_DAYS);
    saveMark(completeFromDay);
  }
  let freedInVainChars = 0;

  function oldestDroppable(busyKey: string): Page | undefined {
    for (const type of DROPPABLE) {
      const days = cache.days(type);
      // Also counted from the newest page, so that a clock set ahead drops no recent bolus.
      const keptFrom = Math.min(dayAt(type, clock.wallMs()), days.at(-1) ?? 0) - KEPT_DAYS;
      for (const day of days.filter((old) => old < keptFrom && `${type}/${old}` !== busyKey)) {
        const page = cache.read(type, day);
        if (page.rows.some((row) => row.record.synced)) return page;
      }
    }
    return undefined;
  }

  function dropOldest(busyKey: string): boolean {
    const page = oldestDroppable(busyKey);
    if (!page) return false;
    const fromDay = Math.max(completeFromDay, page.day + 1);
    // A storage that refuses a write of unchanged size is failing, not full.
    if (!saveMark(fromDay)) return false;
    completeFromDay = fromDay;
    const kept = without(page, (record) => record.synced);
    freedInVainChars += encodePage(page).length - encodePage(kept).length;
    return attempt(() => cache.save(kept));
  }

  return {
    write(key, value) {
      const set = (): void => storage.set(key, value);
      // The second try keeps a passing fault from costing history.
      let saved = attempt(set) || attempt(set);
      while (!saved && freedInVainChars < value.length + SPARE_CHARS && dropOldest(key)) {
        saved = attempt(set);
      }
      if (saved) freedInVainChars = 0;
      health.setFailing(!saved);
      if (!saved) throw new Error('The phone’s storage refused the write.');
    },
    completeFromMs: () => completeFromDay * DAY_MS,
    hasDropped: (type, day) =>
      completeFromDay > 0 && day < completeFromDay && DROPPABLE.includes(type),
  };
}
