import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function SharingScreen(): ReactNode {
  return <Screen title="Sharing" />;
}
