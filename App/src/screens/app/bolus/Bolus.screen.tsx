import { formatAmount } from '@companion/core';
import { useEffect, type ReactNode } from 'react';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { showToast } from '@/components/overlays/Toast';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { ConfirmStep } from './components/ConfirmStep';
import { EntryStep } from './components/EntryStep';
import { useBolusDraft } from './hooks/useBolusDraft';
import { useTherapyFirst } from './hooks/useTherapyFirst';

export function BolusScreen({ navigation, route }: RouteProps<'Bolus'>): ReactNode {
  const { pump, glucose, calculator } = usePatient();
  const therapy = useTherapyFirst({ then: 'Bolus' });
  const entry = useBolusDraft(route.params?.retryOf);
  const guard = useLeaveGuard(entry.view.edited);
  const { confirming } = entry.view;

  useEffect(() => {
    pump.refresh();
    glucose.refresh();
  }, [pump, glucose]);

  async function confirm(confirmation: 1 | 2): Promise<void> {
    const sent = await entry.draft.confirm(confirmation);
    if (!sent.ok) {
      // The form shows a block by itself, and only for as long as it lasts.
      const form = calculator.block() ? 'Nothing was sent.' : sent.message;
      entry.form.report({ ok: false, errors: { form } });
    } else if (sent.value !== undefined) {
      guard.release();
      navigation.replace('BolusProgress', { id: sent.value });
    }
  }

  function leaveWithCarbsSaved(carbsG: number): void {
    guard.release();
    showToast(`${formatAmount(carbsG)} g saved. No insulin was given.`);
    navigation.goBack();
  }

  if (!therapy) return null;
  return (
    <>
      {confirming ? (
        <ConfirmStep
          key={confirming.confirmation}
          {...confirming}
          onConfirm={() => confirm(confirming.confirmation)}
          onChange={() => entry.draft.edit()}
        />
      ) : (
        <EntryStep entry={entry} onCarbsSaved={leaveWithCarbsSaved} />
      )}
      {guard.dialog}
    </>
  );
}
