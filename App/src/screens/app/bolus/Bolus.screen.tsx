import type { Review } from '@companion/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { ConfirmStep } from './components/ConfirmStep';
import { EntryStep } from './components/EntryStep';
import { useBolusEntry } from './hooks/useBolusEntry';
import { useTherapyFirst } from './hooks/useTherapyFirst';

interface Asking {
  review: Review;
  confirmation: 1 | 2;
}

export function BolusScreen({ navigation, route }: RouteProps<'Bolus'>): ReactNode {
  const { pump, glucose, calculator } = usePatient();
  const therapy = useTherapyFirst({ then: 'Bolus' });
  const entry = useBolusEntry(route.params?.retryOf);
  const guard = useLeaveGuard(entry.edited);
  const [asking, setAsking] = useState<Asking>();
  const [refusal, setRefusal] = useState<string>();

  useEffect(() => {
    pump.refresh();
    glucose.refresh();
  }, [pump, glucose]);

  function backToEntry(reason?: string): void {
    entry.release();
    setRefusal(reason);
    setAsking(undefined);
  }

  function confirm({ review, confirmation }: Asking): void {
    if (confirmation === 1 && review.secondConfirmation.length > 0) {
      return setAsking({ review, confirmation: 2 });
    }
    const sent = calculator.send(review, confirmation);
    if (!sent.ok) return backToEntry(sent.message);
    guard.release();
    navigation.replace('BolusProgress', { id: sent.value });
  }

  if (!therapy) return null;
  return (
    <>
      {asking ? (
        <ConfirmStep
          key={asking.confirmation}
          {...asking}
          onConfirm={() => confirm(asking)}
          onChange={() => backToEntry()}
        />
      ) : (
        <EntryStep
          entry={entry}
          maxBolusU={therapy.maxBolus}
          refusal={refusal}
          onReview={(review) => setAsking({ review, confirmation: 1 })}
        />
      )}
      {guard.dialog}
    </>
  );
}
