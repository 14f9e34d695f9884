import {
  createSettings,
  openRecordStore,
  type SettingsBody,
  type TherapyField,
} from '@companion/core';
import type { RunningServer } from '@companion/server';
import { createDice, createMemoryStorage, EXAMPLE_THERAPY } from '@companion/simulator/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { register } from './support/client';
import { startTestServer } from './support/server';

let server: RunningServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Two phones with the example settings, on clocks that move a second at each reading. */
async function twoPhones() {
  const client = await register(server.url, 'patient');
  let nowMs = Date.now() - 1e7;
  const request = async (method: string, body?: object) => {
    const reply = await client.send<SettingsBody>(method, '/settings', body);
    expect(reply.status).toBe(200);
    return reply.body;
  };
  function phone() {
    const skew = { ms: 0 };
    const wallMs = () => (nowMs += 1000) + skew.ms;
    const clock = {
      wallMs,
      bootMs: () => 0,
      utcOffsetMin: () => 0,
      after: () => () => {},
    };
    const records = openRecordStore({ storage: createMemoryStorage(), clock, userId: client.id });
    const settings = createSettings({ user: client.signIn.user, clock, records });
    return {
      settings,
      skew,
      values: () => {
        const { therapy, glucoseUnit } = settings.state.getState();
        return { ...therapy, glucoseUnit };
      },
      save: (field: TherapyField, text: string) =>
        expect(settings.saveTherapy({ ...settings.therapyForm(), [field]: text }).ok).toBe(true),
      async sync() {
        settings.merge(await request('GET'));
        const edit = settings.unsent();
        if (edit) settings.merge(await request('PUT', edit), edit);
      },
    };
  }
  const [a, b] = [phone(), phone()];
  const syncAll = async (...order: (typeof a)[]) => {
    for (const one of order) await one.sync();
  };
  a.settings.saveTherapy(EXAMPLE_THERAPY);
  await syncAll(a, b);
  return {
    a,
    b,
    client,
    request,
    syncAll,
    nextTime: () => new Date((nowMs += 1000)).toISOString(),
  };
}

describe('C15: carb ratios by time of day', () => {
  const breakfast = { startMinute: 360, endMinute: 600, carbRatio: 7.5 };

  it('S10: they reach a phone that has meanwhile saved another field, and are announced', async () => {
    const { a, b, syncAll } = await twoPhones();
    a.settings.saveTherapy({
      ...EXAMPLE_THERAPY,
      carbRatioByTime: [{ ...breakfast, carbRatio: '7.5' }],
    });
    b.save('carbRatio', '12');
    await syncAll(a, b, a);
    for (const phone of [a, b]) {
      expect(phone.values()).toMatchObject({ carbRatio: 12, carbRatioByTime: [breakfast] });
      expect(phone.settings.unsent()).toBeUndefined();
    }
    expect(b.settings.state.getState().changedElsewhere).toEqual([
      'Carb ratio by time of day changed from none to 7.5 g/U at 06:00–10:00.',
    ]);
  });

  it('are not named before one is set, since release 0.2.0 cannot read that name', async () => {
    const { a, b, syncAll, request } = await twoPhones();
    a.save('carbRatio', '12');
    b.settings.setGlucoseUnit('mmol/L');
    await syncAll(a, b, a);
    await request('PUT', { ...(await request('GET')), maxBolus: 8, carbRatioByTime: [] });
    expect(JSON.stringify(await request('GET'))).not.toContain('carbRatioByTime');
  });

  it('a body without them, or with the same, leaves them, and an empty list clears them', async () => {
    const { request } = await twoPhones();
    const seven = { ...(await request('GET')), updatedAt: undefined, fieldsUpdatedAt: undefined };
    const { fieldsUpdatedAt } = await request('PUT', { carbRatioByTime: [breakfast] });
    for (const carbRatioByTime of [undefined, null, [breakfast]]) {
      await request('PUT', { ...seven, carbRatioByTime });
      expect(await request('GET')).toMatchObject({ carbRatioByTime: [breakfast], fieldsUpdatedAt });
    }
    await request('PUT', { carbRatioByTime: [] });
    expect(await request('GET')).toMatchObject({ carbRatio: 10, carbRatioByTime: [] });
  });

  it('refuses an overlap by name, and stretches that have no other settings', async () => {
    const { client } = await twoPhones();
    const night = { startMinute: 1320, endMinute: 390, carbRatio: 15 };
    expect(
      await client.send('PUT', '/settings', { carbRatioByTime: [breakfast, night] }),
    ).toMatchObject({
      status: 400,
      body: { error: expect.stringContaining('22:00–06:30 overlaps 06:00–10:00.') },
    });
    for (const [role, status] of [
      ['patient', 400],
      ['caregiver', 403],
    ] as const) {
      const other = await register(server.url, role);
      expect(await other.send('PUT', '/settings', { carbRatioByTime: [breakfast] })).toMatchObject({
        status,
      });
    }
  });
});

describe('S10: settings on two phones', () => {
  it('keeps a new carb ratio when a phone that has not synced saves its low target', async () => {
    const { a, b, syncAll } = await twoPhones();
    a.save('carbRatio', '20');
    await a.sync();
    b.save('targetLow', '80');
    await syncAll(b, a);
    for (const phone of [a, b])
      expect(phone.values()).toMatchObject({ carbRatio: 20, targetLow: 80 });
    expect(b.settings.state.getState().changedElsewhere).toContain(
      'Carb ratio changed from 10 to 20 g/U.',
    );
  });

  it('keeps a carb ratio saved offline when another phone later switches the unit', async () => {
    const { a, b, syncAll } = await twoPhones();
    a.save('carbRatio', '15');
    b.settings.setGlucoseUnit('mmol/L');
    await syncAll(b, a, b);
    for (const phone of [a, b]) {
      expect(phone.values()).toMatchObject({ carbRatio: 15, glucoseUnit: 'mmol/L' });
    }
  });

  it('keeps a change that arrives while the form is open', async () => {
    const { a, b, syncAll } = await twoPhones();
    const opened = b.settings.therapyForm();
    a.save('carbRatio', '20');
    await syncAll(a, b);
    b.settings.saveTherapy({ ...opened, maxBolus: '8' }, opened);
    expect(b.values()).toMatchObject({ carbRatio: 20, maxBolus: 8 });
  });

  it('takes both targets from the later edit when two edits cross', async () => {
    const { a, b, syncAll } = await twoPhones();
    a.save('targetLow', '120');
    b.save('targetHigh', '110');
    await syncAll(a, b, a);
    for (const phone of [a, b]) {
      expect(phone.values()).toMatchObject({ targetLow: 70, targetHigh: 110 });
    }
  });

  it('lets a later edit replace one from a clock that was a year ahead', async () => {
    const { a, b, syncAll } = await twoPhones();
    a.skew.ms = 365 * 86_400_000;
    a.save('carbRatio', '20');
    await syncAll(a, b);
    b.save('carbRatio', '12');
    await syncAll(b, a, b);
    expect([a, b].map((phone) => phone.values().carbRatio)).toEqual([12, 12]);
  });

  it('takes a whole body with one time, and lets its unchanged fields undo nothing', async () => {
    const { a, request, nextTime } = await twoPhones();
    const read = await request('GET');
    a.save('carbRatio', '15');
    a.save('sensitivity', '30');
    await request('PUT', { ...read, sensitivity: 40, updatedAt: nextTime() });
    const whole = { ...read, fieldsUpdatedAt: undefined, sensitivity: 40, maxBolus: 7 };
    expect(await request('PUT', { ...whole, updatedAt: nextTime() })).toMatchObject({
      maxBolus: 7,
    });
    await a.sync();
    expect(a.values()).toMatchObject({ carbRatio: 15, sensitivity: 40, maxBolus: 7 });
  });

  it('always ends with each field’s latest value, whatever is saved online and off', async () => {
    const choices: [TherapyField, string[]][] = [
      ['carbRatio', ['8', '10', '12']],
      ['actionHours', ['3', '4', '5']],
      ['maxBolus', ['5', '10', '15']],
      ['maxBasal', ['2', '3', '4']],
      ['targetLow', ['70', '80', '90']],
      ['targetHigh', ['140', '160', '180']],
      ['sensitivity', ['36', '54', '72']],
    ];
    const { a, b, request, syncAll } = await twoPhones();
    const dice = createDice(1);
    const latest: Record<string, unknown> = a.values();
    for (let story = 0; story < 40; story += 1) {
      for (let step = 0; step < 12; step += 1) {
        const phone = dice.pick([a, b]);
        const before: Record<string, unknown> = phone.values();
        const inMmol = before.glucoseUnit === 'mmol/L';
        const [field, texts] = dice.pick(choices.slice(0, inMmol ? 4 : undefined));
        if (dice.chance(15)) phone.settings.setGlucoseUnit(inMmol ? 'mg/dL' : 'mmol/L');
        else phone.save(field, dice.pick(texts));
        for (const [name, value] of Object.entries(phone.values())) {
          if (value !== before[name]) latest[name] = value;
        }
        if (dice.chance(25)) await phone.sync();
      }
      await syncAll(a, b, a);
      expect([a.values(), b.values()]).toEqual([latest, latest]);
      expect(await request('GET')).toMatchObject(latest);
    }
  });
});
