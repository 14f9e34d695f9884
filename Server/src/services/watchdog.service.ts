import { randomUUID } from 'node:crypto';
import { ALARM_LEVELS, alarmId, LIMITS, toIso, type AlarmData } from '@companion/core';
import { eq, gt, lte, or } from 'drizzle-orm';
import { heldMs, serverMs } from '../config/clock.config';
import type { Timing } from '../config/timing.config';
import { isOwnerGone } from '../middleware/errors';
import { feeds, signIns } from '../schemas/tables.schema';
import type { Runtime } from '../types/app.types';
import { changeFeed, type Feed } from './feed.service';

const PATIENTS_PER_SWEEP = 500;

const CODE = 'phone_silent';
const MESSAGE = 'Their phone has not been heard for 20 minutes, so its alarms cannot reach you.';

const silenceMs = ({ gapMs, graceMs }: Timing): number => gapMs + graceMs;

function putAlarm(feed: Feed, id: string, data: AlarmData, sinceMs: number): void {
  const updatedAt = toIso(Date.now());
  feed.put({ type: 'alarm', id, updatedAt, deleted: false, data }, { byServer: true, sinceMs });
}

export async function endSilence(feed: Feed): Promise<void> {
  const { silenceAlarmIds: ids = [] } = feed.state;
  delete feed.state.silenceAlarmIds;
  await feed.load(ids);
  for (const id of ids) {
    const held = feed.getAlarm(id);
    if (!held?.byServer) continue;
    const sinceMs = held.sinceMs ?? serverMs();
    const { data } = held.record;
    const endedAt = toIso(Date.parse(data.raisedAt) + heldMs(sinceMs));
    putAlarm(feed, id, { ...data, endedAt }, sinceMs);
  }
}

export function noteHeard(feed: Feed, timing: Timing): Promise<void> {
  feed.silentAtMs = feed.state.devices ? serverMs() + silenceMs(timing) : null;
  return endSilence(feed);
}

/** Decides anew whether it is due, since the phone or another server may have come first. */
async function checkSilence({ db, timing }: Runtime, feed: Feed): Promise<void> {
  const { patientId, state, silentAtMs } = feed;
  const nowMs = serverMs();
  if (silentAtMs === null) return;
  feed.silentAtMs = silentAtMs > nowMs ? Math.min(silentAtMs, nowMs + silenceMs(timing)) : null;
  const simulated = state.devices === 'simulated' || undefined;
  if (feed.silentAtMs !== null || (simulated && state.real)) return;
  // Caregivers are told of a sign-out instead.
  const { dosingSignInId: signInId } = state;
  if (signInId && (await db.$count(signIns, eq(signIns.id, signInId))) === 0) return;

  const id = alarmId(patientId, CODE, randomUUID());
  const text = { level: ALARM_LEVELS[CODE], code: CODE, message: MESSAGE };
  const dateMs = Date.now();
  const heardAtMs = silentAtMs - silenceMs(timing);
  const times = { raisedAt: toIso(dateMs), sinceAt: toIso(dateMs - heldMs(heardAtMs)) };
  putAlarm(feed, id, { ...text, ...times, seenBy: [], simulated }, nowMs);
  state.silenceAlarmIds = [id];
}

/** Alerts the caregivers of each patient whose dosing phone has gone silent (A8). */
export async function raiseSilences(runtime: Runtime): Promise<void> {
  // A deadline beyond this is brought forward: the server has restarted at an earlier date.
  const latestMs = serverMs() + silenceMs(runtime.timing) + LIMITS.clockToleranceMs;
  const due = await runtime.db
    .select({ userId: feeds.userId })
    .from(feeds)
    .where(or(lte(feeds.silentAtMs, serverMs()), gt(feeds.silentAtMs, latestMs)))
    .orderBy(feeds.silentAtMs)
    .limit(PATIENTS_PER_SWEEP);
  for (const { userId } of due) {
    await changeFeed(runtime, userId, (feed) => checkSilence(runtime, feed)).catch(
      (err: unknown) => {
        if (!isOwnerGone(err)) runtime.log.error({ err }, 'The watchdog failed for one patient');
      },
    );
  }
}
