import { HOUR_MS, MINUTE_MS, type DeviceKind, type Storage } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { createWorld } from '../../src';
import { createDice, createMemoryStorage, createRig, createVirtualTime } from '../../src/testing';

/** One load of the browser build: the engine and the world, on one storage. */
async function load(time = createVirtualTime(), storage: Storage = createMemoryStorage()) {
  const clock = time.startPhoneClock();
  const random = createDice(time.clock.wallMs() % 9973);
  const world = createWorld({ clock, random, storage });
  const { engine } = createRig(1, { clock, random, storage, radio: world.radio });
  const { pairing } = engine;
  const found = (kind: DeviceKind) =>
    pairing.state.getState().found.filter((it) => it.kind === kind);
  const stopScan = pairing.scan();
  await time.advance(1000);
  return {
    time,
    world,
    engine,
    found,
    stopScan,
    devices: () => engine.records.all('device').map(({ data }) => `${data.serial} ${data.state}`),
    async pair(kind: DeviceKind) {
      const device = found(kind)[0]!;
      expect(await time.until(pairing.pair(device))).toMatchObject({ ok: true });
      await time.advance(1000);
      return device.serial;
    },
    async reload(afterMs: number) {
      clock.halt();
      await time.advance(afterMs);
      return load(time, storage);
    },
  };
}

describe('pairing', () => {
  it('D11: lists the matching patch, sensors and meters, and no other pump', async () => {
    const { world, engine, time } = await load();
    const insulinDeliveryService = '0000183a-0000-1000-8000-00805f9b34fb';
    world.radio.add({ ...world.meter, serial: 'SIM-P0000', services: [insulinDeliveryService] });
    await time.advance(1000);
    expect(engine.pairing.state.getState().found).toMatchObject([
      { kind: 'patch', serial: world.patch.serial },
      { kind: 'sensor', serial: world.sensor.serial },
      { kind: 'meter', serial: world.meter.serial },
    ]);
  });

  it('stops scanning without Bluetooth, resumes with it, and ends when nobody looks', async () => {
    const { world, engine, time, found, stopScan } = await load();
    world.radio.setBluetooth('off');
    expect(engine.pairing.state.getState()).toEqual({ radio: 'off', scanning: false, found: [] });
    world.radio.setBluetooth('ready');
    await time.advance(1000);
    expect(found('patch')).toHaveLength(1);
    stopScan();
    await time.advance(1000);
    expect(engine.pairing.state.getState()).toMatchObject({ scanning: false, found: [] });
  });

  it('pairs once for a double tap', async () => {
    const { engine, time, found, devices } = await load();
    const taps = [1, 2].map(() => engine.pairing.pair(found('sensor')[0]!));
    expect(await time.until(Promise.all(taps))).toMatchObject([{ ok: true }, { ok: false }]);
    expect(devices()).toHaveLength(1);
  });

  it('keeps the old sensor until a new one answers, then hears only the new one', async () => {
    const { world, engine, time, found, pair, devices } = await load();
    const oldSerial = await pair('sensor');
    const oldSensor = world.sensor;
    const next = found('sensor')[0]!;
    world.radio.setFaults(next.serial, { outOfRange: true });
    expect(await time.until(engine.pairing.pair(next))).toMatchObject({ ok: false });
    expect(devices()).toEqual([`${oldSerial} active`]);

    world.radio.setFaults(next.serial, { outOfRange: false });
    await pair('sensor');
    expect(devices().sort()).toEqual([`${oldSerial} removed`, `${next.serial} active`].sort());
    world.sensor.send(111);
    oldSensor.send(222);
    await time.advance(2 * MINUTE_MS);
    expect(engine.glucose.latest()?.reading.valueMgdl).toBe(111);
  });

  it.each(['sensor', 'meter'] as const)('forgets a removed %s for good', async (kind) => {
    const first = await load();
    const serial = await first.pair(kind);
    expect(first.engine.glucose.remove(kind)).toMatchObject({ ok: true });
    const { engine, world, time, devices } = await first.reload(1000);
    await time.advance(HOUR_MS);
    expect([engine.glucose.state.getState()[kind], devices()]).toEqual([
      undefined,
      [`${serial} removed`],
    ]);
    expect(world.radio.counts.connectAttempts).toBe(0);
  });
});

describe('the simulated world', () => {
  it('always offers a fresh patch, never a used one, and a second on request', async () => {
    const { world, engine, time, found, pair } = await load();
    const used: string[] = [];
    for (let count = 0; count < 6; count += 1) {
      used.push(await pair('patch'));
      expect(world.patch.serial).toBe(used.at(-1));
      await time.until(engine.pump.removePatch());
      await time.advance(1000);
      expect(found('patch')).toHaveLength(1);
    }
    expect(new Set(used).size).toBe(6);
    world.setSecondPatch(true);
    await time.advance(1000);
    expect(found('patch')).toHaveLength(2);
  });

  it('goes on while the page is closed, faults included', async () => {
    const first = await load();
    await first.pair('sensor');
    const serial = await first.pair('patch');
    first.world.radio.setFaults(serial, { outOfRange: true });
    const { engine, world } = await first.reload(HOUR_MS);
    expect(world.patch.serial).toBe(serial);
    expect(engine.pump.state.getState().patch?.active).toBe(false);
    expect(engine.records.between(['glucose'], 0, Date.UTC(2030, 0))).toHaveLength(13);
  });

  it('starts anew from damaged or full storage', async () => {
    const values = new Map<string, string>();
    const { time, pair } = await load(undefined, createMemoryStorage(values));
    await pair('patch');
    for (const key of values.keys())
      if (!key.startsWith('simulator.shelf.')) values.set(key, '{"sta');
    const storage = { ...createMemoryStorage(values), set: () => expect.unreachable() };
    const world = createWorld({ clock: time.clock, random: createDice(3), storage });
    expect(world.patch.panel.getState().paired).toBe(false);
  });
});
