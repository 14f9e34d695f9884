import { formatUnits, type TimedBolus } from '@companion/core';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useToneColor } from '@/lib/tone';
import { LabelledPlot } from './LabelledPlot';
import { rectPath, xOf, type Frame } from './Plot';

const TALLEST_PX = 32;
const SHORTEST_PX = 3;
const BAR_PX = 4;

const mostU = (bolus: TimedBolus): number => bolus.deliveredU + bolus.unconfirmedU;

/** One day's boluses and injections, each at its own time and with its amount. */
export function BolusPlot({ frame, boluses }: { frame: Frame; boluses: TimedBolus[] }): ReactNode {
  const [patch, injection] = [useToneColor('accent'), useToneColor('default')];
  const unconfirmed = useToneColor('caution');
  const colorOf = (bolus: TimedBolus): string =>
    bolus.unconfirmedU > 0 ? unconfirmed : bolus.injected ? injection : patch;
  const largestU = Math.max(...boluses.map(mostU));
  return (
    <LabelledPlot
      testID="bolus-marks"
      frame={frame}
      heightPx={TALLEST_PX}
      marksY={TALLEST_PX}
      rules={[{ y: TALLEST_PX, label: '' }]}
      amounts={boluses.map((bolus) => ({
        atMs: bolus.atMs,
        text: `${formatUnits(mostU(bolus))}${bolus.unconfirmedU > 0 ? '?' : ''}`,
        color: colorOf(bolus),
      }))}
      drawing={boluses.map((bolus, index) => {
        const barPx = Math.max(SHORTEST_PX, (TALLEST_PX * mostU(bolus)) / largestU);
        const x = Math.min(xOf(frame, bolus.atMs) - BAR_PX / 2, frame.widthPx - BAR_PX);
        const bar = rectPath(x, TALLEST_PX - barPx, BAR_PX, barPx);
        return <Path key={index} d={bar} fill={colorOf(bolus)} />;
      })}
    />
  );
}
