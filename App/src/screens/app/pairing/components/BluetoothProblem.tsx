import type { RadioState } from '@companion/core';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlays/Toast';
import { usePatient } from '@/stores/engine';

const CONSEQUENCE = 'the app cannot deliver insulin, receive glucose or raise glucose alarms';

interface Problem {
  title: string;
  message: string;
  /** The page of Android's settings that mends it, where that is not the app's own. */
  androidPage?: string;
}

const PROBLEMS: Partial<Record<RadioState, Problem>> = {
  denied: {
    title: 'Bluetooth permission is needed',
    message: `Without it ${CONSEQUENCE}. Allow ${Platform.OS === 'android' ? 'Nearby devices (Location before Android 12)' : 'Bluetooth'} for this app in the system settings.`,
  },
  off: {
    title: 'Bluetooth is off',
    message: `Until you turn it on, ${CONSEQUENCE}. A paired patch keeps delivering its basal insulin.`,
    androidPage: 'android.settings.BLUETOOTH_SETTINGS',
  },
  locationOff: {
    title: 'Location is off',
    message:
      'This phone finds new Bluetooth devices only while Location is on. The app does not use your position.',
    androidPage: 'android.settings.LOCATION_SOURCE_SETTINGS',
  },
  unsupported: {
    title: 'This phone has no Bluetooth Low Energy',
    message:
      'It cannot connect to a patch, sensor or meter. You can still enter glucose, carbs and exercise by hand.',
  },
};

async function openSettings({ androidPage }: Problem): Promise<void> {
  if (Platform.OS === 'web') {
    showToast('Here Bluetooth is simulated. Switch it in the simulator panel.');
  } else if (Platform.OS === 'android' && androidPage) {
    await Linking.sendIntent(androidPage).catch(() => Linking.openSettings());
  } else {
    await Linking.openSettings();
  }
}

export function BluetoothProblem({ radio }: { radio: RadioState }): ReactNode {
  const { pairing } = usePatient();
  const problem = PROBLEMS[radio];
  if (!problem) return null;
  return (
    <Notice tone="caution" icon={BluetoothOff} title={problem.title} message={problem.message}>
      {radio !== 'unsupported' && (
        <>
          <Button label="Open system settings" onPress={() => openSettings(problem)} />
          <Button label="Check again" variant="secondary" onPress={pairing.recheck} />
        </>
      )}
    </Notice>
  );
}
