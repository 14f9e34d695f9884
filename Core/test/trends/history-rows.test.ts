import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE_MS, toHistoryRows, toIso, type HistoryEvent, type HistoryRow } from '../../src';

const UTC = { utcOffsetMin: () => 0 };
const MAKERS = {
  r: (at: string) => ({ type: 'glucose', data: { source: 'sensor', takenAt: at } }),
  m: (at: string) => ({ type: 'glucose', data: { source: 'meter', takenAt: at } }),
  s: (at: string) => ({ type: 'basalSpan', data: { startedAt: at } }),
  B: (at: string) => ({ type: 'bolus', data: { createdAt: at } }),
};

/** A letter for each event, five minutes apart and newest first. Midnight comes after 13 of them. */
function events(letters: string, fromIndex = 0) {
  return [...letters].map((letter, at) => {
    const index = at + fromIndex;
    const time = toIso(Date.UTC(2027, 0, 4, 1) - index * 5 * MINUTE_MS);
    return { id: `${letter}${index}`, ...MAKERS[letter as 'r'](time) } as HistoryEvent;
  });
}

const shown = (rows: HistoryRow[]) =>
  rows
    .map((row) => {
      if (row.kind === 'run') return `${row.events.length}${row.events[0]!.id[0]}`;
      return row.kind === 'day' ? '|' : row.event.id[0];
    })
    .join(' ');

it('folds sensor readings and basal between other events, within a day', () => {
  const listed = events('rrsrrsBrmrrrsrrr');
  expect(shown(toHistoryRows(listed, UTC, new Set()))).toBe('| 4r 2s B r m 3r s | 3r');
  expect(toHistoryRows(listed, UTC)).toHaveLength(listed.length + 2);
});

it('keeps a run open while readings are added at either end, and an entry above it', () => {
  const open = new Set(['r2', 'r3']);
  expect(shown(toHistoryRows(events('rrrr', 1), UTC, open))).toBe('| 4r r r r r');
  expect(shown(toHistoryRows(events('Brrrr'), UTC, open))).toBe('| B 4r r r r r');
});

it('lists every event exactly once when all runs are open, each under its own key', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'rrrrssmB'), maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(letters, (text) => {
      const listed = events(text);
      const rows = toHistoryRows(listed, UTC, new Set(listed.map(({ id }) => id)));
      const ids = rows.flatMap((row) => (row.kind === 'event' ? row.event.id : []));
      expect(ids.sort()).toEqual(listed.map(({ id }) => id).sort());
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    }),
    { seed: 6, numRuns: 100 },
  );
});
