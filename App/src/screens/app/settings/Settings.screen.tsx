import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings" />;
}
