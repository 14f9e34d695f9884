import {
  HOUR_MS,
  isSimulated,
  MINUTE_MS,
  toIso,
  type DataOf,
  type PatientSummary,
  type RecordType,
  type SyncRecord,
  type TherapySettings,
} from '@companion/core';
import { sql } from 'drizzle-orm';
import { prepare } from '../config/prepared.config';
import type { Sql } from '../types/database.types';
import type { Dated, PatientStatus } from '../types/status.types';
import { hasSensor } from './status.service';

const LINE_MS = 3 * HOUR_MS;
/** Enough for a reading each minute. */
const MOST_LINE_POINTS = 200;

/** What changes without a change to the patient's feed. */
export interface PatientRow {
  id: string;
  displayName: string;
  email: string;
  therapy: TherapySettings | null;
  /** The feed's. While it stands, so do the `RecordFacts`. */
  version: number;
  phoneHeardAtMs: number | null;
  signedIn: boolean;
  signInEndedBy: PatientSummary['signInEndedBy'] | null;
}

/** What follows from the patient's records. */
export type RecordFacts = Omit<PatientSummary, 'id' | 'displayName'>;

const readPatients = prepare<{ caregiverId: string }, PatientRow>(
  ({ caregiverId }) => sql`
    select users.id, name as "displayName", email, therapy, version::float8,
      phone_heard_at_ms::float8 as "phoneHeardAtMs", sign_in_ended_by as "signInEndedBy",
      exists (
        select from sign_ins where user_id = users.id
        and id = coalesce(feeds.status->>'phoneSignInId', id)) as "signedIn"
    from shares join users on users.id = patient_id join feeds on feeds.user_id = patient_id
    where caregiver_id = ${caregiverId} and state = 'active'
    order by shares.created_at`,
);

/** Everyone who shares with this caregiver now. */
export function listPatients(db: Sql, caregiverId: string): Promise<PatientRow[]> {
  return readPatients(db, { caregiverId });
}

type FactsRow = { status: PatientStatus; named: SyncRecord[] | null; line: SyncRecord[] | null };

/** One statement, so that the status and the records that it names are of the same moment. */
const readFacts = prepare<{ patientId: string }, FactsRow>(
  ({ patientId }) => sql`
    select status,
      (select json_agg(body)
        from jsonb_path_query(status - 'alarms' - 'sensor', 'strict $.**.id', '{}', true) as wanted,
        lateral (
          select body from records where user_id = feeds.user_id and id = wanted #>> '{}' limit 1
        ) as held) as named,
      (select json_agg(body) from (
        select body from records
        where user_id = feeds.user_id and not deleted and type = 'glucose'
          and at_ms between (status#>>'{glucose,phoneMs}')::bigint - ${LINE_MS}::bigint
            and (status#>>'{glucose,phoneMs}')::bigint
        order by at_ms desc limit ${sql.raw(String(MOST_LINE_POINTS))}) as points) as line
    from feeds where user_id = ${patientId}`,
);

/** In whole minutes, so that the time which an upload takes to arrive moves nothing. */
function clockOffsetMs({ serverMs, phoneMs }: Dated): number {
  return Math.round((serverMs - phoneMs) / MINUTE_MS) * MINUTE_MS;
}

function onServerClock<T extends object>(data: T, offsetMs: number): T {
  if (offsetMs === 0) return data;
  const moved = Object.entries(data).map(([name, value]: [string, unknown]) => {
    const isPhoneTime = name.endsWith('At') && name !== 'receivedAt' && typeof value === 'string';
    return [name, isPhoneTime ? toIso(Date.parse(value) + offsetMs) : value];
  });
  return Object.fromEntries(moved) as T;
}

function glucoseFacts(
  { status, line }: FactsRow,
  latest?: DataOf<'glucose'>,
): Partial<RecordFacts> {
  const { glucose, real } = status;
  if (!glucose || !latest) return {};
  const offsetMs = clockOffsetMs(glucose);
  const recentGlucose = (glucose.unsure ? [] : (line ?? [])).toReversed().flatMap((record) => {
    if (record.type !== 'glucose' || record.data.ageUnsure) return [];
    const { takenAt, valueMgdl } = record.data;
    return real && isSimulated(record)
      ? []
      : { at: toIso(Date.parse(takenAt) + offsetMs), valueMgdl };
  });
  return {
    latestGlucose: glucose.unsure ? { ...latest, ageUnsure: true } : latest,
    glucoseObservedAt: toIso(glucose.serverMs),
    recentGlucose,
  };
}

export async function recordFacts(db: Sql, patientId: string): Promise<RecordFacts> {
  const [row] = await readFacts(db, { patientId });
  if (!row) return { monitoring: 'noSensor' };
  const { status } = row;
  const { recent = {} } = status;
  const named = new Map(row.named?.map((record) => [record.id, record]));

  function dataOf<T extends RecordType>(type: T, dated?: Dated): DataOf<T> | undefined {
    const record = dated && named.get(dated.id);
    if (!dated || record?.type !== type) return undefined;
    return onServerClock(record.data, clockOffsetMs(dated)) as DataOf<T>;
  }
  const all = <T extends 'bolus' | 'injection'>(type: T): DataOf<T>[] =>
    (recent[type] ?? []).map((dated) => dataOf(type, dated)).filter((data) => data !== undefined);
  const last = <T extends keyof typeof recent>(type: T): DataOf<T> | undefined =>
    dataOf(
      type,
      recent[type]?.findLast(({ unsure }) => !unsure),
    );

  const reading = named.get(status.glucose?.id ?? '');
  const tempBasal = last('tempBasal');
  return {
    realAccount: status.real,
    ...glucoseFacts(row, reading?.type === 'glucose' ? reading.data : undefined),
    lastBolus: last('bolus'),
    recentBoluses: all('bolus'),
    recentInjections: all('injection'),
    lastCarbs: last('carb'),
    patch: dataOf('device', status.patch),
    lastBasalSpan: last('basalSpan'),
    tempBasal: tempBasal?.state === 'running' ? tempBasal : undefined,
    monitoring: hasSensor(status) ? 'on' : 'noSensor',
  };
}

export function toSummary(row: PatientRow, facts: RecordFacts): PatientSummary {
  const { id, displayName, email, therapy, phoneHeardAtMs, signedIn, signInEndedBy } = row;
  return {
    id,
    displayName,
    email,
    targetLow: therapy?.targetLow,
    targetHigh: therapy?.targetHigh,
    actionHours: therapy?.actionHours,
    ...facts,
    phoneHeardAt: phoneHeardAtMs === null ? undefined : toIso(phoneHeardAtMs),
    ...(!signedIn && { monitoring: 'signedOut', signInEndedBy: signInEndedBy ?? undefined }),
  };
}

/** For a client that is sent every summary again at each change, so only what is small. */
export function briefSummary(summary: PatientSummary): PatientSummary {
  const { id, displayName, targetLow, targetHigh, monitoring, signInEndedBy } = summary;
  const { latestGlucose, glucoseObservedAt, lastBolus } = summary;
  const latest = { latestGlucose, glucoseObservedAt, lastBolus };
  return { id, displayName, targetLow, targetHigh, ...latest, monitoring, signInEndedBy };
}
