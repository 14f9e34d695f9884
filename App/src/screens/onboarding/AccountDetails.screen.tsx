import { LIMITS, type GlucoseUnit } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/fields/Segmented';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { Refusal } from '@/components/Refusal';
import { Page } from '@/layouts/Page.layout';
import { GLUCOSE_UNIT_OPTIONS } from '@/lib/units';
import { useForm } from '@/lib/useForm';
import type { RouteProps } from '@/navigation/routes';
import { useAccount } from '@/stores/engine';
import { CredentialFields } from './components/CredentialFields';

export function AccountDetailsScreen({
  navigation,
  route,
}: RouteProps<'AccountDetails'>): ReactNode {
  const account = useAccount();
  const form = useForm({ displayName: '', email: '', password: '' });
  const [glucoseUnit, setGlucoseUnit] = useState<GlucoseUnit>('mg/dL');
  const guard = useLeaveGuard(form.edited);
  const isPatient = route.params.role === 'patient';

  const submit = async (): Promise<void> =>
    form.report(await account.register({ ...form.texts, ...route.params, glucoseUnit }));

  return (
    <Page
      title={isPatient ? 'Patient account' : 'Caregiver account'}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Refusal message={form.errors.form} />
          <Button label="Create account" onPress={submit} />
        </>
      }
    >
      {!isPatient && (
        <Notice message="Use the e-mail address that the patient invited. Their code works only with that one." />
      )}
      <TextField
        label="Name"
        hint={isPatient ? 'Your caregivers see it in your alarms.' : undefined}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('email')}
        {...form.field('displayName')}
      />
      <CredentialFields
        form={form}
        newPasswordHint={`At least ${LIMITS.passwordLength.min} characters.`}
      />
      <Segmented
        label="Glucose unit"
        hint="You can change it in Settings."
        options={GLUCOSE_UNIT_OPTIONS}
        value={glucoseUnit}
        onChange={setGlucoseUnit}
      />
      {guard.dialog}
    </Page>
  );
}
