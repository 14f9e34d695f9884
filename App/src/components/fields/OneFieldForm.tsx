import { isBlank, type Outcome } from '@companion/core';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../Button';
import { useSheetGuard } from '../overlays/Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface OneFieldFormProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  submitLabel: string;
  onSubmit: (text: string) => Outcome<unknown> | Promise<Outcome<unknown>>;
  onAccepted?: () => void;
}

/** A field and its button. A refusal shows under the field, and accepted text is cleared. */
export function OneFieldForm(props: OneFieldFormProps): ReactNode {
  const { submitLabel, onSubmit, onAccepted, ...field } = props;
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  // A second tap or Enter can come before the next render, and must not save a reading twice.
  const sentText = useRef<string>(undefined);
  useSheetGuard(!isBlank(text));

  function type(typed: string): void {
    sentText.current = undefined;
    setText(typed);
    setError(undefined);
  }

  async function submit(): Promise<void> {
    if (busy || sentText.current === text) return;
    sentText.current = text;
    setBusy(true);
    const outcome = await onSubmit(text);
    setBusy(false);
    setError(outcome.ok ? undefined : outcome.message);
    if (outcome.ok) {
      setText('');
      Keyboard.dismiss();
      onAccepted?.();
    } else {
      sentText.current = undefined;
    }
  }

  return (
    <>
      <TextField
        {...field}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={type}
        onSubmitEditing={() => void submit()}
      />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
