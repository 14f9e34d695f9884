import { dailyTotalU, DAY_MS, formatUnits, MINUTE_MS, type BasalSegment } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ValueLine } from '@/components/ValueLine';
import { formatMinuteOfDay } from '@/lib/time';

export const DAY_MIN = DAY_MS / MINUTE_MS;

export function DailyTotal({ segments }: { segments?: BasalSegment[] }): ReactNode {
  return (
    <ValueLine
      label="Daily total"
      value={segments ? `${formatUnits(dailyTotalU(segments))} U` : '–'}
    />
  );
}

/** A program's day, a row for each segment. */
export function SegmentTable({ segments }: { segments: BasalSegment[] }): ReactNode {
  return (
    <View className="gap-2">
      {segments.map(({ startMinute, rateUph }, index) => (
        <ValueLine
          key={startMinute}
          label={[startMinute, segments[index + 1]?.startMinute ?? DAY_MIN]
            .map(formatMinuteOfDay)
            .join(' – ')}
          value={`${formatUnits(rateUph)} U/h`}
        />
      ))}
      <View className="h-px bg-border" />
      <DailyTotal segments={segments} />
    </View>
  );
}
