import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReadinessBanner } from '@/screens/app/readiness/ReadinessBanner';
import { useAccount, useEngine } from '@/stores/engine';
import { openSignIn } from '@/stores/sign-in';

function SignInEnded(): ReactNode {
  const account = useAccount();
  const { role } = useEngine();
  const signIn = useStore(account.state, (state) => state.signIn);
  if (signIn !== 'offline' && signIn !== 'ended') return null;
  return (
    <Notice
      tone="caution"
      title="You are not signed in"
      message={
        role === 'patient'
          ? 'Dosing and this phone’s alarms work. Nothing syncs, and your alarms do not reach caregivers.'
          : 'No alarm can reach this phone.'
      }
    >
      <Button label="Sign in" size="small" onPress={() => openSignIn(account)} />
    </Notice>
  );
}

function StorageProblems(): ReactNode {
  const { failing, setAside } = useStore(useEngine().records.health);
  return (
    <>
      {failing && (
        <Notice
          tone="warning"
          title="This phone could not save"
          message="Free some storage. A bolus is sent only once it has been saved."
        />
      )}
      {setAside > 0 && (
        <Notice
          tone="caution"
          title="Some stored data could not be read"
          message="It was set aside, so the history on this phone may have gaps."
        />
      )}
    </>
  );
}

export function ChangedElsewhere(): ReactNode {
  const { settings } = useEngine();
  const lines = useStore(settings.state, (state) => state.changedElsewhere);
  if (lines.length === 0) return null;
  return (
    <Notice tone="caution" title="Settings were changed elsewhere" message={lines.join('\n')}>
      <Button
        label="Got it"
        variant="secondary"
        size="small"
        onPress={() => settings.dismissChange()}
      />
    </Notice>
  );
}

/** What is wrong with the app itself. Both Homes show it, beneath anything that is running. */
export function Banners(): ReactNode {
  return (
    <>
      <StorageProblems />
      <SignInEnded />
      <ChangedElsewhere />
      <ReadinessBanner />
    </>
  );
}
