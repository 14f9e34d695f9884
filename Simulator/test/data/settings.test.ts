import {
  createLog,
  createSettings,
  createUnlock,
  DAY_MS,
  HOUR_MS,
  listChanges,
  mergeSettings,
  toIso,
} from '@companion/core';
import { createDice, EXAMPLE_THERAPY, PATIENT } from '@companion/simulator/testing';
import { describe, expect, it, vi } from 'vitest';
import { stretch } from '../calculator/support';
import { carb, createPhone, NOW } from './kit';

const THERAPY = {
  targetLow: 70,
  targetHigh: 180,
  carbRatio: 10,
  sensitivity: 50,
  actionHours: 4,
  maxBolus: 10,
  maxBasal: 3,
};

const BREAKFAST = stretch(6, 10);

function setUp(rateUph = 0) {
  const phone = createPhone();
  const open = () =>
    createSettings({
      user: PATIENT,
      clock: phone.clock,
      records: phone.open(),
      highestRateInForceUph: () => rateUph,
    });
  return { phone, open, settings: open() };
}

function setUpSynced(rateUph = 0) {
  const parts = setUp(rateUph);
  parts.settings.merge({ ...THERAPY, glucoseUnit: 'mg/dL', updatedAt: toIso(NOW - DAY_MS) });
  return parts;
}

describe('settings', () => {
  it('C12: has no default therapy settings, and keeps those that were entered', () => {
    const { settings, open } = setUp();
    expect(settings.state.getState().therapy).toBeUndefined();
    const empty = settings.saveTherapy(settings.therapyForm());
    expect(!empty.ok && Object.keys(empty.errors)).toEqual(Object.keys(THERAPY));
    settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: ' 7,5 ', maxBasal: ',85' });
    expect(open().state.getState().therapy).toEqual({ ...THERAPY, carbRatio: 7.5, maxBasal: 0.85 });
  });

  it.each([
    ['carbRatio', '1.9', '2', '150', '151'],
    ['sensitivity', '9.9', '10', '500', '501'],
    ['actionHours', '1.5', '2', '8', '8.5'],
    ['targetLow', '53', '54', '179', '251'],
    ['targetHigh', '70', '71', '250', '251'],
    ['maxBolus', '0', '0.05', '25', '25.05'],
    ['maxBasal', '-1', '0', '15', '15.05'],
  ])('C12: holds %s to its bounds', (field, ...texts) => {
    const wrongFields = texts.map((text) => {
      const outcome = setUp().settings.saveTherapy({ ...EXAMPLE_THERAPY, [field]: text });
      return outcome.ok ? [] : Object.keys(outcome.errors);
    });
    expect(wrongFields).toEqual([[field], [], [], [field]]);
  });

  it('refuses maximums that are off the patch’s step', () => {
    const form = { ...EXAMPLE_THERAPY, maxBolus: '7.52', maxBasal: '1.01' };
    expect(setUp().settings.saveTherapy(form)).toMatchObject({
      errors: {
        maxBolus: expect.stringContaining('7.50 or 7.55'),
        maxBasal: expect.stringContaining('1.00 or 1.05'),
      },
    });
  });

  it('C11: changes no stored value by switching units or saving untouched fields', () => {
    const dice = createDice(1);
    for (let run = 0; run < 200; run += 1) {
      const { settings } = setUp();
      const therapy = {
        ...THERAPY,
        targetLow: dice.int(54, 120),
        targetHigh: dice.int(121, 250),
        sensitivity: dice.int(10_000, 500_000) / 1000,
        carbRatio: dice.int(2000, 150_000) / 1000,
      };
      settings.merge({ ...therapy, glucoseUnit: 'mg/dL', updatedAt: toIso(NOW) });
      for (const unit of ['mmol/L', 'mg/dL'] as const) {
        settings.setGlucoseUnit(unit);
        expect(settings.saveTherapy({ ...settings.therapyForm(), actionHours: '5' }).ok).toBe(true);
        expect(settings.state.getState().therapy).toEqual({ ...therapy, actionHours: 5 });
      }
    }
  });

  it('C11: rounds targets typed in mmol/L to whole mg/dL, and sensitivity not at all', () => {
    const { settings } = setUp();
    settings.setGlucoseUnit('mmol/L');
    const form = { ...EXAMPLE_THERAPY, targetLow: '3,9', targetHigh: '10.1', sensitivity: '2.8' };
    expect(settings.saveTherapy(form)).toMatchObject({
      value: { targetLow: 70, targetHigh: 182, sensitivity: 50.4 },
    });
  });

  it('B3: refuses a maximum basal under a rate in force', () => {
    const { settings } = setUpSynced(1.5);
    expect(settings.saveTherapy({ ...EXAMPLE_THERAPY, maxBasal: '1.45' })).toEqual({
      ok: false,
      errors: { maxBasal: 'A basal rate of 1.50 U/h is in force. Lower that first.' },
    });
    expect(settings.saveTherapy({ ...EXAMPLE_THERAPY, maxBasal: '1.5' }).ok).toBe(true);
  });

  it('B3: puts back a lower one from elsewhere, and History ends on the maximum that holds', () => {
    const { phone, settings } = setUpSynced(2.5);
    const lower = { ...THERAPY, maxBasal: 1, glucoseUnit: 'mg/dL', updatedAt: toIso(NOW) } as const;
    settings.merge(lower);
    settings.merge(lower);
    expect(settings.unsent()).toMatchObject({ maxBasal: 3 });
    expect(phone.open().between(['therapyChange'], 0, Infinity)).toMatchObject([
      { data: { before: { maxBasal: 1 }, after: { maxBasal: 3 } } },
    ]);
  });

  it('shows a failed save, and keeps dosing by what is stored', () => {
    const { phone, settings } = setUpSynced();
    phone.disk.writesLeft = 0;
    const outcome = settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '5' });
    expect(!outcome.ok && outcome.errors.form).toMatch(/^Not saved/);
    expect(settings.setGlucoseUnit('mmol/L').ok).toBe(false);
    expect(settings.state.getState()).toMatchObject({ therapy: THERAPY, glucoseUnit: 'mg/dL' });
  });

  it('records each change for History, with only the fields that it changed', () => {
    const { phone, settings } = setUpSynced();
    settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
    settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
    const changes = phone.open().between(['therapyChange'], 0, Infinity);
    expect(changes.map(({ data }) => data)).toEqual([
      {
        kind: 'settings',
        changedAt: toIso(NOW),
        before: { carbRatio: 10 },
        after: { carbRatio: 12 },
      },
    ]);
  });

  it('S10: sends only the unit that the first release left unsent', () => {
    const { phone, open } = setUp();
    const updatedAt = toIso(NOW);
    const left = { glucoseUnit: 'mmol/L', therapy: THERAPY, updatedAt, unsent: ['glucoseUnit'] };
    phone.values.set(
      'user/patient/slot/settings',
      JSON.stringify({ ...left, changedElsewhere: [] }),
    );
    const settings = open();
    expect(settings.state.getState()).toMatchObject({ therapy: THERAPY, glucoseUnit: 'mmol/L' });
    settings.merge({ ...THERAPY, carbRatio: 15, glucoseUnit: 'mg/dL', updatedAt: toIso(NOW - 1) });
    expect(settings.unsent()).toMatchObject({ carbRatio: 15, glucoseUnit: 'mmol/L' });
  });

  it('dates an edit after the version it edits when the clock went back', () => {
    const { phone, settings } = setUpSynced();
    phone.time.phone.skewMs = -9 * DAY_MS;
    settings.saveTherapy(EXAMPLE_THERAPY);
    expect(settings.unsent()).toBeUndefined();
    settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
    expect(settings.unsent()).toMatchObject({ carbRatio: 12, updatedAt: toIso(NOW - DAY_MS + 1) });
  });

  it('announces a change from elsewhere until it is dismissed, across restarts', () => {
    const { settings, open } = setUpSynced();
    expect(settings.state.getState().changedElsewhere).toEqual([]);
    settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
    settings.merge({ ...THERAPY, carbRatio: 8, glucoseUnit: 'mmol/L', updatedAt: toIso(NOW + 1) });
    expect(open().state.getState().changedElsewhere).toEqual([
      'Carb ratio changed from 12 to 8 g/U.',
      'Glucose unit changed from mg/dL to mmol/L.',
    ]);
    expect(settings.unsent()).toBeUndefined();
    settings.dismissChange();
    expect(open().state.getState().changedElsewhere).toEqual([]);
  });

  it('does not bring back an old carb ratio along with a later switch of units', () => {
    const { settings } = setUpSynced();
    settings.setGlucoseUnit('mmol/L');
    const updatedAt = toIso(NOW - HOUR_MS);
    settings.merge({ ...THERAPY, carbRatio: 15, glucoseUnit: 'mg/dL', updatedAt });
    expect(settings.unsent()).toMatchObject({ carbRatio: 15, glucoseUnit: 'mmol/L' });
  });

  it.each([
    ['none', { updatedAt: toIso(NOW) }],
    ['older ones', { ...THERAPY, carbRatio: 5, updatedAt: toIso(NOW - 9 * DAY_MS) }],
  ])('sends its therapy settings again to a server that holds %s', (_, standing) => {
    const { settings } = setUpSynced();
    settings.merge({ ...standing, glucoseUnit: 'mg/dL' });
    expect(settings.unsent()).toMatchObject(THERAPY);
    const held = { ...standing, glucoseUnit: 'mg/dL' } as const;
    expect(mergeSettings(held, settings.unsent()!)).toMatchObject(THERAPY);
  });
});

describe('C15: carb ratios by time of day', () => {
  it.each([
    [[BREAKFAST, stretch(9.5, 12)], { stretch1: '09:30–12:00 overlaps 06:00–10:00.' }],
    [[BREAKFAST, stretch(22, 6.5)], { stretch1: '22:00–06:30 overlaps 06:00–10:00.' }],
    [[BREAKFAST, stretch(5, 11)], { stretch1: '05:00–11:00 overlaps 06:00–10:00.' }],
    [[stretch(6, 6)], { stretch0: 'Choose an end that differs from the start.' }],
    [[stretch(6.25, 7)], { stretch0: 'Use whole half hours.' }],
    [
      [stretch(6, 7, '1'), stretch(7, 8, '')],
      { stretch0: 'Enter 2 to 150 g/U.', stretch1: 'Enter a number.' },
    ],
    [
      [1, 2, 3, 4, 5].map((hour) => stretch(hour, hour + 1)),
      { form: 'Set at most 4 times of day.' },
    ],
  ])('refuses %j', (carbRatioByTime, errors) => {
    const form = { ...EXAMPLE_THERAPY, carbRatioByTime };
    expect(setUp().settings.saveTherapy(form)).toEqual({ ok: false, errors });
  });

  it('keeps them across other edits, and describes setting and clearing them for History', async () => {
    const { phone, settings, open } = setUpSynced();
    const edits = [
      { carbRatioByTime: [BREAKFAST, stretch(22, 6, '15')] },
      {},
      { carbRatioByTime: [] },
    ];
    const counts = [];
    for (const edit of edits) {
      settings.saveTherapy({ ...EXAMPLE_THERAPY, ...edit });
      counts.push(open().state.getState().therapy?.carbRatioByTime?.length);
      await phone.time.advance(1000);
    }
    expect(counts).toEqual([2, 2, 0]);
    const both = '7.5 g/U at 06:00–10:00, 15 g/U at 22:00–06:00';
    const changes = phone.open().between(['therapyChange'], 0, Infinity);
    expect(
      changes.flatMap(({ data }) => listChanges(data.before!, data.after!, 'mg/dL')),
    ).toMatchObject([
      { label: 'Carb ratio by time of day', from: 'none', to: both },
      { from: both, to: 'none' },
    ]);
    expect(changes[0]?.data.before).toEqual({ carbRatioByTime: [] });
  });
});

describe('D14: the screen lock', () => {
  function setUpLocked(answer: 'unlocked' | 'refused' | 'unavailable') {
    const phone = createPhone();
    const records = phone.open();
    const ask = vi.fn(async () => answer);
    const unlock = createUnlock(records, { ask });
    return {
      ask,
      settings: createSettings({ user: PATIENT, clock: phone.clock, records, unlock }),
    };
  }

  it.each([
    ['unlocked', THERAPY],
    ['unavailable', THERAPY],
    ['refused', undefined],
  ] as const)('saves therapy settings by its answer: %s', async (answer, therapy) => {
    const { settings } = setUpLocked(answer);
    expect(settings.saveTherapy(EXAMPLE_THERAPY).ok).toBe(false);
    await settings.unlockAndSaveTherapy(EXAMPLE_THERAPY);
    expect(settings.state.getState().therapy).toEqual(therapy);
  });

  it('C11: reads a form in the unit that it was typed in, if another arrives behind it', async () => {
    const { ask, settings } = setUpLocked('unlocked');
    settings.merge({ ...THERAPY, glucoseUnit: 'mmol/L', updatedAt: toIso(NOW - 2) });
    ask.mockImplementation(async () => {
      settings.merge({ ...THERAPY, glucoseUnit: 'mg/dL', updatedAt: toIso(NOW - 1) });
      return 'unlocked';
    });
    const opened = settings.therapyForm();
    await settings.unlockAndSaveTherapy({ ...opened, sensitivity: '10' }, opened);
    expect(settings.state.getState().therapy).toEqual({ ...THERAPY, sensitivity: 180 });
  });

  it('is asked only for a form that is right and changes something', async () => {
    const { ask, settings } = setUpLocked('unlocked');
    await settings.unlockAndSaveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '1' });
    await settings.unlockAndSaveTherapy(EXAMPLE_THERAPY);
    await settings.unlockAndSaveTherapy(EXAMPLE_THERAPY);
    expect(ask).toHaveBeenCalledOnce();
    await settings.unlockAndSaveTherapy({ ...EXAMPLE_THERAPY, carbRatioByTime: [BREAKFAST] });
    expect(ask).toHaveBeenCalledTimes(2);
  });
});

describe('the log', () => {
  function setUpLog() {
    const phone = createPhone();
    const records = phone.open();
    return {
      phone,
      records,
      log: createLog({ clock: phone.clock, random: createDice(1), records }),
    };
  }

  it('saves, edits and deletes an entry', () => {
    const { records, log } = setUpLog();
    const saved = log.saveExercise({ minutes: ' 30 ', intensity: 'mid', atMs: NOW });
    const id = saved.ok ? saved.value : '';
    log.saveExercise({ minutes: '600', intensity: 'high', atMs: NOW - DAY_MS }, id);
    expect(records.between(['exercise'], 0, Infinity)).toMatchObject([
      { id, synced: false, data: { minutes: 600, intensity: 'high' } },
    ]);
    expect(log.remove('exercise', id).ok).toBe(true);
    expect(records.between(['exercise'], 0, Infinity)).toEqual([]);
  });

  it('keeps the simulated mark of an entry that is edited', () => {
    const { records, log } = setUpLog();
    records.put('carb', 'c', { ...carb(NOW), simulated: true });
    log.saveCarbs({ grams: '12,5', atMs: NOW }, 'c');
    expect(records.find('carb', 'c')?.data).toEqual({ ...carb(NOW, 12.5), simulated: true });
  });

  it('names each field that is wrong, and saves nothing', () => {
    const { records, log } = setUpLog();
    expect(log.saveCarbs({ grams: '301', atMs: NOW + HOUR_MS })).toEqual({
      ok: false,
      errors: { grams: 'Enter 0 to 300 g.', atMs: 'Choose a time that is not in the future.' },
    });
    for (const minutes of ['0', '601', '1.5', '']) {
      const outcome = log.saveExercise({ minutes, intensity: 'low', atMs: NaN });
      expect(!outcome.ok && Object.keys(outcome.errors)).toEqual(['minutes', 'atMs']);
    }
    expect(records.outboxSize()).toBe(0);
  });

  it('shows a failed save or delete', () => {
    const { phone, records, log } = setUpLog();
    records.put('carb', 'c', carb(NOW));
    phone.disk.writesLeft = 0;
    const outcome = log.saveCarbs({ grams: '45', atMs: NOW });
    expect(!outcome.ok && outcome.errors.form).toMatch(/^Not saved/);
    expect(log.remove('carb', 'c').ok).toBe(false);
  });
});
