import type { Status } from '@companion/core';
import Activity from 'lucide-react-native/icons/activity';
import Bandage from 'lucide-react-native/icons/bandage';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Clock from 'lucide-react-native/icons/clock';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { applying, type Concern } from '@/components/concerns/concern';
import { formatAgo } from '@/lib/time';
import { navigationRef } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { PatchTimePrompt } from '../../basal/components/PatchTimePrompt';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';

/** What is wrong between this phone and its devices. Only Bluetooth's can take the card. */
export function useDeviceConcerns(status?: Status): Concern[] {
  const { glucose, basal } = usePatient();
  const { sensor, meter } = useStore(glucose.state);
  const problem = useBluetoothProblem();
  const patch = status?.patch;
  const line = { tone: 'caution', minor: true } as const;
  const toDevices = { ...line, icon: Activity, open: () => navigationRef.navigate('Pairing') };
  return applying([
    problem && {
      id: 'bluetooth',
      tone: 'warning',
      icon: BluetoothOff,
      title: problem.title,
      message: problem.message,
      actions: problem.fix && (
        <Button label={problem.fix.label} size="small" onPress={problem.fix.apply} />
      ),
    },
    !problem &&
      patch?.connected === false && {
        ...line,
        id: 'patch-link',
        icon: Bandage,
        title: `Patch last heard ${formatAgo(patch.ageMs)}`,
        message: status?.noInsulin ? undefined : 'It keeps delivering without the phone.',
        actions: <CheckPatchButton size="small" />,
      },
    basal.patchTimeIfDifferent() !== undefined && {
      ...line,
      id: 'patch-time',
      icon: Clock,
      title: 'The patch’s time',
      line: 'Your patch is set to a different time',
      actions: <PatchTimePrompt />,
    },
    !sensor && !meter && { ...toDevices, id: 'sensor', tone: 'accent', title: 'Pair a sensor' },
    !problem &&
      sensor?.link === 'disconnected' && {
        ...toDevices,
        id: 'sensor',
        title: 'Sensor not connected',
      },
    sensor?.fault !== undefined && { ...toDevices, id: 'sensor-fault', title: sensor.fault },
    meter?.fault !== undefined && { ...toDevices, id: 'meter-fault', title: meter.fault },
  ]);
}
