import type { Availability } from '@companion/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';
import { useToneColor } from '@/lib/tone';
import { useNow } from '@/lib/useNow';

interface ShortfallProps extends Pick<Availability, 'loading' | 'missingBeforeMs'> {
  onRetry: () => void;
}

/** Says when what is shown is not everything: more is on its way, or cannot be fetched. */
export function Shortfall({ loading, missingBeforeMs, onRetry }: ShortfallProps): ReactNode {
  const color = useToneColor('muted');
  const nowMs = useNow();
  if (loading) {
    return (
      <View role="status" className="flex-row items-center justify-center gap-2 py-2">
        <ActivityIndicator aria-hidden color={color} />
        <Caption className="shrink">Fetching records from the server</Caption>
      </View>
    );
  }
  if (missingBeforeMs === undefined) return null;
  const what = Number.isFinite(missingBeforeMs)
    ? `This phone does not hold everything from before ${formatDayAndClock(missingBeforeMs, nowMs)}`
    : 'This phone has not yet fetched all the records';
  return (
    <Notice
      tone="caution"
      icon={CloudOff}
      title="Some records are missing"
      message={`${what}, and the server cannot be reached.`}
    >
      <Button label="Try again" variant="secondary" size="small" onPress={onRetry} />
    </Notice>
  );
}
