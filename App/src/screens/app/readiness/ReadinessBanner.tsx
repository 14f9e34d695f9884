import type { ReactNode } from 'react';

export function ReadinessBanner(): ReactNode {
  return null;
}
