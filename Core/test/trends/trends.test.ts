import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  DAY_MS,
  glucoseFigures,
  HOUR_MS,
  localDay,
  localDayStartMs,
  MINUTE_MS,
  periodSpan,
  STANDARD_RANGE,
  summarise,
  toChart,
  toIso,
  toSeries,
  type Bolus,
  type Clock,
  type Span,
  type SummaryInput,
  type SyncRecord,
  type Zone,
} from '../../src';

const SEEDED = { seed: 6, numRuns: 100 };
const START_MS = Date.UTC(2027, 0, 4);
const UTC: Zone = { utcOffsetMin: () => 0 };

function zoneOf(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return {
    utcOffsetMin(atMs) {
      const [, sign, hours, minutes] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(atMs)) ?? [];
      return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : 0;
    },
  };
}

const record = (type: string, data: object) =>
  ({ type, id: 'id', updatedAt: toIso(START_MS), deleted: false, data }) as SyncRecord;
const reading = (atMs: number, valueMgdl: number) =>
  record('glucose', { takenAt: toIso(atMs), valueMgdl });
const carbs = (atMs: number, grams: number) => record('carb', { takenAt: toIso(atMs), grams });
const exercise = (atMs: number, minutes: number) =>
  record('exercise', { startedAt: toIso(atMs), minutes });
const bolus = (atMs: number, data: Partial<Bolus>) =>
  record('bolus', { createdAt: toIso(atMs), state: 'completed', ...data });

const injection = (atMs: number, doseU: number) =>
  record('injection', { takenAt: toIso(atMs), doseU });

/** Half-hour spans at 1 U/h. */
function basal(fromMs: number, toMs: number) {
  return Array.from({ length: (toMs - fromMs) / (30 * MINUTE_MS) }, (_, index) => {
    const atMs = fromMs + index * 30 * MINUTE_MS;
    const endedAt = toIso(atMs + 30 * MINUTE_MS);
    return record('basalSpan', { startedAt: toIso(atMs), endedAt, deliveredU: 0.5 });
  });
}

const days = (count: number): Span => ({ fromMs: START_MS, toMs: START_MS + count * DAY_MS });

function summary(records: SyncRecord[], span: Span, rest: Partial<SummaryInput> = {}) {
  const usual = { asOfMs: Infinity, target: STANDARD_RANGE, zone: UTC };
  return summarise({ series: toSeries(records, span), span, ...usual, ...rest });
}

const chart = (records: SyncRecord[], span: Span, zone = UTC) =>
  toChart(toSeries(records, span), span, zone);

describe('the summary', () => {
  it('counts both bounds as in range', () => {
    const readings = [69, 70, 180, 181].map((valueMgdl) => ({ valueMgdl }));
    expect(glucoseFigures(readings, STANDARD_RANGE)).toEqual({
      readings: 4,
      averageMgdl: 125,
      timeInRangePct: 50,
      lowestMgdl: 69,
      highestMgdl: 181,
    });
    expect(glucoseFigures([], STANDARD_RANGE)).toBeUndefined();
  });

  it('adds what was delivered, and names unconfirmed insulin apart', () => {
    const boluses = [
      bolus(START_MS, { requestedU: 4, deliveredU: 4 }),
      bolus(START_MS + 1, { requestedU: 6, deliveredU: 1.5, state: 'cancelled' }),
      bolus(START_MS + 2, { requestedU: 3, deliveredU: 0, state: 'failed' }),
      bolus(START_MS + 3, { requestedU: 2, deliveredU: 0.5, state: 'failed', unconfirmed: true }),
    ];
    expect(summary([...boluses, ...basal(START_MS, START_MS + DAY_MS)], days(1))).toMatchObject({
      bolusUPerDay: 6,
      basalUPerDay: 24,
      totalUPerDay: 30,
      unconfirmedU: 1.5,
    });
  });

  it('C13: counts the carbs of a bolus once, and deleted entries not at all', () => {
    const records = [
      bolus(START_MS, { carbsG: 40, requestedU: 4, deliveredU: 0, state: 'failed' }),
      bolus(START_MS + 1, { carbsG: 40, requestedU: 4, deliveredU: 4 }),
      carbs(START_MS, 40),
      { ...carbs(START_MS, 99), deleted: true },
    ];
    expect(summary(records, days(1)).carbsGPerDay).toBe(40);
  });

  it('averages carbs and exercise over the days with records', () => {
    const records = [carbs(START_MS + 12 * DAY_MS, 140), exercise(START_MS + 13 * DAY_MS, 70)];
    expect(summary(records, days(14))).toMatchObject({ carbsGPerDay: 70, exerciseMinPerDay: 35 });
    expect(summary([carbs(START_MS, 40), ...records], days(14))).toMatchObject({
      carbsGPerDay: 60,
      days: 3,
    });
  });

  it('does not stretch a first few minutes into a day, across midnight either', () => {
    const atMs = START_MS + DAY_MS - 2 * MINUTE_MS;
    const records = [bolus(atMs, { requestedU: 6, deliveredU: 6 }), carbs(atMs, 60)];
    expect(summary(records, days(14), { asOfMs: atMs + 5 * MINUTE_MS })).toMatchObject({
      days: 1,
      totalUPerDay: 6,
      carbsGPerDay: 60,
    });
  });

  it('gives a total that is the sum of basal and bolus as they are shown', () => {
    const endedAt = toIso(START_MS + 3 * DAY_MS);
    const records = [
      bolus(START_MS, { requestedU: 1, deliveredU: 1 }),
      record('basalSpan', { startedAt: toIso(START_MS), endedAt, deliveredU: 1 }),
    ];
    expect(summary(records, days(3))).toMatchObject({
      basalUPerDay: 1 / 3,
      bolusUPerDay: 1 / 3,
      totalUPerDay: 0.66,
    });
  });

  it('is not diluted by the hours of today that are still to come', () => {
    const asOfMs = START_MS + 6.25 * DAY_MS;
    expect(summary(basal(START_MS, asOfMs), days(7), { asOfMs }).basalUPerDay).toBeCloseTo(24);
  });

  it('shares a basal span between two periods, and gives exercise to the one it began in', () => {
    const records = [
      ...basal(START_MS - 12 * MINUTE_MS, START_MS + 18 * MINUTE_MS),
      exercise(START_MS - HOUR_MS, 90),
    ];
    const before = { fromMs: START_MS - DAY_MS, toMs: START_MS };
    expect(summary(records, before)).toMatchObject({ basalUPerDay: 0.2, exerciseMinPerDay: 90 });
    expect(summary(records, days(1))).toMatchObject({ basalUPerDay: 0.3, exerciseMinPerDay: 0 });
    expect(chart(records, days(1)).exercise).toEqual([
      { fromMs: START_MS, toMs: START_MS + 30 * MINUTE_MS },
    ]);
  });

  it.each([5, 15])('gives the coverage of a %i-minute sensor worn for half the day', (stepMin) => {
    const readings = Array.from({ length: 720 / stepMin + 1 }, (_, index) =>
      reading(START_MS + index * stepMin * MINUTE_MS, 100),
    );
    expect(summary(readings, days(1)).coveragePct).toBeCloseTo((100 * 725) / 1440);
    expect(summary(readings, days(1), { asOfMs: START_MS + 12 * HOUR_MS }).coveragePct).toBe(100);
  });
});

describe('insulin per day', () => {
  const day = (count: number) => START_MS + count * DAY_MS;
  const sixUnits = (atMs: number) => bolus(atMs, { requestedU: 6, deliveredU: 6 });

  it('B4: 24 U a day on three days of seven is 24 U, over 3 days', () => {
    const records = [...basal(day(0.5), day(2.5)), ...basal(day(5), day(6))];
    expect(summary(records, days(7))).toMatchObject({
      totalUPerDay: 24,
      insulinDays: 3,
      days: 3.5,
    });
  });

  it('B4: a meal logged three days back does not thin out a first dose', () => {
    const records = [sixUnits(day(6.5)), carbs(day(3.5), 60)];
    expect(summary(records, days(7), { asOfMs: day(6.6) }).totalUPerDay).toBe(6);
  });

  it('B4: a day on injections counts whole, and a bolus at a patch change adds no time', () => {
    const records = [
      sixUnits(day(0.5) - 10 * MINUTE_MS),
      ...basal(day(0.5), day(2)),
      ...basal(day(4), day(4) + HOUR_MS),
      injection(day(4.3), 3),
      injection(day(4.8), 2),
      bolus(day(6), { requestedU: 5, deliveredU: 0, state: 'failed' }),
    ];
    expect(summary(records, days(7))).toMatchObject({
      insulinDays: 2.5,
      totalUPerDay: expect.closeTo(48 / 2.5),
    });
  });

  it('C14: injections count in the bolus total and in the bars', () => {
    const records = [sixUnits(day(0.2)), injection(day(0.6), 4)];
    expect(summary(records, days(1))).toMatchObject({
      bolusUPerDay: 10,
      injectedUPerDay: 4,
      totalUPerDay: 10,
    });
    expect(chart(records, days(7)).bars[0]?.bolusU).toBe(10);
  });

  it('says up to when basal is known, only if the period goes on and the patch is behind', () => {
    const records = basal(day(0), day(0.5));
    const untilMs = (asOfMs: number) => summary(records, days(1), { asOfMs }).basalUntilMs;
    expect([day(0.5) + MINUTE_MS, day(0.5) + 25 * MINUTE_MS, day(2)].map(untilMs)).toEqual([
      undefined,
      day(0.5),
      undefined,
    ]);
  });
});

describe('the standard ranges', () => {
  it('puts each bound on its own side, whatever the target is', () => {
    const values = [10, 53, 54, 69, 70, 180, 181, 250, 251, 700];
    const readings = values.map((value, index) => reading(START_MS + index, value));
    const target = { targetLow: 100, targetHigh: 120 };
    expect(summary(readings, days(1), { target }).ranges.map(({ pct }) => pct)).toEqual([
      20, 20, 20, 20, 20,
    ]);
    expect(summary([], days(1)).ranges).toEqual([]);
  });
});

describe('local days', () => {
  it.each([
    ['Europe/Prague', '2026-03-29', 23],
    ['Europe/Prague', '2026-10-25', 25],
    ['America/New_York', '2026-11-01', 25],
    ['America/Santiago', '2026-09-06', 23],
    ['America/Santiago', '2026-04-04', 25],
    ['America/Havana', '2026-11-01', 25],
    ['Australia/Lord_Howe', '2026-10-04', 23.5],
    ['Asia/Kathmandu', '2026-10-04', 24],
  ])('B5: in %s, %s is one day of %d hours', (name, date, hours) => {
    const zone = zoneOf(name);
    const noonMs = Date.parse(`${date}T12:00Z`) - zone.utcOffsetMin(Date.parse(date)) * MINUTE_MS;
    const span = periodSpan(zone as Clock, { kind: 'days', firstMs: noonMs, lastMs: noonMs });
    const records = basal(span.fromMs - DAY_MS, span.toMs + DAY_MS);
    const figures = summary(records, span, { zone });
    expect(figures.days).toBe(1);
    expect(figures.basalUPerDay).toBeCloseTo(hours);
    const { bars } = chart(records, span, zone);
    expect(bars.reduce((totalU, bar) => totalU + bar.basalU, 0)).toBeCloseTo(hours);
  });

  it('B5: the days around a clock change add up to their period', () => {
    const zone = zoneOf('Europe/Prague');
    const changes = fc.constantFrom(Date.UTC(2026, 2, 29), Date.UTC(2026, 9, 25));
    const counts = fc.integer({ min: 1, max: 4 });
    const shifts = fc.integer({ min: 0, max: 29 });
    fc.assert(
      fc.property(changes, counts, counts, shifts, (changeMs, before, after, shiftMin) => {
        const first = localDay(zone, changeMs) - before;
        const spanOf = (day: number, count: number) => ({
          fromMs: localDayStartMs(zone, day),
          toMs: localDayStartMs(zone, day + count),
        });
        const span = spanOf(first, before + after);
        const fromMs = span.fromMs - shiftMin * MINUTE_MS;
        const records = basal(fromMs, fromMs + 9 * DAY_MS);
        const whole = summary(records, span, { zone });
        const dailyU = Array.from(
          { length: before + after },
          (_, index) => summary(records, spanOf(first + index, 1), { zone }).basalUPerDay,
        );
        expect(whole.days).toBe(before + after);
        expect(whole.basalUPerDay * whole.days).toBeCloseTo(dailyU.reduce((a, b) => a + b));
        expect(whole.basalUPerDay * whole.days).toBeCloseTo((span.toMs - span.fromMs) / HOUR_MS);
      }),
      { ...SEEDED, numRuns: 30 },
    );
  });
});

describe('the chart', () => {
  const lengths = fc.constantFrom(1, 2, 3, 4, 14, 90, 365, 3650);
  const points = fc.array(
    fc.tuple(fc.integer({ min: 0, max: 99_999 }), fc.integer({ min: 2, max: 700 })),
    { minLength: 1, maxLength: 600, size: 'max' },
  );
  const timeOf = (span: Span, place: number) =>
    span.fromMs + Math.floor(((span.toMs - span.fromMs) * place) / 100_000);

  it('never hides a low or a high, and invents none', () => {
    fc.assert(
      fc.property(lengths, points, (count, placed) => {
        const span = days(count);
        const readings = placed.map(([place, value]) => reading(timeOf(span, place), value));
        const grid = chart(readings, span).glucose;
        const byBucket = grid.map((): number[] => []);
        for (const [place, value] of placed) {
          byBucket[Math.floor((place * grid.length) / 100_000)]!.push(value);
        }
        expect(
          grid.map((step) => step?.bridged === false && [step.lowMgdl, step.highMgdl]),
        ).toEqual(
          byBucket.map((values) => values.length > 0 && [Math.min(...values), Math.max(...values)]),
        );
      }),
      SEEDED,
    );
  });

  it('puts every unit and gram in one of at most 31 bars', () => {
    fc.assert(
      fc.property(lengths, points, (count, placed) => {
        const span = days(count);
        const records = placed.flatMap(([place, amount]) => [
          carbs(timeOf(span, place), amount),
          bolus(timeOf(span, place), { requestedU: amount, deliveredU: amount }),
        ]);
        const { bars } = chart(records, span);
        const total = placed.reduce((all, [, amount]) => all + amount, 0);
        expect(bars.length).toBeLessThanOrEqual(31);
        expect(bars.reduce((all, bar) => all + bar.carbsG, 0)).toBe(total);
        expect(bars.reduce((all, bar) => all + bar.bolusU, 0)).toBe(total);
      }),
      { ...SEEDED, numRuns: 30 },
    );
  });

  it('joins readings up to 20 minutes apart and no others, wherever they fall in a day', () => {
    const starts = fc.integer({ min: 0, max: 20 * HOUR_MS });
    const steps = fc.constantFrom(5, 15, 20, 20.01, 25, 120);
    fc.assert(
      fc.property(starts, steps, (offsetMs, stepMin) => {
        const atMs = START_MS + offsetMs;
        const readings = [reading(atMs, 100), reading(atMs + stepMin * MINUTE_MS, 140)];
        const drawn = chart(readings, days(1)).glucose.map((step) => (step ? '-' : ' '));
        expect(drawn.join('').trim().includes(' ')).toBe(stepMin > 20);
      }),
      { ...SEEDED, numRuns: 300 },
    );
  });

  it('gives one day’s doses and meals each at its own time', () => {
    const [first, second] = [START_MS + 5 * MINUTE_MS, START_MS + 40 * MINUTE_MS];
    const records = [
      injection(second, 3),
      bolus(first, { requestedU: 6, deliveredU: 6 }),
      bolus(second + 1, { requestedU: 2, deliveredU: 0, state: 'failed' }),
      bolus(second + 2, { requestedU: 2, deliveredU: 0, state: 'failed', unconfirmed: true }),
      carbs(second, 30),
      carbs(first, 60),
    ];
    expect(chart(records, days(1)).entries).toEqual({
      boluses: [
        { atMs: first, deliveredU: 6, unconfirmedU: 0, injected: false },
        { atMs: second, deliveredU: 3, unconfirmedU: 0, injected: true },
        { atMs: second + 2, deliveredU: 0, unconfirmedU: 2, injected: false },
      ],
      carbs: [
        { atMs: first, grams: 60 },
        { atMs: second, grams: 30 },
      ],
    });
    expect(chart(records, days(2)).entries).toBeUndefined();
  });

  it('marks every sixth local hour of a day', () => {
    const span = { fromMs: START_MS + 100, toMs: START_MS + DAY_MS + 100 };
    const { ticks } = chart([], span, zoneOf('Asia/Kolkata'));
    expect(ticks.map(({ atMs }) => toIso(atMs).slice(11, 16))).toEqual([
      '00:30',
      '06:30',
      '12:30',
      '18:30',
    ]);
  });
});
