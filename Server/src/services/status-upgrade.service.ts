import { isRealDevice, LIMITS, recordMs, type SyncRecord } from '@companion/core';
import { sql } from 'drizzle-orm';
import type { Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import type { Moment, PatientStatus } from '../types/status.types';
import { changeFeed, type Feed } from './feed.service';
import { advanceStatus, hasSensor } from './status.service';
import { setNextCheck } from './watchdog.service';

/** Migration 0001 marks each status that was written without the present fields. */
const IS_OUTDATED = sql`status ? 'outdated'`;

type Stored = { record: SyncRecord; storedMs: number };

const LATEST = sql.raw('300');

/** The records that can bear on a status, in the order of their own times. */
async function readRelevant(db: Sql, patientId: string, real: boolean): Promise<Stored[]> {
  const counted = sql`
    select body, changed_at, at_ms from records where user_id = ${patientId} and not deleted
      and at_ms between ${LIMITS.timeMs.min} and ${LIMITS.timeMs.max}
      ${real ? sql`and body->'data'->>'simulated' is distinct from 'true'` : sql``}`;
  const latestOf = (type: string, order: 'seq' | 'at_ms' = 'at_ms'): ReturnType<typeof sql> =>
    sql`(${counted} and type = ${type} order by ${sql.raw(order)} desc limit ${LATEST})`;
  const types = ['device', 'bolus', 'carb', 'tempBasal', 'basalSpan', 'glucose'];
  const parts = [
    ...types.map((type) => latestOf(type)),
    // After a clock was set back, the newest readings are not those with the latest dates.
    latestOf('glucose', 'seq'),
    sql`(select distinct on (body->'data'->>'code') * from (${counted} and type = 'alarm') as alarms
      order by body->'data'->>'code', at_ms desc)`,
  ];
  const { rows } = await db.execute<Stored>(sql`
    select body as record, floor(extract(epoch from changed_at) * 1000)::float8 as "storedMs"
    from (${sql.join(parts, sql` union all `)}) as relevant`);
  return rows.sort((a, b) => recordMs(a.record) - recordMs(b.record));
}

async function hasRealDevice(db: Sql, patientId: string): Promise<boolean> {
  const { rows } = await db.execute<{ record: SyncRecord }>(sql`
    select body as record from records where user_id = ${patientId} and type = 'device'`);
  return rows.some(({ record }) => isRealDevice(record));
}

async function rebuild({ db, timing }: Runtime, feed: Feed): Promise<void> {
  const earlier = feed.status;
  const real = await hasRealDevice(db, feed.patientId);
  const relevant = await readRelevant(db, feed.patientId, real);
  // The latest reading is the one record for which the phone's clock was noted.
  const noted: Moment | undefined = relevant.some(({ record }) => record.id === earlier.glucose?.id)
    ? earlier.glucose
    : undefined;
  const aheadMs = noted ? noted.phoneMs - noted.serverMs : 0;

  let status: PatientStatus = real ? { real } : {};
  for (const { record, storedMs } of relevant) {
    status = advanceStatus(status, [record], { serverMs: storedMs, phoneMs: storedMs + aheadMs });
  }
  status.phoneSignInId = earlier.phoneSignInId;
  const isSameGap = status.heard?.phoneMs === earlier.heard?.phoneMs;
  if (isSameGap && earlier.gapAlarmId !== undefined) {
    Object.assign(status, { gapAlarmId: earlier.gapAlarmId, alertedAtMs: Date.now() });
  } else if (status.heard && hasSensor(status)) {
    status.gapDueMs = Math.max(status.heard.serverMs + timing.gapMs, Date.now()) + timing.graceMs;
  }
  feed.status = status;
  setNextCheck(feed, timing);
}

/** Works out anew, from their records, the statuses that an earlier release left. */
export async function upgradeStatuses(runtime: Runtime): Promise<void> {
  const { rows } = await runtime.db.execute<{ userId: string }>(
    sql`select user_id as "userId" from feeds where ${IS_OUTDATED}`,
  );
  for (const { userId } of rows) {
    await changeFeed(runtime, userId, async (feed) => {
      if ('outdated' in feed.status) await rebuild(runtime, feed);
    });
  }
}
