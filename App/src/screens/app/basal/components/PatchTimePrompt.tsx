import type { ReactNode } from 'react';
import { MinorButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Confirm } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { formatClock, formatMinuteOfDay } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { useBasalCommand } from '../hooks/useBasalCommand';

/** The patch keeps its own time of day until the patient agrees to the phone's. */
export function PatchTimePrompt(): ReactNode {
  const { basal } = usePatient();
  const { nowMs } = usePumpNow();
  const { refusal, send } = useBasalCommand();
  const patchMinute = basal.patchTimeIfDifferent();
  if (patchMinute === undefined) return null;
  const [patchTime, phoneTime] = [formatMinuteOfDay(patchMinute), formatClock(nowMs)];

  return (
    <Notice
      tone="caution"
      title="Your patch is set to a different time"
      message={`It is ${patchTime} on the patch and ${phoneTime} on this phone. Basal follows the patch’s time.`}
    >
      <Refusal message={refusal} />
      <Confirm
        trigger={(ask) => <MinorButton label="Use the phone’s time" onPress={ask} />}
        title={`Set the patch to ${phoneTime}?`}
        message="Your basal changes right away to the rate for that time."
        confirmLabel="Set the time"
        onConfirm={() => send(() => basal.adoptPhoneTime())}
      />
    </Notice>
  );
}
