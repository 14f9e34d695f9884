import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

export function Backdrop({ onPress }: { onPress?: () => void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      className="absolute inset-0 cursor-auto bg-black/60"
      onPress={onPress}
    />
  );
}
