import type { Outcome } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlays/Toast';
import { useWhileVisible } from '@/lib/useWhileVisible';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { FoundDevices } from '../pairing/components/FoundDevices';
import { RadioProblem } from '../pairing/components/RadioProblem';
import { BasalStep } from './components/BasalStep';
import { RemoveStep } from './components/RemoveStep';
import { Step } from './components/Step';

function PairStep({ stoppedSerial }: { stoppedSerial?: string }): ReactNode {
  const navigation = useNavigation();
  const { pairing } = usePatient();
  const isPairing = useStore(pairing.state, (state) => state.pairing !== undefined);
  useWhileVisible(pairing.scan);
  return (
    <Step
      step="Pair"
      icon={Bluetooth}
      title="Pair the new patch"
      message="Hold it near the phone. Tap the serial number that is printed on it."
      footer={
        <Button
          label="Not now"
          variant="quiet"
          disabled={isPairing}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {stoppedSerial && <Notice tone="good" title={`${stoppedSerial} has stopped. Take it off.`} />}
      <RadioProblem />
      <FoundDevices kind="patch" />
    </Step>
  );
}

/** The step follows from the pump's state, so leaving or restarting part-way loses nothing. */
export function PatchChangeScreen({ navigation, route }: RouteProps<'PatchChange'>): ReactNode {
  const { pump } = usePatient();
  const { patch, patchElsewhere, replacedElsewhere, awaitingOffBody } = useStore(pump.state);
  const [oldPatchId] = useState(route.params?.keepPatch ? undefined : patch?.deviceId);
  const [removing, setRemoving] = useState(false);
  const [stoppedSerial, setStoppedSerial] = useState<string>();
  useEffect(() => pump.refresh(), [pump]);

  // When another phone has the new patch, only the old one is to be removed here. Going on would
  // ask for that new patch to be taken off too.
  const [onlyRemove] = useState(replacedElsewhere !== undefined);
  const done = onlyRemove && !removing && !patch && !awaitingOffBody;
  useEffect(() => {
    if (!done) return;
    showToast('The old patch is removed');
    navigation.goBack();
  }, [done, navigation]);

  async function remove(): Promise<Outcome<unknown>> {
    setRemoving(true);
    const outcome = await pump.removePatch();
    setRemoving(false);
    if (outcome.ok && outcome.value === 'stopped') setStoppedSerial(patch?.serial);
    return outcome;
  }

  if (done) return null;
  const toRemove = patch
    ? patch.deviceId === oldPatchId || patch.condition !== 'ok'
    : Boolean(patchElsewhere ?? awaitingOffBody);
  if (removing || toRemove) return <RemoveStep removing={removing} onRemove={remove} />;
  return patch ? <BasalStep patch={patch} /> : <PairStep stoppedSerial={stoppedSerial} />;
}
