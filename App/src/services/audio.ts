import { attempt, createTimer, SECOND_MS, type Unsubscribe } from '@companion/core';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { clock } from './clock.service';

/** Short, because iOS suspends an app within seconds once its audio has stopped. */
const CHECK_MS = SECOND_MS;
/** After this many checks in a row without sound: it is reported, gets a new player, is given up. */
const SILENT_CHECKS = { report: 3, newPlayer: 5, giveUp: 12 };

let isPrepared = false;

/**
 * Plays through Silent mode and in the background. iOS starts a sound from there only if it mixes
 * with others, and one that ducks them is halved by the library at the next interruption.
 * The mode is set once, since on Android that also switches a call to the loudspeaker.
 */
export async function prepareAudio(): Promise<void> {
  isPrepared ||= await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  }).then(
    () => true,
    () => false,
  );
}

interface Playback {
  loop: boolean;
  /** Called every second. `isPlaying` is undefined while the sound is starting. */
  onCheck(isPlaying: boolean | undefined): void;
}

/** The library pauses for a call or when headphones go, and may not resume, so this keeps trying. */
export function startPlayback(asset: number, { loop, onCheck }: Playback): Unsubscribe {
  const timer = createTimer(clock, check);
  let player: AudioPlayer | undefined;
  let silentChecks = 0;
  let wasRefused = false;
  let isStopped = false;

  /** Pausing hands an iPhone's audio session back. Only `release` frees the native player. */
  function release(): void {
    attempt(() => player?.pause());
    attempt(() => player?.remove());
    attempt(() => player?.release());
    player = undefined;
  }

  function play(): void {
    // A broken player takes `play` and stays silent. One that a call holds up is kept, because the
    // library resumes it afterwards even if the app has been suspended.
    if (!wasRefused && silentChecks % SILENT_CHECKS.newPlayer === 0) release();
    if (!player) {
      player = createAudioPlayer(asset);
      player.loop = loop;
      player.addListener('playbackStatusUpdate', onStatus);
    }
    player.play();
  }

  async function check(): Promise<void> {
    await prepareAudio();
    if (isStopped) return;
    timer.start(CHECK_MS);
    silentChecks = player?.playing ? 0 : silentChecks + 1;
    if (silentChecks === 0) return onCheck(isPrepared);
    wasRefused = !attempt(play);
    onCheck(wasRefused || silentChecks >= SILENT_CHECKS.report ? false : undefined);
    if (!loop && silentChecks >= SILENT_CHECKS.giveUp) stop();
  }

  function onStatus({ didJustFinish }: { didJustFinish: boolean }): void {
    // If the date was set back, this may be all that runs, and reading the clock frees the timers.
    clock.bootMs();
    if (loop || !didJustFinish || isStopped) return;
    onCheck(isPrepared);
    stop();
  }

  function stop(): void {
    isStopped = true;
    timer.stop();
    release();
  }

  void check();
  return stop;
}
