import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { useCaregiver } from '@/stores/engine';

export function RedeemForm({ onLinked }: { onLinked?: () => void }): ReactNode {
  const { care, user } = useCaregiver();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  const redeem = async (): Promise<void> => {
    if (busy) return;
    setBusy(true);
    const outcome = await care.redeem(code);
    setBusy(false);
    if (!outcome.ok) return setError(outcome.message);
    setError(undefined);
    setCode('');
    Keyboard.dismiss();
    onLinked?.();
  };

  return (
    <>
      <TextField
        label="Enter invite code"
        hint={`Six digits, from a patient who has invited ${user.email}.`}
        error={error}
        value={code}
        inputMode="numeric"
        autoComplete="off"
        onChangeText={setCode}
        onSubmitEditing={() => void redeem()}
      />
      <Button label="Link patient" busy={busy} onPress={redeem} />
    </>
  );
}
