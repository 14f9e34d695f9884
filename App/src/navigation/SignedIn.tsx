import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { ScreenBoundary } from '@/layouts/Boundaries';
import { AlertsScreen } from '@/screens/app/alerts/Alerts.screen';
import { BasalProgramScreen } from '@/screens/app/basal/BasalProgram.screen';
import { BasalProgramsScreen } from '@/screens/app/basal/BasalPrograms.screen';
import { TempBasalScreen } from '@/screens/app/basal/TempBasal.screen';
import { BolusScreen } from '@/screens/app/bolus/Bolus.screen';
import { BolusProgressScreen } from '@/screens/app/bolus/BolusProgress.screen';
import { CaregiverHomeScreen } from '@/screens/app/care/CaregiverHome.screen';
import { WatchScreen } from '@/screens/app/care/Watch.screen';
import { HistoryScreen } from '@/screens/app/history/History.screen';
import { HomeScreen } from '@/screens/app/home/Home.screen';
import { UseDosingPhoneScreen } from '@/screens/app/home/UseDosingPhone.screen';
import { PairingScreen } from '@/screens/app/pairing/Pairing.screen';
import { PatchChangeScreen } from '@/screens/app/patch-change/PatchChange.screen';
import { ReadinessScreen } from '@/screens/app/readiness/Readiness.screen';
import { AccountScreen } from '@/screens/app/settings/Account.screen';
import { NoticeScreen } from '@/screens/app/settings/Notice.screen';
import { SettingsScreen } from '@/screens/app/settings/Settings.screen';
import { TherapyScreen } from '@/screens/app/settings/Therapy.screen';
import { SharingScreen } from '@/screens/app/sharing/Sharing.screen';
import { TrendsScreen } from '@/screens/app/trends/Trends.screen';
import { AlarmPermissionScreen } from '@/screens/onboarding/AlarmPermission.screen';
import { useEngine } from '@/stores/engine';
import { usePhoneKind } from '@/stores/status';
import { navigationRef, type SignedInRoutes, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<SignedInRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** Each tab and screen fails alone. */
function withBoundary(screen: { route: { name: string }; children: ReactElement }): ReactElement {
  const { name } = screen.route;
  const isTab = ['Tabs', 'Home', 'Trends', 'History'].includes(name);
  return (
    <ScreenBoundary
      onBack={isTab ? undefined : () => navigationRef.goBack()}
      onBolus={name === 'Bolus' ? undefined : () => navigationRef.navigate('Bolus')}
    >
      {screen.children}
    </ScreenBoundary>
  );
}

function Tabs(): ReactNode {
  const { role } = useEngine();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={withBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Home"
        getComponent={() => (role === 'patient' ? HomeScreen : CaregiverHomeScreen)}
      />
      <Tab.Screen name="Trends" getComponent={() => TrendsScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
    </Tab.Navigator>
  );
}

/** A caregiver's navigator holds no route to a device or a dose. */
export function SignedInNavigator(): ReactNode {
  const kind = usePhoneKind();
  const elsewhere = kind === 'viewer' ? UseDosingPhoneScreen : undefined;
  return (
    <Stack.Navigator screenLayout={withBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="AlarmPermission" getComponent={() => AlarmPermissionScreen} />
      <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Account" getComponent={() => AccountScreen} />
      <Stack.Screen name="Notice" getComponent={() => NoticeScreen} />
      <Stack.Screen name="Readiness" getComponent={() => ReadinessScreen} />
      {kind !== 'caregiver' ? (
        <>
          <Stack.Screen name="Pairing" getComponent={() => PairingScreen} />
          <Stack.Screen name="PatchChange" getComponent={() => PatchChangeScreen} />
          <Stack.Screen name="Therapy" getComponent={() => TherapyScreen} />
          <Stack.Screen name="Bolus" getComponent={() => elsewhere ?? BolusScreen} />
          <Stack.Screen name="BolusProgress" getComponent={() => BolusProgressScreen} />
          <Stack.Screen name="BasalPrograms" getComponent={() => BasalProgramsScreen} />
          <Stack.Screen name="BasalProgram" getComponent={() => BasalProgramScreen} />
          <Stack.Screen name="TempBasal" getComponent={() => elsewhere ?? TempBasalScreen} />
          <Stack.Screen name="Sharing" getComponent={() => SharingScreen} />
        </>
      ) : (
        <Stack.Screen name="Watch" getComponent={() => WatchScreen} />
      )}
    </Stack.Navigator>
  );
}
