import type { HistoryEvent } from '@companion/core';
import ListIcon from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/layouts/Screen.layout';
import { useEngine } from '@/stores/engine';
import { LogSheet } from '../log/Log.sheet';
import { EventList } from './components/EventList';
import { ForPatient } from './components/ForPatient';
import { Shortfall } from './components/Shortfall';
import { EVERYTHING, TypeFilter, type Filter } from './components/TypeFilter';
import { WatchedPatient } from './components/WatchedPatient';
import { WhileFocused } from './components/WhileFocused';
import { EventDetailSheet } from './EventDetail.sheet';
import { useWatched } from './hooks/useWatched';

function LogButton(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View className="absolute right-4 bottom-4">
      <Button
        icon={Plus}
        label="Log"
        accessibleName="Log carbs or exercise"
        onPress={() => setOpen(true)}
      />
      <LogSheet open={open} onClose={() => setOpen(false)} />
    </View>
  );
}

function emptyMessage(filter: Filter, ownRecords: boolean): string {
  if (filter !== EVERYTHING) return 'There is none of this type. Choose All to see the others.';
  return ownRecords
    ? 'Readings, doses and alarms appear here. Tap Log to add carbs or exercise.'
    : 'Readings, doses and alarms appear here once their phone has sent them.';
}

function History({ patientId }: { patientId: string }): ReactNode {
  const { history, role } = useEngine();
  const [filter, setFilter] = useState(EVERYTHING);
  const [opened, setOpened] = useState<HistoryEvent>();
  const feed = useMemo(() => history.feed(patientId, filter.types), [history, patientId, filter]);
  const state = useWatched(feed);
  const { events, loading, missingBeforeMs } = state;
  const empty = events.length === 0 && !loading && missingBeforeMs === undefined;

  return (
    <>
      <View className="gap-2 pt-3 pb-1">
        <View className="px-4">
          <WatchedPatient fetchedAtMs={state.fetchedAtMs} />
        </View>
        <TypeFilter value={filter} onChange={setFilter} />
        {/* Above the list, since rows that the phone does hold can run on past the missing ones. */}
        {missingBeforeMs !== undefined && (
          <View className="px-4">
            <Shortfall {...state} onRetry={feed.refresh} />
          </View>
        )}
      </View>
      <WhileFocused>
        <EventList
          key={filter.label}
          feed={feed}
          state={state}
          onOpen={setOpened}
          footer={
            <View className={role === 'patient' ? 'pb-20' : undefined}>
              {loading && <Shortfall {...state} onRetry={feed.refresh} />}
              {empty && (
                <EmptyState
                  icon={ListIcon}
                  title="No events yet"
                  message={emptyMessage(filter, role === 'patient')}
                />
              )}
            </View>
          }
        />
      </WhileFocused>
      {role === 'patient' && <LogButton />}
      {opened && (
        <EventDetailSheet
          event={events.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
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
