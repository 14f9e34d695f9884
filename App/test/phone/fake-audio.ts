/** A stand-in for expo-audio, after its AudioModule and AudioPlayer in Kotlin and Swift. */
import config from '../../app.config';
import type { Phone } from './fake-phone';
import { androidBuild } from './native-build';

const CHIME_MS = 1350;
const ANDROID_PLAYERS = 40;

export interface FakePlayer {
  sound: string;
  loop: boolean;
  playing: boolean;
  /** It takes `play` without a word, and stays silent. */
  isBroken: boolean;
  /** A playing player does this twice a second, whatever the date. */
  reportStatus(): void;
}

function createPlayer(phone: Phone, sound: string) {
  const { audio, os } = phone;
  if (audio.fails || (os === 'android' && audio.players.size >= ANDROID_PLAYERS)) {
    throw new Error('No audio');
  }
  let onStatus: ((status: { didJustFinish: boolean }) => void) | undefined;
  const player = {
    sound,
    loop: false,
    playing: false,
    isBroken: false,
    play() {
      if (os === 'ios') activateSession(phone);
      player.playing = !player.isBroken;
      if (!player.loop) setTimeout(finish, CHIME_MS);
    },
    pause() {
      player.playing = false;
      setTimeout(() => (audio.isSessionActive &&= playing(phone).length > 0), 100);
    },
    reportStatus: () => onStatus?.({ didJustFinish: false }),
    // This only takes it off the library's list.
    remove: () => undefined,
    release: () => audio.players.delete(player),
    addListener: (_: string, listener: typeof onStatus) => (onStatus = listener),
  };
  function finish() {
    if (!player.playing) return;
    player.pause();
    onStatus?.({ didJustFinish: true });
  }
  audio.players.add(player);
  audio.mostPlayers = Math.max(audio.mostPlayers, audio.players.size);
  return player;
}

function activateSession({ audio, appState }: Phone) {
  const mayStartBehind =
    config.ios?.infoPlist?.UIBackgroundModes.includes('audio') &&
    ['mixWithOthers', 'duckOthers'].includes(audio.mode.interruptionMode ?? '');
  if (audio.isInCall || (appState === 'background' && !mayStartBehind)) {
    throw new Error('The session cannot be activated');
  }
  audio.isSessionActive = true;
}

export function fakeAudio(phone: Phone) {
  const { audio } = phone;
  phone.appStateListeners.add((state) => {
    if (state === 'background' && !audio.mode.shouldPlayInBackground) pauseAllPlayers(phone);
  });
  return {
    async setAudioModeAsync(mode: typeof audio.mode) {
      if (audio.fails) throw new Error('No audio');
      audio.mode = mode;
    },
    createAudioPlayer: (sound: string) => createPlayer(phone, sound),
  };
}

/** An iPhone does this for a call, and when headphones are taken out. */
export function pauseAllPlayers({ audio }: Phone) {
  for (const player of audio.players) player.playing = false;
}

const playing = ({ audio }: Phone) =>
  [...audio.players].filter((player) => player.playing).map(({ sound }) => sound);

/** The app's own sounds that can be heard now. */
export function audible(phone: Phone) {
  const { os, volumes, audio } = phone;
  const volume = os === 'android' && androidBuild.playsAsAlarm ? volumes.alarm : volumes.media;
  const isMuted = os === 'ios' && volumes.ringer === 0 && !audio.mode.playsInSilentMode;
  return volume > 0 && !isMuted ? playing(phone).filter((sound) => sound !== 'silence') : [];
}

/** iOS lets an app in the background run on while it plays audio or holds a background task. */
export const staysAwake = (phone: Phone) =>
  phone.holdsTask ||
  (phone.audio.mode.shouldPlayInBackground === true && playing(phone).length > 0);
