import type { SyncState } from '@companion/core';
import { isToday } from 'date-fns/isToday';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Caption } from '@/components/Text';
import { formatClock, formatDay } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useEngine } from '@/stores/engine';

function describe({ offline, lastSyncAtMs, restoring }: SyncState): string | undefined {
  if (!offline) return restoring && `Restoring history – ${restoring.records} records so far`;
  if (lastSyncAtMs === undefined) return 'Offline – not synced yet';
  const day = isToday(lastSyncAtMs) ? '' : ` (${formatDay(lastSyncAtMs)})`;
  return `Offline – last sync ${formatClock(lastSyncAtMs)}${day}`;
}

export function SyncStrip(): ReactNode {
  const state = useStore(useEngine().sync.state);
  useNow();
  const text = describe(state);
  if (!text) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 px-4 py-2">
      <Icon
        icon={state.offline ? CloudOff : CloudDownload}
        tone={state.offline ? 'caution' : 'accent'}
        size={16}
      />
      <Caption tone="default" className="shrink font-medium">
        {text}
      </Caption>
    </View>
  );
}
