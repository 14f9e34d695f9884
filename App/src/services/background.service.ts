import type { AccountState, Unsubscribe } from '@companion/core';
import { Platform } from 'react-native';
import silence from '../../assets/sounds/silence.wav';
import { prepareAudio, startPlayback } from './audio';
import { runServiceFor } from './background-android';
import { reportRunning } from './phone-state';

/** Some stores refuse an app that plays silence, so a build can leave it out. */
const MAY_PLAY_SILENCE = process.env.EXPO_PUBLIC_IOS_KEEP_ALIVE !== '0';

let stopSilence: Unsubscribe | undefined;
let unwatchPatients: Unsubscribe | undefined;

function setSilence(isWanted: boolean): void {
  if (isWanted && MAY_PLAY_SILENCE) {
    stopSilence ??= startPlayback(silence, {
      loop: true,
      onCheck: (isPlaying) => reportRunning(isPlaying ?? true),
    });
  } else {
    stopSilence?.();
    stopSilence = undefined;
    reportRunning(undefined);
  }
}

/**
 * Only audio keeps an iPhone app running, and only a running app can sound on Silent. Bluetooth
 * wakes a patient's, but not for a device that has gone quiet, nor for a call-back.
 */
function playSilenceFor(engine: AccountState['engine']): void {
  unwatchPatients?.();
  if (engine?.role !== 'caregiver') return setSilence(engine !== undefined);
  const follow = (): void => setSilence(engine.care.state.getState().patients.length > 0);
  unwatchPatients = engine.care.state.subscribe(follow);
  follow();
}

/** Keeps the app running for this engine, or lets it rest. Calling again retries a refused start. */
export async function keepRunningFor(engine: AccountState['engine']): Promise<void> {
  if (Platform.OS === 'android') await runServiceFor(engine);
  else playSilenceFor(engine);
  // An iPhone's volume can be read only once the audio mode is set.
  await prepareAudio();
}
