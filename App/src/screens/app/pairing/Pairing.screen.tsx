import type { ReactNode } from 'react';
import { Screen } from '@/layouts/Screen.layout';

export function PairingScreen(): ReactNode {
  return <Screen title="Pairing" />;
}
