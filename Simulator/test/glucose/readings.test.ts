import { MINUTE_MS, trustOf } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { createFamily } from '../alarms/household';

describe('the table of readings', () => {
  const FLAGGED = { flag: 'calibration' } as const;
  const ALARMS = {
    low: { side: 'low' },
    high: { side: 'high' },
    flaggedLow: { side: 'low', flagged: true },
    flaggedHigh: { side: 'high', flagged: true },
  } as const;
  const ANY = 'low high flaggedLow flaggedHigh';

  // prettier-ignore
  it.each([
    // The reading, how it arrived; shown as current, raises an alarm, ends these, not dosed because.
    ['of sure age', {}, { ageMs: 15 * MINUTE_MS }, true, true, ANY, undefined],
    ['past 15 minutes', {}, { ageMs: 15 * MINUTE_MS + 1 }, false, true, ANY, 'old'],
    ['of 20', { valueMgdl: 20 }, {}, true, true, ANY, undefined],
    ['of 600', { valueMgdl: 600 }, {}, true, true, ANY, undefined],
    ['of LOW', { valueMgdl: 19 }, {}, true, true, 'high flaggedHigh', 'offScale'],
    ['of HIGH', { valueMgdl: 601 }, {}, true, true, 'low flaggedLow', 'offScale'],
    ['of LOW, flagged', { valueMgdl: 19, ...FLAGGED }, {}, true, true, 'high flaggedHigh', 'offScale'],
    ['that needs calibration', FLAGGED, {}, true, true, 'flaggedLow flaggedHigh', 'calibration'],
    ['that is too cold', { flag: 'temperature' }, {}, true, true, 'flaggedLow flaggedHigh', 'temperature'],
    ['of unsure age, the newest', { ageUnsure: true }, {}, false, true, '', 'ageUnsure'],
    ['of unsure age, flagged', { ageUnsure: true, ...FLAGGED }, {}, false, true, '', 'ageUnsure'],
    ['of unsure age, not the newest', { ageUnsure: true }, { historyOnly: true }, false, false, '', 'old'],
    ['from before a restart', {}, { ageUnproven: true }, false, true, '', 'ageUnsure'],
    ['that came late, or from before pairing', {}, { historyOnly: true }, false, false, '', 'old'],
  ] as const)('a reading %s', (_, reading, arrival, ...cells) => {
    const trust = trustOf({ reading: { valueMgdl: 110, ...reading }, ageMs: 0, ...arrival });
    const ends = Object.entries(ALARMS).filter(([, alarm]) => trust.endsAlarm(alarm));
    const names = ends.map(([name]) => name).join(' ');
    expect([trust.isCurrent, trust.raisesAlarm, names, trust.notDosedBecause]).toEqual(cells);
  });
});

describe('for patient and caregiver', () => {
  it('a flagged 110 does not end the warning for a finger test of 45, and a good one does', async () => {
    const { patient, both, time } = await createFamily();
    await patient.pair('meter');
    patient.world.meter.send(45);
    await time.advance(MINUTE_MS);
    patient.world.sensor.send(110, { flag: 'calibration' });
    await time.advance(2 * MINUTE_MS);
    for (const phone of both) {
      expect(phone.state().takeover?.alarm).toMatchObject({
        code: 'glucose_very_low',
        valueMgdl: 45,
      });
      expect(phone.speaker.isSirenOn()).toBe(true);
    }
    await patient.read([110]);
    expect(both.map(({ speaker }) => speaker.isSirenOn())).toEqual([false, false]);
  });

  it('45, 44 and 46 from before a sensor was paired are history only', async () => {
    const { patient, both, time } = await createFamily({ sensor: false });
    await patient.read([45, 44, 46, 110], 1);
    await patient.pair('sensor');
    await time.advance(MINUTE_MS);
    const stored = patient.engine.records.between(['glucose'], 0, Infinity);
    expect(stored.map(({ data }) => data.valueMgdl)).toEqual([45, 44, 46, 110]);
    expect(patient.codes()).toEqual([]);
    for (const phone of both) expect([phone.played(), phone.sounds()]).toEqual([[], []]);
  });
});
