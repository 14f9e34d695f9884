import type { Notice } from '@companion/core';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { IMPORTANCE, installPhone, IOS, present, pressButton } from './fake-phone';

const WARNING: Notice = {
  key: 'low',
  level: 'warning',
  title: 'Very low',
  body: '50',
  alarmId: 'a1',
};
const CAUTION: Notice = { key: 'gap', level: 'caution', title: 'No reading', body: '20 min' };

async function start(os: 'android' | 'ios', version?: number) {
  const phone = installPhone(os, version);
  return { phone, ...(await import('@/services/notifier.service')) };
}

async function startAllowed(os: 'android' | 'ios') {
  const app = await start(os);
  await app.notifier.requestPermission();
  return app;
}

afterEach(() => vi.unstubAllEnvs());

describe('permission on Android', () => {
  it('goes from not asked to denied to denied for good', async () => {
    const { phone, notifier } = await start('android');
    phone.userAllows = false;
    expect((await notifier.status()).permission).toBe('notAsked');
    await notifier.requestPermission();
    vi.resetModules();
    const restarted = await import('@/services/notifier.service');
    expect((await restarted.notifier.status()).permission).toBe('denied');
    await notifier.requestPermission();
    expect((await notifier.status()).permission).toBe('deniedForGood');
  });

  it('makes its channels before asking, and is then granted', async () => {
    const { phone, notifier } = await startAllowed('android');
    expect(phone.prompts).toMatchObject([{ channels: 2 }]);
    expect(await notifier.status()).toEqual({
      permission: 'granted',
      channels: { warning: 'ok', caution: 'ok' },
      doNotDisturb: false,
      batteryRestricted: false,
      volume: 1,
      exactAlarms: true,
    });
  });

  it.each([31, 35])("sees the app's own switch turned off on API %i", async (version) => {
    const { phone, notifier } = await start('android', version);
    Object.assign(phone.android, { granted: true, appSwitch: false });
    expect((await notifier.status()).permission).toBe('deniedForGood');
  });

  it('needs no prompt and no channels on Android 7', async () => {
    const { phone, notifier } = await start('android', 24);
    await notifier.show(WARNING);
    expect(phone.tray.get('low')?.sounded).toBe(true);
    expect((await notifier.status()).channels).toBeUndefined();
  });

  it.each([
    [{ importance: IMPORTANCE.NONE }, 'blocked'],
    [{ importance: IMPORTANCE.LOW }, 'lowered'],
    [{ importance: IMPORTANCE.DEFAULT }, 'lowered'],
    [{ sound: null }, 'lowered'],
  ])('reads a channel set to %o as %s', async (change, warning) => {
    const { phone, notifier } = await startAllowed('android');
    Object.assign(phone.channels.get('warnings-v1')!, change);
    expect((await notifier.status()).channels).toEqual({ warning, caution: 'ok' });
  });

  it.each([
    ['unknown', 0, false, undefined],
    ['priority only', 2, false, true],
    ['priority only, overridden', 2, true, false],
    ['total silence, overridden', 3, true, true],
    ['alarms only', 4, false, false],
  ])('reads Do Not Disturb: %s', async (_, filter, bypassDnd, holdsBack) => {
    const { phone, notifier } = await startAllowed('android');
    phone.android.interruptionFilter = filter;
    phone.channels.get('warnings-v1')!.bypassDnd = bypassDnd;
    expect((await notifier.status()).doNotDisturb).toBe(holdsBack);
  });

  it('reads a battery restriction', async () => {
    const { phone, notifier } = await startAllowed('android');
    phone.batteryOptimised = true;
    expect((await notifier.status()).batteryRestricted).toBe(true);
  });
});

describe('permission on iOS', () => {
  it.each([
    [{ status: IOS.NOT_DETERMINED }, { permission: 'notAsked' }],
    [{ status: IOS.DENIED }, { permission: 'deniedForGood' }],
    [{ status: IOS.PROVISIONAL }, { permission: 'provisional' }],
    [{ status: IOS.AUTHORIZED }, { permission: 'granted', soundAllowed: true }],
    [
      { status: IOS.AUTHORIZED, allowsSound: false },
      { permission: 'granted', soundAllowed: false },
    ],
    [
      { status: IOS.AUTHORIZED, allowsAlert: false },
      {
        permission: 'granted',
        soundAllowed: true,
        channels: { warning: 'lowered', caution: 'lowered' },
      },
    ],
  ])('reads %o', async (ios, status) => {
    const { phone, notifier } = await start('ios');
    Object.assign(phone.ios, ios);
    expect(await notifier.status()).toEqual({
      ...status,
      ...phone.delivery,
      volume: 1,
      headphones: false,
    });
  });

  it('asks for sound, never provisionally, and shows warnings as time-sensitive', async () => {
    const { phone, notifier } = await startAllowed('ios');
    expect(phone.prompts[0]?.ios).toEqual({
      allowAlert: true,
      allowSound: true,
      allowCriticalAlerts: false,
    });
    await notifier.show(WARNING);
    expect(phone.tray.get('low')?.content).toMatchObject({
      sound: 'warning.wav',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('makes warnings critical only in a flagged build that the user has allowed', async () => {
    vi.stubEnv('EXPO_PUBLIC_CRITICAL_ALERTS', '1');
    const { phone, notifier } = await startAllowed('ios');
    expect(phone.prompts[0]?.ios).toMatchObject({ allowCriticalAlerts: true });
    await notifier.show(WARNING);
    expect(phone.tray.get('low')?.content.sound).toBe('warning.wav');
    phone.ios.allowsCriticalAlerts = true;
    expect((await notifier.status()).criticalAllowed).toBe(true);
    await Promise.all([notifier.show(WARNING), notifier.show(CAUTION)]);
    expect(phone.tray.get('low')?.content).toMatchObject({
      sound: 'defaultCritical',
      interruptionLevel: 'critical',
    });
    expect(phone.tray.get('gap')?.content.interruptionLevel).toBe('timeSensitive');
  });
});

describe.each(['android', 'ios'] as const)('delivery on %s', (os) => {
  it.each(['active', 'background'])(
    'A4: sounds, then updates in silence, when %s',
    async (state) => {
      const { phone, notifier } = await startAllowed(os);
      phone.appState = state;
      await notifier.show(WARNING);
      expect(phone.tray.get('low')?.sounded).toBe(true);
      await notifier.show({ ...WARNING, title: 'Still low', silent: true });
      expect([...phone.tray.values()]).toMatchObject([
        { sounded: false, content: { title: 'Still low' } },
      ]);
    },
  );

  it('A11: rejects a notification that the system would drop', async () => {
    const { notifier } = await start(os);
    await expect(notifier.show(WARNING)).rejects.toThrow('not allowed');
  });

  it('A7: moves a booking, and withdraws it only when told to', async () => {
    const { phone, notifier } = await startAllowed(os);
    await notifier.book(WARNING, 0);
    await notifier.book(CAUTION, 60_000);
    await notifier.book(CAUTION, 1_204_500);
    await notifier.show(CAUTION);
    await notifier.dismiss('gap');
    expect([...phone.booked.values()].map(({ trigger }) => trigger)).toMatchObject([
      { seconds: 1, channelId: 'warnings-v1' },
      { seconds: 1205, channelId: 'cautions-v1' },
    ]);
    await notifier.unbook('low');
    expect([...phone.booked.values()]).toMatchObject([{ content: { title: 'No reading' } }]);
  });

  it('keeps the order of calls that nobody waits for', async () => {
    const { phone, notifier } = await start(os);
    await Promise.all([
      notifier.book(WARNING, 1000),
      notifier.unbook('low'),
      notifier.unbook('gap'),
      notifier.book(CAUTION, 1000),
    ]);
    expect([...phone.booked.values()]).toMatchObject([{ content: { title: 'No reading' } }]);
  });

  it('dismisses a booking that has fired', async () => {
    const { phone, notifier } = await startAllowed(os);
    await notifier.book(WARNING, 1000);
    await present(phone, [...phone.booked.values()][0]!);
    expect(phone.tray.size).toBe(1);
    await notifier.dismiss('low');
    expect(phone.tray.size).toBe(0);
  });

  it('takes the button as an answer and not as a tap, and only while the app runs', async () => {
    const { phone, notifier, onNoticeAnswer, onNoticeTap } = await startAllowed(os);
    await notifier.show({ ...WARNING, key: 'summary', code: 'missed', alarmId: 'a0' });
    await notifier.show(WARNING);
    const [answered, opened] = [vi.fn(), vi.fn()];
    pressButton(phone, 'Acknowledge');
    onNoticeAnswer(answered);
    onNoticeTap(opened);
    pressButton(phone, 'Acknowledge');
    expect([answered.mock.calls, opened.mock.calls]).toEqual([[['a1']], []]);
  });

  it('reports each tap once, from a cold start too', async () => {
    const { phone, notifier, onNoticeTap } = await startAllowed(os);
    await notifier.show(WARNING);
    const tap = (date: number) => ({ notification: { date, request: phone.tray.get('low')! } });
    const opened = vi.fn();
    phone.lastTap = tap(1);
    onNoticeTap(opened)();
    onNoticeTap(opened);
    expect(opened.mock.calls).toEqual([['a1']]);
    phone.tapListeners.forEach((listener) => [tap(1), tap(2)].forEach(listener));
    expect(opened.mock.calls).toEqual([['a1'], ['a1']]);
  });
});

it('A7: only Android is offered a repeating booking, which outlasts a restart', async () => {
  expect((await start('ios')).notifier.bookRepeating).toBeUndefined();
  const { phone, notifier } = await startAllowed('android');
  await notifier.bookRepeating!(CAUTION, 30 * 60_000);
  expect([...phone.booked.values()]).toMatchObject([{ trigger: { repeats: true, seconds: 1800 } }]);
});

describe('channels on Android', () => {
  it('gives each level its own channel and sound, on the alarm volume', async () => {
    const { phone, notifier } = await startAllowed('android');
    await Promise.all([notifier.show(WARNING), notifier.show(CAUTION)]);
    const channels = [...phone.tray.values()].map(({ trigger }) =>
      phone.channels.get(trigger!.channelId!),
    );
    expect(channels).toMatchObject([
      { sound: 'warning.wav', audioAttributes: { usage: 4 } },
      { sound: 'caution.wav', audioAttributes: { usage: 4 } },
    ]);
  });

  it('A11: rejects a notification whose channel is blocked', async () => {
    const { phone, notifier } = await startAllowed('android');
    phone.channels.get('warnings-v1')!.importance = IMPORTANCE.NONE;
    await expect(notifier.show(WARNING)).rejects.toThrow('not allowed');
    await expect(notifier.show(CAUTION)).resolves.toBeUndefined();
  });

  it('still posts when the channels cannot be made, and makes them later', async () => {
    const { phone, notifier } = await start('android', 31);
    phone.channelsFail = true;
    await notifier.show(WARNING).catch(() => undefined);
    expect(phone.tray.get('low')?.sounded).toBe(true);
    phone.channelsFail = false;
    expect((await notifier.status()).channels).toEqual({ warning: 'ok', caution: 'ok' });
  });
});

describe('system settings', () => {
  it.each([
    ['notificationSettings', 'APP_NOTIFICATION_SETTINGS', 'test.app'],
    ['warningSettings', 'CHANNEL_NOTIFICATION_SETTINGS', 'warnings-v1'],
    ['cautionSettings', 'CHANNEL_NOTIFICATION_SETTINGS', 'cautions-v1'],
    ['batterySettings', 'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', 'package:test.app'],
    ['exactAlarmSettings', 'REQUEST_SCHEDULE_EXACT_ALARM', 'package:test.app'],
  ] as const)("opens %s, or else the app's own page", async (page, action, target) => {
    const phone = installPhone('android');
    const { openSystemSettings } = await import('@/services/system-settings.service');
    await openSystemSettings(page);
    phone.intentsFail = true;
    await openSystemSettings(page);
    expect(phone.intents.map(([first]) => first)).toEqual([action, 'app settings']);
    expect(JSON.stringify(phone.intents[0])).toContain(target);
  });
});
