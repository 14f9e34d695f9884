import {
  DAY_MS,
  LIMITS,
  recordMs,
  recordSchema,
  type GlucoseReading,
  type RecordType,
  type Trend,
} from '../../model';
import { pageTimeToIso } from './iso';
import { FLAG, isSeries, LAYOUTS, SOURCES, TRENDS } from './layouts';
import type { Stored } from './types';

/** A record beside its stored text, so that saving a page encodes only what changed. */
export interface Row {
  readonly record: Stored;
  readonly atMs: number;
  readonly text: string;
}

/** What a row leaves out because its page knows it. */
export interface RowContext {
  readonly type: RecordType;
  readonly day: number;
  /** The beginnings that ids on this page share. Encoding adds to them. */
  readonly stems: string[];
}

const RADIX = 36;
const ABSENT = '-';
const PLAIN_ID = /^[\w:.-]+$/;
const ROW = /^[\w:.-]*,[0-3][0-9a-z-]+(?:,[0-9a-z.+-]*)*(?:\t|$)/;
const SYNCED = 1;
const DELETED = 2;

const isTime = (field: string): boolean => field.endsWith('At');

function symbolOf(index: number): string {
  return index < 0 || index >= RADIX ? ABSENT : index.toString(RADIX);
}

/** Only a time that would read back as the very same text is stored as a number. */
function exactMs(time: unknown): number | undefined {
  const atMs = typeof time === 'string' ? Date.parse(time) : NaN;
  return !Number.isNaN(atMs) && pageTimeToIso(atMs) === time ? atMs : undefined;
}

function splitId(id: string, { type, stems }: RowContext): [stem: number, tail: string] {
  if (!PLAIN_ID.test(id)) return [-1, ''];
  const stem = isSeries(type) ? id.slice(0, id.lastIndexOf(':', id.length - 2) + 1) : '';
  if (stem !== '' && stems.length < RADIX && !stems.includes(stem)) stems.push(stem);
  const index = stems.indexOf(stem);
  return [index, index < 0 ? id : id.slice(stem.length)];
}

/** `id,symbols,revision,updatedAt,cells…`, then a tab and JSON for whatever has no place. */
export function encodeRow(record: Stored, context: RowContext): Row {
  const layout = LAYOUTS[context.type];
  const rest: Record<string, unknown> = { ...record.data };
  const [stem, tail] = splitId(record.id, context);
  let symbols = `${(record.synced ? SYNCED : 0) + (record.deleted ? DELETED : 0)}${symbolOf(stem)}`;
  for (const [field, values] of layout.choices) {
    const symbol = symbolOf(values.indexOf(rest[field]));
    if (symbol !== ABSENT) rest[field] = undefined;
    symbols += symbol;
  }

  let previousMs = context.day * DAY_MS;
  const timeCell = (time: unknown): string => {
    const atMs = exactMs(time);
    if (atMs === undefined) return '';
    const cell = (atMs - previousMs).toString(RADIX);
    previousMs = atMs;
    return cell;
  };
  const cells = layout.cells.map((field) => {
    const value = rest[field];
    const cell = isTime(field) ? timeCell(value) : typeof value === 'number' ? String(value) : '';
    if (cell !== '') rest[field] = undefined;
    return cell;
  });
  const updatedAt = timeCell(record.updatedAt);
  if (updatedAt === '') rest.$updatedAt = record.updatedAt;
  if (tail === '') rest.$id = record.id;
  rest.$rejected = record.rejected;

  const json = JSON.stringify(rest);
  const shortSymbols = symbols.slice(0, 2) + symbols.slice(2).replace(/-+$/, '');
  const packed = [tail, shortSymbols, record.revision ?? '', updatedAt, ...cells].join(',');
  return {
    record,
    atMs: recordMs(record),
    text: packed.replace(/,+$/, '') + (json === '{}' ? '' : `\t${json}`),
  };
}

function chosen<T>(symbol: string | undefined, values: readonly T[]): T | undefined {
  if (symbol === undefined || symbol === ABSENT) return undefined;
  const value = values[parseInt(symbol, RADIX)];
  if (value === undefined) throw new Error('Unknown symbol');
  return value;
}

/** An everyday reading. Whatever this matches is within the schema, so it need not be run. */
const PLAIN_READING =
  /^([\w:.-]{1,32}),([01][0-9a-z-][0-4][0-2][01-]?[01]?),(\d{1,9}),(-?[0-9a-z]{1,7}),([0-9a-z]{1,6}),(\d{1,3})$/;

/** Nine rows in ten are such readings, and the general way takes three times as long. */
function decodePlainReading(text: string, { day, stems }: RowContext): Row | undefined {
  const cells = PLAIN_READING.exec(text);
  if (!cells) return undefined;
  const symbols = cells[2] as string;
  const id = (chosen(symbols[1], stems) ?? '') + cells[1];
  if (id.length > LIMITS.idLength.max) return undefined;
  const atMs = day * DAY_MS + parseInt(cells[5] as string, RADIX);
  const data: GlucoseReading = {
    valueMgdl: Number(cells[6]),
    trend: TRENDS[Number(symbols[2])] as Trend,
    source: SOURCES[Number(symbols[3])] as GlucoseReading['source'],
    takenAt: pageTimeToIso(atMs),
  };
  const [simulated, trendUnknown] = [chosen(symbols[4], FLAG), chosen(symbols[5], FLAG)];
  if (simulated !== undefined) data.simulated = simulated;
  if (trendUnknown !== undefined) data.trendUnknown = trendUnknown;
  const updatedAt = pageTimeToIso(atMs + parseInt(cells[4] as string, RADIX));
  const [revision, synced] = [Number(cells[3]), symbols[0] === '1'];
  const record = {
    type: 'glucose',
    id,
    updatedAt,
    deleted: false,
    revision,
    data,
    synced,
  } as const;
  return { record, atMs, text };
}

/** Throws if the row is damaged or its record fails the schema. */
export function decodeRow(text: string, context: RowContext): Row {
  const { type, day, stems } = context;
  const reading = type === 'glucose' && decodePlainReading(text, context);
  if (reading) return reading;
  if (!ROW.test(text)) throw new Error('Not a row');
  const layout = LAYOUTS[type];
  const tab = text.indexOf('\t');
  const cells = (tab < 0 ? text : text.slice(0, tab)).split(',');
  const [tail = '', symbols = '', revision, updatedAt] = cells;
  const data = (tab < 0 ? {} : JSON.parse(text.slice(tab + 1))) as Record<string, unknown>;

  layout.choices.forEach(([field, values], index) => {
    const value = chosen(symbols[index + 2], values);
    if (value !== undefined) data[field] = value;
  });
  let previousMs = day * DAY_MS;
  function timeOf(cell: string): string {
    previousMs += parseInt(cell, RADIX);
    return pageTimeToIso(previousMs);
  }
  layout.cells.forEach((field, index) => {
    const cell = cells[index + 4];
    if (cell) data[field] = isTime(field) ? timeOf(cell) : Number(cell);
  });

  const marks = Number(symbols[0]);
  const fields = {
    type,
    id: data.$id ?? (chosen(symbols[1], stems) ?? '') + tail,
    updatedAt: updatedAt ? timeOf(updatedAt) : data.$updatedAt,
    deleted: (marks & DELETED) !== 0,
    ...(revision && { revision: Number(revision) }),
    data,
  };
  const record = recordSchema.parse(fields) as Stored;
  record.synced = (marks & SYNCED) !== 0;
  if (typeof data.$rejected === 'string') record.rejected = data.$rejected;
  return { record, atMs: recordMs(record), text };
}
