import { DAY_MS, SECOND_MS, type PhoneStatus } from '@companion/core';
import { describe, expect, test, vi } from 'vitest';
import { createPatient, minutes } from './household';

async function acknowledged(value: number) {
  const phone = await createPatient();
  await phone.readNow(value);
  phone.engine.alerts.answer(phone.state().takeover!.id);
  await phone.time.advance(minutes(1));
  return phone;
}

describe('repeats and quiet periods', () => {
  test('A4: a warning is the siren, and a notification every 5 minutes, until acknowledged', async () => {
    const phone = await createPatient();
    await phone.read([50, 50], 8);
    expect([phone.soundMinutes(), phone.speaker.isSirenOn()]).toEqual([[0, 5, 10, 15], true]);
    phone.answer('glucose_very_low');
    await phone.read([100, 100, 100, 100], 15);
    expect([phone.sounds().length, phone.speaker.isSirenOn()]).toEqual([4, false]);
    expect(phone.notifications.tray.size).toBe(0);
  });

  test.each([
    [50, 15, 'Very low'],
    [310, 60, 'Very high'],
  ])(
    'A4: after acknowledging %d, readings are silent for %d minutes',
    async (value, quietMin, title) => {
      const phone = await acknowledged(value);
      await phone.read(Array(quietMin - 2).fill(value), 1);
      expect(phone.state()).toMatchObject({
        alerts: [{ answered: true }],
        unanswered: 0,
        takeover: undefined,
      });
      await phone.time.advance(minutes(7));
      expect(phone.soundMinutes(title)).toEqual([0, quietMin, quietMin + 5]);
      expect(phone.state().takeover).toBeDefined();
    },
  );

  test('A4: an acknowledgement silences on a clock that moves while the app works', async () => {
    const phone = await createPatient();
    phone.msPerLook = 1;
    await phone.readNow(50);
    phone.answer('glucose_very_low');
    await phone.read([50, 50]);
    expect(phone.sounds()).toHaveLength(1);
    expect(phone.state().takeover).toBeUndefined();
  });

  test('A4: acknowledge 310, then 50 arrives, and it sounds', async () => {
    const phone = await acknowledged(310);
    await phone.readNow(50);
    expect(phone.sounds('Very low')).toHaveLength(1);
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
    expect(phone.sounds('Very')).toHaveLength(count);
  });

  test("A4: a caution's quiet period does not cover its warning", async () => {
    const phone = await createPatient();
    await phone.read([55, 53], 1);
    expect(phone.sounds().map(({ level }) => level)).toEqual(['caution', 'warning']);
  });

  test('A4: a caution recorded in a quiet period sounds at its end, only if it still holds', async () => {
    const holds = await createPatient();
    await holds.readNow(68);
    holds.answer('glucose_low');
    await holds.read([72, 68, 68, 68, 68, 68, 68, 68], 4);
    expect(holds.soundMinutes('Low')).toEqual([0, 30]);
    const passed = await createPatient();
    await passed.readNow(68);
    passed.answer('glucose_low');
    await passed.read([72, 68, 72, 72], 10);
    expect(passed.codes()).toHaveLength(2);
    expect(passed.sounds()).toHaveLength(1);
  });

  test('A4: acknowledging a low that has recovered does not quieten the next one', async () => {
    const phone = await createPatient();
    await phone.read([50, 100], 1);
    phone.answer('glucose_very_low');
    await phone.readNow(50);
    expect(phone.sounds()).toHaveLength(2);
  });

  test('A9: a last reading calls back for an hour, and then says that there is no reading', async () => {
    const phone = await createPatient({ sensor: false });
    phone.engine.glucose.enterManual('50');
    for (let turn = 0; turn < 8; turn += 1) {
      phone.answer('glucose_very_low');
      await phone.time.advance(minutes(15));
    }
    expect(phone.soundMinutes('Very low')).toEqual([0, 15, 30, 45, 60]);
    const ending = 'No reading for over an hour.';
    expect(phone.state()).toMatchObject({ alerts: [{ active: false, ending }], active: [] });
  });

  test('A4: a quiet period outlives a restart', async () => {
    const phone = await acknowledged(50);
    phone.restart();
    await phone.time.advance(minutes(1));
    await phone.read([49], 14);
    expect(phone.soundMinutes('Very low')).toEqual([0, 15]);
  });

  test('an unanswered warning stays missed through days of other alarms', async () => {
    const phone = await createPatient();
    await phone.read([50, ...Array.from({ length: 300 }, (_, i) => (i % 2 ? 65 : 100))]);
    phone.engine.glucose.remove('sensor');
    phone.kill();
    await phone.time.advance(30 * DAY_MS);
    phone.restart();
    expect(phone.state().missed[0]?.alarm.valueMgdl).toBe(50);
    expect(phone.state().alerts.length).toBeLessThan(110);
  });

  test('of several warnings, a low that holds takes the screen, and the rest follow', async () => {
    const phone = await createPatient({ patch: true });
    await phone.readNow(50);
    phone.world.patch.occlude();
    await phone.time.advance(minutes(5));
    expect(phone.state().takeover?.alarm.code).toBe('glucose_very_low');
    phone.answer('glucose_very_low');
    expect(phone.state().takeover?.alarm.code).toBe('occlusion');
    await phone.time.advance(minutes(6));
    expect(phone.soundMinutes('Patch blocked')).toEqual([0, 5, 10]);
  });
});

describe("the phone's clock", () => {
  test.each([-600, -7])(
    'C4: moving it %d minutes stretches no quiet period or repeat',
    async (byMin) => {
      const phone = await acknowledged(50);
      phone.time.phone.skewMs = minutes(byMin);
      await phone.time.advance(minutes(20));
      expect(phone.soundMinutes('Very low')).toEqual([0, 15, 20]);
      expect(phone.sounds('No glucose')).toHaveLength(1);
    },
  );

  test('C4: setting it back while the app is closed ends the quiet period', async () => {
    const phone = await acknowledged(50);
    phone.kill();
    phone.time.phone.skewMs = -minutes(600);
    phone.restart();
    expect(phone.soundMinutes('Very low')).toEqual([0, 1]);
  });

  test('C4: setting it forward does not pass for a booked repeat having sounded', async () => {
    const phone = await createPatient();
    await phone.read([50], 2);
    phone.time.phone.skewMs = minutes(60);
    await phone.time.advance(minutes(3) + SECOND_MS);
    expect(phone.soundMinutes('Very low')).toEqual([0, 5]);
  });
});

describe('booked notices', () => {
  test('A7: no_reading is booked with 5 s of grace, and sounds again at the next start', async () => {
    const phone = await createPatient();
    await phone.read([100, 100]);
    const lastMs = Date.parse(phone.engine.glucose.latest()!.reading.takenAt);
    phone.kill();
    await phone.time.advance(minutes(30));
    phone.restart();
    await phone.time.advance(minutes(5));
    const atMs = lastMs + minutes(20) + 5 * SECOND_MS;
    expect(phone.sounds()).toMatchObject([{ booked: true, atMs }, { booked: false }]);
    expect(phone.codes()).toEqual(['no_reading']);
  });

  test("A7: a dead app's warning repeats, and a restart sounds it at once", async () => {
    const phone = await createPatient();
    await phone.readNow(50);
    phone.kill();
    await phone.time.advance(minutes(17));
    phone.restart();
    await phone.time.advance(minutes(9));
    expect(phone.soundMinutes('Very low')).toEqual([0, 5, 10, 15, 17, 22]);
    expect(phone.sounds('Very low').filter(({ booked }) => booked)).toHaveLength(3);
  });

  test('A7, A10: a reading moves few bookings, and what they say later is true', async () => {
    const phone = await createPatient({ sensor: false });
    const book = vi.fn(phone.notifications.notifierFor({ isAlive: () => true, deliver() {} }).book);
    phone.notifier = { book };
    phone.restart();
    phone.engine.glucose.enterManual('50');
    await phone.time.advance(minutes(1));
    book.mockClear();
    phone.engine.glucose.enterManual('45');
    expect(book).toHaveBeenCalledTimes(2);
    phone.kill();
    await phone.time.advance(minutes(15));
    expect(phone.sounds().map(({ body }) => body)).toEqual([
      'Glucose measured 50 mg/dL.',
      'Glucose was 45 mg/dL, 4 min ago.',
      'Glucose was 45 mg/dL, 9 min ago.',
      'The last reading was under 54 mg/dL.',
    ]);
  });

  test('A7: the end of a quiet period is booked, for a warning that still holds', async () => {
    const phone = await acknowledged(50);
    phone.kill();
    await phone.time.advance(minutes(20));
    expect(phone.soundMinutes('Very low')).toEqual([0, 15, 20]);
  });

  test("A7: a dead app still tells of the patch's silence and expiry, within iOS's limit", async () => {
    const phone = await createPatient({ patch: true });
    await phone.read([50], 1);
    expect(phone.notifications.bookings.size).toBeLessThan(64);
    await phone.read([100], 1);
    phone.answer('glucose_very_low');
    phone.kill();
    await phone.time.advance(84 * minutes(60) + minutes(10));
    expect(phone.soundMinutes('Patch out of reach')).toEqual([
      0, 30, 60, 90, 120, 270, 420, 570, 720,
    ]);
    expect(phone.sounds('Patch expires soon')).toHaveLength(1);
    expect(phone.soundMinutes('Patch expired')).toEqual([0, 5, 10]);
  });

  test('A7: a dead app’s "no insulin" goes on all night, within iOS’s limit', async () => {
    const phone = await createPatient({ patch: true });
    phone.world.patch.occlude();
    await phone.readNow(100);
    expect(phone.notifications.bookings.size).toBeLessThanOrEqual(60);
    phone.kill();
    await phone.time.advance(13 * minutes(60));
    const times = phone.soundMinutes('Patch blocked');
    const pauses = times.slice(1).map((minute, index) => minute - times[index]!);
    expect(pauses.slice(0, 20)).toEqual(Array(20).fill(5));
    expect([Math.max(...pauses), times.at(-1)]).toEqual([35, 725]);
  });

  test('A7: two warnings both keep their rate for an hour after the app has died', async () => {
    const phone = await createPatient({ patch: true });
    phone.world.patch.occlude();
    await phone.read([100, 50], 1);
    phone.kill();
    await phone.time.advance(minutes(60));
    expect(['Very low', 'Patch blocked'].map((title) => phone.sounds(title).length)).toEqual([
      13, 13,
    ]);
  });

  test('A4: a low that chimed from a booking is the siren 10 minutes after it began', async () => {
    const phone = await createPatient();
    await phone.read([66], 1);
    phone.sleep();
    await phone.time.advance(minutes(8));
    phone.wake();
    await phone.time.advance(minutes(1.1));
    expect(phone.speaker.isSirenOn()).toBe(true);
  });

  test('A7: a system that runs late delays no repeat, since the waking app sounds it', async () => {
    const phone = await createPatient({ sensor: false });
    phone.notifications.lateByMs = minutes(8);
    phone.engine.glucose.enterManual('50');
    for (let turn = 0; turn < 5; turn += 1) {
      phone.sleep();
      await phone.time.advance(minutes(5) + 10 * SECOND_MS);
      phone.wake();
    }
    expect(phone.soundMinutes('Very low')).toEqual([0, 5, 10, 16, 21, 26]);
  });

  test('A7: what the system refused to book, the app sounds itself', async () => {
    const phone = await createPatient();
    phone.notifications.refuses.book = true;
    await phone.readNow(100);
    phone.sleep();
    await phone.time.advance(minutes(25));
    phone.wake();
    expect(phone.sounds()).toMatchObject([{ booked: false, level: 'caution' }]);
  });

  test('a bolus of 200 pulses moves few bookings, and rebooking makes no sound', async () => {
    const phone = await createPatient({ sensor: false, patch: true });
    const book = vi.fn(phone.notifications.notifierFor({ isAlive: () => true, deliver() {} }).book);
    phone.notifier = { book };
    phone.restart();
    await phone.time.advance(minutes(1));
    book.mockClear();
    phone.bolus('10');
    await phone.time.advance(minutes(7));
    // The patch's silence is booked with eight repeats, and moved at most every 50 s.
    expect(book.mock.calls.length).toBeLessThanOrEqual(9 * 9);

    const booked = [...phone.notifications.bookings.keys()].sort();
    for (const { cancel } of phone.notifications.bookings.values()) cancel();
    phone.notifications.bookings.clear();
    phone.engine.alerts.rebook();
    expect([...phone.notifications.bookings.keys()].sort()).toEqual(booked);
    expect(phone.notifications.log).toEqual([]);
  });

  test('S4: signing out withdraws every notice', async () => {
    const phone = await createPatient({ patch: true });
    await phone.read([50, 50, 50]);
    phone.engine.stop();
    const heard = phone.notifications.log.length;
    await phone.time.advance(minutes(60));
    expect([phone.notifications.bookings.size, phone.notifications.tray.size]).toEqual([0, 0]);
    expect([phone.notifications.log.length, phone.speaker.isSirenOn()]).toEqual([heard, false]);
  });
});

describe('wording and the test', () => {
  test("A11: text is in the reader's unit and states facts only", async () => {
    const phone = await createPatient();
    phone.engine.settings.setGlucoseUnit('mmol/L');
    await phone.readNow(45);
    expect(phone.sounds()).toMatchObject([
      { title: 'Very low glucose (simulated)', body: 'Glucose measured 2.5 mmol/L.' },
    ]);
    phone.engine.settings.setGlucoseUnit('mg/dL');
    expect(phone.state().takeover?.body).toBe('Glucose is 45 mg/dL.');
  });

  test('the test sounds and takes over like a warning, and is neither recorded nor sent', async () => {
    const phone = await createPatient();
    expect(await phone.engine.alerts.test()).toMatchObject({ ok: true });
    expect(phone.sounds()).toMatchObject([{ level: 'warning', title: 'Test warning' }]);
    phone.engine.alerts.answer(phone.state().takeover!.id);
    await phone.time.advance(minutes(10));
    expect([phone.state().alerts, phone.records(), phone.published]).toEqual([[], [], []]);
    expect(phone.sounds()).toHaveLength(1);
  });

  test.each<[Partial<PhoneStatus>, string]>([
    [{ permission: 'deniedForGood' }, 'cannot show outside the app'],
    [{ permission: 'provisional' }, 'silently'],
    [{ soundAllowed: false }, 'sounds are off'],
    [{ channels: { warning: 'blocked', caution: 'ok' } }, 'switched off'],
    [{ channels: { warning: 'lowered', caution: 'ok' } }, 'turned down'],
    [{ volume: 0 }, 'Volume'],
    [{ volume: 1, headphones: true }, 'headphones'],
    [{ doNotDisturb: true }, 'Do Not Disturb'],
    [{}, 'refused'],
  ])('A11: the test reports %j as a failure', async (status, cause) => {
    const phone = await createPatient();
    Object.assign(phone.notifications.status, status);
    phone.notifications.refuses.show = cause === 'refused';
    const message = expect.stringContaining(cause);
    expect(await phone.engine.alerts.test()).toEqual({ ok: false, message });
    expect(phone.state().takeover).toBeDefined();
  });
});
