import { formatAmount } from '@companion/core';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { LabelledPlot } from './LabelledPlot';
import { dotPath, rectPath, xOf, type Frame } from './Plot';

const CARBS_Y = 6;
const EXERCISE_Y = 20;
const BLOCK_PX = 10;
const THINNEST_BLOCK_PX = 2;

/** Carb markers and exercise blocks. For one day, each meal has its own marker and amount. */
export function EntriesPlot({ frame }: { frame: Frame }): ReactNode {
  const [carbs, exercise] = [useToneColor('caution'), useToneColor('default')];
  const { bars, entries } = frame.chart;
  const meals =
    entries?.carbs ??
    bars.map(({ fromMs, toMs, carbsG }) => ({ atMs: (fromMs + toMs) / 2, grams: carbsG }));
  const mostG = Math.max(...meals.map(({ grams }) => grams));
  const largestPx = Math.min(7, frame.widthPx / bars.length / 2);
  const markers = meals
    .filter(({ grams }) => grams > 0)
    .map(({ atMs, grams }) => {
      const radius = Math.max(2, largestPx * Math.sqrt(grams / mostG));
      return dotPath(Math.min(xOf(frame, atMs), frame.widthPx - radius), CARBS_Y, radius);
    });
  const blocks = frame.chart.exercise.map(({ fromMs, toMs }) => {
    const width = Math.max(THINNEST_BLOCK_PX, xOf(frame, toMs) - xOf(frame, fromMs));
    const x = Math.min(xOf(frame, fromMs), frame.widthPx - width);
    return rectPath(x, EXERCISE_Y, width, BLOCK_PX);
  });
  const labelled = entries?.carbs ?? [];
  return (
    <LabelledPlot
      timeAxis
      testID="carb-marks"
      frame={frame}
      heightPx={EXERCISE_Y + BLOCK_PX}
      marksY={CARBS_Y}
      amounts={labelled.map(({ atMs, grams }) => ({
        atMs,
        text: formatAmount(grams),
        color: carbs,
      }))}
      drawing={
        <>
          <Path d={markers.join('')} fill={carbs} />
          <Path d={blocks.join('')} fill={exercise} />
        </>
      }
    />
  );
}
