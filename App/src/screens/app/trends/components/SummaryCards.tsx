import {
  DAY_MS,
  formatDuration,
  formatGlucose,
  formatUnits,
  type Summary,
  type Trends,
} from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Body, Caption, Headline, Strong } from '@/components/Text';
import { ValueLine } from '@/components/ValueLine';
import { formatDayAndClock } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useGlucoseUnit } from '@/stores/engine';
import { formatPercent } from '../format-percent';
import { RangesCard } from './RangesCard';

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

const formatDays = (days: number): string => `${Number(days.toFixed(1))} days`;

function DailyDose({ summary }: { summary: Summary }): ReactNode {
  const { days, insulinDays, injectedUPerDay, unconfirmedU, basalUntilMs } = summary;
  const recorded = insulinDays > 0 || summary.totalUPerDay > 0;
  const basis =
    Math.round(insulinDays * 10) > 10
      ? `Average over ${formatDays(insulinDays)} with insulin records`
      : `From ${formatDuration(insulinDays * DAY_MS)} of insulin records`;
  return (
    <FigureCard
      testID="daily-dose"
      label="Total daily dose"
      value={recorded ? formatUnits(summary.totalUPerDay) : '–'}
      unit="U"
    >
      {recorded && (
        <>
          <ValueLine
            label="Basal"
            value={`${formatUnits(summary.basalUPerDay)} U`}
            note={basalUntilMs ? `Last recorded ${formatDayAndClock(basalUntilMs)}` : undefined}
          />
          <ValueLine
            label="Bolus"
            value={`${formatUnits(summary.bolusUPerDay)} U`}
            note={
              injectedUPerDay > 0
                ? `Includes ${formatUnits(injectedUPerDay)} U by injection`
                : undefined
            }
          />
        </>
      )}
      {unconfirmedU > 0 && (
        <Caption tone="caution">
          Not counted: up to {formatUnits(unconfirmedU)} U unconfirmed in this period
        </Caption>
      )}
      {!recorded && <Caption>No insulin records in this period</Caption>}
      {recorded && days > 1 && <Caption>{basis}</Caption>}
    </FigureCard>
  );
}

export function SummaryCards({ summary, target, standardTarget }: Trends): ReactNode {
  const unit = useGlucoseUnit();
  const { glucose, ranges, days } = summary;
  const range = `${formatGlucose(target.targetLow, unit)}–${formatGlucose(target.targetHigh, unit)}`;
  const basis = days > 1 ? `Over ${formatDays(days)} with records` : undefined;
  return (
    <>
      <TwoUp>
        <FigureCard
          testID="average-glucose"
          label="Average glucose"
          value={glucose ? formatGlucose(glucose.averageMgdl, unit) : '–'}
          unit={unit}
          note={`Readings cover ${formatPercent(summary.coveragePct)}% of the period`}
        />
        <FigureCard
          testID="time-in-range"
          label="Time in range"
          value={glucose ? formatPercent(glucose.timeInRangePct) : '–'}
          unit="%"
          note={`${standardTarget ? 'Standard range' : 'Target range'}\n${range} ${unit}`}
        />
      </TwoUp>
      {ranges.length > 0 && <RangesCard ranges={ranges} />}
      <View>
        <DailyDose summary={summary} />
      </View>
      <TwoUp>
        <FigureCard
          testID="daily-carbs"
          label="Carbs per day"
          value={summary.carbsGPerDay.toFixed(0)}
          unit="g"
          note={basis}
        />
        <FigureCard
          testID="daily-exercise"
          label="Exercise per day"
          value={summary.exerciseMinPerDay.toFixed(0)}
          unit="min"
          note={basis}
        />
      </TwoUp>
    </>
  );
}
