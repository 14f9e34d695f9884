import type { Bolus } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Syringe from 'lucide-react-native/icons/syringe';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { describeBolus } from '@/components/bolus/describe-bolus';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, ListSection } from '@/components/List';
import { Banners } from '@/layouts/Banners';
import { Screen } from '@/layouts/Screen.layout';
import { formatDayAndClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import { ActiveAlerts } from './components/ActiveAlerts';
import { PatientGlucose } from './components/PatientGlucose';
import { PatientPicker } from './components/PatientPicker';
import { RedeemForm } from './components/RedeemForm';
import { RemovedNotices } from './components/RemovedNotices';

function LastBolus({ bolus }: { bolus: Bolus | undefined }): ReactNode {
  const nowMs = useNow();
  if (!bolus) return <ListRow icon={Syringe} title="No bolus yet" />;
  const { title, tone, lines } = describeBolus(bolus);
  return (
    <ListRow
      testID="last-bolus"
      icon={Syringe}
      tone={tone === 'info' ? 'accent' : tone}
      title={`Last bolus: ${title}`}
      detail={[...lines, formatDayAndClock(bolus.createdAt, nowMs)].join('\n')}
    />
  );
}

export function CaregiverHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { patients, selectedId } = useStore(useCaregiver().care.state);
  const patient = patients.find(({ id }) => id === selectedId);
  return (
    <Screen title="Home">
      <RemovedNotices />
      <Banners />
      <PatientPicker />
      {patient ? (
        <>
          <PatientGlucose patient={patient} />
          <ActiveAlerts />
          <ListSection>
            <LastBolus bolus={patient.lastBolus} />
            <ListRow
              icon={Eye}
              title="Watch screen"
              detail="Keeps the screen on, for the bedside"
              onPress={() => navigation.navigate('Watch')}
            />
          </ListSection>
        </>
      ) : (
        <EmptyState
          icon={UsersRound}
          title="Nobody shares with you"
          message="Ask the patient to invite you from Sharing in their app, and to give you the code."
        />
      )}
      <RedeemForm first={!patient} />
    </Screen>
  );
}
