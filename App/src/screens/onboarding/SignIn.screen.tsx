import type { ReactNode } from 'react';
import { Page } from '@/layouts/Page.layout';
import type { RouteProps } from '@/navigation/routes';
import { SignInForm } from './components/SignInForm';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactNode {
  return (
    <Page title="Sign in" onBack={() => navigation.goBack()}>
      <SignInForm />
    </Page>
  );
}
