import { expect, it, vi } from 'vitest';
import { installPhone, setAppState } from './fake-phone';

async function install(audioWorks = true) {
  const phone = installPhone('ios');
  const playing = new Set<object>();
  const setAudioModeAsync = vi.fn(async () => undefined);
  vi.doMock('../../assets/sounds/warning.wav', () => ({ default: 1 }));
  vi.doMock('expo-audio', () => ({
    setAudioModeAsync,
    createAudioPlayer() {
      if (!audioWorks) throw new Error('No audio');
      const player = {
        play: () => playing.add(player),
        pause: () => playing.delete(player),
        remove: () => undefined,
      };
      return player;
    },
  }));
  const { startSiren } = await import('@/services/siren.service');
  const heard = async () => (await new Promise(setImmediate), [playing.size, phone.vibrating]);
  return { phone, playing, setAudioModeAsync, startSiren, heard };
}

it('A4: loops past the mute switch and vibrates whenever the app is in front, until stopped', async () => {
  const { phone, playing, setAudioModeAsync, startSiren, heard } = await install();
  const stop = startSiren();
  expect(await heard()).toEqual([1, true]);
  expect([...playing]).toMatchObject([{ loop: true }]);
  expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
  setAppState(phone, 'background');
  expect(await heard()).toEqual([0, false]);
  setAppState(phone, 'active');
  expect(await heard()).toEqual([1, true]);
  stop();
  setAppState(phone, 'active');
  expect(await heard()).toEqual([0, false]);
});

it('stays silent when stopped before the sound was ready', async () => {
  const { startSiren, heard } = await install();
  startSiren()();
  expect(await heard()).toEqual([0, false]);
});

it('still vibrates when audio fails', async () => {
  const { startSiren, heard } = await install(false);
  startSiren();
  expect(await heard()).toEqual([0, true]);
});
