import type { Account } from '@companion/core';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/components/Keyboard';
import { DoubleTapCover } from '@/components/Tappable';
import { Halted, ScreenBoundary } from '@/layouts/Boundaries';
import { ToneColors, useThemeTones } from '@/lib/tone';
import { Root } from '@/navigation/Root';
import { startEngine } from '@/services/engine.service';
import { AccountContext } from '@/stores/engine';
import '../global.css';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };
const HERO_CONFIG = { devInfo: { stylingPrinciples: false } };

function Started(): ReactNode {
  const [started, setStarted] = useState<{ account: Account } | { failure: string }>();
  const start = useCallback(
    () =>
      startEngine().then(
        (account) => setStarted({ account }),
        (error: unknown) =>
          setStarted({ failure: error instanceof Error ? error.message : String(error) }),
      ),
    [],
  );
  useEffect(() => void start(), [start]);

  // A phone does not redraw text when its font arrives. A browser does, and need not wait.
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!started || !(fontsLoaded || fontError || Platform.OS === 'web')) return null;

  if ('failure' in started) {
    return <Halted title="The app cannot start" message={started.failure} onRetry={start} />;
  }
  return (
    <AccountContext value={started.account}>
      <Root />
    </AccountContext>
  );
}

export function App(): ReactNode {
  const tones = useThemeTones();
  return (
    <SafeAreaProvider>
      <KeyboardRoot>
        <HeroUINativeProviderRaw config={HERO_CONFIG}>
          <View className="flex-1 bg-background">
            <StatusBar style="auto" />
            <ToneColors value={tones}>
              <ScreenBoundary>
                <Started />
              </ScreenBoundary>
            </ToneColors>
            <DoubleTapCover />
          </View>
        </HeroUINativeProviderRaw>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
}
