import { BackendError, SECOND_MS, toWire, type Share } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { createPatient, minutes } from './household';

const SHARE: Share = {
  id: 'share',
  patientId: 'patient',
  caregiverId: 'caregiver',
  caregiverName: 'Test caregiver',
  inviteEmail: 'caregiver@example.com',
  code: '012345',
  expiresAt: '2027-01-08T12:00:00.000Z',
  state: 'active',
  reachable: true,
};

describe('publishing', () => {
  test('A9: an alarm, its acknowledgement and its end are each published', async () => {
    const phone = await createPatient();
    await phone.readNow(50);
    phone.answer('glucose_very_low');
    await phone.time.advance(minutes(1));
    await phone.readNow(100);
    const versions = phone.published.map(({ revision, data }) => [
      revision,
      Boolean(data.acknowledgedAt),
      Boolean(data.endedAt),
    ]);
    expect(versions).toEqual([
      [1, false, false],
      [2, true, false],
      [3, true, true],
    ]);
    expect(phone.records()).toMatchObject([{ synced: true }]);
  });

  test('A9: each reading of a stretch is a new version of one record, sent with its age', async () => {
    const phone = await createPatient();
    await phone.read([310, 320, 330, 100]);
    expect(phone.published.map(({ data }) => data.valueMgdl)).toEqual([310, 320, 330, 330]);
    expect(phone.published.map(({ ageMs }) => ageMs)).toEqual([0, 5, 10, 15].map(minutes));
    expect(phone.records()).toMatchObject([{ synced: true, revision: 4 }]);
  });

  test('A9: the queue outlives a restart, and a warning that holds goes first', async () => {
    const phone = await createPatient();
    phone.deliver({ kind: 'shares', shares: [SHARE] });
    phone.online = false;
    await phone.read([260, 100, 50, 100, 65, 45], 1);
    phone.restart();
    await phone.time.advance(minutes(3));
    expect(phone.state().takeover?.relay?.stage).toBe('waiting');
    phone.online = true;
    phone.deliver({ kind: 'link', link: 'socket' });
    await phone.time.advance(0);
    const sent = phone.published.map(({ data }) => `${data.level} ${data.valueMgdl}`);
    expect(sent).toEqual(['warning 45', 'caution 45', 'caution 260', 'warning 50']);
    expect(phone.state().takeover?.relay?.stage).toBe('sent');
  });

  test('A9: neither a refused alarm nor a hanging request holds back the next', async () => {
    const phone = await createPatient();
    phone.onPublish = ({ data }) => {
      if (data.valueMgdl === 310) throw new BackendError('refused', 'No');
      return data.valueMgdl === 311 ? new Promise(() => {}) : undefined;
    };
    await phone.read([310, 311, 50], 1);
    expect(phone.published.map(({ data }) => data.valueMgdl)).toEqual([50]);
  });

  test('the installation keeps one token, and registers it once the server is back', async () => {
    const phone = await createPatient({ sensor: false });
    phone.online = false;
    phone.restart();
    await phone.time.advance(minutes(1));
    phone.online = true;
    await phone.time.advance(minutes(1));
    expect(phone.tokens).toEqual([expect.stringMatching(/^\w{20}$/), phone.tokens[0]]);
  });

  test('A8: a new sign-in registers again, which has the server watch this phone', async () => {
    const phone = await createPatient({ sensor: false });
    let endSignIn = () => {};
    phone.backend.onSignInEnded = (listener) => ((endSignIn = listener), () => {});
    phone.restart();
    await phone.time.advance(minutes(1));
    phone.tokens.length = 0;
    endSignIn();
    phone.deliver({ kind: 'link', link: 'socket' });
    expect(phone.tokens).toHaveLength(1);
  });

  test('A11: "reached" and "seen" come from the server alone, and do not silence the patient', async () => {
    const phone = await createPatient();
    phone.deliver({ kind: 'shares', shares: [SHARE] });
    await phone.readNow(50);
    const record = phone.published[0]!;
    const echo = (change: object) =>
      phone.deliver({
        kind: 'alarm',
        patientId: 'patient',
        record: { ...record, data: { ...record.data, ...change } },
      });
    expect(phone.state().takeover?.relay).toEqual({ stage: 'sent', names: [] });
    echo({ receivedBy: ['caregiver'] });
    expect(phone.state().takeover?.relay).toEqual({ stage: 'reached', names: ['Test caregiver'] });
    echo({ receivedBy: ['caregiver'], seenBy: ['caregiver'] });
    expect(phone.state().takeover?.relay?.stage).toBe('seen');
    await phone.time.advance(minutes(5));
    expect(phone.sounds()).toHaveLength(2);
  });

  test('alarms restored on a new phone do not sound, then or after a restart', async () => {
    const old = await createPatient();
    await old.readNow(50);
    const history = old.engine.records.between(['alarm', 'glucose'], 0, Infinity).map(toWire);
    const phone = await createPatient({ sensor: false });
    phone.engine.records.merge(history);
    phone.deliver({ kind: 'alarm', patientId: 'patient', record: old.published[0]! });
    phone.restart();
    await phone.time.advance(minutes(10));
    expect(phone.codes()).toEqual(['glucose_very_low']);
    expect([phone.notifications.log, phone.published]).toEqual([[], []]);
  });
});

describe('failing storage', () => {
  test('S7: an alarm sounds, repeats and is published, and is saved once there is room', async () => {
    const phone = await createPatient();
    phone.storageFails = true;
    await phone.read([50], 6);
    expect(phone.sounds()).toHaveLength(2);
    phone.answer('glucose_very_low');
    await phone.time.advance(SECOND_MS);
    expect(phone.records()).toEqual([]);
    phone.storageFails = false;
    await phone.readNow(100);
    expect(phone.published.map(({ revision }) => revision)).toEqual([1, 2, 3]);
    expect(phone.records()).toMatchObject([{ revision: 3, synced: true }]);
  });

  test('the app can die at any write after saving a low, and the low still alarms', async () => {
    let deaths = 0;
    for (let fatal = 1; deaths === fatal - 1; fatal += 1) {
      const phone = await createPatient();
      await phone.read([50, 50], 1);
      await phone.read([100], 1);
      phone.answer('glucose_very_low');
      let writes = 0;
      phone.afterWrite = () => void (++writes === fatal && phone.kill());
      await phone.readNow(45);
      if (!phone.isAlive()) deaths += 1;
      phone.afterWrite = () => {};
      phone.restart();
      await phone.time.advance(minutes(1));
      expect(phone.records().map(({ data }) => data.count)).toEqual([2, 1]);
      expect(phone.published.some(({ data }) => data.valueMgdl === 45)).toBe(true);
      expect(phone.sounds().at(-1)?.body).toContain('45 mg/dL');
      expect(phone.state().takeover?.alarm.valueMgdl).toBe(45);
      expect(phone.state().stopUse).toHaveLength(1);
    }
    expect(deaths).toBeGreaterThanOrEqual(5);
  });

  test('a warning whose record was saved, but not the list, rings again after a restart', async () => {
    const phone = await createPatient({ patch: true });
    await phone.read([100], 1);
    const before = [...phone.stored].filter(([key]) => key.includes('alarms.'));
    phone.world.patch.occlude();
    await phone.read([50], 1);
    for (const key of phone.stored.keys()) if (key.includes('alarms.')) phone.stored.delete(key);
    for (const [key, value] of before) phone.stored.set(key, value);
    phone.restart();
    await phone.time.advance(minutes(1));
    expect(phone.records()).toHaveLength(2);
    expect(phone.state()).toMatchObject({ unanswered: 2, takeover: { active: true } });
  });

  test('A4: a low whose record was saved, but nothing else, keeps its episode and its quiet', async () => {
    const phone = await createPatient();
    await phone.read([100], 1);
    const before = [...phone.stored].filter(([key]) => key.includes('alarms.'));
    phone.online = false;
    await phone.read([69], 1);
    for (const key of phone.stored.keys()) if (key.includes('alarms.')) phone.stored.delete(key);
    for (const [key, value] of before) phone.stored.set(key, value);
    phone.restart();
    phone.answer('glucose_low');
    const heard = phone.sounds().length;
    await phone.read([70, 69]);
    expect([phone.codes(), phone.sounds().length]).toEqual([['glucose_low', 'glucose_low'], heard]);
  });

  test('S6: an unanswered warning outlives damage to everything the alarms keep', async () => {
    const phone = await createPatient();
    await phone.readNow(50);
    const keys = [...phone.stored.keys()].filter((key) => key.includes('alarms.'));
    expect(keys.join()).toMatch(/alarms\.open/);
    for (const key of keys) phone.stored.set(key, '{"lines":');
    phone.restart();
    await phone.time.advance(minutes(1));
    expect(phone.records()).toHaveLength(1);
    expect(phone.state().takeover?.alarm.valueMgdl).toBe(50);
  });
});

test('A11: nobody shows as reachable while the server is silent, or after a restart', async () => {
  const phone = await createPatient({ sensor: false });
  const sharing = () => phone.engine.sharing.state.getState();
  const unknown = { current: false, shares: [{ ...SHARE, reachable: undefined }] };
  phone.deliver({ kind: 'link', link: 'socket' });
  phone.deliver({ kind: 'shares', shares: [SHARE] });
  expect(sharing()).toMatchObject({ current: true, shares: [SHARE] });
  phone.deliver({ kind: 'link', link: 'down' });
  expect(sharing()).toMatchObject(unknown);
  phone.deliver({ kind: 'shares', shares: [SHARE] });
  phone.restart();
  expect(sharing()).toMatchObject(unknown);
});

test('S1: an invitation goes to the address without its case or spaces', async () => {
  const phone = await createPatient({ sensor: false });
  const { sharing } = phone.engine;
  phone.backend.invite = async (inviteEmail) => ({ ...SHARE, inviteEmail, state: 'invited' });
  expect(await sharing.invite('caregiver@')).toMatchObject({ ok: false });
  await sharing.invite(' Caregiver@Example.com ');
  expect(sharing.state.getState().shares).toMatchObject([{ inviteEmail: SHARE.inviteEmail }]);
});

test('S2: offline, the patient is told that revoking has not taken effect', async () => {
  const phone = await createPatient({ sensor: false });
  const { sharing } = phone.engine;
  phone.deliver({ kind: 'shares', shares: [SHARE] });
  const message = expect.stringContaining('not taken effect');
  expect(await sharing.revoke(SHARE.id)).toEqual({ ok: false, message });
  expect(sharing.state.getState().shares).toMatchObject([{ state: 'active' }]);
  phone.backend.revoke = async () => {};
  expect(await sharing.revoke(SHARE.id)).toMatchObject({ ok: true });
  expect(sharing.state.getState().shares).toMatchObject([{ state: 'revoked' }]);
});
