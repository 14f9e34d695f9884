import type { Alert } from '@companion/core';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { formatWhen } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { describeRelay } from '../wording';

const STAGES = {
  waiting: { icon: CloudOff, tone: 'caution' },
  sent: { icon: Send, tone: 'muted' },
  reached: { icon: CheckCheck, tone: 'muted' },
  seen: { icon: Eye, tone: 'good' },
} as const;

/** What the other side knows: the caregivers for a patient, and the patient for a caregiver. */
export function AlertProgress({
  alert,
  className,
}: {
  alert: Alert;
  className?: string;
}): ReactNode {
  const { relay, patientName, alarm, acknowledgedAt } = alert;
  const nowMs = useNow();
  if (relay)
    return <Badge label={describeRelay(relay)} {...STAGES[relay.stage]} className={className} />;
  if (patientName === undefined) return null;
  if (acknowledgedAt) {
    const label = `${patientName} acknowledged at ${formatWhen(acknowledgedAt, nowMs)}`;
    return <Badge label={label} icon={Check} tone="good" className={className} />;
  }
  return (
    alarm.level === 'warning' && (
      <Badge label="They have not acknowledged it" className={className} />
    )
  );
}
