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
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/overlays/Sheet';
import { HomeLayout } from '@/layouts/Home.layout';
import { Screen } from '@/layouts/Screen.layout';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import { lowsFirst } from '../alerts/alert-concerns';
import { ReadinessBanner } from '../readiness/ReadinessBanner';
import { PatientFacts } from './components/PatientFacts';
import { PatientGlucose } from './components/PatientGlucose';
import { PatientPicker } from './components/PatientPicker';
import { RedeemForm } from './components/RedeemForm';
import { patientConcerns, useOwnConcerns } from './hooks/useCareConcerns';
import { useOverviews } from './hooks/useOverviews';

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

export function CaregiverHomeScreen(): ReactNode {
  const { care, alerts } = useCaregiver();
  const selectedId = useStore(care.state, (state) => state.selectedId);
  const alertsState = useStore(alerts.state);
  const patients = useOverviews();
  const own = useOwnConcerns();
  const nowMs = useNow();
  const patient = patients.find(({ summary }) => summary.id === selectedId);

  if (!patient) {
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

  const theirs = patientConcerns(patient.summary, alertsState, nowMs).map((concern) =>
    patients.length > 1 ? named(concern, patient.label) : concern,
  );
  const concerns = lowsFirst([
    ...theirs.filter(({ tone }) => tone === 'warning'),
    ...own,
    ...theirs.filter(({ tone }) => tone !== 'warning'),
  ]);
  return (
    <HomeLayout
      picker={<PatientPicker />}
      hero={(part) => <PatientGlucose patient={patient} part={part} />}
      concerns={concerns}
    >
      <PatientFacts patient={patient} />
      <Links />
    </HomeLayout>
  );
}
