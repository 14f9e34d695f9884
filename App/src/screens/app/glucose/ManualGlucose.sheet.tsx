import { isBlank } from '@companion/core';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/TextField';
import { Sheet, useSheetGuard } from '@/components/overlays/Sheet';
import { useGlucoseUnit, usePatient } from '@/stores/engine';

function ManualGlucoseForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { glucose } = usePatient();
  const unit = useGlucoseUnit();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // A double tap must not make two readings, since each low counts towards the stop-use notice.
  const isSaved = useRef(false);
  useSheetGuard(!isBlank(text));

  const save = (): void => {
    if (isSaved.current) return;
    const outcome = glucose.enterManual(text);
    isSaved.current = outcome.ok;
    if (outcome.ok) onSaved();
    else setError(outcome.message);
  };

  return (
    <>
      <NumberField
        large
        autoFocus
        label="Blood glucose"
        unit={unit}
        hint="Enter what you just measured. You can’t change or delete it later."
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label="Save reading" onPress={save} />
    </>
  );
}

export function ManualGlucoseSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Enter glucose" {...props}>
      <ManualGlucoseForm onSaved={props.onClose} />
    </Sheet>
  );
}
