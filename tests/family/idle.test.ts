import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { DAY_MS, HOUR_MS } from '@companion/core';
import { expect, it, onTestFinished } from 'vitest';
import { useServer } from '../../Server/test/harness';
import { createFamily } from './family';

const server = useServer({ timing: { heartbeatMs: 10 } });

it('an idle phone with a patch, a program and a sensor makes under 700 requests a day', async ({
  annotate,
}) => {
  const family = createFamily(server.url);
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
  await family.advance(DAY_MS);
  await annotate(`${requests} requests`);
  expect(phone.engine.sync.state.getState()).toMatchObject({ offline: false });
  expect(requests).toBeGreaterThan(288);
  expect(requests).toBeLessThan(700);
});
