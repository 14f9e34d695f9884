import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Body, Caption, Headline } from '@/components/Text';
import { IS_SIMULATOR_BUILD } from '@/lib/build';
import type { RouteProps } from '@/navigation/routes';
import { useAccount } from '@/stores/engine';
import { WelcomeArt } from './components/WelcomeArt';

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactNode {
  const problem = useStore(useAccount().state, (state) => state.problem);
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="w-full max-w-[560px] grow justify-center gap-6 self-center p-safe-offset-4"
    >
      {problem ? <Notice tone="warning" message={problem} /> : <WelcomeArt />}
      <View className="gap-2 px-2">
        <Headline role="heading" className="text-center">
          Insulin Patch Companion
        </Headline>
        <Body tone="muted" className="text-center">
          Give insulin from your phone, follow your glucose, and share alarms with the people who
          care for you.
        </Body>
      </View>
      <View className="gap-3">
        <Button label="Create account" onPress={() => navigation.navigate('Register')} />
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        {IS_SIMULATOR_BUILD && (
          <Caption className="text-center">This is a demo. Its devices are simulated.</Caption>
        )}
      </View>
    </ScrollView>
  );
}
