import { StackActions, useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/layouts/Screen.layout';

/** What a viewer gets in place of a screen that commands the patch (D16). */
export function UseDosingPhoneScreen({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={Smartphone}
        title="Use your dosing phone"
        message="That is the phone that last paired your patch or sensor. To dose from this one instead, pair them here."
      >
        <Button
          label="Pair on this phone"
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace('Pairing'))}
        />
      </EmptyState>
    </Screen>
  );
}
