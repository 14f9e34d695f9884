import {
  isSimulated,
  recordTime,
  type GlucoseUnit,
  type HistoryEvent,
  type RoutineEvent,
} from '@companion/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UnsyncedMark } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/List';
import { Body, Caption, Strong } from '@/components/Text';
import { formatClock } from '@/lib/time';
import { describeEvent, describeRun } from '../describe-event';

interface EventRowProps {
  event: HistoryEvent;
  unit: GlucoseUnit;
  onPress: (event: HistoryEvent) => void;
}

export function EventRow({ event, unit, onPress }: EventRowProps): ReactNode {
  const { icon, tone, title, value, note } = describeEvent(event, unit);
  const parts = [formatClock(recordTime(event)), note, isSimulated(event) && 'Simulated'];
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

interface RunRowProps {
  events: RoutineEvent[];
  open: boolean;
  unit: GlucoseUnit;
  onPress: () => void;
}

/** Sensor readings or basal spans as one row, which opens to list them. */
export function RunRow({ events, open, unit, onPress }: RunRowProps): ReactNode {
  const { icon, title, value, note } = describeRun(events, unit);
  return (
    <ListRow
      testID={`run-${events[0]?.type}`}
      icon={icon}
      tone="muted"
      title={title}
      detail={[note, events.some(isSimulated) && 'Simulated'].filter(Boolean).join(' · ')}
      expanded={open}
      trailing={
        <View className="flex-row items-center gap-1">
          <View className="shrink items-end">
            <Body tone="muted">{value}</Body>
            {/\d$/.test(value ?? '') && <Caption className="text-xs">{unit}</Caption>}
          </View>
          <Icon icon={open ? ChevronUp : ChevronDown} tone="muted" size={16} />
        </View>
      }
      onPress={onPress}
    >
      <UnsyncedMark
        synced={events.every(({ synced }) => synced !== false)}
        rejected={events.find(({ rejected }) => rejected)?.rejected}
      />
    </ListRow>
  );
}
