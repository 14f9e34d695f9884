import type { Unsubscribe } from '@companion/core';
import { AppState, Vibration } from 'react-native';
import cautionSound from '../../assets/sounds/caution.wav';
import warningSound from '../../assets/sounds/warning.wav';
import { playLooped, playOnce } from './audio';

const VIBRATION_MS = [0, 700, 500];

const isInFront = (): boolean => AppState.currentState !== 'background';

/** Sounds and vibrates while the app is in front. Behind, notifications repeat the warning. */
export function startSiren(): Unsubscribe {
  let stopSound: Unsubscribe | undefined;

  function silence(): void {
    Vibration.cancel();
    stopSound?.();
    stopSound = undefined;
  }

  function follow(): void {
    silence();
    if (!isInFront()) return;
    Vibration.vibrate(VIBRATION_MS, true);
    stopSound = playLooped(warningSound);
  }

  const subscription = AppState.addEventListener('change', follow);
  follow();
  return () => {
    subscription.remove();
    silence();
  };
}

/** Sounds a caution once while the app is in front, with or without notifications (A13). */
export function playCaution(): void {
  if (!isInFront()) return;
  Vibration.vibrate();
  playOnce(cautionSound);
}
