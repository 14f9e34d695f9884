import { createDice } from '@companion/simulator/testing';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestStorage, spawnServer, type ServerProcess } from '../support/server';
import { share, signUp, type Phone } from './phone';

const ALARMS = 1000;
const SERVER_KILLED_AT = [300, 700];

let storage: Awaited<ReturnType<typeof createTestStorage>>;
let server: ServerProcess;
beforeAll(async () => {
  storage = await createTestStorage();
  server = await spawnServer(storage);
});
afterAll(async () => {
  await server.close();
  await storage.remove();
});

const eventually = (check: () => void) => vi.waitFor(check, { timeout: 90_000, interval: 20 });

async function newPhone<R extends 'patient' | 'caregiver'>(role: R) {
  const phone = await signUp(server.url, role);
  onTestFinished(phone.kill);
  return phone;
}

function alarmIdsOf(patient: Phone<'patient'>) {
  const { records } = patient.engine();
  return records.between(['alarm'], 0, Infinity).map(({ id }) => id);
}

test('A9, A11: a warning is reached, seen and acknowledged, and a sign-out is told', async () => {
  const [patient, caregiver] = await Promise.all([newPhone('patient'), newPhone('caregiver')]);
  await share(patient, caregiver);
  const shares = () => patient.engine().sharing.state.getState().shares;
  await eventually(() => expect(shares()).toMatchObject([{ state: 'active', reachable: true }]));

  patient.engine().glucose.enterManual('50');
  const relay = () => patient.alerts().alerts[0]?.relay;
  await eventually(() => expect(relay()).toEqual({ stage: 'reached', names: ['Test caregiver'] }));
  expect(caregiver.notices).toMatchObject([{ title: 'Test patient: Very low glucose' }]);

  patient.engine().alerts.answer(patient.alerts().takeover!.id);
  await eventually(() => expect(caregiver.alerts().takeover?.alarm.acknowledgedAt).toBeDefined());
  caregiver.engine().alerts.answer(caregiver.alerts().takeover!.id);
  await eventually(() => expect(relay()?.stage).toBe('seen'));

  await patient.signOut();
  await eventually(() => expect(caregiver.notices.at(-1)?.body).toContain('signed out'));
});

// It takes a minute or more, so it runs once: on PostgreSQL, in `.ci/run`.
const soak = test.runIf(process.env.TEST_DATABASE_URL);

soak(
  'A9, S2: 1,000 alarms through cuts, restarts and kills: none lost, none shown twice',
  async () => {
    const dice = createDice(4);
    const patients = await Promise.all([0, 1, 2, 3].map(() => newPhone('patient')));
    const [caregiver, revoked, stranger] = await Promise.all([
      newPhone('caregiver'),
      newPhone('caregiver'),
      newPhone('caregiver'),
    ]);
    for (const patient of patients) await share(patient, caregiver);
    const shareId = await share(patients[0]!, revoked);
    expect(await patients[0]!.engine().sharing.revoke(shareId)).toMatchObject({ ok: true });
    const phones = [...patients, caregiver, revoked, stranger];
    const sides = new Map<Phone<'patient'>, string>();
    let serverBack: Promise<void> | undefined;

    for (let count = 1; count <= ALARMS; count += 1) {
      const patient = dice.pick(patients);
      // Each reading changes side, so it ends one warning and raises another.
      const value = sides.get(patient) === '50' ? '310' : '50';
      sides.set(patient, value);
      expect(patient.engine().glucose.enterManual(value).ok).toBe(true);

      const victim = dice.chance(50) ? caregiver : dice.pick(phones);
      if (dice.chance(4)) victim.cutSockets();
      if (dice.chance(3)) victim.restart();
      if (dice.chance(2)) victim.network.blocksSockets = !victim.network.blocksSockets;
      const { takeover } = victim.alerts();
      if (takeover && dice.chance(10)) victim.engine().alerts.answer(takeover.id);

      if (SERVER_KILLED_AT.includes(count)) {
        await server.kill();
        serverBack = spawnServer({ ...storage, port: server.port }).then(
          (next) => void (server = next),
        );
      }
      if (SERVER_KILLED_AT.includes(count - 60)) await serverBack;
      // Most alarms meet their fault on the way. Every so often the run waits, so that some do not.
      const isDown = SERVER_KILLED_AT.some((at) => count >= at && count < at + 60);
      if (count % 25 === 0 && !isDown)
        await eventually(() => expect(caregiver.listed.size).toBe(count));
      else await new Promise(setImmediate);
    }

    const raised = patients.flatMap(alarmIdsOf).sort();
    expect(raised).toHaveLength(ALARMS);
    expect([...caregiver.listed].sort()).toEqual(raised);

    for (const phone of [...patients, caregiver]) {
      const inList = phone.alerts().alerts.map(({ id }) => id);
      expect(new Set(inList).size).toBe(inList.length);
      // What is unanswered sounds again at each start (A7), which `notices` leaves out.
      const shown = phone.notices.flatMap(({ code, alarmId, silent }) =>
        silent || code === 'missed' ? [] : (alarmId ?? []),
      );
      expect(shown.length).toBeGreaterThan(0);
      expect(shown.filter((id, index) => shown.indexOf(id) !== index)).toEqual([]);
    }
    for (const patient of patients) {
      expect(
        new Set(patient.notices.flatMap(({ alarmId }) => alarmId?.split('/')[1] ?? [])),
      ).toEqual(new Set(alarmIdsOf(patient)));
    }
    expect([revoked.delivered.size, stranger.delivered.size]).toEqual([0, 0]);
    expect(stranger.notices).toEqual([]);
    expect(revoked.notices).toMatchObject([{ title: 'Test patient: access removed' }]);
  },
  280_000,
);
