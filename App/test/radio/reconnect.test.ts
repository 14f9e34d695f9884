import {
  createPatientEngine,
  HOUR_MS,
  METER_CONTEXT,
  MINUTE_MS,
  type Clock,
  type Notifier,
} from '@companion/core';
import {
  createSimulatedMeter,
  createSimulatedPatch,
  createSimulatedSensor,
} from '@companion/simulator';
import {
  createDice,
  createMemoryStorage,
  EXAMPLE_THERAPY,
  offlineBackend,
  offlineChannel,
  PATIENT,
  pooledKeyPair,
  unheardSound,
  unwatchedNotifier,
} from '@companion/simulator/testing';
import { describe, expect, it } from 'vitest';
import { createRadioRig } from './rig';
import { createBleRadio } from '@/services/radio-ble';
import { phone, type FakePhone } from './fake-ble';

const WAKE_MS = 10_000;
const BOTH = ['SIM-P1', 'SIM-S1'];

/** A locked iPhone's timers run only for 10 s after a Bluetooth event. Overdue ones run then. */
function suspendable(clock: Clock) {
  let awakeUntilMs = Infinity;
  const overdue = new Set<() => void>();
  const after: Clock['after'] = (delayMs, task) => {
    const run = () => {
      overdue.delete(run);
      if (clock.wallMs() <= awakeUntilMs) task();
      else overdue.add(run);
    };
    const cancel = clock.after(delayMs, run);
    return () => (cancel(), void overdue.delete(run));
  };
  function wake() {
    awakeUntilMs = clock.wallMs() + WAKE_MS;
    for (const run of overdue) run();
  }
  return { clock: { ...clock, after }, lock: () => ((phone.onEvent = wake), wake()) };
}

/** The real engine over the real adapter, with these devices paired. */
async function paired(os: FakePhone['os'], serials: string[], setUp?: Partial<FakePhone>) {
  const { time, nearby } = createRadioRig(os, setUp);
  const { clock } = time;
  const random = createDice(2);
  const makeKeyPair = pooledKeyPair;
  const patch = createSimulatedPatch({ serial: 'SIM-P1', clock, random, makeKeyPair });
  const sensor = createSimulatedSensor({ serial: 'SIM-S1', clock });
  const meter = createSimulatedMeter({ serial: 'SIM-M1', clock });
  [patch, sensor, meter].forEach(nearby.add);
  const storage = createMemoryStorage();
  const sounded: string[] = [];
  const notifier: Notifier = {
    ...unwatchedNotifier,
    show: async ({ title, silent }) => void (silent || sounded.push(title)),
  };

  function launch() {
    const phoneClock = time.startPhoneClock();
    const { clock, lock } = suspendable(phoneClock);
    const radio = createBleRadio(clock);
    const ports = { clock, random, storage, radio, notifier, sound: unheardSound, makeKeyPair };
    const server = { backend: offlineBackend, channel: offlineChannel };
    return { engine: createPatientEngine({ ...ports, ...server }, PATIENT), lock };
  }

  let app = launch();
  const { pairing, settings } = app.engine;
  settings.saveTherapy(EXAMPLE_THERAPY);
  const stopScan = pairing.scan();
  await time.advance(1000);
  for (const serial of serials) {
    const found = pairing.state.getState().found.find((device) => device.serial === serial)!;
    expect(await time.until(pairing.pair(found))).toMatchObject({ ok: true });
  }
  stopScan();
  await time.advance(2 * MINUTE_MS);

  return {
    time,
    nearby,
    patch,
    sensor,
    meter,
    sounded,
    engine: () => app.engine,
    lock: () => app.lock(),
    isPatchActive: () => app.engine.pump.state.getState().patch?.active,
    setInRange: (isInRange: boolean, ...which: string[]) =>
      which.forEach((serial) => nearby.setFaults(serial, { outOfRange: !isInRange })),
    async relaunch() {
      app.engine.stop();
      phone.onEvent = undefined;
      await time.advance(1000);
      app = launch();
    },
  };
}

describe('a locked iPhone', () => {
  async function flap(rig: Awaited<ReturnType<typeof paired>>, drops: number, awayMs = 24_000) {
    for (let count = 0; count < drops; count += 1) {
      rig.setInRange(false, ...BOTH);
      await rig.time.advance(awayMs);
      rig.setInRange(true, ...BOTH);
      await rig.time.advance(48_000 - awayMs);
    }
  }

  async function expectLiveLow(rig: Awaited<ReturnType<typeof paired>>) {
    rig.sensor.send(45);
    await rig.time.advance(2000);
    expect(rig.engine().glucose.latest()).toMatchObject({ reading: { valueMgdl: 45 } });
    expect(rig.engine().glucose.latest()!.ageMs).toBeLessThan(2000);
    expect(rig.sounded.join()).toContain('Very low glucose');
    expect(rig.isPatchActive()).toBe(true);
  }

  it.each(Array.from({ length: 20 }, (_, index) => index + 1))(
    'D12: after %d drops 48 s apart, gets a live reading and sounds a low',
    async (drops) => {
      const rig = await paired('ios', BOTH);
      rig.lock();
      await flap(rig, drops, [24_000, 3000, 13_000, 40_000][drops % 4]);
      await rig.time.advance(MINUTE_MS);
      await expectLiveLow(rig);
    },
  );

  it('D12: reconnects when relaunched in the background in the middle of a long pause', async () => {
    const rig = await paired('ios', BOTH);
    await flap(rig, 6);
    await rig.relaunch();
    rig.lock();
    await rig.time.advance(MINUTE_MS);
    await expectLiveLow(rig);
  });

  it('D12: tries a device that drops every link at most once in five seconds', async () => {
    const rig = await paired('ios', ['SIM-S1']);
    rig.nearby.add({ ...rig.sensor, read: () => expect.unreachable() });
    rig.setInRange(false, 'SIM-S1');
    rig.setInRange(true, 'SIM-S1');
    await rig.time.advance(MINUTE_MS);
    const before = rig.nearby.counts.connectAttempts;
    await rig.time.advance(10 * MINUTE_MS);
    expect(rig.nearby.counts.connectAttempts - before).toBeLessThanOrEqual(121);
  });
});

describe('Android', () => {
  it.each(['a restart', 'Bluetooth going off and on'])(
    'D12: finds an unbonded patch and sensor again after %s, and then stops scanning',
    async (cause) => {
      const unbonded = new Set(['id-SIM-P1', 'id-SIM-S1']);
      const rig = await paired('android', BOTH, { unbonded });
      if (cause === 'a restart') await rig.relaunch();
      else {
        rig.nearby.setBluetooth('off');
        await rig.time.advance(5 * MINUTE_MS);
        rig.nearby.setBluetooth('ready');
      }
      await rig.time.advance(30_000);
      expect(rig.isPatchActive()).toBe(true);
      expect(rig.engine().glucose.state.getState().sensor?.link).toBe('connected');
      expect(phone.manager!.isScanning).toBe(false);
    },
  );

  it('D7: a meter that is switched off never delays the patch or Cancel', async () => {
    const rig = await paired('android', ['SIM-P1', 'SIM-M1']);
    const { calculator, pump, glucose } = rig.engine();
    rig.setInRange(false, 'SIM-M1');
    const review = calculator.review({ carbs: '80' }, '8');
    if (!review.ok) throw new Error(JSON.stringify(review.errors));
    expect(await calculator.send(review.value, 2)).toMatchObject({ ok: true });
    await rig.time.advance(30_000);

    glucose.refresh();
    await rig.time.advance(100);
    rig.setInRange(false, 'SIM-P1');
    rig.setInRange(true, 'SIM-P1');
    await rig.time.advance(100);
    pump.cancelBolus();
    await rig.time.advance(2000);
    expect(pump.state.getState().boluses).toMatchObject([{ bolus: { state: 'cancelled' } }]);
  });

  it('catches a meter that wakes for eight seconds, whenever it does', async () => {
    const rig = await paired('android', ['SIM-M1']);
    for (let count = 0; count < 8; count += 1) {
      rig.setInRange(false, 'SIM-M1');
      await rig.time.advance(HOUR_MS / 6 + count * 9000);
      rig.meter.send(100 + count);
      rig.setInRange(true, 'SIM-M1');
      await rig.time.advance(8000);
      expect(rig.engine().glucose.latest()?.reading.valueMgdl).toBe(100 + count);
    }
  });

  it('reads a meter that has no context characteristic', async () => {
    const rig = await paired('android', ['SIM-M1'], { absent: new Set([METER_CONTEXT.uuid]) });
    rig.meter.send(111);
    await rig.time.advance(1000);
    expect(rig.engine().glucose.latest()?.reading.valueMgdl).toBe(111);
  });
});

it.each(['android', 'ios'] as const)(
  'D12: on %s both devices come back after drops and switch-offs at random moments',
  async (os) => {
    for (let seed = 15; seed <= 25; seed += 1) {
      const dice = createDice(seed);
      const unbonded = new Set(os === 'android' ? BOTH.map((serial) => `id-${serial}`) : []);
      const rig = await paired(os, BOTH, { unbonded });
      if (os === 'ios') rig.lock();
      for (let step = 0; step < 30; step += 1) {
        if (dice.chance(15)) rig.nearby.setBluetooth('off');
        rig.setInRange(dice.chance(50), dice.pick(BOTH));
        await rig.time.advance(dice.int(0, dice.pick([700, 15_000, 200_000])));
        rig.nearby.setBluetooth('ready');
      }
      rig.setInRange(true, ...BOTH);
      await rig.time.advance(MINUTE_MS);
      const { sensor } = rig.engine().glucose.state.getState();
      expect([rig.isPatchActive(), sensor?.link, phone.misuses], `seed ${seed}`).toEqual([
        true,
        'connected',
        [],
      ]);
    }
  },
);
