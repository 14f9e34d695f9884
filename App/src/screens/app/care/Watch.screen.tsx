import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform, ScrollView, View } from 'react-native';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { IconButton } from '@/components/Button';
import { Caption, Strong, Title } from '@/components/Text';
import { formatClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import type { RouteProps } from '@/navigation/routes';
import { useCaregiver } from '@/stores/engine';
import { useCovered } from '@/stores/layers';
import { readinessStore } from '@/stores/readiness.store';
import { CautionBanner } from '../alerts/CautionBanner';
import { BedsideGlucose } from './components/BedsideGlucose';
import { useOwnConcerns } from './hooks/useCareConcerns';

const TAG = 'watch';

/** False when the system refused. A browser lets go whenever its tab is hidden, so it asks again. */
function useScreenAwake(): boolean {
  const [awake, setAwake] = useState(true);
  useEffect(() => {
    const hold = (): void => {
      if (AppState.currentState !== 'active') return;
      activateKeepAwakeAsync(TAG).then(
        () => setAwake(true),
        () => setAwake(false),
      );
    };
    const subscription = AppState.addEventListener('change', hold);
    hold();
    return () => {
      subscription.remove();
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, []);
  return awake;
}

/** A bedside display: black in either theme, with the screen kept on. */
export function WatchScreen({ navigation }: RouteProps<'Watch'>): ReactNode {
  const { patients } = useStore(useCaregiver().care.state);
  const checks = useStore(readinessStore, (state) => state.readiness?.checks) ?? [];
  const awake = useScreenAwake();
  const covered = useCovered();
  const nowMs = useNow();
  // For the whole app, so that what opens over this screen is dark too.
  useEffect(() => {
    Uniwind.setTheme('dark');
    return () => Uniwind.setTheme('system');
  }, []);
  const problems = [
    ...useOwnConcerns().map(({ title, line = title }) => line),
    ...checks
      .filter(({ state, fix }) => state === 'problem' && fix !== 'watchScreen')
      .map(({ title }) => title),
    ...(awake ? [] : ['The screen may turn off. Switch off auto-lock.']),
  ];
  return (
    <View className="flex-1 bg-black p-safe-offset-4">
      <View className="flex-row items-center gap-3">
        <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
        <Title tone="muted" className="flex-1">
          Watch
        </Title>
        <Strong tone="muted">{formatClock(nowMs)}</Strong>
      </View>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        className="-mx-4"
        contentContainerClassName="grow gap-2 px-4 py-2"
      >
        {problems.map((problem) => (
          <Caption key={problem} role="alert" tone="caution" className="text-center font-medium">
            {problem}
          </Caption>
        ))}
        <View className="grow justify-evenly gap-6">
          {patients.map((patient) => (
            <BedsideGlucose key={patient.id} patient={patient} count={patients.length} />
          ))}
        </View>
        <Caption className="text-center">Keep the phone plugged in, with the volume up.</Caption>
      </ScrollView>
      {!covered && <CautionBanner />}
    </View>
  );
}
