import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core';
import type { Dice } from '../testing';

export const PATCH_FAULTS = [
  'neverAcknowledges',
  'silent',
  'dropsReplies',
  'ignoresCancel',
] as const;
const AIR_FAULTS = ['late', 'repeated', 'reordered', 'damaged', 'outOfRange'] as const;

/** One thing that the patient does, or that goes wrong. A story is a list of them. */
export type Step =
  | { do: 'wait'; ms: number }
  | { do: 'bolus'; pulses: number; carbsG: number; taps: number; retry: boolean }
  | { do: 'review'; pulses: number }
  | { do: 'sendReviewed' | 'cancel' | 'cancelTemp' | 'wake' | 'replacePatch' }
  | { do: 'tempBasal'; percent: number; durationMin: number }
  | { do: 'program'; ratesUph: number[] }
  | { do: 'actionHours'; hours: number }
  | { do: 'patchFault'; fault: (typeof PATCH_FAULTS)[number] }
  | { do: 'airFault'; fault: (typeof AIR_FAULTS)[number] }
  | { do: 'occlusion' | 'secondPatch' | 'smallFrames' | 'heal' }
  | { do: 'empty'; leavePulses: number }
  | { do: 'expiry'; inMs: number }
  | { do: 'kill'; downMs: number }
  | { do: 'killAtWrite' | 'killAtFrame'; after: number }
  | { do: 'storageFails'; after: number; writes: number }
  | { do: 'clockJump'; ms: number; utcOffsetMin: number };

function wait(dice: Dice): Step {
  const longestMs = dice.pick([
    30,
    300,
    3 * SECOND_MS,
    12 * SECOND_MS,
    12 * SECOND_MS,
    40 * SECOND_MS,
  ]);
  return { do: 'wait', ms: dice.int(0, dice.chance(3) ? 40 * MINUTE_MS : longestMs) };
}

function bolus(dice: Dice): Step {
  return {
    do: 'bolus',
    pulses: dice.int(1, dice.chance(10) ? 30 : 6),
    carbsG: dice.pick([0, 5, 40]),
    taps: dice.pick([1, 1, 2, 3]),
    retry: dice.chance(30),
  };
}

type Choices = [weight: number, make: (dice: Dice) => Step][];

const ACTIONS: Choices = [
  [32, bolus],
  [2, (dice) => ({ do: 'review', pulses: dice.int(1, 6) })],
  [3, () => ({ do: 'sendReviewed' })],
  [
    4,
    (dice) => ({
      do: 'tempBasal',
      percent: dice.pick([0, 0, 50, 150, 200]),
      durationMin: dice.pick([30, 60]),
    }),
  ],
  [3, (dice) => ({ do: 'program', ratesUph: [dice.int(0, 70) / 20, dice.int(0, 40) / 20] })],
  [1, (dice) => ({ do: 'actionHours', hours: dice.int(2, 8) })],
];

/** What a patient does when something seems wrong. */
const REACTIONS: Choices = [
  [6, bolus],
  [5, () => ({ do: 'cancel' })],
  [1, () => ({ do: 'cancelTemp' })],
  [2, () => ({ do: 'tempBasal', percent: 0, durationMin: 30 })],
  [2, () => ({ do: 'wake' })],
  [3, () => ({ do: 'replacePatch' })],
];

const FAULTS: Choices = [
  [10, (dice) => ({ do: 'patchFault', fault: dice.pick(PATCH_FAULTS) })],
  [14, (dice) => ({ do: 'airFault', fault: dice.pick(AIR_FAULTS) })],
  [1, () => ({ do: 'occlusion' })],
  [2, (dice) => ({ do: 'empty', leavePulses: dice.int(0, 6) })],
  [1, (dice) => ({ do: 'expiry', inMs: dice.int(0, 15 * SECOND_MS) })],
  [2, () => ({ do: 'secondPatch' })],
  [2, () => ({ do: 'smallFrames' })],
  [3, (dice) => ({ do: 'kill', downMs: dice.pick([0, 2 * SECOND_MS, MINUTE_MS, HOUR_MS]) })],
  [7, (dice) => ({ do: 'killAtWrite', after: dice.int(0, 24) })],
  [5, (dice) => ({ do: 'killAtFrame', after: dice.int(0, 6) })],
  [5, (dice) => ({ do: 'storageFails', after: dice.int(0, 10), writes: dice.pick([2, 6, 1000]) })],
  [
    4,
    (dice) => ({
      do: 'clockJump',
      ms: dice.pick([-1, 1]) * dice.pick([20 * SECOND_MS, HOUR_MS, 5 * HOUR_MS, 72 * HOUR_MS]),
      utcOffsetMin: dice.pick([0, 0, 60, -300]),
    }),
  ],
];

function choose(dice: Dice, choices: Choices): Step {
  return dice.pick(choices.flatMap(([weight, make]) => Array<typeof make>(weight).fill(make)))(
    dice,
  );
}

/** Faults matter most just before a command and while it is under way, so that is where they fall. */
function makeScene(dice: Dice): Step[] {
  const maybe = (percent: number, ...steps: Step[]): Step[] => (dice.chance(percent) ? steps : []);
  return [
    ...maybe(75, choose(dice, FAULTS)),
    ...maybe(35, choose(dice, FAULTS)),
    choose(dice, ACTIONS),
    ...maybe(75, wait(dice)),
    ...maybe(45, choose(dice, FAULTS)),
    ...maybe(55, choose(dice, REACTIONS)),
    wait(dice),
    ...maybe(60, { do: 'heal' }, { do: 'wake' }, wait(dice)),
  ];
}

export function makeStory(dice: Dice): Step[] {
  return Array.from({ length: dice.pick([1, 2, 3, 3]) }).flatMap(() => makeScene(dice));
}

export function tellStep({ do: what, ...details }: Step): string {
  return [what, ...Object.entries(details).map(([name, value]) => `${name}=${String(value)}`)].join(
    ' ',
  );
}
