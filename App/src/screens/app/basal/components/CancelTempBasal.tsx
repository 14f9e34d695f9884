import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { usePatient } from '@/stores/engine';

/** Cancels the running temp basal, and asks first where that gives more insulin (B6). */
export function CancelTempBasal(): ReactNode {
  const { basal, pump } = usePatient();
  const tempBasal = useStore(pump.state, (state) => state.tempBasal);
  const [asking, setAsking] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  if (!tempBasal) return null;

  async function cancel(): Promise<void> {
    setAsking(false);
    const outcome = await basal.cancelTemp();
    setRefusal(outcome.ok ? undefined : outcome.message);
  }

  return (
    <>
      <Refusal message={refusal} />
      <Button
        label={tempBasal.cancel === 'unanswered' ? 'Cancel again' : 'Cancel temp basal'}
        variant="secondary"
        size="small"
        onPress={() => (basal.cancelRaisesBasal() ? setAsking(true) : cancel())}
      />
      <ConfirmDialog
        open={asking}
        title="Go back to full basal?"
        message={`You will get more insulin. Basal rises from ${tempBasal.percent}% to 100% right away.`}
        confirmLabel="Raise to 100%"
        cancelLabel={`Keep ${tempBasal.percent}%`}
        onConfirm={cancel}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
