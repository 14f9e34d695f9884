import { attempt, type Sound, type SoundName, type Unsubscribe } from '@companion/core';
import { AppState } from 'react-native';
import cautionSound from '../../assets/sounds/caution.wav';
import warningSound from '../../assets/sounds/warning.wav';
import { alarmSupport } from './alarm-support';
import { startPlayback } from './audio';
import { holdAwake } from './background-task';
import { reportSound } from './phone-state';

const ASSETS: Record<SoundName, number> = { siren: warningSound, chime: cautionSound };

let current: { name: SoundName; stop: Unsubscribe } | undefined;

/** Settles once it is known whether the sound plays. A refused one is still tried again. */
function start(name: SoundName): Promise<void> {
  // Audio keeps an iPhone awake only once it plays.
  const release = holdAwake(name);
  return new Promise((resolve, reject) => {
    const stopPlayback = startPlayback(ASSETS[name], {
      loop: name === 'siren',
      onCheck(isPlaying) {
        // Single pulses, since Android ends a repeating vibration when the screen is turned off.
        attempt(() => alarmSupport.vibrate());
        if (isPlaying === undefined) return;
        reportSound(isPlaying, AppState.currentState === 'background');
        if (!isPlaying) return reject(new Error('The system refused to play the sound.'));
        release();
        resolve();
      },
    });
    current = { name, stop: () => [stopPlayback, release, resolve].forEach((step) => step()) };
  });
}

export const sound: Sound = {
  async play(name) {
    if (current?.name === 'siren') return;
    current?.stop();
    await start(name);
  },
  stop() {
    if (current?.name !== 'siren') return;
    // The siren has kept the app awake, and the next call-back has yet to be booked.
    holdAwake('bookings');
    current.stop();
    current = undefined;
  },
};
