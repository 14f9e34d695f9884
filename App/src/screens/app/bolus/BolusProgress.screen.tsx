import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function BolusProgressScreen(): ReactNode {
  return <Screen title="Bolus" />;
}
