import { recordTime, type GlucoseUnit, type HistoryEvent } from '@companion/core';
import type { ReactNode } from 'react';
import { UnsyncedMark } from '@/components/Badge';
import { ListRow } from '@/components/List';
import { Strong } from '@/components/Text';
import { formatClock } from '@/lib/time';
import { describeEvent, isSimulated } from '../describe-event';

interface EventRowProps {
  event: HistoryEvent;
  unit: GlucoseUnit;
  /** In place of the time of day, where no heading gives the day. */
  when?: string;
  onPress: (event: HistoryEvent) => void;
}

export function EventRow({ event, unit, when, onPress }: EventRowProps): ReactNode {
  const { icon, tone, title, value, note } = describeEvent(event, unit);
  const parts = [when ?? formatClock(recordTime(event)), note, isSimulated(event) && 'Simulated'];
  return (
    <ListRow
      testID={`event-${event.type}`}
      icon={icon}
      tone={tone}
      title={title}
      detail={parts.filter(Boolean).join(' · ')}
      trailing={value && <Strong>{value}</Strong>}
      onPress={() => onPress(event)}
    >
      <UnsyncedMark synced={event.synced ?? true} rejected={event.rejected} />
    </ListRow>
  );
}
