import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/overlays/Toast';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { BasalStep } from './components/BasalStep';
import { PairStep } from './components/PairStep';
import { RemoveStep } from './components/RemoveStep';

/** The step follows from the pump's state, so leaving or restarting part-way loses nothing. */
export function PatchChangeScreen({ navigation, route }: RouteProps<'PatchChange'>): ReactNode {
  const { pump } = usePatient();
  const { patch, patchElsewhere, replacedElsewhere, awaitingOffBody } = useStore(pump.state);
  const [oldPatchId] = useState(route.params?.keepPatch ? undefined : patch?.deviceId);
  const [removing, setRemoving] = useState(false);
  const [stoppedSerial, setStoppedSerial] = useState<string>();
  const [refusal, setRefusal] = useState<string>();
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

  async function remove(): Promise<void> {
    setRemoving(true);
    const outcome = await pump.removePatch();
    setRemoving(false);
    setRefusal(outcome.ok ? undefined : outcome.message);
    if (outcome.ok && outcome.value === 'stopped') setStoppedSerial(patch?.serial);
  }

  function confirmOffBody(): void {
    const outcome = pump.confirmOffBody();
    setRefusal(outcome.ok ? undefined : outcome.message);
  }

  if (done) return null;
  const toRemove = patch
    ? patch.deviceId === oldPatchId || patch.condition !== 'ok'
    : Boolean(patchElsewhere ?? awaitingOffBody);
  if (removing || toRemove) {
    return (
      <RemoveStep
        removing={removing}
        refusal={refusal}
        onRemove={remove}
        onOffBody={confirmOffBody}
      />
    );
  }
  return patch ? <BasalStep patch={patch} /> : <PairStep stoppedSerial={stoppedSerial} />;
}
