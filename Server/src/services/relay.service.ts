import { ALARMS_PER_MESSAGE, type AlarmDelivery, type RecordOf, type Role } from '@companion/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { SERVER_LIMITS } from '../config/limits.config';
import { prepare, type Statement } from '../config/prepared.config';
import type { Caller } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { withAge } from './age.service';

/** An alarm that no longer holds waits this long for a caregiver. Then it is only in the history. */
export const RELAY_WINDOW = sql`interval '30 days'`;

/** No version of an alarm has this place, so a receipt with it confirms none. */
export const NOT_YET_STORED = 0;

type Who = Record<'userId' | 'signInId', string>;
type WhoValues = Record<keyof Who, Placeholder>;

/**
 * Where the caller's alarms come from: their own feed, or each active share. It reads the shares as
 * they stand, so a revocation takes effect at once. Up to `position`, this sign-in is owed nothing.
 */
function sources(role: Role, { userId, signInId }: WhoValues): SQL {
  const links =
    role === 'patient'
      ? sql`select ${userId}::text, ${userId}::text, 0, '{}'::text[]`
      : sql`select id, patient_id, start_seq, carried_alarm_ids from shares
            where caregiver_id = ${userId} and state = 'active'`;
  return sql`(
    select link.*, (select state from feeds where user_id = patient_id) as state, coalesce((
      select seq from relay_positions where sign_in_id = ${signInId} and source = link.id
    ), 0) as position
    from (${links}) as link(id, patient_id, start_seq, carried_ids) offset 0
  ) as source`;
}

/** The rest of a query for the source's alarms whose latest version this sign-in has not confirmed. */
function unconfirmed(role: Role, { signInId }: WhoValues): SQL {
  return sql`
    from records left join lateral (
      select seq from receipts
      where sign_in_id = ${signInId} and receipts.source = source.id and alarm_id = records.id
      limit 1
    ) as confirmed on true
    where user_id = patient_id and records.seq > coalesce(confirmed.seq, 0)
      and (first_seq > start_seq or records.id = any(carried_ids))
      and (state->'real' is null or body->'data'->>'simulated' is distinct from 'true')
      ${role === 'patient' ? sql`and not by_server` : sql``}`;
}

/** A new sign-in is owed the last day, and anything older that reached none of the caregiver's phones. */
function isOwed(role: Role, { userId }: WhoValues): SQL {
  if (role === 'patient') return sql`type = 'alarm' and changed_at > now() - interval '1 day'`;
  return sql`type = 'alarm' and changed_at > now() - ${RELAY_WINDOW} and (
    changed_at > now() - interval '1 day' or confirmed.seq is not null
    or not coalesce((body->'data'->'receivedBy')::jsonb ? ${userId}::text, false))`;
}

function byRole<Values extends Who, Row>(
  build: (role: Role, values: Record<keyof Values, Placeholder>) => SQL,
): Record<Role, Statement<Values, Row>> {
  return {
    patient: prepare((values) => build('patient', values)),
    caregiver: prepare((values) => build('caregiver', values)),
  };
}

type WaitingRow = Record<'source' | 'patientId', string> & {
  seq: number;
  sinceMs: number | null;
  record: RecordOf<'alarm'>;
};

/** Written into the query, since a plan made without knowing the limit is a poor one. */
const PAGE_SIZE = sql.raw(String(ALARMS_PER_MESSAGE));

/** Those that still hold, whatever their age, and then the newest of the rest. */
const readWaiting = byRole<Who & { sent: string }, WaitingRow>((role, values) => {
  const sent = sql`coalesce((${values.sent}::text::json->>source.id)::bigint, 0)`;
  return sql`
    select source.id as source, patient_id as "patientId", alarm.seq::float8, holds, body as record,
      since_ms::float8 as "sinceMs"
    from ${sources(role, values)},
    lateral (
      select array(select jsonb_array_elements(state->'holding')->>'id') as ids offset 0
    ) as holding,
    lateral (
      select one.*, true as holds from unnest(holding.ids) as wanted(id),
      lateral (
        select records.seq, changed_at, since_ms, body ${unconfirmed(role, values)}
          and records.id = wanted.id limit 1
      ) as one where one.seq > ${sent}
      union all (
        select records.seq, changed_at, since_ms, body, false ${unconfirmed(role, values)}
          and ${isOwed(role, values)} and records.seq > greatest(position, ${sent})
          and records.id <> all(holding.ids)
        order by records.seq desc limit ${PAGE_SIZE})
    ) as alarm
    order by holds desc, changed_at desc, alarm.seq desc limit ${PAGE_SIZE}`;
});

/** Warnings that have not ended, then such cautions, then the ended ones. */
function urgency({ record: { data } }: WaitingRow): number {
  if (data.endedAt !== undefined) return 2;
  return data.level === 'warning' ? 0 : 1;
}

/**
 * One message's worth of the alarm versions that this sign-in has not confirmed (A9). `sent` holds,
 * for each source, the place up to which a socket has already been served.
 */
export async function waitingAlarms(
  db: Sql,
  { userId, signInId, role }: Caller,
  sent: Record<string, number> = {},
): Promise<AlarmDelivery[]> {
  const rows = await readWaiting[role](db, { userId, signInId, sent: JSON.stringify(sent) });
  return rows
    .sort((a, b) => urgency(a) - urgency(b) || a.seq - b.seq)
    .map(({ source, patientId, seq, record, sinceMs }) => ({
      patientId,
      record: withAge(record, sinceMs),
      receipt: { source, alarmId: record.id, seq },
    }));
}

const movePositions = byRole<Who, never>((role, values) => {
  const alarms = sql`from records where user_id = patient_id and type = 'alarm'`;
  return sql`
    insert into relay_positions (sign_in_id, source, seq)
    select ${values.signInId}, source.id, next.seq
    from ${sources(role, values)},
    lateral (
      select coalesce((
        select seq ${alarms} and seq > position
        order by seq desc offset ${sql.raw(String(SERVER_LIMITS.waitingAlarms))} limit 1
      ), position) as seq offset 0
    ) as oldest,
    lateral (
      select coalesce((
        select records.seq - 1 ${unconfirmed(role, values)}
          and ${isOwed(role, values)} and records.seq > oldest.seq
        order by records.seq limit 1
      ), (select seq ${alarms} order by seq desc limit 1)) as seq offset 0
    ) as next
    where next.seq > position
    on conflict (sign_in_id, source) do update set seq = greatest(relay_positions.seq, excluded.seq)`;
});

/** Steps over the alarms that this sign-in is not owed, so that no later search reads them again. */
export async function skipConfirmed(db: Sql, { userId, signInId, role }: Caller): Promise<void> {
  await movePositions[role](db, { userId, signInId });
}
