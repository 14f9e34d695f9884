import { DAY_MS, HOUR_MS, MINUTE_MS, recordMs, RECORD_TYPES, SECOND_MS } from '@companion/core';
import {
  advertisementOf,
  createRig,
  EXAMPLE_THERAPY,
  type Rig,
} from '@companion/simulator/testing';
import { describe, expect, it } from 'vitest';

/** A phone whose entries remember the true time at which they were made. */
function setUp(online = false) {
  const rig = createRig(1, { online });
  const trueMs = () => rig.time.clock.wallMs();
  const made: number[] = [];
  return {
    rig,
    trueMs,
    made,
    async setClock(skewMs: number) {
      rig.time.phone.skewMs = skewMs;
      rig.wake();
      await rig.time.advance(SECOND_MS);
    },
    async measure() {
      made.push(trueMs());
      rig.engine.glucose.enterManual('120');
      await rig.time.advance(10 * MINUTE_MS);
    },
    async goOnline() {
      rig.network.setOnline(true);
      rig.wake();
      await rig.time.advance(2 * MINUTE_MS);
    },
  };
}

const everything = (rig: Rig) => rig.engine.records.between(RECORD_TYPES, 0, Infinity);
const minutes = (times: number[]) => times.map((atMs) => Math.floor(atMs / MINUTE_MS + 0.25));
const readingTimes = (rig: Rig) =>
  minutes(rig.engine.records.between(['glucose'], 0, Infinity).map(recordMs));

describe('S11: a clock that was ahead', () => {
  it('leaves the later bolus as the last, on the phone and the server', async () => {
    const { rig, trueMs, setClock, goOnline } = setUp();
    const { pump, settings, calculator } = rig.engine;
    settings.saveTherapy(EXAMPLE_THERAPY);
    await rig.radio.open();
    await rig.time.until(pump.pair(advertisementOf(rig.addPatch())));
    await rig.time.advance(5 * SECOND_MS);
    const givenMs: number[] = [];
    async function give(dose: string) {
      const review = calculator.review({ carbs: '10' }, dose);
      givenMs.push(trueMs());
      expect(review.ok && calculator.send(review.value, 2).ok).toBe(true);
      await rig.time.advance(10 * MINUTE_MS);
    }
    await setClock(5 * HOUR_MS);
    await give('1');
    await setClock(0);
    await give('6');
    const { activeU } = pump.insulinOnBoard();
    await goOnline();

    for (const records of [everything(rig), [...rig.server.records.values()]]) {
      const boluses = records.filter((record) => record.type === 'bolus');
      boluses.sort((a, b) => recordMs(a) - recordMs(b));
      expect(boluses.map(({ data }) => data.deliveredU)).toEqual([1, 6]);
      expect(minutes(boluses.map(recordMs))).toEqual(minutes(givenMs));
      expect(records.filter((record) => recordMs(record) > trueMs())).toEqual([]);
    }
    // Two minutes of decay, and no more.
    expect(pump.insulinOnBoard().activeU).toBeGreaterThan(activeU - 0.07);
  });

  it.each([
    ['an hour, for longer than that', HOUR_MS, false],
    ['a year', 365 * DAY_MS, false],
    ['a year, and the app was closed when it was put right', 365 * DAY_MS, true],
  ])('gives readings their true times on every phone: %s', async (_, skewMs, closed) => {
    const { rig, made, setClock, measure, goOnline } = setUp(true);
    const other = rig.addPhone();
    await measure();
    await setClock(skewMs);
    for (let count = 0; count < 9; count += 1) await measure();
    await measure();
    if (closed) {
      rig.kill();
      await rig.time.advance(HOUR_MS);
      rig.time.phone.skewMs = 0;
      rig.restart();
    } else await setClock(0);
    await measure();
    await goOnline();
    expect(readingTimes(rig)).toEqual(minutes(made));
    expect(readingTimes(other)).toEqual(minutes(made));
    rig.restart();
    expect(readingTimes(rig)).toEqual(minutes(made));
  });

  it('moves nothing when a right clock is set back, whether or not that is undone', async () => {
    for (const finalSkewMs of [0, -5 * HOUR_MS]) {
      const { rig, made, setClock, measure, goOnline } = setUp();
      await measure();
      await setClock(-5 * HOUR_MS);
      await setClock(0);
      await measure();
      await setClock(-5 * HOUR_MS);
      await setClock(finalSkewMs);
      await goOnline();
      expect(readingTimes(rig)).toEqual(minutes(made));
    }
  });
});
