import type { ReactNode } from 'react';
import { Banners } from '@/layouts/Banners';
import { Screen } from '@/layouts/Screen.layout';

export function CaregiverHomeScreen(): ReactNode {
  return (
    <Screen title="Home">
      <Banners />
    </Screen>
  );
}
