import { formatAmount } from '@companion/core';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { AmountLabels, placeLabels } from './AmountLabels';
import { dotPath, Plot, rectPath, xOf, type Frame } from './Plot';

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
  const placed = placeLabels(
    frame,
    entries?.carbs.map(({ atMs, grams }) => ({ atMs, text: formatAmount(grams), color: carbs })) ??
      [],
  );
  const top = placed.heightPx;
  const heightPx = top + EXERCISE_Y + BLOCK_PX;
  const mostG = Math.max(...meals.map(({ grams }) => grams));
  const largestPx = Math.min(7, frame.widthPx / bars.length / 2);
  const markers = meals
    .filter(({ grams }) => grams > 0)
    .map(({ atMs, grams }) => {
      const radius = Math.max(2, largestPx * Math.sqrt(grams / mostG));
      return dotPath(Math.min(xOf(frame, atMs), frame.widthPx - radius), top + CARBS_Y, radius);
    });
  const blocks = frame.chart.exercise.map(({ fromMs, toMs }) => {
    const width = Math.max(THINNEST_BLOCK_PX, xOf(frame, toMs) - xOf(frame, fromMs));
    const x = Math.min(xOf(frame, fromMs), frame.widthPx - width);
    return rectPath(x, top + EXERCISE_Y, width, BLOCK_PX);
  });
  const drawing = (
    <>
      <AmountLabels {...placed} marksY={top + CARBS_Y} />
      <Path d={markers.join('')} fill={carbs} />
      <Path d={blocks.join('')} fill={exercise} />
    </>
  );
  return <Plot testID="carb-marks" frame={frame} heightPx={heightPx} timeAxis drawing={drawing} />;
}
