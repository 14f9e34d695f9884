import { Platform, type PressableProps } from 'react-native';

/** A checkbox, switch or radio. On the web only a button would answer Space by itself. */
export function choiceProps(
  role: 'checkbox' | 'switch' | 'radio',
  checked: boolean,
  onPress: () => void,
): PressableProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return { role, 'aria-checked': checked, onPress, ...(Platform.OS === 'web' && { onKeyDown }) };
}
