import { phoneKindOf } from '@companion/core';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Caption } from '@/components/Text';
import { useAccount, useEngine } from '@/stores/engine';

const CONSEQUENCES = {
  patient:
    'Your patch keeps delivering insulin, and this phone cannot stop it until you sign in again. Alarms stop, for your caregivers too.',
  viewer: 'Your dosing phone carries on, and so do its alarms.',
  caregiver: 'This phone will get no more alarms, and forgets what was shared with it.',
};

export function SignOut(): ReactNode {
  const account = useAccount();
  const engine = useEngine();
  const { role, sync } = engine;
  const unsynced = useStore(sync.state, (state) => state.unsynced);
  const [asking, setAsking] = useState<{ refusal?: string }>();

  const signOut = async (): Promise<void> => {
    const outcome = await account.signOut();
    if (!outcome.ok) setAsking({ refusal: outcome.message });
  };

  return (
    <>
      <Button label="Sign out" variant="dangerSoft" icon={LogOut} onPress={() => setAsking({})} />
      <ConfirmDialog
        open={asking !== undefined}
        title="Sign out?"
        message={CONSEQUENCES[phoneKindOf(engine)]}
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        destructive
        onConfirm={signOut}
        onCancel={() => setAsking(undefined)}
      >
        {role === 'patient' && unsynced > 0 && (
          <Caption>
            Not synced yet: {unsynced} {unsynced === 1 ? 'record' : 'records'}. Nothing is lost:
            syncing goes on when you next sign in on this phone.
          </Caption>
        )}
        {asking?.refusal && <Notice tone="warning" message={asking.refusal} />}
      </ConfirmDialog>
    </>
  );
}
