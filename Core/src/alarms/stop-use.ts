import * as z from 'zod';
import { MINUTE_MS } from '../model';
import { warningSide, type Sample } from './glucose-rules';
import type { StopUseNotice } from './types';

export const STOP_USE_WINDOW_MS = 60 * MINUTE_MS;
const WARNINGS_TO_STOP = 3;

export const standingStopSchema = z.object({
  side: z.enum(['low', 'high']),
  raisedAt: z.string(),
  lastWarningMs: z.number(),
});
export type StandingStop = z.infer<typeof standingStopSchema>;

/** The first moment at which more than the window has passed without a warning on its side. */
export function lapsesAtMs(stop: StandingStop): number {
  return stop.lastWarningMs + STOP_USE_WINDOW_MS + 1;
}

/**
 * The notices that stand after a new warning. `recent` is oldest first and includes it. Any three
 * warnings count, whatever came between, and the newest one decides the side.
 */
export function afterWarning(
  standing: readonly StandingStop[],
  recent: readonly Sample[],
  raisedAt: string,
): StandingStop[] {
  const warnings = recent.filter((sample) => warningSide(sample.valueMgdl));
  const newest = warnings.at(-1);
  const side = newest && warningSide(newest.valueMgdl);
  if (!newest || !side) return [...standing];
  const others = standing.filter((stop) => stop.side !== side);
  const own = standing.find((stop) => stop.side === side && newest.atMs < lapsesAtMs(stop));
  if (own) return [...others, { ...own, lastWarningMs: newest.atMs }];
  const inWindow = warnings.filter((sample) => newest.atMs - sample.atMs <= STOP_USE_WINDOW_MS);
  if (inWindow.length < WARNINGS_TO_STOP) return others;
  return [...others, { side, raisedAt, lastWarningMs: newest.atMs }];
}

export function stopUseNotice({ side, raisedAt }: StandingStop): StopUseNotice {
  return {
    patientId: '',
    brief: false,
    offers: { cancelBolus: side === 'low', stopBasal: side === 'low' },
    side,
    raisedAt,
    title: `Severe ${side} glucose persists`,
    body:
      'Three glucose warnings came within 60 minutes. Stop using insulin delivery at once if ' +
      'severe low or high glucose persists. Contact a health professional now.',
  };
}
