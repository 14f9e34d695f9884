import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Segmented } from '@/components/fields/Segmented';
import { useCramped } from '@/lib/useCramped';

export interface Dates {
  firstMs: number;
  lastMs: number;
}

/** The last so many days move on at midnight. Dates that were picked stay. */
export type PickedPeriod = { lastDays: number } | Dates;

const LENGTHS = [7, 14, 30, 90].map((days) => ({ value: days, label: `${days} d` }));
/** A browser reports each digit of a year as it is typed, and year 2 is not worth fetching. */
const EARLIEST_MS = Date.UTC(2000, 0, 1);

export function datesOf(period: PickedPeriod, nowMs: number): Dates {
  if (!('lastDays' in period)) return period;
  const today = startOfDay(nowMs);
  return { firstMs: subDays(today, period.lastDays - 1).getTime(), lastMs: today.getTime() };
}

export function datesError({ firstMs, lastMs }: Dates): string | undefined {
  if (Math.min(firstMs, lastMs) < EARLIEST_MS) return 'Choose dates from 2000 on.';
  if (firstMs > lastMs && !isSameDay(firstMs, lastMs)) return 'The first day is after the last.';
  return undefined;
}

interface PeriodPickerProps {
  dates: Dates;
  nowMs: number;
  onChange: (period: PickedPeriod) => void;
}

export function PeriodPicker({ dates, nowMs, onChange }: PeriodPickerProps): ReactNode {
  const cramped = useCramped();
  const length = LENGTHS.find(({ value: lastDays }) => {
    const { firstMs, lastMs } = datesOf({ lastDays }, nowMs);
    return isSameDay(firstMs, dates.firstMs) && isSameDay(lastMs, dates.lastMs);
  });
  const field = (label: string, end: keyof Dates): ReactNode => (
    <View className={cramped ? undefined : 'min-w-36 flex-1'}>
      <DateTimeField
        mode="date"
        label={label}
        valueMs={dates[end]}
        maxMs={nowMs}
        onChange={(atMs) => onChange({ ...dates, [end]: atMs })}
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
        onChange={(lastDays) => onChange({ lastDays })}
      />
      <View className={cramped ? 'gap-3' : 'flex-row flex-wrap gap-3'}>
        {field('From', 'firstMs')}
        {field('To', 'lastMs')}
      </View>
    </>
  );
}
