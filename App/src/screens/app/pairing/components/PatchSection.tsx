import type { Outcome, PatchCondition } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { usePatient } from '@/stores/engine';
import { FoundDevices } from './FoundDevices';
import { PairedDevice } from './PairedDevice';

const CONDITIONS: Record<PatchCondition, string | undefined> = {
  ok: undefined,
  occluded: 'Blocked. It delivers no insulin.',
  empty: 'Empty. It delivers no insulin.',
  expired: 'Expired. It delivers no insulin.',
  stopped: 'Stopped. It delivers no insulin.',
};

const STOPS_FOR_GOOD =
  'The patch is told to stop all insulin, a running bolus included, and cannot be used again.';

const QUESTIONS = {
  replace: {
    title: 'Replace the patch?',
    message: `${STOPS_FOR_GOOD} You get no basal insulin until a new patch is paired and has a program.`,
    confirmLabel: 'Stop and replace',
  },
  remove: {
    title: 'Remove the patch?',
    message: `${STOPS_FOR_GOOD} You then get no insulin through this app.`,
    confirmLabel: 'Stop and remove',
  },
  elsewhere: {
    title: 'Replace the patch?',
    message:
      'This phone cannot stop it, so it keeps delivering until you take it off. Boluses from the other phone may be missing here.',
    confirmLabel: 'Replace it',
  },
};

export function PatchSection(): ReactNode {
  const { pump } = usePatient();
  const { patch, patchElsewhere, awaitingOffBody } = useStore(pump.state);
  const [question, setQuestion] = useState<keyof typeof QUESTIONS>();
  const [isRemoving, setRemoving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [stoppedSerial, setStoppedSerial] = useState<string>();

  const report = (outcome: Outcome<unknown>): void =>
    setFailure(outcome.ok ? undefined : outcome.message);

  const remove = async (): Promise<void> => {
    setQuestion(undefined);
    setRemoving(true);
    const outcome = await pump.removePatch();
    setRemoving(false);
    setStoppedSerial(outcome.ok && outcome.value === 'stopped' ? patch?.serial : undefined);
    report(outcome);
  };

  function standing(): ReactNode {
    if (isRemoving) {
      return <Notice title="Stopping the patch…" message="Keep it near the phone." />;
    }
    if (awaitingOffBody) {
      return (
        <Notice
          tone="warning"
          title={`${awaitingOffBody.serial} may still be delivering insulin`}
          message="It has not confirmed that it stopped. Take it off your body before you pair another patch."
        >
          <Button label="It is off my body" onPress={() => report(pump.confirmOffBody())} />
        </Notice>
      );
    }
    if (patch) {
      return (
        <PairedDevice
          kind="patch"
          {...patch}
          fault={CONDITIONS[patch.condition]}
          onReplace={() => setQuestion('replace')}
          onRemove={() => setQuestion('remove')}
        />
      );
    }
    if (patchElsewhere) {
      return (
        <Notice
          tone="caution"
          title={`${patchElsewhere.serial} is bound to another phone`}
          message="A patch obeys only the phone that paired it. To deliver insulin from this phone, replace it with a new patch."
        >
          <Button label="Replace patch" onPress={() => setQuestion('elsewhere')} />
        </Notice>
      );
    }
    return (
      <>
        {stoppedSerial && (
          <Notice
            tone="good"
            title={`${stoppedSerial} has stopped`}
            message="You can take it off."
          />
        )}
        <FoundDevices kind="patch" />
      </>
    );
  }

  return (
    <>
      {standing()}
      {failure && <Notice tone="warning" message={failure} />}
      {question && (
        <ConfirmDialog
          open
          destructive
          {...QUESTIONS[question]}
          cancelLabel="Keep patch"
          onConfirm={remove}
          onCancel={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
