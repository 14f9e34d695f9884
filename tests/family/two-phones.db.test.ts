import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { advertisementOf } from '@companion/simulator/testing';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../Server/test/harness';
import { programForm, refusal, value } from '../../Simulator/test/pump/bench';
import { PASSWORD } from '../support/client';
import { createFamily, QUICK_SERVER } from './family';

const server = useServer(QUICK_SERVER);
const NEW_PASSWORD = { password: PASSWORD, newPassword: 'another long password' };

/** A has the devices, and B is signed in to the same account. */
async function twoPhones({ patch = true } = {}) {
  const family = createFamily(server.url);
  const { a, ...rest } = await family.start();
  if (patch) await a.pairPatch();
  const sensor = await a.pairSensor();
  const b = await family.signIn(a);
  await family.within(5, () => expect(b.engine.status.now()?.glucose?.valueMgdl).toBe(120));
  expect([a.role(), b.role()]).toEqual(['dosing', 'viewer']);
  return { ...family, ...rest, a, b, sensor };
}

describe('a viewer', () => {
  it('D15: does not silence a patch by removing it, while it stays connected to the dosing phone', async () => {
    const { a, b, caregiver, advance, within } = await twoPhones();
    await b.bench.remove();
    await within(5, () => expect(a.bench.state.replacedElsewhere).toBeDefined());
    a.bench.patch.occlude();
    const sirens = () => [a, caregiver].map(({ speaker }) => speaker.isSirenOn());
    await within(10, () => expect(sirens()).toEqual([true, true]));
    await advance(35 * MINUTE_MS);
    expect(sirens()).toEqual([true, true]);
  });

  it('D16: points to the dosing phone for a typed glucose and for a bolus', async () => {
    const { b } = await twoPhones();
    expect(b.engine.glucose.enterManual('45')).toEqual(refusal(/dosing phone/));
    expect(b.bench.pump.block()?.message).toMatch(/dosing phone/);
    expect(b.engine.records.outboxSize()).toBe(0);
  });

  it('A10: shows the dosing phone’s status, and points there for a temp basal', async () => {
    const { b, until } = await twoPhones();
    const status = b.engine.status.now();
    expect(status).toMatchObject({ glucose: { valueMgdl: 120, isCurrent: true }, basalUph: 1 });
    expect(status?.noInsulin).toBeUndefined();
    const temp = b.engine.basal.startTemp({ percent: 50, durationMin: 30 });
    expect(await until(temp)).toEqual(refusal(/dosing phone/));
  });

  it('A12: leaves "I’m using injections" standing when it signs in', async () => {
    const family = createFamily(server.url);
    const { a, caregiver, followed } = await family.start();
    await a.pairPatch();
    await a.bench.remove();
    await family.advance(31 * MINUTE_MS);
    await family.within(10, () => expect(caregiver.activeCodes()).toContain('no_basal'));
    a.engine.alerts.usingInjections(12);
    caregiver.engine.alerts.answer(caregiver.alerts().takeover!.id);
    await family.advance(MINUTE_MS);
    for (const { speaker } of [a, caregiver]) speaker.log.length = 0;

    const b = await family.signIn(a);
    await family.advance(40 * MINUTE_MS);
    expect([a, b, caregiver].flatMap((phone) => phone.sounds())).toEqual([]);
    expect(followed()?.noInsulin?.injectionsLeftMs).toBeGreaterThan(11 * HOUR_MS);
  });

  it('B3: cannot set the maximum basal under the rate in force', async () => {
    const { a, b, within } = await twoPhones();
    await a.bench.runProgram({ 0: '2.5' }, 'High');
    await within(5, () => expect(b.engine.status.now()?.basalUph).toBe(2.5));
    const errors = { maxBasal: expect.stringContaining('2.50 U/h') };
    expect(b.bench.settings({ maxBasal: '1' })).toEqual({ ok: false, errors });
    expect(b.engine.records.outboxSize()).toBe(0);
  });

  it('B3: is told that its offline edit gave way to the program that the dosing phone activated', async () => {
    const { a, b, advance, until, within } = await twoPhones();
    const id = value(await a.engine.basal.saveProgram(programForm({ 0: '0.5' }, 'Night')));
    await within(5, () => expect(b.engine.basal.programs()).toHaveLength(2));
    b.setOnline(false);
    value(await b.engine.basal.saveProgram(programForm({ 0: '0.7' }, 'Night'), id));
    await advance(MINUTE_MS);
    value(await until(a.engine.basal.activate(id)));
    await advance(MINUTE_MS);
    b.setOnline(true);
    const told = {
      active: true,
      segments: [{ rateUph: 0.5 }],
      lostEdit: { segments: [{ rateUph: 0.7 }] },
    };
    await within(30, () =>
      expect(b.engine.basal.programs().find((one) => one.id === id)).toMatchObject(told),
    );
  });

  it('follows a change of name, and keeps it', async () => {
    const { a, b, until, within } = await twoPhones();
    value(await until(a.account().rename('Another name')));
    const name = () => b.account().user.getState()?.displayName;
    await within(5, () => expect(name()).toBe('Another name'));
    b.setOnline(false);
    b.restart();
    expect(name()).toBe('Another name');
  });

  it('A8: does not withdraw the notice that alerts have stopped, after it has signed the dosing phone out', async () => {
    const { a, b, caregiver, advance, until, within } = await twoPhones();
    const monitoring = () => caregiver.engine.care.state.getState().patients[0]?.monitoring;
    value(await until(b.account().changePassword(NEW_PASSWORD)));
    await within(5, () => expect(monitoring()).toBe('signedOut'));
    b.restart();
    await advance(10 * MINUTE_MS);
    expect([monitoring(), a.account().state.getState().signIn]).toEqual(['signedOut', 'ended']);

    const { email } = a.engine.user;
    value(await until(a.account().signIn({ email, password: NEW_PASSWORD.newPassword })));
    await within(15, () => expect(monitoring()).toBe('on'));
  });
});

describe('a phone that takes over', () => {
  it('D15: is asked first, and the phone in the drawer stays quiet', async () => {
    const { a, b, caregiver, followed, advance } = await twoPhones({ patch: false });
    const found = advertisementOf(b.addPatch());
    const asks = ({ engine }: typeof a) =>
      (['patch', 'sensor', 'meter'] as const).map((kind) =>
        engine.pairing.takesRole({ ...found, kind }),
      );
    expect([asks(a), asks(b)]).toEqual([
      [false, false, false],
      [true, true, false],
    ]);

    a.radio.setFaults(a.engine.glucose.state.getState().sensor!.serial, { outOfRange: true });
    await b.pairSensor(140);
    await advance(HOUR_MS);
    expect([a.role(), b.role(), followed()?.glucose?.valueMgdl]).toEqual(['former', 'dosing', 140]);
    expect([a, b, caregiver].flatMap((phone) => phone.alerts().alerts)).toEqual([]);
    expect([...a.sounds(), ...a.notifications.log]).toEqual([]);
  });

  it('A6: makes the old phone’s unsent low one late summary', async () => {
    const { a, b, caregiver, sensor, advance, within } = await twoPhones({ patch: false });
    a.setOnline(false);
    await advance(MINUTE_MS);
    sensor.read(48);
    await within(5, () => expect(a.speaker.isSirenOn()).toBe(true));
    a.radio.setFaults(a.engine.glucose.state.getState().sensor!.serial, { outOfRange: true });
    a.powerOff();
    await b.pairSensor(120);
    await advance(40 * MINUTE_MS);
    caregiver.speaker.log.length = 0;

    a.setOnline(true);
    a.restart();
    await advance(20 * MINUTE_MS);
    // The old phone also records its gap, before it learns that it has lost the role.
    expect(caregiver.alerts().missed[0]?.alarm.worstMgdl).toBe(48);
    expect(caregiver.activeCodes()).toEqual([]);
    expect([caregiver.sounds(), caregiver.alerts().takeover]).toEqual([['chime'], undefined]);
  });
});

describe('S12', () => {
  const keysOf = ({ stored }: { stored: Map<string, string> }) =>
    [...stored.keys()].filter((key) => key !== 'keychain');

  it('erases a deleted account from each phone that reaches the server, which says why', async () => {
    const { a, b, signIn, advance, until, within } = await twoPhones({ patch: false });
    const signedOut = await signIn(a);
    value(await until(signedOut.account().signOut()));
    a.setOnline(false);
    b.internet.losesReply = (call) => call === 'deleteAccount';
    value(await until(b.account().deleteAccount(PASSWORD)));
    expect(keysOf(b)).toEqual([]);

    a.setOnline(true);
    signedOut.restart();
    await within(30, () => expect([a, signedOut].flatMap(keysOf)).toEqual([]));
    await advance(HOUR_MS);
    for (const phone of [a, signedOut]) {
      const problem = expect.stringContaining('was deleted');
      expect([phone.account().state.getState(), keysOf(phone)]).toEqual([
        { signIn: 'none', problem },
        [],
      ]);
    }
    expect(a.notifications.log).toMatchObject([{ title: 'Account deleted' }]);
  });

  it('erases it after a deletion that could not be confirmed', async () => {
    const family = createFamily(server.url);
    const a = await family.signUp('patient');
    a.internet.losesReply = () => true;
    const errors = { form: expect.stringMatching(/^Not confirmed/) };
    expect(await family.until(a.account().deleteAccount(PASSWORD))).toEqual({ ok: false, errors });
    a.internet.losesReply = () => false;
    await family.advance(MINUTE_MS);
    expect(keysOf(a)).toEqual([]);
  });

  it('keeps the key of a patch that is still paired, until that is removed', async () => {
    const { a, b, advance, until, within } = await twoPhones({ patch: false });
    a.setOnline(false);
    await a.pairPatch();
    value(await until(b.account().deleteAccount(PASSWORD)));
    a.setOnline(true);
    await within(30, () => expect(a.account().state.getState().problem).toMatch(/still paired/));
    await a.bench.remove();
    await advance(MINUTE_MS);
    expect([a.bench.patch.panel.getState().condition, keysOf(a)]).toEqual(['stopped', []]);
  });

  it('finds out whether a password was changed when the reply is lost', async () => {
    const { signUp, until } = createFamily(server.url);
    const a = await signUp('patient');
    const change = (form: typeof NEW_PASSWORD, lost: number) => {
      a.internet.losesReply = (call) => call === 'changePassword' && lost-- > 0;
      return until(a.account().changePassword(form)).then((one) => one.ok || one.errors.form);
    };
    expect(await change({ ...NEW_PASSWORD, password: 'wrong' }, 1)).toMatch(/has not changed/);
    expect(await change(NEW_PASSWORD, 1)).toBe(true);
    const back = { password: NEW_PASSWORD.newPassword, newPassword: PASSWORD };
    expect(await change(back, 2)).toMatch(/^Not confirmed/);
    expect(await change(back, 0)).toBe(true);
  });
});
