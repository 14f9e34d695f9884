import { Platform } from 'react-native';

/** A browser has no other devices. A phone holds the simulator only when it is built to. */
export const IS_SIMULATOR_BUILD =
  Platform.OS === 'web' || process.env.EXPO_PUBLIC_SIMULATOR === '1';
