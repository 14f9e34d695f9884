import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Banners } from '@/layouts/Banners';
import { Screen } from '@/layouts/Screen.layout';
import { usePatient } from '@/stores/engine';
import { StopUseCards } from '../alerts/StopUseCards';
import { BasalCommandNotice } from '../basal/components/BasalCommandNotice';
import { TempBasalCard } from '../basal/components/TempBasalCard';
import { ActionTiles } from './components/ActionTiles';
import { BolusCards } from './components/BolusCards';
import { GlucoseCard } from './components/GlucoseCard';
import { PatchCard } from './components/PatchCard';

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
  return (
    <Screen title="Home">
      <BolusCards />
      <BasalCommandNotice />
      <TempBasalCard />
      <StopUseCards />
      <Banners />
      <GlucoseCard />
      <ActionTiles />
      <PatchCard />
    </Screen>
  );
}
