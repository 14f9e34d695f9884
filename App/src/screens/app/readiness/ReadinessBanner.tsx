import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusLine } from '@/components/StatusLine';
import { navigationRef } from '@/navigation/routes';
import { readinessStore } from '@/stores/readiness.store';
import { applyFix, FIX_LABELS } from './fixes';

/** Stands for as long as alarms could be missed, so it is one line that leads to the fix. */
export function ReadinessBanner(): ReactNode {
  const problem = useStore(readinessStore, (state) => state.readiness?.banner);
  if (!problem) return null;
  const { title, fix } = problem;
  // A settings page needs the list's words on what to change there.
  const direct = fix === 'ask' || fix === 'watchScreen' ? fix : undefined;
  return (
    <StatusLine
      testID="readiness-banner"
      tone="caution"
      icon={BellOff}
      title={title}
      action={direct && FIX_LABELS[direct]}
      onPress={() => (direct ? void applyFix(direct) : navigationRef.navigate('Readiness'))}
    />
  );
}
