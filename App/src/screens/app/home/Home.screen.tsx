import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Banners } from '@/layouts/Banners';
import { Screen } from '@/layouts/Screen.layout';
import { usePatient } from '@/stores/engine';
import { StopUseCards } from '../alerts/StopUseCards';
import { BasalCommandNotice } from '../basal/components/BasalCommandNotice';
import { TempBasalCard } from '../basal/components/TempBasalCard';
import { ActionTiles } from './components/ActionTiles';
import { BolusCards, needsAttention } from './components/BolusCards';
import { GlucoseCard } from './components/GlucoseCard';
import { NoPatchCard } from './components/NoPatchCard';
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

/** What is running or went wrong lies at the top, where a page left scrolled would hide it. */
function useTopInView(): RefObject<ScrollView | null> {
  const page = useRef<ScrollView>(null);
  const news = useStore(usePatient().pump.state, ({ boluses, basalCommand, tempBasal }) =>
    [boluses.find(needsAttention)?.bolus.state, basalCommand?.state, tempBasal?.id].join(''),
  );
  useFocusEffect(
    useCallback(() => {
      if (news) page.current?.scrollTo({ y: 0, animated: false });
    }, [news]),
  );
  return page;
}

export function HomeScreen(): ReactNode {
  useReturnToOpenBolus();
  const page = useTopInView();
  const stillOnBody = useStore(usePatient().pump.state, (state) => Boolean(state.awaitingOffBody));
  return (
    <Screen title="Home" scroll={false}>
      <ScrollView ref={page} contentContainerClassName="gap-4 p-4">
        <BolusCards />
        {stillOnBody && <NoPatchCard />}
        <BasalCommandNotice />
        <TempBasalCard />
        <StopUseCards />
        <Banners />
        <GlucoseCard />
        <ActionTiles />
        {!stillOnBody && <PatchCard />}
      </ScrollView>
    </Screen>
  );
}
