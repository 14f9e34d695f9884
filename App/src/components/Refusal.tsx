import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeptInView } from './Keyboard';
import { Notice } from './Notice';

interface RefusalProps {
  /** Nothing shows without it. */
  message?: string;
  /** A button for the way out. */
  children?: ReactNode;
  testID?: string;
}

/** Why a button did not act. Put it just above that button: in a screen, first in `footer`. */
export function Refusal({ message, children, testID = 'refusal' }: RefusalProps): ReactNode {
  const ref = useKeptInView(message);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View ref={ref}>
      <Notice tone="warning" message={message} testID={testID}>
        {children}
      </Notice>
    </View>
  );
}
