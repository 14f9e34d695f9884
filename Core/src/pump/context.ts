import type { Outcome } from '../live';
import type { Clock } from '../ports';
import type { RecordStore } from '../store';
import type { Ages } from './ages';
import type { Journal } from './journal';

/** What a change to the journal may use. */
export interface PumpContext {
  clock: Clock;
  records: RecordStore;
  journal: Journal;
  ages: Ages;
  /** Answers whoever waits on that command. */
  settle(commandId: number, outcome: Outcome): void;
}
