import {
  DAY_MS,
  describeAlarm,
  formatAmount,
  formatDuration,
  formatReading,
  formatReadingWithUnit,
  formatUnits,
  listChanges,
  MINUTE_MS,
  recordTime,
  type DataOf,
  type GlucoseUnit,
  type HistoryEvent,
  type RoutineEvent,
  type TherapyChange,
} from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Continuous from 'lucide-react-native/icons/infinity';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Syringe from 'lucide-react-native/icons/syringe';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import { describeBolus } from '@/components/bolus/describe-bolus';
import { SOURCES } from '@/components/glucose/describe-reading';
import { formatClock } from '@/lib/time';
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

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

const CHANGES: Record<TherapyChange['kind'], string> = {
  settings: 'Settings changed',
  programCreated: 'Basal program created',
  programEdited: 'Basal program edited',
  programActivated: 'Basal program started',
  programDeleted: 'Basal program deleted',
};

const FLAGS: Record<NonNullable<DataOf<'glucose'>['flag']>, string> = {
  calibration: 'Needs calibration',
  temperature: 'Too hot or cold',
};

/** Each setting that changed, as its label and "10 → 12 g per U". */
export function settingChanges(
  { before = {}, after = {} }: TherapyChange,
  unit: GlucoseUnit,
): [label: string, change: string][] {
  return listChanges(before, after, unit).map((change) => [
    change.label,
    `${change.from === undefined ? '' : `${change.from} → `}${change.to} ${change.unit}`,
  ]);
}

function describeChange(change: TherapyChange, unit: GlucoseUnit): EventDescription {
  const title = CHANGES[change.kind];
  if (change.kind !== 'settings') return { icon: CalendarClock, title, note: change.program?.name };
  const changes = settingChanges(change, unit);
  return {
    icon: SlidersHorizontal,
    title: Object.keys(change.before ?? {}).length > 0 ? title : 'Settings entered',
    note: changes.length === 1 ? changes[0]?.join(' ') : `${changes.length} settings`,
  };
}

function describeTempBasal(temp: DataOf<'tempBasal'>): string {
  if (temp.state !== 'cancelled') return `For ${formatDuration(temp.durationMin * MINUTE_MS)}`;
  if (!temp.endedAt) return 'Ended early';
  return `Ended after ${formatDuration(Date.parse(temp.endedAt) - Date.parse(temp.startedAt))}`;
}

/** `events` are of one type, newest first. */
export function describeRun(events: RoutineEvent[], unit: GlucoseUnit): EventDescription {
  const times = events.flatMap((event) =>
    event.type === 'basalSpan' ? [event.data.endedAt, event.data.startedAt] : recordTime(event),
  );
  const [from = '', to = ''] = [times.at(-1), times[0]];
  const clocks = [...new Set([from, to].map(formatClock))];
  const isAllDay = clocks.length === 1 && Date.parse(to) - Date.parse(from) > DAY_MS / 2;
  const note = isAllDay ? 'All day' : clocks.join('–');
  const valuesMgdl = events.flatMap(({ type, data }) => (type === 'glucose' ? data.valueMgdl : []));
  if (valuesMgdl.length > 0) {
    const extremes = [Math.min(...valuesMgdl), Math.max(...valuesMgdl)];
    const value = [...new Set(extremes.map((mgdl) => formatReading(mgdl, unit)))].join('–');
    return { icon: Droplet, title: `${events.length} sensor readings`, value, note };
  }
  const totalU = events.reduce(
    (sum, { type, data }) => sum + (type === 'basalSpan' ? data.deliveredU : 0),
    0,
  );
  return { icon: Continuous, title: 'Basal', value: `${formatUnits(totalU)} U`, note };
}

function describeBolusEvent(bolus: DataOf<'bolus'>): EventDescription {
  const { title, tone } = describeBolus(bolus);
  const final = !bolus.unconfirmed && bolus.state !== 'pending' && bolus.state !== 'delivering';
  return {
    icon: Syringe,
    tone: tone === 'caution' || tone === 'warning' ? tone : undefined,
    title: 'Bolus',
    value: final
      ? `${formatUnits(bolus.deliveredU)} U`
      : `up to ${formatUnits(bolus.requestedU)} U`,
    note: bolus.unconfirmed ? `${title}, unconfirmed` : title,
  };
}

export function describeEvent(
  { type, data, removal }: HistoryEvent,
  unit: GlucoseUnit,
): EventDescription {
  switch (type) {
    case 'glucose': {
      const value = formatReadingWithUnit(data.valueMgdl, unit);
      const notes = [
        SOURCES[data.source],
        data.flag && FLAGS[data.flag],
        data.ageUnsure && 'Time unsure',
      ];
      return { icon: Droplet, title: 'Glucose', value, note: notes.filter(Boolean).join(' · ') };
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
        note: describeTempBasal(data),
      };
    case 'basalProgram':
      return { icon: CalendarClock, title: 'Basal program saved', note: data.name };
    case 'carb':
      return { icon: Utensils, title: 'Carbs', value: `${formatAmount(data.grams)} g` };
    case 'injection':
      return { icon: Syringe, title: 'Injection', value: `${formatUnits(data.doseU)} U` };
    case 'therapyChange':
      return describeChange(data, unit);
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
      const title = `${capitalised(data.kind)} ${removal ? 'removed' : 'paired'}`;
      return { icon: Bluetooth, tone: 'muted', title, note: data.serial };
    }
  }
}
