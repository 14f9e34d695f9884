import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from '@companion/core';
import { expect, it, onTestFinished } from 'vitest';
import { useServer } from '../../Server/test/harness';
import { value } from '../../Simulator/test/pump/bench';
import { createFamily, QUICK_SERVER } from './family';

const server = useServer(QUICK_SERVER);

async function sharing(serverSkewMs = 0) {
  const family = createFamily(server.url);
  family.setServerSkew(serverSkewMs);
  return { ...family, ...(await family.start()) };
}

it('C4: an injection keeps its age and its date when a fast phone is put right beside a slow server', async () => {
  const { a, advance } = await sharing(-3 * HOUR_MS);
  await a.pairPatch();
  a.time.phone.skewMs = 6 * MINUTE_MS;
  const atMs = a.bench.nowMs();
  const id = value(a.engine.log.saveInjection({ dose: '6', atMs }));
  await advance(10 * MINUTE_MS);
  a.time.phone.skewMs = 0;
  await a.bench.sync();
  await advance(2 * MINUTE_MS);
  expect(a.bench.propose({ carbs: '60' }).suggestedU).toBe(0.3);
  expect(a.engine.records.find('injection', id)?.data.takenAt).toBe(toIso(atMs));
  expect(a.engine.sync.state.getState().clockIsWrong).toBe(true);
});

it('T4: an injection from a second phone that was offline and 3 hours slow counts by its true age', async () => {
  const { a, signIn, advance, within } = await sharing();
  await a.pairPatch();
  const b = await signIn(a);
  b.setOnline(false);
  b.time.phone.skewMs = -3 * HOUR_MS;
  value(b.engine.log.saveInjection({ dose: '6', atMs: b.bench.nowMs() }));
  await advance(4 * MINUTE_MS);
  b.time.phone.skewMs = 0;
  b.setOnline(true);
  await within(30, () => expect(a.engine.pump.insulinOnBoard().activeU).toBeCloseTo(5.9, 1));
});

it('T3: a bolus keeps its time on the server through a sleep, a kill and two settings of the clock', async () => {
  const { a, signIn, advance } = await sharing();
  await a.pairPatch();
  a.sleep();
  await advance(HOUR_MS);
  a.wake();
  await advance(MINUTE_MS);
  await a.bench.give('4');
  const given = a.bench.stored('bolus');
  expect(given).toMatchObject([{ deliveredU: 4 }]);

  a.kill();
  a.time.phone.skewMs = HOUR_MS;
  a.restart();
  await advance(MINUTE_MS);
  a.time.phone.skewMs = 0;
  await advance(5 * MINUTE_MS);
  expect((await signIn(a)).bench.stored('bolus')).toEqual(given);
  expect(a.engine.pump.insulinOnBoard().activeU).toBeCloseTo(3.9, 1);
});

it('S11: a phone dated 1970 that reads 48 sounds the caregiver’s siren', async () => {
  const { a, caregiver, clock, within } = await sharing();
  a.time.phone.skewMs = -clock.wallMs();
  await a.pairSensor(48);
  await within(10, () => expect(caregiver.speaker.isSirenOn()).toBe(true));
});

it('T3: with the server 5 hours slow, the caregiver sees 6 U and a fresh reading', async () => {
  const { a, followed, within } = await sharing(-5 * HOUR_MS);
  await a.pairSensor();
  value(a.engine.log.saveInjection({ dose: '6', atMs: a.bench.nowMs() }));
  await within(5, () => expect(followed()?.activeU).toBeCloseTo(6, 1));
  expect(followed()?.glucose?.ageMs).toBeLessThan(MINUTE_MS);
});

it.each(['patient', 'caregiver', 'server'] as const)(
  'A6: nothing sounds when the clock of the %s goes forward an hour between two readings',
  async (whose) => {
    const { a, caregiver, setServerSkew, advance, within } = await sharing();
    await a.pairSensor();
    await advance(7 * MINUTE_MS);
    caregiver.speaker.log.length = 0;
    if (whose === 'server') setServerSkew(HOUR_MS);
    else (whose === 'patient' ? a : caregiver).time.phone.skewMs = HOUR_MS;
    for (let minute = 0; minute < 10; minute++) {
      await advance(MINUTE_MS);
      await within(1, () => expect([...a.sounds(), ...caregiver.sounds()]).toEqual([]));
    }
  },
);

it.each([200, 302, 401])(
  'T3: a Wi-Fi sign-in page that answers %i with a wrong date means offline, and nothing more',
  async (status) => {
    const { a, followed, advance, within } = await sharing();
    const hotel = createServer((_, reply) => {
      reply.writeHead(status, { date: new Date(Date.now() + 5 * HOUR_MS).toUTCString() });
      reply.end('<h1>Welcome</h1>');
    });
    await once(hotel.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void hotel.close().closeAllConnections());
    await a.pairSensor();
    value(a.engine.log.saveInjection({ dose: '6', atMs: a.bench.nowMs() }));
    await advance(SECOND_MS);

    a.internet.url = `http://127.0.0.1:${(hotel.address() as AddressInfo).port}`;
    a.restart();
    await advance(4 * MINUTE_MS);
    expect(a.engine.sync.state.getState()).toMatchObject({
      offline: true,
      clockIsWrong: undefined,
    });
    expect([a.alerts().alerts, a.account().state.getState().signIn]).toEqual([[], 'valid']);
    a.internet.url = server.url;
    a.restart();
    await within(5, () => expect(followed()?.activeU).toBeCloseTo(5.9, 1));
  },
);
