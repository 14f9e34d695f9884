import { ageStatus, isNewerClaim, isWatched, type PhoneReport, type Status } from '@companion/core';
import { sql } from 'drizzle-orm';
import { heldMs, serverMs } from '../config/clock.config';
import type { Timing } from '../config/timing.config';
import type { Published } from '../types/feed.types';
import type { Feed } from './feed.service';
import { endSilence, noteHeard } from './watchdog.service';

/** Two servers' clocks may differ by this much, and still be in step. */
const CLOCK_SPREAD_MS = 5000;

/** Keeps the newest claim (D15). Only the phone that made it is heard, and publishes (A8, A10). */
export async function takeReport(
  feed: Feed,
  report: PhoneReport | undefined,
  { signInId, arrivedMs, timing }: { signInId: string; arrivedMs: number; timing: Timing },
): Promise<void> {
  const { state } = feed;
  if (report?.claim && isNewerClaim(report.claim, state.claim)) {
    state.claim = report.claim;
    delete state.dosingSignInId;
    delete state.statusOrder;
  }
  // A silence from before the account had a dosing phone ends with any upload.
  if (!state.claim) return endSilence(feed);
  if (report?.installationId !== state.claim.installationId) return;

  state.dosingSignInId = signInId;
  const { status, order } = report;
  const last = state.statusOrder;
  const isOvertaken = order && order.run === last?.run && order.number < last.number;
  if (status && !isOvertaken) {
    state.statusOrder = order;
    feed.published = { status, atMs: arrivedMs };
    const kind = status.simulated ? 'simulated' : 'real';
    state.devices = isWatched(status) ? kind : undefined;
  }
  await noteHeard(feed, timing);
}

/** For a query on `feeds`. A simulated status counts for nothing once the account is real (S9). */
export const PUBLISHED = sql`case
  when feeds.state ? 'real' and published->'status'->>'simulated' = 'true' then null
  else published end`;

/** The status with the time added for which the server has held it. */
export function statusNow(published: Published | null | undefined): Status | undefined {
  if (!published) return undefined;
  const { status, atMs } = published;
  const wasClockSetBack = atMs > serverMs() + CLOCK_SPREAD_MS;
  return ageStatus(wasClockSetBack ? { ...status, ageUnsure: true } : status, heldMs(atMs));
}
