import type { SharedPerson } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/List';
import { Caption } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';

function Reachable({ reachable }: { reachable: boolean | undefined }): ReactNode {
  if (reachable)
    return <Badge label="Reachable now" tone="good" icon={BellRing} className="mt-1" />;
  const label = reachable === false ? 'Not reachable now' : 'May not be reachable';
  return <Badge label={label} tone="caution" icon={BellOff} className="mt-1" />;
}

interface CaregiverRowProps {
  person: SharedPerson;
  /** Undefined while the server cannot be asked. */
  reachable: boolean | undefined;
  nowMs: number;
  onRevoke: () => void;
}

export function CaregiverRow({ person, reachable, nowMs, onRevoke }: CaregiverRowProps): ReactNode {
  const { caregiverName, inviteEmail, changedAt, revokeUnconfirmed } = person;
  const name = caregiverName ?? inviteEmail;
  return (
    <ListRow testID="caregiver" icon={UserRound} title={name} detail={inviteEmail}>
      {changedAt && <Caption>Joined {formatDayAndClock(changedAt, nowMs)}</Caption>}
      <Reachable reachable={reachable} />
      {revokeUnconfirmed && (
        <Caption tone="caution">Revoke not confirmed. They may still have access.</Caption>
      )}
      <Button
        label="Revoke"
        accessibleName={`Revoke ${name}`}
        variant="dangerSoft"
        size="small"
        className="mt-2 self-start"
        onPress={onRevoke}
      />
    </ListRow>
  );
}
