import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function WatchScreen(): ReactNode {
  return <Screen title="Watch" />;
}
