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
      <Tab.Screen name="Home" component={role === 'patient' ? HomeScreen : CaregiverHomeScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}

/** A caregiver's navigator holds no route to a device or a dose. */
export function SignedInNavigator(): ReactNode {
  const { role } = useEngine();
  return (
    <Stack.Navigator screenLayout={withBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="AlarmPermission" component={AlarmPermissionScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Notice" component={NoticeScreen} />
      <Stack.Screen name="Readiness" component={ReadinessScreen} />
      {role === 'patient' ? (
        <>
          <Stack.Screen name="Pairing" component={PairingScreen} />
          <Stack.Screen name="PatchChange" component={PatchChangeScreen} />
          <Stack.Screen name="Therapy" component={TherapyScreen} />
          <Stack.Screen name="Bolus" component={BolusScreen} />
          <Stack.Screen name="BolusProgress" component={BolusProgressScreen} />
          <Stack.Screen name="BasalPrograms" component={BasalProgramsScreen} />
          <Stack.Screen name="BasalProgram" component={BasalProgramScreen} />
          <Stack.Screen name="TempBasal" component={TempBasalScreen} />
          <Stack.Screen name="Sharing" component={SharingScreen} />
        </>
      ) : (
        <Stack.Screen name="Watch" component={WatchScreen} />
      )}
    </Stack.Navigator>
  );
}
