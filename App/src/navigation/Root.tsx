import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useThemeColor } from 'heroui-native/hooks';
import { PortalHost } from 'heroui-native/portal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { coveredProps } from '@/components/overlays/modal';
import { ToastHost } from '@/components/overlays/Toast';
import { PartBoundary, ScreenBoundary } from '@/layouts/Boundaries';
import { AlarmTakeover } from '@/screens/app/alerts/AlarmTakeover';
import { LogSheet } from '@/screens/app/log/Log.sheet';
import { SignInAgain } from '@/screens/onboarding/SignInAgain';
import { EngineContext, useAccount } from '@/stores/engine';
import { useCovered } from '@/stores/layers';
import { navigationRef } from './routes';
import { SignedInNavigator } from './SignedIn';
import { SignedOutNavigator } from './SignedOut';

const FIRST_STEPS = { index: 1, routes: [{ name: 'Tabs' }, { name: 'AlarmPermission' }] };

function Screens({ children }: { children: ReactNode }): ReactNode {
  const covered = useCovered();
  return (
    <View className="flex-1" {...coveredProps(covered)}>
      {children}
    </View>
  );
}

export function Root(): ReactNode {
  const engine = useStore(useAccount().state, (state) => state.engine);
  // A sign-in begins with the first steps. A restart goes straight to Home.
  const [engineAtStart] = useState(engine);
  const background = useThemeColor('background');
  return (
    <EngineContext value={engine}>
      <NavigationContainer
        key={engine?.user.id}
        ref={navigationRef}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        initialState={engine && engine !== engineAtStart ? FIRST_STEPS : undefined}
        documentTitle={{ enabled: false }}
      >
        {/* Screens and layers have their own boundaries, so neither can take an alarm down. */}
        <Screens>
          <ScreenBoundary>{engine ? <SignedInNavigator /> : <SignedOutNavigator />}</ScreenBoundary>
        </Screens>
        {engine?.role === 'patient' && (
          <PartBoundary name="The log">
            <LogSheet />
          </PartBoundary>
        )}
        {engine && <SignInAgain />}
        {engine && <AlarmTakeover />}
        <PortalHost />
        <ToastHost />
      </NavigationContainer>
    </EngineContext>
  );
}
