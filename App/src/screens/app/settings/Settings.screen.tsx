import type { GlucoseUnit } from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Segmented } from '@/components/fields/Segmented';
import { TintedIcon } from '@/components/Icon';
import { ListRow, ListSection } from '@/components/List';
import { Caption, Title } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { GLUCOSE_UNIT_OPTIONS } from '@/lib/units';
import type { RouteProps } from '@/navigation/routes';
import { useAccount, useEngine, useGlucoseUnit } from '@/stores/engine';
import { PatientSections } from './components/PatientSections';
import { SignOut } from './components/SignOut';

function Profile(): ReactNode {
  const { role } = useEngine();
  const user = useStore(useAccount().user);
  return (
    <View className="items-center gap-1 py-2">
      <TintedIcon icon={UserRound} size={64} />
      <Title className="mt-1 max-w-full text-center">{user?.displayName}</Title>
      <Caption className="max-w-full text-center">{user?.email}</Caption>
      <Badge label={role === 'patient' ? 'Patient' : 'Caregiver'} className="mt-1 self-center" />
    </View>
  );
}

function UnitChoice(): ReactNode {
  const { settings } = useEngine();
  const unit = useGlucoseUnit();
  const [error, setError] = useState<string>();
  const choose = (next: GlucoseUnit): void => {
    const outcome = settings.setGlucoseUnit(next);
    setError(outcome.ok ? undefined : outcome.message);
  };
  return (
    <View className="p-4">
      <Segmented
        label="Glucose unit"
        options={GLUCOSE_UNIT_OPTIONS}
        value={unit}
        error={error}
        onChange={choose}
      />
    </View>
  );
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const { role } = useEngine();
  return (
    <Screen title="Settings">
      <Profile />
      {role === 'patient' && <PatientSections />}
      <ListSection title="This app">
        <ListRow
          icon={UserRound}
          title="Account"
          detail="Name, password, deleting"
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon={BellRing}
          title="Alarm readiness and test"
          detail="Check notifications and send a test"
          onPress={() => navigation.navigate('Readiness')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Safety notice"
          onPress={() => navigation.navigate('Notice')}
        />
        <UnitChoice />
      </ListSection>
      <SignOut />
    </Screen>
  );
}
