import type { Clock } from './clock';
import { MINUTE_MS } from './durations';

export type Zone = Pick<Clock, 'utcOffsetMin'>;

/** What a clock in that zone shows at `atMs`, counted as if it were UTC. */
export function toLocalMs(zone: Zone, atMs: number): number {
  return atMs + zone.utcOffsetMin(atMs) * MINUTE_MS;
}
