import { DAY_MS, recordMs, type RecordType, type SyncRecord } from '../../model';
import { decodeRow, encodeRow, type Row, type RowContext } from './row';
import type { Stored } from './types';

/** One type's records of one UTC day, oldest first: the value of one storage key. */
export interface Page extends RowContext {
  readonly rows: readonly Row[];
  /** Damaged lines that could not be set aside yet. They are written back, so that none is lost. */
  readonly damaged: readonly string[];
}

/** Rows waiting for upload, rows in all, and the id stems. */
const HEADER = /^(\d+) (\d+)((?: [\w:.-]+)*)$/;

/** This page holds records of any time: programs, and the devices that 0.2.0 and before stored. */
export const UNDATED = 0;

export function dayAt(type: RecordType, atMs: number): number {
  return type === 'basalProgram' ? UNDATED : Math.floor(atMs / DAY_MS);
}

export function dayOf(record: SyncRecord): number {
  return dayAt(record.type, recordMs(record));
}

export function isWaiting({ record }: Row): boolean {
  return !record.synced && record.rejected === undefined;
}

export function byTime(a: Row, b: Row): number {
  return a.atMs - b.atMs;
}

export function emptyPage(type: RecordType, day: number): Page {
  return { type, day, stems: [], rows: [], damaged: [] };
}

export function withRecords(page: Page, records: readonly Stored[]): Page {
  const ids = new Set(records.map((record) => record.id));
  const rows = page.rows.filter((row) => !ids.has(row.record.id));
  for (const record of records) rows.push(encodeRow(record, page));
  rows.sort((a, b) => byTime(a, b) || (a.record.id < b.record.id ? -1 : 1));
  return { ...page, rows };
}

export function without(page: Page, isDropped: (record: Stored) => boolean): Page {
  return { ...page, rows: page.rows.filter((row) => !isDropped(row.record)) };
}

export function encodePage({ rows, stems, damaged }: Page): string {
  const header = [rows.filter(isWaiting).length, rows.length, ...stems].join(' ');
  // The `!` keeps a line that was cut short from passing for a whole one next time.
  const barred = damaged.map((line) => line.replace(/^!?/, '!'));
  return [header, ...rows.map((row) => row.text), ...barred, ''].join('\n');
}

/** Read from the header alone, so that finding the outbox decodes no synced day. */
export function waitingCountIn(text: string): number | undefined {
  const header = HEADER.exec(text.slice(0, text.indexOf('\n')));
  return header ? Number(header[1]) : undefined;
}

export function decodePage(type: RecordType, day: number, text: string): Page {
  const [first = '', ...lines] = text.split('\n');
  const header = HEADER.exec(first);
  const context = { type, day, stems: header?.[3]?.split(' ').slice(1) ?? [] };
  const rows: Row[] = [];
  const damaged = header ? [] : [first];
  // A last line without its line break was cut short, perhaps in the middle of a number.
  const unfinished = lines.pop();
  if (unfinished) damaged.push(unfinished);
  for (const line of lines) {
    try {
      const row = decodeRow(line, context);
      if (day === UNDATED || dayAt(type, row.atMs) === day) rows.push(row);
      else damaged.push(line);
    } catch {
      damaged.push(line);
    }
  }
  if (damaged.length === 0 && rows.length < Number(header?.[2])) damaged.push(first);
  return { ...context, rows, damaged };
}
