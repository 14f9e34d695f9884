import { DAY_MS, newId, SECOND_MS, type Clock, type Random, type Unsubscribe } from '../../model';
import { attempt, type Entry, type RecordStore } from '../../data/store';
import { trackAges, type Ages } from './ages';
import { journalSchema, type Journal } from './journal';

const RETRY_MS = 5 * SECOND_MS;
const KEEP_BOLUS_MS = DAY_MS;

export interface Keeper {
  readonly journal: Journal;
  readonly ages: Ages;
  /** How the journal was found at start-up. */
  readonly found: 'whole' | 'absent' | 'damaged';
  /** Saves the journal, then its drafts. False if the journal is not saved; it is retried. */
  save(): boolean;
  stop(): void;
}

export function openKeeper(clock: Clock, random: Random, records: RecordStore): Keeper {
  const slot = records.slot('pump', journalSchema);
  const stored = slot.read();
  const journal: Journal = stored ?? {
    version: 1,
    phoneTag: newId(random).slice(0, 8),
    boluses: [],
    otherPatches: {},
    drafts: [],
  };
  const ages = trackAges(clock, journal);
  let cancelRetry: Unsubscribe | undefined;

  function succeeds(write: () => unknown): boolean {
    if (attempt(write)) return true;
    // The store's health tells the user. The pump goes on from memory and tries again.
    cancelRetry ??= clock.after(RETRY_MS, retry);
    return false;
  }

  function retry(): void {
    cancelRetry = undefined;
    save();
  }

  function writeJournal(): boolean {
    return succeeds(() => slot.write(journal));
  }

  function writeDraft(record: Entry): void {
    if (!succeeds(() => records.put(record.type, record.id, record.data))) return;
    journal.drafts = journal.drafts.filter((other) => other !== record);
  }

  function save(): boolean {
    ages.tick();
    journal.boluses = journal.boluses.filter(
      (entry) => !entry.dismissed || entry.age.ms < KEEP_BOLUS_MS,
    );
    if (!writeJournal()) return false;
    const { drafts } = journal;
    drafts.forEach(writeDraft);
    // A draft left in storage would be written again at the next start, over any later edit.
    if (journal.drafts !== drafts) writeJournal();
    return true;
  }

  return {
    journal,
    ages,
    found: stored ? 'whole' : slot.wasDamaged() ? 'damaged' : 'absent',
    save,
    stop: () => cancelRetry?.(),
  };
}
