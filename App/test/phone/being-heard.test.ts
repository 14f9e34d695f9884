import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { audible, pauseAllPlayers } from './fake-audio';
import { installPhone, setAppState } from './fake-phone';

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

async function install(os: 'android' | 'ios') {
  const phone = installPhone(os);
  const heard = async (afterMs = 0) => (await pass(afterMs), [audible(phone), phone.vibrating]);
  return { phone, heard, ...(await import('@/services/siren.service')) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([34, 35])('A4: on Android API %d a low sounds with the ringer off', async (version) => {
  const phone = installPhone('android', version);
  const { notifier } = await import('@/services/notifier.service');
  await notifier.requestPermission();
  phone.appState = 'background';
  phone.volumes.ringer = 0;
  for (const level of ['warning', 'caution'] as const) {
    await notifier.show({ key: level, level, title: 'Low glucose', body: '' });
  }
  expect([...phone.tray.values()].map(({ sounded }) => sounded)).toEqual([true, true]);
});

describe('the takeover', () => {
  it('A13: loops past Silent mode and vibrates whenever the app is in front, until stopped', async () => {
    const { phone, startSiren, heard } = await install('ios');
    phone.volumes.ringer = 0;
    const stop = startSiren();
    expect(await heard()).toEqual([['warning'], true]);
    expect([...phone.audio.players]).toMatchObject([{ loop: true }]);
    setAppState(phone, 'background');
    expect(await heard(5000)).toEqual([[], false]);
    setAppState(phone, 'active');
    expect(await heard()).toEqual([['warning'], true]);
    stop();
    setAppState(phone, 'active');
    expect(await heard(5000)).toEqual([[], false]);
  });

  it('A13: is heard on Android with the media volume at zero', async () => {
    const { phone, startSiren, heard } = await install('android');
    phone.volumes.media = 0;
    startSiren();
    expect(await heard()).toEqual([['warning'], true]);
  });

  it('A13: goes on when headphones are taken out of an iPhone', async () => {
    const { phone, startSiren, heard } = await install('ios');
    startSiren();
    await pass(3000);
    pauseAllPlayers(phone);
    expect(await heard(1000)).toEqual([['warning'], true]);
  });

  it('stays silent when stopped before the sound was ready', async () => {
    const { startSiren, heard } = await install('ios');
    startSiren()();
    expect(await heard(5000)).toEqual([[], false]);
  });

  it('vibrates while audio fails, and sounds once it works', async () => {
    const { phone, startSiren, heard } = await install('ios');
    phone.audio.fails = true;
    startSiren();
    expect(await heard()).toEqual([[], true]);
    phone.audio.fails = false;
    expect(await heard(1000)).toEqual([['warning'], true]);
  });
});

it.each(['android', 'ios'] as const)(
  'A13: on %s a caution sounds once in the app, without permission or the ringer',
  async (os) => {
    const { phone, playCaution, heard } = await install(os);
    phone.volumes.ringer = 0;
    phone.appState = 'background';
    playCaution();
    expect(await heard()).toEqual([[], false]);
    phone.appState = 'active';
    playCaution();
    expect(await heard()).toEqual([['caution'], true]);
    expect([...phone.audio.players]).toMatchObject([{ loop: false }]);
  },
);
