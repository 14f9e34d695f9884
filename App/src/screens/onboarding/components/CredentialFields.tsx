import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { TextField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import type { Form } from '@/lib/useForm';

interface CredentialFieldsProps {
  form: Pick<Form<'email' | 'password'>, 'field' | 'focus'>;
  /** Given when the password is being chosen. */
  newPasswordHint?: string;
  onSubmit?: () => void;
}

export function CredentialFields(props: CredentialFieldsProps): ReactNode {
  const { form, newPasswordHint, onSubmit } = props;
  const [shown, setShown] = useState(false);
  return (
    <>
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('password')}
        {...form.field('email')}
      />
      <TextField
        label="Password"
        hint={newPasswordHint}
        secureTextEntry={!shown}
        autoComplete={newPasswordHint ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
        trailing={
          <Pressable
            role="button"
            aria-label={shown ? 'Hide password' : 'Show password'}
            className="size-12 items-center justify-center active:opacity-60"
            onPress={() => setShown(!shown)}
          >
            <Icon icon={shown ? EyeOff : Eye} tone="muted" />
          </Pressable>
        }
        {...form.field('password')}
      />
    </>
  );
}
