import type { ReactNode } from 'react';
import { controls } from './controls';

export function SimulatorButton(): ReactNode {
  return controls && <controls.SimulatorSheet />;
}
