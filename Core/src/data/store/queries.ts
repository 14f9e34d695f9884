import type { RecordType } from '../../model';
import type { RecordIndex } from './record-index';
import { byTime, dayAt, isWaiting } from './page';
import { isUndated, RECORD_TYPES } from './layouts';
import type { Row } from './row';
import type { PageCache } from './page-cache';
import type { RecordStore, Stored } from './types';

type Queries = Pick<RecordStore, 'between' | 'all' | 'newest' | 'outbox' | 'outboxSize'>;

function recordsOf<T extends RecordType>(rows: readonly Row[]): Stored<T>[] {
  return rows.map((row) => row.record as Stored<T>);
}

export function createQueries(cache: PageCache, recordIndex: RecordIndex): Queries {
  function collect(into: Row[], type: RecordType, day: number, fromMs: number, toMs: number): void {
    for (const row of recordIndex.page(type, day).rows) {
      if (row.atMs >= fromMs && row.atMs < toMs && !row.record.deleted) into.push(row);
    }
  }

  function between<T extends RecordType>(
    types: readonly T[],
    fromMs: number,
    toMs: number,
  ): Stored<T>[] {
    const rows: Row[] = [];
    for (const type of new Set(types)) {
      const [firstDay, lastDay] = [dayAt(type, fromMs), dayAt(type, toMs)];
      for (const day of cache.days(type)) {
        if (day >= firstDay && day <= lastDay) collect(rows, type, day, fromMs, toMs);
      }
    }
    return recordsOf(types.length > 1 ? rows.sort(byTime) : rows);
  }

  /** The newest `count` of these types together, and the rest of the last day that it took to find them. */
  function newestDated(types: RecordType[], beforeMs: number, count: number): Row[] {
    const pages = types
      .flatMap((type) => cache.days(type).map((day) => ({ type, day })))
      .filter(({ type, day }) => day <= dayAt(type, beforeMs))
      .sort((a, b) => b.day - a.day);
    const rows: Row[] = [];
    for (const [index, { type, day }] of pages.entries()) {
      if (rows.length > count && day !== pages[index - 1]?.day) break;
      collect(rows, type, day, -Infinity, beforeMs);
    }
    return rows;
  }

  return {
    between,
    all: (type) => between([type], -Infinity, Infinity),
    newest(types, beforeMs, count) {
      const wanted = [...new Set(types)];
      const rows = newestDated(
        wanted.filter((type) => !isUndated(type)),
        beforeMs,
        count,
      );
      for (const type of wanted.filter(isUndated)) collect(rows, type, 0, -Infinity, beforeMs);
      rows.sort(byTime).reverse();
      const lastMs = rows[count - 1]?.atMs ?? -Infinity;
      return recordsOf(rows.filter((row) => row.atMs >= lastMs));
    },
    outbox(limit) {
      const turn = (type: RecordType): number => (type === 'alarm' ? 0 : 1);
      // The type breaks ties, so that the order is the same after a restart.
      const rank = (type: RecordType): number => RECORD_TYPES.indexOf(type);
      const pages = cache
        .waiting()
        .sort(
          (a, b) => turn(a.type) - turn(b.type) || a.day - b.day || rank(a.type) - rank(b.type),
        );
      const rows: Row[] = [];
      for (const [index, { type, day }] of pages.entries()) {
        // A day is taken whole, so that its types can be put in order among themselves.
        if (rows.length >= limit && day !== pages[index - 1]?.day) break;
        for (const row of recordIndex.page(type, day).rows) if (isWaiting(row)) rows.push(row);
      }
      rows.sort((a, b) => turn(a.record.type) - turn(b.record.type) || byTime(a, b));
      return recordsOf(rows.slice(0, limit));
    },
    outboxSize: () => cache.waiting().reduce((sum, page) => sum + page.count, 0),
  };
}
