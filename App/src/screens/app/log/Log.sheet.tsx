import { periodSpan, type HistoryEvent, type LogType } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { ListSection } from '@/components/List';
import { Sheet } from '@/components/overlays/Sheet';
import { useNow } from '@/lib/useNow';
import { clock } from '@/services/clock.service';
import { useGlucoseUnit, usePatient, useRecordChanges } from '@/stores/engine';
import { closeLogSheet, useLogSheet } from '@/stores/log-sheet';
import { EventRow } from '../history/components/EventRow';
import { EventDetailSheet } from '../history/EventDetail.sheet';
import { EntryForm } from './components/EntryForm';

const TYPES: LogType[] = ['carb', 'exercise', 'injection'];

/** So that a meal or an injection is not logged twice, and can be corrected from here. */
function TodaysEntries(): ReactNode {
  const { records, realAccount } = usePatient();
  const unit = useGlucoseUnit();
  const nowMs = useNow();
  const [opened, setOpened] = useState<HistoryEvent>();
  useRecordChanges(...TYPES);
  const { fromMs } = periodSpan(clock, { kind: 'days', firstMs: nowMs, lastMs: nowMs });
  const entries = records.between(TYPES, fromMs, Infinity).filter(realAccount.counts).reverse();
  return (
    <>
      {entries.length > 0 && (
        <ListSection title="Logged today">
          {entries.map((entry) => (
            <EventRow key={entry.id} event={entry} unit={unit} onPress={setOpened} />
          ))}
        </ListSection>
      )}
      {opened && (
        <EventDetailSheet opened={opened} listed={entries} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

export function LogSheet(): ReactNode {
  return (
    <Sheet title="Log" open={useLogSheet().open} onClose={closeLogSheet}>
      <EntryForm onSaved={closeLogSheet} />
      <TodaysEntries />
    </Sheet>
  );
}
