import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser keeps the focused field in view by itself.
function Unchanged({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { Unchanged as AboveKeyboard, Unchanged as KeyboardRoot, Unchanged as OnKeyboard };

export function FormScroll({ children, contentContainerStyle }: ScrollViewProps): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={contentContainerStyle}>
      {children}
    </ScrollView>
  );
}
