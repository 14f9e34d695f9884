import { DAY_MS, type Clock } from '../../model';
import { localDay, localDayStartMs } from './local-days';

/** The times from `fromMs` up to, but without, `toMs`. */
export interface Span {
  fromMs: number;
  toMs: number;
}

/** `days` takes any moment of the first and of the last local day, and includes both days. */
export type Period = { kind: '24h' } | { kind: 'days'; firstMs: number; lastMs: number };

export function periodSpan(clock: Clock, period: Period): Span {
  if (period.kind === '24h') {
    // One past now, so that an entry saved this very millisecond is inside.
    const toMs = clock.wallMs() + 1;
    return { fromMs: toMs - DAY_MS, toMs };
  }
  const days = [localDay(clock, period.firstMs), localDay(clock, period.lastMs)];
  return {
    fromMs: localDayStartMs(clock, Math.min(...days)),
    toMs: localDayStartMs(clock, Math.max(...days) + 1),
  };
}

export function isInSpan(atMs: number, span: Span): boolean {
  return atMs >= span.fromMs && atMs < span.toMs;
}

export function overlapMs(one: Span, other: Span): number {
  return Math.max(0, Math.min(one.toMs, other.toMs) - Math.max(one.fromMs, other.fromMs));
}
