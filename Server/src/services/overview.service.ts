import { randomBytes } from 'node:crypto';
import { MINUTE_MS, summaryChange, type PatientSummary, type StreamMessage } from '@companion/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { prepare } from '../config/prepared.config';
import type { Caller } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { listEndedShares } from './ended-share.service';
import { HEARD_TOLD_MS } from './presence.service';
import { listShares } from './share.service';
import {
  briefSummary,
  listPatients,
  recordFacts,
  toSummary,
  type RecordFacts,
} from './summary.service';

/** What one client has been told of everything but alarms. Each call gives what it still lacks. */
export interface Overview {
  /** A caregiver's patients, or a patient's shares, and the shares that have ended. */
  people(db: Sql): Promise<StreamMessage[]>;
  account(db: Sql): Promise<StreamMessage[]>;
  knows(patientId: string): boolean;
  patientCount(): number;
}

const readAccount = prepare<{ userId: string }, { mark: string | null; settings: string }>(
  ({ userId }) => sql`
    select (select mark from feeds where user_id = users.id),
      left(md5(row(glucose_unit, therapy, settings_at_ms, settings_fields_at)::text), 12) as settings
    from users where id = ${userId}`,
);

interface ToldPatient {
  version: number;
  facts: RecordFacts;
  summary: PatientSummary;
}

/** A phone that stays connected is heard all the time, which is no news worth a message each time. */
function steadied(next: PatientSummary, told: PatientSummary | undefined): PatientSummary {
  const sinceMs = Date.parse(next.phoneHeardAt ?? '') - Date.parse(told?.phoneHeardAt ?? '');
  return sinceMs > 0 && sinceMs < HEARD_TOLD_MS / 2
    ? { ...next, phoneHeardAt: told?.phoneHeardAt }
    : next;
}

/** With `wantsChanges`, the client takes the kinds of message that only tell what has changed. */
export function createOverview(caller: Caller, wantsChanges: boolean): Overview {
  const lastSent = new Map<StreamMessage['kind'], string>();
  let patients: Map<string, ToldPatient> | undefined;

  function ifNew(message: StreamMessage): StreamMessage[] {
    const json = JSON.stringify(message);
    if (lastSent.get(message.kind) === json) return [];
    lastSent.set(message.kind, json);
    return [message];
  }

  async function patientMessages(db: Sql): Promise<StreamMessage[]> {
    const now = new Map<string, ToldPatient>();
    for (const row of await listPatients(db, caller.userId)) {
      const told = patients?.get(row.id);
      const facts = told?.version === row.version ? told.facts : await recordFacts(db, row.id);
      const summary = steadied(toSummary(row, facts), told?.summary);
      now.set(row.id, { version: row.version, facts, summary });
    }
    const before = patients;
    patients = now;
    const summaries = [...now.values()].map(({ summary }) => summary);
    if (!wantsChanges) return ifNew({ kind: 'patients', patients: summaries.map(briefSummary) });
    if (before?.size !== now.size || summaries.some(({ id }) => !before.has(id))) {
      return [{ kind: 'patients', patients: summaries }];
    }
    const changes = summaries.flatMap(
      (summary) => summaryChange(before.get(summary.id)?.summary ?? summary, summary) ?? [],
    );
    return changes.length > 0 ? [{ kind: 'patientChanges', changes }] : [];
  }

  return {
    async people(db) {
      // Read first, and sent first, so that the client knows why someone is missing from its list.
      const ended = wantsChanges ? await listEndedShares(db, caller.userId) : [];
      const list =
        caller.role === 'patient'
          ? ifNew({ kind: 'shares', shares: await listShares(db, caller) })
          : await patientMessages(db);
      return ended.length > 0 ? [{ kind: 'endedShares', ended }, ...list] : list;
    },
    async account(db) {
      const [row] = wantsChanges ? await readAccount(db, { userId: caller.userId }) : [];
      return row
        ? ifNew({ kind: 'account', mark: row.mark ?? undefined, settings: row.settings })
        : [];
    },
    knows: (patientId) => caller.role === 'patient' || patients?.has(patientId) === true,
    patientCount: () => patients?.size ?? 0,
  };
}

/** Remembers what each polling client was last told, so that its next poll brings only changes. */
export interface PollMemory {
  /** Each is given out once: a reply that was lost must not count as told. */
  take(caller: Caller, cursor: string | undefined): Overview | undefined;
  keep(caller: Caller, overview: Overview): string;
}

const REMEMBERED_PATIENTS = 2000;

export function createPollMemory(): PollMemory {
  const bySignIn = new LRUCache<string, { cursor: string; overview: Overview }>({
    maxSize: REMEMBERED_PATIENTS,
    sizeCalculation: ({ overview }) => overview.patientCount() + 1,
    ttl: MINUTE_MS,
  });
  return {
    take({ signInId }, cursor) {
      const kept = bySignIn.get(signInId);
      bySignIn.delete(signInId);
      return kept?.cursor === cursor ? kept?.overview : undefined;
    },
    keep({ signInId }, overview) {
      const cursor = randomBytes(9).toString('base64url');
      bySignIn.set(signInId, { cursor, overview });
      return cursor;
    },
  };
}
