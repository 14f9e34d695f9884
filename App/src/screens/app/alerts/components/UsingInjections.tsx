import { INJECTION_HOURS } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { usePatient } from '@/stores/engine';
import { QuietDialog } from './QuietDialog';

/** Quietens the no-insulin warning for some hours (A12). */
export function UsingInjections({ label }: { label: string }): ReactNode {
  const { alerts } = usePatient();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label={label} variant="secondary" size="small" onPress={() => setAsking(true)} />
      {asking && (
        <QuietDialog
          title="Using injections?"
          message="The no-insulin alarm stays quiet for this long, and caregivers can see why. Glucose alarms still sound."
          verb="Quiet"
          choices={INJECTION_HOURS}
          onChoose={alerts.usingInjections}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
