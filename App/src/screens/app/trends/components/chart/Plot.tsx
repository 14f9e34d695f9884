import type { Chart } from '@companion/core';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText, type TextProps } from 'react-native-svg';
import { formatHour } from '@/lib/time';
import { useToneColor } from '@/lib/tone';

/** Room at the left of every plot for its scale, so that all of them share one time axis. */
export const GUTTER_PX = 34;
/** Room above and below a plot for half a label. */
const MARGIN_PX = 8;
const TIME_AXIS_PX = 14;
const HALF_TIME_LABEL_PX = 20;

export interface Frame {
  chart: Chart;
  /** Without the gutter. */
  widthPx: number;
}

export function xOf({ chart: { span }, widthPx }: Frame, atMs: number): number {
  return ((atMs - span.fromMs) * widthPx) / (span.toMs - span.fromMs);
}

export function rectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function dotPath(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
}

/** The library draws the data alone. Its own axes space labels by point and not by time. */
export const BARE_CHART = {
  hideAxesAndRules: true,
  disableScroll: true,
  initialSpacing: 0,
  endSpacing: 0,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: 0,
};

export const noLabel = (): null => null;

export function AxisLabel(props: TextProps): ReactNode {
  const fill = useToneColor('muted');
  return <SvgText fontFamily="Inter_500Medium" fontSize={12} fill={fill} {...props} />;
}

function TimeLabels({ frame, y }: { frame: Frame; y: number }): ReactNode {
  return frame.chart.ticks
    .filter(({ atMs }) => xOf(frame, atMs) <= frame.widthPx - HALF_TIME_LABEL_PX)
    .map(({ atMs, unit }) => (
      <AxisLabel key={atMs} x={xOf(frame, atMs)} y={y} textAnchor="middle">
        {unit === 'hour' ? formatHour(atMs) : format(atMs, 'd MMM')}
      </AxisLabel>
    ));
}

export interface PlotProps {
  frame: Frame;
  heightPx: number;
  /** Room for what is drawn above the plot. */
  abovePx?: number;
  /** Writes the times beneath the plot. */
  timeAxis?: boolean;
  rules?: { y: number; label: string; color?: string }[];
  /** Shapes, with the plot's top left corner as their origin. */
  drawing?: ReactNode;
  /** A chart of the library's, laid over the drawing. */
  children?: ReactNode;
  testID?: string;
}

export function Plot(props: PlotProps): ReactNode {
  const { frame, heightPx, timeAxis, rules = [], drawing, children } = props;
  const topPx = MARGIN_PX + (props.abovePx ?? 0);
  const belowPx = MARGIN_PX + (timeAxis ? TIME_AXIS_PX : 0);
  const muted = useToneColor('muted');
  const [width, height] = [GUTTER_PX + frame.widthPx, topPx + heightPx + belowPx];
  const grid = [
    ...frame.chart.ticks.map(({ atMs }) => `M${xOf(frame, atMs)} 0v${heightPx}`),
    ...rules.map(({ y }) => `M0 ${y}h${frame.widthPx}`),
  ];
  return (
    <View
      aria-hidden
      testID={props.testID}
      className="pointer-events-none overflow-hidden"
      style={{ width, height }}
    >
      <Svg width={width} height={height} viewBox={`${-GUTTER_PX} ${-topPx} ${width} ${height}`}>
        <Path d={grid.join('')} stroke={muted} strokeOpacity={0.22} />
        {rules.map(({ y, label, color }) => (
          <AxisLabel key={y} x={-5} y={y + 4} textAnchor="end" fill={color ?? muted}>
            {label}
          </AxisLabel>
        ))}
        {timeAxis && <TimeLabels frame={frame} y={heightPx + TIME_AXIS_PX + 4} />}
        {drawing}
      </Svg>
      {children && (
        <View style={{ position: 'absolute', left: GUTTER_PX, right: 0, top: topPx + 1 }}>
          {children}
        </View>
      )}
    </View>
  );
}
