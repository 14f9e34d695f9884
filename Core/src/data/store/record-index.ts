import * as z from 'zod';
import type { Storage } from '../../ports';
import type { RecordType } from '../../model';
import { attempt } from './account-storage';
import { isSeries, RECORD_TYPES } from './layouts';
import { dayAt, dayOf, without, withRecords, type Page } from './page';
import type { PageCache, Write } from './page-cache';
import type { Stored } from './types';

export interface NewVersion {
  record: Stored;
  /** The stored version that it replaces. */
  held?: Stored;
}

/** Keeps each record on exactly one page. */
export interface RecordIndex {
  page(type: RecordType, day: number): Page;
  /** Finds deleted records too. */
  locate(type: RecordType, id: string, atMs?: number): Stored | undefined;
  /** One write for each page. `onSaved` hears of each, since a later one may throw. */
  save(versions: readonly NewVersion[], onSaved: (records: readonly Stored[]) => void): void;
  /** For records that are on that page already. */
  saveOnPage(type: RecordType, day: number, records: readonly Stored[]): void;
}

const MOVE_KEY = 'move';
const moveSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: z.string(),
  fromDay: z.int(),
  toDay: z.int(),
});
type Move = z.infer<typeof moveSchema>;

export function openRecordIndex(storage: Storage, cache: PageCache, write: Write): RecordIndex {
  /** The day of each record seen so far, and the days not yet looked at, oldest first. */
  const indexes = new Map<RecordType, { dayById: Map<string, number>; unread: number[] }>();
  const idsByPage = new WeakMap<Page, Map<string, Stored>>();
  /** A record that reached its new page while its old copy is still stored. */
  let unfinished: Move | undefined;

  function page(type: RecordType, day: number): Page {
    const stored = cache.read(type, day);
    const hasOldCopy = unfinished?.type === type && unfinished.fromDay === day;
    return hasOldCopy ? without(stored, (record) => record.id === unfinished?.id) : stored;
  }

  function recordOn(type: RecordType, day: number, id: string): Stored | undefined {
    const held = page(type, day);
    const ids = idsByPage.get(held) ?? new Map(held.rows.map(({ record }) => [record.id, record]));
    idsByPage.set(held, ids);
    return ids.get(id);
  }

  /** Reads pages from the newest back, so that finding a recent record decodes no old ones. */
  function filedDayOf(type: RecordType, id: string): number | undefined {
    const index = indexes.get(type) ?? { dayById: new Map(), unread: [...cache.days(type)] };
    indexes.set(type, index);
    while (!index.dayById.has(id)) {
      const day = index.unread.at(-1);
      if (day === undefined) return undefined;
      for (const { record } of page(type, day).rows) index.dayById.set(record.id, day);
      // Reading a damaged page tells listeners, whose own search may have got further meanwhile.
      if (index.unread.at(-1) === day) index.unread.pop();
    }
    return index.dayById.get(id);
  }

  function locate(type: RecordType, id: string, atMs?: number): Stored | undefined {
    const day = atMs === undefined ? undefined : dayAt(type, atMs);
    const onThatDay = day === undefined ? undefined : recordOn(type, day, id);
    if (onThatDay) return onThatDay;
    if (isSeries(type)) {
      if (day === undefined) return undefined;
      return recordOn(type, day - 1, id) ?? recordOn(type, day + 1, id);
    }
    const filedDay = filedDayOf(type, id);
    return filedDay === undefined ? undefined : recordOn(type, filedDay, id);
  }

  function saveOnPage(type: RecordType, day: number, records: readonly Stored[]): void {
    cache.save(withRecords(page(type, day), records), write);
    for (const record of records) indexes.get(type)?.dayById.set(record.id, day);
  }

  function finishMove(): void {
    if (!unfinished) return;
    cache.save(page(unfinished.type, unfinished.fromDay), write);
    storage.remove(MOVE_KEY);
    unfinished = undefined;
  }

  /** The new copy is written before the old one goes, and a note tells the next start of both. */
  function move(record: Stored, fromDay: number): void {
    finishMove();
    const note: Move = { type: record.type, id: record.id, fromDay, toDay: dayOf(record) };
    write(MOVE_KEY, JSON.stringify(note));
    saveOnPage(note.type, note.toDay, [record]);
    unfinished = note;
    attempt(finishMove);
  }

  const noteText = storage.get(MOVE_KEY);
  if (noteText !== undefined) {
    attempt(() => {
      const note = moveSchema.parse(JSON.parse(noteText));
      if (recordOn(note.type, note.toDay, note.id)) unfinished = note;
      finishMove();
    });
  }

  return {
    page,
    locate,
    saveOnPage,
    save(versions, onSaved) {
      const groups = new Map<string, { type: RecordType; day: number; records: Stored[] }>();
      for (const { record, held } of versions) {
        const { type } = record;
        const day = dayOf(record);
        const heldDay = held ? (indexes.get(type)?.dayById.get(held.id) ?? dayOf(held)) : day;
        if (heldDay !== day) {
          move(record, heldDay);
          onSaved([record]);
          continue;
        }
        const group = groups.get(`${type}/${day}`) ?? { type, day, records: [] };
        groups.set(`${type}/${day}`, group);
        group.records.push(record);
      }
      for (const group of groups.values()) {
        saveOnPage(group.type, group.day, group.records);
        onSaved(group.records);
      }
    },
  };
}
