import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { formatClock, formatDuration } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { CANCEL_NEWS } from '../../bolus/describe-progress';
import { CardHeading } from '../../home/components/CardHeading';

export function TempBasalCard(): ReactNode {
  const { basal } = usePatient();
  const { tempBasal, nowMs } = usePumpNow();
  if (!tempBasal) return null;
  const { percent, endsAtMs, cancel } = tempBasal;
  return (
    <Card testID="temp-basal-card" outline={cancel === 'unanswered' ? 'warning' : 'accent'}>
      <CardHeading
        icon={Percent}
        title={`Temp basal ${percent}%`}
        detail={
          endsAtMs > nowMs
            ? `${formatDuration(endsAtMs - nowMs)} left, until ${formatClock(endsAtMs)}`
            : `Due to end at ${formatClock(endsAtMs)}. Not yet confirmed.`
        }
      />
      {cancel === 'asked' && <Notice message={CANCEL_NEWS.asked} />}
      {cancel === 'unanswered' && (
        <Notice
          tone="warning"
          title="Cancel not confirmed"
          message="The patch has not answered, so the temp basal may be continuing. Keep the phone next to it."
        />
      )}
      <Button
        label={cancel === 'unanswered' ? 'Cancel again' : 'Cancel temp basal'}
        variant="secondary"
        size="small"
        onPress={() => basal.cancelTemp()}
      />
    </Card>
  );
}
