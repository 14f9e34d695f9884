import * as z from 'zod';
import type { ReadingTrust } from '../../devices/glucose';
import { alarmSchema, type Alarm, type AlarmCode, type AlarmData } from '../../model';

// Every moment here is on the boot clock of this run. `saved-state.ts` carries them between runs.

/** An alarm's record, with what this phone's reader has heard and answered of it. */
export const trackedSchema = z.object({
  id: z.string(),
  alarm: alarmSchema.extend({ id: z.string(), userId: z.string() }),
  revision: z.number().optional(),
  raisedMs: z.number(),
  /** Set while its age is unsure (T2). Its latest reading may be this much younger. */
  unsureMs: z.number().optional(),
  /**
   * - `new`: it came in this step, and gets one of the others before the step is over.
   * - `late`: it was over when it came, and waits for the summary.
   * - `continued`: another alarm carries its danger on, and asks for the answer.
   */
  status: z.enum(['new', 'unanswered', 'answered', 'late', 'continued']),
  /** Its first and last sound since any answer. With no last one, it sounds as soon as it may. */
  calledMs: z.number().optional(),
  soundedMs: z.number().optional(),
  /** How often the app has sounded it again since `calledMs`, or since a pause. */
  repeats: z.number().optional(),
  /** This reader's latest answer, which stays after a call-back. */
  answeredMs: z.number().optional(),
  /** The quiet that the answer started, unless something has ended it early, and what was answered. */
  quiet: z.object({ fromMgdl: z.number(), code: z.string() }).partial().optional(),
  /** Newer news says that it is over, though its own ending has not come (A6). */
  contradicted: z.boolean().optional(),
  noticeDismissed: z.boolean().optional(),
  /** The other records of its stretch, if release 0.2.0 or earlier began it. They end with it. */
  earlierIds: z.array(z.string()).optional(),
  /** Of the condition that raised it. */
  subject: z.string().optional(),
  cause: z.string().optional(),
});
export type TrackedAlarm = z.infer<typeof trackedSchema>;

const sampleSchema = z.object({
  id: z.string(),
  atMs: z.number(),
  valueMgdl: z.number(),
  /** It ends no alarm that a dependable reading raised. */
  endsNothing: z.boolean().optional(),
});
export type Sample = z.infer<typeof sampleSchema>;

/** What a caregiver's phone keeps about one patient. */
const followedSchema = z.object({
  id: z.string(),
  pauseEndMs: z.number().optional(),
  signedOutMs: z.number().optional(),
  /** Why alarms will be missing, as last told: empty if none will be, absent if not known. */
  unmonitored: z.string().optional(),
});
export type Followed = z.infer<typeof followedSchema>;

export const storedStateSchema = z.object({
  alarms: z.array(trackedSchema),
  /** The last hour of the patient's own readings, oldest first. */
  judged: z.array(sampleSchema).default([]),
  episodes: z.object({ low: z.string().optional(), high: z.string().optional() }).default({}),
  followed: z.array(followedSchema).default([]),
});
export type StoredState = z.infer<typeof storedStateSchema>;

export interface Reading extends Pick<AlarmData, 'trend' | 'ageUnsure' | 'simulated'> {
  id: string;
  atMs: number;
  takenAt: string;
  valueMgdl: number;
  trust: ReadingTrust;
  /** No reading came after it. After a restart, the times alone cannot tell (T2). */
  isNewest?: boolean;
  /** The patient typed it for a bolus, and so knows of it (C6). */
  answered?: boolean;
  /** An earlier run of the app counted it into its record, and then lost its list. */
  isCounted?: boolean;
}

/** Alarms that a phone raises for its own reader alone. They are never records. */
export const LOCAL_CODES = ['test', 'server_silent', 'alerts_ended'] as const;
export type LocalCode = (typeof LOCAL_CODES)[number];

/** Something that is wrong, or will be at `dueMs` unless news comes first. */
export interface Condition {
  code: AlarmCode | 'server_silent';
  /** The device or bolus that it is about. One alarm stays open for each code and subject. */
  subject: string;
  /** The event that its time counts from. With the code, it or else the subject makes the alarm's id. */
  cause?: string;
  dueMs: number;
  /** When delivery stopped, or when the silence began. */
  sinceMs?: number;
  details: Pick<
    AlarmData,
    'message' | 'simulated' | 'deviceId' | 'bolusCutShort' | 'mayBeDelivering'
  >;
  /** The app may not have been listening, so the device or server is asked before it is raised. */
  askFirst?: boolean;
  /** It is not booked with the system, since it could then sound without cause. */
  neverBooked?: boolean;
}

/** An alarm's record from the server, or from storage. Copies come again, and in any order. */
export type Copy = Pick<TrackedAlarm, 'alarm' | 'raisedMs' | 'revision' | 'unsureMs'>;

/** What the server says of a caregiver's patient. */
export interface PatientNews extends Pick<Followed, 'id' | 'signedOutMs' | 'unmonitored'> {
  reading?: Pick<Reading, 'atMs' | 'valueMgdl' | 'trust'>;
  sensorReadMs?: number;
  basalRanMs?: number;
  /** The status itself shows that danger. */
  hasNoInsulin?: boolean;
  hasNoReading?: boolean;
}

export interface AlarmState extends StoredState {
  conditions: readonly Condition[];
  /** When the patch or server was asked about a condition that is about to fall due. */
  askedMs?: number;
  /** The one notification for alarms that came late. */
  summary: { dueMs?: number; soundedMs?: number };
}

export const EMPTY_STATE: AlarmState = {
  ...storedStateSchema.parse({ alarms: [] }),
  conditions: [],
  summary: {},
};

/** A caregiver's answer to an alarm, or else their pause, which the server is told of. */
export interface Reply {
  patientId: string;
  alarmId?: string;
  forMs?: number;
  agoMs?: number;
}

/** What is for the server or a device. */
export interface Effects {
  /** The new version of each record that has changed. */
  published: Alarm[];
  replies: Reply[];
  /** The devices and the server should be asked for news now. */
  asks: boolean;
}

/** What the system must sound at `dueMs`, and then every `everyMs`, if the app is dead by then. */
export interface Booking {
  source: TrackedAlarm | Condition;
  gravity: number;
  dueMs: number;
  everyMs?: number;
}

export interface Context {
  /** Whose phone this is. */
  userId: string;
  nowMs: number;
  /** The date to label a moment with. */
  dateOf(atMs: number): string;
  /** Whether the alarm with this id was ever recorded as ended. */
  wasEnded(alarmId: string): boolean;
}

/** One step's work in hand. Rules replace the members of `state`, and never change what they held. */
export interface Step extends Context {
  state: AlarmState;
  effects: Effects;
}

/** What has happened, as a call of one of the rules. */
export type Change = (step: Step) => void;
