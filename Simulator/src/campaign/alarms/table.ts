import { MINUTE_MS, SECOND_MS } from '@companion/core';

// The table of sounds, written out again so that the judge shares nothing with the app's rules.

export interface Row {
  /** A warning repeats until it is answered, even if it has ended. */
  isWarning: boolean;
  /** Infinity for one that sounds once. */
  everyMs: number;
  /** After an answer, while it lasts. Infinity for one that stays quiet. */
  backMs: number;
}

function row(level: 'warning' | 'caution', everyMin: number, backMin = Infinity): Row {
  return {
    isWarning: level === 'warning',
    everyMs: everyMin * MINUTE_MS,
    backMs: backMin * MINUTE_MS,
  };
}

export const TABLE = {
  glucose_very_low: row('warning', 5, 15),
  glucose_very_high: row('warning', 5, 30),
  no_insulin: row('warning', 5, 30),
  bolus_corrected: row('warning', 5),
  glucose_low: row('caution', 15, 30),
  no_reading: row('caution', 30),
  patch_unreachable: row('caution', 30),
  phone_silent: row('caution', 30),
  server_silent: row('caution', 30),
  not_watching: row('caution', 30),
  glucose_high: row('caution', Infinity),
  reservoir_low: row('caution', Infinity),
  patch_expiring: row('caution', Infinity),
  bolus_unconfirmed: row('caution', Infinity),
};

/** An alarm code, except that the four ways of getting no insulin are one danger (A12). */
export type Danger = keyof typeof TABLE;
export const DANGERS = Object.keys(TABLE) as Danger[];

const NO_INSULIN_CODES = ['occlusion', 'reservoir_empty', 'patch_expired', 'no_basal'];

export function dangerOf(code: string): Danger | undefined {
  return NO_INSULIN_CODES.includes(code) ? 'no_insulin' : DANGERS.find((danger) => danger === code);
}

/** A high does not sound again within this time. */
export const HIGH_AGAIN_MS = 30 * MINUTE_MS;

/** The app and the judge count a period from moments this far apart at most. */
export const EARLY_MS = 5 * SECOND_MS;

/** How late a sound may be. */
export const GRACE_MS = MINUTE_MS;
