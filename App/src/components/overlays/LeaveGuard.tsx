import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useUnloadGuard } from '@/lib/useUnloadGuard';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  open: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactNode;
  /** Call it after a save, just before leaving. */
  release: () => void;
}

/** Asks before a screen with unsaved text is left. In a sheet, use `useSheetGuard`. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<{ leave: () => void }>();
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) leave();
    else setHeld({ leave });
  });
  return {
    dialog: (
      <DiscardDialog
        open={held !== undefined}
        onConfirm={() => held?.leave()}
        onCancel={() => setHeld(undefined)}
      />
    ),
    release: () => {
      released.current = true;
    },
  };
}
