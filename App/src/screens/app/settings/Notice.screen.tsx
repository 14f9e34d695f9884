import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function NoticeScreen(): ReactNode {
  return <Screen title="Notice" />;
}
