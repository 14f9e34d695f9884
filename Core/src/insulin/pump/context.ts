import type { Clock, Outcome } from '../../model';
import type { RecordStore } from '../../data/store';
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
