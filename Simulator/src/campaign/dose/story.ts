import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core';
import type { Dice } from '../../testing';
import { choose, maybe, type Choices } from '../choices';

export const PATCH_FAULTS = [
  'neverAcknowledges',
  'silent',
  'dropsReplies',
  'ignoresCancel',
] as const;
const FRAME_FAULTS = ['late', 'repeated', 'reordered', 'damaged', 'outOfRange'] as const;

/** What the patient types. With `useFilled` they keep the dose that is filled in, if one is. */
export interface BolusEntry {
  pulses: number;
  carbsG: number;
  useFilled: boolean;
}

/** How the patient confirms. */
export interface Taps {
  taps: number;
  confirmations: 1 | 2;
  unlocks: boolean;
}

export type Action =
  | ({ do: 'bolus'; retry: boolean } & BolusEntry & Taps)
  | ({ do: 'review' } & BolusEntry)
  | ({ do: 'sendReviewed' } & Taps)
  | { do: 'cancel' | 'cancelTemp' | 'openApp' | 'replacePatch' | 'answerDoseAge' | 'switchPhone' }
  | { do: 'tempBasal'; percent: number; durationMin: number }
  | { do: 'program'; ratesUph: number[] }
  | { do: 'setting'; field: 'actionHours' | 'maxBolus'; value: number }
  | { do: 'injection'; doseU: number; agoMin: number; onOtherPhone: boolean };

export type Fault =
  | { do: 'patchFault'; fault: (typeof PATCH_FAULTS)[number] }
  | { do: 'frameFault'; fault: (typeof FRAME_FAULTS)[number] }
  /** Holds the next frame to the patch. Those after it wait behind it, or overtake it. */
  | { do: 'holdFrame'; ms: number; overtaken: boolean }
  | { do: 'occlusion' | 'secondPatch' | 'smallFrames' | 'heal' }
  | { do: 'empty'; leavePulses: number }
  | { do: 'expiry'; inMs: number }
  | { do: 'kill'; downMs: number }
  | { do: 'sleep'; ms: number; linkDrops: boolean }
  | { do: 'killAtWrite' | 'killAtFrame'; after: number }
  | { do: 'storageFails'; after: number; writes: number }
  /** `slot` and `place` choose among what is stored at that moment. */
  | { do: 'damagedSlot'; ofPump: boolean; slot: number; place: number; cutShort: boolean }
  | { do: 'clockJump'; ms: number; utcOffsetMin: number }
  | { do: 'network'; online: boolean };

export type Step = Action | Fault | { do: 'wait'; ms: number };

const waitFor = (ms: number): Step => ({ do: 'wait', ms });

function wait(dice: Dice): Step {
  const longestMs = dice.pick([
    30,
    300,
    3 * SECOND_MS,
    12 * SECOND_MS,
    12 * SECOND_MS,
    40 * SECOND_MS,
  ]);
  return waitFor(dice.int(0, dice.chance(1) ? 40 * MINUTE_MS : longestMs));
}

/** Doses are small because each pulse takes a report and a save to play. */
function entry(dice: Dice): BolusEntry {
  const useFilled = dice.chance(30);
  const carbsG = useFilled ? dice.int(1, 4) : dice.pick([0, 5, 40]);
  return { pulses: dice.int(1, dice.chance(5) ? 30 : 5), carbsG, useFilled };
}

function taps(dice: Dice): Taps {
  return {
    taps: dice.pick([1, 1, 2, 3]),
    confirmations: dice.chance(12) ? 1 : 2,
    unlocks: !dice.chance(5),
  };
}

const bolus = (dice: Dice): Step => ({
  do: 'bolus',
  ...entry(dice),
  ...taps(dice),
  retry: dice.chance(30),
});

/** A bolus that the patient does nothing to hinder. */
export function plainBolus(pulses: number): Step {
  return {
    do: 'bolus',
    pulses,
    carbsG: 0,
    useFilled: false,
    taps: 1,
    confirmations: 2,
    unlocks: true,
    retry: false,
  };
}

const SUSPEND: Step = { do: 'tempBasal', percent: 0, durationMin: 30 };
const OUT_OF_RANGE: Step = { do: 'frameFault', fault: 'outOfRange' };
const HEAL: Step[] = [{ do: 'heal' }, { do: 'openApp' }];

function injection(dice: Dice): Step {
  const agoMin = dice.pick([0, 0, 30, 150]);
  return { do: 'injection', doseU: dice.int(1, 12) / 2, agoMin, onOtherPhone: dice.chance(25) };
}

function clockJump(dice: Dice): Step {
  const ms = dice.pick([-1, 1]) * dice.pick([20 * SECOND_MS, HOUR_MS, 5 * HOUR_MS, 72 * HOUR_MS]);
  return { do: 'clockJump', ms, utcOffsetMin: dice.pick([0, 0, 60, -300]) };
}

function sleep(dice: Dice): Step {
  const ms = dice.int(
    SECOND_MS,
    dice.pick([20 * SECOND_MS, 4 * MINUTE_MS, 4 * MINUTE_MS, HOUR_MS]),
  );
  return { do: 'sleep', ms, linkDrops: dice.chance(25) };
}

function damagedSlot(dice: Dice): Step {
  const [slot, place] = [dice.int(0, 999), dice.int(0, 999)];
  return { do: 'damagedSlot', ofPump: dice.chance(70), slot, place, cutShort: dice.chance(30) };
}

const ACTIONS: Choices<Step> = [
  [32, bolus],
  [
    4,
    (dice) => ({
      do: 'tempBasal',
      percent: dice.pick([0, 0, 50, 150, 200]),
      durationMin: dice.pick([30, 60]),
    }),
  ],
  [3, (dice) => ({ do: 'program', ratesUph: [dice.int(0, 70) / 20, dice.int(0, 40) / 20] })],
  [2, (dice) => ({ do: 'setting', field: 'actionHours', value: dice.int(2, 8) })],
  [2, injection],
];

/** What a patient does when something seems wrong. */
const REACTIONS: Choices<Step> = [
  [6, bolus],
  [5, () => ({ do: 'cancel' })],
  [1, () => ({ do: 'cancelTemp' })],
  [2, () => SUSPEND],
  [2, () => ({ do: 'openApp' })],
  [3, () => ({ do: 'replacePatch' })],
];

const FAULTS: Choices<Step> = [
  [10, (dice) => ({ do: 'patchFault', fault: dice.pick(PATCH_FAULTS) })],
  [14, (dice) => ({ do: 'frameFault', fault: dice.pick(FRAME_FAULTS) })],
  [1, () => ({ do: 'occlusion' })],
  [2, (dice) => ({ do: 'empty', leavePulses: dice.int(0, 6) })],
  [1, (dice) => ({ do: 'expiry', inMs: dice.int(0, 15 * SECOND_MS) })],
  [2, () => ({ do: 'secondPatch' })],
  [2, () => ({ do: 'smallFrames' })],
  [3, (dice) => ({ do: 'kill', downMs: dice.pick([0, 2 * SECOND_MS, MINUTE_MS, HOUR_MS]) })],
  [3, sleep],
  [7, (dice) => ({ do: 'killAtWrite', after: dice.int(0, 24) })],
  [5, (dice) => ({ do: 'killAtFrame', after: dice.int(0, 6) })],
  [5, (dice) => ({ do: 'storageFails', after: dice.int(0, 10), writes: dice.pick([2, 6, 1000]) })],
  [1, damagedSlot],
  [4, clockJump],
  [2, (dice) => ({ do: 'network', online: dice.chance(70) })],
];

/** Faults matter most just before a command and while it is under way, so that is where they fall. */
function faultsAroundCommand(dice: Dice): Step[] {
  return [
    ...maybe(dice, 75, choose(dice, FAULTS)),
    ...maybe(dice, 35, choose(dice, FAULTS)),
    choose(dice, ACTIONS),
    ...maybe(dice, 75, wait(dice)),
    ...maybe(dice, 45, choose(dice, FAULTS)),
    ...maybe(dice, 55, choose(dice, REACTIONS)),
    wait(dice),
  ];
}

// Chance alone seldom reaches the moments at which a guard matters. Each scene below aims at one.

/** The patient tries again in the instant that the first bolus is shown as not delivered. */
function secondDoseWhileUnconfirmed(dice: Dice): Step[] {
  const loss = dice.pick<Step>([
    { do: 'patchFault', fault: 'neverAcknowledges' },
    { do: 'patchFault', fault: 'dropsReplies' },
    { do: 'holdFrame', ms: dice.int(11, 20) * SECOND_MS, overtaken: true },
  ]);
  const first = plainBolus(dice.int(1, 8));
  return [loss, first, waitFor(10 * SECOND_MS + dice.int(0, 15)), bolus(dice), wait(dice)];
}

function secondDoseWhileOpen(dice: Dice): Step[] {
  const gap = waitFor(dice.pick([dice.int(0, 15), dice.int(30, 5 * SECOND_MS)]));
  const first = [plainBolus(dice.int(3, 6)), gap];
  // A review made beforehand gets past the form, and meets the gate's own check.
  const both: Step[] = dice.chance(50)
    ? [...first, bolus(dice)]
    : [
        { do: 'review', pulses: 1, carbsG: 0, useFilled: false },
        ...first,
        { do: 'sendReviewed', ...taps(dice) },
      ];
  return [...both, ...maybe(dice, 80, dice.pick<Step>([{ do: 'cancel' }, SUSPEND]))];
}

/** The same review is confirmed again once its bolus has ended. */
function confirmedAgain(dice: Dice): Step[] {
  const send: Step = { do: 'sendReviewed', ...taps(dice) };
  return [
    { do: 'review', pulses: 1, carbsG: 0, useFilled: false },
    send,
    waitFor(3 * SECOND_MS),
    send,
  ];
}

function heldCommand(dice: Dice): Step[] {
  const ms = dice.int(dice.pick([2, 9, 10, 10]) * SECOND_MS, 15 * SECOND_MS);
  const meanwhile = dice.pick<Step>([
    { do: 'cancel' },
    { do: 'kill', downMs: 0 },
    { do: 'openApp' },
  ]);
  return [
    { do: 'holdFrame', ms, overtaken: dice.chance(50) },
    plainBolus(dice.int(1, 4)),
    ...maybe(dice, 50, waitFor(dice.int(20, 2 * SECOND_MS)), meanwhile),
    waitFor(ms),
  ];
}

/** Hours of basal make more events than one report holds. */
function longHistory(dice: Dice): Step[] {
  return [
    ...maybe(dice, 50, bolus(dice)),
    { do: 'kill', downMs: dice.int(4 * HOUR_MS, 6 * HOUR_MS) },
    waitFor(dice.int(0, 60)),
    dice.chance(50) ? { do: 'replacePatch' } : choose(dice, REACTIONS),
    wait(dice),
  ];
}

function troubleAtSending(dice: Dice): Step[] {
  const trouble = choose<Step>(dice, [
    [5, () => ({ do: 'killAtFrame', after: 0 })],
    [2, () => ({ do: 'killAtWrite', after: dice.int(0, 7) })],
    [4, () => ({ do: 'storageFails', after: dice.pick([0, 0, 2]), writes: dice.pick([1, 1000]) })],
  ]);
  return [trouble, plainBolus(dice.int(1, 4)), wait(dice), ...maybe(dice, 50, bolus(dice))];
}

function removalWithBolusOpen(dice: Dice): Step[] {
  return [
    plainBolus(dice.int(4, 12)),
    waitFor(dice.pick([0, 15, dice.int(30, 4 * SECOND_MS)])),
    ...maybe(dice, 65, OUT_OF_RANGE),
    { do: 'replacePatch' },
    waitFor(12 * SECOND_MS),
    ...maybe(dice, 50, bolus(dice)),
  ];
}

function doseOnWaking(dice: Dice): Step[] {
  const dose = dice.chance(80) ? bolus(dice) : SUSPEND;
  return [sleep(dice), waitFor(dice.pick([0, dice.int(0, 2 * SECOND_MS)])), dose, wait(dice)];
}

/** Insulin is active, and time passes or seems to. */
function activeInsulinOverTime(dice: Dice): Step[] {
  const awayMs = dice.int(5 * MINUTE_MS, 3 * HOUR_MS);
  const away = dice.pick<Step>([
    { do: 'kill', downMs: awayMs },
    { do: 'sleep', ms: awayMs, linkDrops: true },
    { do: 'setting', field: 'actionHours', value: 2 },
  ]);
  return [
    ...(dice.chance(65)
      ? [injection(dice)]
      : [plainBolus(dice.int(2, 6)), waitFor(13 * SECOND_MS)]),
    ...maybe(dice, 30, OUT_OF_RANGE),
    ...maybe(dice, 50, clockJump(dice)),
    away,
    ...maybe<Step>(dice, 40, { do: 'answerDoseAge' }),
    waitFor(SECOND_MS),
  ];
}

function outdatedReview(dice: Dice): Step[] {
  const change = choose<Step>(dice, [
    [3, () => waitFor(dice.int(4.5 * MINUTE_MS, 7 * MINUTE_MS))],
    [1, sleep],
    [3, injection],
    [3, () => ({ do: 'setting', field: 'maxBolus', value: 0.1 })],
  ]);
  return [
    { do: 'review', pulses: dice.int(3, 6), carbsG: dice.int(2, 4), useFilled: true },
    change,
    { do: 'sendReviewed', ...taps(dice) },
    { do: 'setting', field: 'maxBolus', value: 10 },
    wait(dice),
  ];
}

function newPhone(dice: Dice): Step[] {
  return [
    ...maybe<Step>(dice, 40, { do: 'network', online: true }),
    ...maybe(dice, 30, clockJump(dice)),
    dice.chance(50) ? injection(dice) : plainBolus(dice.int(2, 6)),
    wait(dice),
    { do: 'switchPhone' },
    bolus(dice),
  ];
}

function damageDuringBolus(dice: Dice): Step[] {
  const started = [
    plainBolus(dice.int(3, 6)),
    waitFor(dice.pick([5, dice.int(30, 12 * SECOND_MS)])),
  ];
  return [...started, damagedSlot(dice), waitFor(SECOND_MS), choose(dice, REACTIONS)];
}

const SCENES: Choices<Step[]> = [
  [26, faultsAroundCommand],
  [7, secondDoseWhileUnconfirmed],
  [8, secondDoseWhileOpen],
  [3, confirmedAgain],
  [8, heldCommand],
  [5, longHistory],
  [10, troubleAtSending],
  [5, removalWithBolusOpen],
  [8, doseOnWaking],
  [8, activeInsulinOverTime],
  [7, outdatedReview],
  [6, newPhone],
  [4, damageDuringBolus],
];

export function makeStory(dice: Dice): Step[] {
  return Array.from({ length: dice.pick([1, 2, 2, 3]) }).flatMap(() => [
    ...maybe(dice, 15, choose(dice, FAULTS)),
    ...choose(dice, SCENES),
    ...maybe(dice, 70, ...HEAL, waitFor(dice.pick([SECOND_MS, 13 * SECOND_MS]))),
  ]);
}
