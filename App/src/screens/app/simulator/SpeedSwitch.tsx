import type { ReactNode } from 'react';
import { simulatorControls } from './controls';

export function SpeedSwitch(): ReactNode {
  return simulatorControls && <simulatorControls.FastSwitch />;
}
