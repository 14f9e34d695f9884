import type { Clock, Sound, SoundName } from '@companion/core';
import type { AppProcess } from './app-process';

/** Times are true ones. */
export interface PlayedSound {
  name: SoundName;
  atMs: number;
  /** A siren's end, once it has one. */
  stoppedMs?: number;
}

/** What the app plays itself. A siren ends with the app. */
export interface Speaker {
  /** Oldest first. Asking for the siren while it plays adds nothing. */
  readonly log: PlayedSound[];
  /** Makes `play` reject. */
  refuses: boolean;
  isSirenOn(): boolean;
  onPlay?(sound: PlayedSound): void;
  silence(): void;
  soundFor(app: AppProcess): Sound;
}

export const unheardSound: Sound = { play: () => Promise.resolve(), stop: () => undefined };

export function createSpeaker(clock: Clock): Speaker {
  let siren: PlayedSound | undefined;
  const speaker: Speaker = {
    log: [],
    refuses: false,
    isSirenOn: () => siren !== undefined,
    silence() {
      if (siren) siren.stoppedMs = clock.wallMs();
      siren = undefined;
    },
    soundFor: (app) => ({
      play(name) {
        if (speaker.refuses) return Promise.reject(new Error('The system refused.'));
        if (app.isAlive() && !(name === 'siren' && siren)) {
          const played = { name, atMs: clock.wallMs() };
          if (name === 'siren') siren = played;
          speaker.log.push(played);
          speaker.onPlay?.(played);
        }
        return Promise.resolve();
      },
      stop: () => void (app.isAlive() && speaker.silence()),
    }),
  };
  return speaker;
}
