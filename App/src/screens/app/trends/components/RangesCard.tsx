import { formatGlucose, type GlucoseUnit, type RangeShare } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Caption, Strong } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import { useGlucoseUnit } from '@/stores/engine';
import { formatPercent } from '../format-percent';

const LOOKS: Record<RangeShare['name'], { label: string; color: string }> = {
  veryLow: { label: 'Very low', color: 'bg-danger' },
  low: { label: 'Low', color: 'bg-danger/55' },
  inRange: { label: 'In range', color: 'bg-success' },
  high: { label: 'High', color: 'bg-warning/55' },
  veryHigh: { label: 'Very high', color: 'bg-warning' },
};

function bounds({ minMgdl, maxMgdl }: RangeShare, unit: GlucoseUnit): string {
  if (minMgdl === -Infinity) return `<${formatGlucose(maxMgdl + 1, unit)}`;
  if (maxMgdl === Infinity) return `>${formatGlucose(minMgdl - 1, unit)}`;
  return `${formatGlucose(minMgdl, unit)}–${formatGlucose(maxMgdl, unit)}`;
}

/** The five standard ranges as one bar, lowest first. */
export function RangesCard({ ranges }: { ranges: RangeShare[] }): ReactNode {
  const unit = useGlucoseUnit();
  const cramped = useCramped();
  return (
    <Card testID="glucose-ranges">
      <Strong className="text-sm">Time in the standard ranges, {unit}</Strong>
      <View aria-hidden className="h-5 flex-row gap-0.5 overflow-hidden rounded-md">
        {ranges.map(
          ({ name, pct }) =>
            pct > 0 && (
              <View key={name} className={cn('min-w-1', LOOKS[name].color)} style={{ flex: pct }} />
            ),
        )}
      </View>
      <View className={cramped ? 'gap-3' : 'flex-row justify-between'}>
        {ranges.map((range) => (
          <View key={range.name} accessible>
            <View className="flex-row items-center gap-1">
              <View className={cn('size-2 rounded-full', LOOKS[range.name].color)} />
              <Strong>{formatPercent(range.pct)}%</Strong>
            </View>
            <Caption tone="default" className="text-xs">
              {LOOKS[range.name].label}
            </Caption>
            <Caption className="text-xs">{bounds(range, unit)}</Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}
