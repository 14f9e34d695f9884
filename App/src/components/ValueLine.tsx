import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '@/lib/useCramped';
import { Body, Caption, Strong } from './Text';

export interface ValueLineProps {
  label: string;
  value: string;
  /** How the value came about. */
  note?: string;
}

/** A label with its value at the right, or beneath it when the text is large. */
export function ValueLine({ label, value, note }: ValueLineProps): ReactNode {
  const cramped = useCramped();
  return (
    <View accessible>
      <View className={cn(!cramped && 'flex-row justify-between gap-3')}>
        <Body className={cn(!cramped && 'flex-1')}>{label}</Body>
        <Strong className={cn(!cramped && 'max-w-[62%] text-right')}>{value}</Strong>
      </View>
      {note && <Caption>{note}</Caption>}
    </View>
  );
}
