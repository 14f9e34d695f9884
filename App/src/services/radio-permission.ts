import { PermissionsAndroid, Platform, type Permission } from 'react-native';

/** Android 12, which gave Bluetooth permissions of its own. Before it a scan counted as locating. */
const NEARBY_DEVICES_API = 31;

function neededPermissions(): Permission[] {
  // iOS asks by itself, when the manager is made.
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= NEARBY_DEVICES_API
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/**
 * Gives a check that prompts the first time only. Each attempt to reconnect opens the radio, and
 * must not put the prompt up again.
 */
export function createPermissionCheck(): () => Promise<boolean> {
  let hasAsked = false;

  async function isGranted(): Promise<boolean> {
    const grants = neededPermissions().map((permission) => PermissionsAndroid.check(permission));
    return (await Promise.all(grants)).every(Boolean);
  }

  return async () => {
    if (await isGranted()) return true;
    if (hasAsked) return false;
    // This rejects when the app runs without a screen, and then nobody has been asked.
    await PermissionsAndroid.requestMultiple(neededPermissions());
    hasAsked = true;
    return isGranted();
  };
}
