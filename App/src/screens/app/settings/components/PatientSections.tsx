import { formatGlucose } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListRow, ListSection } from '@/components/List';
import { usePatient } from '@/stores/engine';

export function PatientSections(): ReactNode {
  const navigation = useNavigation();
  const { settings, pump, glucose } = usePatient();
  const { therapy, glucoseUnit } = useStore(settings.state);
  const hasProgram = useStore(pump.state, (state) => state.program !== undefined);
  const patch = useStore(pump.state, (state) => state.patch !== undefined);
  const { sensor, meter } = useStore(glucose.state);

  const paired = [patch && 'patch', sensor && 'sensor', meter && 'meter'].filter(Boolean);
  const target = [therapy?.targetLow ?? 0, therapy?.targetHigh ?? 0]
    .map((mgdl) => formatGlucose(mgdl, glucoseUnit))
    .join('–');

  return (
    <>
      <ListSection title="Insulin">
        <ListRow
          icon={SlidersHorizontal}
          tone={therapy ? 'accent' : 'caution'}
          title="Therapy settings"
          detail={
            therapy ? `Target ${target} ${glucoseUnit}, ratios and limits` : 'Not entered yet'
          }
          onPress={() => navigation.navigate('Therapy')}
        />
        <ListRow
          icon={CalendarClock}
          title="Basal programs"
          detail={hasProgram ? undefined : 'None is running'}
          onPress={() => navigation.navigate('BasalPrograms')}
        />
      </ListSection>
      <ListSection title="Connections">
        <ListRow
          icon={Bluetooth}
          title="Devices"
          detail={paired.length > 0 ? `Paired: ${paired.join(', ')}` : 'Nothing is paired'}
          onPress={() => navigation.navigate('Pairing')}
        />
        <ListRow
          icon={Users}
          title="Sharing"
          detail="Invite or revoke caregivers"
          onPress={() => navigation.navigate('Sharing')}
        />
      </ListSection>
    </>
  );
}
