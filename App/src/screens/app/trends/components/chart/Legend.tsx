import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '@/components/Text';
import { useToneColor, type Tone } from '@/lib/tone';

const SHAPES = {
  line: { width: 14, height: 2 },
  area: { width: 14, height: 12 },
  bar: { width: 7, height: 12 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  block: { width: 12, height: 10 },
};

export interface LegendKey {
  label: string;
  shape: keyof typeof SHAPES;
  tone: Tone;
  opacity?: number;
}

function Key({ label, shape, tone, opacity }: LegendKey): ReactNode {
  const backgroundColor = useToneColor(tone);
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View style={[SHAPES[shape], { backgroundColor, opacity }]} />
      <Caption className="shrink text-xs">{label}</Caption>
    </View>
  );
}

/** The heading of one plot, with what its marks mean. */
export function Legend({ title, keys }: { title?: string; keys: LegendKey[] }): ReactNode {
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {title && (
        <Caption tone="default" className="shrink grow font-medium">
          {title}
        </Caption>
      )}
      {keys.map((key) => (
        <Key key={key.label} {...key} />
      ))}
    </View>
  );
}
