import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/stores/engine';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import type { BasalSender } from '../hooks/useBasalCommand';

const SUBJECTS = { program: 'Basal program', tempBasal: 'Temp basal' };

const STATES = {
  pending: { tone: 'info', word: 'being sent' },
  unconfirmed: { tone: 'warning', word: 'unconfirmed' },
  failed: { tone: 'warning', word: 'not taken' },
  corrected: { tone: 'caution', word: 'taken after all' },
} as const;

/** The last basal command, until the patch has taken it or the patient has seen what became of it. */
export function BasalCommandNotice({ refusal, sending }: Partial<BasalSender>): ReactNode {
  const { pump, basal } = usePatient();
  const command = useStore(pump.state, (state) => state.basalCommand);
  return (
    <>
      {refusal && (
        <Notice testID="basal-refusal" tone="warning" title="Nothing changed" message={refusal} />
      )}
      {sending && command?.state !== 'pending' && <Notice message="Reaching the patch…" />}
      {command && (
        <Notice
          testID="basal-command"
          tone={STATES[command.state].tone}
          title={`${SUBJECTS[command.kind]} ${STATES[command.state].word}`}
          message={command.message}
        >
          {command.state === 'unconfirmed' && <CheckPatchButton size="small" />}
          {(command.state === 'failed' || command.state === 'corrected') && (
            <Button
              label="Dismiss"
              variant="secondary"
              size="small"
              onPress={() => basal.dismissCommand()}
            />
          )}
        </Notice>
      )}
    </>
  );
}
