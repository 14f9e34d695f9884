import { createCaregiverEngine, createPatientEngine, type DeviceKind } from '@companion/core';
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
  unheardSound,
  unwatchedNotifier,
  userOf,
} from '@companion/simulator/testing';
import { describe, expect, it, vi } from 'vitest';
import { phone, ScanMode } from './fake-ble';
import { createRadioRig, ECHO } from './rig';

describe('permission', () => {
  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('on Android API %d is %j', async (version, names) => {
    await createRadioRig('android', { version }).open();
    expect(phone.prompts).toEqual([names.map((name) => `android.permission.${name}`)]);
  });

  it('is asked for once, and picked up when it is given in the settings', async () => {
    const { open } = createRadioRig('android', { answer: 'deny' });
    expect([await open(), await open()]).toEqual(['denied', 'denied']);
    expect([phone.prompts.length, phone.managersMade]).toEqual([1, 0]);
    phone.granted = new Set(phone.prompts[0]);
    expect(await open()).toBe('ready');
  });

  it('is still asked for after a start without a screen', async () => {
    const { open } = createRadioRig('android', { answer: 'noScreen' });
    expect(await open()).toBe('denied');
    phone.answer = 'allow';
    expect(await open()).toBe('ready');
  });

  it('is not acted on when the user signed out meanwhile', async () => {
    const { radio, time } = createRadioRig('android');
    const opening = radio.open();
    radio.close();
    expect([await time.until(opening), phone.managersMade]).toEqual(['closed', 0]);
  });
});

describe('scanning', () => {
  it('reports that Location is off', async () => {
    const { open, scanFor, nearby, radio } = createRadioRig('android');
    nearby.setBluetooth('locationOff');
    await open();
    await scanFor(100);
    expect(radio.state.getState()).toBe('locationOff');
    nearby.setBluetooth('ready');
    expect(await open()).toBe('ready');
  });

  it('runs at low latency for Pairing', async () => {
    const { open, scanFor } = createRadioRig('android');
    await open();
    await scanFor(100);
    expect(phone.scanModes).toEqual([ScanMode.LowLatency]);
  });

  it('starts again after a failure', async () => {
    const { open, scanFor } = createRadioRig('android', { failsScans: 1 });
    await open();
    expect(await scanFor(11_000)).not.toEqual([]);
  });
});

describe('a stack that hangs', () => {
  it('ends the link rather than leave a write waiting', async () => {
    const { connect, time, isDeviceConnected } = createRadioRig('android');
    const { link, closed } = await connect();
    phone.hangs.add('write');
    await expect(time.until(link.write(ECHO, Uint8Array.of(1)))).rejects.toThrow('closed');
    await time.advance(100);
    expect([closed.mock.calls.length, isDeviceConnected()]).toEqual([1, false]);
  });

  it.each(['android', 'ios'] as const)(
    'is not held up by a forgotten attempt on %s',
    async (os) => {
      const { connect, time } = createRadioRig(os, { hangs: new Set(['connect']) });
      await expect(connect()).rejects.toThrow('silent');
      phone.hangs.clear();
      const { link } = await connect();
      expect(await time.until(link.read(ECHO))).toHaveLength(3);
    },
  );

  it('gives up on discovery, and frees the device', async () => {
    const rig = createRadioRig('android', { hangs: new Set(['discover']) });
    await expect(rig.connect()).rejects.toThrow('silent');
    await rig.time.advance(100);
    expect(rig.isDeviceConnected()).toBe(false);
  });

  it('falls back to 20-byte frames', async () => {
    const { connect } = createRadioRig('android', { hangs: new Set(['mtu']) });
    expect((await connect()).link.maxWriteBytes).toBe(20);
  });

  it('ends a link whose monitor has died', async () => {
    const { connect, address } = createRadioRig('android');
    const { closed } = await connect();
    phone.manager!.failMonitors(address, 403);
    expect(closed).toHaveBeenCalledOnce();
  });
});

describe('on iOS', () => {
  it('takes over a restored connection without breaking it', async () => {
    const { nearby, time, address, connect } = createRadioRig('ios');
    await nearby.open();
    phone.restored.set(address, await time.until(nearby.connect('SIM-E1')));
    const { link } = await connect();
    await time.advance(600_000);
    expect(await time.until(link.read(ECHO))).toHaveLength(3);
    expect(nearby.counts.connectAttempts).toBe(1);
  });

  it('keeps a request open for a watched device, tells of its return, and lets it go', async () => {
    const { nearby, time, radio, address, connect, isDeviceConnected } = createRadioRig('ios');
    await connect();
    const onReachable = vi.fn();
    const unwatch = radio.watch!({ address, urgent: true }, onReachable);
    nearby.setFaults('SIM-E1', { outOfRange: true });
    await time.advance(60_000);
    expect(onReachable).not.toHaveBeenCalled();
    nearby.setFaults('SIM-E1', { outOfRange: false });
    await time.advance(5000);
    expect([isDeviceConnected(), onReachable.mock.calls.length]).toEqual([true, 1]);
    unwatch();
    await time.advance(1000);
    expect(isDeviceConnected()).toBe(false);
  });

  it('gives up a restored connection that nobody wants', async () => {
    const { nearby, time, address, open, isDeviceConnected } = createRadioRig('ios');
    await nearby.open();
    phone.restored.set(address, await time.until(nearby.connect('SIM-E1')));
    await open();
    await time.advance(120_000);
    expect(isDeviceConnected()).toBe(false);
  });
});

describe.each(['android', 'ios'] as const)('the engine over the adapter on %s', (os) => {
  function setUp(role: 'patient' | 'caregiver') {
    const rig = createRadioRig(os, { largestMtu: 23 });
    const ports = {
      clock: rig.time.clock,
      random: createDice(2),
      storage: createMemoryStorage(),
      radio: rig.radio,
      backend: offlineBackend,
      channel: offlineChannel,
      notifier: unwatchedNotifier,
      sound: unheardSound,
    };
    return { ...rig, ports, user: userOf(role) };
  }

  it.each([
    ['caregiver', createCaregiverEngine],
    ['patient', createPatientEngine],
  ] as const)('makes no manager and no prompt for a %s without devices', async (role, start) => {
    const { ports, user, time } = setUp(role);
    const engine = start(ports, user);
    engine.wake();
    await time.advance(600_000);
    engine.stop();
    expect([phone.managersMade, phone.prompts]).toEqual([0, []]);
  });

  it('S4: after sign-out nothing is connected, scanned for or sought', async () => {
    const { ports, user, time, nearby, radio, address } = setUp('patient');
    nearby.add(createSimulatedSensor({ serial: 'SIM-S1', clock: ports.clock }));
    const engine = createPatientEngine(ports, user);
    engine.pairing.scan();
    await time.advance(1000);
    const [sensor] = engine.pairing.state.getState().found;
    expect(await time.until(engine.pairing.pair(sensor!))).toMatchObject({ ok: true });
    void radio.connect(address);
    engine.stop();
    await time.advance(60_000);
    expect([phone.manager!.connections.size, phone.manager!.isScanning]).toEqual([0, false]);
    const { connectAttempts } = nearby.counts;
    nearby.setBluetooth('off');
    nearby.setBluetooth('ready');
    await time.advance(600_000);
    expect([nearby.counts.connectAttempts, radio.state.getState()]).toEqual([
      connectAttempts,
      'closed',
    ]);
  });

  it('pairs all three devices and delivers a bolus in 20-byte frames, across a lost link', async () => {
    const { ports, user, time, nearby } = setUp('patient');
    const { clock, random } = ports;
    const patch = createSimulatedPatch({ serial: 'SIM-P1', clock, random });
    const sensor = createSimulatedSensor({ serial: 'SIM-S1', clock });
    const meter = createSimulatedMeter({ serial: 'SIM-M1', clock });
    [patch, sensor, meter].forEach(nearby.add);
    const { pairing, settings, calculator, pump, glucose } = createPatientEngine(ports, user);
    settings.saveTherapy(EXAMPLE_THERAPY);
    const stopScan = pairing.scan();
    await time.advance(1000);
    for (const kind of ['patch', 'sensor', 'meter'] satisfies DeviceKind[]) {
      const found = pairing.state.getState().found.find((device) => device.kind === kind)!;
      expect(await time.until(pairing.pair(found))).toMatchObject({ ok: true });
    }
    stopScan();
    meter.send(220);
    await time.advance(1000);
    sensor.send(230);
    await time.advance(5000);
    expect(glucose.latest('meter')?.reading.valueMgdl).toBe(220);

    const review = calculator.review({ carbs: '60' }, '7');
    if (!review.ok) throw new Error(JSON.stringify(review.errors));
    expect(review.value.proposal.suggestedU).toBe(7);
    expect(calculator.send(review.value, 1)).toMatchObject({ ok: true });
    await time.advance(30_000);
    nearby.setFaults('SIM-P1', { outOfRange: true });
    await time.advance(60_000);
    nearby.setFaults('SIM-P1', { outOfRange: false });
    await time.advance(300_000);

    expect(pump.state.getState().boluses).toMatchObject([
      { bolus: { state: 'completed', deliveredU: 7 } },
    ]);
    expect(patch.panel.getState()).toMatchObject({ bolusU: 7, bolusCommands: 1 });
  });
});
