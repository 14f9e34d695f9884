import * as z from 'zod';
import { MINUTE_MS } from '../model';
import { GLUCOSE_ALARMS, GLUCOSE_CODES, type GlucoseCode } from './glucose-rules';

const QUIET_MS = { low: 15 * MINUTE_MS, high: 30 * MINUTE_MS };
const RECOVERED_MGDL = { low: 80, high: 240 };
const FURTHER_FALL_MGDL = 10;

/** A stretch in which one person's new records of one glucose code make no sound. */
export const quietSchema = z.object({
  userId: z.string(),
  code: z.enum(GLUCOSE_CODES),
  startedMs: z.number(),
  fromMgdl: z.number(),
});
export type Quiet = z.infer<typeof quietSchema>;

export function quietEndsAtMs({ code, startedMs }: Quiet): number {
  return startedMs + QUIET_MS[GLUCOSE_ALARMS[code].side];
}

/** One that starts in the future shows a clock set back while the app was closed, so it is over. */
export function isRunning(quiet: Quiet, nowMs: number): boolean {
  return quiet.startedMs <= nowMs && nowMs < quietEndsAtMs(quiet);
}

export function hasRecovered(code: GlucoseCode, valueMgdl: number): boolean {
  return GLUCOSE_ALARMS[code].side === 'low'
    ? valueMgdl >= RECOVERED_MGDL.low
    : valueMgdl <= RECOVERED_MGDL.high;
}

export function endsEarly({ code, fromMgdl }: Quiet, valueMgdl: number): boolean {
  const fell = GLUCOSE_ALARMS[code].side === 'low' && valueMgdl <= fromMgdl - FURTHER_FALL_MGDL;
  return fell || hasRecovered(code, valueMgdl);
}
