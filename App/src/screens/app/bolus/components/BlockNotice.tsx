import type { BolusBlock } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/stores/engine';
import { CheckPatchButton } from './PatchActions';

function WayOut(): ReactNode {
  const navigation = useNavigation();
  const { patch, patchElsewhere, boluses } = useStore(usePatient().pump.state);
  const open = boluses.find((tracked) => tracked.open);
  if (open) {
    const show = (): void => navigation.navigate('BolusProgress', { id: open.id });
    return <Button label="Show that bolus" variant="secondary" size="small" onPress={show} />;
  }
  if (patch?.condition === 'ok') return <CheckPatchButton size="small" />;
  return (
    <Button
      label={patch || patchElsewhere ? 'Replace patch' : 'Pair a patch'}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Pairing')}
    />
  );
}

/** Why no bolus can be sent now, and what to do about it. */
export function BlockNotice({ block }: { block: BolusBlock }): ReactNode {
  return (
    <Notice
      testID="bolus-block"
      tone="warning"
      title="No bolus can be sent now"
      message={block.message}
    >
      <WayOut />
    </Notice>
  );
}
