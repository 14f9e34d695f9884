import { timeLeftMs, type SharedPerson } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Caption, Strong } from '@/components/Text';
import { formatDay, formatWhen } from '@/lib/time';
import { usePatient } from '@/stores/engine';

interface CaregiverRowProps {
  person: SharedPerson;
  /** Undefined while the server cannot be asked. */
  reachable: boolean | undefined;
  nowMs: number;
  onRevoke: () => void;
}

function describeReach({ reachable, nowMs }: CaregiverRowProps, pauseLeftMs: number): BadgeProps {
  const silent = { tone: 'caution', icon: BellOff } as const;
  if (reachable === undefined) return { ...silent, label: 'May not be reachable' };
  if (!reachable) return { ...silent, label: 'Not reachable now' };
  return pauseLeftMs > 0
    ? { ...silent, label: `Paused until ${formatWhen(nowMs + pauseLeftMs, nowMs)}` }
    : { label: 'Reachable now', tone: 'good', icon: BellRing };
}

export function CaregiverRow(props: CaregiverRowProps): ReactNode {
  const { ages } = usePatient();
  const { caregiverName, inviteEmail, changedAt, revokeUnconfirmed, pause } = props.person;
  const name = caregiverName ?? inviteEmail;
  const spread = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2';
  return (
    <View testID="caregiver" className="gap-3 p-4">
      <View className={spread}>
        <View className="shrink grow basis-40">
          <Strong>{name}</Strong>
          <Caption>{inviteEmail}</Caption>
        </View>
        <Button
          label="Revoke"
          accessibleName={`Revoke ${name}`}
          variant="dangerSoft"
          size="small"
          onPress={props.onRevoke}
        />
      </View>
      <View className={spread}>
        <Badge {...describeReach(props, pause ? timeLeftMs(ages, pause) : 0)} />
        {changedAt && <Caption>Joined {formatDay(changedAt, props.nowMs)}</Caption>}
      </View>
      {revokeUnconfirmed && (
        <Caption tone="caution">Revoke not confirmed. They may still have access.</Caption>
      )}
    </View>
  );
}
