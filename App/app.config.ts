import type { ExpoConfig } from 'expo/config';

// docs/phone-builds.md describes these settings.
const appId = process.env.APP_ID ?? 'com.example.insulinpatchcompanion';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const development = process.env.DEVELOPMENT_BUILD === '1';
const criticalAlerts = process.env.EXPO_PUBLIC_CRITICAL_ALERTS === '1';

if (serverUrl && !development && !/^https:\/\//i.test(serverUrl)) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must begin with https://, unless DEVELOPMENT_BUILD=1.');
}

// Two plugins write this one text, and either would remove it if told that it is not needed.
const faceIDPermission =
  'Face ID confirms that it is you before insulin is given or therapy settings change.';

const BLUE = '#0a6ee0';

const androidPermissions = (names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Insulin Patch Companion',
  slug: 'insulin-patch-companion',
  version: '0.3.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: { output: 'single', bundler: 'metro', favicon: './assets/images/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          // To measure the time between the app's own events. Only such ages leave the phone.
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
    infoPlist: {
      // Alarms play while the phone is locked. The Bluetooth plugin adds its own mode.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: development,
      },
    },
  },
  android: {
    package: appId,
    // A restored backup would bind a second phone to the patch, and holds health records.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    permissions: androidPermissions([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'WAKE_LOCK',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      // A `connectedDevice` service throws without this or Bluetooth, which the user can withdraw.
      'CHANGE_NETWORK_STATE',
    ]),
    blockedPermissions: [
      ...androidPermissions([
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // First in the list, so that its changes are made last.
    './plugins/with-alarm-delivery.ts',
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BLUE,
        sounds: ['./assets/sounds/warning.wav', './assets/sounds/caution.wav'],
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Bluetooth is how the app reads your glucose sensor and controls your insulin patch.',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#f5f5f5',
        dark: { backgroundColor: '#060607' },
      },
    ],
  ],
};

export default config;
