import type { Share } from '@companion/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { Confirm } from '@/components/overlays/ConfirmDialog';
import { usePatient } from '@/stores/engine';

export function RevokeButton({ share }: { share: Share }): ReactNode {
  const { sharing } = usePatient();
  const name = share.caregiverName ?? share.inviteEmail;
  const isActive = share.state === 'active';
  const look: Omit<ButtonProps, 'onPress'> = isActive
    ? { label: 'Revoke', accessibleName: `Revoke ${name}`, variant: 'dangerSoft' }
    : { label: 'Revoke invite', accessibleName: `Revoke invite for ${name}`, variant: 'quiet' };
  return (
    <Confirm
      destructive
      trigger={(ask) => <Button {...look} size="small" onPress={ask} />}
      title={`Revoke ${name}?`}
      message={
        isActive
          ? 'They will no longer get your alarms or see your data. The app will tell them.'
          : 'The code stops working.'
      }
      confirmLabel="Revoke"
      onConfirm={() => sharing.revoke(share.id)}
    />
  );
}
