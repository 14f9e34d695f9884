import type { Danger } from './table';

/** `possible` stands where a ruling leaves room, or the phone cannot tell exactly when. */
export type Certainty = 'absent' | 'possible' | 'sure';

export interface Condition {
  certainty: Certainty;
  /** Tells one occurrence from the next. */
  cause: string;
}

export type Conditions = Partial<Record<Danger, Condition>>;

export const ABSENT: Condition = { certainty: 'absent', cause: '' };

export interface Reading {
  mgdl: number;
  takenAtMs: number;
  /** False for backfill so near the limit of 20 minutes that it may raise nothing. */
  isSure: boolean;
}

/** What a phone is able to learn, taken from the simulator and never from the app. */
export type News =
  | ({ about: 'reading' } & Reading)
  | ({ about: 'condition'; danger: Danger } & Condition)
  /** The patient's clock was set forward, so the last reading may count as old. */
  | { about: 'readingAged' }
  | { about: 'injections'; untilMs: number };

/** Compares conditions with those told before, and gives the changes. */
export function createConditionNews(): (conditions: Conditions) => News[] {
  const told: Conditions = {};
  return (conditions) => {
    const news: News[] = [];
    for (const danger of Object.keys(conditions) as Danger[]) {
      const [before = ABSENT, now = ABSENT] = [told[danger], conditions[danger]];
      if (before.certainty === now.certainty && before.cause === now.cause) continue;
      told[danger] = now;
      news.push({ about: 'condition', danger, ...now });
    }
    return news;
  };
}
