import type { Share } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { usePatient } from '@/stores/engine';

export function RevokeDialog({ share, onClose }: { share: Share; onClose: () => void }): ReactNode {
  const { sharing } = usePatient();
  const [refusal, setRefusal] = useState<string>();

  const revoke = async (): Promise<void> => {
    const outcome = await sharing.revoke(share.id);
    if (outcome.ok) onClose();
    else setRefusal(outcome.message);
  };

  return (
    <ConfirmDialog
      open
      destructive
      title={`Revoke ${share.caregiverName ?? share.inviteEmail}?`}
      message={
        share.state === 'active'
          ? 'They will no longer get your alarms or see your data. The app will tell them.'
          : 'The code stops working.'
      }
      confirmLabel="Revoke"
      onConfirm={revoke}
      onCancel={onClose}
    >
      <Refusal message={refusal} />
    </ConfirmDialog>
  );
}
