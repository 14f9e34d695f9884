import {
  localDay,
  MINUTE_MS,
  recordMs,
  type Feed,
  type FeedState,
  type GlucoseUnit,
  type HistoryEvent,
} from '@companion/core';
import { FlashList } from '@shopify/flash-list';
import { cn } from 'heroui-native/utils';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Text';
import { formatDay } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { clock } from '@/services/clock.service';
import { useGlucoseUnit } from '@/stores/engine';
import { EventRow } from './EventRow';

interface Row {
  event: HistoryEvent;
  /** Its place among the rows of its day, which share one card. */
  first: boolean;
  last: boolean;
}

type Item = (Row & { key: string }) | { key: string; dayMs: number };

/** At the very top a new event pushes the list down; further on it must not move what is read. */
const KEEP_PLACE = { autoscrollToTopThreshold: 8 };
const PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
/** The default on phones. A browser's is twice that, which slows the first page. */
const DRAW_AHEAD_PX = 250;

function toItems(events: HistoryEvent[]): Item[] {
  const days = events.map((event) => localDay(clock, recordMs(event)));
  return events.flatMap((event, index): Item[] => {
    const day = days[index];
    const first = day !== days[index - 1];
    const row = { key: event.id, event, first, last: day !== days[index + 1] };
    return first ? [{ key: `day ${day}`, dayMs: recordMs(event) }, row] : [row];
  });
}

function DayHeading({ dayMs }: { dayMs: number }): ReactNode {
  return (
    <Caption role="heading" className="px-4 pt-4 pb-2 font-medium">
      {formatDay(dayMs, useNow(MINUTE_MS))}
    </Caption>
  );
}

const CardRow = memo(function CardRow(
  props: Row & { unit: GlucoseUnit; onPress: (event: HistoryEvent) => void },
): ReactNode {
  const { first, last, ...row } = props;
  return (
    <View
      className={cn(
        'overflow-hidden bg-surface',
        first && 'rounded-t-3xl',
        last && 'rounded-b-3xl',
      )}
    >
      <View className={cn('mx-4 h-px', !first && 'bg-border')} />
      <EventRow {...row} />
    </View>
  );
});

interface EventListProps {
  feed: Feed;
  state: FeedState;
  footer: ReactElement;
  onOpen: (event: HistoryEvent) => void;
}

export function EventList({ feed, state, footer, onOpen }: EventListProps): ReactNode {
  const unit = useGlucoseUnit();
  const { events, full, part } = state;
  const items = useMemo(() => toItems(events), [events]);
  return (
    <FlashList
      key={part}
      testID="history-list"
      data={items}
      extraData={unit}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ('event' in item ? 'event' : 'day')}
      renderItem={({ item }) =>
        'event' in item ? (
          <CardRow
            event={item.event}
            first={item.first}
            last={item.last}
            unit={unit}
            onPress={onOpen}
          />
        ) : (
          <DayHeading dayMs={item.dayMs} />
        )
      }
      drawDistance={DRAW_AHEAD_PX}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={KEEP_PLACE}
      ListHeaderComponent={
        part > 0 ? (
          <Button
            label="Show newer events"
            variant="secondary"
            className="mt-3"
            onPress={feed.newerPart}
          />
        ) : null
      }
      ListFooterComponent={
        <>
          {full && (
            <Button
              label="Show older events"
              variant="secondary"
              className="mt-4"
              onPress={feed.olderPart}
            />
          )}
          {footer}
        </>
      }
      onEndReached={feed.more}
      onEndReachedThreshold={2}
    />
  );
}
