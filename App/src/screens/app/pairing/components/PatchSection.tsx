import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { usePatient } from '@/stores/engine';
import { describePatch } from '../describe-patch';
import { FoundDevices } from './FoundDevices';
import { PairedDevice } from './PairedDevice';

/** The patch on Pairing. Taking one off is the patch change's job. */
export function PatchSection(): ReactNode {
  const navigation = useNavigation();
  const { patch, program, patchElsewhere, awaitingOffBody } = useStore(usePatient().pump.state);
  const worn = awaitingOffBody ?? patch ?? patchElsewhere;
  if (!worn) return <FoundDevices kind="patch" />;
  const label = awaitingOffBody ? 'May still be delivering' : 'Not paired with this phone';
  return (
    <PairedDevice
      kind="patch"
      serial={worn.serial}
      {...(patch
        ? describePatch(patch, program !== undefined)
        : { status: { label, tone: 'caution' } })}
    >
      <Button
        label="Change patch"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => navigation.navigate('PatchChange')}
      />
    </PairedDevice>
  );
}
