import { formatAmount, type Review } from '@companion/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { showToast } from '@/components/overlays/Toast';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { ConfirmStep } from './components/ConfirmStep';
import { EntryStep } from './components/EntryStep';
import { useBolusDraft } from './hooks/useBolusDraft';
import { useTherapyFirst } from './hooks/useTherapyFirst';

interface Confirming {
  review: Review;
  confirmation: 1 | 2;
}

export function BolusScreen({ navigation, route }: RouteProps<'Bolus'>): ReactNode {
  const { pump, glucose, calculator } = usePatient();
  const therapy = useTherapyFirst({ then: 'Bolus' });
  const entry = useBolusDraft(route.params?.retryOf);
  const guard = useLeaveGuard(entry.view.edited);
  const [confirming, setConfirming] = useState<Confirming>();

  useEffect(() => {
    pump.refresh();
    glucose.refresh();
  }, [pump, glucose]);

  async function confirm({ review, confirmation }: Confirming): Promise<void> {
    if (confirmation === 1 && review.secondConfirmation.length > 0) {
      return setConfirming({ review, confirmation: 2 });
    }
    const sent = await calculator.unlockAndSend(review, confirmation);
    if (sent.ok) {
      guard.release();
      navigation.replace('BolusProgress', { id: sent.value });
    } else {
      // The form shows a block by itself, and only for as long as it lasts.
      entry.refuse(calculator.block() ? 'Nothing was sent.' : sent.message);
      setConfirming(undefined);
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
          onConfirm={() => confirm(confirming)}
          onChange={() => setConfirming(undefined)}
        />
      ) : (
        <EntryStep
          entry={entry}
          onReview={(review) => setConfirming({ review, confirmation: 1 })}
          onCarbsSaved={leaveWithCarbsSaved}
        />
      )}
      {guard.dialog}
    </>
  );
}
