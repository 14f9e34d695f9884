import type { Outcome } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useArmed } from '@/lib/useArmed';
import { Button } from '../Button';
import { Refusal } from '../Refusal';
import { Body, Title } from '../Text';
import { Backdrop, Layer } from './Layer';

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The caller closes the dialog. A promise keeps the button busy. */
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

function OpenDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onCancel } = props;
  // The dialog can open under the finger, and a double tap must not answer it.
  const armed = useArmed();
  return (
    <Layer kind="dialog" label={title} onBack={onCancel}>
      <Backdrop />
      <View className="flex-1 items-center justify-center px-4 py-safe-offset-4">
        <View className="w-full max-w-[420px] shrink overflow-hidden rounded-4xl border border-border bg-overlay">
          <ScrollView contentContainerClassName="gap-3 p-5">
            <Title>{title}</Title>
            {message && <Body tone="muted">{message}</Body>}
            {props.children}
            <Button
              label={confirmLabel}
              variant={props.destructive ? 'danger' : 'primary'}
              className="mt-2"
              disabled={!armed}
              onPress={props.onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </ScrollView>
        </View>
      </View>
    </Layer>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return props.open ? <OpenDialog {...props} /> : null;
}

export interface ConfirmProps extends Omit<ConfirmDialogProps, 'open' | 'onConfirm' | 'onCancel'> {
  /** Draws the button that asks. */
  trigger: (ask: () => void) => ReactNode;
  /** The dialog waits for an outcome, and stays open to show a refusal. */
  onConfirm: (() => Outcome | Promise<Outcome>) | (() => void);
}

/** A button with its question. A footer is mounted anew as text grows, so there use `ConfirmDialog`. */
export function Confirm({ trigger, onConfirm, children, ...question }: ConfirmProps): ReactNode {
  const [asking, setAsking] = useState<{ refusal?: string }>();
  const close = (): void => setAsking(undefined);

  async function confirm(): Promise<void> {
    const result = onConfirm();
    // With nothing to wait for, the dialog is gone before a second press can come.
    const outcome = result instanceof Promise ? await result : result;
    if (typeof outcome === 'object' && !outcome.ok) setAsking({ refusal: outcome.message });
    else close();
  }

  return (
    <>
      {trigger(() => setAsking({}))}
      <ConfirmDialog {...question} open={asking !== undefined} onConfirm={confirm} onCancel={close}>
        {children}
        <Refusal message={asking?.refusal} />
      </ConfirmDialog>
    </>
  );
}
