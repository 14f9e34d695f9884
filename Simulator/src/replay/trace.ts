import {
  accept,
  DAY_MS,
  formatAmount,
  glucoseSchema,
  parseCarbs,
  parseNumber,
  refuse,
  timeSchema,
  type Outcome,
} from '@companion/core';
import Papa from 'papaparse';

const COLUMNS = ['time', 'mgdl', 'carbs_g'] as const;
const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const NO_VALUE = /^(|-|na|n\/a|#n\/a|nan|null|none)$/i;
const SCIENTIFIC = /^\d(\.\d+)?E[+-]\d+$/i;
const DATE_TIME =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)[T\s]+(\d\d?):(\d\d)(:\d\d(?:\.\d+)?)?\s*(?:Z|UTC|GMT|([+-]\d\d):?(\d\d)?)?$/i;
const LONGEST_TRACE_DAYS = 400;

export interface TraceRow {
  line: number;
  atMs: number;
  mgdl?: number;
  /** As typed, since that is what the calculator takes. */
  carbs?: string;
}

interface Cells {
  line: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

function split(text: string, delimiter: string, preview = 0): Cells[] {
  const rows: Cells[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    preview,
    newline: '\n',
    step({ data, errors }) {
      const cells = data.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
      rows.push({ line, cells, hasBrokenQuotes: errors.length > 0 });
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}

/** Where each column is, if this row names them all. Case, spaces and punctuation do not count. */
function columnsOf({ cells }: Cells): number[] | undefined {
  const plain = (name: string): string => name.toLowerCase().replace(/[^a-z0-9]/g, '');
  const names = cells.map(plain);
  const places = COLUMNS.map((column) => names.indexOf(plain(column)));
  const isUnique = places.every((place) => place === names.lastIndexOf(names[place] ?? ''));
  return places.includes(-1) || !isUnique ? undefined : places;
}

/** The year comes first, since 01/02/2024 could be either month. Without a zone it is UTC. */
function parseTime(text: string): Outcome<number> {
  const [, year, month = '', day = '', hour = '', minute, second = ':00', zone, zoneMin = '00'] =
    DATE_TIME.exec(text) ?? [];
  const two = (digits: string): string => digits.padStart(2, '0');
  const offset = zone === undefined ? 'Z' : `${zone}:${zoneMin}`;
  const iso = `${year}-${two(month)}-${two(day)}T${two(hour)}:${minute}${second}${offset}`;
  if (!timeSchema.safeParse(iso).success) {
    return refuse('Write a real date and time with the year first, as 2024-01-31T08:05:00Z.');
  }
  return Date.parse(iso) >= DAY_MS ? accept(Date.parse(iso)) : refuse('That is too long ago.');
}

/** A spreadsheet may save 60 as 6.0E+01, which no field of the app takes. */
function asTyped(cell = ''): string {
  return SCIENTIFIC.test(cell) ? String(Number(cell)) : cell.normalize('NFKC');
}

/** The carbs field takes two decimals, and a spreadsheet may hold more. */
function toTwoDecimals(text: string): string {
  const parsed = parseNumber(text);
  return parsed.ok ? formatAmount(parsed.value) : text;
}

function parseMgdl(text: string): Outcome<number> {
  const parsed = parseNumber(text);
  if (!parsed.ok) return parsed;
  const isStorable =
    parsed.value > 0 && glucoseSchema.shape.valueMgdl.safeParse(parsed.value).success;
  return isStorable
    ? parsed
    : refuse('Use whole mg/dL from 1 to 2000. For mmol/L, multiply by 18.');
}

function readRow(row: Cells, places: number[], width: number): Outcome<TraceRow> {
  const { line, cells } = row;
  const fail = (cause: string): Outcome<never> => refuse(`Line ${line}: ${cause}`);
  if (row.hasBrokenQuotes) return fail('a quotation mark is out of place or never closed.');
  if (cells.slice(width).some((cell) => cell !== '')) {
    return fail('it has more values than the header has columns. Quote a decimal comma.');
  }
  const [time = '', mgdl = '', carbs = ''] = places.map((place) => asTyped(cells[place]));
  const atMs = parseTime(time);
  const value = NO_VALUE.test(mgdl) ? accept(undefined) : parseMgdl(mgdl);
  const grams = NO_VALUE.test(carbs) ? accept(0) : parseCarbs(toTwoDecimals(carbs));
  const quoted = (text: string): string => JSON.stringify(text.slice(0, 40));
  if (!atMs.ok) return fail(`time is ${quoted(time)}. ${atMs.message}`);
  if (!value.ok) return fail(`mgdl is ${quoted(mgdl)}. ${value.message}`);
  if (!grams.ok) return fail(`carbs_g is ${quoted(carbs)}. ${grams.message}`);
  return accept({
    line,
    atMs: atMs.value,
    mgdl: value.value,
    carbs: grams.value > 0 ? toTwoDecimals(carbs) : undefined,
  });
}

function checkTimes(rows: TraceRow[]): Outcome<TraceRow[]> {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return refuse('There is no reading or meal under the header.');
  if (last.atMs - first.atMs > LONGEST_TRACE_DAYS * DAY_MS) {
    return refuse(
      `Line ${last.line}: it is over ${LONGEST_TRACE_DAYS} days after line ${first.line}. Check both years, or split the file.`,
    );
  }
  const readings = rows.filter((row) => row.mgdl !== undefined);
  const index = readings.findIndex((row, at) => row.atMs === readings[at - 1]?.atMs);
  if (index < 0) return accept(rows);
  return refuse(
    `Line ${readings[index]?.line}: line ${readings[index - 1]?.line} has a reading at the same time.`,
  );
}

/** Reads a trace's rows into time order, or names the first line that cannot be read and why. */
export function readTrace(contents: string): Outcome<TraceRow[]> {
  const text = contents.replace(/\r\n?/g, '\n');
  const separator = SEPARATORS.find((mark) =>
    split(text, mark, HEADER_WITHIN_ROWS).some(columnsOf),
  );
  const table = separator === undefined ? [] : split(text, separator);
  const header = table.find(columnsOf);
  let places = header && columnsOf(header);
  if (!header || !places) {
    return refuse(
      `Line 1: no header names the columns ${COLUMNS.join(', ')}, once each. Save the file as CSV in UTF-8, with those names in its first row.`,
    );
  }
  const rows: TraceRow[] = [];
  for (const cells of table.slice(table.indexOf(header) + 1)) {
    if (cells.cells.every((cell) => cell === '') || cells.cells[0]?.startsWith('#')) continue;
    // Files that were joined repeat the header.
    const again = columnsOf(cells);
    places = again ?? places;
    if (again) continue;
    const row = readRow(cells, places, header.cells.length);
    if (!row.ok) return row;
    if (row.value.mgdl !== undefined || row.value.carbs !== undefined) rows.push(row.value);
  }
  // Of rows at one time, the reading goes first.
  const turn = (row: TraceRow): number => (row.mgdl === undefined ? 1 : 0);
  return checkTimes(rows.sort((a, b) => a.atMs - b.atMs || turn(a) - turn(b)));
}
