import {
  ALARM_LEVELS,
  formatReading,
  glucoseAlarmCode,
  isStale,
  type GlucoseReading,
  type GlucoseUnit,
  type Trend,
} from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '@/lib/time';
import type { Tone } from '@/lib/tone';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Body, Display } from './Text';

export const ARROWS: Record<Trend, { icon: LucideIcon; label: string }> = {
  up2: { icon: ChevronsUp, label: 'Rising fast' },
  up: { icon: ArrowUpRight, label: 'Rising' },
  flat: { icon: ArrowRight, label: 'Steady' },
  down: { icon: ArrowDownRight, label: 'Falling' },
  down2: { icon: ChevronsDown, label: 'Falling fast' },
};

interface Target {
  targetLow?: number;
  targetHigh?: number;
}

interface Standing {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

const ALARMING = {
  glucose_very_low: 'Very low',
  glucose_low: 'Low',
  glucose_high: 'High',
  glucose_very_high: 'Very high',
};

const STALE: Standing = { label: 'Stale', tone: 'warning', icon: Clock };

const UNPROVEN: Standing = { label: 'Age not confirmed', tone: 'caution', icon: Clock };

function standingOf(valueMgdl: number, { targetLow, targetHigh }: Target): Standing | undefined {
  const code = glucoseAlarmCode(valueMgdl);
  if (code) return { label: ALARMING[code], tone: ALARM_LEVELS[code], icon: TriangleAlert };
  if (targetLow === undefined || targetHigh === undefined) return undefined;
  if (valueMgdl < targetLow) return { label: 'Below target', tone: 'default' };
  if (valueMgdl > targetHigh) return { label: 'Above target', tone: 'default' };
  return { label: 'In range', tone: 'good', icon: Check };
}

interface GlucoseDisplayProps {
  latest?: { reading: GlucoseReading; ageMs: number; ageUnproven?: boolean };
  unit: GlucoseUnit;
  /** Therapy settings, or a patient's summary. */
  target?: Target;
}

/** An old value is greyed and loses its arrow, so that it cannot pass for the present one. */
export function GlucoseDisplay({ latest, unit, target = {} }: GlucoseDisplayProps): ReactNode {
  if (!latest) {
    return (
      <View testID="glucose" className="items-center">
        <Display aria-hidden tone="muted">
          – –
        </Display>
        <Body tone="muted" className="text-center">
          No reading yet
        </Body>
      </View>
    );
  }
  const { reading, ageMs, ageUnproven } = latest;
  const stale = isStale(ageMs);
  const old = stale || ageUnproven;
  const standing = stale ? STALE : ageUnproven ? UNPROVEN : standingOf(reading.valueMgdl, target);
  const alarming = standing?.tone === 'warning' || standing?.tone === 'caution';
  const tone = old ? 'muted' : alarming ? standing.tone : 'default';
  const arrow = old || reading.trendUnknown ? undefined : ARROWS[reading.trend];
  return (
    <View accessible testID="glucose" className="items-center gap-1">
      <View className="flex-row items-center gap-2">
        <Display testID="glucose-value" tone={tone}>
          {formatReading(reading.valueMgdl, unit)}
        </Display>
        {arrow && (
          <View role="img" aria-label={arrow.label}>
            <Icon icon={arrow.icon} tone={tone} size={44} strokeWidth={2.5} />
          </View>
        )}
      </View>
      <Body tone="muted" className="text-center">
        {unit} · {formatAge(ageMs)}
      </Body>
      {standing && <Badge {...standing} className="mt-1 self-center" />}
    </View>
  );
}
