import {
  ALARM_LEVELS,
  formatGlucose,
  formatReadingWithUnit,
  glucoseAlarmCode,
  isOld,
  isStatusStale,
  isWithin,
  LIMITS,
  type GlucoseUnit,
  type Status,
  type Trend,
} from '@companion/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatAge, formatAgo } from '@/lib/time';
import type { Tone } from '@/lib/tone';
import type { BadgeProps } from '../Badge';
import { ARROWS } from '../GlucoseDisplay';

interface ReadingDescription {
  /** It may not be the present value, so it is grey and has no arrow. */
  old: boolean;
  /** Of the number. */
  tone: Tone;
  trend?: Trend;
  badge?: BadgeProps;
}

const ALARM_WORDS = {
  glucose_very_low: 'Very low',
  glucose_low: 'Low',
  glucose_high: 'High',
  glucose_very_high: 'Very high',
};

const STALE: BadgeProps = { label: 'Stale', tone: 'warning', icon: Clock };
const FLAGGED: BadgeProps = { label: 'May be wrong', tone: 'caution', icon: TriangleAlert };
const AGE_UNSURE: BadgeProps = { label: 'May be older', tone: 'caution', icon: Clock };

/** A single arrow can cover this much in a quarter of an hour. */
const NEAR_LOW_MGDL = 30;

/** Green is kept for a value that is in range and not about to fall out of it. */
function againstTarget(
  valueMgdl: number,
  trend: Trend | undefined,
  target: Status['target'],
): BadgeProps | undefined {
  if (trend === 'down2') return { ...ARROWS.down2, tone: 'caution' };
  if (!target) return undefined;
  if (valueMgdl < target.targetLow) return { label: 'Below target', tone: 'default' };
  if (valueMgdl > target.targetHigh) return { label: 'Above target', tone: 'default' };
  if (trend === 'down' && valueMgdl < target.targetLow + NEAR_LOW_MGDL) {
    return { ...ARROWS.down, tone: 'caution' };
  }
  return { label: 'In range', tone: 'good', icon: Check };
}

export function describeReading(status?: Status): ReadingDescription {
  const grey = { old: true, tone: 'muted' } as const;
  if (status && isStatusStale(status)) return { ...grey, badge: STALE };
  if (!status?.glucose || isOld(status.glucose)) return grey;
  const { valueMgdl, trend, flag, isCurrent } = status.glucose;
  if (!isCurrent) return { ...grey, badge: AGE_UNSURE };

  const code = glucoseAlarmCode(valueMgdl);
  if (!code) {
    const badge = flag ? FLAGGED : againstTarget(valueMgdl, trend, status.target);
    return { old: false, tone: 'default', trend, badge };
  }
  const tone = ALARM_LEVELS[code];
  return {
    old: false,
    tone,
    trend,
    badge: { label: ALARM_WORDS[code], tone, icon: TriangleAlert },
  };
}

/** "+3 since last reading" */
export function describeChange(deltaMgdl: number, unit: GlucoseUnit): string {
  const size = formatGlucose(Math.abs(deltaMgdl), unit);
  if (Number(size) === 0) return 'Same as last reading';
  return `${deltaMgdl > 0 ? '+' : '−'}${size} since last reading`;
}

export const SOURCES = { sensor: 'Sensor', meter: 'Meter', manual: 'Typed' };

/** Under the number: "mg/dL · 4 min ago · Sensor", or "Was 96 mg/dL, 20 min ago". */
export function describeReadingAge(status: Status | undefined, unit: GlucoseUnit): string {
  if (!status?.glucose) return status ? 'No reading yet' : 'No status yet';
  const { valueMgdl, ageMs, source, isCurrent } = status.glucose;
  if (!isCurrent) return `Was ${formatReadingWithUnit(valueMgdl, unit)}, ${formatAgo(ageMs)}`;
  const units = isWithin(valueMgdl, LIMITS.glucoseMgdl) ? [unit] : [];
  return [...units, formatAge(ageMs), SOURCES[source]].join(' · ');
}

const FLAGS = { calibration: 'needed calibration', temperature: 'was too hot or too cold' };

/** Why the reading may be wrong, if its device has said so. */
export function describeFlag(glucose: Status['glucose']): string | undefined {
  return glucose?.flag && `The ${glucose.source} ${FLAGS[glucose.flag]}.`;
}
