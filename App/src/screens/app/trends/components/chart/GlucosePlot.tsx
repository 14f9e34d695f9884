import {
  formatGlucose,
  LIMITS,
  MGDL_PER_MMOL,
  type GlucoseUnit,
  type TargetRange,
} from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Path, Rect } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { BARE_CHART, dotPath, noLabel, Plot, rectPath, type Frame } from './Plot';

const HEIGHT_PX = 150;
const LABEL_PX = 15;
const LOWEST_TOP_MGDL = 270;
export const BAND_OPACITY = 0.16;
export const SPREAD_OPACITY = 0.55;

interface GlucosePlotProps {
  frame: Frame;
  target: TargetRange;
  unit: GlucoseUnit;
}

export function GlucosePlot({ frame, target, unit }: GlucosePlotProps): ReactNode {
  const [line, spread] = [useToneColor('default'), useToneColor('accent')];
  const [band, low] = [useToneColor('good'), useToneColor('warning')];
  const buckets = frame.chart.glucose;
  const stepPx = frame.widthPx / buckets.length;
  const ruleStepMgdl = unit === 'mg/dL' ? 100 : 5 * MGDL_PER_MMOL;
  // A reading past the scale, which reads HIGH, is drawn at the top.
  const onScale = (mgdl: number): number => Math.min(mgdl, LIMITS.glucoseMgdl.max);
  const highestMgdl = Math.max(LOWEST_TOP_MGDL, ...buckets.map((each) => each?.highMgdl ?? 0));
  const ruleCount = Math.ceil(onScale(highestMgdl) / ruleStepMgdl);
  const topMgdl = ruleCount * ruleStepMgdl;
  const yOf = (mgdl: number): number => HEIGHT_PX * (1 - onScale(mgdl) / topMgdl);
  const rule = (mgdl: number, color?: string): { y: number; label: string; color?: string } => ({
    y: HEIGHT_PX * (1 - mgdl / topMgdl),
    label: mgdl === 0 ? '0' : formatGlucose(mgdl, unit),
    color,
  });
  const rules = [
    rule(target.targetLow, band),
    rule(target.targetHigh, band),
    ...Array.from({ length: ruleCount + 1 }, (_, index) => rule(index * ruleStepMgdl)),
  ].filter(({ y }, at, all) => all.slice(0, at).every((each) => Math.abs(each.y - y) >= LABEL_PX));

  const paths = { spread: '', lone: '', low: '' };
  buckets.forEach((bucket, index) => {
    if (!bucket || bucket.bridged) return;
    const [x, top, bottom] = [(index + 0.5) * stepPx, yOf(bucket.highMgdl), yOf(bucket.lowMgdl)];
    paths.spread += rectPath(index * stepPx, top, stepPx, bottom - top);
    if (!buckets[index - 1] && !buckets[index + 1]) {
      paths.lone += dotPath(x, yOf(bucket.meanMgdl), 2.5);
    }
    if (bucket.lowMgdl < target.targetLow) paths.low += dotPath(x, bottom, 2.5);
  });

  const drawing = (
    <>
      <Rect
        y={yOf(target.targetHigh)}
        width={frame.widthPx}
        height={yOf(target.targetLow) - yOf(target.targetHigh)}
        fill={band}
        fillOpacity={BAND_OPACITY}
      />
      <Path d={paths.spread} fill={spread} fillOpacity={SPREAD_OPACITY} />
      <Path d={paths.lone} fill={line} />
      <Path d={paths.low} fill={low} />
    </>
  );
  return (
    <Plot timeAxis frame={frame} heightPx={HEIGHT_PX} rules={rules} drawing={drawing}>
      {buckets.some(Boolean) && (
        <View testID="glucose-line">
          <LineChart
            {...BARE_CHART}
            hideDataPoints
            data={buckets.map((bucket) => ({
              value: bucket && onScale(bucket.meanMgdl),
              labelComponent: noLabel,
            }))}
            interpolateMissingValues={false}
            width={frame.widthPx}
            height={HEIGHT_PX}
            maxValue={topMgdl}
            spacing={stepPx}
            initialSpacing={stepPx / 2}
            color={line}
            thickness={1.75}
          />
        </View>
      )}
    </Plot>
  );
}
