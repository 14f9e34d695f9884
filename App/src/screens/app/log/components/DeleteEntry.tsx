import { formatAmount, formatUnits } from '@companion/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/fields/Field';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { usePatient } from '@/stores/engine';
import type { LogEntry } from './EntryForm';

interface DeleteEntryProps {
  entry: LogEntry;
  onDeleted: () => void;
}

function nameOf({ type, data }: LogEntry): string {
  if (type === 'injection') return `the ${formatUnits(data.doseU)} U injection`;
  return type === 'carb'
    ? `${formatAmount(data.grams)} g of carbs`
    : `${data.minutes} min of exercise`;
}

export function DeleteEntry({ entry, onDeleted }: DeleteEntryProps): ReactNode {
  const { log } = usePatient();
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState<string>();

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
        title={`Delete ${nameOf(entry)}?`}
        message={
          entry.type === 'injection'
            ? 'It will no longer count as active insulin, so suggested doses can go up.'
            : 'You can’t undo this.'
        }
        confirmLabel="Delete entry"
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
