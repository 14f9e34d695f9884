import type { ReactNode } from 'react';
import { Page } from '@/layouts/Page.layout';

export function SignInScreen(): ReactNode {
  return <Page title="SignIn" />;
}
