import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/overlays/ConfirmDialog';
import { Caption } from '@/components/Text';
import { useAccount, useEngine } from '@/stores/engine';
import { usePhoneKind } from '@/stores/status';

const CONSEQUENCES = {
  patient:
    'Your patch keeps delivering insulin, and this phone cannot stop it until you sign in again. Alarms stop, for your caregivers too.',
  viewer: 'Your dosing phone carries on, and so do its alarms.',
  caregiver: 'This phone will get no more alarms, and forgets what was shared with it.',
};

export function SignOut(): ReactNode {
  const account = useAccount();
  const { role, sync } = useEngine();
  const kind = usePhoneKind();
  const unsynced = useStore(sync.state, (state) => state.unsynced);
  return (
    <Confirm
      trigger={(ask) => (
        <Button label="Sign out" variant="dangerSoft" icon={LogOut} onPress={ask} />
      )}
      title="Sign out?"
      message={CONSEQUENCES[kind]}
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      destructive
      onConfirm={() => account.signOut()}
    >
      {role === 'patient' && unsynced > 0 && (
        <Caption>
          Not synced yet: {unsynced} {unsynced === 1 ? 'record' : 'records'}. Nothing is lost:
          syncing goes on when you next sign in on this phone.
        </Caption>
      )}
    </Confirm>
  );
}
