import type { Availability } from '@companion/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { MinorButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';
import { useToneColor } from '@/lib/tone';

/** Only then may an empty view say that there is nothing. */
export function isComplete({ loading, missingBeforeMs, missingAfterMs }: Availability): boolean {
  return !loading && missingBeforeMs === undefined && missingAfterMs === undefined;
}

export function LoadingRecords(): ReactNode {
  const color = useToneColor('muted');
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 py-2">
      <ActivityIndicator aria-hidden color={color} />
      <Caption className="shrink">Loading records</Caption>
    </View>
  );
}

interface MissingRecordsProps extends Availability {
  onRetry: () => void;
}

/** Says which records the server could not supply. Nothing shows while none is missing. */
export function MissingRecords(props: MissingRecordsProps): ReactNode {
  const { missingBeforeMs, missingAfterMs, onRetry } = props;
  if (missingBeforeMs === undefined && missingAfterMs === undefined) return null;
  const limit = (word: string, atMs = Infinity): string[] =>
    Number.isFinite(atMs) ? [`${word} ${formatDayAndClock(atMs)}`] : [];
  const limits = [...limit('before', missingBeforeMs), ...limit('after', missingAfterMs)];
  const which = limits.length > 0 ? ` Records ${limits.join(' and ')} may not be shown.` : '';
  return (
    <Notice
      tone="caution"
      icon={CloudOff}
      title="Some records are missing"
      message={`The server cannot be reached.${which}`}
    >
      <MinorButton label="Try again" onPress={onRetry} />
    </Notice>
  );
}
