import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function HistoryScreen(): ReactNode {
  return <Screen title="History" />;
}
