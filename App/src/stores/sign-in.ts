import type { Account } from '@companion/core';
import { create } from 'zustand';

/** The user pressed Sign in, so the form may cover even an open bolus. */
export const useSignInWanted = create<{ wanted: boolean }>(() => ({ wanted: false }));

export function openSignIn(account: Account): void {
  useSignInWanted.setState({ wanted: true });
  account.returnToSignIn();
  const unsubscribe = account.state.subscribe(({ signIn }) => {
    if (signIn === 'ended') return;
    useSignInWanted.setState({ wanted: false });
    unsubscribe();
  });
}
