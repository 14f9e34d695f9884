import { describe, expect, it } from 'vitest';
import { assessReadiness, type PhoneStatus, type ReadinessInput } from '../../src/alarms/readiness';

const HEALTHY: PhoneStatus = {
  permission: 'granted',
  channels: { warning: 'ok', caution: 'ok' },
  doNotDisturb: false,
  batteryRestricted: false,
  backgroundRunning: true,
};

const heard = (minutes: number) => ({ link: 'connected', silentMs: minutes * 60_000 }) as const;

const assess = (input: Partial<ReadinessInput>) =>
  assessReadiness({
    status: HEALTHY,
    role: 'patient',
    platform: 'android',
    link: 'socket',
    sharing: true,
    ...input,
  });

describe('readiness', () => {
  it('shows no banner when all is well, yet vouches for nothing that it cannot read', () => {
    const { banner, checks } = assess({});
    expect(banner).toBeUndefined();
    expect(checks.filter(({ state }) => state === 'note').map(({ id }) => id)).toEqual([
      'exactAlarms',
      'volume',
    ]);
  });

  it.each<[Partial<PhoneStatus>, string, string]>([
    [{ permission: 'notAsked' }, 'Alarms cannot show outside the app', 'ask'],
    [{ permission: 'denied' }, 'Alarms cannot show outside the app', 'ask'],
    [{ permission: 'deniedForGood' }, 'Alarms cannot show outside the app', 'notificationSettings'],
    [{ permission: 'provisional' }, 'Notifications arrive silently', 'notificationSettings'],
    [{ soundAllowed: false }, 'Alarm sounds are off', 'notificationSettings'],
    [
      { channels: { warning: 'blocked', caution: 'ok' } },
      'Warnings are switched off',
      'warningSettings',
    ],
    [
      { channels: { warning: 'lowered', caution: 'blocked' } },
      'Warnings are turned down',
      'warningSettings',
    ],
    [
      { channels: { warning: 'ok', caution: 'lowered' } },
      'Cautions are turned down',
      'cautionSettings',
    ],
    [{ doNotDisturb: true }, 'Do Not Disturb may silence alarms', 'warningSettings'],
    [{ batteryRestricted: true }, 'Battery saving may delay alarms', 'batterySettings'],
    [{ volume: 0 }, 'Volume is too low to wake you', 'soundSettings'],
    [{ timeSensitive: false }, 'Time Sensitive notifications are off', 'notificationSettings'],
    [{ backgroundRunning: false }, 'Alarms stop when you leave the app', 'restartBackground'],
  ])('A11: %o names its cause and fix', (change, title, fix) => {
    for (const role of ['patient', 'caregiver'] as const) {
      expect(assess({ role, status: { ...HEALTHY, ...change } }).banner).toMatchObject({
        title,
        fix,
      });
    }
  });

  it.each([
    [{ radio: 'off', sensor: { link: 'disconnected', silentMs: 0 } }, ['Bluetooth is off']],
    [{ radio: 'denied' }, ['Bluetooth permission is needed', 'No sensor is paired']],
    [{ radio: 'closed' }, ['No sensor is paired']],
    [{ radio: 'ready', sensor: heard(20), patch: heard(20) }, []],
    [
      { radio: 'ready', sensor: heard(0), patch: heard(25) },
      ['The patch has been silent for 25 min'],
    ],
    ['elsewhere', []],
  ] as const)('A11: with %j the problems are %j, which Home says elsewhere', (devices, titles) => {
    const { checks, banner } = assess({ devices });
    expect(checks.filter(({ state }) => state === 'problem').map(({ title }) => title)).toEqual(
      titles,
    );
    expect(banner).toBeUndefined();
  });

  it('A11: the Scheduled Summary is a problem unless Time Sensitive notifications pass it', () => {
    const summary = (timeSensitive: boolean) =>
      assess({ status: { ...HEALTHY, scheduledSummary: true, timeSensitive } }).checks.find(
        ({ id }) => id === 'summary',
      );
    expect([summary(false), summary(true)]).toMatchObject([
      { state: 'problem', fix: 'notificationSettings' },
      { state: 'note', fix: 'notificationSettings' },
    ]);
  });

  it.each<[Partial<PhoneStatus>, boolean, boolean]>([
    [{ volume: 0.25 }, true, true],
    [{ permission: 'denied' }, true, false],
    [{ backgroundRunning: false }, true, false],
    [{ volume: 0.2 }, false, false],
    [{ volume: 1, headphones: true }, false, false],
    [{ soundRefused: 'inFront' }, false, false],
  ])(
    'A11: with %o a caregiver is reachable in front: %s, and put away: %s',
    (change, inFront, inBackground) => {
      for (const platform of ['android', 'ios'] as const) {
        const status = { ...HEALTHY, ...change };
        expect(assess({ role: 'caregiver', platform, status }).isHeard).toEqual({
          inFront,
          inBackground,
        });
      }
    },
  );

  it('A11: a status that could not be read is a problem', () => {
    expect(assess({ status: undefined }).banner?.title).toBe('Notifications could not be checked');
  });

  it("A11: a caregiver's iPhone that is not kept running says that it cannot be woken", () => {
    const iphone = {
      platform: 'ios',
      status: { permission: 'granted', criticalAllowed: true },
    } as const;
    expect(assess({ ...iphone, role: 'caregiver' }).banner?.fix).toBe('watchScreen');
    expect(assess({ ...iphone, role: 'patient' }).banner).toBeUndefined();
  });

  it('A11: an iPhone without critical alerts says what Silent mode can still silence', () => {
    const mute = (criticalAllowed?: boolean) =>
      assess({ platform: 'ios', status: { permission: 'granted', criticalAllowed } }).checks.find(
        ({ id }) => id === 'mute',
      )?.state;
    expect([mute(undefined), mute(false), mute(true)]).toEqual(['note', 'problem', 'ok']);
  });

  it('A11: a link to the server is not called well while no caregiver is reachable', () => {
    expect(assess({ nobodyReachable: true }).checks.find(({ id }) => id === 'link')).toMatchObject({
      state: 'note',
      title: 'No caregiver is reachable now',
    });
  });

  it('A11: a lost link is a problem for those who share, and never reads as connected', () => {
    expect(assess({ link: 'down' }).banner?.title).toBe('Caregivers are not getting your alarms');
    expect(assess({ link: 'down', role: 'caregiver' }).banner?.title).toBe(
      'Alarms cannot reach this phone',
    );
    expect(assess({ link: 'polling' }).banner).toBeUndefined();
    for (const input of [{ link: 'down', sharing: false }, { link: 'connecting' }] as const) {
      expect(assess(input).checks.find(({ id }) => id === 'link')?.state).toBe('note');
    }
  });

  it('A10: a viewer that is offline claims nothing about what caregivers get', () => {
    const { checks, banner } = assess({ devices: 'elsewhere', link: 'down' });
    expect([banner, checks.find(({ id }) => id === 'link')]).toEqual([undefined, undefined]);
  });

  it('offers a browser no settings page, and tells it to stay open', () => {
    for (const permission of ['deniedForGood', 'unsupported'] as const) {
      const { checks, banner } = assess({ platform: 'web', status: { permission } });
      expect(banner?.id).toBe('permission');
      expect(checks.filter(({ fix }) => fix)).toEqual([]);
      expect(checks.map(({ title }) => title)).toContain('Keep this tab open');
    }
  });
});
