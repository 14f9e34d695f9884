import { createTimer, SECOND_MS, type Sound, type SoundName } from '@companion/core';
import { base64 } from '@scure/base';
import { Asset } from 'expo-asset';
import cautionSound from '../../assets/sounds/caution.wav';
import warningSound from '../../assets/sounds/warning.wav';
import { clock } from './clock.service';
import { reportSound } from './phone-state';

const RETRY_MS = SECOND_MS;
const DOWNLOAD_RETRY_MS = 5 * SECOND_MS;

/** An audio element may fetch its file only when it plays, and by then the network may be gone. */
async function download(asset: number): Promise<string> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error('The sound could not be fetched.');
  return `data:audio/wav;base64,${base64.encode(new Uint8Array(await response.arrayBuffer()))}`;
}

function createPlayer(name: SoundName, asset: number): HTMLAudioElement {
  const player = Object.assign(new Audio(), { title: name, loop: name === 'siren' });
  const load = (): void =>
    void download(asset).then(
      (url) => (player.src = url),
      () => clock.after(DOWNLOAD_RETRY_MS, load),
    );
  load();
  return player;
}

const players = {
  siren: createPlayer('siren', warningSound),
  chime: createPlayer('chime', cautionSound),
};
/** The siren until it is stopped, or a chime until it has begun. */
let wanted: SoundName | undefined;
// A browser plays nothing until its page has been touched, and its media keys can pause the siren.
const retry = createTimer(clock, () => playWanted().catch(() => undefined));

async function playWanted(): Promise<void> {
  if (!wanted) return;
  const player = players[wanted];
  retry.restart(RETRY_MS);
  try {
    if (!player.src) throw new Error('The sound has not been fetched yet.');
    if (wanted === 'chime') wanted = undefined;
    await player.play();
    reportSound(true);
  } catch (error) {
    // It was stopped before it began.
    if (error instanceof DOMException && error.name === 'AbortError') return;
    reportSound(false);
    throw error;
  }
}

export const sound: Sound = {
  async play(name) {
    if (wanted === 'siren') return;
    wanted = name;
    players[name].currentTime = 0;
    await playWanted();
  },
  stop() {
    if (wanted === 'siren') wanted = undefined;
    players.siren.pause();
  },
};
