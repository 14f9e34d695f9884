import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function BasalProgramScreen(): ReactNode {
  return <Screen title="Basal program" />;
}
