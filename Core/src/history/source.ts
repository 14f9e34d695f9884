import type { HistoryQuery, RecordPage, RecordType, SyncRecord, Unsubscribe } from '../model';
import type { Span, TargetRange } from './trends';
import type { Availability, HistoryEvent } from './types';

/** One patient's records of some types: a recent part held on this phone, and the server for the rest. */
export interface Source {
  readonly types: readonly RecordType[];
  /** The phone holds every record from this time on. */
  completeFromMs(): number;
  /** Held records in the span, in any order. */
  between(span: Span): HistoryEvent[];
  /** At least `count` held records from before `toMs`, if there are that many, newest first. */
  newest(toMs: number, count: number): HistoryEvent[];
  /** Every held record of this type, whatever `types` says. */
  allOf(type: 'therapyChange' | 'device'): HistoryEvent[];
  /** What the phone knows to have happened after these records, though it has no record of it yet. */
  knownSince(records: readonly SyncRecord[]): SyncRecord[];
  /** False for a simulated record on a real account (S9). */
  counts(record: SyncRecord): boolean;
  /** The phone has its own version of this entry, which may be deleted or moved in time. */
  overrides(record: SyncRecord): boolean;
  request(query: HistoryQuery): Promise<RecordPage>;
  target(): TargetRange | undefined;
  status(): Pick<Availability, 'fetched' | 'missingAfterMs' | 'accessRemoved'>;
  subscribe(listener: () => void): Unsubscribe;
  /** Brings the held part up to date, where nothing else does. */
  refresh(): void;
}
