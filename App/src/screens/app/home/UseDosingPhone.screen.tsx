import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { MinorButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StatusHero } from '@/components/status/StatusHero';
import { Screen } from '@/layouts/Screen.layout';
import type { RouteProps } from '@/navigation/routes';
import { useStatus } from '@/stores/status';

/** What a viewer gets in place of a screen that commands the patch (D16). */
export function UseDosingPhoneScreen(props: RouteProps<'Bolus' | 'TempBasal'>): ReactNode {
  const status = useStatus();
  return (
    <Screen title={props.route.name === 'Bolus' ? 'Bolus' : 'Temp basal'}>
      <Notice
        icon={Smartphone}
        title="Use your dosing phone"
        message="That is the phone that last paired your patch or sensor. To dose from this one instead, pair them here."
      >
        <MinorButton
          label="Pair on this phone"
          onPress={() => props.navigation.replace('Pairing')}
        />
      </Notice>
      <StatusHero status={status} from={{ title: 'From your dosing phone' }} />
    </Screen>
  );
}
