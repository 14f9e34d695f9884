import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { BackHandler, type View, type ViewProps } from 'react-native';

/** Keeps screen readers and touches out of what lies beneath a layer. */
export function coveredProps(covered: boolean): ViewProps {
  return { 'aria-hidden': covered, pointerEvents: covered ? 'none' : 'auto', collapsable: false };
}

/** While on top, a layer takes the back button from the screens beneath it. */
export function useModalBehaviour(onTop: boolean, onBack?: () => void): RefObject<View | null> {
  const back = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!onTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [onTop]);
  return useRef<View>(null);
}
