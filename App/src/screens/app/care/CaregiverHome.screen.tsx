import type { LinkedPatient } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import type { Concern } from '@/components/concerns/concern';
import { Concerns } from '@/components/concerns/Concerns';
import { EmptyState } from '@/components/EmptyState';
import { OneFieldForm } from '@/components/fields/OneFieldForm';
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/overlays/Sheet';
import { HomeLayout } from '@/layouts/Home.layout';
import { Screen } from '@/layouts/Screen.layout';
import { useCaregiver } from '@/stores/engine';
import { useStatus } from '@/stores/status';
import { lowsFirst } from '../alerts/alert-concerns';
import { PauseAlarms } from '../alerts/components/QuietAlarms';
import { ReadinessBanner } from '../readiness/ReadinessBanner';
import { PatientPicker } from './components/PatientPicker';
import { useOwnConcerns, usePatientConcerns } from './hooks/useCareConcerns';

function RedeemForm({ onLinked }: { onLinked?: () => void }): ReactNode {
  const { care, user } = useCaregiver();
  return (
    <OneFieldForm
      label="Enter invite code"
      hint={`Six digits, from a patient who has invited ${user.email}.`}
      inputMode="numeric"
      submitLabel="Link patient"
      onSubmit={(code) => care.redeem(code)}
      onAccepted={onLinked}
    />
  );
}

function Links(): ReactNode {
  const navigation = useNavigation();
  const [entering, setEntering] = useState(false);
  const close = (): void => setEntering(false);
  return (
    <>
      <ListSection>
        <ListRow
          icon={Moon}
          title="Watch screen"
          detail="A dim display for the bedside"
          onPress={() => navigation.navigate('Watch')}
        />
        <ListRow icon={UserRoundPlus} title="Enter invite code" onPress={() => setEntering(true)} />
      </ListSection>
      <Sheet open={entering} title="Link another patient" onClose={close}>
        <RedeemForm onLinked={close} />
      </Sheet>
    </>
  );
}

function named(concern: Concern, name: string): Concern {
  const { title, detail, line = title } = concern;
  return { ...concern, detail: detail ? `${name} · ${detail}` : name, line: `${name}: ${line}` };
}

function PatientHome({ patient, own }: { patient: LinkedPatient; own: Concern[] }): ReactNode {
  const { care } = useCaregiver();
  const { id, displayName, email } = patient;
  const status = useStatus(id);
  const label = care.labelOf(id) ?? displayName;
  const hasOthers = useStore(care.state, ({ patients }) => patients.length > 1);
  const theirs = usePatientConcerns(patient, { besideBanner: true }).map((concern) =>
    hasOthers ? named(concern, label) : concern,
  );
  const concerns = lowsFirst([
    ...theirs.filter(({ tone }) => tone === 'warning'),
    ...own,
    ...theirs.filter(({ tone }) => tone !== 'warning'),
  ]);
  return (
    <HomeLayout
      picker={hasOthers && <PatientPicker />}
      status={status}
      from={{ title: displayName, detail: label === displayName ? undefined : email }}
      concerns={concerns}
      actions={<PauseAlarms key={id} patientId={id} />}
    >
      <Links />
    </HomeLayout>
  );
}

export function CaregiverHomeScreen(): ReactNode {
  const { patients, selectedId } = useStore(useCaregiver().care.state);
  const own = useOwnConcerns();
  const patient = patients.find(({ id }) => id === selectedId);
  if (patient) return <PatientHome patient={patient} own={own} />;
  return (
    <Screen title="Home">
      <Concerns concerns={own} />
      <ReadinessBanner />
      <EmptyState
        icon={UsersRound}
        title="Nobody shares with you"
        message="Ask the patient to invite you from Sharing in their app. They will give you a code."
      />
      <Card>
        <RedeemForm />
      </Card>
    </Screen>
  );
}
