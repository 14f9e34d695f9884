import { DAY_MS, SECOND_MS, type NotifierStatus } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { createPatient, minutes } from './household';

type Patient = Awaited<ReturnType<typeof createPatient>>;

/** Whole minutes from the first sound to each. */
function soundMinutes({ system }: Patient, title: string) {
  const sounds = system.sounds(title);
  return sounds.map(({ atMs }) => Math.round((atMs - sounds[0]!.atMs) / minutes(1)));
}

async function acknowledged(value: number) {
  const phone = await createPatient();
  await phone.readNow(value);
  phone.engine.alerts.answer(phone.state().takeover!.id);
  await phone.time.advance(minutes(1));
  return phone;
}

describe('repeats and quiet periods', () => {
  test('A4: a warning sounds every 5 minutes until acknowledged, though it has ended', async () => {
    const phone = await createPatient();
    await phone.read([50, 100, 100, 100], 4);
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 5, 10, 15]);
    phone.answer('glucose_very_low');
    await phone.read([100, 100, 100, 100], 15);
    expect(phone.system.sounds()).toHaveLength(4);
    expect(phone.system.tray.size).toBe(0);
  });

  test('A4: a caution sounds once and never takes over the screen', async () => {
    const phone = await createPatient();
    await phone.read([65, 65, 64, 63, 62, 61, 60]);
    expect(phone.system.sounds()).toMatchObject([{ level: 'caution' }]);
    expect(phone.state()).toMatchObject({ takeover: undefined, unanswered: 1 });
  });

  test.each([
    [50, 15, 'Very low'],
    [310, 30, 'Very high'],
  ])(
    'A4: after acknowledging %d, records are silent for %d minutes',
    async (value, quietMin, title) => {
      const phone = await acknowledged(value);
      await phone.read(Array(quietMin - 2).fill(value), 1);
      expect(phone.records()).toHaveLength(quietMin - 1);
      expect(phone.system.log.filter((n) => n.silent && n.title.includes(title))).toHaveLength(
        quietMin - 2,
      );
      expect(phone.state().takeover).toBeUndefined();
      await phone.time.advance(minutes(7));
      expect(soundMinutes(phone, title)).toEqual([0, quietMin, quietMin + 5]);
      expect(phone.state().takeover).toBeDefined();
    },
  );

  test('A4: an acknowledgement silences on a clock that moves while the app works', async () => {
    const phone = await createPatient();
    phone.msPerLook = 1;
    await phone.readNow(50);
    phone.answer('glucose_very_low');
    await phone.read([50, 50]);
    expect(phone.system.sounds()).toHaveLength(1);
    expect(phone.state().takeover).toBeUndefined();
  });

  test('A4: acknowledge 310, then 50 arrives, and it sounds', async () => {
    const phone = await acknowledged(310);
    await phone.readNow(50);
    expect(phone.system.sounds('Very low')).toHaveLength(1);
  });

  test.each([
    [50, [79, 50], 1],
    [50, [80, 50], 2],
    [50, [41], 1],
    [50, [40], 2],
    [310, [241, 310], 1],
    [310, [240, 310], 2],
    [310, [400], 1],
  ])('A4: acknowledge %d, then %j makes %d sounds in all', async (first, later, count) => {
    const phone = await acknowledged(first);
    await phone.read(later, 1);
    expect(phone.system.sounds('Very')).toHaveLength(count);
  });

  test("A4: a caution's quiet period does not cover its warning", async () => {
    const phone = await createPatient();
    await phone.read([55, 53], 1);
    expect(phone.system.sounds().map(({ level }) => level)).toEqual(['caution', 'warning']);
  });

  test('A4: a caution recorded in a quiet period sounds at its end, only if it still holds', async () => {
    const holds = await createPatient();
    await holds.read([68, 72, 68, 68, 68, 68, 68, 68, 68], 4);
    expect(soundMinutes(holds, 'Low')).toEqual([0, 15]);
    const passed = await createPatient();
    await passed.read([68, 72, 68, 72, 72], 4);
    expect(passed.codes()).toHaveLength(2);
    expect(passed.system.sounds()).toHaveLength(1);
  });

  test('A4: acknowledging a low that has recovered does not quieten the next one', async () => {
    const phone = await createPatient();
    await phone.read([50, 100], 1);
    phone.answer('glucose_very_low');
    await phone.readNow(50);
    expect(phone.system.sounds()).toHaveLength(2);
  });

  test('A4: a last reading calls back once when its quiet period ends', async () => {
    const phone = await createPatient({ sensor: false });
    phone.engine.glucose.enterManual('50');
    for (let turn = 0; turn < 4; turn += 1) {
      phone.answer('glucose_very_low');
      await phone.time.advance(minutes(16));
    }
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 15]);
  });

  test('A4: a quiet period outlives a restart', async () => {
    const phone = await acknowledged(50);
    phone.start();
    await phone.time.advance(minutes(1));
    await phone.read([49], 14);
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 15]);
  });

  test('an unanswered warning stays listed and repeats through days of other alarms', async () => {
    const phone = await createPatient();
    await phone.read([50, ...Array.from({ length: 300 }, (_, i) => (i % 2 ? 65 : 100))]);
    phone.engine.glucose.remove('sensor');
    phone.kill();
    await phone.time.advance(30 * DAY_MS);
    phone.start();
    const before = phone.system.sounds('Very low').length;
    await phone.time.advance(minutes(11));
    expect(phone.system.sounds('Very low').length - before).toBe(2);
    expect(phone.state().takeover?.alarm.valueMgdl).toBe(50);
    expect(phone.state().alerts.length).toBeLessThan(110);
  });

  test('of several warnings, a low that holds takes the screen, and the rest follow', async () => {
    const phone = await createPatient({ patch: true });
    await phone.readNow(50);
    phone.world.patch.occlude();
    await phone.time.advance(minutes(5));
    expect(phone.system.sounds().at(-1)?.body).toContain('Other warnings waiting: 1.');
    expect(phone.state().takeover?.alarm.code).toBe('glucose_very_low');
    phone.answer('glucose_very_low');
    expect(phone.state().takeover?.alarm.code).toBe('occlusion');
    await phone.time.advance(minutes(5));
    expect(phone.system.sounds('Patch blocked')).toHaveLength(2);
  });
});

describe("the phone's clock", () => {
  test.each([-600, -7])(
    'C4: moving it %d minutes stretches no quiet period or repeat',
    async (byMin) => {
      const phone = await acknowledged(50);
      phone.time.phone.skewMs = minutes(byMin);
      await phone.time.advance(minutes(20));
      expect(soundMinutes(phone, 'Very low')).toEqual([0, 15, 20]);
      expect(phone.system.sounds('No glucose')).toHaveLength(1);
    },
  );

  test('C4: setting it back while the app is closed ends the quiet period', async () => {
    const phone = await acknowledged(50);
    phone.kill();
    phone.time.phone.skewMs = -minutes(600);
    phone.start();
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 1]);
  });

  test('C4: setting it forward does not pass for a booked repeat having sounded', async () => {
    const phone = await createPatient();
    await phone.read([50], 2);
    phone.time.phone.skewMs = minutes(60);
    await phone.time.advance(minutes(3) + SECOND_MS);
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 5]);
  });
});

describe('booked notices', () => {
  test('A7: no_reading is booked with 5 s of grace, and is not sounded again at the next start', async () => {
    const phone = await createPatient();
    await phone.read([100, 100]);
    const lastMs = Date.parse(phone.engine.glucose.latest()!.reading.takenAt);
    phone.kill();
    await phone.time.advance(minutes(30));
    phone.start();
    await phone.time.advance(minutes(5));
    const atMs = lastMs + minutes(20) + 5 * SECOND_MS;
    expect(phone.system.sounds()).toMatchObject([{ booked: true, atMs }]);
    expect(phone.codes()).toEqual(['no_reading']);
  });

  test("A7: a dead app's warning repeats, and a restart neither doubles nor drops one", async () => {
    const phone = await createPatient();
    await phone.readNow(50);
    phone.kill();
    await phone.time.advance(minutes(17));
    phone.start();
    await phone.time.advance(minutes(9));
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 5, 10, 15, 20, 25]);
    expect(phone.system.sounds('Very low').filter(({ booked }) => booked)).toHaveLength(3);
  });

  test('A7: the end of a quiet period is booked, for a warning that still holds', async () => {
    const phone = await acknowledged(50);
    phone.kill();
    await phone.time.advance(minutes(20));
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 15, 20]);
  });

  test("A7: a dead app still tells of the patch's silence and expiry, within iOS's limit", async () => {
    const phone = await createPatient({ patch: true });
    await phone.read([50], 1);
    await phone.read([100], 1);
    phone.answer('glucose_very_low');
    phone.kill();
    await phone.time.advance(84 * minutes(60) + minutes(10));
    expect(phone.system.sounds('Patch out of reach')).toHaveLength(1);
    expect(phone.system.sounds('Patch expires soon')).toHaveLength(1);
    expect(soundMinutes(phone, 'Patch expired')).toEqual([0, 5, 10]);
    expect(phone.system.mostBooked).toBeLessThan(64);
  });

  test('A7: a system that runs late still gets to sound what a sleeping app left to it', async () => {
    const phone = await createPatient({ sensor: false });
    phone.system.lateByMs = minutes(8);
    phone.engine.glucose.enterManual('50');
    for (let turn = 0; turn < 5; turn += 1) {
      phone.suspend();
      await phone.time.advance(minutes(5) + 10 * SECOND_MS);
      phone.resume();
    }
    expect(soundMinutes(phone, 'Very low')).toEqual([0, 13, 18, 23]);
  });

  test('A7: what the system refused to book, the app sounds itself', async () => {
    const phone = await createPatient();
    phone.system.refuses.book = true;
    await phone.readNow(100);
    phone.suspend();
    await phone.time.advance(minutes(25));
    phone.resume();
    expect(phone.system.sounds()).toMatchObject([{ booked: false, level: 'caution' }]);
  });

  test('a bolus of 200 pulses moves few bookings, and rebooking makes no sound', async () => {
    const phone = await createPatient({ sensor: false, patch: true });
    const before = phone.system.bookCalls;
    phone.bolus('10');
    await phone.time.advance(minutes(7));
    expect(phone.system.bookCalls - before).toBeLessThanOrEqual(7);

    const booked = [...phone.system.bookings.keys()].sort();
    for (const { cancel } of phone.system.bookings.values()) cancel();
    phone.system.bookings.clear();
    phone.engine.alerts.rebook();
    expect([...phone.system.bookings.keys()].sort()).toEqual(booked);
    expect(phone.system.log).toEqual([]);
  });

  test('S4: signing out withdraws every notice', async () => {
    const phone = await createPatient({ patch: true });
    await phone.read([50, 50, 50]);
    phone.engine.stop();
    const heard = phone.system.log.length;
    await phone.time.advance(minutes(60));
    expect([phone.system.bookings.size, phone.system.tray.size]).toEqual([0, 0]);
    expect(phone.system.log).toHaveLength(heard);
  });
});

describe('wording and the test', () => {
  test("A11: text is in the reader's unit and states facts only", async () => {
    const phone = await createPatient();
    phone.engine.settings.setGlucoseUnit('mmol/L');
    phone.time.phone.utcOffsetMin = 90;
    await phone.readNow(45);
    expect(phone.system.sounds()).toMatchObject([
      { title: 'Very low glucose (simulated)', body: '13:30 – Glucose is 2.5 mmol/L.' },
    ]);
    phone.engine.settings.setGlucoseUnit('mg/dL');
    expect(phone.state().takeover?.body).toBe('Glucose is 45 mg/dL.');
  });

  test('the test sounds and takes over like a warning, and is neither recorded nor sent', async () => {
    const phone = await createPatient();
    expect(await phone.engine.alerts.test()).toMatchObject({ ok: true });
    expect(phone.system.sounds()).toMatchObject([{ level: 'warning', title: 'Test warning' }]);
    phone.engine.alerts.answer(phone.state().takeover!.id);
    await phone.time.advance(minutes(10));
    expect([phone.state().alerts, phone.records(), phone.published]).toEqual([[], [], []]);
    expect(phone.system.sounds()).toHaveLength(1);
  });

  test.each<[Partial<NotifierStatus>, string]>([
    [{ permission: 'deniedForGood' }, 'not allowed'],
    [{ permission: 'provisional' }, 'silently'],
    [{ soundAllowed: false }, 'sounds are switched off'],
    [{ channels: { warning: 'blocked', caution: 'ok' } }, 'switched off'],
    [{ channels: { warning: 'lowered', caution: 'ok' } }, 'turned down'],
    [{ doNotDisturb: true }, 'Do Not Disturb'],
    [{}, 'refused'],
  ])('A11: the test reports %j as a failure', async (status, cause) => {
    const phone = await createPatient();
    Object.assign(phone.system.status, status);
    phone.system.refuses.show = cause === 'refused';
    const message = expect.stringContaining(cause);
    expect(await phone.engine.alerts.test()).toEqual({ ok: false, message });
    expect(phone.state().takeover).toBeDefined();
  });
});
