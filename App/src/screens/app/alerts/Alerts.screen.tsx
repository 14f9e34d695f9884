import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function AlertsScreen(): ReactNode {
  return <Screen title="Alerts" />;
}
