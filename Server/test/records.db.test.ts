import {
  DAY_MS,
  LIMITS,
  MINUTE_MS,
  recordPageSchema,
  toIso,
  type SyncRecord,
} from '@companion/core';
import { describe, expect, it } from 'vitest';
import { loginAgain, register, registerPair } from '../../tests/support/client';
import { alarm, bolus, carb, reading, revised } from '../../tests/support/records';
import { ids, useServer } from './harness';

const server = useServer();
const newPatient = () => register(server.url, 'patient');
const NOON_MS = Date.UTC(2026, 5, 1, 12);
const AGED = { ageMs: expect.any(Number) };
const readings = (count: number) =>
  Array.from({ length: count }, (_, index) => reading(NOON_MS + index * MINUTE_MS));

describe('push', () => {
  it('takes records as an outside client writes them, and returns them in UTC', async () => {
    const patient = await newPatient();
    const local = '2026-06-01T14:00:00+02:00';
    const { data, ...envelope } = { ...bolus(NOON_MS), id: 'é "quoted" \\u0000 😀' };
    const sentData = { ...data, createdAt: local, carbsG: null, finishedAt: null, userId: 'other' };
    await patient.push([{ ...envelope, updatedAt: local, revision: null, data: sentData }]);
    expect(recordPageSchema.parse(await patient.pull()).records).toEqual([
      { ...envelope, data, ...AGED },
    ]);
    expect((await patient.pull()).records[0]?.data).toEqual(data);
  });

  it('S3: rejects each bad record with its reason, and blocks no other', async () => {
    const patient = await newPatient();
    const [held, good] = [reading(), carb()];
    await patient.push([held]);
    const bad: [unknown, RegExp][] = [
      [carb(NOON_MS, { grams: 301 }), /data\.grams/],
      [alarm(NOON_MS, { message: 'a\0b' }), /NUL/],
      [{ ...carb(), id: 'half \ud83d' }, /surrogate/],
      [{ ...carb(), id: 'x'.repeat(129) }, /^id/],
      [{ ...carb(), id: held.id }, /glucose record/],
      [{ ...held, revision: 9, deleted: true }, /cannot be deleted/],
      [{ ...bolus(), deleted: true, data: {} }, /cannot be deleted/],
      [carb(NOON_MS, { takenAt: '0000-01-01T00:00:00+05:00' }), /out of range/],
      [{ ...carb(), type: 'command' }, /^type/],
      [null, /^type/],
      ['text', /object/],
    ];
    const reply = await patient.push([...bad.map(([record]) => record), good]);
    expect(reply.accepted).toEqual([good.id]);
    expect(reply.rejected.map(({ reason }) => reason)).toEqual(
      bad.map(([, reason]) => expect.stringMatching(reason)),
    );
    expect((await patient.pull()).records).toEqual([held, good]);
  });

  it('S3: keeps the higher revision, whatever the dates and the order', async () => {
    const patient = await newPatient();
    const failed = revised(bolus(NOON_MS), { state: 'failed', deliveredU: 0 });
    const corrected = {
      ...revised(failed, { state: 'completed', deliveredU: 2 }),
      updatedAt: toIso(NOON_MS - DAY_MS),
    };
    expect((await patient.push([failed, corrected, failed])).accepted).toEqual([failed.id]);
    const { cursor, mark, records } = await patient.pull();
    expect(records).toEqual([{ ...corrected, ...AGED }]);

    const late = { ...failed, updatedAt: toIso(NOON_MS + DAY_MS) };
    const again = [corrected, late, { ...late, revision: 2 }, { ...late, revision: undefined }];
    expect((await patient.push(again)).rejected).toEqual([]);
    expect(await patient.pull(cursor)).toEqual({ records: [], cursor, mark, more: false });
  });

  it('goes by the later updatedAt for edits, and for device records with no revision', async () => {
    const patient = await newPatient();
    const first = [carb(NOON_MS), bolus(NOON_MS, { state: 'delivering' })];
    const second = [carb(NOON_MS + 1, { grams: 60 }), bolus(NOON_MS + 1)].map((record, index) => ({
      ...record,
      id: first[index]!.id,
    }));
    for (const batch of [first, second, first]) await patient.push(batch);
    expect((await patient.pull()).records).toEqual([second[0], { ...second[1], ...AGED }]);
  });

  it('deletes an entry, with or without its data, and an older edit cannot bring it back', async () => {
    const patient = await newPatient();
    const entries = [carb(NOON_MS), carb(NOON_MS)];
    const deleted = entries.map((entry) => ({
      ...entry,
      deleted: true,
      updatedAt: toIso(NOON_MS + 1),
    }));
    await patient.push(entries);
    await patient.push([deleted[0], { ...deleted[1], data: undefined }]);
    await patient.push(entries);
    expect((await patient.pull()).records).toEqual(deleted);
    expect((await patient.history(patient.id)).records).toEqual([]);
  });

  it('lets later edits and deletions replace an entry that is dated years ahead', async () => {
    const patient = await newPatient();
    const ahead = [carb(), carb()].map((one) => ({ ...one, updatedAt: '2099-01-01T00:00:00Z' }));
    await patient.push(ahead);
    const updatedAt = toIso(Date.now() + 1);
    const edited = { ...carb(NOON_MS, { grams: 5 }), id: ahead[0]!.id, updatedAt };
    await patient.push([edited, { type: 'carb', id: ahead[1]!.id, updatedAt, deleted: true }]);
    expect((await patient.history(patient.id)).records).toEqual([edited]);
  });

  it('does not silently drop a change whose updatedAt was left as it was', async () => {
    const patient = await newPatient();
    const entry = carb(NOON_MS);
    expect((await patient.push([entry, entry])).rejected).toEqual([]);
    expect(await patient.push([{ ...entry, data: { ...entry.data, grams: 5 } }])).toEqual({
      accepted: [],
      rejected: [{ id: entry.id, code: 'conflict', reason: expect.stringMatching(/^updatedAt/) }],
    });
    await patient.push([{ ...entry, deleted: true }]);
    await patient.push([entry]);
    expect((await patient.history(patient.id)).records).toEqual([]);
  });

  it('keeps accounts apart whatever ids they send, and lets a caregiver write nothing', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const other = await newPatient();
    const own = carb(NOON_MS);
    const foreign = { ...carb(NOON_MS + 1, { grams: 1 }), id: own.id };
    await patient.push([own]);
    await other.push([{ ...foreign, userId: patient.id }]);
    await expect(caregiver.push([foreign])).rejects.toThrow('403');
    await expect(caregiver.publish(alarm())).rejects.toThrow('403');
    await expect(other.history(patient.id)).rejects.toThrow('403: access removed');
    await expect(other.history('%00')).rejects.toThrow('400');

    expect((await patient.pull()).records).toEqual([own]);
    expect((await other.pull()).records).toEqual([foreign]);
    expect((await caregiver.pull()).records).toEqual([]);
  });

  it('refuses more than 1,000 records or 2 MB, and stores none of it', async () => {
    const patient = await newPatient();
    await expect(patient.push(readings(1001))).rejects.toThrow(/413.*1000 records/);
    const huge = JSON.stringify({ records: [carb()], padding: 'x'.repeat(LIMITS.requestBytes) });
    const authorization = `Bearer ${patient.signIn.accessToken}`;
    for (const body of [huge, new Blob([huge]).stream()]) {
      const headers = { authorization, 'content-type': 'application/json' };
      const init = { method: 'POST', headers, body, duplex: 'half' } as const;
      const response = await fetch(`${server.url}/sync/push`, init);
      expect(response.status).toBe(413);
      expect(await response.json()).toEqual({ error: expect.stringContaining('2 MB') });
    }
    expect((await patient.pull()).records).toEqual([]);
  });

  it('answers the request that follows an oversized one on the same connection', async () => {
    const patient = await newPatient();
    const padding = 'x'.repeat(LIMITS.requestBytes);
    for (let round = 0; round < 3; round += 1) {
      expect((await patient.send('POST', '/sync/push', { padding })).status).toBe(413);
      const init = { method: 'POST', body: padding + padding };
      expect(await (await fetch(`${server.url}/sync/push`, init)).text()).toContain('2 MB');
      for (let next = 0; next < 2; next += 1) {
        expect(await (await fetch(`${server.url}/health`)).text()).toContain('ok');
      }
      expect((await patient.pull()).records).toEqual([]);
    }
  });
});

describe('pull', () => {
  it('S3: misses and repeats nothing while large and small pushes overlap', async () => {
    const patient = await newPatient();
    const batches = [200, 1, 3].map((size) => Array.from({ length: 8 }, () => readings(size)));
    let pushing = true;
    const pushers = batches.map(async (own) => {
      for (const batch of own) await patient.push(batch);
    });
    const pushed = Promise.all(pushers).finally(() => (pushing = false));

    const pulled: SyncRecord[] = [];
    for (let cursor = '', again = true; again;) {
      again = pushing;
      const page = await patient.pull(cursor);
      pulled.push(...page.records);
      cursor = page.cursor;
      again ||= page.more;
    }
    await pushed;
    expect(ids(pulled).sort()).toEqual(ids(batches.flat(2)).sort());

    const first = await patient.pull();
    const second = await patient.pull(first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toEqual(pulled);
  });

  it('starts from /sync/cursor, starts over from one that is ahead, and refuses nonsense', async () => {
    const patient = await newPatient();
    const [before, after] = [carb(), carb()];
    await patient.push([before]);
    const { body } = await patient.send<{ cursor: string }>('GET', '/sync/cursor');
    await patient.push([after]);
    expect((await patient.pull(body.cursor)).records).toEqual([after]);
    expect((await patient.pull('999999')).records).toEqual([before, after]);
    expect(await patient.pull('999999')).toMatchObject({ restarted: true });
    await expect(patient.pull('yesterday')).rejects.toThrow(/400: since/);
  });
});

describe('history', () => {
  it('S2: gives a large page as it stands now, and only to someone who still has access', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const [older, newer] = [readings(5), readings(1005).slice(5)];
    await patient.push(older);
    await patient.push(newer);
    async function secondPage(meanwhile: () => Promise<unknown>) {
      const { cursor } = await caregiver.history(patient.id, 'limit=1000');
      await patient.pull('1005');
      await meanwhile();
      return ids((await caregiver.history(patient.id, `limit=1000&cursor=${cursor}`)).records);
    }
    expect(await secondPage(async () => undefined)).toEqual(ids(older).reverse());
    const meal = carb(NOON_MS - DAY_MS);
    expect(await secondPage(() => patient.push([meal]))).toEqual(ids([meal, ...older]).reverse());
    const [share] = (await patient.send<{ id: string }[]>('GET', '/shares')).body;
    const revoke = () => patient.send('DELETE', `/shares/${share!.id}`);
    await expect(secondPage(revoke)).rejects.toThrow('403');
  });

  it('gives nothing to a sign-in that has ended, and takes no alarm from it', async () => {
    const patient = await newPatient();
    await patient.push(readings(1));
    await patient.logout();
    for (const path of [`/patients/${patient.id}/history`, '/sync/pull', '/sync/cursor']) {
      const refused = { status: 401, body: { error: 'Sign in again.' } };
      expect(await patient.send('GET', path)).toEqual(refused);
    }
    await expect(patient.publish(alarm())).rejects.toThrow('401');
    expect((await (await loginAgain(patient)).pull()).records).toHaveLength(1);
  });

  it('pages newest first through equal times, and filters by range and type', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const [oldest, middle, newest] = readings(3);
    const meals = ['c', 'b', 'a'].map((id) => ({ ...carb(NOON_MS + 1), id }));
    await patient.push([middle, ...meals, newest, oldest]);

    const pages = [];
    for (let page = { cursor: '', more: true }; page.more;) {
      const next = await caregiver.history(patient.id, `from=&to=&limit=2&cursor=${page.cursor}`);
      pages.push(ids(next.records));
      page = next;
    }
    expect(pages).toEqual([ids([newest!, middle!]), ['c', 'b'], ['a', oldest!.id]]);

    const range = `from=2026-06-01T14:00:00+02:00&to=${newest!.data.takenAt}&types=glucose,bolus`;
    expect((await patient.history(patient.id, range)).records).toEqual([middle, oldest]);
    await expect(patient.history(patient.id, 'from=2026-06-01')).rejects.toThrow(/from: .*zone/);
    const reversed = 'to=2026-06-01T00:00:00Z&from=2026-06-02T00:00:00Z';
    for (const wrong of [reversed, 'cursor=abc', 'from=today', 'types=notes', 'limit=0']) {
      await expect(patient.history(patient.id, wrong)).rejects.toThrow(
        `400: ${wrong.split('=')[0]}`,
      );
    }
  });
});
