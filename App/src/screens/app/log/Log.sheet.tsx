import type { ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';

export function LogSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Log" {...props}>
      {null}
    </Sheet>
  );
}
