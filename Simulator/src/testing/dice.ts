import type { Random } from '@companion/core';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded randomness, which also serves as the engine's `Random` port. */
export interface Dice extends Random {
  /** Both ends included. */
  int(min: number, max: number): number;
  chance(percent: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

export function createDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start with nearly the same numbers.
  generator.jump();
  const int = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    int,
    chance: (percent) => int(0, 99) < percent,
    pick: <T>(choices: readonly T[]) => choices[int(0, choices.length - 1)] as T,
    bytes: (length) => new Uint8Array(length).map(() => int(0, 255)),
  };
}
