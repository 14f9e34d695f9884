import { formatGlucose } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SwitchField } from '@/components/fields/Toggles';
import { ListRow, ListSection } from '@/components/List';
import { Refusal } from '@/components/Refusal';
import { usePatient } from '@/stores/engine';
import { usePhoneKind } from '@/stores/status';

function ScreenLockSwitch(): ReactNode {
  const { unlock } = usePatient();
  const { supported, enabled } = useStore(unlock.state);
  const [refusal, setRefusal] = useState<string>();
  if (!supported) return null;
  const change = async (value: boolean): Promise<void> => {
    const outcome = await unlock.setEnabled(value);
    setRefusal(outcome.ok ? undefined : outcome.message);
  };
  return (
    <View className="gap-2 p-4">
      <SwitchField
        label="Ask for the screen lock"
        detail="Before a bolus, more basal or new therapy settings"
        value={enabled}
        onChange={(value) => void change(value)}
      />
      <Refusal message={refusal} />
    </View>
  );
}

export function PatientSections(): ReactNode {
  const navigation = useNavigation();
  const { settings, pump, glucose } = usePatient();
  const { therapy, glucoseUnit } = useStore(settings.state);
  const hasNoProgram = useStore(pump.state, (state) => !state.program && !state.patchElsewhere);
  const isViewer = usePhoneKind() === 'viewer';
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
          detail={hasNoProgram && !isViewer ? 'None is running' : undefined}
          onPress={() => navigation.navigate('BasalPrograms')}
        />
        <ScreenLockSwitch />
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
