import type { ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';

export function EventDetailSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Event" {...props}>
      {null}
    </Sheet>
  );
}
