import { useNavigation } from '@react-navigation/native';
import Bandage from 'lucide-react-native/icons/bandage';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { mostUrgent } from '@/components/concerns/concern';
import { ListRow, ListSection } from '@/components/List';
import { HomeLayout } from '@/layouts/Home.layout';
import { usePatient } from '@/stores/engine';
import { usePhoneKind, useStatus } from '@/stores/status';
import { CancelBolusButton, ChangePatchButton } from '../bolus/components/PatchActions';
import { ManualGlucoseSheet } from '../glucose/ManualGlucose.sheet';
import { ActionTiles } from './components/ActionTiles';
import { useHomeConcerns } from './hooks/useHomeConcerns';

const VIEWER_HEADING = {
  title: 'From your dosing phone',
  detail: 'Glucose alarms sound there, not here.',
};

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
  const navigation = useNavigation();
  const status = useStatus();
  const isViewer = usePhoneKind() === 'viewer';
  const concerns = useHomeConcerns(status);
  const { boluses, patch } = useStore(usePatient().pump.state);
  const open = boluses.find((tracked) => tracked.open);
  const ownActions = {
    glucoseAction: <ManualGlucoseSheet />,
    patchAction: !status?.oldPatchMayDeliver && <ChangePatchButton size="small" />,
  };
  return (
    <HomeLayout
      status={status}
      {...(isViewer ? { from: VIEWER_HEADING } : ownActions)}
      concerns={concerns}
      actions={<ActionTiles calm={!isViewer && !mostUrgent(concerns)} />}
      // Cancel is pinned, so that no text size, banner or scrolling can put it out of view.
      footer={open && <CancelBolusButton cancel={open.cancel} size="small" />}
    >
      {patch && (
        <ListSection>
          <ListRow
            icon={Bandage}
            title="Change patch"
            onPress={() => navigation.navigate('PatchChange')}
          />
        </ListSection>
      )}
    </HomeLayout>
  );
}
