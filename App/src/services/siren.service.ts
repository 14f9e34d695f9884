import type { Unsubscribe } from '@companion/core';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration } from 'react-native';
import cautionSound from '../../assets/sounds/caution.wav';
import warningSound from '../../assets/sounds/warning.wav';

const VIBRATION_MS = [0, 700, 500];

function startSound(): Unsubscribe {
  const player = createAudioPlayer(warningSound);
  let stopped = false;
  player.loop = true;
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
    .catch(() => undefined)
    .then(() => stopped || player.play());
  return () => {
    stopped = true;
    player.pause();
    player.remove();
  };
}

/** Sounds and vibrates while the app is in front. Behind, the booked notifications repeat. */
export function startSiren(): Unsubscribe {
  let stopSound: Unsubscribe | undefined;

  function silence(): void {
    Vibration.cancel();
    stopSound?.();
    stopSound = undefined;
  }

  function follow(): void {
    silence();
    if (AppState.currentState === 'background') return;
    Vibration.vibrate(VIBRATION_MS, true);
    try {
      stopSound = startSound();
    } catch {
      // The warning must still show and vibrate, and its notification has a sound of its own.
    }
  }

  const subscription = AppState.addEventListener('change', follow);
  follow();
  return () => {
    subscription.remove();
    silence();
  };
}

/** Plays the caution sound once, for a caution that comes while the app is in front (A13). */
export function playCaution(): void {
  const player = createAudioPlayer(cautionSound);
  player.addListener(
    'playbackStatusUpdate',
    ({ didJustFinish }) => didJustFinish && player.remove(),
  );
  player.play();
}
