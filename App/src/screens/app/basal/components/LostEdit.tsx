import type { ListedProgram } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/stores/engine';
import { SegmentTable } from './SegmentTable';

export function LostEdit({ program: { id, lostEdit } }: { program: ListedProgram }): ReactNode {
  const { basal } = usePatient();
  const [dismissed, setDismissed] = useState<ListedProgram['lostEdit']>();
  if (!lostEdit || lostEdit === dismissed) return null;

  function dismiss(): void {
    basal.dismissLostEdit(id);
    setDismissed(lostEdit);
  }

  return (
    <Notice
      tone="caution"
      title="Your edit was not kept"
      message={`Another phone started or changed this program meanwhile. You had saved “${lostEdit.name}” as:`}
    >
      <SegmentTable segments={lostEdit.segments} />
      <Button label="Dismiss" variant="secondary" size="small" onPress={dismiss} />
    </Notice>
  );
}
