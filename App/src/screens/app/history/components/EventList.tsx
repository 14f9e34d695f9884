import {
  toHistoryRows,
  type GlucoseUnit,
  type HistoryEvent,
  type HistoryRow,
} from '@companion/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { cn } from 'heroui-native/utils';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Caption } from '@/components/Text';
import { formatDay } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { clock } from '@/services/clock.service';
import { useGlucoseUnit } from '@/stores/engine';
import type { Listing } from '../hooks/useListing';
import { EventRow, RunRow } from './EventRow';

/** At the very top a new event pushes the list down; further on it must not move what is read. */
const KEEP_PLACE = { autoscrollToTopThreshold: 8 };
const PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
/** The default on phones. A browser's is twice that, which slows the first page. */
const DRAW_AHEAD_PX = 250;
/** The next page is added this many screens before either end of the list. */
const LOAD_AHEAD_SCREENS = 2;
/** Well over that, or letting go at one end would start loading at the other. */
const KEPT_SCREENS = 3 * LOAD_AHEAD_SCREENS;

type PressableRow = Exclude<HistoryRow, { kind: 'day' }>;

function DayHeading({ atMs }: { atMs: number }): ReactNode {
  return (
    <Caption role="heading" className="px-4 pt-4 pb-2 font-medium">
      {formatDay(atMs, useNow())}
    </Caption>
  );
}

interface CardRowProps {
  row: PressableRow;
  /** Its place among the rows of its day, which share one card. */
  first: boolean;
  last: boolean;
  unit: GlucoseUnit;
  onPress: (row: PressableRow) => void;
}

const CardRow = memo(function CardRow({ row, first, last, unit, onPress }: CardRowProps) {
  return (
    <View
      className={cn(
        'overflow-hidden bg-surface',
        first && 'rounded-t-3xl',
        last && 'rounded-b-3xl',
      )}
    >
      <View className={cn('mx-4 h-px', !first && 'bg-border')} />
      {row.kind === 'run' ? (
        <RunRow events={row.events} open={row.open} unit={unit} onPress={() => onPress(row)} />
      ) : (
        <EventRow event={row.event} unit={unit} onPress={() => onPress(row)} />
      )}
    </View>
  );
});

interface EventListProps {
  listing: Listing;
  events: HistoryEvent[];
  footer: ReactElement;
  onOpen: (event: HistoryEvent) => void;
}

export function EventList({ listing, events, footer, onOpen }: EventListProps): ReactNode {
  const { feed, place } = listing;
  const unit = useGlucoseUnit();
  const list = useRef<FlashListRef<HistoryRow>>(null);
  const openIds = useStore(place, (state) => state.openIds);
  const hasNewer = useStore(feed.state, (state) => state.hasNewer);
  // The list keeps its place by its top row. A heading would stay on top of the day's newer events.
  const rows = useMemo(
    () => toHistoryRows(events, clock, openIds).slice(hasNewer ? 1 : 0),
    [events, openIds, hasNewer],
  );
  const [firstIndex] = useState(() =>
    rows.findIndex(({ key }) => key === place.getState().topRowKey),
  );

  // The list reports its ends while it lays itself out, so the next page waits for the next frame.
  const frame = useRef(0);
  useEffect(() => () => cancelAnimationFrame(frame.current), []);
  function load(side: 'older' | 'newer'): void {
    if (side === 'newer' && !feed.state.getState().hasNewer) return;
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    const keptRows = KEPT_SCREENS * (endIndex - startIndex + 1);
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(() => {
      if (side === 'newer') feed.newer(rows[endIndex + keptRows]?.atMs ?? -Infinity);
      else feed.older(rows[startIndex - keptRows]?.atMs ?? Infinity);
    });
  }

  function rememberPlace(): void {
    // A browser reports the end of a scroll a moment later, when the list may be gone.
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    place.setState({ topRowKey: index > 0 || hasNewer ? rows[index]?.key : undefined });
  }

  const press = useCallback(
    (row: PressableRow): void => {
      if (row.kind === 'event') return onOpen(row.event);
      const open = new Set(place.getState().openIds);
      for (const { id } of row.events) open[row.open ? 'delete' : 'add'](id);
      place.setState({ openIds: open });
    },
    [onOpen, place],
  );

  return (
    <FlashList
      ref={list}
      testID="history-list"
      data={rows}
      extraData={unit}
      initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row, index }) =>
        row.kind === 'day' ? (
          <DayHeading atMs={row.atMs} />
        ) : (
          <CardRow
            row={row}
            first={rows[index - 1]?.kind === 'day'}
            last={(rows[index + 1]?.kind ?? 'day') === 'day'}
            unit={unit}
            onPress={press}
          />
        )
      }
      drawDistance={DRAW_AHEAD_PX}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={hasNewer ? undefined : KEEP_PLACE}
      ListFooterComponent={footer}
      onScroll={rememberPlace}
      onStartReached={() => load('newer')}
      onStartReachedThreshold={LOAD_AHEAD_SCREENS}
      onEndReached={() => load('older')}
      onEndReachedThreshold={LOAD_AHEAD_SCREENS}
    />
  );
}
