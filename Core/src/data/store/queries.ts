import type { RecordType } from '../../model';
import type { RecordIndex } from './record-index';
import { byTime, dayAt, isWaiting, UNDATED } from './page';
import { RECORD_TYPES } from './layouts';
import type { Row } from './row';
import type { PageCache, PageName } from './page-cache';
import type { RecordStore, Stored } from './types';

type Queries = Pick<RecordStore, 'between' | 'all' | 'newest' | 'outbox' | 'outboxSize'>;

function recordsOf<T extends RecordType>(rows: readonly Row[]): Stored<T>[] {
  return rows.map((row) => row.record as Stored<T>);
}

function isListedIn(fromMs: number, toMs: number): (row: Row) => boolean {
  return ({ atMs, record }) => atMs >= fromMs && atMs < toMs && !record.deleted;
}

export function createQueries(cache: PageCache, recordIndex: RecordIndex): Queries {
  function pagesOf(types: readonly RecordType[], fromMs: number, toMs: number): PageName[] {
    return [...new Set(types)].flatMap((type) => {
      const [firstDay, lastDay] = [dayAt(type, fromMs), dayAt(type, toMs)];
      const mayHold = (day: number): boolean =>
        day === UNDATED || (day >= firstDay && day <= lastDay);
      return cache
        .days(type)
        .filter(mayHold)
        .map((day) => ({ type, day }));
    });
  }

  /** Stops at `enough` rows, but takes a day whole, so that its types can be put in order. */
  function collect(pages: PageName[], isWanted: (row: Row) => boolean, enough = Infinity): Row[] {
    const rows: Row[] = [];
    for (const [index, { type, day }] of pages.entries()) {
      if (rows.length >= enough && day !== pages[index - 1]?.day) break;
      for (const row of recordIndex.page(type, day).rows) if (isWanted(row)) rows.push(row);
    }
    return rows;
  }

  const between: Queries['between'] = (types, fromMs, toMs) =>
    recordsOf(collect(pagesOf(types, fromMs, toMs), isListedIn(fromMs, toMs)).sort(byTime));

  return {
    between,
    all: (type) => between([type], -Infinity, Infinity),
    newest(types, beforeMs, count) {
      const pages = pagesOf(types, -Infinity, beforeMs).sort((a, b) => b.day - a.day);
      const undated = pages.filter(({ day }) => day === UNDATED);
      const dated = pages.filter(({ day }) => day !== UNDATED);
      const isWanted = isListedIn(-Infinity, beforeMs);
      const rows = [...collect(dated, isWanted, count), ...collect(undated, isWanted)];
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
      const rows = collect(pages, isWaiting, limit);
      rows.sort((a, b) => turn(a.record.type) - turn(b.record.type) || byTime(a, b));
      return recordsOf(rows.slice(0, limit));
    },
    outboxSize: () => cache.waiting().reduce((sum, page) => sum + page.count, 0),
  };
}
