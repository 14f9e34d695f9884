import { cn } from 'heroui-native/utils';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Caption } from '@/components/Text';
import { TONES } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { navigationRef } from '@/navigation/routes';
import { readinessStore } from '@/stores/readiness.store';
import { applyFix, FIX_LABELS } from './fixes';

/** Stands for as long as alarms could be missed, so it is one line that leads to the fix. */
export function ReadinessBanner(): ReactNode {
  const problem = useStore(readinessStore, (state) => state.readiness?.banner);
  const cramped = useCramped();
  if (!problem) return null;
  const { title, fix } = problem;
  // A settings page needs the list's words on what to change there.
  const direct = fix === 'ask' || fix === 'watchScreen' ? fix : undefined;
  return (
    <View role="status" testID="readiness-banner">
      <Pressable
        role="button"
        className={cn(
          'min-h-12 rounded-3xl px-4 py-2.5 active:opacity-70',
          TONES.caution.tint,
          !cramped && 'flex-row items-center gap-3',
        )}
        onPress={() => (direct ? void applyFix(direct) : navigationRef.navigate('Readiness'))}
      >
        <Icon icon={BellOff} tone="caution" />
        <Caption tone="default" className={cn('font-medium', !cramped && 'flex-1')}>
          {title}
        </Caption>
        <Caption tone="accent" className="font-semibold">
          {direct ? FIX_LABELS[direct] : 'Details'}
        </Caption>
      </Pressable>
    </View>
  );
}
