import {
  formatGlucose,
  LIMITS,
  READING_GAP_MS,
  STATUS_TRACE,
  type GlucoseUnit,
  type Status,
} from '@companion/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { Caption } from '../Text';
import { describeReading } from './describe-reading';

/** The scale always covers this much, so that a steady line looks steady. */
const LEAST_SCALE_MGDL = [55, 200];
const HEIGHT = 60;
const INSET = 8;

/** The last three hours over the target band. The right edge is now. */
export function GlucoseLine({ status, unit }: { status: Status; unit: GlucoseUnit }): ReactNode {
  const { trace = [], target } = status;
  const { tone } = describeReading(status);
  const [width, setWidth] = useState(0);
  const [lineColor, bandColor] = [useToneColor('default'), useToneColor('good')];
  const dotColor = useToneColor(tone === 'default' ? 'accent' : tone);
  const shown = trace.filter(({ ageMs }) => ageMs <= STATUS_TRACE.spanMs);
  const band = target ? [target.targetHigh, target.targetLow] : [];

  const onScale = (mgdl: number): number =>
    Math.min(Math.max(mgdl, LIMITS.glucoseMgdl.min), LIMITS.glucoseMgdl.max);
  const values = [...LEAST_SCALE_MGDL, ...band, ...shown.map((it) => onScale(it.valueMgdl))];
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const x = (ageMs: number): number =>
    (width - INSET) * (1 - Math.max(0, ageMs) / STATUS_TRACE.spanMs);
  const y = (mgdl: number): number =>
    INSET + ((HEIGHT - 2 * INSET) * (highest - onScale(mgdl))) / (highest - lowest);

  const path = shown.map(({ ageMs, valueMgdl }, index) => {
    // No line is drawn over a gap, since nothing was measured there.
    const joined = (shown[index - 1]?.ageMs ?? Infinity) - ageMs <= READING_GAP_MS;
    const point = `${x(ageMs).toFixed(1)} ${y(valueMgdl).toFixed(1)}`;
    return joined ? `L${point}` : `M${point}l0 0`;
  });
  const newest = shown.at(-1);
  const [top = 0, bottom = 0] = band.map(y);

  return (
    <View aria-hidden testID="recent-glucose" className="flex-row gap-1" style={{ height: HEIGHT }}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
            <Rect
              y={top}
              width={width}
              height={bottom - top}
              rx={8}
              fill={bandColor}
              opacity={0.12}
            />
            <Path
              d={path.join('')}
              fill="none"
              stroke={lineColor}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {newest && (
              <Circle cx={x(newest.ageMs)} cy={y(newest.valueMgdl)} r={5} fill={dotColor} />
            )}
          </Svg>
        )}
      </View>
      {band.length > 0 && (
        <View className="w-7">
          {band.map((mgdl, index) => (
            <Caption
              key={mgdl}
              allowFontScaling={false}
              className="absolute right-0 text-[12px] leading-[14px]"
              style={{ top: index === 0 ? Math.min(top, bottom - 14) - 7 : bottom - 7 }}
            >
              {formatGlucose(mgdl, unit)}
            </Caption>
          ))}
        </View>
      )}
    </View>
  );
}
