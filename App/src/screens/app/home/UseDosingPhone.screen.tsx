import { StackActions, useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StatusHero } from '@/components/status/StatusHero';
import { Screen } from '@/layouts/Screen.layout';
import { useStatus } from '@/stores/status';

/** What a viewer gets in place of a screen that commands the patch (D16). */
export function UseDosingPhoneScreen({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const status = useStatus();
  return (
    <Screen title={title}>
      <Notice
        icon={Smartphone}
        title="Use your dosing phone"
        message="That is the phone that last paired your patch or sensor. To dose from this one instead, pair them here."
      >
        <Button
          label="Pair on this phone"
          variant="secondary"
          size="small"
          onPress={() => navigation.dispatch(StackActions.replace('Pairing'))}
        />
      </Notice>
      <StatusHero status={status} from={{ title: 'From your dosing phone' }} />
    </Screen>
  );
}
