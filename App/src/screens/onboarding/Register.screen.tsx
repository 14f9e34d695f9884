import type { ReactNode } from 'react';
import { Page } from '@/layouts/Page.layout';

export function RegisterScreen(): ReactNode {
  return <Page title="Register" />;
}
