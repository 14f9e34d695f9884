import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useToneColor } from '@/lib/tone';
import { BARE_CHART, noLabel, Plot, xOf, type Frame } from './Plot';

const HEIGHT_PX = 72;
/** The share of its step that a bar fills. */
const FILL = 0.78;

/** The next round figure whose half is also round. */
function scaleTopU(highestU: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, highestU)));
  const step = [1, 2, 3, 4, 6, 8].find((each) => each * magnitude >= highestU) ?? 10;
  return step * magnitude;
}

export function InsulinPlot({ frame }: { frame: Frame }): ReactNode {
  const [basal, bolus] = [useToneColor('muted'), useToneColor('accent')];
  const { bars } = frame.chart;
  const highestU = Math.max(...bars.map(({ basalU, bolusU }) => basalU + bolusU));
  const topU = scaleTopU(highestU);
  const rules = [0, 0.5, 1].map((share) => ({
    y: HEIGHT_PX * (1 - share),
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
    <Plot frame={frame} heightPx={HEIGHT_PX} rules={rules}>
      {highestU > 0 && (
        // The library stands its bars a pixel lower than its lines.
        <View className="-mt-px">
          <BarChart
            {...BARE_CHART}
            disablePress
            stackData={stackData}
            width={frame.widthPx}
            height={HEIGHT_PX}
            maxValue={topU}
          />
        </View>
      )}
    </Plot>
  );
}
