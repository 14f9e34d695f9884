import {
  formatGlucose,
  formatUnits,
  type GlucoseUnit,
  type Summary,
  type TargetRange,
} from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Body, Caption, Headline, Strong } from '@/components/Text';
import { ValueLine } from '@/components/ValueLine';
import { useCramped } from '@/lib/useCramped';

interface FigureCardProps {
  label: string;
  value: string;
  unit: string;
  note?: string;
  testID: string;
  children?: ReactNode;
}

function FigureCard({ label, value, unit, note, testID, children }: FigureCardProps): ReactNode {
  return (
    <Card accessible testID={testID} className="grow gap-1">
      <Strong className="text-sm">{label}</Strong>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Headline>{value}</Headline>
        <Body tone="muted">{unit}</Body>
      </View>
      {children}
      {note && <Caption>{note}</Caption>}
    </Card>
  );
}

function TwoUp({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const cramped = useCramped();
  return (
    <View className={cn('gap-4', !cramped && 'flex-row')}>
      <View className={cn(!cramped && 'flex-1')}>{children[0]}</View>
      <View className={cn(!cramped && 'flex-1')}>{children[1]}</View>
    </View>
  );
}

/** Rounding never turns "nearly all" into all, or "a little" into none. */
function percent(pct: number): string {
  return String(pct > 0 && pct < 100 ? Math.min(99, Math.max(1, Math.round(pct))) : pct);
}

interface SummaryCardsProps {
  summary: Summary;
  target: TargetRange;
  standardTarget: boolean;
  unit: GlucoseUnit;
}

export function SummaryCards(props: SummaryCardsProps): ReactNode {
  const { summary, target, standardTarget, unit } = props;
  const { glucose, days, unconfirmedU } = summary;
  const range = `${formatGlucose(target.targetLow, unit)}–${formatGlucose(target.targetHigh, unit)}`;
  const basis = days > 1 ? `Average of ${Number(days.toFixed(1))} days` : undefined;
  return (
    <>
      <TwoUp>
        <FigureCard
          testID="average-glucose"
          label="Average glucose"
          value={glucose ? formatGlucose(glucose.averageMgdl, unit) : '–'}
          unit={unit}
          note={`Readings cover ${percent(summary.coveragePct)}% of the period`}
        />
        <FigureCard
          testID="time-in-range"
          label="Time in range"
          value={glucose ? percent(glucose.timeInRangePct) : '–'}
          unit="%"
          note={`${standardTarget ? 'Standard range' : 'Target range'}\n${range} ${unit}`}
        />
      </TwoUp>
      <View>
        <FigureCard
          testID="daily-dose"
          label="Total daily dose"
          value={formatUnits(summary.totalUPerDay)}
          unit="U"
          note={basis}
        >
          <ValueLine label="Basal" value={`${formatUnits(summary.basalUPerDay)} U`} />
          <ValueLine label="Bolus" value={`${formatUnits(summary.bolusUPerDay)} U`} />
          {unconfirmedU > 0 && (
            <Caption tone="caution">
              Not counted: up to {formatUnits(unconfirmedU)} U unconfirmed in this period
            </Caption>
          )}
        </FigureCard>
      </View>
      <TwoUp>
        <FigureCard
          testID="daily-carbs"
          label="Carbs per day"
          value={summary.carbsGPerDay.toFixed(0)}
          unit="g"
        />
        <FigureCard
          testID="daily-exercise"
          label="Exercise per day"
          value={summary.exerciseMinPerDay.toFixed(0)}
          unit="min"
        />
      </TwoUp>
    </>
  );
}
