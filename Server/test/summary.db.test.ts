import { HOUR_MS, MINUTE_MS, toIso } from '@companion/core';
import { describe, expect, it } from 'vitest';
import {
  link,
  loginAgain,
  PASSWORD,
  register,
  registerPair,
  watch,
  type Client,
} from '../../tests/support/client';
import {
  alarm,
  bolus,
  patch,
  reading,
  revised,
  sensor,
  sensorStatus,
} from '../../tests/support/records';
import { eventually, ids, later, minutes, useServer } from './harness';

const server = useServer({ accessTokenSeconds: 7200, timing: { sweepMs: 100 } });
const ago = (count: number) => Date.now() - count * MINUTE_MS;

async function summaryFor(caregiver: Client) {
  return (await caregiver.poll()).find((message) => message.kind === 'patients')!.patients[0]!;
}

const claimOf = (installationId: string, number: number, real?: boolean) => ({
  installationId,
  claim: { installationId, number, real },
});

describe('the status', () => {
  it('A10: is not replaced by an older one that was delayed, but is after a restart of the app', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    async function shownAfter(valueMgdl: number, run: number, number: number) {
      await patient.report(sensorStatus(valueMgdl), [], { order: { run, number } });
      return (await summaryFor(caregiver)).status?.glucose?.valueMgdl;
    }
    expect(await shownAfter(50, 7, 3)).toBe(50);
    expect(await shownAfter(95, 7, 2)).toBe(50);
    expect(await shownAfter(55, 7, 4)).toBe(55);
    expect(await shownAfter(60, 5, 1)).toBe(60);
  });

  it('A10: goes to caregivers and viewers, and is never derived from records', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    await patient.push([sensor(), reading(), bolus()]);
    const [watching, viewer] = [await watch(caregiver), await watch(await loginAgain(patient))];
    expect(watching.patients()).toMatchObject([{ email: patient.email, monitoring: 'on' }]);
    expect(watching.patients()?.[0]?.status).toBeUndefined();

    await patient.report({ ...sensorStatus(95), activeU: 6 });
    const told = { activeU: 6, glucose: { valueMgdl: 95 } };
    await eventually(() => expect(watching.patients()?.[0]?.status).toMatchObject(told));
    await eventually(() =>
      expect(viewer.messages.find(({ kind }) => kind === 'status')).toMatchObject({ status: told }),
    );
    expect((await patient.poll()).map(({ kind }) => kind)).toEqual(['shares', 'account']);
  });

  it.each([0, -5, 1])(
    'T3: grows older by the time held on a server that is %i h off',
    async (hours) => {
      const { patient, caregiver } = await registerPair(server.url);
      const offMs = hours * HOUR_MS;
      await later(offMs, () => patient.report(sensorStatus(95, 2 * MINUTE_MS)));
      const { status } = await later(offMs + 10 * MINUTE_MS, () => summaryFor(caregiver));
      expect([minutes(status?.ageMs), minutes(status?.glucose?.ageMs)]).toEqual([10, 12]);
    },
  );

  it('T3: is not given as current after a restart at an earlier date', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    await later(HOUR_MS, () => patient.report(sensorStatus()));
    const { status } = await summaryFor(caregiver);
    expect(status).toMatchObject({ ageUnsure: true, glucose: { isCurrent: false } });
  });

  it('S11: costs only itself if it cannot be read or stored', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    await patient.report({ activeU: 1 });
    const withNul = { patch: { serial: 'P\0', connected: true, ageMs: 0 } };
    for (const status of [{ activeU: -1 }, withNul, { activeU: 2, padding: 'x'.repeat(40_000) }]) {
      const low = alarm();
      expect((await patient.report(status, [low])).accepted).toEqual([low.id]);
    }
    expect((await summaryFor(caregiver)).status?.activeU).toBe(1);
  });
});

describe('claims', () => {
  it('D15: keeps the highest, in any order, and takes a status only from its holder', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const other = await loginAgain(patient);
    const own = await watch(patient);
    const { claim } = claimOf('b', 2);
    await patient.report({ activeU: 1 }, [], claimOf('a', 1));
    expect((await other.report({ activeU: 2 }, [], claimOf('b', 2))).claim).toEqual(claim);
    await eventually(() =>
      expect(own.messages.findLast((message) => message.kind === 'account')?.claim).toEqual(claim),
    );
    for (const phone of [claimOf('a', 1), claimOf('a', 2), { installationId: 'a', claim }]) {
      expect((await patient.report({ activeU: 3 }, [], phone)).claim).toEqual(claim);
    }
    expect((await summaryFor(caregiver)).status?.activeU).toBe(2);
  });

  it('D15: learns from any phone of a claim that it had lost', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const { claim } = claimOf('b', 2);
    await patient.report(sensorStatus(), [], claimOf('a', 1));
    expect((await patient.report({}, [], { installationId: 'a', claim })).claim).toEqual(claim);
    await loginAgain(patient);
    await patient.logout();
    expect((await summaryFor(caregiver)).monitoring).toBe('on');
  });

  it('S9: gives the role to no simulated device once a real one has it', async () => {
    const patient = await register(server.url, 'patient');
    await patient.report({}, [], claimOf('browser', 5));
    await patient.report({}, [], claimOf('phone', 1, true));
    const { claim } = await patient.report({}, [], claimOf('browser', 6));
    expect(claim?.installationId).toBe('phone');
  });
});

describe('a caregiver’s summary', () => {
  it('A8: tells of a removed sensor and of a sign-out, with its age', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const watching = await watch(caregiver);
    const expectMonitoring = (state: string) =>
      eventually(() => expect(watching.patients()?.[0]?.monitoring).toBe(state));
    await patient.report({ hasSensor: false });
    await expectMonitoring('noSensor');
    await patient.report(sensorStatus());
    await expectMonitoring('on');
    await patient.logout();
    await expectMonitoring('signedOut');
    const summary = await later(HOUR_MS, () => summaryFor(caregiver));
    expect([minutes(summary.signedOutAgeMs), summary.signInEndedBy]).toEqual([60, undefined]);
    await (await loginAgain(patient)).report(sensorStatus());
    await expectMonitoring('on');
  });

  it('A8: says that a password was changed, whatever the other phone does next', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const { claim } = await patient.report(sensorStatus());
    const viewer = await loginAgain(patient);
    const change = { password: PASSWORD, newPassword: 'another password' };
    await viewer.send('POST', '/account/password', change);
    await viewer.send('PUT', '/alerts/push-token', { token: 'installation' });
    await viewer.report({}, [reading()], { installationId: 'viewer', claim });
    await viewer.logout();
    const ended = { monitoring: 'signedOut', signInEndedBy: 'passwordChange' };
    expect(await summaryFor(caregiver)).toMatchObject(ended);
  });

  it('A14: shows a pause to the patient and every caregiver, and still relays alarms', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const other = await register(server.url, 'caregiver');
    const pause = async (who: Client, leftMs: number) =>
      (await who.send('PUT', `/patients/${patient.id}/pause`, { leftMs })).status;
    expect([await pause(other, HOUR_MS), await pause(caregiver, 13 * HOUR_MS)]).toEqual([403, 400]);
    await link(patient, other);
    const [own, paused, watching] = await Promise.all([
      watch(patient),
      watch(caregiver),
      watch(other),
    ]);
    const expectLeft = (left?: number) =>
      eventually(() => {
        const share = own.shares()?.find(({ caregiverId }) => caregiverId === caregiver.id);
        const shown = watching
          .patients()?.[0]
          ?.pauses?.find(({ userId }) => userId === caregiver.id);
        expect([minutes(share?.pauseLeftMs), minutes(shown?.leftMs)]).toEqual([left, left]);
      });

    await pause(caregiver, 4 * HOUR_MS);
    await expectLeft(240);
    const high = alarm(Date.now(), { code: 'glucose_high', level: 'caution' });
    await patient.publish(high);
    await eventually(() => expect(paused.alarmIds()).toEqual([high.id]));
    await pause(caregiver, 0);
    await expectLeft(undefined);
    await pause(caregiver, HOUR_MS);
    await expectLeft(60);
    await later(61 * MINUTE_MS, () => expectLeft(undefined));
  });

  it('S2: tells of a revocation at the next sign-in, until that is confirmed', async () => {
    const { patient, caregiver, share } = await registerPair(server.url);
    await caregiver.logout();
    await patient.send('DELETE', `/shares/${share.id}`);
    const again = await loginAgain(caregiver);
    const ended = [{ shareId: share.id, userId: patient.id, reason: 'revoked' }];
    for (let round = 0; round < 2; round++) {
      expect((await again.poll())[0]).toMatchObject({ kind: 'endedShares', ended });
    }
    await again.send('POST', '/alerts/received', { receipts: [], endedShareIds: [share.id] });
    expect((await again.poll())[0]?.kind).toBe('patients');

    await patient.send('DELETE', `/shares/${(await link(patient, again)).id}`);
    await link(patient, again);
    expect((await again.poll())[0]?.kind).toBe('patients');
  });
});

it('S9: refuses simulated records once a device is real, and earlier ones count for nothing', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const simulated = { simulated: true };
  const earlier = [
    reading(ago(1), simulated),
    bolus(ago(1), simulated),
    alarm(ago(1), simulated),
    patch(ago(1)),
  ];
  await patient.report({ ...sensorStatus(), ...simulated }, earlier);
  await patient.push([patch(ago(5), { serial: 'P-1', state: 'removed' })]);

  const next = [reading(Date.now(), simulated), bolus(Date.now(), simulated), patch()];
  const reply = await patient.push([...next, ...earlier]);
  expect(reply.rejected).toMatchObject(next.map(({ id }) => ({ id, code: 'simulated' })));
  expect(reply.accepted).toEqual(ids(earlier));
  await expect(patient.publish(alarm(Date.now(), simulated))).rejects.toThrow('400');

  const { realAccount, status } = await summaryFor(caregiver);
  expect([realAccount, status]).toEqual([true, undefined]);
  expect((await caregiver.poll()).map(({ kind }) => kind)).not.toContain('alarms');
});

it('B6: lets a new phone close the old one’s patch and alarm, for good', async () => {
  const patient = await register(server.url, 'patient');
  const [worn, blocked] = [patch(ago(60)), alarm(ago(5), { code: 'occlusion' })];
  await patient.push([worn, blocked]);
  const endedAt = toIso(Date.now());
  const next = patch();
  const closed = [revised(worn, { state: 'removed' }), revised(blocked, { endedAt }), next];
  await (await loginAgain(patient)).push(closed);

  await patient.push([worn, blocked].map((record) => ({ ...record, revision: 9 })));
  const held = new Map((await patient.pull()).records.map(({ id, data }) => [id, data]));
  expect([held.get(worn.id), held.get(blocked.id)]).toMatchObject([
    { state: 'removed' },
    { endedAt },
  ]);
});
