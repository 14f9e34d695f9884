import type { Phone } from './fake-phone';
import { androidBuild } from './native-build';

export interface FakePlayer {
  sound: string;
  loop: boolean;
  playing: boolean;
}

/** expo-audio. An iPhone pauses its players for a call, and when headphones are taken out. */
export function fakeAudio({ audio }: Phone) {
  return {
    setAudioModeAsync: async (mode: typeof audio.mode) => void (audio.mode = mode),
    createAudioPlayer(sound: string) {
      if (audio.fails) throw new Error('No audio');
      const player = {
        sound,
        loop: false,
        playing: false,
        play() {
          if (audio.isInCall) throw new Error('The session cannot be activated');
          player.playing = true;
        },
        pause: () => void (player.playing = false),
        remove: () => audio.players.delete(player),
        addListener: () => undefined,
      };
      audio.players.add(player);
      return player;
    },
  };
}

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

/** iOS lets an app in the background run on only while it plays audio. */
export const staysAwake = (phone: Phone) =>
  phone.audio.mode.shouldPlayInBackground === true && playing(phone).length > 0;
