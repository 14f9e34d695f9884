import {
  ALARM_LEVELS,
  formatGlucose,
  glucoseAlarmCode,
  isStale,
  type GlucoseReading,
  type GlucoseUnit,
  type Trend,
} from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '@/lib/tone';

export interface LatestReading {
  reading: GlucoseReading;
  ageMs: number;
  ageUnproven?: boolean;
}

/** Therapy settings, or a patient's summary. */
export interface Target {
  targetLow?: number;
  targetHigh?: number;
}

interface Status {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export interface ReadingDescription {
  /** It may not be the present value, so it is grey and has no arrow. */
  old: boolean;
  /** Of the number. */
  tone: Tone;
  trend?: Trend;
  status?: Status;
}

const ALARM_WORDS = {
  glucose_very_low: 'Very low',
  glucose_low: 'Low',
  glucose_high: 'High',
  glucose_very_high: 'Very high',
};

const STALE: Status = { label: 'Stale', tone: 'warning', icon: Clock };
const FLAGGED: Status = { label: 'May be wrong', tone: 'caution', icon: TriangleAlert };
const AGE_UNSURE: Status = { label: 'May be older', tone: 'caution', icon: Clock };

function againstTarget(valueMgdl: number, { targetLow, targetHigh }: Target): Status | undefined {
  if (targetLow === undefined || targetHigh === undefined) return undefined;
  if (valueMgdl < targetLow) return { label: 'Below target', tone: 'default' };
  if (valueMgdl > targetHigh) return { label: 'Above target', tone: 'default' };
  return { label: 'In range', tone: 'good', icon: Check };
}

export function describeReading(latest?: LatestReading, target: Target = {}): ReadingDescription {
  if (!latest) return { old: true, tone: 'muted' };
  const { reading, ageMs, ageUnproven } = latest;
  if (isStale(ageMs)) return { old: true, tone: 'muted', status: STALE };
  if (ageUnproven || reading.ageUnsure) return { old: true, tone: 'muted', status: AGE_UNSURE };

  const trend = reading.trendUnknown ? undefined : reading.trend;
  const code = glucoseAlarmCode(reading.valueMgdl);
  if (!code) {
    const status = reading.flag ? FLAGGED : againstTarget(reading.valueMgdl, target);
    return { old: false, tone: 'default', trend, status };
  }
  const tone = ALARM_LEVELS[code];
  return {
    old: false,
    tone,
    trend,
    status: { label: ALARM_WORDS[code], tone, icon: TriangleAlert },
  };
}

/** "+3 since last reading" */
export function describeChange(deltaMgdl: number, unit: GlucoseUnit): string {
  const size = formatGlucose(Math.abs(deltaMgdl), unit);
  if (Number(size) === 0) return 'Same as last reading';
  return `${deltaMgdl > 0 ? '+' : '−'}${size} since last reading`;
}
