import type { ReactNode } from 'react';

export function AlarmTakeover(): ReactNode {
  return null;
}
