import { MINUTE_MS, type AlarmCode, type AlarmData } from '../../model';
import type { LocalCode } from './state';

export interface SoundRule {
  /** Until it is answered, it sounds this often. Absent: once. */
  everyMs?: number;
  /** Once it has called for this long, its sound is the siren. Absent: always the chime. */
  sirenAfterMs?: number;
  /** An answer quietens it for this long, and any new alarm of its code and episode. */
  quietMs?: number;
  /** If it still holds when the quiet is over, it sounds again. */
  callsBack?: boolean;
}

const minutes = (count: number): number => count * MINUTE_MS;

/** The table of sounds, gravest first, for patient and caregiver alike (A4). */
// prettier-ignore
const SOUNDS = {
  glucose_very_low:  { everyMs: minutes(5),  sirenAfterMs: 0,           quietMs: minutes(15), callsBack: true },
  no_insulin:        { everyMs: minutes(5),  sirenAfterMs: 0,           quietMs: minutes(30), callsBack: true },
  glucose_very_high: { everyMs: minutes(5),  sirenAfterMs: 0,           quietMs: minutes(60), callsBack: true },
  warning:           { everyMs: minutes(5),  sirenAfterMs: 0 },
  glucose_low:       { everyMs: minutes(5),  sirenAfterMs: minutes(10), quietMs: minutes(30), callsBack: true },
  glucose_high:      { everyMs: minutes(30),                            quietMs: minutes(30) },
  not_heard:         { everyMs: minutes(30) },
  caution:           {},
} satisfies Record<string, SoundRule>;

type Row = keyof typeof SOUNDS;

/** Any other code, also one from a newer app, takes the row of its level. */
const ROWS = new Map<string, Row>(
  Object.entries({
    glucose_very_low: 'glucose_very_low',
    glucose_very_high: 'glucose_very_high',
    occlusion: 'no_insulin',
    reservoir_empty: 'no_insulin',
    patch_expired: 'no_insulin',
    no_basal: 'no_insulin',
    glucose_low: 'glucose_low',
    no_reading: 'not_heard',
    patch_unreachable: 'not_heard',
    phone_silent: 'not_heard',
    server_silent: 'not_heard',
    glucose_high: 'glucose_high',
  } satisfies Partial<Record<AlarmCode | LocalCode, Row>>),
);

type Kind = Pick<AlarmData, 'code' | 'level'>;
const GRAVEST_FIRST = Object.keys(SOUNDS);
const rowOf = ({ code, level }: Kind): Row => ROWS.get(code) ?? level;

export const soundRuleOf = (kind: Kind): SoundRule => SOUNDS[rowOf(kind)];

/** Higher is graver. A high is as grave as anything that is not heard. */
export function gravityOf(kind: Kind): number {
  return -GRAVEST_FIRST.indexOf(kind.code === 'glucose_high' ? 'not_heard' : rowOf(kind));
}

/** Blocked, empty, expired and no basal are one danger (A12). */
export function isNoInsulin(code: string): boolean {
  return ROWS.get(code) === 'no_insulin';
}

export const NO_INSULIN_CODES = [...ROWS.keys()].filter(isNoInsulin) as AlarmCode[];

export function isNotHeard(code: string): boolean {
  return ROWS.get(code) === 'not_heard';
}
