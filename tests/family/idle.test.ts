import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { HOUR_MS } from '@companion/core';
import { expect, it, onTestFinished } from 'vitest';
import { useServer } from '../../Server/test/harness';
import { createFamily } from './family';

const server = useServer({ timing: { heartbeatMs: 10 } });
/** Its requests repeat each hour. */
const HOURS = Number(process.env.IDLE_HOURS ?? 4);

it('an idle phone with a patch, a program and a sensor makes under 700 requests a day', async ({
  annotate,
}) => {
  // Word of an upload that came only with the next one would cost a pull.
  const family = createFamily(server.url, { waitsForMark: true });
  const phone = await family.signUp('patient');
  phone.bench.settings({});
  await phone.pairPatch();
  await family.advance(HOUR_MS / 7);
  await phone.pairSensor();
  await family.advance(HOUR_MS);

  let requests = 0;
  const count = () => void requests++;
  subscribe('http.server.request.start', count);
  onTestFinished(() => void unsubscribe('http.server.request.start', count));
  await family.advance(HOURS * HOUR_MS);
  const perDay = (requests * 24) / HOURS;
  await annotate(`${perDay} requests a day`);
  expect(phone.engine.sync.state.getState()).toMatchObject({ offline: false });
  expect(perDay).toBeGreaterThan(288);
  expect(perDay).toBeLessThan(700);
});
