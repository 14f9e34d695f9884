import { MINUTE_MS, type CaregiverEngine, type Notice } from '@companion/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { audible, pauseAllPlayers, staysAwake } from './fake-audio';
import { installPhone, present, setAppState, type Phone } from './fake-phone';

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Locked, with the ringer off. */
async function atNight(os: Phone['os'], version?: number) {
  const phone = installPhone(os, version);
  const { notifier } = await import('@/services/notifier.service');
  await notifier.requestPermission();
  phone.appState = 'background';
  phone.volumes.ringer = 0;
  const heard = async (afterMs = 0) => (await pass(afterMs), audible(phone));
  const refusal = async () => (await notifier.status()).soundRefused;
  return { phone, notifier, heard, refusal, ...(await import('@/services/sound.service')) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('notifications on Android', () => {
  const notice = (key: string, level: Notice['level'] = 'warning') => ({
    key,
    level,
    title: 'Low glucose',
    body: '',
  });

  it.each([34, 35, 36])(
    'A4: on API %d each sounds with the ringer off, beside the others',
    async (version) => {
      const { phone, notifier } = await atNight('android', version);
      for (const level of ['caution', 'warning', 'warning'] as const) {
        await notifier.show(notice(level, level));
        expect(phone.tray.get(level)?.sounded).toBe(true);
        await pass(5 * MINUTE_MS);
      }
    },
  );

  it('A4: a warning that has been dismissed is not posted again', async () => {
    const { phone, notifier } = await atNight('android');
    await notifier.show(notice('gap', 'caution'));
    await notifier.show(notice('low'));
    await notifier.dismiss('low');
    await pass(MINUTE_MS);
    expect([...phone.tray.keys()]).toEqual(['gap']);
  });

  it('A7: with the app dead, the last of 60 bookings still finds room', async () => {
    const { phone, notifier } = await atNight('android');
    for (let index = 0; index < 60; index++) await notifier.book(notice(`${index}`), 1000);
    for (const request of phone.booked.values()) {
      await pass(5 * MINUTE_MS);
      await present(phone, request);
      expect(phone.tray.get(request.identifier)?.sounded).toBe(true);
    }
  });
});

describe.each(['android', 'ios'] as const)('A13: locked and silent, on %s', (os) => {
  it('the siren plays and vibrates until stopped, through unlocking and locking', async () => {
    const { phone, sound, heard } = await atNight(os);
    if (os === 'android') phone.volumes.media = 0;
    const started = sound.play('siren');
    expect(await heard()).toEqual(['warning']);
    setAppState(phone, 'active');
    setAppState(phone, 'background');
    await Promise.all([sound.play('siren'), sound.play('chime')]);
    expect(await heard()).toEqual(['warning']);
    expect(await heard(MINUTE_MS)).toEqual(['warning']);
    await started;
    sound.stop();
    expect([await heard(5000), phone.vibrations]).toEqual([[], 61]);
  });

  it('a chime plays once, is not cut by `stop`, and gives way to the siren', async () => {
    const { phone, sound, heard } = await atNight(os);
    void sound.play('chime');
    sound.stop();
    expect([await heard(), phone.vibrations]).toEqual([['caution'], 1]);
    expect([await heard(2000), await heard(1000)]).toEqual([[], []]);
    void sound.play('chime');
    await pass(100);
    void sound.play('siren');
    expect(await heard()).toEqual(['warning']);
  });

  it('a night of alarms holds two players at most, and frees them', async () => {
    const { phone, sound, heard } = await atNight(os);
    const { keepRunningFor } = await import('@/services/background.service');
    const care = { state: createStore(() => ({ patients: [{}] })) };
    await keepRunningFor({ role: 'caregiver', care } as unknown as CaregiverEngine);
    for (let count = 0; count < 100; count++) {
      void sound.play(count % 2 ? 'siren' : 'chime');
      expect(await heard()).toHaveLength(1);
      await pass(count % 3 ? 5000 : 500);
      sound.stop();
    }
    expect(phone.audio.mostPlayers).toBe(os === 'ios' ? 2 : 1);
    expect([...phone.audio.players]).toMatchObject(
      os === 'ios' ? [{ sound: 'silence', playing: true }] : [],
    );
  });

  it('a siren that is stopped before it was ready stays silent', async () => {
    const { sound, heard } = await atNight(os);
    const started = sound.play('siren');
    sound.stop();
    await started;
    expect(await heard(5000)).toEqual([]);
  });

  it('a refused siren rejects, vibrates, is reported, and plays once it can', async () => {
    const { phone, sound, heard, refusal } = await atNight(os);
    phone.audio.fails = true;
    await expect(sound.play('siren')).rejects.toThrow('refused');
    expect([await heard(), phone.vibrations, await refusal()]).toEqual([[], 1, 'inBackground']);
    phone.audio.fails = false;
    expect([await heard(2000), await refusal()]).toEqual([['warning'], undefined]);
  });

  it('a refusal while locked is not cleared by a sound in front', async () => {
    const { phone, sound, heard, refusal } = await atNight(os);
    phone.audio.fails = true;
    await expect(sound.play('chime')).rejects.toThrow('refused');
    await pass(MINUTE_MS);
    phone.audio.fails = false;
    expect(await heard(1000)).toEqual([]);
    setAppState(phone, 'active');
    void sound.play('siren');
    expect([await heard(2000), await refusal()]).toEqual([['warning'], 'inBackground']);
  });

  it('a player that breaks is replaced', async () => {
    const { phone, sound, heard } = await atNight(os);
    void sound.play('siren');
    await pass(2000);
    for (const player of phone.audio.players)
      Object.assign(player, { isBroken: true, playing: false });
    expect([await heard(5000), phone.audio.mostPlayers]).toEqual([['warning'], 1]);
  });
});

describe('A13: the siren on an iPhone', () => {
  it('keeps the app awake from the first moment, and hands the audio session back', async () => {
    const { phone, sound } = await atNight('ios');
    void sound.play('siren');
    expect(staysAwake(phone)).toBe(true);
    await pass(MINUTE_MS);
    expect([staysAwake(phone), phone.holdsTask]).toEqual([true, false]);
    sound.stop();
    await pass(MINUTE_MS);
    expect([staysAwake(phone), phone.audio.isSessionActive]).toEqual([false, false]);
  });

  it('starts again when headphones go, and after a call', async () => {
    const { phone, sound, heard } = await atNight('ios');
    void sound.play('siren');
    await pass(3000);
    pauseAllPlayers(phone);
    expect(await heard(1000)).toEqual(['warning']);

    const [interrupted] = phone.audio.players;
    phone.audio.isInCall = true;
    pauseAllPlayers(phone);
    expect(await heard(MINUTE_MS)).toEqual([]);
    // If the app were suspended by now, the library could resume only this one.
    expect(phone.audio.players.has(interrupted!)).toBe(true);
    phone.audio.isInCall = false;
    expect(await heard(1000)).toEqual(['warning']);
  });
});
