import type { StopUseNotice } from '@companion/core';
import type { ReactNode } from 'react';
import { MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Caption, Strong } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';
import { useEngine } from '@/stores/engine';
import { dateOf, inOneLine } from '../wording';
import { StopBasal } from './StopBasal';

interface StopUseCardProps {
  notice: StopUseNotice;
  /** Beneath a warning, which already says whose it is and when. */
  underWarning?: boolean;
  disabled?: boolean;
}

/** The stop-use notice, small enough to share a small phone's screen with its warning (A5). */
export function StopUseCard({ notice, underWarning, disabled }: StopUseCardProps): ReactNode {
  const engine = useEngine();
  const { patientId, side, title, body, isPast, offers, raisedBootMs } = notice;
  const whose = engine.role === 'caregiver' && engine.care.labelOf(patientId);
  return (
    <Card
      testID={`stop-use-${side}`}
      outline={isPast ? undefined : 'warning'}
      className="gap-2 p-3.5"
    >
      <Strong role="heading" tone={isPast ? 'default' : 'warning'} className="font-semibold">
        {title}
      </Strong>
      {!underWarning && (
        <Caption>{inOneLine([whose, formatDayAndClock(dateOf(raisedBootMs))])}</Caption>
      )}
      {body.split('\n\n').map((paragraph) => (
        <Caption key={paragraph} tone="default" className="font-medium">
          {paragraph}
        </Caption>
      ))}
      {engine.role === 'patient' && side === 'low' && !isPast && (
        <StopBasal offered={offers.stopBasal} disabled={disabled} />
      )}
      {isPast && (
        <MinorButton
          label="Dismiss"
          accessibleName={`Dismiss: ${title}`}
          onPress={() => engine.alerts.dismissStopUse(notice)}
        />
      )}
    </Card>
  );
}
