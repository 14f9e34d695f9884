import { MINUTE_MS, SECOND_MS } from '@companion/core';

// The table of sounds, written out again so that the judge shares nothing with the app's rules.

interface Row {
  /** Its row in the table. The first is the gravest. */
  rank: number;
  isWarning: boolean;
  /** Until it is answered. Infinity for one that sounds once. */
  everyMs: number;
  /** After an answer, while it lasts. Infinity for one that stays quiet. */
  backMs: number;
}

function row(
  rank: number,
  level: 'warning' | 'caution',
  everyMin: number,
  backMin = Infinity,
): Row {
  return {
    rank,
    isWarning: level === 'warning',
    everyMs: everyMin * MINUTE_MS,
    backMs: backMin * MINUTE_MS,
  };
}

export const TABLE = {
  glucose_very_low: row(1, 'warning', 5, 15),
  no_insulin: row(2, 'warning', 5, 30),
  glucose_very_high: row(3, 'warning', 5, 60),
  bolus_corrected: row(4, 'warning', 5),
  glucose_low: row(5, 'caution', 5, 30),
  glucose_high: row(6, 'caution', 30),
  no_reading: row(6, 'caution', 30),
  patch_unreachable: row(6, 'caution', 30),
  phone_silent: row(6, 'caution', 30),
  server_silent: row(6, 'caution', 30),
  not_watching: row(6, 'caution', 30),
  reservoir_low: row(7, 'caution', Infinity),
  patch_expiring: row(7, 'caution', Infinity),
  bolus_unconfirmed: row(7, 'caution', Infinity),
};

/** An alarm code, except that the four ways of getting no insulin are one danger (A12). */
export type Danger = keyof typeof TABLE;
export const DANGERS = Object.keys(TABLE) as Danger[];

const NO_INSULIN_CODES = ['occlusion', 'reservoir_empty', 'patch_expired', 'no_basal'];

export function dangerOf(code: string): Danger | undefined {
  return NO_INSULIN_CODES.includes(code) ? 'no_insulin' : DANGERS.find((danger) => danger === code);
}

/** An unanswered low is the siren from this sound on. */
export const LOW_SIREN_SOUND = 3;

/** Both the gap that is an alarm (A3), and the age past which an arriving reading raises none. */
export const GAP_MS = 20 * MINUTE_MS;

// How exactly the judge measures. These are the same for every rule.

/** The app and the judge count a period from moments this far apart at most. */
export const EARLY_MS = 15 * SECOND_MS;

/** A person cannot tell two sounds apart that are closer than this. */
export const TOGETHER_MS = SECOND_MS;

/** How long news may take to be heard, a crash and the reconnection after it included. */
export const LATE_MS = MINUTE_MS;

/** A sensor dates its stored readings in whole minutes. */
export const BACKFILL_SLACK_MS = MINUTE_MS + 5 * SECOND_MS;
