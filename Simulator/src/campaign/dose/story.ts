import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core';
import type { Dice } from '../../testing';
import { choose, maybe, type Choices } from '../choices';
import {
  ACTIONS,
  bolus,
  clockJump,
  damagedSlot,
  FAULTS,
  formulaSetting,
  HEAL,
  injection,
  OUT_OF_RANGE,
  plainBolus,
  ratioStretch,
  REACTIONS,
  reading,
  restartPhone,
  serverClock,
  sleep,
  SUSPEND,
  taps,
  wait,
  waitFor,
  type Step,
} from './steps';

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
    restartPhone(dice),
    restartPhone(dice),
    { do: 'sleep', ms: awayMs, linkDrops: true },
    { do: 'setting', field: 'actionHours', value: 2 },
  ]);
  return [
    ...maybe(dice, 30, serverClock(dice)),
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
    [4, injection],
    [2, reading],
    [1, formulaSetting],
    [4, () => ({ do: 'setting', field: 'carbRatio', value: 20 })],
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
    ...maybe(dice, 30, serverClock(dice)),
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

function readingsBeforeDose(dice: Dice): Step[] {
  const later = dice.pick([
    waitFor(dice.int(0, 17 * MINUTE_MS)),
    choose(dice, FAULTS),
    restartPhone(dice),
  ]);
  return [
    reading(dice, 'sensor'),
    reading(dice, dice.pick(['meter', 'manual'])),
    ...maybe(dice, 60, wait(dice), reading(dice)),
    ...maybe(dice, 50, later),
    ...maybe(dice, 50, bolus(dice)),
  ];
}

/** Without a correction, the first dose's active insulin would leave nothing to fill in. */
const RISEN: Step = { do: 'reading', source: 'manual', mgdl: 190, flagged: false };

function loggedMeal(dice: Dice): Step[] {
  const dose = (): Step => ({
    do: 'mealBolus',
    types: dice.chance(50),
    pulses: dice.int(1, 3),
    ...taps(dice),
  });
  return [
    ...maybe(dice, 70, ratioStretch(dice)),
    ...maybe(dice, 40, clockJump(dice)),
    { do: 'meal', carbsOnly: dice.chance(40) },
    ...maybe(dice, 30, choose(dice, FAULTS)),
    dose(),
    ...maybe(dice, 70, waitFor(15 * SECOND_MS), RISEN, dose()),
  ];
}

/** A raise is still at the screen lock when the patient stops basal. */
function stopWhileChangeWaits(dice: Dice): Step[] {
  return [
    ...maybe(dice, 30, sleep(dice)),
    { do: 'tempBasal', percent: 150, durationMin: 30, unlockMs: dice.int(1, 2 * SECOND_MS) },
    SUSPEND,
    waitFor(3 * SECOND_MS),
  ];
}

const SCENES: Choices<Step[]> = [
  [26, faultsAroundCommand],
  [7, secondDoseWhileUnconfirmed],
  [8, secondDoseWhileOpen],
  [3, confirmedAgain],
  [8, heldCommand],
  [7, longHistory],
  [14, troubleAtSending],
  [5, removalWithBolusOpen],
  [8, doseOnWaking],
  [12, activeInsulinOverTime],
  [12, outdatedReview],
  [6, newPhone],
  [5, damageDuringBolus],
  [16, readingsBeforeDose],
  [10, loggedMeal],
  [6, stopWhileChangeWaits],
];

export function makeStory(dice: Dice): Step[] {
  return Array.from({ length: dice.pick([1, 2, 3, 3, 4]) }).flatMap(() => [
    ...maybe(dice, 15, choose(dice, FAULTS)),
    ...choose(dice, SCENES),
    ...maybe(dice, 70, ...HEAL, waitFor(dice.pick([SECOND_MS, 13 * SECOND_MS]))),
  ]);
}
