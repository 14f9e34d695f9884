import {
  describeAlarm,
  formatReading,
  formatUnits,
  isSimulatedSerial,
  MINUTE_MS,
  type DataOf,
  type GlucoseUnit,
  type SyncRecord,
} from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Continuous from 'lucide-react-native/icons/infinity';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Syringe from 'lucide-react-native/icons/syringe';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import { describeBolus } from '@/components/bolus/describe-bolus';
import { formatDuration } from '@/lib/time';
import type { Tone } from '@/lib/tone';

export interface EventDescription {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** The event's one figure. */
  value?: string;
  /** What else its row says. */
  note?: string;
}

export const INTENSITIES: Record<DataOf<'exercise'>['intensity'], string> = {
  low: 'Low',
  mid: 'Medium',
  high: 'High',
};

export const SOURCES: Record<DataOf<'glucose'>['source'], string> = {
  sensor: 'Sensor',
  meter: 'Meter',
  manual: 'Typed in',
};

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function isSimulated({ type, data }: SyncRecord): boolean {
  if (type === 'device') return isSimulatedSerial(data.serial);
  return 'simulated' in data && data.simulated === true;
}

function describeBolusEvent(bolus: DataOf<'bolus'>): EventDescription {
  const { title, tone } = describeBolus(bolus);
  const settled = !bolus.unconfirmed && bolus.state !== 'pending' && bolus.state !== 'delivering';
  return {
    icon: Syringe,
    tone: tone === 'caution' || tone === 'warning' ? tone : undefined,
    title: 'Bolus',
    value: settled
      ? `${formatUnits(bolus.deliveredU)} U`
      : `up to ${formatUnits(bolus.requestedU)} U`,
    note: bolus.unconfirmed ? `${title}, unconfirmed` : title,
  };
}

export function describeEvent({ type, data }: SyncRecord, unit: GlucoseUnit): EventDescription {
  switch (type) {
    case 'glucose': {
      const reading = formatReading(data.valueMgdl, unit);
      const value = Number.isNaN(Number(reading)) ? reading : `${reading} ${unit}`;
      return { icon: Droplet, title: 'Glucose', value, note: SOURCES[data.source] };
    }
    case 'bolus':
      return describeBolusEvent(data);
    case 'basalSpan':
      return {
        icon: Continuous,
        tone: 'muted',
        title: 'Basal',
        value: `${formatUnits(data.deliveredU)} U`,
        note: `${formatUnits(data.rateUph)} U/h`,
      };
    case 'tempBasal':
      return {
        icon: Timer,
        title: 'Temp basal',
        value: `${data.percent}%`,
        note: `${formatDuration(data.durationMin * MINUTE_MS)}, ${data.state}`,
      };
    case 'basalProgram':
      return { icon: CalendarClock, tone: 'muted', title: 'Basal program', note: data.name };
    case 'carb':
      return { icon: Utensils, title: 'Carbs', value: `${data.grams} g` };
    case 'injection':
      return { icon: Syringe, title: 'Injection', value: `${formatUnits(data.doseU)} U` };
    case 'therapyChange':
      return { icon: CalendarClock, tone: 'muted', title: 'Therapy changed' };
    case 'exercise':
      return {
        icon: Footprints,
        title: 'Exercise',
        value: `${data.minutes} min`,
        note: `${INTENSITIES[data.intensity]} intensity`,
      };
    case 'alarm':
      return {
        icon: data.level === 'warning' ? OctagonAlert : TriangleAlert,
        tone: data.level,
        title: describeAlarm(data, unit).title,
        note: capitalised(data.level),
      };
    case 'device': {
      const title = `${capitalised(data.kind)} paired`;
      return { icon: Bluetooth, tone: 'muted', title, note: data.serial };
    }
  }
}
