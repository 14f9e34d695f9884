import { formatUnits, type Bolus } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Body, Display } from '@/components/Text';
import { useToneColor, type Tone } from '@/lib/tone';

const SIZE = 232;
const STROKE = 12;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE };

/** What the patch has reported, and nothing else: it never moves by itself, and unknown is not 0. */
export function DoseRing({ bolus, tone }: { bolus: Bolus; tone: Tone }): ReactNode {
  const { deliveredU, requestedU, unconfirmed } = bolus;
  const color = useToneColor(tone);
  const known = !unconfirmed && bolus.state !== 'pending';
  const whole = `of ${formatUnits(requestedU)} U`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${known ? formatUnits(deliveredU) : 'An unknown amount'} ${whole} delivered`}
      className="items-center justify-center self-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...CIRCLE}
            stroke={color}
            strokeOpacity={known ? 0.16 : 0.4}
            strokeDasharray={known ? undefined : [ROUND / 48, ROUND / 96]}
          />
          {deliveredU > 0 && (
            <Circle
              {...CIRCLE}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[(ROUND * deliveredU) / requestedU, ROUND]}
            />
          )}
        </Svg>
      </View>
      <Display testID="delivered" tone={known ? 'default' : tone}>
        {known ? formatUnits(deliveredU) : unconfirmed ? '?' : '…'}
      </Display>
      <Body tone="muted" maxFontSizeMultiplier={1.5} className="web:text-[min(1rem,24px)]">
        {whole}
      </Body>
    </View>
  );
}
