import { Portal } from 'heroui-native/portal';
import { use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { ScreenBoundary } from '@/layouts/Boundaries';
import { CautionBanner } from '@/screens/app/alerts/CautionBanner';
import { EngineContext } from '@/stores/engine';
import { LAYER_RANKS, openLayer, useCovered } from '@/stores/layers';
import { coveredProps, useModalBehaviour } from './modal';

interface LayerProps {
  kind: keyof typeof LAYER_RANKS;
  label: string;
  /** Android's back button, or Escape. Without it they do nothing. */
  onBack?: () => void;
  children: ReactNode;
}

function Frame({ kind, label, onBack, children }: LayerProps): ReactNode {
  const id = useId();
  const rank = LAYER_RANKS[kind];
  const covered = useCovered(id);
  const ref = useModalBehaviour(!covered, onBack);
  useLayoutEffect(() => openLayer({ id, rank }), [id, rank]);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      ref={ref}
      role={kind === 'alarm' ? 'alertdialog' : 'dialog'}
      aria-label={label}
      aria-modal={!covered}
      tabIndex={-1}
      className="web:outline-none"
      style={[StyleSheet.absoluteFill, { zIndex: rank }]}
      onAccessibilityEscape={onBack}
      {...coveredProps(covered)}
    >
      {kind !== 'alarm' && !covered && (
        <CautionBanner className="bg-black/60 px-4 pt-safe-offset-2" />
      )}
      <View className="flex-1">
        <ScreenBoundary onBack={onBack}>{children}</ScreenBoundary>
      </View>
    </View>
  );
}

/**
 * Covers the window for as long as it is mounted. Layers are views in the app's own window: a
 * native sheet or modal would lie over an alarm, and iOS presents only one of them at a time.
 */
export function Layer(props: LayerProps): ReactNode {
  const name = useId();
  const engine = use(EngineContext);
  return (
    <Portal name={name}>
      <EngineContext value={engine}>
        <Frame {...props} />
      </EngineContext>
    </Portal>
  );
}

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
