import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { mostUrgent } from '@/components/concerns/concern';
import { PartBoundary } from '@/layouts/Boundaries';
import { HomeLayout } from '@/layouts/Home.layout';
import { usePatient } from '@/stores/engine';
import { CancelBolusButton } from '../bolus/components/PatchActions';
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
  // Cancel is pinned, so that no text size, banner or scrolling can put it out of view.
  const open = useStore(usePatient().pump.state).boluses.find((tracked) => tracked.open);
  return (
    <HomeLayout
      hero={(part) => <GlucoseCard part={part} />}
      concerns={concerns}
      footer={open && <CancelBolusButton cancel={open.cancel} size="small" />}
    >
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
