import { SECOND_MS, type PumpRefusal, type TrackedBolus } from '@companion/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, type ButtonProps } from '@/components/Button';
import { navigationRef } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';

type ButtonLook = Pick<ButtonProps, 'size' | 'variant' | 'className'>;

/** Reads the patch's status. It sends no dose. */
export function CheckPatchButton(look: ButtonLook): ReactNode {
  const { pump } = usePatient();
  // A silent patch changes nothing on screen, so the button itself shows that it has asked.
  function check(): Promise<void> {
    pump.refresh();
    return new Promise((shown) => setTimeout(shown, SECOND_MS));
  }
  return (
    <Button
      label="Check patch now"
      icon={RefreshCw}
      variant="secondary"
      {...look}
      onPress={check}
    />
  );
}

/** Opens the guided patch change, which returns to this screen. */
export function ChangePatchButton(look: ButtonLook): ReactNode {
  const navigation = useNavigation();
  const { patch, patchElsewhere } = useStore(usePatient().pump.state);
  return (
    <Button
      label={patch || patchElsewhere ? 'Replace patch' : 'Pair a patch'}
      variant="secondary"
      {...look}
      onPress={() => navigation.navigate('PatchChange')}
    />
  );
}

/** Opens the form for the meal of a failed bolus, for as long as that is offered. */
export function TryAgainButton({ id, ...look }: ButtonLook & Pick<TrackedBolus, 'id'>): ReactNode {
  const { calculator } = usePatient();
  function tryAgain(): void {
    navigationRef.dispatch(StackActions.popTo('Tabs'));
    navigationRef.navigate('Bolus', { retryOf: id });
  }
  return calculator.canRetry(id) && <Button label="Try again" {...look} onPress={tryAgain} />;
}

/** Never busy and never disabled, since a cancel is safe to repeat. */
export function CancelBolusButton({
  cancel,
  size,
}: Pick<ButtonLook, 'size'> & Pick<TrackedBolus, 'cancel'>): ReactNode {
  const { pump } = usePatient();
  return (
    <Button
      label={cancel === 'unanswered' ? 'Cancel again' : 'Cancel bolus'}
      icon={CircleStop}
      variant="danger"
      size={size}
      onPress={() => pump.cancelBolus()}
    />
  );
}

/** While no bolus can be sent, the one thing to do about it takes the place of Review. */
export function UnblockButton({
  code,
  ...look
}: Pick<PumpRefusal, 'code'> & ButtonLook): ReactNode {
  const navigation = useNavigation();
  const { patch, boluses } = useStore(usePatient().pump.state);
  const fix = useBluetoothProblem()?.fix;
  const open = boluses.find((tracked) => tracked.open);
  if (open) {
    const show = (): void => navigation.navigate('BolusProgress', { id: open.id });
    return <Button label="Show that bolus" {...look} onPress={show} />;
  }
  if (code === 'simulatedPatch') return null;
  if (fix && (code === 'bluetoothOff' || code === 'bluetoothDenied')) {
    return <Button label={fix.label} {...look} onPress={fix.apply} />;
  }
  return patch?.condition === 'ok' ? (
    <CheckPatchButton variant="primary" {...look} />
  ) : (
    <ChangePatchButton variant="primary" {...look} />
  );
}
