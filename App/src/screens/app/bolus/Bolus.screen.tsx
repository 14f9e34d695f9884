import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function BolusScreen(): ReactNode {
  return <Screen title="Bolus" />;
}
