import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToneColor, type Tone } from '@/lib/tone';

/** A share from 0 to 1. The figure beside it carries its meaning. */
export function Bar({ share, tone }: { share: number; tone: Tone }): ReactNode {
  const backgroundColor = useToneColor(tone);
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-default">
      <View
        className="h-1.5 rounded-full"
        style={{ width: `${Math.min(Math.max(share, 0), 1) * 100}%`, backgroundColor }}
      />
    </View>
  );
}
