import { formatAmount, formatUnits } from '@companion/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/overlays/ConfirmDialog';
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
  return (
    <Confirm
      destructive
      trigger={(ask) => <Button label="Delete" icon={Trash} variant="dangerSoft" onPress={ask} />}
      title={`Delete ${nameOf(entry)}?`}
      message={
        entry.type === 'injection'
          ? 'It will no longer count as active insulin, so suggested doses can go up.'
          : 'You can’t undo this.'
      }
      confirmLabel="Delete entry"
      onConfirm={() => {
        const outcome = log.remove(entry.type, entry.id);
        if (outcome.ok) onDeleted();
        return outcome;
      }}
    />
  );
}
