import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function TempBasalScreen(): ReactNode {
  return <Screen title="Temp basal" />;
}
