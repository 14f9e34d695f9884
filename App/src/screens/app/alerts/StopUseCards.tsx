import type { ReactNode } from 'react';

export function StopUseCards(): ReactNode {
  return null;
}
