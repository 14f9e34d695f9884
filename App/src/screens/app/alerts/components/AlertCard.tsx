import type { Alert } from '@companion/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { Body, Caption } from '@/components/Text';
import { useEngine } from '@/stores/engine';
import { ANSWER_LABELS, describeState, describeTime, inOneLine, LEVELS, titleOf } from '../wording';
import { NextStepButton } from './NextStepButton';

/** What is still true has colour and an outline. What has ended is grey. */
export function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const { alerts, role } = useEngine();
  const { alarm, body, active, answered, ending, nextStep } = alert;
  const { label, icon } = LEVELS[alarm.level];
  const title = titleOf(alert);
  const state = describeState(alert);
  return (
    <Card testID="alert" outline={active ? alarm.level : undefined} className="gap-2">
      <CardHeading
        icon={icon}
        tone={active ? alarm.level : 'muted'}
        title={title}
        detail={inOneLine([
          label,
          describeTime(alert),
          role === 'caregiver' && alarm.simulated && 'Simulated',
        ])}
      />
      {active ? <Body>{body}</Body> : <Caption>{`${body} ${ending ?? ''}`}</Caption>}
      {state !== '' && (
        <Caption tone={active || !answered ? 'default' : 'muted'} className="font-medium">
          {state}
        </Caption>
      )}
      {nextStep && <NextStepButton step={nextStep} variant="secondary" />}
      {!answered && (
        <Button
          label={ANSWER_LABELS[role]}
          accessibleName={`${ANSWER_LABELS[role]}: ${title}`}
          variant={active ? 'primary' : 'secondary'}
          size="small"
          onPress={() => alerts.answer(alert.id)}
        />
      )}
    </Card>
  );
}
