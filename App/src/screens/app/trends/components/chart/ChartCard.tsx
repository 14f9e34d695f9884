import { formatReadingWithUnit, type TimedBolus, type Trends } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SimulatedMark } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Caption, Title } from '@/components/Text';
import { useGlucoseUnit } from '@/stores/engine';
import { BolusPlot } from './BolusPlot';
import { EntriesPlot } from './EntriesPlot';
import { BAND_OPACITY, GlucosePlot, SPREAD_OPACITY } from './GlucosePlot';
import { InsulinPlot } from './InsulinPlot';
import { Legend, type LegendKey } from './Legend';
import { GUTTER_PX } from './Plot';

const GLUCOSE_KEYS: LegendKey[] = [
  { label: 'Average', shape: 'line', tone: 'default' },
  { label: 'Spread', shape: 'area', tone: 'accent', opacity: SPREAD_OPACITY },
  { label: 'Target', shape: 'area', tone: 'good', opacity: 2 * BAND_OPACITY },
  { label: 'Low', shape: 'dot', tone: 'warning' },
];
const INSULIN_KEYS: LegendKey[] = [
  { label: 'Basal', shape: 'bar', tone: 'muted' },
  { label: 'Bolus', shape: 'bar', tone: 'accent' },
];
const ENTRY_KEYS: LegendKey[] = [
  { label: 'Carbs', shape: 'dot', tone: 'caution' },
  { label: 'Exercise', shape: 'block', tone: 'default' },
];

function bolusKeys(boluses: TimedBolus[]): LegendKey[] {
  const keys: LegendKey[] = [{ label: 'Patch', shape: 'bar', tone: 'accent' }];
  if (boluses.some(({ injected }) => injected)) {
    keys.push({ label: 'Injection', shape: 'bar', tone: 'default' });
  }
  if (boluses.some(({ unconfirmedU }) => unconfirmedU > 0)) {
    keys.push({ label: 'Unconfirmed', shape: 'bar', tone: 'caution' });
  }
  return keys;
}

/** The page's widest column, and the padding of page and card: a first width, until it is measured. */
const COLUMN_PX = 560;
const PADDING_PX = 64;

export function ChartCard({ chart, summary: { glucose }, simulated, target }: Trends): ReactNode {
  const unit = useGlucoseUnit();
  const window = useWindowDimensions();
  const [measuredPx, setMeasuredPx] = useState(Math.min(window.width, COLUMN_PX) - PADDING_PX);
  const frame = { chart, widthPx: measuredPx - GUTTER_PX };
  const boluses = chart.entries?.boluses ?? [];
  const step = chart.barStep;
  const stepName = step.count === 1 ? step.unit : `${step.count} ${step.unit}s`;
  const extremes = glucose
    ? `Lowest ${formatReadingWithUnit(glucose.lowestMgdl, unit)}, highest ${formatReadingWithUnit(glucose.highestMgdl, unit)}`
    : 'No readings';
  return (
    <Card testID="trend-chart" className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Title>Glucose</Title>
          {simulated && <SimulatedMark />}
        </View>
        <Caption>{extremes}</Caption>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart of glucose, insulin, carbs and exercise over time. ${extremes}. History lists each event.`}
        className="gap-1"
        // A tab that is out of sight measures 0.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredPx(layout.width)}
      >
        <Legend keys={GLUCOSE_KEYS} />
        <GlucosePlot frame={frame} target={target} unit={unit} />
        {boluses.length > 0 && (
          <>
            <Legend title="Bolus, U" keys={bolusKeys(boluses)} />
            <BolusPlot frame={frame} boluses={boluses} />
          </>
        )}
        <Legend
          title={`${chart.entries ? 'Basal' : 'Insulin'}, U per ${stepName}`}
          keys={chart.entries ? [] : INSULIN_KEYS}
        />
        <InsulinPlot frame={frame} />
        <Legend title={chart.entries ? 'Meals, g' : 'Meals'} keys={ENTRY_KEYS} />
        <EntriesPlot frame={frame} />
      </View>
    </Card>
  );
}
