import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { createSimulatedMeter, createSimulatedSensor } from '../../src';
import { advertisementOf } from '../../src/testing';
import { benchFor, paired, secondPhone, unpaired, value, type Bench } from '../pump/bench';

const roles = (...phones: Bench[]) =>
  phones.map(({ rig }) => rig.engine.dosingPhone.state.getState().role);

async function pair({ rig }: Bench, kind: 'sensor' | 'meter', serial: string) {
  const create = kind === 'sensor' ? createSimulatedSensor : createSimulatedMeter;
  const device = create({ serial, clock: rig.time.clock });
  rig.radio.add(device);
  await rig.radio.open();
  value(await rig.time.until(rig.engine.glucose.pair(kind, advertisementOf(device))));
}

async function connect(...phones: Bench[]) {
  for (const phone of phones) {
    phone.rig.network.setOnline(true);
    await phone.wait(SECOND_MS);
  }
}

async function twoPhones() {
  const a = await paired({ online: true });
  return [a, await secondPhone(a)] as const;
}

describe('D15', () => {
  it('the first reading claims the role, and a pairing takes it from that phone', async () => {
    const a = unpaired({ online: true });
    const b = await secondPhone(a);
    expect(roles(a, b)).toEqual(['unclaimed', 'unclaimed']);
    a.rig.engine.glucose.enterManual('120');
    await a.wait(SECOND_MS);
    expect(roles(a, b)).toEqual(['dosing', 'viewer']);
    await pair(b, 'sensor', 'SIM-S1');
    await a.wait(SECOND_MS);
    expect(roles(a, b)).toEqual(['viewer', 'dosing']);
  });

  it('neither a meter nor a reading on a phone that has not synced takes it from a patch', async () => {
    const a = await paired({ online: true });
    const b = benchFor(a.rig.addPhone({ online: false }));
    await pair(b, 'meter', 'SIM-M1');
    b.rig.engine.glucose.enterManual('120');
    await connect(b);
    expect(roles(a, b)).toEqual(['dosing', 'former']);
  });

  it('a spare phone takes it at once and for good, after being offline through many patch changes', async () => {
    const [a, b] = await twoPhones();
    b.rig.network.setOnline(false);
    for (let change = 0; change < 4; change++) await a.remove().then(() => a.pair());
    b.rig.time.phone.skewMs = -100 * HOUR_MS;
    await pair(b, 'sensor', 'SIM-S1');
    b.rig.restart();
    expect(roles(a, b)).toEqual(['dosing', 'dosing']);
    await connect(b);
    a.rig.restart();
    expect(roles(a, b)).toEqual(['former', 'dosing']);
    await a.remove();
    expect(roles(a, b)).toEqual(['viewer', 'dosing']);
  });

  it('a pairing claims it even if the app dies before the claim is saved', async () => {
    const [a, b] = await twoPhones();
    b.rig.hooks.onWrite = (_, key) => key.endsWith('/dosingPhone') && b.rig.kill();
    await expect(pair(b, 'sensor', 'SIM-S1')).rejects.toThrow('Still waiting');
    b.rig.hooks.onWrite = undefined;
    b.rig.restart();
    await b.wait(SECOND_MS);
    expect(roles(a, b)).toEqual(['former', 'dosing']);
  });

  it.each(['dosingPhone', 'alarms.installation'])(
    'damage to the slot %s does not move it',
    async (slot) => {
      const [a, b] = await twoPhones();
      for (const phone of [a, b]) phone.damage({ [slot]: '{' });
      await a.wait(SECOND_MS);
      expect(roles(a, b)).toEqual(['dosing', 'viewer']);
    },
  );

  it('S9: an offline browser that pairs the simulator does not take it from a real sensor', async () => {
    const [browser, phone] = await twoPhones();
    browser.rig.network.setOnline(false);
    await pair(phone, 'sensor', 'REAL-1');
    const late = benchFor(phone.rig.addPhone({ online: false }));
    late.rig.engine.records.putMany(
      [1, 2, 3, 4].map((n) => ({
        ...browser.rig.engine.records.all('device')[0]!,
        id: `old-${n}`,
      })),
    );
    await pair(late, 'sensor', 'SIM-S1');
    await connect(browser, late);
    expect(roles(phone)).toEqual(['dosing']);
  });

  it('at upgrade the holder of the newer patch wins, though the old phone never heard of it', async () => {
    const a = await paired();
    const b = benchFor(a.rig.addPhone({ online: false, restore: false }));
    b.rig.engine.records.merge(a.rig.engine.records.all('device'));
    await b.wait(MINUTE_MS);
    await b.remove().then(() => b.pair());
    for (const { rig } of [a, b]) {
      rig.stored.delete('user/patient/slot/dosingPhone');
      rig.restart();
    }
    await connect(b, a);
    expect(roles(a, b)).toEqual(['former', 'dosing']);
  });
});

it.each(['phone', 'server'])(
  'T3: says that a clock is wrong while the %s’s is over 5 minutes off',
  async (whose) => {
    const { rig, wait, sync } = unpaired({ online: true });
    for (const [minutes, isWrong] of [
      [4, undefined],
      [6, true],
      [-6, true],
      [0, undefined],
    ] as const) {
      (whose === 'phone' ? rig.time.phone : rig.server).skewMs = minutes * MINUTE_MS;
      await (whose === 'phone' ? wait(MINUTE_MS + SECOND_MS) : sync());
      expect(rig.engine.sync.state.getState().clockIsWrong).toBe(isWrong);
    }
  },
);
