import { formatUnits, type Injection } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Body, Caption, Display, Strong } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';

interface ConfirmInjectionProps {
  injection: Injection;
  /** The entry as it was, when it is being edited. */
  before?: Injection;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Read back like a dose, since the next suggestions depend on it (C14). */
export function ConfirmInjection(props: ConfirmInjectionProps): ReactNode {
  const { injection, before, onConfirm, onCancel } = props;
  const dose = formatUnits(injection.doseU);
  return (
    <ConfirmDialog
      open
      title={before ? 'Change this injection?' : 'Log this injection?'}
      confirmLabel={`Save ${dose} U`}
      cancelLabel="Keep editing"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <View accessible className="items-center py-2">
        <Display testID="injection-dose">{dose}</Display>
        <Body className="text-center">units of rapid-acting insulin</Body>
        <Strong className="pt-1 text-center">{formatDayAndClock(injection.takenAt)}</Strong>
        {before && (
          <Caption className="text-center">
            Before: {formatUnits(before.doseU)} U · {formatDayAndClock(before.takenAt)}
          </Caption>
        )}
      </View>
      <Caption className="text-center">
        It will count as active insulin. Nothing is sent to the patch.
      </Caption>
    </ConfirmDialog>
  );
}
