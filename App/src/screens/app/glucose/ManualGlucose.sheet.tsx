import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { OneFieldForm } from '@/components/fields/OneFieldForm';
import { Sheet } from '@/components/overlays/Sheet';
import { useGlucoseUnit, usePatient } from '@/stores/engine';

/** The round button beside Home's number, and the sheet that it opens. */
export function ManualGlucoseSheet(): ReactNode {
  const { glucose } = usePatient();
  const unit = useGlucoseUnit();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Plus} label="Enter glucose" onPress={() => setOpen(true)} />
      <Sheet title="Enter glucose" open={open} onClose={() => setOpen(false)}>
        <OneFieldForm
          large
          autoFocus
          inputMode="decimal"
          label="Blood glucose"
          unit={unit}
          hint="Enter what you just measured. You can’t change or delete it later."
          submitLabel="Save reading"
          onSubmit={(text) => glucose.enterManual(text)}
          onAccepted={() => setOpen(false)}
        />
      </Sheet>
    </>
  );
}
