import type { Share } from '@companion/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/layouts/Screen.layout';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';
import { InviteCard } from './components/InviteCard';
import { InviteForm } from './components/InviteForm';
import { RevokeDialog } from './components/RevokeDialog';

function Reach({ reachable }: { reachable: boolean | undefined }): ReactNode {
  if (reachable)
    return <Badge label="Reachable now" tone="good" icon={BellRing} className="mt-1" />;
  const label = reachable === false ? 'Not reachable now' : 'Reach unknown';
  return <Badge label={label} tone="caution" icon={BellOff} className="mt-1" />;
}

export function SharingScreen(): ReactNode {
  const { sharing, sync } = usePatient();
  const offline = useStore(sync.state, (state) => state.offline);
  const { shares, current } = useStore(sharing.state);
  const nowMs = useNow();
  const [refusal, setRefusal] = useState<string>();
  const [revoking, setRevoking] = useState<Share>();

  useEffect(() => {
    void sharing.refresh().then((outcome) => setRefusal(outcome.ok ? undefined : outcome.message));
  }, [sharing]);

  const active = shares.filter(({ state }) => state === 'active');
  const invited = shares.filter((it) => it.state === 'invited' && Date.parse(it.expiresAt) > nowMs);
  const ended = shares.filter((share) => !active.includes(share) && !invited.includes(share));

  return (
    <Screen title="Sharing">
      {!current && refusal && (
        <Notice tone="caution" title="This list may be out of date" message={refusal} />
      )}
      {active.length > 0 && (
        <ListSection
          title="Caregivers"
          footnote="Alarms reach a caregiver only while their app is connected and allowed to sound. On an iPhone it must be open on screen."
        >
          {active.map((share) => (
            <ListRow
              key={share.id}
              testID="caregiver"
              icon={UserRound}
              title={share.caregiverName ?? share.inviteEmail}
              detail={share.inviteEmail}
            >
              <Reach reachable={current && !offline ? share.reachable : undefined} />
              <Button
                label="Revoke"
                accessibleName={`Revoke ${share.caregiverName ?? share.inviteEmail}`}
                variant="dangerSoft"
                size="small"
                className="mt-2 self-start"
                onPress={() => setRevoking(share)}
              />
            </ListRow>
          ))}
        </ListSection>
      )}
      {invited.map((share) => (
        <InviteCard key={share.id} share={share} onRevoke={() => setRevoking(share)} />
      ))}
      <InviteForm />
      {ended.length > 0 && (
        <ListSection title="Earlier">
          {ended.map(({ id, inviteEmail, state }) => (
            <ListRow
              key={id}
              title={inviteEmail}
              detail={state === 'revoked' ? 'Revoked' : 'Invite expired'}
            />
          ))}
        </ListSection>
      )}
      {revoking && <RevokeDialog share={revoking} onClose={() => setRevoking(undefined)} />}
    </Screen>
  );
}
