import type { PumpRefusal } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { usePatient } from '@/stores/engine';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';
import { ChangePatchButton, CheckPatchButton, type ButtonLook } from './PatchActions';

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
