import type { BasalCommand } from '@companion/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MinorButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Refusal } from '@/components/Refusal';
import { usePatient } from '@/stores/engine';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import type { BasalSender } from '../hooks/useBasalCommand';

const SUBJECTS = { program: 'Basal program', tempBasal: 'Temp basal' };

const STATES = {
  pending: { tone: 'info', words: 'being sent' },
  unconfirmed: { tone: 'warning', words: 'not confirmed' },
  failed: { tone: 'warning', words: 'did not start' },
  corrected: { tone: 'caution', words: 'started after all' },
} as const;

export function describeBasalCommand({ kind, state }: BasalCommand): {
  tone: 'info' | 'caution' | 'warning';
  title: string;
} {
  return { tone: STATES[state].tone, title: `${SUBJECTS[kind]} ${STATES[state].words}` };
}

/** The one thing to do about a basal command, if there is any. */
export function BasalCommandAction({ command }: { command: BasalCommand }): ReactNode {
  const { basal } = usePatient();
  if (command.state === 'pending') return null;
  if (command.state === 'unconfirmed') return <CheckPatchButton size="small" />;
  return <MinorButton label="Dismiss" onPress={() => basal.dismissCommand()} />;
}

/** The last basal command, until the patch has accepted it or the patient has seen how it ended. */
export function BasalCommandNotice({ refusal, sending }: Partial<BasalSender>): ReactNode {
  const command = useStore(usePatient().pump.state, (state) => state.basalCommand);
  return (
    <>
      <Refusal testID="basal-refusal" message={refusal} />
      {sending && command?.state !== 'pending' && <Notice message="Contacting the patch…" />}
      {command && (
        <Notice testID="basal-command" {...describeBasalCommand(command)} message={command.message}>
          <BasalCommandAction command={command} />
        </Notice>
      )}
    </>
  );
}
