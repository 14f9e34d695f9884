import { DAY_MS, HOUR_MS } from '@companion/core';
import { and, inArray, lt, sql } from 'drizzle-orm';
import { repeat } from '../config/timing.config';
import {
  attempts,
  earlierMarks,
  endedShares,
  presence,
  receipts,
  signIns,
} from '../schemas/tables.schema';
import type { Runtime } from '../types/app.types';
import { continueRemovals } from './own-account.service';
import { endLapsedPauses } from './pause.service';
import { dropLapsedPresence } from './presence.service';
import { RELAY_WINDOW } from './relay.service';
import { endSignIns, SIGN_IN_IDLE_MS } from './sign-in.service';
import type { Stream } from './stream.service';
import { raiseSilences } from './watchdog.service';

/** A phone that has missed changes for longer than this uploads its records again, to be safe. */
const MARKS_KEPT = sql`interval '30 days'`;
const ENDINGS_KEPT = sql`interval '180 days'`;

async function tidy(runtime: Runtime): Promise<void> {
  const { db } = runtime;
  const nowMs = Date.now();
  // A caregiver's phone may hold one socket for months and never refresh a token. That is use too.
  const connected = inArray(signIns.id, db.select({ id: presence.signInId }).from(presence));
  await db
    .update(signIns)
    .set({ expiresAt: new Date(nowMs + SIGN_IN_IDLE_MS) })
    .where(and(connected, lt(signIns.expiresAt, new Date(nowMs + SIGN_IN_IDLE_MS - DAY_MS))));
  await runtime.transaction((tx) => endSignIns(tx, lt(signIns.expiresAt, sql`now()`), 'disuse'));
  await db.delete(attempts).where(lt(attempts.expire, nowMs));
  await db.delete(receipts).where(lt(receipts.createdAt, sql`now() - ${RELAY_WINDOW}`));
  await db.delete(earlierMarks).where(lt(earlierMarks.replacedAt, sql`now() - ${MARKS_KEPT}`));
  await db.delete(endedShares).where(lt(endedShares.endedAt, sql`now() - ${ENDINGS_KEPT}`));
}

/** Runs the server's recurring jobs. Returns the function that stops them and waits for them. */
export function startUpkeep(runtime: Runtime, stream: Stream): () => Promise<void> {
  const { timing, log } = runtime;
  const report = (err: unknown): void => log.error({ err }, 'A recurring job failed');
  let answeringSinceMs = performance.now();

  async function sweep(): Promise<void> {
    try {
      await dropLapsedPresence(runtime.db);
    } catch (error) {
      answeringSinceMs = performance.now();
      throw error;
    }
    // While this server or its database was down no phone could be heard, so phones get time.
    if (performance.now() - answeringSinceMs >= timing.graceMs) await raiseSilences(runtime);
    await endLapsedPauses(runtime.db);
    await continueRemovals(runtime.db);
  }

  const stops = [
    repeat(() => stream.beat().catch(report), timing.heartbeatMs),
    repeat(() => sweep().catch(report), timing.sweepMs),
    repeat(() => tidy(runtime).catch(report), HOUR_MS, timing.presenceMs),
  ];
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
