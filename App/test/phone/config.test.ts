import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

type Element = { $: Record<string, string> };

/** The native projects' settings once every plugin has run. */
async function introspect(settings: Record<string, string>) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [cli, 'config', '--type', 'introspect', '--json'],
    {
      cwd: fileURLToPath(new URL('../..', import.meta.url)),
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  const config = JSON.parse(stdout);
  return { ...config._internal.modResults, privacy: config.ios.privacyManifests };
}

const names = (elements: Element[]) =>
  elements.map(({ $ }) => $['android:name']!.split('.').at(-1)).sort();

describe('a release build', () => {
  let native: Awaited<ReturnType<typeof introspect>>;
  beforeAll(async () => {
    native = await introspect({ EXPO_PUBLIC_SERVER_URL: 'https://example.com' });
  });

  it('asks Android for these permissions, and strikes out those that libraries add', () => {
    const all: Element[] = native.android.manifest.manifest['uses-permission'];
    expect(names(all.filter(({ $ }) => $['tools:node'] !== 'remove'))).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(names(all.filter(({ $ }) => $['tools:node'] === 'remove'))).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('uses location only where Android 11 and older need it for a scan', () => {
    const { manifest } = native.android.manifest;
    expect(
      manifest['uses-permission-sdk-23'].map(({ $ }: Element) => $['android:maxSdkVersion']),
    ).toEqual(['30', '30']);
    expect(manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({ 'android:usesPermissionFlags': 'neverForLocation' }),
    });
  });

  it('has one Android service with both types, no backup and no plain HTTP', () => {
    expect(native.android.manifest.manifest.application).toMatchObject([
      {
        $: { 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' },
        service: [
          {
            $: {
              'android:foregroundServiceType': 'connectedDevice|specialUse',
              'android:exported': 'false',
            },
            property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
          },
        ],
      },
    ]);
  });

  it('lets the service start as a connected device after Bluetooth permission is withdrawn', () => {
    // Android 14 throws unless the app holds one of these, or a Bluetooth permission.
    const beyondWithdrawal = ['CHANGE_NETWORK_STATE', 'CHANGE_WIFI_STATE', 'NFC', 'TRANSMIT_IR'];
    const held = names(native.android.manifest.manifest['uses-permission']);
    expect(beyondWithdrawal.filter((name) => held.includes(name))).toHaveLength(1);
  });

  it('A7: starts watching again when Android restarts or the app is updated', () => {
    const [receiver] = native.android.manifest.manifest.application[0].receiver;
    expect(receiver.$['android:name']).toBe('expo.modules.alarmsupport.RestartReceiver');
    expect(names(receiver['intent-filter'][0].action)).toEqual([
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
    ]);
  });

  it('gives iOS time-sensitive notifications, audio and Bluetooth, without push or plain HTTP', () => {
    const { entitlements, infoPlist } = native.ios;
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'bluetooth-central']);
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('gives Apple its reason for reading the boot clock', () => {
    expect(native.privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
      NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
    });
  });

  it('refuses a plain HTTP server address', async () => {
    await expect(introspect({ EXPO_PUBLIC_SERVER_URL: 'http://localhost:3000' })).rejects.toThrow(
      'must begin with https://',
    );
  });
});

it('adds critical alerts and local HTTP, behind their flags, and always keeps background audio', async () => {
  const { ios } = await introspect({
    EXPO_PUBLIC_CRITICAL_ALERTS: '1',
    EXPO_PUBLIC_IOS_KEEP_ALIVE: '0',
    DEVELOPMENT_BUILD: '1',
    EXPO_PUBLIC_SERVER_URL: 'http://localhost:3000',
  });
  expect(ios.entitlements['com.apple.developer.usernotifications.critical-alerts']).toBe(true);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'bluetooth-central']);
});
