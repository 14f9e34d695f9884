import { SECOND_MS, type Clock, type Random } from '@companion/core';
import type { RadioFaults, FrameFault, RadioCounts } from './types';

/** What an undisturbed frame takes. It is constant, so such frames keep their order. */
export const FRAME_MS = 10;
const LATEST_MS = 20 * SECOND_MS;
/** Long enough for the next frame, or the next exchange, to overtake. */
const OVERTAKEN_MS = 300;

/** No faults. */
export const CLEAR_AIR: RadioFaults = {
  outOfRange: false,
  late: false,
  repeated: false,
  reordered: false,
  damaged: false,
};

/** Takes one frame across, and hands over whatever arrives. */
export type Transmit = (bytes: Uint8Array, arrive: (bytes: Uint8Array) => void) => void;

interface TransmitterOptions {
  clock: Clock;
  random: Random;
  counts: RadioCounts;
  faults: () => RadioFaults | undefined;
  faultPercent: () => number;
}

export function createTransmitter({
  clock,
  random,
  counts,
  faults,
  faultPercent,
}: TransmitterOptions): Transmit {
  function below(limit: number): number {
    const [high = 0, low = 0] = random.bytes(2);
    return Math.floor(((high * 256 + low) / 65536) * limit);
  }

  function hits(fault: FrameFault): boolean {
    if (!faults()?.[fault] || below(100) >= faultPercent()) return false;
    counts.faults[fault] += 1;
    return true;
  }

  function damage(frame: Uint8Array): Uint8Array {
    const at = below(frame.length);
    if (below(4) === 0) return frame.slice(0, at);
    return frame.map((byte, index) => (index === at ? byte ^ (1 << below(8)) : byte));
  }

  return (bytes, arrive) => {
    const frame = hits('damaged') ? damage(bytes) : bytes.slice();
    let delayMs = FRAME_MS;
    if (hits('late')) delayMs += 1 + below(LATEST_MS);
    if (hits('reordered')) delayMs += 1 + below(OVERTAKEN_MS);
    clock.after(delayMs, () => arrive(frame));
    if (hits('repeated')) {
      // Half of the copies follow at once, and half turn up when the exchange is long over.
      const echoMs = below(2) === 0 ? 0 : below(LATEST_MS);
      clock.after(delayMs + echoMs, () => arrive(frame.slice()));
    }
  };
}
