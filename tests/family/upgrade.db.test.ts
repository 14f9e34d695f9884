import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '@companion/core';
import { expect, it } from 'vitest';
import { value } from '../../Simulator/test/pump/bench';
import fixture from '../fixtures/two-phones-2.json';
import { PASSWORD } from '../support/client';
import { serverFrom } from '../support/dump';
import { onThisDatabase } from '../support/server';
import { createFamily, QUICK_SERVER } from './family';

const DUMP = readFileSync(new URL('../fixtures/two-phones-2.sql', import.meta.url), 'utf8');

it.each(
  onThisDatabase([['withSensor', 'withPatch'] as const, ['withPatch', 'withSensor'] as const]),
)(
  'D15: of two 0.2.0 phones on a 0.2.0 database, the one with the patch doses (%s upgrades first)',
  async (...order) => {
    const url = await serverFrom(DUMP, QUICK_SERVER);
    const family = createFamily(url, { startMs: fixture.savedAtMs + MINUTE_MS });
    const caregiver = family.addPhone<'caregiver'>();
    const credentials = { email: fixture.caregiverEmail, password: PASSWORD };
    value(await family.until(caregiver.account().signIn(credentials)));
    const { care } = caregiver.engine;
    const statuses = () => care.state.getState().patients.map(({ id }) => care.statusOf(id));
    await family.within(5, () => expect(statuses()).toEqual([undefined]));

    const roles: Record<string, () => string> = {};
    for (const name of order) {
      roles[name] = family.addPhone<'patient'>(fixture[name]).role;
      await family.advance(MINUTE_MS);
    }
    await family.within(5, () => {
      expect([roles.withPatch!(), roles.withSensor!()]).toEqual(['dosing', 'former']);
      expect(statuses()).toMatchObject([{ basalUph: 1 }]);
    });
  },
);
