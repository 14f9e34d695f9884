import type { ReactNode } from 'react';

export function SimulatorButton(): ReactNode {
  return null;
}
