import { Platform } from 'react-native';
import type * as Controls from './Simulator.sheet';

// The test is written out here, because only then does the bundler leave the simulator out.
export const simulatorControls =
  Platform.OS === 'web' || process.env.EXPO_PUBLIC_SIMULATOR === '1'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('./Simulator.sheet') as typeof Controls)
    : undefined;
