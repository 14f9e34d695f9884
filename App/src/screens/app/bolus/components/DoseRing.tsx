import { formatUnits, type Bolus } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Caption, Display, Headline } from '@/components/Text';
import { useToneColor, type Tone } from '@/lib/tone';

interface DoseRingProps {
  bolus: Bolus;
  tone: Tone;
  /** The patch may have gone further than it last reported. */
  lastKnown?: boolean;
  /** Leaves room for words that matter more. */
  small: boolean;
}

/** What the patch has reported, and nothing else: it never moves by itself. */
export function DoseRing({ bolus, tone, lastKnown, small }: DoseRingProps): ReactNode {
  const { deliveredU, requestedU } = bolus;
  const color = useToneColor(tone);
  const [size, strokeWidth, Amount] = small ? [148, 8, Headline] : [232, 12, Display];
  const r = (size - strokeWidth) / 2;
  const round = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, fill: 'none', stroke: color, strokeWidth };
  const known = bolus.state !== 'pending';
  const caption = { maxFontSizeMultiplier: 1.3, className: 'web:text-[min(0.875rem,18px)]' };
  return (
    <View
      accessible
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            strokeOpacity={known ? 0.16 : 0.4}
            strokeDasharray={known ? undefined : [round / 48, round / 96]}
          />
          {deliveredU > 0 && (
            <Circle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={[(round * deliveredU) / requestedU, round]}
            />
          )}
        </Svg>
      </View>
      {known && lastKnown && <Caption {...caption}>at least</Caption>}
      <Amount testID="delivered" tone={known ? 'default' : tone}>
        {known ? formatUnits(deliveredU) : '…'}
      </Amount>
      <Caption {...caption}>of {formatUnits(requestedU)} U</Caption>
    </View>
  );
}
