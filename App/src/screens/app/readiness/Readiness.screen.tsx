import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function ReadinessScreen(): ReactNode {
  return <Screen title="Alarm readiness" />;
}
