import { periodSpan, recordMs, type HistoryEvent } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListSection } from '@/components/List';
import { Sheet } from '@/components/overlays/Sheet';
import { formatDayAndClock } from '@/lib/time';
import { useArmed } from '@/lib/useArmed';
import { useNow } from '@/lib/useNow';
import { clock } from '@/services/clock.service';
import { useGlucoseUnit, usePatient, useRecordChanges } from '@/stores/engine';
import { EventRow } from '../history/components/EventRow';
import { EventDetailSheet } from '../history/EventDetail.sheet';
import { EntryForm, type LogEntry } from './components/EntryForm';

type EntryKey = Pick<LogEntry, 'type' | 'id'>;

/** Today's entries, and any just saved for an earlier day, so that every save is seen to land. */
function RecentEntries({ saved }: { saved: EntryKey[] }): ReactNode {
  const { records } = usePatient();
  const unit = useGlucoseUnit();
  const nowMs = useNow();
  const [opened, setOpened] = useState<HistoryEvent>();
  useRecordChanges('carb', 'exercise');
  const { fromMs } = periodSpan(clock, { kind: 'days', firstMs: nowMs, lastMs: nowMs });
  const earlier = saved
    .flatMap(({ type, id }) => records.find(type, id) ?? [])
    .filter((entry) => recordMs(entry) < fromMs);
  const entries = [...records.between(['carb', 'exercise'], fromMs, Infinity), ...earlier].sort(
    (one, other) => recordMs(other) - recordMs(one),
  );
  return (
    <>
      {entries.length > 0 && (
        <ListSection title={earlier.length > 0 ? 'Entries' : 'Today’s entries'}>
          {entries.map((entry) => (
            <EventRow
              key={entry.id}
              event={entry}
              unit={unit}
              when={earlier.length > 0 ? formatDayAndClock(recordMs(entry), nowMs) : undefined}
              onPress={setOpened}
            />
          ))}
        </ListSection>
      )}
      {opened && (
        <EventDetailSheet
          event={entries.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

function Log(): ReactNode {
  const [saved, setSaved] = useState<EntryKey[]>([]);
  // A save empties the form and moves the list to where Save was, so a second tap must hit neither.
  const settled = useArmed(saved.length) || saved.length === 0;
  return (
    <View className="gap-4" pointerEvents={settled ? 'auto' : 'none'}>
      <EntryForm onSaved={(entry) => setSaved((before) => [...before, entry])} />
      <RecentEntries saved={saved} />
    </View>
  );
}

export function LogSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Log" {...props}>
      <Log />
    </Sheet>
  );
}
