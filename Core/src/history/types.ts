import type { Live, RecordType, Stamp, SyncRecord, Unsubscribe } from '../model';
import type { Chart, Period, Summary, TargetRange } from './trends';

/** A record as listed. One that came straight from the server has no sync mark. */
export type HistoryEvent = SyncRecord & {
  synced?: boolean;
  rejected?: string;
  /** A device's removal. It is listed by `pairedAt`, which then holds the time of removal. */
  removal?: true;
};

/** How whole and how fresh a view is. */
export interface Availability {
  /** The server is being asked for what the phone does not hold. */
  loading: boolean;
  /** It did not answer, so records before this time are missing. Infinity: any may be. */
  missingBeforeMs?: number;
  /** For a caregiver: when the server last gave this patient's newest records. */
  fetched?: Stamp;
  /** For a caregiver: asking again has failed, so records after this time may be missing. */
  missingAfterMs?: number;
  /** For a caregiver: the share has ended, and the view is empty. */
  accessRemoved: boolean;
}

export interface Trends {
  summary: Summary;
  chart: Chart;
  simulated: boolean;
  target: TargetRange;
  /** The patient has entered no range, so the standard one is used. */
  standardTarget: boolean;
}

export interface TrendsState extends Availability {
  /** Absent when the period has no record. */
  trends?: Trends;
}

export interface FeedState extends Availability {
  /** Newest first. */
  events: HistoryEvent[];
  hasOlder: boolean;
  /** Newer events have been let go, to save memory. */
  hasNewer: boolean;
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
  /** Adds one older page and, if it holds its most, lets go of those after `keepToMs`. */
  older(keepToMs: number): void;
  /** Takes back one newer page and, if it holds its most, lets go of those before `keepFromMs`. */
  newer(keepFromMs: number): void;
}

/** `patientId` is a patient's own id, or that of someone who shares with this caregiver. */
export interface History {
  trends(patientId: string, period: Period): HistoryView<TrendsState>;
  /** Every type of event, unless some are named. A list that folds events asks for longer pages. */
  feed(patientId: string, types?: readonly RecordType[], pageEvents?: number): Feed;
}
