import type { ReactNode } from 'react';
import { Page } from '@/layouts/Page.layout';

export function WelcomeScreen(): ReactNode {
  return <Page title="Welcome" />;
}
