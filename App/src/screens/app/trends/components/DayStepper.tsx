import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Strong } from '@/components/Text';
import { formatDay } from '@/lib/time';

interface DayStepperProps {
  /** Any moment of the day shown. Undefined for the last 24 hours. */
  dayMs: number | undefined;
  nowMs: number;
  onChange: (dayMs: number | undefined) => void;
}

export function DayStepper({ dayMs, nowMs, onChange }: DayStepperProps): ReactNode {
  function stepBack(days: number): void {
    const nextMs = subDays(dayMs ?? nowMs, days).getTime();
    onChange(nextMs > nowMs || isSameDay(nextMs, nowMs) ? undefined : nextMs);
  }
  return (
    <View className="flex-row items-center gap-2">
      <IconButton repeatable icon={ChevronLeft} label="Previous day" onPress={() => stepBack(1)} />
      <Strong aria-live="polite" testID="shown-day" className="flex-1 text-center">
        {dayMs === undefined ? 'Last 24 hours' : formatDay(dayMs, nowMs)}
      </Strong>
      <IconButton
        repeatable
        icon={ChevronRight}
        label="Next day"
        disabled={dayMs === undefined}
        onPress={() => stepBack(-1)}
      />
    </View>
  );
}
