import { attempt, SECOND_MS, type Unsubscribe } from '@companion/core';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

/** Short, because iOS suspends an app within seconds once its audio has stopped. */
const CHECK_MS = SECOND_MS;

/**
 * Plays through Silent mode. An iPhone has one mode for all of the app's sounds, and the silence
 * that keeps a caregiver's app running must never turn other audio down.
 */
export function prepareAudio(): Promise<void> {
  const isIphone = Platform.OS === 'ios';
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: isIphone,
    interruptionMode: isIphone ? 'mixWithOthers' : 'duckOthers',
  }).catch(() => undefined);
}

export function playOnce(sound: number): void {
  void prepareAudio().then(() =>
    attempt(() => {
      const player = createAudioPlayer(sound);
      player.addListener('playbackStatusUpdate', (now) => now.didJustFinish && player.remove());
      player.play();
    }),
  );
}

/**
 * Loops until stopped. The library pauses for a call or when headphones go, and may not resume, so
 * the sound is checked every second. `onCheck` is told false only once starting it again has failed.
 */
export function playLooped(sound: number, onCheck?: (isPlaying: boolean) => void): Unsubscribe {
  let player: AudioPlayer | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let wasPlaying = true;
  let stopped = false;

  function play(): void {
    player ??= createAudioPlayer(sound);
    player.loop = true;
    player.play();
  }

  function check(): void {
    const isPlaying = player?.playing === true;
    if (!isPlaying) attempt(play);
    onCheck?.(isPlaying || wasPlaying);
    wasPlaying = isPlaying;
  }

  void prepareAudio().then(() => {
    if (stopped) return;
    check();
    timer = setInterval(check, CHECK_MS);
  });

  return () => {
    stopped = true;
    clearInterval(timer);
    player?.pause();
    player?.remove();
  };
}
