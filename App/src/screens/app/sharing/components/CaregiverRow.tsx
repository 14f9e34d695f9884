import { timeLeftMs, type SharedPerson } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Caption, Strong } from '@/components/Text';
import { formatDay, formatWhenIn } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { RevokeButton } from './RevokeButton';

interface CaregiverRowProps {
  person: SharedPerson;
  /** False while the server cannot be asked. */
  isCurrent: boolean;
}

function describeReach(reachable: boolean | undefined, pauseLeftMs: number): BadgeProps {
  const silent = { tone: 'caution', icon: BellOff } as const;
  if (reachable === undefined) return { ...silent, label: 'May not be reachable' };
  if (!reachable) return { ...silent, label: 'Not reachable now' };
  return pauseLeftMs > 0
    ? { ...silent, label: `Paused until ${formatWhenIn(pauseLeftMs)}` }
    : { label: 'Reachable now', tone: 'good', icon: BellRing };
}

export function CaregiverRow({ person, isCurrent }: CaregiverRowProps): ReactNode {
  const { ages } = usePatient();
  const { caregiverName, inviteEmail, changedAt, revokeUnconfirmed, pause } = person;
  const reachable = isCurrent ? person.reachable : undefined;
  const spread = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2';
  return (
    <View testID="caregiver" className="gap-3 p-4">
      <View className={spread}>
        <View className="shrink grow basis-40">
          <Strong>{caregiverName ?? inviteEmail}</Strong>
          <Caption>{inviteEmail}</Caption>
        </View>
        <RevokeButton share={person} />
      </View>
      <View className={spread}>
        <Badge {...describeReach(reachable, pause ? timeLeftMs(ages, pause) : 0)} />
        {changedAt && <Caption>Joined {formatDay(changedAt)}</Caption>}
      </View>
      {revokeUnconfirmed && (
        <Caption tone="caution">Revoke not confirmed. They may still have access.</Caption>
      )}
    </View>
  );
}
