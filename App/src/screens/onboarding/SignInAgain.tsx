import type { ReactNode } from 'react';

export function SignInAgain(): ReactNode {
  return null;
}
