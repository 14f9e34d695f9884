import type { Alert } from '@companion/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, SimulatedMark } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { Body, Caption } from '@/components/Text';
import { useEngine } from '@/stores/engine';
import { ANSWER_LABELS, describeTime, LEVELS, titleOf } from '../wording';
import { AlertProgress } from './AlertProgress';
import { NextStepButton } from './NextStepButton';

/** What is still true has colour and an outline. What has ended is grey. */
export function AlertCard({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactNode {
  const { alerts, role } = useEngine();
  const { alarm, body, active, answered, ending, nextStep } = alert;
  const { label, icon } = LEVELS[alarm.level];
  const title = titleOf(alert);
  return (
    <Card testID="alert" outline={active ? alarm.level : undefined} className="gap-2">
      <CardHeading
        icon={icon}
        tone={active ? alarm.level : 'muted'}
        title={title}
        detail={describeTime(alert, nowMs)}
      />
      {active ? <Body>{body}</Body> : <Caption>{`${body} ${ending ?? ''}`}</Caption>}
      <View className="flex-row flex-wrap gap-2">
        <Badge label={active ? `${label} · Active` : label} tone={active ? alarm.level : 'muted'} />
        {answered && <Badge label={role === 'patient' ? 'Acknowledged' : 'Seen'} icon={Check} />}
        <AlertProgress alert={alert} />
        {role === 'caregiver' && alarm.simulated && <SimulatedMark />}
      </View>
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
