import { LIMITS, type Share } from '@companion/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { OneFieldForm } from '@/components/fields/OneFieldForm';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Caption, Title } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { formatDayAndClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';
import { CaregiverRow } from './components/CaregiverRow';
import { InviteCard } from './components/InviteCard';

function howItEnded({ state, changedAt, expiresAt }: Share): string {
  if (state !== 'revoked') return `Invite expired ${formatDayAndClock(expiresAt)}`;
  return changedAt ? `Revoked ${formatDayAndClock(changedAt)}` : 'Revoked';
}

export function SharingScreen(): ReactNode {
  const { sharing, sync } = usePatient();
  const { offline, clockIsWrong } = useStore(sync.state);
  const { people, current } = useStore(sharing.state);
  const nowMs = useNow();
  const [refusal, setRefusal] = useState<string>();

  useEffect(() => {
    void sharing.refresh().then((outcome) => setRefusal(outcome.ok ? undefined : outcome.message));
  }, [sharing]);

  const active = people.filter(({ state }) => state === 'active');
  // The expiry is a date of the server's, which a wrong clock here must not judge (T3).
  const isOpen = ({ expiresAt }: Share): boolean => clockIsWrong || Date.parse(expiresAt) > nowMs;
  const invited = people.filter((person) => person.state === 'invited' && isOpen(person));
  const earlier = people.filter((person) => !active.includes(person) && !invited.includes(person));

  return (
    <Screen title="Sharing">
      {!current && refusal && (
        <Notice tone="caution" title="This list may be out of date" message={refusal} />
      )}
      {/* The newest invite comes first, so that a new code appears right under the form. */}
      <Card>
        <Title>Invite a caregiver</Title>
        <Caption>
          They see your glucose and delivery history and get your alarms. They cannot control your
          patch.
        </Caption>
        <OneFieldForm
          label="Caregiver’s e-mail"
          hint={`No e-mail is sent. You get a code to pass on, valid for ${LIMITS.inviteHours} hours.`}
          inputMode="email"
          submitLabel="Create invite code"
          onSubmit={(email) => sharing.invite(email)}
        />
      </Card>
      {invited.map((person) => (
        <InviteCard key={person.id} share={person} />
      ))}
      {active.length > 0 && (
        <ListSection
          title="Caregivers"
          footnote="A caregiver gets alarms while their phone is online and the app is running, also when it is locked. An iPhone needs the app opened again after a restart or a swipe away, and a browser needs its tab open."
        >
          {active.map((person) => (
            <CaregiverRow key={person.id} person={person} isCurrent={current && !offline} />
          ))}
        </ListSection>
      )}
      {earlier.length > 0 && (
        <ListSection title="Earlier">
          {earlier.map((person) => (
            <ListRow key={person.id} title={person.inviteEmail} detail={howItEnded(person)} />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
