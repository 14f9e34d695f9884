import type { Alert } from '@companion/core';
import Check from 'lucide-react-native/icons/check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, SimulatedMark } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Body, Caption, Title } from '@/components/Text';
import { useEngine } from '@/stores/engine';
import { ANSWER_LABELS, describeTime, titleOf } from '../wording';
import { AlertProgress } from './AlertProgress';

const LEVELS = {
  warning: { label: 'Warning', icon: OctagonAlert },
  caution: { label: 'Caution', icon: TriangleAlert },
};

export function AlertCard({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactNode {
  const { alerts, role } = useEngine();
  const { alarm, body, active, answered } = alert;
  const title = titleOf(alert);
  return (
    <Card testID="alert" outline={answered ? undefined : alarm.level}>
      <View className="flex-row flex-wrap gap-2">
        <Badge {...LEVELS[alarm.level]} tone={alarm.level} />
        <Badge label={active ? 'Active' : 'Ended'} tone={active ? alarm.level : 'muted'} />
        {role === 'caregiver' && alarm.simulated && <SimulatedMark />}
      </View>
      <View className="gap-1">
        <Title>{title}</Title>
        <Body>{body}</Body>
        <Caption>{describeTime(alert, nowMs)}</Caption>
      </View>
      <View className="flex-row flex-wrap gap-2 web:empty:hidden">
        {answered && <Badge label={role === 'patient' ? 'Acknowledged' : 'Seen'} icon={Check} />}
        <AlertProgress alert={alert} />
      </View>
      {!answered && (
        <Button
          label={ANSWER_LABELS[role]}
          accessibleName={`${ANSWER_LABELS[role]}: ${title}`}
          variant="secondary"
          size="small"
          onPress={() => alerts.answer(alert.id)}
        />
      )}
    </Card>
  );
}
