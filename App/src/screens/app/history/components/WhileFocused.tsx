import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/**
 * Mounts a list or a chart only while its screen is in front. A covered list measures every row as
 * zero high, so it would draw them all and ask for more without end.
 */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}
