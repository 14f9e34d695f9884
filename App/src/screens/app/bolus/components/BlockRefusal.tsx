import type { BolusBlock } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Refusal } from '@/components/Refusal';
import { usePatient } from '@/stores/engine';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';
import { ChangePatchButton, CheckPatchButton } from './PatchActions';

function WayOut({ code }: Pick<BolusBlock, 'code'>): ReactNode {
  const navigation = useNavigation();
  const { patch, boluses } = useStore(usePatient().pump.state);
  const fix = useBluetoothProblem()?.fix;
  const open = boluses.find((tracked) => tracked.open);
  if (open) {
    const show = (): void => navigation.navigate('BolusProgress', { id: open.id });
    return <Button label="Show that bolus" variant="secondary" size="small" onPress={show} />;
  }
  if (code === 'simulatedPatch') return null;
  if (fix && (code === 'bluetoothOff' || code === 'bluetoothDenied')) {
    return <Button label={fix.label} variant="secondary" size="small" onPress={fix.apply} />;
  }
  return patch?.condition === 'ok' ? (
    <CheckPatchButton size="small" />
  ) : (
    <ChangePatchButton size="small" />
  );
}

/** Why no bolus can be sent now, and what to do about it. */
export function BlockRefusal({ block }: { block: BolusBlock }): ReactNode {
  return (
    <Refusal testID="bolus-block" message={block.message}>
      <WayOut code={block.code} />
    </Refusal>
  );
}
