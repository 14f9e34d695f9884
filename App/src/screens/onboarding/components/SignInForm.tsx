import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Refusal } from '@/components/Refusal';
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
      <Refusal message={form.errors.form} />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Caption className="text-center">
        Forgot your password? Ask the person who runs your server to reset it.
      </Caption>
    </>
  );
}
