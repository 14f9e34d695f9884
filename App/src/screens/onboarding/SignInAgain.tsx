import { phoneKindOf } from '@companion/core';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Layer } from '@/components/overlays/Layer';
import { Page } from '@/layouts/Page.layout';
import { useAccount, useEngine } from '@/stores/engine';
import { useSignInWanted } from '@/stores/sign-in';
import { SignInForm } from './components/SignInForm';

const CONSEQUENCES = {
  patient:
    'You can still dose, and this phone still alarms. Caregivers get no alarms until you sign in.',
  viewer: 'This phone shows nothing new, and what you log here is not sent, until you sign in.',
  caregiver: 'No alarm can reach this phone until you sign in.',
};

/** A bolus is pending, running or unconfirmed. */
function useBolusOpen(): boolean {
  const engine = useEngine();
  const pump = engine.role === 'patient' ? engine.pump.state : undefined;
  return useSyncExternalStore(
    useCallback((onChange: () => void) => pump?.subscribe(onChange) ?? (() => {}), [pump]),
    () => pump?.getState().boluses.some(({ open }) => open) ?? false,
  );
}

/**
 * Lies over the app when the server ends the sign-in, so "Continue offline" returns to the same
 * screen with whatever was typed. It waits for an open bolus, whose state and Cancel it would hide.
 */
export function SignInAgain(): ReactNode {
  const account = useAccount();
  const engine = useEngine();
  const ended = useStore(account.state, (state) => state.signIn === 'ended');
  const problem = useStore(account.state, (state) => state.problem);
  const bolusOpen = useBolusOpen();
  const { wanted } = useSignInWanted();
  if (!ended || (bolusOpen && !wanted)) return null;
  const continueOffline = (): void => account.continueOffline();
  return (
    <Layer kind="signIn" label="Sign in" onBack={continueOffline}>
      <Page title="Sign in">
        <Notice
          tone="caution"
          title="Your sign-in has ended"
          message={problem ?? CONSEQUENCES[phoneKindOf(engine)]}
        >
          <Button label="Continue offline" variant="secondary" onPress={continueOffline} />
        </Notice>
        <SignInForm email={engine.user.email} />
      </Page>
    </Layer>
  );
}
