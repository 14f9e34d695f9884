import type { Share } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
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
          ? 'They stop getting your alarms and seeing your data at once, and are told so.'
          : 'The code stops working.'
      }
      confirmLabel="Revoke"
      onConfirm={revoke}
      onCancel={onClose}
    >
      {refusal && <Notice tone="warning" message={refusal} />}
    </ConfirmDialog>
  );
}
