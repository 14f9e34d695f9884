import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser keeps the focused field in view by itself.
function Unchanged({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { Unchanged as AboveKeyboard, Unchanged as KeyboardRoot, Unchanged as OnKeyboard };

/** Scrolls an element into view whenever it has a new message. */
export function useKeptInView(message?: string): Ref<HTMLElement> {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    if (message) ref.current?.scrollIntoView({ block: 'nearest' });
  }, [message]);
  return ref;
}

export function FormScroll({ children, contentContainerStyle }: ScrollViewProps): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={contentContainerStyle}>
      {children}
    </ScrollView>
  );
}
