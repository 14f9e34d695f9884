import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useUnloadGuard } from '@/lib/useUnloadGuard';
import { IconButton } from '../Button';
import { AboveKeyboard } from '../Keyboard';
import { Title } from '../Text';
import { Backdrop, Layer } from './Layer';
import { DiscardDialog } from './LeaveGuard';

const ENTERING = Platform.OS === 'web' ? undefined : SlideInDown.duration(220);

const UnsavedContext = createContext<((unsaved: boolean) => void) | undefined>(undefined);

/** For a form inside a sheet: while it is unsaved, closing the sheet asks first. */
export function useSheetGuard(unsaved: boolean): void {
  const setUnsaved = use(UnsavedContext);
  useUnloadGuard(unsaved);
  useLayoutEffect(() => {
    setUnsaved?.(unsaved);
    return () => setUnsaved?.(false);
  }, [setUnsaved, unsaved]);
}

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Mounted only while open. Keep typed text in the state of a component in here. */
  children: ReactNode;
}

function OpenSheet({ title, onClose, children }: SheetProps): ReactNode {
  // Not state, so that a close which comes straight after a keystroke already knows of it.
  const unsaved = useRef(false);
  const setUnsaved = useCallback((value: boolean) => {
    unsaved.current = value;
  }, []);
  const [asking, setAsking] = useState(false);
  const close = (): void => (unsaved.current ? setAsking(true) : onClose());
  return (
    <>
      <Layer kind="sheet" label={title} onBack={close}>
        <AboveKeyboard>
          <View className="flex-1 items-center justify-end pt-safe-offset-8">
            <Backdrop onPress={close} />
            <Animated.View
              entering={ENTERING}
              style={{ width: '100%', maxWidth: 560, flexShrink: 1 }}
            >
              <View className="shrink overflow-hidden rounded-t-4xl border border-b-0 border-border bg-background">
                <View className="flex-row items-center gap-3 py-4 pr-4 pl-5">
                  <Title className="flex-1">{title}</Title>
                  <IconButton icon={X} label="Close" onPress={close} />
                </View>
                <ScrollView
                  tabIndex={Platform.OS === 'web' ? 0 : undefined}
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-4 px-4 pt-0.5 pb-safe-offset-6"
                >
                  <UnsavedContext value={setUnsaved}>{children}</UnsavedContext>
                </ScrollView>
              </View>
            </Animated.View>
          </View>
        </AboveKeyboard>
      </Layer>
      <DiscardDialog open={asking} onConfirm={onClose} onCancel={() => setAsking(false)} />
    </>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  return props.open ? <OpenSheet {...props} /> : null;
}
