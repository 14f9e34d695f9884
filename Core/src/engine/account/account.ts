import { createStore } from 'zustand/vanilla';
import type { CaregiverEngine, PatientEngine, Ports } from '../types';
import {
  accountDeletionSchema,
  passwordChangeSchema,
  PATCH_STILL_PAIRED,
  renameSchema,
  registrationSchema,
  createTimer,
  credentialsSchema,
  dateIso,
  DONE,
  HOUR_MS,
  refuse,
  SECOND_MS,
  type Credentials,
  type Registration,
  type User,
} from '../../model';
import { BackendError } from '../../ports';
import { attempt, eraseAccount, heldAccounts, NewerStoreError, NOT_SAVED } from '../../data/store';
import { createPasswordChanger } from './password';
import { recall, remember, type Remembered } from './remembered';
import { holdsPatch, isDelivering, reasonToStay } from './staying';
import { submit } from './submit';
import type { Account, AccountState, RegistrationForm } from './types';

type Engine = PatientEngine | CaregiverEngine;

interface AccountOptions extends Pick<Ports, 'storage' | 'clock' | 'backend' | 'channel'> {
  notifier: Pick<Ports['notifier'], 'show'>;
  startEngine(user: User, options: { restore: boolean }): Engine;
}

const RETRY_MS = 30 * SECOND_MS;
const NOT_TICKED = 'Read the notice and tick the box to continue.';
const ERASED =
  'Your account was deleted, so this phone has erased its data. It raises no more alarms.';
const ERASED_AFTER_PATCH =
  'Your account was deleted, but your patch is still paired. Continue offline and remove it, and this phone will erase its data.';
const DELETION_UNCONFIRMED =
  'Not confirmed: the server cannot be reached. If the account was deleted, this phone erases it once it is online.';

export function createAccount(options: AccountOptions): Account {
  const { storage, clock, backend, channel, notifier, startEngine } = options;
  const state = createStore<AccountState>(() => ({ signIn: 'none' }));
  const currentUser = createStore<User | undefined>(() => undefined);
  const engine = (): Engine | undefined => state.getState().engine;
  const changePassword = createPasswordChanger(backend);
  const settleTimer = createTimer(clock, settleSignOuts);
  let isEntering = false;
  let toldName: string | undefined;

  function setSignIn(signIn: Remembered['signIn']): void {
    const user = currentUser.getState();
    if (!user) return;
    remember(storage, { user, signIn, restore: false });
    state.setState({ signIn });
  }

  function setName(displayName: string): void {
    const [user, { signIn }] = [currentUser.getState(), state.getState()];
    if (!user || signIn === 'none' || user.displayName === displayName) return;
    currentUser.setState({ ...user, displayName }, true);
    setSignIn(signIn);
  }

  /** Gives the reason if the account cannot be opened. */
  function open({ user, signIn, restore }: Remembered): string | undefined {
    backend.actFor(user.id);
    try {
      const started = startEngine(user, { restore });
      if (restore) remember(storage, { user, signIn, restore: false });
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

  function erase(userId: string): boolean {
    if (userId === engine()?.user.id) {
      remember(storage, undefined);
      close();
    }
    return attempt(() => eraseAccount(storage, userId));
  }

  /** Tells whether that is settled. A patch's key is never erased, since nothing else can stop it. */
  async function eraseIfDeleted(userId: string): Promise<boolean> {
    if (!(await backend.isDeleted(userId))) return true;
    const isOpen = userId === engine()?.user.id;
    if (isOpen && holdsPatch(engine())) {
      if (!state.getState().problem)
        state.setState({ signIn: 'ended', problem: ERASED_AFTER_PATCH });
      return false;
    }
    const isErased = erase(userId);
    if (!engine()) state.setState({ problem: ERASED });
    const title = 'Account deleted';
    if (isOpen) await notifier.show({ key: 'deleted', level: 'caution', title, body: ERASED });
    return isErased;
  }

  /**
   * Tells the server of sign-outs made offline, so that caregivers learn of them (A8), and asks it
   * about each account that is held here without a sign-in (S12).
   */
  async function settleSignOuts(): Promise<void> {
    const signedIn = state.getState().signIn === 'valid' ? engine()?.user.id : undefined;
    const others = heldAccounts(storage).filter((userId) => userId !== signedIn);
    const settled = await Promise.all([
      backend.reportSignOuts().then((anyLeft) => !anyLeft),
      ...others.map((userId) => eraseIfDeleted(userId).catch(() => false)),
    ]);
    if (settled.includes(false)) settleTimer.restart(RETRY_MS);
    else if (others.length > 0) settleTimer.start(HOUR_MS);
  }

  async function logOut(): Promise<void> {
    await backend.logout();
    void settleSignOuts();
  }

  async function deleteOnServer(userId: string, password: string): Promise<void> {
    try {
      await backend.deleteAccount(password);
    } catch (error) {
      // Only the reply may have been lost.
      if (!(error instanceof BackendError) || error.failure !== 'unreachable') throw error;
      const isDeleted = await backend.isDeleted(userId).catch(() => {
        throw new BackendError('unreachable', DELETION_UNCONFIRMED);
      });
      if (!isDeleted) throw error;
    }
  }

  /** Gives the reason if that user cannot be let in. */
  function admit(user: User, isNewAccount: boolean): string | undefined {
    if (engine()?.user.id === user.id) {
      currentUser.setState(user, true);
      setSignIn('valid');
      engine()?.wake();
      return undefined;
    }
    const restore = !isNewAccount && !heldAccounts(storage).includes(user.id);
    const next: Remembered = { user, signIn: 'valid', restore };
    const reason = reasonToStay(engine());
    if (reason || !remember(storage, next)) {
      void logOut();
      return reason ?? NOT_SAVED;
    }
    close();
    return open(next);
  }

  async function enter(form: Credentials | Registration): Promise<string | undefined> {
    if (isEntering) return 'Still waiting for the server.';
    const reason = form.email === engine()?.user.email ? undefined : reasonToStay(engine());
    if (reason) return reason;
    isEntering = true;
    const isNew = 'role' in form;
    const request = isNew ? backend.register(form) : backend.login(form);
    return request.then((user) => admit(user, isNew)).finally(() => (isEntering = false));
  }

  backend.onSignInEnded(() => {
    if (state.getState().signIn !== 'valid') return;
    setSignIn('ended');
    void settleSignOuts();
  });
  channel.onAccountVersion?.((version) => {
    // A repeat may be from before a change that was made here.
    if (version?.displayName && version.displayName !== toldName) setName(version.displayName);
    toldName = version?.displayName;
  });
  const remembered = recall(storage);
  if (remembered) open(remembered);
  // Tokens without an account are left by a sign-out that was cut short, or by an earlier install.
  void (remembered ? settleSignOuts() : logOut());

  return {
    state,
    user: currentUser,
    register: (form) =>
      submit<Registration, keyof RegistrationForm>(
        registrationSchema.safeParse({ ...form, disclaimerAcceptedAt: dateIso(clock) }),
        enter,
        form.noticeAccepted ? {} : { noticeAccepted: NOT_TICKED },
      ),
    signIn: (form) => submit(credentialsSchema.safeParse(form), enter),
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
      if (!remember(storage, undefined)) return refuse(NOT_SAVED);
      close();
      await logOut();
      return DONE;
    },
    rename: (displayName) =>
      submit(renameSchema.safeParse({ displayName }), async (checked) => {
        const user = await backend.rename(checked.displayName);
        if (user.id === engine()?.user.id) setName(user.displayName);
      }),
    changePassword: (form) => submit(passwordChangeSchema.safeParse(form), changePassword),
    deleteAccount: (password) =>
      submit(accountDeletionSchema.safeParse({ password }), async () => {
        const deleting = engine();
        if (!deleting) return 'Sign in first.';
        if (holdsPatch(deleting)) return PATCH_STILL_PAIRED;
        // The server must first hear of a patch that was just removed.
        await deleting.sync.now();
        await deleteOnServer(deleting.user.id, password);
        erase(deleting.user.id);
        await logOut();
        return undefined;
      }),
  };
}
