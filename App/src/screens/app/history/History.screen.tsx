import type { HistoryEvent } from '@companion/core';
import { useScrollToTop } from '@react-navigation/native';
import ListIcon from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/layouts/Screen.layout';
import { useWhileVisible } from '@/lib/useWhileVisible';
import { useEngine } from '@/stores/engine';
import { openLogSheet } from '@/stores/log-sheet';
import { EventList } from './components/EventList';
import { ForPatient } from './components/ForPatient';
import { isComplete, LoadingRecords, MissingRecords } from './components/MissingRecords';
import { EVERYTHING, TypeFilter, type Filter } from './components/TypeFilter';
import { WatchedPatient } from './components/WatchedPatient';
import { WhileFocused } from './components/WhileFocused';
import { EventDetailSheet } from './EventDetail.sheet';
import { useListing } from './hooks/useListing';

function emptyMessage(filter: Filter, ownRecords: boolean): string {
  if (filter !== EVERYTHING) return 'Nothing of this kind so far. Choose All to see the rest.';
  return ownRecords
    ? 'Readings, doses and alarms appear here. Tap Log to add carbs, exercise or an injection.'
    : 'Readings, doses and alarms appear here once their phone has sent them.';
}

function History({ patientId }: { patientId: string }): ReactNode {
  const { role } = useEngine();
  const [listing, list] = useListing(patientId);
  const [opened, setOpened] = useState<HistoryEvent>();
  const { feed, filter } = listing;
  useWhileVisible(feed.watch);
  const state = useStore(feed.state);
  const { events, loading } = state;
  useScrollToTop(useRef({ scrollToTop: () => list() }));

  const footer = (
    <View>
      {loading && <LoadingRecords />}
      {events.length === 0 && isComplete(state) && (
        <EmptyState
          icon={ListIcon}
          title="No events yet"
          message={emptyMessage(filter, role === 'patient')}
        />
      )}
    </View>
  );

  return (
    <>
      <View className="gap-2 pt-3 pb-1">
        <View className="gap-2 px-4">
          <WatchedPatient fetched={state.fetched} />
          <MissingRecords {...state} onRetry={feed.refresh} />
        </View>
        <View className="flex-row items-center gap-2">
          <TypeFilter value={filter} onChange={list} />
          {role === 'patient' && (
            <Button
              icon={Plus}
              label="Log"
              size="small"
              accessibleName="Log carbs or exercise"
              className="mr-4"
              onPress={openLogSheet}
            />
          )}
        </View>
      </View>
      <WhileFocused>
        <EventList
          key={listing.key}
          listing={listing}
          events={events}
          onOpen={setOpened}
          footer={footer}
        />
      </WhileFocused>
      {opened && (
        <EventDetailSheet opened={opened} listed={events} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

export function HistoryScreen(): ReactNode {
  return (
    <Screen title="History" scroll={false}>
      <ForPatient>{(patientId) => <History patientId={patientId} />}</ForPatient>
    </Screen>
  );
}
