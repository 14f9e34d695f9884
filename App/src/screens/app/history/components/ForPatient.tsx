import type { Care } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useEngine } from '@/stores/engine';

interface ForPatientProps {
  children: (patientId: string) => ReactNode;
}

function ForWatched({ care, children }: ForPatientProps & { care: Care }): ReactNode {
  const navigation = useNavigation();
  const { patients, selectedId, removed } = useStore(care.state);
  if (selectedId !== undefined && patients.some(({ id }) => id === selectedId)) {
    return <Fragment key={selectedId}>{children(selectedId)}</Fragment>;
  }
  const ended = removed.at(-1);
  return (
    <ScrollView contentContainerClassName="px-4">
      <EmptyState
        icon={ended ? UserRoundX : UsersRound}
        title={ended ? `${ended.displayName}: access removed` : 'Nobody shares with you yet'}
        message="To see someone’s records, enter their invite code on Home."
      >
        <Button
          label="Go to Home"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

/** Whose records to show: a patient's own, or those of the patient whom a caregiver has picked. */
export function ForPatient({ children }: ForPatientProps): ReactNode {
  const engine = useEngine();
  if (engine.role === 'patient') return children(engine.user.id);
  return <ForWatched care={engine.care}>{children}</ForWatched>;
}
