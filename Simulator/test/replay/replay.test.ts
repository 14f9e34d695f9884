import { HOUR_MS, MINUTE_MS, toIso } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { replay } from '../../src/replay/replay';
import { readTrace } from '../../src/replay/trace';

const HEADER = 'time,mgdl,carbs_g';

function rowsOf(...lines: string[]) {
  const trace = readTrace(lines.join('\n'));
  if (!trace.ok) throw new Error(trace.message);
  return trace.value;
}

describe('a replay', () => {
  test('doses each meal after its reading, and counts alarms and notices', async () => {
    const result = await replay(
      rowsOf(
        HEADER,
        '2027-03-01T08:00:00Z,230,60',
        '2027-03-01T08:01:00Z,,80',
        '2027-03-01T08:20:00Z,180,5',
        '2027-03-01T13:00:00Z,100,300',
        '2027-03-01T13:05:00Z,65,',
        '2027-03-01T13:10:00Z,50,',
        '2027-03-01T13:15:00Z,50,',
        '2027-03-01T13:20:00Z,45,15',
        '2027-03-01T19:00:00Z,,10',
      ),
    );
    // The second meal waits for the first bolus. 5 g suggests nothing, and 300 g is over the limit.
    expect(result.boluses.map(({ deliveredU }) => deliveredU)).toEqual([7, 2, 1.5, 1]);
    expect(result).toMatchObject({ readings: 7, patchBolusU: 11.5, stopUseNotices: 1 });
    expect([result.averageMgdl, result.timeInRangePct]).toEqual([720 / 7, expect.closeTo(200 / 7)]);
    expect(result.alarms).toMatchObject([
      { code: 'no_reading' },
      { code: 'glucose_low' },
      { code: 'glucose_very_low', count: 3, worstMgdl: 45 },
    ]);
  });

  test('changes a patch that is too empty or too old, and every pulse is in a ledger', async () => {
    const meal = (hour: number) => `${toIso(Date.UTC(2027, 2, 1) + hour * HOUR_MS)},,250`;
    const hours = [0, 5, 10, 15, 20, 25, 30, 35, 40, 140];
    const result = await replay(rowsOf(HEADER, ...hours.map(meal)));
    expect(result.boluses.map(({ deliveredU }) => deliveredU)).toEqual(hours.map(() => 25));
    expect(result).toMatchObject({ readings: 0, averageMgdl: null, patchBolusU: 250 });
    // Only the change of the expired patch carries on an episode without insulin (A12).
    const codes = result.alarms.map(({ code }) => code);
    expect(codes).toEqual(['patch_expiring', 'patch_expired', 'no_basal']);
  });

  test('A4: counts sounds, and the longest that a low goes without one', async () => {
    const at = (minute: number) => toIso(Date.UTC(2027, 2, 1) + minute * MINUTE_MS);
    const values = [100, 50, ...Array(14).fill(58), 100];
    const result = await replay(
      rowsOf(HEADER, ...values.map((mgdl, i) => `${at(5 * i)},${mgdl},`)),
    );
    expect(result).toMatchObject({ sounds: 3, longestSilentLowMin: 30 });
  });
});

describe('reading a trace', () => {
  const values = (...lines: string[]) =>
    rowsOf(...lines).map(({ atMs, mgdl, carbs }) => [toIso(atMs), mgdl, carbs?.replace(',', '.')]);

  test.each([
    ['clean', [HEADER, '2027-03-01T08:00:00Z,97,', '2027-03-01T08:05:00Z,,16.5']],
    [
      'from Windows',
      [`\uFEFF${HEADER}\r`, '2027-03-01T08:00:00Z,97,\r', '2027-03-01T08:05:00Z,,16.5\r'],
    ],
    ['with exponents', [HEADER, '2027-03-01T08:00:00Z,9.7E+01,', '2027-03-01T08:05:00Z,,1.65e+1']],
    ['with semicolons', ['time;mgdl;carbs_g', '2027-03-01 08:00;97,0;', '2027-03-01 08:05;;16,5']],
    [
      'with a title',
      [
        'Export, March',
        '',
        'Time\t mg/dL\tCarbs (g)',
        '2027/3/1 8:00\t97',
        '\t\t',
        '2027/3/1 8:05\tNA\t16.5',
      ],
    ],
    [
      'newest first',
      [
        'note,carbs_g,time,mgdl',
        '"a,\nb","16,5",2027-03-01T09:05+01:00,',
        ',0,2027-03-01T03:00-0500,97',
      ],
    ],
  ])('%s', (_name, lines) => {
    expect(values(...lines)).toEqual([
      ['2027-03-01T08:00:00.000Z', 97, undefined],
      ['2027-03-01T08:05:00.000Z', undefined, '16.5'],
    ]);
  });

  test.each([
    ['01/02/2027 08:05,97,', /^Line 4: time is "01\/02\/2027 08:05".*year first/],
    ['2027-02-30T08:05:00Z,97,', /^Line 4: time/],
    ['2027-03-01T08:05:00Z,5.4,', /^Line 4: mgdl is "5.4".*mmol/],
    ['2027-03-01T08:05:00Z,high,', /^Line 4: mgdl is "high"/],
    ['2027-03-01T08:05:00Z,97,301', /^Line 4: carbs_g is "301".*0 to 300/],
    ['2027-03-01T08:05:00Z,97,16,5', /^Line 4: .*more values/],
    ['2027-03-01T08:05:00Z,"97,', /^Line 4: a quotation mark/],
    ['2027-03-01T08:00:00Z,98,', /^Line 4: line 2 has a reading at the same time/],
    ['2072-03-01T08:05:00Z,97,', /^Line 4: it is over 400 days after line 2/],
  ])('%s is refused with its line and cause', (row, message) => {
    expect(() => rowsOf(HEADER, '2027-03-01T08:00:00Z,97,', '', row)).toThrow(message);
  });

  test('a file without the header, or without rows, is refused', () => {
    expect(() => rowsOf('time,mgdl,carbs', '2027-03-01T08:00:00Z,97,')).toThrow(/no header/);
    expect(() => rowsOf(HEADER)).toThrow(/no reading or meal/);
  });
});
