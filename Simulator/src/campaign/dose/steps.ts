import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type GlucoseReading,
  type TherapyField,
} from '@companion/core';
import type { Dice } from '../../testing';
import type { Choices } from '../choices';

export const PATCH_FAULTS = [
  'neverAcknowledges',
  'silent',
  'dropsReplies',
  'ignoresCancel',
] as const;
const SOURCES = ['sensor', 'meter', 'manual'] as const;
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
  | { do: 'meal'; carbsOnly: boolean }
  /** For the last meal. `pulses` is typed if no dose is filled in. */
  | ({ do: 'mealBolus'; types: boolean; pulses: number } & Taps)
  | { do: 'reading'; source: GlucoseReading['source']; mgdl: number; flagged: boolean }
  /** The patient takes `unlockMs` to pass the screen lock. */
  | { do: 'tempBasal'; percent: number; durationMin: number; unlockMs?: number }
  | { do: 'ratioStretch'; startMinute: number; endMinute: number; carbRatio: number }
  | { do: 'program'; ratesUph: number[] }
  | { do: 'setting'; field: TherapyField; value: number }
  | { do: 'injection'; doseU: number; agoMin: number; onOtherPhone: boolean; otherSkewMs?: number };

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
  /** The date is moved by `setMs` while the phone is off. */
  | { do: 'restartPhone'; offMs: number; upMs: number; setMs: number }
  | { do: 'serverClock'; ms: number }
  | { do: 'network'; online: boolean };

export type Step = Action | Fault | { do: 'wait'; ms: number };

export const waitFor = (ms: number): Step => ({ do: 'wait', ms });

export function wait(dice: Dice): Step {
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

export function taps(dice: Dice): Taps {
  return {
    taps: dice.pick([1, 1, 2, 3]),
    confirmations: dice.chance(12) ? 1 : 2,
    unlocks: !dice.chance(5),
  };
}

export const bolus = (dice: Dice): Step => ({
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

export const SUSPEND: Step = { do: 'tempBasal', percent: 0, durationMin: 30 };
export const OUT_OF_RANGE: Step = { do: 'frameFault', fault: 'outOfRange' };
export const HEAL: Step[] = [{ do: 'heal' }, { do: 'openApp' }];

export function injection(dice: Dice): Step {
  const agoMin = dice.pick([0, 0, 30, 150]);
  const other = { onOtherPhone: dice.chance(30), otherSkewMs: dice.chance(40) ? skewMs(dice) : 0 };
  return { do: 'injection', doseU: dice.int(1, 12) / 2, agoMin, ...other };
}

function skewMs(dice: Dice): number {
  return dice.pick([-1, 1]) * dice.pick([20 * SECOND_MS, HOUR_MS, 5 * HOUR_MS, 72 * HOUR_MS]);
}

export function clockJump(dice: Dice): Step {
  return { do: 'clockJump', ms: skewMs(dice), utcOffsetMin: dice.pick([0, 0, 60, -300]) };
}

export const serverClock = (dice: Dice): Step => ({ do: 'serverClock', ms: skewMs(dice) });

export function restartPhone(dice: Dice): Step {
  const offMs = dice.int(SECOND_MS, dice.pick([MINUTE_MS, 3 * HOUR_MS]));
  const upMs = dice.pick([SECOND_MS, SECOND_MS, MINUTE_MS, 90 * MINUTE_MS]);
  return { do: 'restartPhone', offMs, upMs, setMs: dice.pick([0, 0, -offMs, skewMs(dice)]) };
}

export function reading(dice: Dice, source = dice.pick(SOURCES)): Step {
  const usual = dice.int(100, 260);
  const mgdl = dice.pick([
    -Infinity,
    Infinity,
    dice.int(40, 95),
    dice.int(40, 95),
    ...Array<number>(6).fill(usual),
  ]);
  return { do: 'reading', source, mgdl, flagged: dice.chance(20) };
}

/** Stories start at noon, so most of these stretches begin or end within one. */
export function ratioStretch(dice: Dice): Step {
  const [startMinute, endMinute] = dice.pick([
    [360, 750],
    [720, 840],
    [750, 900],
    [1320, 780],
  ] as const);
  return { do: 'ratioStretch', startMinute, endMinute, carbRatio: dice.pick([8, 20]) };
}

export function formulaSetting(dice: Dice): Step {
  return dice.pick<Step>([
    { do: 'setting', field: 'carbRatio', value: dice.pick([8, 15, 40]) },
    { do: 'setting', field: 'sensitivity', value: dice.pick([40, 100]) },
    { do: 'setting', field: 'targetLow', value: dice.pick([60, 90]) },
    { do: 'setting', field: 'targetHigh', value: dice.pick([160, 220]) },
    ratioStretch(dice),
  ]);
}

export function sleep(dice: Dice): Step {
  const ms = dice.int(
    SECOND_MS,
    dice.pick([20 * SECOND_MS, 4 * MINUTE_MS, 4 * MINUTE_MS, HOUR_MS]),
  );
  return { do: 'sleep', ms, linkDrops: dice.chance(25) };
}

export function damagedSlot(dice: Dice): Step {
  const [slot, place] = [dice.int(0, 999), dice.int(0, 999)];
  return { do: 'damagedSlot', ofPump: dice.chance(70), slot, place, cutShort: dice.chance(30) };
}

export const ACTIONS: Choices<Step> = [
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
  [2, formulaSetting],
  [3, reading],
];

/** What a patient does when something seems wrong. */
export const REACTIONS: Choices<Step> = [
  [6, bolus],
  [5, () => ({ do: 'cancel' })],
  [1, () => ({ do: 'cancelTemp' })],
  [2, () => SUSPEND],
  [2, () => ({ do: 'openApp' })],
  [3, () => ({ do: 'replacePatch' })],
];

export const FAULTS: Choices<Step> = [
  [10, (dice) => ({ do: 'patchFault', fault: dice.pick(PATCH_FAULTS) })],
  [14, (dice) => ({ do: 'frameFault', fault: dice.pick(FRAME_FAULTS) })],
  [2, () => ({ do: 'occlusion' })],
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
  [3, restartPhone],
  [2, serverClock],
  [2, (dice) => ({ do: 'network', online: dice.chance(70) })],
];
