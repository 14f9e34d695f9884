import type { Dice } from '../testing';

/** Ways to make something, each as likely as its weight. */
export type Choices<T> = readonly [weight: number, make: (dice: Dice) => T][];

export function choose<T>(dice: Dice, choices: Choices<T>): T {
  let left = dice.int(
    1,
    choices.reduce((sum, [weight]) => sum + weight, 0),
  );
  for (const [weight, make] of choices) {
    left -= weight;
    if (left <= 0) return make(dice);
  }
  throw new Error('There is nothing to choose from.');
}

export function maybe<T>(dice: Dice, percent: number, ...steps: T[]): T[] {
  return dice.chance(percent) ? steps : [];
}
