import {
  ALARM_LEVELS,
  alarmId,
  alarmIdOfTurn,
  noReadingAlarmId,
  toIso,
  type AlarmData,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import { eq, lte } from 'drizzle-orm';
import type { Timing } from '../config/timing.config';
import { feeds, signIns } from '../schemas/tables.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import type { PatientStatus } from '../types/status.types';
import { changeFeed, type Feed } from './feed.service';
import { advanceStatus, hasPatch, hasSensor } from './status.service';

const PATIENTS_PER_SWEEP = 500;

const MESSAGES = {
  no_reading: 'No glucose reading has reached the server for 20 minutes.',
  phone_silent: 'Their phone has not been heard for 20 minutes, so its alarms cannot reach you.',
};

function putAlarm(feed: Feed, id: string, data: AlarmData): void {
  const nowMs = Date.now();
  const record: RecordOf<'alarm'> = {
    type: 'alarm',
    id,
    updatedAt: toIso(nowMs),
    deleted: false,
    data,
  };
  feed.put(record, { byServer: true });
  feed.status = advanceStatus(feed.status, [record], { phoneMs: nowMs, serverMs: nowMs });
}

/** An alarm that the phone raised is the phone's to end. */
async function end(feed: Feed, open: 'gapAlarmId' | 'silenceAlarmId'): Promise<void> {
  const id = feed.status[open];
  if (id === undefined) return;
  feed.status[open] = undefined;
  await feed.load([id]);
  const held = feed.getAlarm(id);
  if (held?.byServer) putAlarm(feed, id, { ...held.record.data, endedAt: toIso(Date.now()) });
}

/** An alarm of the same cause that ended too early must not silence this one. */
async function unendedId(feed: Feed, firstId: string): Promise<string> {
  for (let turn = 1; ; turn++) {
    const id = alarmIdOfTurn(firstId, turn);
    await feed.load([id]);
    if (feed.getAlarm(id)?.record.data.endedAt === undefined) return id;
  }
}

async function raise(
  feed: Feed,
  code: keyof typeof MESSAGES,
  firstId: string,
  { serverMs, simulated }: { serverMs: number; simulated?: boolean },
): Promise<string> {
  const id = await unendedId(feed, firstId);
  if (feed.get(id)) return id;
  const times = { raisedAt: toIso(Date.now()), sinceAt: toIso(serverMs) };
  const text = { level: ALARM_LEVELS[code], code, message: MESSAGES[code] };
  putAlarm(feed, id, { ...text, ...times, seenBy: [], simulated });
  feed.status.alertedAtMs = Date.now();
  return id;
}

/** One silence makes one alarm, so nothing is due until the phone has been heard since the last. */
function silenceDueMs({ status, phoneHeardAtMs }: Feed, { gapMs, graceMs }: Timing): number {
  const isWatched = hasPatch(status) && phoneHeardAtMs !== null && status.alertedAtMs === undefined;
  return isWatched ? phoneHeardAtMs + gapMs + graceMs : Infinity;
}

export function setNextCheck(feed: Feed, timing: Timing): void {
  const dueMs = Math.min(feed.status.gapDueMs ?? Infinity, silenceDueMs(feed, timing));
  feed.silentAtMs = dueMs === Infinity ? null : dueMs;
}

function setGapDue({ status }: Feed, { gapMs, graceMs }: Timing): void {
  const { heard, gapAlarmId } = status;
  const isWatched = heard && hasSensor(status) && gapAlarmId === undefined;
  // An old reading may be the start of a backlog, so the rest gets time to arrive.
  status.gapDueMs = isWatched ? Math.max(heard.serverMs + gapMs, Date.now()) + graceMs : undefined;
}

async function endSilence(feed: Feed): Promise<void> {
  delete feed.status.alertedAtMs;
  await end(feed, 'silenceAlarmId');
}

async function notePhoneHeard(feed: Feed): Promise<void> {
  feed.phoneHeardAtMs = Date.now();
  await endSilence(feed);
}

/** Ends or moves the watch after an upload, which turned the status `before` into the feed's. */
export async function followUpload(
  feed: Feed,
  { before, stored, signInId }: { before: PatientStatus; stored: SyncRecord[]; signInId: string },
  timing: Timing,
): Promise<void> {
  const { heard, phoneSignInId = signInId } = feed.status;
  if (phoneSignInId === signInId && stored.length > 0) await notePhoneHeard(feed);
  if (!hasPatch(feed.status)) await end(feed, 'silenceAlarmId');

  const heardAnew = heard !== undefined && heard !== before.heard;
  const resumed = heardAnew && Date.now() - heard.serverMs <= timing.gapMs;
  const wasSimulated = feed.status.real && before.heard?.simulated;
  if (resumed || wasSimulated || !hasSensor(feed.status)) await end(feed, 'gapAlarmId');

  for (const record of stored) {
    if (record.type !== 'alarm' || record.data.code !== 'no_reading') continue;
    const isCurrent = record.id === feed.status.gapAlarmId;
    if (record.data.endedAt !== undefined) {
      if (isCurrent) delete feed.status.gapAlarmId;
    } else if (!isCurrent && heard && Date.parse(record.data.raisedAt) > heard.phoneMs) {
      // The phone names the gap by a reading that has not been uploaded yet.
      await end(feed, 'gapAlarmId');
      feed.status.gapAlarmId = record.id;
    }
  }

  const { gapAlarmId, sensor } = feed.status;
  if (heard !== before.heard || gapAlarmId !== before.gapAlarmId || sensor !== before.sensor) {
    setGapDue(feed, timing);
  }
  setNextCheck(feed, timing);
}

async function phoneIsSignedIn(db: Sql, { status }: Feed): Promise<boolean> {
  return (await db.$count(signIns, eq(signIns.id, status.phoneSignInId ?? ''))) > 0;
}

/** A patient's app has started. If the last phone signed out, this one is watched in its place. */
export function resumeWatch(runtime: Runtime, caller: Caller): Promise<void> {
  return changeFeed(runtime, caller.userId, async (feed) => {
    if (await phoneIsSignedIn(runtime.db, feed)) return;
    feed.status.phoneSignInId = caller.signInId;
    await notePhoneHeard(feed);
    setGapDue(feed, runtime.timing);
    setNextCheck(feed, runtime.timing);
  });
}

/** Decides anew what is due: a reading, a heartbeat or another server may have come first. */
async function checkSilence({ db, timing }: Runtime, feed: Feed): Promise<void> {
  if (!(await phoneIsSignedIn(db, feed))) {
    // Caregivers are told of that instead.
    feed.silentAtMs = null;
    return;
  }
  const { patientId, phoneHeardAtMs: heardMs } = feed;
  if ((heardMs ?? 0) > (feed.status.alertedAtMs ?? Infinity)) await endSilence(feed);

  const { heard, patch, gapDueMs = Infinity } = feed.status;
  if (heard && gapDueMs <= Date.now()) {
    delete feed.status.gapDueMs;
    const id = await raise(feed, 'no_reading', noReadingAlarmId(patientId, heard.phoneMs), heard);
    feed.status.gapAlarmId = id;
  }
  if (heardMs !== null && silenceDueMs(feed, timing) <= Date.now()) {
    const firstId = alarmId(patientId, 'phone_silent', String(heardMs));
    const since = { serverMs: heardMs, simulated: patch?.simulated };
    const id = await raise(feed, 'phone_silent', firstId, since);
    feed.status = { ...feed.status, silenceAlarmId: id, alertedAtMs: Date.now() };
  }
  setNextCheck(feed, timing);
}

/** Alerts the caregivers of each patient whose sensor or phone has gone silent (A8). */
export async function raiseSilences(runtime: Runtime): Promise<void> {
  const due = await runtime.db
    .select({ userId: feeds.userId })
    .from(feeds)
    .where(lte(feeds.silentAtMs, Date.now()))
    .orderBy(feeds.silentAtMs)
    .limit(PATIENTS_PER_SWEEP);
  for (const { userId } of due) {
    await changeFeed(runtime, userId, (feed) => checkSilence(runtime, feed)).catch(
      (err: unknown) => {
        runtime.log.error({ err }, 'The watchdog failed for one patient');
      },
    );
  }
}
