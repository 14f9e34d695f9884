import { HOUR_MS, MINUTE_MS, toIso } from '@companion/core';
import { expect, it } from 'vitest';
import { createSimulatedSensor } from '../../src';
import { advertisementOf, type Rig } from '../../src/testing';
import { createWornRig, wearing } from './worn';

function pairSensor(rig: Rig, serial: string) {
  const sensor = createSimulatedSensor({ serial, clock: rig.time.clock });
  rig.radio.add(sensor);
  const pairing = rig.radio
    .open()
    .then(() => rig.engine.pairing.pair({ ...advertisementOf(sensor), kind: 'sensor' }));
  return rig.time.until(pairing);
}

it('S9: once the account is real, simulated readings count for nothing and their sensor goes', async () => {
  const { rig, send, time, heard, restart, alarmCodes } = await wearing('sensor');
  rig.engine.glucose.enterManual('140');
  await send(110);
  const pairedAt = toIso(time.clock.wallMs());
  rig.engine.records.put('device', 'real', {
    kind: 'sensor',
    serial: 'A1',
    pairedAt,
    state: 'active',
  });
  await send(111);
  for (const run of [() => undefined, restart]) {
    run();
    const { glucose } = rig.engine;
    expect(glucose.state.getState().latestId).toBe(glucose.latest()?.id);
    expect(glucose.recent()).toMatchObject([{ reading: { valueMgdl: 140 } }]);
    expect(glucose.trace(HOUR_MS)).toMatchObject([{ valueMgdl: 140 }]);
    expect([glucose.latest('sensor'), glucose.state.getState().sensor]).toEqual([
      undefined,
      undefined,
    ]);
  }
  await time.advance(HOUR_MS);
  expect([heard.length, alarmCodes()]).toEqual([2, []]);
  expect(rig.engine.records.find('device', 'real')?.data.state).toBe('active');
});

it('S9: a simulated device cannot pair on a real account, nor before a restore has shown it', async () => {
  const { rig, time } = createWornRig(1, { online: true });
  expect(await pairSensor(rig, 'A1')).toMatchObject({ ok: true });
  await time.advance(MINUTE_MS);
  const browser = rig.addPhone({ online: false });
  expect(await pairSensor(browser, 'SIM-S2')).toMatchObject({
    message: expect.stringContaining('still loading'),
  });
  browser.network.setOnline(true);
  await time.advance(2 * MINUTE_MS);
  expect(await pairSensor(browser, 'SIM-S2')).toMatchObject({
    message: expect.stringContaining('real device'),
  });
  expect(browser.engine.records.all('device')).toMatchObject([
    { data: { serial: 'A1', state: 'active' } },
  ]);
});

it('S9: it can once the restore shows an account that never had a real one', async () => {
  const { rig, time } = createWornRig(1, { online: true });
  const browser = rig.addPhone();
  await time.advance(MINUTE_MS);
  expect(await pairSensor(browser, 'SIM-S2')).toMatchObject({ ok: true });
});
