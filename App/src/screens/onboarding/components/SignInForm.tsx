import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { useForm } from '@/lib/useForm';
import { useAccount } from '@/stores/engine';
import { CredentialFields } from './CredentialFields';

export function SignInForm({ email = '' }: { email?: string }): ReactNode {
  const account = useAccount();
  const form = useForm({ email, password: '' });
  const [busy, setBusy] = useState(false);

  const submit = (): void => {
    if (busy) return;
    setBusy(true);
    void account
      .signIn(form.texts)
      .then(form.report)
      .finally(() => setBusy(false));
  };

  return (
    <>
      <CredentialFields form={form} onSubmit={submit} />
      {form.errors.form && <Notice tone="warning" message={form.errors.form} />}
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Caption className="text-center">
        Forgot your password? Whoever runs your server can set a new one.
      </Caption>
    </>
  );
}
