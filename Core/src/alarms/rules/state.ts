import * as z from 'zod';
import {
  alarmSchema,
  type Alarm,
  type AlarmCode,
  type AlarmData,
  type GlucoseReading,
} from '../../model';

// Every time that ends in `Ms` is on the steady clock, unless its name says otherwise.

/** An alarm, or a run of glucose warnings, as one phone knows it. */
export const groupSchema = z.object({
  id: z.string(),
  /** The newest of the run. */
  alarm: alarmSchema.extend({ id: z.string(), userId: z.string() }),
  alarmIds: z.array(z.string()),
  firstRaisedAt: z.string(),
  /** How many of `alarmIds` this reader has answered. */
  answeredCount: z.number(),
  /**
   * - `new`: it came in this step, and gets one of the others before the step is over.
   * - `waiting`: it came while its code was quiet, or while its warning stood in its place.
   * - `calling`: it has sounded, and has not been answered since.
   * - `late`: it had ended when it came. It is `missed` once the summary has named it.
   */
  status: z.enum(['new', 'waiting', 'calling', 'answered', 'late', 'missed']),
  /** Absent on one that is calling, it sounds at once. */
  soundedMs: z.number().optional(),
  /** When the newest alarm was raised, or the latest reading that belongs to it was taken. */
  atMs: z.number(),
  valueMgdl: z.number().optional(),
  trend: alarmSchema.shape.trend,
  /** Only news from after this time can end it. */
  endsFromMs: z.number(),
  /** On a caregiver's phone, the steady time of the server's zero when `endsFromMs` was set. */
  serverZeroMs: z.number().optional(),
  injectionsEndMs: z.number().optional(),
  /** Of the condition that raised it. */
  subject: z.string().optional(),
  cause: z.string().optional(),
  /** The latest acknowledgement, and everyone who marked it seen, in the whole run. */
  acknowledgedAt: z.string().optional(),
  seenBy: z.array(z.string()),
});
export type AlertGroup = z.infer<typeof groupSchema>;

/** A time in which one episode of one danger makes no sound. */
const quietSchema = z.object({
  key: z.string(),
  fromMs: z.number(),
  untilMs: z.number(),
  fromMgdl: z.number().optional(),
  /** An answer started it, and not a sound. */
  answered: z.boolean(),
});
export type Quiet = z.infer<typeof quietSchema>;

export const listSchema = z.object({
  /** In order of arrival. */
  groups: z.array(groupSchema),
  quiet: z.array(quietSchema),
});

const sampleSchema = z.object({
  id: z.string(),
  atMs: z.number(),
  valueMgdl: z.number(),
  ageUnsure: z.boolean().optional(),
});

/** What the patient's phone remembers of the readings that it has judged. */
export const readingsSchema = z.object({
  /** The last hour, oldest first. */
  recent: z.array(sampleSchema),
  /** The last stop-use notice of each side. */
  stops: z.array(
    z.object({ side: z.enum(['low', 'high']), raisedAt: z.string(), lastWarningMs: z.number() }),
  ),
  episodes: z.object({ low: z.string().optional(), high: z.string().optional() }).default({}),
});

/** A reading, at its steady time. */
export type Observation = Pick<GlucoseReading, 'valueMgdl' | 'takenAt'> &
  Partial<GlucoseReading> & { atMs: number };
export type Reading = Observation & { id: string };

export function toObservation(reading: GlucoseReading, atMs: number): Observation {
  return { ...reading, atMs, trend: reading.trendUnknown ? undefined : reading.trend };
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
  details: Pick<AlarmData, 'message' | 'simulated' | 'deviceId' | 'sinceAt' | 'bolusCutShort'>;
  /** Only the clock says so, and the device or server is asked before that is believed. */
  askFirst?: boolean;
  /** It is not booked with the system, since it could then sound without cause. */
  neverBooked?: boolean;
}

export interface AlarmState extends z.infer<typeof listSchema> {
  readings: z.infer<typeof readingsSchema>;
  conditions: readonly Condition[];
  /** When the patch or server was asked about a condition that is about to fall due. */
  askedMs?: number;
  /** The one notification for alarms that came late. */
  summary: { dueMs?: number; sounded?: { atMs: number; asWarning: boolean } };
}

export const EMPTY_STATE: AlarmState = {
  groups: [],
  quiet: [],
  readings: { recent: [], stops: [], episodes: {} },
  conditions: [],
  summary: {},
};

export type AlarmEvent =
  /** Time has passed, or a device or the server has said something. `endings` are by subject. */
  | { kind: 'conditions'; conditions: Condition[]; endings?: Record<string, string> }
  /** The patient's own readings, which raise and end alarms. */
  | { kind: 'readings'; readings: Reading[] }
  /** Alarms that were not raised in this step. Copies come again, and in any order. */
  | { kind: 'alarms'; alarms: Alarm[] }
  /** What the server says of a caregiver's patient. */
  | { kind: 'patientNews'; patientId: string; reading?: Observation; basalRanMs?: number }
  /** Ends any such local alarm, and raises a new one if there is a message. */
  | { kind: 'local'; patientId: string; code: LocalCode; message?: string }
  | { kind: 'answer'; alertIds: string[] }
  | { kind: 'usingInjections'; hours: number }
  | { kind: 'forget'; patientId: string; onlySimulated?: boolean }
  | { kind: 'started'; clockWasSetBack: boolean };

export type Effect =
  | { kind: 'sound' | 'showSilently'; group: AlertGroup }
  | { kind: 'showMissed'; groups: AlertGroup[]; silent: boolean }
  | { kind: 'dismiss'; key: string }
  /** A new alarm, or a change to the alarms with these ids. `alarm` is the newest of their run. */
  | { kind: 'publish'; alarm: Alarm; ids: string[]; change?: Partial<AlarmData> }
  | { kind: 'markSeen'; patientId: string; alarmIds: string[] }
  | { kind: 'ask' };

/** What the system must sound at `dueMs`, and then every `everyMs`, if the app is dead by then. */
export interface Booking {
  source: AlertGroup | Condition;
  dueMs: number;
  everyMs?: number;
  /** Its repeats stop before then, because another booking takes over. */
  untilMs?: number;
}

export interface Context {
  /** Whose phone this is. */
  userId: string;
  nowMs: number;
  /** The date and time that records are written and read by. */
  wallMs: number;
  /** Whether the alarm with this id was ever recorded as ended. */
  wasEnded(alarmId: string): boolean;
}

/** One step's work in hand. Rules replace the members of `state`, and never change what they held. */
export interface Step extends Context {
  state: AlarmState;
  effects: Effect[];
}
