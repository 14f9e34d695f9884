import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function TherapyScreen(): ReactNode {
  return <Screen title="Therapy" />;
}
