import { cn } from 'heroui-native/utils';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useCramped } from '@/lib/useCramped';
import { Body } from '../Text';
import { Field, FIELD_BOX, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** For the one value that a screen is about, such as a dose. */
  large?: boolean;
  /** A button inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, unit, large, trailing, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  // A long unit must never squeeze the digits.
  const unitBelow = useCramped() && unit !== undefined && unit.length > 3;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} focused={focused}>
      <View
        className={cn(
          FIELD_BOX,
          !unitBelow && 'flex-row items-center',
          focused && 'border-accent outline-1 outline-accent',
          error && 'border-danger-ink outline-danger-ink',
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? unit}
          placeholderTextColorClassName="accent-muted"
          maxFontSizeMultiplier={large ? 1.4 : undefined}
          className={cn(
            'min-h-12.5 min-w-0 px-4 py-2 font-normal text-[1rem] text-foreground web:outline-none',
            !unitBelow && 'flex-1',
            (unit || trailing) && !unitBelow && 'pr-1',
            input.inputMode === 'decimal' && 'tabular-nums',
            large && 'min-h-16 font-semibold text-[30px] web:text-[min(1.875rem,42px)]',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit && (
          <Body tone="muted" className={unitBelow ? 'px-4 pb-2' : 'pr-3'}>
            {unit}
          </Body>
        )}
        {trailing}
      </View>
    </Field>
  );
}

/** Keeps the text as typed: Core parses it. There is no length limit, which would cut a paste. */
export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" autoComplete="off" autoCorrect={false} {...props} />;
}
