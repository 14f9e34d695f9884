import type { Live, RecordType, SyncRecord, Unsubscribe } from '../model';
import type { Chart, Period, Summary, TargetRange } from './trends';

/** A record as listed. One that came straight from the server has no sync mark. */
export type HistoryEvent = SyncRecord & { synced?: boolean; rejected?: string };

/** How whole and how fresh a view is. */
export interface Availability {
  /** The server is being asked for what the phone does not hold. */
  loading: boolean;
  /** It did not answer, so records before this time are missing. Infinity: any may be. */
  missingBeforeMs?: number;
  /** For a caregiver: when the server last gave this patient's newest records. */
  fetchedAtMs?: number;
  /** For a caregiver: the share has ended, and the view is empty. */
  accessRemoved: boolean;
}

export interface TrendsState extends Availability {
  target: TargetRange;
  /** The patient has entered no range, so the standard one is used. */
  standardTarget: boolean;
  /** Absent when the period has no record. */
  trends?: { summary: Summary; chart: Chart; simulated: boolean };
}

export interface FeedState extends Availability {
  /** Newest first. */
  events: HistoryEvent[];
  hasOlder: boolean;
  /** This part of the history is as long as it gets, and older events are in the next. */
  full: boolean;
  /** 0 is the newest part. */
  part: number;
}

/** It starts with what the phone holds, and does nothing more until it is watched. */
export interface HistoryView<State> {
  readonly state: Live<State>;
  /** Keeps the state current, from the server too. */
  watch(): Unsubscribe;
  /** Asks the server again now. */
  refresh(): void;
}

export interface Feed extends HistoryView<FeedState> {
  /** Adds a page of older events, unless the part is full. */
  more(): void;
  olderPart(): void;
  newerPart(): void;
}

/** `patientId` is a patient's own id, or that of someone who shares with this caregiver. */
export interface History {
  trends(patientId: string, period: Period): HistoryView<TrendsState>;
  /** Every type of event, unless some are named. */
  feed(patientId: string, types?: readonly RecordType[]): Feed;
}
