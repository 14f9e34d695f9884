import { formatReading, type Trend } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/tone';
import { useGlucoseUnit } from '@/stores/engine';
import { Icon } from './Icon';
import { Display } from './Text';

export const ARROWS: Record<Trend, { icon: LucideIcon; label: string }> = {
  up2: { icon: ChevronsUp, label: 'Rising fast' },
  up: { icon: ArrowUpRight, label: 'Rising' },
  flat: { icon: ArrowRight, label: 'Steady' },
  down: { icon: ArrowDownRight, label: 'Falling' },
  down2: { icon: ChevronsDown, label: 'Falling fast' },
};

// Widths as shares of the font size.
const DIGIT = 0.62;
const POINT = 0.3;
const LETTER = 0.72;
const ARROW = 0.62;

function widthOf(character: string): number {
  if (character === '.') return POINT;
  return /\d/.test(character) ? DIGIT : LETTER;
}

interface GlucoseDisplayProps {
  valueMgdl?: number;
  trend?: Trend;
  tone: Tone;
  /** The number is as large as these two allow. */
  maxSize: number;
  maxWidth: number;
  className?: string;
  testID?: string;
}

/** A glucose value with its arrow, on one line. */
export function GlucoseDisplay(props: GlucoseDisplayProps): ReactNode {
  const { valueMgdl, trend, tone, maxSize, maxWidth, className, testID } = props;
  const unit = useGlucoseUnit();
  const value = valueMgdl === undefined ? '– –' : formatReading(valueMgdl, unit);
  const arrow = trend && ARROWS[trend];
  const width = [...value].reduce((sum, character) => sum + widthOf(character), arrow ? ARROW : 0);
  const size = Math.floor(Math.min(maxSize, maxWidth / width));
  return (
    <View className={cn('flex-row items-center', className)}>
      <Display
        testID={testID}
        tone={tone}
        allowFontScaling={false}
        style={{
          pointerEvents: 'none',
          fontSize: size,
          lineHeight: Math.round(size * 1.1),
          letterSpacing: -size * 0.03,
        }}
      >
        {value}
      </Display>
      {arrow && (
        <View role="img" aria-label={arrow.label}>
          <Icon icon={arrow.icon} tone={tone} size={size * ARROW} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}
