import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useToneColor } from '@/lib/tone';
import { BARE_CHART, noLabel, Plot, xOf, type Frame } from './Plot';

/** The share of its step that a bar fills. */
const FILL = 0.78;

/** The next round figure whose half is also round. */
function scaleTopU(highestU: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, highestU)));
  const step = [1, 2, 3, 4, 6, 8].find((each) => each * magnitude >= highestU) ?? 10;
  return step * magnitude;
}

/** Basal and bolus for each step of time. Where a day's boluses have their own plot, basal alone. */
export function InsulinPlot({ frame }: { frame: Frame }): ReactNode {
  const [basal, bolus] = [useToneColor('muted'), useToneColor('accent')];
  const { entries } = frame.chart;
  const bars = frame.chart.bars.map((bar) => (entries ? { ...bar, bolusU: 0 } : bar));
  const heightPx = entries ? 40 : 72;
  const highestU = Math.max(...bars.map(({ basalU, bolusU }) => basalU + bolusU));
  const topU = scaleTopU(highestU);
  const rules = [0, 0.5, 1].map((share) => ({
    y: heightPx * (1 - share),
    label: String(topU * share),
  }));
  const stackData = bars.map(({ fromMs, toMs, basalU, bolusU }) => {
    const stepPx = xOf(frame, toMs) - xOf(frame, fromMs);
    const barWidth = stepPx * FILL;
    return {
      stacks: [
        { value: basalU, color: basal, barWidth },
        { value: bolusU, color: bolus, barWidth },
      ],
      spacing: stepPx - barWidth,
      labelComponent: noLabel,
    };
  });
  return (
    <Plot frame={frame} heightPx={heightPx} rules={rules}>
      {highestU > 0 && (
        // The library stands its bars a pixel lower than its lines.
        <View className="-mt-px">
          <BarChart
            {...BARE_CHART}
            disablePress
            stackData={stackData}
            width={frame.widthPx}
            height={heightPx}
            maxValue={topU}
          />
        </View>
      )}
    </Plot>
  );
}
