import type { Danger } from './table';

/** The earliest and the latest that something can happen, in true time. */
export interface Window {
  fromMs: number;
  byMs: number;
}

export const exactly = (atMs: number): Window => ({ fromMs: atMs, byMs: atMs });

/** A `possible` danger may sound and need not. */
export type Certainty = 'absent' | 'possible' | 'sure';

export interface Condition {
  certainty: Certainty;
  /** Tells one occurrence from the next. */
  cause: string;
}

export type Conditions = Partial<Record<Danger, Condition>>;

export const ABSENT: Condition = { certainty: 'absent', cause: '' };

export const condition = (certainty: Certainty, cause: string | number): Condition =>
  certainty === 'absent' ? ABSENT : { certainty, cause: String(cause) };

export const surest = (...all: Certainty[]): Certainty =>
  (['sure', 'possible'] as const).find((one) => all.includes(one)) ?? 'absent';

export const atMostPossible = (certainty: Certainty): Certainty =>
  certainty === 'sure' ? 'possible' : certainty;

export interface Reading {
  mgdl: number;
  takenAtMs: number;
  /** Whether it reached the patient's phone young enough to raise and end alarms. */
  counts: Certainty;
}

/** A phone may have restarted, and so counts earlier ages up to this much too long or short (T2). */
export interface Restart {
  about: 'restart';
  aheadMs: number;
  behindMs: number;
  /** It was switched off for this long, and only its date says so. */
  offMs: number;
}

/** What a phone is able to learn, taken from the simulator and never from the app. */
export type News =
  | ({ about: 'reading' } & Reading)
  | ({ about: 'condition'; danger: Danger; atMs: number } & Condition)
  | { about: 'injections'; untilMs: number }
  | Restart;

/** Compares conditions with those told before, and gives the changes. */
export function createConditionNews(now: () => number): (conditions: Conditions) => News[] {
  const told: Conditions = {};
  return (conditions) => {
    const news: News[] = [];
    for (const danger of Object.keys(conditions) as Danger[]) {
      const [before = ABSENT, next = ABSENT] = [told[danger], conditions[danger]];
      if (before.certainty === next.certainty && before.cause === next.cause) continue;
      told[danger] = next;
      news.push({ about: 'condition', danger, atMs: now(), ...next });
    }
    return news;
  };
}
