import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { TintedIcon } from '@/components/Icon';
import { Body, Title } from '@/components/Text';
import { IS_SIMULATOR_BUILD } from '@/lib/build';

/** Says why, before the system asks. */
export function BluetoothIntro(): ReactNode {
  return (
    <Card className="p-5">
      <TintedIcon icon={Bluetooth} size={56} />
      <Title>Connect your devices</Title>
      <Body>
        The app uses Bluetooth to control your patch and read your sensor or meter. Pair the ones
        that you have.
      </Body>
      <Body tone="muted">
        {IS_SIMULATOR_BUILD
          ? 'This demo finds only simulated devices. No real insulin is delivered.'
          : 'Your phone will ask for permission next.'}
      </Body>
    </Card>
  );
}
