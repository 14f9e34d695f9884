import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { AxisLabel, Plot, xOf, type PlotProps } from './Plot';

const ROW_PX = 16;
const CHARACTER_PX = 7.2;
const GAP_PX = 3;

interface LabelledPlotProps extends PlotProps {
  /** Oldest first. */
  amounts: { atMs: number; text: string; color: string }[];
  /** How far down a label's line runs, to meet its mark. */
  marksY: number;
}

/** A plot with each mark's amount above it, in the lowest row in which it covers no other. */
export function LabelledPlot({ amounts, marksY, ...plot }: LabelledPlotProps): ReactNode {
  const [line, surface] = [useToneColor('muted'), useToneColor('surface')];
  const rowEndsPx: number[] = [];
  const labels = amounts.map((amount) => {
    const [x, widthPx] = [xOf(plot.frame, amount.atMs), amount.text.length * CHARACTER_PX];
    const leftPx = Math.max(0, Math.min(x - widthPx / 2, plot.frame.widthPx - widthPx));
    const free = rowEndsPx.findIndex((endPx) => endPx + GAP_PX <= leftPx);
    const row = free === -1 ? rowEndsPx.length : free;
    rowEndsPx[row] = leftPx + widthPx;
    return { ...amount, x, leftPx, widthPx, bottomY: -row * ROW_PX - 2 };
  });
  const lines = labels.map(({ x, bottomY }) => `M${x} ${bottomY}V${marksY}`);
  const drawing = (
    <>
      <Path d={lines.join('')} stroke={line} strokeOpacity={0.5} />
      {labels.map((label, index) => (
        <G key={index} transform={`translate(${label.leftPx} ${label.bottomY - 12})`}>
          <Rect width={label.widthPx} height={12} fill={surface} />
          <AxisLabel x={label.widthPx / 2} y={10} textAnchor="middle" fill={label.color}>
            {label.text}
          </AxisLabel>
        </G>
      ))}
      {plot.drawing}
    </>
  );
  return <Plot {...plot} abovePx={rowEndsPx.length * ROW_PX} drawing={drawing} />;
}
