import {
  ALARM_LEVELS,
  alarmIdOfTurn,
  noReadingAlarmId,
  toIso,
  type SyncRecord,
} from '@companion/core';
import { eq, lte } from 'drizzle-orm';
import type { Timing } from '../config/timing.config';
import { feeds, signIns } from '../schemas/tables.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { PatientStatus } from '../types/status.types';
import { changeFeed, type Feed } from './feed.service';
import { hasSensor } from './status.service';

const PATIENTS_PER_SWEEP = 500;

/** An alarm that the phone raised is the phone's to end. */
async function closeGap(feed: Feed): Promise<void> {
  const { gapAlarmId } = feed.status;
  if (gapAlarmId === undefined) return;
  delete feed.status.gapAlarmId;
  await feed.load([gapAlarmId]);
  const held = feed.getAlarm(gapAlarmId);
  if (!held?.byServer) return;
  const now = toIso(Date.now());
  feed.put({ ...held.record, updatedAt: now, data: { ...held.record.data, endedAt: now } }, true);
}

/** One silence makes one alarm, so nothing is due while one is open. */
function setDeadline(feed: Feed, { gapMs, graceMs }: Timing): void {
  const { heard, gapAlarmId } = feed.status;
  const watching = heard && hasSensor(feed.status) && gapAlarmId === undefined;
  // An old reading may be the start of a backlog, so the rest gets time to arrive.
  feed.silentAtMs = watching ? Math.max(heard.serverMs + gapMs, Date.now()) + graceMs : null;
}

/** Ends or moves the watch after an upload that changed `records` and the status. */
export async function followUpload(
  feed: Feed,
  before: PatientStatus,
  records: SyncRecord[],
  timing: Timing,
): Promise<void> {
  const { heard } = feed.status;
  const heardAnew = heard !== undefined && heard !== before.heard;
  const resumed = heardAnew && Date.now() - heard.serverMs <= timing.gapMs;
  if (resumed || !hasSensor(feed.status)) await closeGap(feed);

  for (const record of records) {
    if (record.type !== 'alarm' || record.data.code !== 'no_reading') continue;
    const isCurrent = record.id === feed.status.gapAlarmId;
    if (record.data.endedAt !== undefined) {
      if (isCurrent) delete feed.status.gapAlarmId;
    } else if (!isCurrent && heard && Date.parse(record.data.raisedAt) > heard.phoneMs) {
      // The phone names the gap by a reading that has not been uploaded yet.
      await closeGap(feed);
      feed.status.gapAlarmId = record.id;
    }
  }

  const changed =
    feed.status.gapAlarmId !== before.gapAlarmId || feed.status.sensor !== before.sensor;
  if (heardAnew || changed) setDeadline(feed, timing);
}

async function phoneIsSignedIn({ tx, status }: Feed): Promise<boolean> {
  return (await tx.$count(signIns, eq(signIns.id, status.phoneSignInId ?? ''))) > 0;
}

/** A patient's app has started. If the last phone signed out, this one is watched in its place. */
export function resumeWatch(runtime: Runtime, caller: Caller): Promise<void> {
  return changeFeed(runtime, caller.userId, async (feed) => {
    if (await phoneIsSignedIn(feed)) return;
    feed.status.phoneSignInId = caller.signInId;
    setDeadline(feed, runtime.timing);
  });
}

/** An alarm that ended too early must not silence this one. */
async function unendedId(feed: Feed, firstId: string): Promise<string> {
  for (let turn = 1; ; turn++) {
    const id = alarmIdOfTurn(firstId, turn);
    await feed.load([id]);
    if (feed.getAlarm(id)?.record.data.endedAt === undefined) return id;
  }
}

async function raiseIfSilent(feed: Feed): Promise<void> {
  // Checked again under the lock: a reading or another server may have come first.
  if (feed.silentAtMs === null || feed.silentAtMs > Date.now()) return;
  feed.silentAtMs = null;
  const { heard } = feed.status;
  if (!heard || !(await phoneIsSignedIn(feed))) return;

  const id = await unendedId(feed, noReadingAlarmId(feed.patientId, heard.phoneMs));
  feed.status.gapAlarmId = id;
  if (feed.get(id)) return;
  const now = toIso(Date.now());
  const data = {
    level: ALARM_LEVELS.no_reading,
    code: 'no_reading',
    message: 'No glucose reading has reached the server for 20 minutes.',
    raisedAt: now,
    seenBy: [],
    simulated: heard.simulated,
  };
  feed.put({ type: 'alarm', id, updatedAt: now, deleted: false, data }, true);
}

/** Raises `no_reading` for the caregivers of each patient whose phone has gone silent (A8). */
export async function raiseSilences(runtime: Runtime): Promise<void> {
  const due = await runtime.db
    .select({ userId: feeds.userId })
    .from(feeds)
    .where(lte(feeds.silentAtMs, Date.now()))
    .orderBy(feeds.silentAtMs)
    .limit(PATIENTS_PER_SWEEP);
  for (const { userId } of due) {
    await changeFeed(runtime, userId, raiseIfSilent).catch((err: unknown) => {
      runtime.log.error({ err }, 'The watchdog failed for one patient');
    });
  }
}
