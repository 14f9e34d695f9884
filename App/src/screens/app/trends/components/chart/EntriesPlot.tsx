import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { formatClock } from '@/lib/time';
import { useToneColor } from '@/lib/tone';
import { AxisLabel, dotPath, Plot, rectPath, xOf, type Frame } from './Plot';

const CARBS_Y = 6;
const EXERCISE_Y = 20;
const BLOCK_PX = 10;
const LANES_PX = EXERCISE_Y + BLOCK_PX;
const LABELS_PX = 14;
const HALF_LABEL_PX = 20;
const THINNEST_BLOCK_PX = 2;

/** Carb markers, exercise blocks and, beneath them, the labels of the time axis. */
export function EntriesPlot({ frame }: { frame: Frame }): ReactNode {
  const [carbs, exercise] = [useToneColor('caution'), useToneColor('default')];
  const { bars, ticks } = frame.chart;
  const mostG = Math.max(...bars.map(({ carbsG }) => carbsG));
  const largestPx = Math.min(7, frame.widthPx / bars.length / 2);
  const markers = bars
    .filter(({ carbsG }) => carbsG > 0)
    .map(({ fromMs, toMs, carbsG }) => {
      const radius = Math.max(2, largestPx * Math.sqrt(carbsG / mostG));
      const x = Math.min(xOf(frame, (fromMs + toMs) / 2), frame.widthPx - radius);
      return dotPath(x, CARBS_Y, radius);
    });
  const blocks = frame.chart.exercise.map(({ fromMs, toMs }) => {
    const width = Math.max(THINNEST_BLOCK_PX, xOf(frame, toMs) - xOf(frame, fromMs));
    const x = Math.min(xOf(frame, fromMs), frame.widthPx - width);
    return rectPath(x, EXERCISE_Y, width, BLOCK_PX);
  });
  const labels = ticks
    .filter(({ atMs }) => xOf(frame, atMs) <= frame.widthPx - HALF_LABEL_PX)
    .map(({ atMs, unit }) => (
      <AxisLabel key={atMs} x={xOf(frame, atMs)} y={LANES_PX + LABELS_PX + 4} textAnchor="middle">
        {unit === 'hour' ? formatClock(atMs) : format(atMs, 'd MMM')}
      </AxisLabel>
    ));
  const drawing = (
    <>
      <Path d={markers.join('')} fill={carbs} />
      <Path d={blocks.join('')} fill={exercise} />
      {labels}
    </>
  );
  return <Plot frame={frame} heightPx={LANES_PX} belowPx={LABELS_PX} drawing={drawing} />;
}
