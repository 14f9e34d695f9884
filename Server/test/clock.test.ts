import { syncBuiltinESMExports } from 'node:module';
import os from 'node:os';
import { HOUR_MS, SECOND_MS } from '@companion/core';
import { expect, it, vi } from 'vitest';
import { heldMs, serverMs } from '../src/config/clock.config';
import { minutes, withDateMoved } from './harness';

it('T3: counts an hour for which the machine slept, and not one by which its date was set', async () => {
  const startMs = serverMs();
  const anHourOn = () => withDateMoved(HOUR_MS, async () => minutes(heldMs(startMs)));
  expect([await anHourOn(), minutes(heldMs(startMs))]).toEqual([0, 0]);

  const wokenS = os.uptime() + HOUR_MS / SECOND_MS;
  const uptime = vi.spyOn(os, 'uptime').mockReturnValue(wokenS);
  syncBuiltinESMExports();
  const afterSleep = await anHourOn();
  uptime.mockRestore();
  syncBuiltinESMExports();
  expect([afterSleep, minutes(heldMs(startMs))]).toEqual([60, 0]);
});
