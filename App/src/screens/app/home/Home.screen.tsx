import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { mostUrgent } from '@/components/concerns/concern';
import { Concerns } from '@/components/concerns/Concerns';
import { PartBoundary } from '@/layouts/Boundaries';
import { HomeLayout } from '@/layouts/Home.layout';
import { usePatient } from '@/stores/engine';
import { ReadinessBanner } from '../readiness/ReadinessBanner';
import { ActionTiles } from './components/ActionTiles';
import { GlucoseCard } from './components/GlucoseCard';
import { LastDose } from './components/LastDose';
import { PatchCard } from './components/PatchCard';
import { useHomeConcerns } from './hooks/useHomeConcerns';

/** An app that starts in mid-bolus goes back to that bolus, unless it was opened for something else. */
function useReturnToOpenBolus(): void {
  const navigation = useNavigation();
  const { pump } = usePatient();
  useEffect(() => {
    const open = pump.state.getState().boluses.find((tracked) => tracked.open);
    if (open && navigation.isFocused()) navigation.navigate('BolusProgress', { id: open.id });
  }, [navigation, pump]);
}

export function HomeScreen(): ReactNode {
  useReturnToOpenBolus();
  const concerns = useHomeConcerns();
  return (
    <HomeLayout concerns={concerns}>
      <PartBoundary name="Glucose">
        <GlucoseCard />
      </PartBoundary>
      <Concerns concerns={concerns} />
      <ReadinessBanner />
      <ActionTiles calm={!mostUrgent(concerns)} />
      <PartBoundary name="The last dose">
        <LastDose />
      </PartBoundary>
      <PartBoundary name="The patch">
        <PatchCard />
      </PartBoundary>
    </HomeLayout>
  );
}
