import { phoneKindOf } from '@companion/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Layer } from '@/components/overlays/Layer';
import { Page } from '@/layouts/Page.layout';
import { useAccount, useEngine } from '@/stores/engine';
import { useSignInWanted, WHILE_SIGNED_OUT } from '@/stores/sign-in';
import { useBolusOpen } from '@/stores/status';
import { SignInForm } from './components/SignInForm';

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
          message={problem ?? WHILE_SIGNED_OUT[phoneKindOf(engine)]}
        >
          <Button label="Continue offline" variant="secondary" onPress={continueOffline} />
        </Notice>
        <SignInForm email={engine.user.email} />
      </Page>
    </Layer>
  );
}
