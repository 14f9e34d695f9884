import * as z from 'zod';
import { stampSchema, type Ages } from '../../model';

/** A moment that lies `lengthMs` after a stamp. */
export const countdownSchema = z.object({ from: stampSchema, lengthMs: z.number() });
export type Countdown = z.infer<typeof countdownSchema>;

/** Negative once the moment may have passed. */
export function timeLeftMs(ages: Ages, { from, lengthMs }: Countdown): number {
  return lengthMs - ages.of(from).mostMs;
}
