import type { ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';

export function ManualGlucoseSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Enter glucose" {...props}>
      {null}
    </Sheet>
  );
}
