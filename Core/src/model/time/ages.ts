import * as z from 'zod';
import type { Clock } from './clock';
import { MINUTE_MS } from './durations';

/** Of a stamp from before this many restarts, only the date is of use. */
const BOOTS_KEPT = 12;

/** A past moment that can be stored. Only `Ages` reads it. */
export const stampSchema = z.object({
  bootId: z.string(),
  bootMs: z.number(),
  wallMs: z.number(),
  /** The moment may be this much earlier. */
  unsureMs: z.number().optional(),
});
export type Stamp = z.infer<typeof stampSchema>;

/** Insulin decays by the least. Readings expire, and alarms fall due, by the most (T1). */
export interface Age {
  leastMs: number;
  mostMs: number;
  /** False if the phone may have restarted since. Even `mostMs` can then be too small (T2). */
  isSure: boolean;
}

export interface Ages {
  stamp(agoMs?: number): Stamp;
  /** For a moment of which only its date is known, and that `provedMs` has passed since. */
  stampByDate(dateMs: number, provedMs?: number): Stamp;
  of(stamp: Stamp): Age;
}

/** A stretch of time in which the phone surely did not restart. */
const bootSchema = z.object({
  id: z.string(),
  /** Both clocks, when the app last noted them. */
  bootMs: z.number(),
  wallMs: z.number(),
});

export const bootLogSchema = z.object({
  current: bootSchema,
  /** Each with the least and the most that its uptime would be ahead of the current one. */
  earlier: z.array(bootSchema.extend({ leastMs: z.number(), mostMs: z.number() })),
});
type BootLog = z.infer<typeof bootLogSchema>;
type BothClocks = Pick<Stamp, 'bootMs' | 'wallMs'>;

function dateMovedMs(from: BothClocks, to: BothClocks): number {
  return Math.abs(to.wallMs - from.wallMs - (to.bootMs - from.bootMs));
}

function atLaunch(log: BootLog | undefined, now: BothClocks): BootLog {
  const current = { id: [now.wallMs, now.bootMs].map((ms) => ms.toString(36)).join('-'), ...now };
  if (!log) return { current, earlier: [] };
  const last = log.current;
  const risenMs = now.bootMs - last.bootMs;
  // If the date stood still while the phone was off, a restart moves it by only the old uptime.
  const toleranceMs = Math.min(MINUTE_MS, last.bootMs / 2);
  if (risenMs >= 0 && dateMovedMs(last, now) <= toleranceMs) return log;

  // A restart has taken at least the new uptime. Without one, the uptime's rise is the whole time.
  const leastMs = risenMs < 0 ? now.bootMs : risenMs;
  const mostMs = Math.max(leastMs, now.wallMs - last.wallMs);
  const earlier = [...log.earlier, { ...last, leastMs: 0, mostMs: 0 }].map((boot) => ({
    ...boot,
    leastMs: boot.leastMs + leastMs - risenMs,
    mostMs: boot.mostMs + mostMs - risenMs,
  }));
  return { current, earlier: earlier.slice(-BOOTS_KEPT) };
}

/** The one place that says how old something is (T1, T2). */
export function openAges(
  clock: Clock,
  slot: { read(): BootLog | undefined; tryWrite(log: BootLog): boolean },
): Ages {
  const readClocks = (): BothClocks => ({ bootMs: clock.bootMs(), wallMs: clock.wallMs() });
  const launch = readClocks();
  const { current, earlier } = atLaunch(slot.read(), launch);
  const bootId = current.id;
  let noted: BothClocks | undefined;
  let isNoteStored = false;

  /** The next launch can count only the time up to the last note. */
  function now(): BothClocks {
    const read = readClocks();
    if (!noted || read.bootMs - noted.bootMs + dateMovedMs(noted, read) >= MINUTE_MS) {
      noted = read;
      isNoteStored = slot.tryWrite({ current: { id: bootId, ...read }, earlier });
    }
    return read;
  }

  function stamp(agoMs = 0): Stamp {
    // A stamp may be stored next, and the next launch reads it by the note.
    if (!isNoteStored) noted = undefined;
    const { bootMs, wallMs } = now();
    return { bootId, bootMs: bootMs - agoMs, wallMs: wallMs - agoMs };
  }

  now();
  return {
    stamp,

    stampByDate(dateMs, provedMs = 0) {
      const latest = stamp(provedMs);
      return { ...latest, unsureMs: Math.max(0, latest.wallMs - dateMs) };
    },

    of({ bootId: id, bootMs, wallMs, unsureMs }) {
      const uptimeMs = now().bootMs;
      const age = (leastMs: number, mostMs = leastMs): Age => ({
        leastMs,
        mostMs: Math.max(leastMs, mostMs) + (unsureMs ?? 0),
        isSure: id === bootId && unsureMs === undefined,
      });
      if (id === bootId) return age(uptimeMs - bootMs);

      const boot = earlier.find((one) => one.id === id);
      const runMs = uptimeMs - launch.bootMs;
      return boot
        ? age(Math.max(runMs, uptimeMs + boot.leastMs - bootMs), uptimeMs + boot.mostMs - bootMs)
        : age(runMs, runMs + launch.wallMs - wallMs);
    },
  };
}
