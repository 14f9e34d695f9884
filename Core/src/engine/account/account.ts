import { createStore } from 'zustand/vanilla';
import type { CaregiverEngine, PatientEngine } from '../types';
import {
  accountDeletionSchema,
  passwordChangeSchema,
  PATCH_STILL_PAIRED,
  renameSchema,
  DONE,
  refuse,
  SECOND_MS,
  type Clock,
  type FormOutcome,
  type Unsubscribe,
  type User,
} from '../../model';
import { BackendError, type Backend, type Storage } from '../../ports';
import { attempt, eraseAccount, holdsAccount, NewerStoreError, NOT_SAVED } from '../../data/store';
import { outcomeOf, parseRegistration, parseSignIn } from './forms';
import { recall, remember, type Remembered } from './remembered';
import type { Account, AccountState } from './types';

type Engine = PatientEngine | CaregiverEngine;
type Accepted = FormOutcome<undefined, never>;

interface AccountOptions {
  storage: Storage;
  clock: Clock;
  backend: Backend;
  startEngine(user: User, options: { restore: boolean }): Engine;
}

const SIGN_OUT_RETRY_MS = 30 * SECOND_MS;
const OTHER_ACCOUNT_BUSY =
  'A bolus is running or unconfirmed on this phone. Change accounts once it has ended.';

const ACCEPTED: Accepted = { ok: true, value: undefined };
const refused = (form: string): Accepted => ({ ok: false, errors: { form } });

/** An unconfirmed bolus counts, since the patch may be delivering it. */
function isDelivering(engine: Engine | undefined): boolean {
  return (
    engine?.role === 'patient' && engine.pump.state.getState().boluses.some(({ open }) => open)
  );
}

const OTHER_ACCOUNT_PAIRED =
  'This account has a patch or sensor paired. To change accounts, continue offline and sign out in Settings.';

/** Why another account cannot take this one's place. Sign-out warns of what that would end (S4). */
function reasonToStay(engine: Engine | undefined): string | undefined {
  if (engine?.role !== 'patient') return undefined;
  if (isDelivering(engine)) return OTHER_ACCOUNT_BUSY;
  const isPaired =
    engine.pump.state.getState().patch !== undefined ||
    engine.records
      .all('device')
      .some(({ data }) => data.kind !== 'meter' && data.state !== 'removed');
  return isPaired ? OTHER_ACCOUNT_PAIRED : undefined;
}

/** Sends a form that has passed its checks, and shows the server's refusal as the form's error. */
async function submit<T, Field extends string>(
  checked: FormOutcome<T, Field>,
  send: (value: T) => Promise<void>,
): Promise<FormOutcome<undefined, Field> | Accepted> {
  if (!checked.ok) return checked;
  try {
    await send(checked.value);
    return ACCEPTED;
  } catch (error) {
    if (error instanceof BackendError) return refused(error.message);
    throw error;
  }
}

export function createAccount({ storage, clock, backend, startEngine }: AccountOptions): Account {
  const state = createStore<AccountState>(() => ({ signIn: 'none' }));
  const currentUser = createStore<User | undefined>(() => undefined);
  const engine = (): Engine | undefined => state.getState().engine;
  let isEntering = false;
  let cancelReport: Unsubscribe | undefined;

  function setSignIn(signIn: Remembered['signIn']): void {
    const user = currentUser.getState();
    if (!user) return;
    attempt(() => remember(storage, { user, signIn, restore: false }));
    state.setState({ signIn });
  }

  /** Gives the reason if the account cannot be opened. */
  function open({ user, signIn, restore }: Remembered): string | undefined {
    backend.actFor(user.id);
    try {
      const started = startEngine(user, { restore });
      if (restore) attempt(() => remember(storage, { user, signIn, restore: false }));
      currentUser.setState(user, true);
      state.setState({ engine: started, signIn }, true);
      return undefined;
    } catch (error) {
      if (!(error instanceof NewerStoreError)) throw error;
      state.setState({ signIn: 'none', problem: error.message }, true);
      return error.message;
    }
  }

  function close(): void {
    const closing = engine();
    if (!closing) return;
    closing.stop();
    currentUser.setState(undefined, true);
    state.setState({ signIn: 'none' }, true);
    // A patient's records stay, since some may be unsynced. A caregiver holds only other people's.
    if (closing.role === 'caregiver') attempt(() => eraseAccount(storage, closing.user.id));
  }

  /** Caregivers are told of a sign-out, so one made offline is reported when a network returns. */
  async function reportSignOuts(): Promise<void> {
    const anyLeft = await backend.reportSignOuts();
    cancelReport?.();
    if (anyLeft) cancelReport = clock.after(SIGN_OUT_RETRY_MS, () => void reportSignOuts());
  }

  async function logOut(): Promise<void> {
    await backend.logout();
    void reportSignOuts();
  }

  function admit(user: User, isNewAccount: boolean): Accepted {
    if (engine()?.user.id === user.id) {
      currentUser.setState(user, true);
      setSignIn('valid');
      engine()?.wake();
      return ACCEPTED;
    }
    const restore = !isNewAccount && !holdsAccount(storage, user.id);
    const next: Remembered = { user, signIn: 'valid', restore };
    const reason = reasonToStay(engine());
    if (reason || !attempt(() => remember(storage, next))) {
      void logOut();
      return refused(reason ?? NOT_SAVED);
    }
    close();
    const problem = open(next);
    return problem === undefined ? ACCEPTED : refused(problem);
  }

  async function enter(email: string, isNew: boolean, ask: () => Promise<User>): Promise<Accepted> {
    if (isEntering) return refused('Still waiting for the server.');
    const reason = email === engine()?.user.email ? undefined : reasonToStay(engine());
    if (reason) return refused(reason);
    isEntering = true;
    try {
      return admit(await ask(), isNew);
    } catch (error) {
      if (error instanceof BackendError) return refused(error.message);
      throw error;
    } finally {
      isEntering = false;
    }
  }

  backend.onSignInEnded(() => {
    if (state.getState().signIn === 'valid') setSignIn('ended');
  });
  const remembered = recall(storage);
  if (remembered) open(remembered);
  // Tokens without an account are left by a sign-out that was cut short, or by an earlier install.
  void (remembered ? reportSignOuts() : logOut());

  return {
    state,
    user: currentUser,
    async register(form) {
      const parsed = parseRegistration(form, clock.wallMs());
      if (!parsed.ok) return parsed;
      return enter(parsed.value.email, true, () => backend.register(parsed.value));
    },
    async signIn(form) {
      const parsed = parseSignIn(form);
      if (!parsed.ok) return parsed;
      return enter(parsed.value.email, false, () => backend.login(parsed.value));
    },
    continueOffline() {
      if (state.getState().signIn === 'ended') setSignIn('offline');
    },
    returnToSignIn() {
      if (state.getState().signIn === 'offline') setSignIn('ended');
    },
    async signOut() {
      if (isDelivering(engine())) {
        return refuse(
          'A bolus is running or unconfirmed. Sign out once it has ended, or remove the patch first.',
        );
      }
      if (!attempt(() => remember(storage, undefined))) return refuse(NOT_SAVED);
      close();
      await logOut();
      return DONE;
    },
    rename: (displayName) =>
      submit(outcomeOf(renameSchema.safeParse({ displayName })), async (checked) => {
        const user = await backend.rename(checked.displayName);
        if (user.id !== engine()?.user.id) return;
        currentUser.setState(user, true);
        setSignIn('valid');
      }),
    changePassword: (form) =>
      submit(outcomeOf(passwordChangeSchema.safeParse(form)), (change) =>
        backend.changePassword(change),
      ),
    async deleteAccount(password) {
      const deleting = engine();
      if (deleting?.role === 'patient' && deleting.pump.state.getState().patch) {
        return refused(PATCH_STILL_PAIRED);
      }
      return submit(outcomeOf(accountDeletionSchema.safeParse({ password })), async () => {
        // The server must first hear of a patch that was just removed.
        await deleting?.sync.now();
        await backend.deleteAccount(password);
        attempt(() => remember(storage, undefined));
        close();
        if (deleting) attempt(() => eraseAccount(storage, deleting.user.id));
        await logOut();
      });
    },
  };
}
