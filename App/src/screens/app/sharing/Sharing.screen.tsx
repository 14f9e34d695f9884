import type { Share } from '@companion/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/layouts/Screen.layout';
import { formatDayAndClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';
import { CaregiverRow } from './components/CaregiverRow';
import { InviteCard } from './components/InviteCard';
import { InviteForm } from './components/InviteForm';
import { RevokeDialog } from './components/RevokeDialog';

function howItEnded({ state, changedAt, expiresAt }: Share, nowMs: number): string {
  if (state !== 'revoked') return `Invite expired ${formatDayAndClock(expiresAt, nowMs)}`;
  return changedAt ? `Revoked ${formatDayAndClock(changedAt, nowMs)}` : 'Revoked';
}

export function SharingScreen(): ReactNode {
  const { sharing, sync } = usePatient();
  const offline = useStore(sync.state, (state) => state.offline);
  const { people, current } = useStore(sharing.state);
  const nowMs = useNow();
  const [refusal, setRefusal] = useState<string>();
  const [revoking, setRevoking] = useState<Share>();

  useEffect(() => {
    void sharing.refresh().then((outcome) => setRefusal(outcome.ok ? undefined : outcome.message));
  }, [sharing]);

  const active = people.filter(({ state }) => state === 'active');
  const invited = people.filter((it) => it.state === 'invited' && Date.parse(it.expiresAt) > nowMs);
  const earlier = people.filter((person) => !active.includes(person) && !invited.includes(person));

  return (
    <Screen title="Sharing">
      {!current && refusal && (
        <Notice tone="caution" title="This list may be out of date" message={refusal} />
      )}
      {/* The newest invite comes first, so that a new code appears right under the form. */}
      <InviteForm />
      {invited.map((person) => (
        <InviteCard key={person.id} share={person} onRevoke={() => setRevoking(person)} />
      ))}
      {active.length > 0 && (
        <ListSection
          title="Caregivers"
          footnote="A caregiver gets alarms while their phone is online and the app is running, also when it is locked. An iPhone needs the app opened again after a restart or a swipe away, and a browser needs its tab open."
        >
          {active.map((person) => (
            <CaregiverRow
              key={person.id}
              person={person}
              reachable={current && !offline ? person.reachable : undefined}
              nowMs={nowMs}
              onRevoke={() => setRevoking(person)}
            />
          ))}
        </ListSection>
      )}
      {earlier.length > 0 && (
        <ListSection title="Earlier">
          {earlier.map((person) => (
            <ListRow
              key={person.id}
              title={person.inviteEmail}
              detail={howItEnded(person, nowMs)}
            />
          ))}
        </ListSection>
      )}
      {revoking && <RevokeDialog share={revoking} onClose={() => setRevoking(undefined)} />}
    </Screen>
  );
}
