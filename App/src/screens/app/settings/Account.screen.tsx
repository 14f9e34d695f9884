import { LIMITS } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { showToast } from '@/components/overlays/Toast';
import { Refusal } from '@/components/Refusal';
import { Screen } from '@/layouts/Screen.layout';
import { useForm, type Form } from '@/lib/useForm';
import { useAccount, useEngine } from '@/stores/engine';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;
const CURRENT = { ...SECRET, autoComplete: 'current-password' } as const;
const NO_PASSWORDS = { password: '', newPassword: '' };

const DELETING = {
  patient:
    'All your readings, doses and settings are erased for good. Your caregivers are told, and get no more alarms.',
  caregiver: 'You get no more alarms. The people who share with you are told.',
};

function NameCard({ form }: { form: Form<'displayName'> }): ReactNode {
  const account = useAccount();
  const save = async (): Promise<void> => {
    const outcome = await account.rename(form.texts.displayName);
    form.report(outcome);
    if (outcome.ok) showToast('Name saved');
  };
  return (
    <Card>
      <TextField label="Name" autoComplete="name" {...form.field('displayName')} />
      <Refusal message={form.errors.form} />
      <Button label="Save name" variant="secondary" onPress={save} />
    </Card>
  );
}

function PasswordCard({ form }: { form: Form<keyof typeof NO_PASSWORDS> }): ReactNode {
  const account = useAccount();
  const save = async (): Promise<void> => {
    const outcome = await account.changePassword(form.texts);
    form.report(outcome);
    if (!outcome.ok) return;
    form.fill(NO_PASSWORDS);
    showToast('Password changed');
  };
  return (
    <Card>
      <TextField label="Current password" {...CURRENT} {...form.field('password')} />
      <TextField
        label="New password"
        hint={`At least ${LIMITS.passwordLength.min} characters. Your other phones will have to sign in again.`}
        autoComplete="new-password"
        {...SECRET}
        {...form.field('newPassword')}
      />
      <Refusal message={form.errors.form} />
      <Button label="Change password" variant="secondary" onPress={save} />
    </Card>
  );
}

function DeleteDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const account = useAccount();
  const { role } = useEngine();
  const form = useForm({ password: '' });
  return (
    <ConfirmDialog
      open
      destructive
      title="Delete your account?"
      message={DELETING[role]}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      onConfirm={async () => form.report(await account.deleteAccount(form.texts.password))}
      onCancel={onCancel}
    >
      <TextField label="Password" {...CURRENT} {...form.field('password')} />
      <Refusal message={form.errors.form} />
    </ConfirmDialog>
  );
}

export function AccountScreen(): ReactNode {
  const savedName = useStore(useAccount().user)?.displayName ?? '';
  const name = useForm({ displayName: savedName });
  const passwords = useForm(NO_PASSWORDS);
  const [deleting, setDeleting] = useState(false);
  const isTyping = Object.values(passwords.texts).some((text) => text !== '');
  const guard = useLeaveGuard(isTyping || name.texts.displayName.trim() !== savedName);
  return (
    <Screen title="Account">
      <NameCard form={name} />
      <PasswordCard form={passwords} />
      <Button label="Delete account" variant="dangerSoft" onPress={() => setDeleting(true)} />
      {deleting && <DeleteDialog onCancel={() => setDeleting(false)} />}
      {guard.dialog}
    </Screen>
  );
}
