import { formatUnits, type Outcome, type Patch } from '@companion/core';
import Bandage from 'lucide-react-native/icons/bandage';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { useArmed } from '@/lib/useArmed';
import { usePatient } from '@/stores/engine';
import { PairedDevice } from '../../pairing/components/PairedDevice';
import { RadioProblem } from '../../pairing/components/RadioProblem';
import { describePatch } from '../../pairing/describe-patch';
import { Step } from './Step';

const TAKES_ROLE =
  'This becomes your dosing phone. Caregivers then see only its patch and sensor, so pair both here.';

interface RemoveStepProps {
  removing: boolean;
  onRemove: () => Promise<Outcome<unknown>>;
}

/** It takes the place of "Stop and remove", and must not be confirmed unread. */
function OffBodyButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label="It is off my body" disabled={!useArmed()} onPress={onPress} />;
}

function whatIsLost({ reservoirU, link }: Patch, bolusOpen: boolean): string {
  if (bolusOpen && link !== 'connected') {
    return 'The patch is not connected. Your bolus may go on until you take it off.';
  }
  if (bolusOpen) return 'Your bolus stops when the patch does. The patch cannot be restarted.';
  const left = reservoirU === undefined ? '' : `It still has ${formatUnits(reservoirU)} U. `;
  return `${left}It cannot be restarted.`;
}

export function RemoveStep({ removing, onRemove }: RemoveStepProps): ReactNode {
  const { pump, pairing } = usePatient();
  const state = useStore(pump.state);
  const { patch, program, patchElsewhere, replacedElsewhere, awaitingOffBody, boluses } = state;
  const [asking, setAsking] = useState(false);
  const [outcome, setOutcome] = useState<Outcome<unknown>>();
  const remove = (): Promise<void> => onRemove().then(setOutcome);
  const footer = (button: ReactNode): ReactNode => (
    <>
      <Refusal message={outcome?.ok === false ? outcome.message : undefined} />
      {button}
    </>
  );

  if (removing) {
    return (
      <Step
        step="Remove"
        icon={Bandage}
        title="Stopping the patch…"
        message="This can take up to 10 seconds."
        footer={<Button label="Stopping…" variant="secondary" busy onPress={remove} />}
      />
    );
  }
  if (awaitingOffBody) {
    return (
      <Step
        step="Remove"
        icon={OctagonAlert}
        tone="warning"
        title="Take the patch off now"
        message={`${awaitingOffBody.serial} may still be delivering insulin. Take it off before you pair a new one.`}
        footer={footer(<OffBodyButton onPress={() => setOutcome(pump.confirmOffBody())} />)}
      />
    );
  }

  // A working patch is lost for good, so that asks first. One that has failed does not.
  const works = !patch || patch.condition === 'ok';
  const label = patch ? 'Stop and remove' : 'Remove old patch';
  const bolusOpen = boluses.some(({ open }) => open);
  return (
    <Step
      step="Remove"
      icon={Bandage}
      title="Remove the old patch"
      message={
        patch
          ? `${replacedElsewhere ? 'It was removed on another phone.' : 'Have a new patch ready.'} Stop this one, then take it off.`
          : `This phone cannot control ${patchElsewhere?.serial}. It keeps delivering until you take it off.`
      }
      footer={footer(
        <Button label={label} variant="danger" onPress={works ? () => setAsking(true) : remove} />,
      )}
    >
      <RadioProblem />
      {patch && (
        <PairedDevice
          kind="patch"
          serial={patch.serial}
          {...describePatch(patch, program !== undefined)}
        />
      )}
      <ConfirmDialog
        destructive
        open={asking}
        title={patch ? 'Stop this patch?' : 'Remove this patch?'}
        message={
          patch
            ? whatIsLost(patch, bolusOpen)
            : 'Its latest boluses may be missing from this phone’s active insulin.'
        }
        confirmLabel={patch ? 'Stop patch' : 'Remove it'}
        cancelLabel="Keep patch"
        onConfirm={() => {
          setAsking(false);
          void remove();
        }}
        onCancel={() => setAsking(false)}
      >
        {!patch && pairing.takesRole({ kind: 'patch' }) && (
          <Notice tone="caution" message={TAKES_ROLE} />
        )}
      </ConfirmDialog>
    </Step>
  );
}
