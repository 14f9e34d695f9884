import { INJECTION_HOURS, type InjectionHours } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/fields/Segmented';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { usePatient } from '@/stores/engine';

const OPTIONS = INJECTION_HOURS.map((hours) => ({ value: hours, label: `${hours} h` }));

/** Quietens the no-insulin warning for some hours (A12). */
export function UsingInjections({ label }: { label: string }): ReactNode {
  const { alerts } = usePatient();
  const [hours, setHours] = useState<InjectionHours>();
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        size="small"
        onPress={() => setHours(INJECTION_HOURS[0])}
      />
      {hours && (
        <ConfirmDialog
          open
          title="Using injections?"
          message="The no-insulin alarm stays quiet for this long, and caregivers can see why. Glucose alarms still sound."
          confirmLabel={`Quiet for ${hours} hours`}
          onConfirm={() => {
            alerts.usingInjections(hours);
            setHours(undefined);
          }}
          onCancel={() => setHours(undefined)}
        >
          <Segmented
            label="How long"
            hideLabel
            options={OPTIONS}
            value={hours}
            onChange={setHours}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
