import { subDays } from 'date-fns/subDays';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Segmented } from '@/components/fields/Segmented';
import { useCramped } from '@/lib/useCramped';
import { useNow } from '@/lib/useNow';

export interface Dates {
  firstMs: number;
  lastMs: number;
}

const LENGTHS = [7, 14, 30, 90].map((days) => ({ value: days, label: `${days} d` }));
/** A browser reports each digit of a year as it is typed, and year 2 is not worth fetching. */
const EARLIEST_MS = Date.UTC(2000, 0, 1);

export function lastDays(count: number, nowMs: number): Dates {
  return { firstMs: subDays(nowMs, count - 1).getTime(), lastMs: nowMs };
}

export function datesError({ firstMs, lastMs }: Dates): string | undefined {
  if (Math.min(firstMs, lastMs) < EARLIEST_MS) return 'Choose dates from 2000 on.';
  if (firstMs > lastMs && !isSameDay(firstMs, lastMs)) return 'The first day is after the last.';
  return undefined;
}

interface PeriodPickerProps {
  value: Dates;
  onChange: (dates: Dates) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactNode {
  const nowMs = useNow();
  const cramped = useCramped();
  const length = LENGTHS.find(({ value: days }) => {
    const { firstMs, lastMs } = lastDays(days, nowMs);
    return isSameDay(firstMs, value.firstMs) && isSameDay(lastMs, value.lastMs);
  });
  const field = (label: string, end: keyof Dates): ReactNode => (
    <View className={cramped ? undefined : 'min-w-36 flex-1'}>
      <DateTimeField
        mode="date"
        label={label}
        valueMs={value[end]}
        maxMs={nowMs}
        onChange={(atMs) => onChange({ ...value, [end]: atMs })}
      />
    </View>
  );
  return (
    <>
      <Segmented
        hideLabel
        label="Length of period"
        options={LENGTHS}
        value={length?.value}
        onChange={(days) => onChange(lastDays(days, nowMs))}
      />
      <View className={cramped ? 'gap-3' : 'flex-row flex-wrap gap-3'}>
        {field('From', 'firstMs')}
        {field('To', 'lastMs')}
      </View>
    </>
  );
}
