import type { Clock } from '../../model';
import type { Age, Journal } from './journal';

/**
 * Ages the journal's boluses by time that the monotonic clock, a patch or the server proves. The
 * wall clock plays no part, so setting it cannot make active insulin vanish.
 */
export interface Ages {
  /** Brings every age up to now. */
  tick(): void;
  /** An age of `ms` as of now. */
  start(ms: number, origins?: Age['origins']): Age;
  /** An outside clock showed `readingMs`: at most `sinceMs` ago, where that is known. */
  witness(source: string, readingMs: number, sinceMs?: number): void;
}

export function trackAges(clock: Clock, journal: Journal): Ages {
  let tickedAtMs = clock.monotonicMs();

  function all(): Age[] {
    const ages = journal.boluses.map((entry) => entry.age);
    return journal.doubt ? [...ages, journal.doubt.age] : ages;
  }

  function tick(): void {
    const nowMs = clock.monotonicMs();
    for (const age of all()) age.ms += nowMs - tickedAtMs;
    tickedAtMs = nowMs;
  }

  return {
    tick,
    start(ms, origins = {}) {
      tick();
      return { ms, origins };
    },
    witness(source, readingMs, sinceMs) {
      tick();
      for (const age of all()) {
        const originMs = age.origins[source];
        if (originMs !== undefined) age.ms = Math.max(age.ms, readingMs - originMs);
        else if (sinceMs !== undefined) age.origins[source] = readingMs + sinceMs - age.ms;
      }
    },
  };
}
