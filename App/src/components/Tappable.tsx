import { cn } from 'heroui-native/utils';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '@/lib/useArmed';
import { LAYER_RANKS } from '@/stores/layers';

/** How far the second tap of a double tap may land from the first. */
const REACH_PT = 32;

const useLastTap = create<{ at?: { x: number; y: number } }>(() => ({}));

/** False for the second tap of a double tap. A key press has no position, and always counts. */
export function isFirstTap(event: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event.nativeEvent;
  if (!x && !y) return true;
  const { at } = useLastTap.getState();
  if (at && Math.max(Math.abs(x - at.x), Math.abs(y - at.y)) < REACH_PT) return false;
  useLastTap.setState({ at: { x, y } });
  return true;
}

/**
 * Covers the spot that was just tapped, for a moment. So a second tap reaches neither the same
 * button nor whatever has taken its place: a tab, a field or another screen's button.
 */
export function DoubleTapCover(): ReactNode {
  const { at } = useLastTap();
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => useLastTap.setState({ at: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [at]);
  if (!at) return null;
  return (
    <View aria-hidden pointerEvents="box-none" style={OVER_SCREENS}>
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={{ left: at.x - REACH_PT, top: at.y - REACH_PT, ...SPOT }}
      />
    </View>
  );
}

// An alarm lies above it, and holds stray taps back in its own way.
const OVER_SCREENS = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  zIndex: LAYER_RANKS.alarm - 1,
} as const;

const SPOT = { position: 'absolute', width: 2 * REACH_PT, height: 2 * REACH_PT } as const;

interface TappableProps extends ViewProps {
  /** Without it, this is a plain view. */
  onPress?: () => void;
  /** For a stepper, where each quick tap is meant. */
  repeatable?: boolean;
  disabled?: boolean;
}

/** A button of any shape that takes a double tap as one, and dims while it is pressed. */
export function Tappable({ onPress, repeatable, ...props }: TappableProps): ReactNode {
  if (!onPress) return <View {...props} />;
  return (
    <Pressable
      {...props}
      role="button"
      className={cn('active:opacity-60', props.className)}
      onPress={(event) => (repeatable || isFirstTap(event)) && onPress()}
    />
  );
}
