import { HOUR_MS, MINUTE_MS } from '@companion/core';
import type { Dice } from '../../testing';
import { choose, maybe, type Choices } from '../choices';

export type Who = 'patient' | 'caregiver';

/** After each step the run waits until its consequences have had a minute to show. */
export type Step =
  | { do: 'wait'; min: number }
  /** The sensor reads this now, and at each interval from now on. */
  | { do: 'glucose'; mgdl: number }
  | { do: 'sensorStops' }
  /** Readings wait on their way to the phone, and arrive together with the last. */
  | { do: 'burst'; mgdl: number[] }
  | { do: 'outOfRange'; device: 'sensor' | 'patch' }
  | { do: 'patchFault'; fault: 'occlusion' | 'empty' | 'reservoirLow' }
  | { do: 'expiry'; inMin: number }
  | { do: 'unansweredBolus'; isTaken: boolean }
  | { do: 'removePatch'; takesOff: boolean }
  | { do: 'pause' | 'resume' }
  | { do: 'pairPatch' | 'startBasal' | 'useInjections' }
  | { do: 'answer'; who: Who; onlyFirst: boolean }
  | { do: 'kill' | 'powerOff' | 'sleep' | 'offline'; who: Who }
  /** The app dies at a later write, and is started again at once. */
  | { do: 'killAtWrite'; who: Who; after: number }
  | { do: 'open'; who: Who }
  | { do: 'clockJump'; who: Who; ms: number }
  | { do: 'serverClockJump'; ms: number }
  | { do: 'serverDown' | 'heal' };

export interface Setting {
  /** How often the sensor reads, if there is one. */
  sensorMin?: number;
  hasPatch: boolean;
  refusesNotifications: boolean;
}

const who = (dice: Dice): Who => dice.pick(['patient', 'patient', 'caregiver']);
const glucose = (mgdl: number): Step => ({ do: 'glucose', mgdl });

/** Waits end on both sides of each interval in the table. */
const wait = (dice: Dice, ...minutes: number[]): Step => ({ do: 'wait', min: dice.pick(minutes) });

function answers(dice: Dice): Step[] {
  const by = (person: Who): Step => ({ do: 'answer', who: person, onlyFirst: dice.chance(15) });
  return [...maybe(dice, 65, by('patient')), ...maybe(dice, 50, by('caregiver'))];
}

const jumpMs = (dice: Dice): number =>
  dice.pick([-1, 1]) * dice.pick([10 * MINUTE_MS, HOUR_MS, 5 * HOUR_MS, 168 * HOUR_MS]);

function clockJump(dice: Dice, person = who(dice)): Step {
  return { do: 'clockJump', who: person, ms: jumpMs(dice) };
}

/** The app or the whole phone stops for a while, and half the time comes back with another date. */
function restart(dice: Dice): Step[] {
  const person = who(dice);
  return [
    { do: dice.pick(['powerOff', 'powerOff', 'kill']), who: person },
    ...maybe(dice, 50, clockJump(dice, person)),
    ...maybe(dice, 40, wait(dice, 6, 21)),
    { do: 'open', who: person },
  ];
}

const FAULTS: Choices<Step> = [
  [5, (dice) => ({ do: 'kill', who: who(dice) })],
  [5, (dice) => ({ do: 'powerOff', who: who(dice) })],
  [3, (dice) => ({ do: 'sleep', who: who(dice) })],
  [5, (dice) => ({ do: 'offline', who: dice.pick(['patient', 'caregiver']) })],
  [2, () => ({ do: 'serverDown' })],
  [5, (dice) => ({ do: 'killAtWrite', who: who(dice), after: dice.int(0, 15) })],
  [3, (dice) => ({ do: 'outOfRange', device: dice.pick(['sensor', 'patch']) })],
  [4, clockJump],
  [4, (dice) => ({ do: 'serverClockJump', ms: jumpMs(dice) })],
];

const fault = (dice: Dice, percent: number): Step[] => maybe(dice, percent, choose(dice, FAULTS));

/** A danger begins, is answered or not, and then lasts or changes while things go wrong. */
function danger(dice: Dice, start: Step[], changes: Step[][], longestMin = 31): Step[] {
  const pause = maybe<Step>(dice, 25, { do: 'pause' });
  const [early, late] = dice.chance(60) ? [pause, []] : [[], pause];
  return [
    ...early,
    ...fault(dice, 35),
    ...start,
    ...maybe(dice, 35, wait(dice, 6, 11, 16)),
    ...answers(dice),
    ...late,
    ...fault(dice, 35),
    ...maybe(dice, 12, clockJump(dice)),
    ...maybe(dice, 20, ...restart(dice)),
    ...dice.pick(changes),
    wait(dice, 0, 0, 6, 6, 16, 16, 31, longestMin),
    ...pause.map(() => dice.pick<Step>([{ do: 'resume' }, { do: 'resume' }, wait(dice, 45)])),
    ...maybe<Step>(dice, 60, { do: 'heal' }),
    ...maybe(dice, 40, ...answers(dice), ...dice.pick(changes)),
  ];
}

const readingsStop = (dice: Dice): Step[] => [
  { do: 'sensorStops' },
  wait(dice, 16, 31, 48),
  ...answers(dice),
];

function low(dice: Dice): Step[] {
  const values = [39, 43, 50, 53, 54, 58, 66, 69, 70, 79, 80, 110];
  const path = (): Step[] =>
    Array.from({ length: dice.int(1, 3) }, () => glucose(dice.pick(values)));
  return danger(
    dice,
    [glucose(dice.pick([50, 53, 53, 54, 66, 69]))],
    [[], readingsStop(dice), path(), path()],
  );
}

function high(dice: Dice): Step[] {
  const values = [50, 200, 240, 241, 250, 251, 280, 300, 301, 380];
  const path = (): Step[] =>
    Array.from({ length: dice.int(1, 3) }, () => glucose(dice.pick(values)));
  return danger(
    dice,
    [glucose(dice.pick([251, 300, 301, 320]))],
    [[], [], readingsStop(dice), path(), path(), path()],
    61,
  );
}

function burst(dice: Dice): Step[] {
  const mgdl = Array.from({ length: dice.int(2, 7) }, () => dice.pick([48, 62, 110, 110, 310]));
  return [{ do: 'burst', mgdl }, wait(dice, 0, 6), ...answers(dice)];
}

function silentSensor(dice: Dice): Step[] {
  const cause = dice.pick<Step>([
    { do: 'sensorStops' },
    { do: 'sensorStops' },
    { do: 'outOfRange', device: 'sensor' },
  ]);
  return danger(dice, [cause, ...fault(dice, 40), wait(dice, 21)], [[], [], [glucose(120)]]);
}

function noInsulin(dice: Dice): Step[] {
  const remove: Step = { do: 'removePatch', takesOff: true };
  const start = dice.pick<Step[]>([
    [{ do: 'patchFault', fault: 'occlusion' }],
    [{ do: 'patchFault', fault: 'empty' }],
    [{ do: 'expiry', inMin: 6 }, ...fault(dice, 50), wait(dice, 6)],
    [remove, wait(dice, 30)],
    [{ do: 'outOfRange', device: 'patch' }, { do: 'removePatch', takesOff: false }, wait(dice, 30)],
  ]);
  const replace: Step[] = [remove, { do: 'pairPatch' }];
  return danger(dice, start, [
    [],
    [wait(dice, 15)],
    [remove, wait(dice, 15)],
    replace,
    [...replace, { do: 'startBasal' }],
    [{ do: 'useInjections' }, wait(dice, 15)],
  ]);
}

function patchCaution(dice: Dice): Step[] {
  const start = dice.pick<Step[]>([
    [{ do: 'patchFault', fault: 'reservoirLow' }],
    [{ do: 'expiry', inMin: 8 * 60 + 4 }, wait(dice, 4)],
    [{ do: 'outOfRange', device: 'patch' }, wait(dice, 21)],
    [{ do: 'unansweredBolus', isTaken: dice.chance(70) }],
    [{ do: 'unansweredBolus', isTaken: true }, { do: 'heal' }],
  ]);
  return danger(dice, start, [[], [{ do: 'heal' }]]);
}

function silentPhone(dice: Dice): Step[] {
  const cause: Step = { do: dice.pick(['powerOff', 'kill', 'offline']), who: 'patient' };
  return [cause, wait(dice, 22), ...answers(dice), wait(dice, 0, 0, 31), { do: 'heal' }];
}

const GLUCOSE_SCENES: Choices<Step[]> = [
  [10, low],
  [5, high],
  [2, burst],
  [4, silentSensor],
  [1, silentPhone],
];
const PATCH_SCENES: Choices<Step[]> = [
  [9, noInsulin],
  [6, patchCaution],
  [2, silentPhone],
];

/** The setting follows from the seed, so that it stays the same when steps are dropped. */
export function settingFor(dice: Dice): Setting {
  const worn = dice.pick(['sensor', 'sensor', 'patch', 'both']);
  return {
    sensorMin: worn === 'patch' ? undefined : dice.pick([1, 5, 5, 5, 5, 15, 15]),
    hasPatch: worn !== 'sensor',
    refusesNotifications: dice.chance(15),
  };
}

export function makeStory(dice: Dice): Step[] {
  const { sensorMin, hasPatch } = settingFor(dice);
  const scenes = [...(sensorMin ? GLUCOSE_SCENES : []), ...(hasPatch ? PATCH_SCENES : [])];
  return Array.from({ length: dice.chance(15) ? 2 : 1 }).flatMap(() => choose(dice, scenes));
}
