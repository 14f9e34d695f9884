import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/stores/engine';
import { FoundDevices } from '../../pairing/components/FoundDevices';
import { RadioProblem } from '../../pairing/components/RadioProblem';
import { useScan } from '../../pairing/hooks/useScan';
import { Step } from './Step';

export function PairStep({ stoppedSerial }: { stoppedSerial?: string }): ReactNode {
  const navigation = useNavigation();
  const isPairing = useStore(usePatient().pairing.state, (state) => state.pairing !== undefined);
  useScan(true);
  return (
    <Step
      step="Pair"
      icon={Bluetooth}
      title="Pair the new patch"
      message="Hold it near the phone. Tap the serial number that is printed on it."
      footer={
        <Button
          label="Not now"
          variant="quiet"
          disabled={isPairing}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {stoppedSerial && <Notice tone="good" title={`${stoppedSerial} has stopped. Take it off.`} />}
      <RadioProblem />
      <FoundDevices kind="patch" />
    </Step>
  );
}
