import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { DONE, refuse, type Live, type Outcome } from '../model';
import type { ScreenLock } from '../ports';
import { NOT_SAVED, type RecordStore } from './store';

/** Asks for the phone's screen lock before a change that can give more insulin (D14). */
export interface Unlock {
  /** `supported` is false in a browser. `enabled` is true only where it is supported. */
  readonly state: Live<{ supported: boolean; enabled: boolean }>;
  /** Refused only when the person fails or dismisses the lock. */
  ask(reason: string): Promise<Outcome>;
  /** Switching it off asks for the lock first. */
  setEnabled(enabled: boolean): Promise<Outcome>;
}

export function createUnlock(records: RecordStore, screenLock: ScreenLock | undefined): Unlock {
  const slot = records.slot('screenLock', z.boolean());
  const supported = screenLock !== undefined;
  const state = createStore(() => ({ supported, enabled: supported && slot.read() !== false }));

  async function ask(reason: string): Promise<Outcome> {
    if (!state.getState().enabled) return DONE;
    // A broken fingerprint sensor must not stop meal insulin.
    const answer = await screenLock?.ask(reason).catch(() => 'unavailable');
    return answer === 'refused' ? refuse('The phone was not unlocked, so nothing changed.') : DONE;
  }

  return {
    state,
    ask,
    async setEnabled(enabled) {
      const unlocked = enabled ? DONE : await ask('Stop asking for the screen lock');
      if (!unlocked.ok) return unlocked;
      if (!slot.tryWrite(enabled)) return refuse(NOT_SAVED);
      state.setState({ enabled: supported && enabled });
      return DONE;
    },
  };
}
