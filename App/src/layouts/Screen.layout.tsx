import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import UserRound from 'lucide-react-native/icons/user-round';
import { use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SimulatedMark } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { CautionBanner } from '@/screens/app/alerts/CautionBanner';
import { simulatorControls } from '@/screens/app/simulator/controls';
import { useEngine } from '@/stores/engine';
import { useCovered } from '@/stores/layers';
import { useShowsSimulatedData } from '@/stores/status';
import { PartBoundary } from './Boundaries';
import { Page, type PageProps } from './Page.layout';
import { SyncStrip } from './SyncStrip';

function TabActions(): ReactNode {
  const navigation = useNavigation();
  const count = useStore(useEngine().alerts.state, (state) => state.unanswered);
  return (
    <>
      <IconButton
        icon={Bell}
        label={count > 0 ? `Alerts, ${count} new` : 'Alerts'}
        count={count}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon={UserRound}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

interface ScreenProps extends Omit<PageProps, 'onBack' | 'mark' | 'strip' | 'banner' | 'overTabs'> {
  /** In place of going back. Null hides the button. */
  onBack?: (() => void) | null;
}

/** A signed-in page. A tab gets Alerts and Settings in its header; any other gets Back. */
export function Screen({ onBack, actions, ...page }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const { role, alerts } = useEngine();
  const hasCaution = useStore(alerts.state, (state) => state.banner !== undefined);
  const focused = useIsFocused();
  const covered = useCovered();
  const simulated = useShowsSimulatedData();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Page
      {...page}
      overTabs={isTab}
      onBack={isTab || onBack === null ? undefined : (onBack ?? (() => navigation.goBack()))}
      mark={simulated && <SimulatedMark className="bg-transparent px-0 py-0" />}
      strip={
        <PartBoundary name="The sync status">
          <SyncStrip />
        </PartBoundary>
      }
      banner={hasCaution && focused && !covered && <CautionBanner />}
      actions={
        <>
          {actions}
          {role === 'patient' && simulatorControls && <simulatorControls.SimulatorSheet />}
          {isTab && <TabActions />}
        </>
      }
    />
  );
}
