import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  recordMs,
  toIso,
  type Storage,
  type SyncRecord,
} from '@companion/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleHistory } from '../../src/history';
import { createMemoryStorage } from '../../src/testing';
import { carbs, createRig, PATIENT, reading } from './rig';

const LAST_DAY = { kind: '24h' } as const;

/** Newest first, five minutes apart. */
const readings = (nowMs: number, count: number, valueMgdl = 100) =>
  Array.from({ length: count }, (_, index) =>
    reading(`r${index}`, nowMs - index * 5 * MINUTE_MS, valueMgdl),
  );
const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

function smallStorage(limitChars: number): Storage {
  const values = new Map<string, string>();
  return {
    ...createMemoryStorage(values),
    set(key, value) {
      const used = [...values].reduce((sum, [k, v]) => sum + (k === key ? 0 : v.length), 0);
      if (used + value.length > limitChars) throw new Error('Full');
      values.set(key, value);
    },
  };
}

/** A phone that has had to drop the older part of ten days of readings. */
function fullPhone() {
  const rig = createRig(smallStorage(30_000));
  const phone = rig.start('patient');
  rig.server.records = readings(rig.nowMs, 2880);
  for (let end = 2880; end > 0; end -= 144) {
    phone.records.merge(rig.server.records.slice(end - 144, end));
  }
  expect(phone.records.completeFromMs()).toBeGreaterThan(rig.nowMs - 8 * DAY_MS);
  const period = { kind: 'days', firstMs: rig.nowMs - 13 * DAY_MS, lastMs: rig.nowMs } as const;
  return { ...rig, ...phone, period };
}

describe("a patient's history", () => {
  it('is empty at once for a new account, without asking the server', async () => {
    const rig = createRig();
    const { history } = rig.start('patient');
    const [trends, feed] = [history.trends('patient', LAST_DAY), history.feed('patient')];
    trends.watch();
    feed.watch();
    expect(trends.state.getState().trends).toBeUndefined();
    expect(feed.state.getState()).toMatchObject({ events: [], loading: false, hasOlder: false });
    await rig.settle();
    expect(rig.server.requests).toBe(0);
  });

  it('follows new, edited and deleted entries, and keeps to its filter', async () => {
    const rig = createRig();
    const { history, records } = rig.start('patient');
    records.merge([...readings(rig.nowMs, 3), carbs('old', rig.nowMs - HOUR_MS, 10)]);
    const [feed, trends] = [history.feed('patient', ['carb']), history.trends('patient', LAST_DAY)];
    feed.watch();
    trends.watch();
    records.put('carb', 'new', { grams: 45, takenAt: toIso(rig.nowMs) });
    await rig.settle();
    expect(feed.state.getState().events).toMatchObject([
      { id: 'new', synced: false },
      { id: 'old', synced: true },
    ]);
    records.put('carb', 'new', { grams: 30, takenAt: toIso(rig.nowMs - 2 * HOUR_MS) });
    await rig.settle();
    expect(idsOf(feed.state.getState().events)).toEqual(['old', 'new']);
    records.remove('carb', 'old');
    await rig.settle();
    expect(trends.state.getState().trends?.summary.carbsGPerDay).toBe(30);
    await rig.time.advance(23 * HOUR_MS);
    expect(trends.state.getState().trends?.summary.carbsGPerDay).toBe(0);
  });

  it('lists each event once and in one order, wherever it is held and however times tie', async () => {
    const minutes = fc.array(fc.integer({ min: 0, max: 12 }), { maxLength: 900, size: 'max' });
    await fc.assert(
      fc.asyncProperty(minutes, fc.nat(900), async (ages, restored) => {
        const rig = createRig();
        const idOf = (index: number) => `r${String(index).padStart(3, '0')}`;
        rig.server.records = ages.map((age, at) => reading(idOf(at), rig.nowMs - age * MINUTE_MS));
        if (restored < ages.length) rig.sync.state.setState({ restoring: { records: restored } });
        const { history, records } = rig.start('patient');
        records.merge(rig.server.records.slice(0, restored));
        const feed = history.feed('patient');
        feed.watch();
        const order = ages.map((_, at) => at).sort((a, b) => ages[a]! - ages[b]! || b - a);
        expect((await rig.scrollToEnd(feed)).ids).toEqual(order.map(idOf));
      }),
      { seed: 6, numRuns: 25 },
    );
  });

  it('carries on from the server where the phone has dropped records', async () => {
    const rig = fullPhone();
    const feed = rig.history.feed('patient');
    feed.watch();
    expect((await rig.scrollToEnd(feed)).ids).toEqual(idsOf(rig.server.records));
  });

  it('scrolls on and back in bounded memory, and keeps the rows near the reader', async () => {
    const rig = createRig();
    const { history, records } = rig.start('patient');
    const all = readings(rig.nowMs, 6250);
    records.merge(all);
    const feed = history.feed('patient');
    const held = () => idsOf(feed.state.getState().events);
    expect(await rig.scrollToEnd(feed)).toEqual({ ids: idsOf(all), mostHeld: 6000 });
    expect(held()).toEqual(idsOf(all.slice(5800)));
    for (let first = 5700; first >= 0; first -= 100) {
      feed.newer(recordMs(all[first + 250]!));
      // The older pages go together, once sixty are held.
      expect(held()).toEqual(idsOf(all.slice(first, first > 200 ? 6250 : 500)));
    }
    expect(feed.state.getState().hasNewer).toBe(false);
  });

  it('lists a program’s events in place of its record, and a 0.1.0 program as it was', () => {
    const rig = createRig();
    const { history, records } = rig.start('patient');
    const program = { name: 'Day', segments: [{ startMinute: 0, rateUph: 1 }] };
    const stored = (id: string, atMs: number): SyncRecord => {
      const data = { ...program, active: false };
      return { type: 'basalProgram', id, updatedAt: toIso(atMs), deleted: false, data };
    };
    records.merge([stored('logged', rig.nowMs), stored('old', rig.nowMs - 9 * DAY_MS)]);
    const changedAt = toIso(rig.nowMs - 3 * DAY_MS);
    records.put('therapyChange', 'event', {
      kind: 'programActivated',
      changedAt,
      programId: 'logged',
      program,
    });
    const listed = (pageEvents: number) =>
      idsOf(history.feed('patient', undefined, pageEvents).state.getState().events);
    expect([listed(100), listed(1)]).toEqual([['event', 'old'], []]);
  });

  it('stays one page long when thousands of records arrive at once', async () => {
    const rig = createRig();
    const { history, records } = rig.start('patient');
    const feed = history.feed('patient');
    feed.watch();
    records.merge(readings(rig.nowMs, 3000));
    await rig.settle();
    expect(feed.state.getState().events).toHaveLength(100);
    expect(feed.state.getState().hasOlder).toBe(true);
  });

  it('says offline what is missing, and fetches it when the server is back', async () => {
    const rig = fullPhone();
    rig.server.failure = 'unreachable';
    const view = rig.history.trends('patient', rig.period);
    view.watch();
    await rig.settle();
    expect(view.state.getState().missingBeforeMs).toBe(rig.records.completeFromMs());
    expect(view.state.getState().trends?.summary.glucose?.readings).toBeLessThan(2880);
    rig.server.failure = '';
    await rig.time.advance(6000);
    expect(view.state.getState()).toMatchObject({ loading: false, missingBeforeMs: undefined });
    expect(view.state.getState().trends?.summary.glucose?.readings).toBe(2880);
  });

  it("lets unsynced edits and deletes win over the server's copies during a restore", async () => {
    const rig = createRig();
    rig.server.records = ['kept', 'moved', 'gone'].map((id) => carbs(id, rig.nowMs - HOUR_MS, 10));
    rig.sync.state.setState({ restoring: { records: 2 } });
    const before = rig.start('patient').records;
    before.merge(rig.server.records.slice(1));
    before.put('carb', 'moved', { grams: 99, takenAt: toIso(rig.nowMs - 3 * DAY_MS) });
    before.remove('carb', 'gone');
    const { history } = rig.start('patient');
    const [feed, trends] = [history.feed('patient'), history.trends('patient', LAST_DAY)];
    feed.watch();
    trends.watch();
    await rig.settle();
    expect(idsOf(feed.state.getState().events)).toEqual(['kept', 'moved']);
    expect(trends.state.getState().trends?.summary.carbsGPerDay).toBe(10);
  });
});

describe.each(['patient', 'caregiver'] as const)('for the %s', (role) => {
  function holding(make: (rig: ReturnType<typeof createRig>) => SyncRecord[]) {
    const rig = createRig();
    const { history, records } = rig.start(role);
    rig.server.records = make(rig);
    if (role === 'patient') records.merge(rig.server.records);
    return { ...rig, history };
  }

  it('an entry from a year ago does not thin out two weeks of meals', async () => {
    const rig = holding(({ nowMs, time }) => {
      const span = { fromMs: nowMs - 14 * DAY_MS, toMs: nowMs };
      const sample = sampleHistory({ seed: 1, span, nowMs, zone: time.clock });
      return [carbs('old', nowMs - 365 * DAY_MS, 20), ...[...sample].flat()];
    });
    const period = { kind: 'days', firstMs: rig.nowMs - 89 * DAY_MS, lastMs: rig.nowMs } as const;
    const view = rig.history.trends(PATIENT.id, period);
    view.watch();
    await rig.settle();
    const { days, carbsGPerDay } = view.state.getState().trends!.summary;
    expect(days).toBeCloseTo(14);
    expect(Math.abs(carbsGPerDay - 180)).toBeLessThan(15);
  });

  it('a removal is listed at its own time, days after the pairing', async () => {
    const rig = holding(({ nowMs }) => {
      const [pairedAt, removedAt] = [toIso(nowMs - 3 * DAY_MS), toIso(nowMs - 7 * MINUTE_MS)];
      const data = { kind: 'patch', serial: 'SIM-P1', state: 'removed', pairedAt, removedAt };
      const patch = { type: 'device', id: 'p', updatedAt: removedAt, deleted: false, data };
      return [...readings(nowMs, 1000), patch as SyncRecord];
    });
    const feed = rig.history.feed(PATIENT.id);
    feed.watch();
    await rig.settle();
    expect(feed.state.getState().events[2]).toMatchObject({ type: 'device', removal: true });
  });
});

it.each(['patient', 'caregiver'] as const)(
  'S9: once an account is real, simulated records are in no total or chart of the %s',
  async (role) => {
    const rig = createRig();
    const { history, records } = rig.start(role);
    const span = { fromMs: rig.nowMs - 20 * DAY_MS, toMs: rig.nowMs - HOUR_MS };
    const sample = sampleHistory({ seed: 1, span, nowMs: rig.nowMs, zone: rig.time.clock });
    rig.server.records = [
      reading('real', rig.nowMs, 45),
      carbs('meal', rig.nowMs, 30),
      ...[...sample].flat(),
    ];
    if (role === 'patient') records.merge(rig.server.records);
    const period = { kind: 'days', firstMs: rig.nowMs - 6 * DAY_MS, lastMs: rig.nowMs } as const;
    const view = history.trends(PATIENT.id, period);
    view.watch();
    await rig.settle();
    expect(view.state.getState().trends?.summary.totalUPerDay).toBeGreaterThan(30);

    const pairedAt = toIso(rig.nowMs);
    records.put('device', 'real', { kind: 'sensor', serial: 'AB1', pairedAt, state: 'active' });
    rig.care.state.setState({ patients: [{ ...PATIENT, realAccount: true }] });
    await rig.settle();
    const { summary, chart, simulated } = view.state.getState().trends!;
    expect(summary).toMatchObject({
      glucose: { readings: 1, averageMgdl: 45 },
      totalUPerDay: 0,
      carbsGPerDay: 30,
      exerciseMinPerDay: 0,
    });
    expect([simulated, chart.glucose.filter(Boolean).length]).toEqual([false, 1]);
  },
);

describe("a caregiver's history", () => {
  const stored = (storage: Storage) => storage.keys().map(storage.get).join();

  async function watching(count = 1000) {
    const rig = createRig();
    rig.server.records = readings(rig.nowMs, count, 150);
    const { history } = rig.start('caregiver');
    const feed = history.feed(PATIENT.id);
    const unwatch = feed.watch();
    await rig.settle();
    return { ...rig, history, feed, unwatch };
  }

  it("uses the patient's target range, and reaches past the cache", async () => {
    const rig = await watching();
    rig.care.state.setState({
      patients: [{ ...PATIENT, status: { ageMs: 0, target: { targetLow: 80, targetHigh: 140 } } }],
    });
    const firstMs = rig.nowMs - 6 * DAY_MS;
    const view = rig.history.trends(PATIENT.id, { kind: 'days', firstMs, lastMs: rig.nowMs });
    view.watch();
    await rig.settle();
    expect(view.state.getState().trends?.summary.glucose).toMatchObject({
      readings: 1000,
      timeInRangePct: 0,
    });
  });

  it('shows the cache with its age after a restart offline, then closes the gap', async () => {
    const rig = await watching();
    rig.unwatch();
    const { fetched } = rig.feed.state.getState();
    rig.server.failure = 'unreachable';
    await rig.time.advance(5 * DAY_MS);
    const feed = rig.start('caregiver').history.feed(PATIENT.id);
    feed.watch();
    await rig.settle();
    expect(feed.state.getState().events).toHaveLength(100);
    expect(feed.state.getState().fetched).toEqual({ ...fetched });

    const since = readings(rig.nowMs + 5 * DAY_MS, 1400).map((r) => ({ ...r, id: `new-${r.id}` }));
    rig.server.records.unshift(...since);
    rig.server.failure = '';
    await rig.time.advance(MINUTE_MS);
    expect((await rig.scrollToEnd(feed)).ids).toEqual(idsOf(rig.server.records));
  });

  it.each([
    ['never opened', undefined],
    ['opened while it was empty', 0],
    ['opened an hour ago', 100],
  ])('shows the readings of Home with the server down, in Trends %s', async (_, cached) => {
    const rig = createRig();
    const { history } = rig.start('caregiver');
    rig.server.records = readings(rig.nowMs, cached ?? 0);
    if (cached !== undefined) history.trends(PATIENT.id, LAST_DAY).watch()();
    await rig.time.advance(HOUR_MS);
    const onHome = readings(rig.nowMs + HOUR_MS, 37, 50).toReversed();
    const trace = onHome.map((each) => ({
      ageMs: rig.nowMs + HOUR_MS - recordMs(each),
      valueMgdl: 50,
    }));
    const glucose = { ...trace.at(-1)!, source: 'sensor', isCurrent: true } as const;
    const summary = { ...PATIENT, status: { ageMs: 0, glucose, trace } };
    rig.care.state.setState({ patients: [summary] });
    rig.server.failure = 'unreachable';
    const view = history.trends(PATIENT.id, LAST_DAY);
    view.watch();
    await rig.settle();
    const { trends, missingBeforeMs, missingAfterMs, fetched } = view.state.getState();
    expect(trends?.summary.glucose).toMatchObject({ readings: cached ? 112 : 37, lowestMgdl: 50 });
    expect(missingBeforeMs ?? missingAfterMs).toBe(fetched?.wallMs ?? Infinity);

    rig.server.failure = '';
    rig.server.records = onHome;
    await rig.time.advance(6000);
    expect(view.state.getState().missingAfterMs).toBeUndefined();
    expect(view.state.getState().trends?.summary.glucose?.readings).toBe(37);
  });

  it('S2: a refused read removes the patient, empties the view and wipes the phone', async () => {
    const rig = await watching();
    expect(stored(rig.storage)).toContain('valueMgdl');
    rig.server.failure = 'forbidden';
    rig.feed.refresh();
    await rig.settle();
    expect(rig.care.state.getState().patients).toEqual([]);
    expect(rig.feed.state.getState()).toMatchObject({ accessRemoved: true, events: [] });
    expect(stored(rig.storage)).not.toContain('valueMgdl');
  });

  it('S2: an answer that arrives after the revocation is neither shown nor kept', async () => {
    const rig = await watching();
    rig.server.delayMs = 500;
    rig.feed.refresh();
    rig.care.accessRemoved();
    await rig.settle();
    expect(rig.feed.state.getState().events).toEqual([]);
    expect(stored(rig.storage)).not.toContain('valueMgdl');
  });

  it('S2: a cache left from before a revocation is wiped at start', async () => {
    const rig = await watching();
    rig.history.stop();
    rig.care.accessRemoved();
    expect(stored(rig.storage)).toContain('valueMgdl');
    rig.start('caregiver');
    expect(stored(rig.storage)).not.toContain('valueMgdl');
  });
});
