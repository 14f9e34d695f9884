import type { Account } from '@companion/core';
import { create } from 'zustand';

export const WHILE_SIGNED_OUT = {
  patient:
    'You can still dose, and this phone still alarms. Caregivers get no alarms until you sign in.',
  viewer: 'This phone shows nothing new, and what you log here is not sent, until you sign in.',
  caregiver: 'No alarm can reach this phone until you sign in.',
};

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
