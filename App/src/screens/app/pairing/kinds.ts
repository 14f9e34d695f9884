import type { DeviceKind } from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bandage from 'lucide-react-native/icons/bandage';
import Droplet from 'lucide-react-native/icons/droplet';

export const KINDS: Record<DeviceKind, { title: string; icon: LucideIcon; toFind: string }> = {
  patch: { title: 'Insulin patch', icon: Bandage, toFind: 'Hold a new patch near the phone.' },
  sensor: { title: 'Glucose sensor', icon: Activity, toFind: 'Hold the sensor near the phone.' },
  meter: { title: 'Glucose meter', icon: Droplet, toFind: 'Put the meter in pairing mode.' },
};
