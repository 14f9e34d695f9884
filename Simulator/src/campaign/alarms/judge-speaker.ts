import type { Speaker } from '../../testing';
import { demand } from '../campaign';
import type { Certainty } from './news';
import { EARLY_MS, LATE_MS } from './table';

/** Judges what the running app plays itself (A13). Its calls throw a `Violation`. */
export interface SpeakerJudge {
  /** A notification sounded while the app was running. */
  heard(): void;
  /** `siren` says whether it should be on. Gives the time at which it must be called again. */
  check(siren: Certainty): number;
  stopped(): void;
}

export function createSpeakerJudge(who: string, speaker: Speaker, now: () => number): SpeakerJudge {
  /** Each rule that is broken now, and since when. It counts once it has lasted. */
  const brokenSince = new Map<string, number>();
  const unplayed = `the ${who}'s app did not play an alarm itself`;
  const unposted = `the ${who} heard a chime with no notification`;
  let [playedMs, postedMs] = [-Infinity, -Infinity];

  function note(rule: string, isBroken: boolean): void {
    if (!isBroken) brokenSince.delete(rule);
    else if (!brokenSince.has(rule)) brokenSince.set(rule, now());
  }

  speaker.onPlay = ({ name }) => {
    playedMs = now();
    note(unplayed, false);
    if (name === 'chime' && now() > postedMs + EARLY_MS) note(unposted, true);
  };

  const sirenOff = `the ${who}'s siren was off while it was called for`;
  const sirenOn = `the ${who}'s siren was on without cause`;
  return {
    heard() {
      postedMs = now();
      note(unposted, false);
      if (!speaker.isSirenOn() && now() > playedMs + EARLY_MS) note(unplayed, true);
    },
    check(siren) {
      note(sirenOff, siren === 'sure' && !speaker.isSirenOn());
      note(sirenOn, siren === 'absent' && speaker.isSirenOn());
      for (const [rule, sinceMs] of brokenSince) demand(now() < sinceMs + LATE_MS, rule);
      return Math.min(...brokenSince.values()) + LATE_MS;
    },
    stopped: () => brokenSince.clear(),
  };
}
