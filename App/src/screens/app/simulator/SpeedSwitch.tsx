import type { ReactNode } from 'react';
import { controls } from './controls';

export function SpeedSwitch(): ReactNode {
  return controls && <controls.FastSwitch />;
}
