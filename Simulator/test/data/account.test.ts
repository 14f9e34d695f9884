import {
  BackendError,
  createAccount,
  HOUR_MS,
  MINUTE_MS,
  toIso,
  type Backend,
  type Bolus,
  type PatientEngine,
  type RegistrationForm,
  type User,
} from '@companion/core';
import {
  offlineBackend,
  offlineChannel,
  PATIENT,
  unwatchedNotifier,
} from '@companion/simulator/testing';
import { describe, expect, it, vi } from 'vitest';
import { bolus, carb, createPhone, NOW } from './kit';

const OTHER: User = { ...PATIENT, id: 'other', email: 'other@example.com' };
const CAREGIVER: User = { ...PATIENT, id: 'care', email: 'care@example.com', role: 'caregiver' };
const password = 'a long password';
const FORM: RegistrationForm = { ...PATIENT, password, noticeAccepted: true };

function setUp() {
  const phone = createPhone();
  const find = async ({ email }: { email: string }) => {
    const user = [PATIENT, OTHER, CAREGIVER].find((known) => known.email === email);
    if (!user) throw new BackendError('unauthorized', 'Wrong e-mail or password.');
    return user;
  };
  const server = { endSignIn: () => {} };
  const backend = {
    ...offlineBackend,
    register: vi.fn(find),
    login: vi.fn(find),
    logout: vi.fn(async () => {}),
    rename: vi.fn(async (displayName: string) => ({ ...PATIENT, displayName })),
    changePassword: vi.fn(async () => {}),
    deleteAccount: vi.fn(async () => {}),
    isDeleted: async () => false,
    actFor: vi.fn(),
    reportSignOuts: vi.fn(async () => false),
    onSignInEnded: (listener) => ((server.endSignIn = listener), () => {}),
  } satisfies Backend;
  const pump = { boluses: [] as { open: boolean; bolus: Bolus }[], patch: undefined as unknown };
  const glucose = { sensor: undefined as unknown };
  const startEngine = vi.fn<Parameters<typeof createAccount>[0]['startEngine']>((user) => {
    const parts = {
      user,
      role: user.role,
      sync: { now: async () => {} },
      records: phone.open(user.id),
      glucose: { state: { getState: () => glucose } },
    };
    const service = { wake: vi.fn(), stop: vi.fn(), pump: { state: { getState: () => pump } } };
    return { ...parts, ...service } as unknown as PatientEngine;
  });
  function start() {
    const ports = { ...phone, backend, channel: offlineChannel, notifier: unwatchedNotifier };
    const account = createAccount({ ...ports, startEngine });
    const signIn = (user: User) => account.signIn({ email: user.email, password });
    return { account, signIn, state: account.state.getState };
  }
  return { phone, backend, server, pump, glucose, startEngine, start, ...start() };
}

describe('entering', () => {
  it('Acceptance 1: does not register without the tick', async () => {
    const { account, backend, state } = setUp();
    const outcome = await account.register({ ...FORM, noticeAccepted: false });
    expect(!outcome.ok && Object.keys(outcome.errors)).toEqual(['noticeAccepted']);
    expect(backend.register).not.toHaveBeenCalled();
    expect(state()).toEqual({ signIn: 'none' });
  });

  it('names each wrong field, and passes on the server’s refusal', async () => {
    const { account } = setUp();
    const outcome = await account.register({
      ...FORM,
      email: 'x',
      password: 'x',
      displayName: ' ',
    });
    expect(!outcome.ok && Object.keys(outcome.errors)).toEqual([
      'email',
      'password',
      'displayName',
    ]);
    expect(await account.signIn({ email: 'nobody@example.com', password })).toEqual({
      ok: false,
      errors: { form: 'Wrong e-mail or password.' },
    });
    expect((await account.signIn({ email: ' Patient@Example.COM ', password })).ok).toBe(true);
  });

  it('starts one engine for a double tap', async () => {
    const { account, startEngine } = setUp();
    await Promise.all([account.register(FORM), account.register(FORM)]);
    expect(startEngine.mock.calls).toEqual([[PATIENT, { restore: false }]]);
  });

  it('D11: restores only an account that this phone has not held', async () => {
    const { account, signIn, start, startEngine } = setUp();
    await signIn(PATIENT);
    await account.signOut();
    await signIn(PATIENT);
    start();
    expect(startEngine.mock.calls.map(([, { restore }]) => restore)).toEqual([true, false, false]);
  });

  it('D11: still restores if the app died while the engine was starting', async () => {
    const { signIn, start, startEngine } = setUp();
    startEngine.mockImplementationOnce(() => {
      throw new Error('Killed');
    });
    await expect(signIn(PATIENT)).rejects.toThrow('Killed');
    start();
    expect(startEngine).toHaveBeenLastCalledWith(PATIENT, { restore: true });
  });

  it('S6: starts signed in at once, without a network, even if one stored copy is damaged', async () => {
    const { phone, signIn, start, backend } = setUp();
    await signIn(PATIENT);
    phone.values.set('signed-in', '{');
    backend.actFor.mockClear();
    expect(start().state()).toMatchObject({ signIn: 'valid', engine: { user: PATIENT } });
    expect(backend.actFor).toHaveBeenCalledWith(PATIENT.id);
  });

  it('says so instead of starting on data of a newer release', async () => {
    const { phone, signIn, start } = setUp();
    await signIn(PATIENT);
    phone.damage('format', () => '4');
    expect(start().state()).toEqual({ signIn: 'none', problem: expect.stringMatching(/newer/) });
  });
});

describe('a sign-in that the server ended', () => {
  it('S5: leaves the engine running, also offline and after a restart', async () => {
    const { account, signIn, server, state, start } = setUp();
    await signIn(PATIENT);
    const { engine } = state();
    server.endSignIn();
    expect(state()).toEqual({ engine, signIn: 'ended' });
    account.continueOffline();
    server.endSignIn();
    expect(state()).toEqual({ engine, signIn: 'offline' });
    expect(start().state()).toMatchObject({ signIn: 'offline', engine: { user: PATIENT } });
    account.returnToSignIn();
    expect(state().signIn).toBe('ended');
    expect(engine!.stop).not.toHaveBeenCalled();
  });

  it('S5: is renewed over the same engine, even in mid-bolus', async () => {
    const { signIn, server, state, pump, startEngine } = setUp();
    await signIn(PATIENT);
    server.endSignIn();
    pump.boluses = [{ open: true, bolus: bolus(NOW, { state: 'delivering' }) }];
    await signIn(PATIENT);
    expect([state().signIn, startEngine.mock.calls.length]).toEqual(['valid', 1]);
    expect(state().engine!.wake).toHaveBeenCalled();
  });

  it.each(['patch', 'sensor'] as const)(
    'S4: with a %s paired, gives way to another account only through sign-out and its warning',
    async (kind) => {
      const { account, signIn, server, state, backend, pump, glucose } = setUp();
      await signIn(PATIENT);
      const { engine } = state();
      Object.assign(kind === 'patch' ? pump : glucose, { [kind]: {} });
      server.endSignIn();
      const refused = { ok: false, errors: { form: expect.stringMatching(/sign out/) } };
      expect(await signIn(CAREGIVER)).toEqual(refused);
      expect(await account.register({ ...FORM, email: OTHER.email })).toEqual(refused);
      expect(backend.register).not.toHaveBeenCalled();
      expect(state()).toEqual({ engine, signIn: 'ended' });
      await account.signOut();
      expect((await signIn(CAREGIVER)).ok).toBe(true);
    },
  );

  it('S4: gives way to another account only when no bolus is running', async () => {
    const { signIn, server, state, pump, backend } = setUp();
    await signIn(PATIENT);
    const { engine } = state();
    server.endSignIn();
    const startedMeanwhile = signIn(OTHER);
    pump.boluses = [{ open: true, bolus: bolus(NOW, { state: 'pending' }) }];
    expect([(await startedMeanwhile).ok, (await signIn(OTHER)).ok]).toEqual([false, false]);
    expect(state()).toEqual({ engine, signIn: 'ended' });
    expect(backend.actFor).toHaveBeenLastCalledWith(PATIENT.id);
    pump.boluses = [];
    // Another phone's patch is no reason to stay.
    const elsewhere = { kind: 'patch', serial: 'SIM-1', pairedAt: toIso(NOW) } as const;
    engine!.records.put('device', 'd', { ...elsewhere, state: 'active' });
    await signIn(OTHER);
    expect(engine!.stop).toHaveBeenCalled();
    expect(state().engine!.user).toEqual(OTHER);
  });
});

describe('signing out', () => {
  it.each(['pending', 'delivering', 'failed'] as const)(
    'S4: is refused while an open bolus is %s',
    async (stage) => {
      const { account, signIn, pump, state } = setUp();
      await signIn(PATIENT);
      pump.boluses = [{ open: true, bolus: bolus(NOW, { state: stage }) }];
      expect([(await account.signOut()).ok, state().signIn]).toEqual([false, 'valid']);
    },
  );

  it('S4: keeps unsynced records for that account alone', async () => {
    const { account, signIn, state, start } = setUp();
    await signIn(PATIENT);
    state().engine!.records.put('carb', 'c', carb(NOW));
    await account.signOut();
    expect(start().state()).toEqual({ signIn: 'none' });
    await signIn(OTHER);
    expect(state().engine!.records.outboxSize()).toBe(0);
    await signIn(PATIENT);
    expect(state().engine!.records.outboxSize()).toBe(1);
  });

  it('clears a caregiver’s phone', async () => {
    const { phone, account, signIn, state } = setUp();
    await signIn(CAREGIVER);
    state().engine!.records.slot('patients', { parse: String }).write('Test patient');
    await account.signOut();
    expect(phone.values.size).toBe(0);
  });

  it('A8: keeps trying to tell the server, and stops once it has', async () => {
    const { phone, account, signIn, backend } = setUp();
    await signIn(PATIENT);
    backend.reportSignOuts.mockResolvedValue(true);
    await account.signOut();
    await phone.time.advance(HOUR_MS);
    backend.reportSignOuts.mockClear().mockResolvedValue(false);
    await phone.time.advance(10 * MINUTE_MS);
    expect(backend.reportSignOuts).toHaveBeenCalledOnce();
  });
});

describe('the account’s own details', () => {
  it('shows a new name at once, and after a restart', async () => {
    const { account, signIn, start } = setUp();
    await signIn(PATIENT);
    expect(await account.rename(' ')).toMatchObject({ errors: { displayName: 'Enter a name.' } });
    await account.rename(' Another name ');
    for (const { user } of [account, start().account]) {
      expect(user.getState()?.displayName).toBe('Another name');
    }
  });

  it('checks a new password before sending it, and passes on a refusal', async () => {
    const { account, backend, signIn } = setUp();
    await signIn(PATIENT);
    const short = await account.changePassword({ password, newPassword: 'short' });
    expect(!short.ok && Object.keys(short.errors)).toEqual(['newPassword']);
    backend.changePassword.mockRejectedValue(new BackendError('forbidden', 'Wrong.'));
    expect(await account.changePassword({ password, newPassword: password })).toEqual({
      ok: false,
      errors: { form: 'Wrong.' },
    });
    expect(backend.changePassword).toHaveBeenCalledOnce();
  });

  it('erases a deleted account from the phone, but not while a patch is paired or the server refuses', async () => {
    const { account, backend, phone, pump, signIn, state } = setUp();
    await signIn(PATIENT);
    state().engine!.records.put('carb', 'c', carb(NOW));
    pump.patch = {};
    expect((await account.deleteAccount(password)).ok).toBe(false);
    expect(backend.deleteAccount).not.toHaveBeenCalled();

    pump.patch = undefined;
    backend.deleteAccount.mockRejectedValueOnce(new BackendError('forbidden', 'Wrong.'));
    expect((await account.deleteAccount('wrong')).ok).toBe(false);
    expect(phone.open().find('carb', 'c')).toBeDefined();

    expect((await account.deleteAccount(password)).ok).toBe(true);
    expect(state()).toEqual({ signIn: 'none' });
    expect([...phone.values.keys()]).toEqual([]);
  });
});
