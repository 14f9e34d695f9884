import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function TrendsScreen(): ReactNode {
  return <Screen title="Trends" />;
}
