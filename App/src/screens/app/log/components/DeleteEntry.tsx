import type { RecordOf } from '@companion/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/fields/Field';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { usePatient } from '@/stores/engine';

interface DeleteEntryProps {
  entry: RecordOf<'carb' | 'exercise'>;
  onDeleted: () => void;
}

export function DeleteEntry({ entry, onDeleted }: DeleteEntryProps): ReactNode {
  const { log } = usePatient();
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState<string>();
  const what =
    entry.type === 'carb'
      ? `${entry.data.grams} g of carbs`
      : `${entry.data.minutes} min of exercise`;

  function remove(): void {
    const outcome = log.remove(entry.type, entry.id);
    setAsking(false);
    if (outcome.ok) onDeleted();
    else setError(outcome.message);
  }

  return (
    <>
      <Button label="Delete" icon={Trash} variant="dangerSoft" onPress={() => setAsking(true)} />
      <FieldMessage error={error} />
      <ConfirmDialog
        destructive
        open={asking}
        title={`Delete ${what}?`}
        message="This cannot be undone. No insulin delivery changes."
        confirmLabel="Delete entry"
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
