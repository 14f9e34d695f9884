import { LIMITS } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Caption, Title } from '@/components/Text';
import { usePatient } from '@/stores/engine';

export function InviteForm(): ReactNode {
  const { sharing } = usePatient();
  const [email, setEmail] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  const invite = async (): Promise<void> => {
    if (busy) return;
    setBusy(true);
    const outcome = await sharing.invite(email);
    setBusy(false);
    if (!outcome.ok) return setError(outcome.message);
    setError(undefined);
    setEmail('');
    Keyboard.dismiss();
  };

  return (
    <Card>
      <Title>Invite a caregiver</Title>
      <Caption>
        They see your glucose and delivery history and get your alarms. They cannot control your
        patch.
      </Caption>
      <TextField
        label="Caregiver’s e-mail"
        hint={`No e-mail is sent. You get a code to pass on, valid for ${LIMITS.inviteHours} hours.`}
        error={error}
        value={email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setEmail}
        onSubmitEditing={() => void invite()}
      />
      <Button label="Create invite code" busy={busy} onPress={invite} />
    </Card>
  );
}
