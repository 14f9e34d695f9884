import { LIMITS } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MinorButton } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { formatMinuteOfDay } from '@/lib/time';
import { DAY_MIN } from './components/SegmentTable';

export const START_MINUTES = Array.from(
  { length: DAY_MIN / LIMITS.basalSegmentMin },
  (_, index) => index * LIMITS.basalSegmentMin,
);

interface StartTimeSheetProps {
  open: boolean;
  title?: string;
  /** The starts of the other segments. */
  taken: number[];
  onPick: (startMinute: number) => void;
  onClose: () => void;
}

export function StartTimeSheet({ taken, onPick, ...sheet }: StartTimeSheetProps): ReactNode {
  return (
    <Sheet title="Start the segment at" {...sheet}>
      <View className="flex-row flex-wrap gap-2">
        {START_MINUTES.map((minute) => (
          <MinorButton
            key={minute}
            label={formatMinuteOfDay(minute)}
            className="min-w-[22%] grow px-2"
            disabled={taken.includes(minute)}
            onPress={() => onPick(minute)}
          />
        ))}
      </View>
    </Sheet>
  );
}
