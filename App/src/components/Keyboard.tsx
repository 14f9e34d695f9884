import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for a field's error beneath it. */
const BELOW_FIELD_PT = 56;

interface Wrapper {
  children: ReactNode;
}

export { KeyboardProvider as KeyboardRoot };

/** Scrolls the focused field clear of the keyboard, and of a footer that rides on it. */
export function FormScroll(props: ScrollViewProps & { footerHeight: number }): ReactNode {
  const { footerHeight, ...scroll } = props;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + BELOW_FIELD_PT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...scroll}
    />
  );
}

/** On a phone `FormScroll` already leaves room for a message beneath the focused field. */
export const useKeptInView: (message?: string) => Ref<View> = () => null;

export function OnKeyboard({ children }: Wrapper): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Fills what the keyboard leaves of the window. */
export function AboveKeyboard({ children }: Wrapper): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
