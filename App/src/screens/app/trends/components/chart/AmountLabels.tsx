import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { AxisLabel, xOf, type Frame } from './Plot';

const ROW_PX = 16;
const CHARACTER_PX = 7.2;
const GAP_PX = 3;

export interface Amount {
  atMs: number;
  text: string;
  color: string;
}

interface Label extends Amount {
  /** Where its mark is. */
  x: number;
  leftPx: number;
  widthPx: number;
  /** 0 is the row nearest to the marks. */
  row: number;
}

/** Puts each amount, oldest first, in the lowest row in which it covers no other. */
export function placeLabels(
  frame: Frame,
  amounts: Amount[],
): { labels: Label[]; heightPx: number } {
  const rowEndsPx: number[] = [];
  const labels = amounts.map((amount) => {
    const [x, widthPx] = [xOf(frame, amount.atMs), amount.text.length * CHARACTER_PX];
    const leftPx = Math.max(0, Math.min(x - widthPx / 2, frame.widthPx - widthPx));
    const free = rowEndsPx.findIndex((endPx) => endPx + GAP_PX <= leftPx);
    const row = free === -1 ? rowEndsPx.length : free;
    rowEndsPx[row] = leftPx + widthPx;
    return { ...amount, x, leftPx, widthPx, row };
  });
  return { labels, heightPx: rowEndsPx.length * ROW_PX };
}

interface AmountLabelsProps extends ReturnType<typeof placeLabels> {
  /** How far down a label's line runs, to meet its mark. */
  marksY: number;
}

/** The amounts above a plot's marks, each joined to its own by a line. */
export function AmountLabels({ labels, heightPx, marksY }: AmountLabelsProps): ReactNode {
  const [line, surface] = [useToneColor('muted'), useToneColor('surface')];
  const bottomOf = ({ row }: Label): number => heightPx - row * ROW_PX - 2;
  const lines = labels.map((label) => `M${label.x} ${bottomOf(label)}V${marksY}`);
  return (
    <>
      <Path d={lines.join('')} stroke={line} strokeOpacity={0.5} />
      {labels.map((label, index) => (
        <G key={index} transform={`translate(${label.leftPx} ${bottomOf(label) - 12})`}>
          <Rect width={label.widthPx} height={12} fill={surface} />
          <AxisLabel x={label.widthPx / 2} y={10} textAnchor="middle" fill={label.color}>
            {label.text}
          </AxisLabel>
        </G>
      ))}
    </>
  );
}
