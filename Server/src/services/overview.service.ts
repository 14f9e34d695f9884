import type { Claim, PatientSummary, StreamMessage, TherapySettings } from '@companion/core';
import { sql } from 'drizzle-orm';
import { heldMs, serverMs } from '../config/clock.config';
import { prepare } from '../config/prepared.config';
import type { Caller } from '../types/app.types';
import type { Sql } from '../types/database.types';
import type { Published } from '../types/feed.types';
import { PUBLISHED, statusNow } from './dosing-phone.service';
import { listEndedShares } from './ended-share.service';
import { listShares } from './share.service';

// What a socket or a poll tells of everything but alarms.

type PatientRow = Pick<
  PatientSummary,
  'id' | 'displayName' | 'email' | 'realAccount' | 'pauses'
> & {
  therapy: TherapySettings | null;
  published: Published | null;
  /** Null while the dosing phone is signed in or, if there is none, any phone is. */
  signOut: { by?: PatientSummary['signInEndedBy']; atMs?: number } | null;
};

const readPatients = prepare<{ caregiverId: string; nowMs: number }, PatientRow>(
  ({ caregiverId, nowMs }) => sql`
    select users.id, name as "displayName", email, therapy, ${PUBLISHED} as published,
      feeds.state ? 'real' as "realAccount",
      case when not exists (
        select from sign_ins where user_id = users.id
        and id = coalesce(feeds.state->>'dosingSignInId', id)
      ) then json_strip_nulls(json_build_object('by', sign_in_ended_by, 'atMs', sign_in_ended_at_ms))
      end as "signOut",
      (select coalesce(json_agg(pause), '[]') from (
        select caregiver_id as "userId", paused_until_ms - ${nowMs}::bigint as "leftMs",
          (select name from users where id = paused.caregiver_id) as "displayName"
        from shares as paused where paused.patient_id = shares.patient_id
          and paused.state = 'active' and paused_until_ms > ${nowMs}::bigint
      ) as pause) as pauses
    from shares join users on users.id = patient_id join feeds on feeds.user_id = patient_id
    where caregiver_id = ${caregiverId} and shares.state = 'active'
    order by shares.created_at`,
);

function toSummary({ therapy, published, signOut, ...person }: PatientRow): PatientSummary {
  const status = statusNow(published);
  const whileSignedIn = status && !status.hasSensor ? 'noSensor' : 'on';
  return {
    ...person,
    targetLow: therapy?.targetLow,
    targetHigh: therapy?.targetHigh,
    monitoring: signOut ? 'signedOut' : whileSignedIn,
    signInEndedBy: signOut?.by,
    signedOutAgeMs: signOut?.atMs && heldMs(signOut.atMs),
    status,
  };
}

async function listOfPeople(db: Sql, caller: Caller): Promise<StreamMessage> {
  if (caller.role === 'patient') return { kind: 'shares', shares: await listShares(db, caller) };
  const rows = await readPatients(db, { caregiverId: caller.userId, nowMs: serverMs() });
  return { kind: 'patients', patients: rows.map(toSummary) };
}

/** A caregiver's patients, or a patient's shares, and the shares that have ended. */
export async function peopleMessages(db: Sql, caller: Caller): Promise<StreamMessage[]> {
  // Read first, and sent first, so that the client knows why someone is missing from its list.
  const ended = await listEndedShares(db, caller.userId);
  const list = await listOfPeople(db, caller);
  return ended.length > 0 ? [{ kind: 'endedShares', ended }, list] : [list];
}

type AccountRow = Record<'settings' | 'displayName', string> & {
  mark: string | null;
  claim: Claim | null;
  published: Published | null;
};

const readAccount = prepare<{ userId: string; signInId: string }, AccountRow>(
  ({ userId, signInId }) => sql`
    select mark, name as "displayName", state->'claim' as claim,
      left(md5(row(glucose_unit, therapy, settings_at_ms, settings_fields_at)::text), 12) as settings,
      case when state->>'dosingSignInId' is distinct from ${signInId} then ${PUBLISHED} end as published
    from users left join feeds on user_id = id where id = ${userId}`,
);

/** The account's version and, for any phone but the dosing one, the status. */
export async function accountMessages(
  db: Sql,
  { userId, signInId }: Caller,
): Promise<StreamMessage[]> {
  const [row] = await readAccount(db, { userId, signInId });
  if (!row) return [];
  const { mark, claim, published, ...rest } = row;
  const messages: StreamMessage[] = [
    { kind: 'account', ...rest, mark: mark ?? undefined, claim: claim ?? undefined },
  ];
  const status = statusNow(published);
  return status ? [...messages, { kind: 'status', status }] : messages;
}
