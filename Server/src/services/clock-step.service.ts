import { MINUTE_MS } from '@companion/core';
import { sql } from 'drizzle-orm';
import type { Runtime } from '../types/app.types';

/**
 * Deadlines are stored as dates, since they outlive the process and several servers share them.
 * Gives the function that moves them along if this machine's date has been set since its last call.
 */
export function followClockSteps({ db, timing }: Runtime): () => Promise<void> {
  const readZeroMs = (): number => Math.round(Date.now() - performance.now());
  let zeroMs = readZeroMs();
  return async () => {
    const stepMs = readZeroMs() - zeroMs;
    if (Math.abs(stepMs) >= MINUTE_MS) {
      const beforeMs = Date.now() - stepMs;
      // A status is never made younger, since a machine that slept also sees its date go forward.
      await db.execute(sql`
        with paused as (
          update shares set paused_until_ms = paused_until_ms + ${stepMs}
          where paused_until_ms is not null
        )
        update feeds set
          published = jsonb_set(published::jsonb, '{atMs}',
            to_jsonb((published->>'atMs')::bigint + ${Math.min(0, stepMs)}))::json,
          silent_at_ms = case when abs(silent_at_ms - ${beforeMs}) <= ${timing.gapMs + timing.graceMs}
            then silent_at_ms + ${stepMs} else silent_at_ms end,
          version = version + 1`);
    }
    zeroMs += stepMs;
  };
}
