import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function BasalProgramsScreen(): ReactNode {
  return <Screen title="Basal programs" />;
}
