import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'connectedDevice|specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Receives and sounds glucose and insulin patch alarms in real time.',
      },
    },
  ],
};

const RECEIVER_NAME = 'expo.modules.alarmsupport.RestartReceiver';

const RECEIVER = {
  $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' as const },
  'intent-filter': [
    {
      action: ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED'].map((name) => ({
        $: { 'android:name': `android.intent.action.${name}` },
      })),
    },
  ],
};

/** Gives the background service its types, starts it after a restart, and bars plain HTTP. */
const withAlarmService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    application.service = [...(others ?? []), SERVICE];
    const receivers = application.receiver?.filter(({ $ }) => $['android:name'] !== RECEIVER_NAME);
    application.receiver = [...(receivers ?? []), RECEIVER];
    // The debug variant's own manifest allows it again, for the development server.
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

/** expo-notifications always adds this, but alarms here use no push vendor. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withAlarmDelivery: ConfigPlugin = (config) => withoutPush(withAlarmService(config));

export default withAlarmDelivery;
