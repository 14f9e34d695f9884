import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { TONES } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { OnTintContext } from './Button';
import { Icon } from './Icon';
import { useKeptInView } from './Keyboard';
import { Caption } from './Text';

interface RefusalProps {
  /** Nothing shows without it. */
  message?: string;
  /** A button for the way out. */
  children?: ReactNode;
  testID?: string;
}

/** Why a button did not act. Put it just above that button: in a screen, first in `footer`. */
export function Refusal({ message, children, testID = 'refusal' }: RefusalProps): ReactNode {
  const cramped = useCramped();
  const ref = useKeptInView(message);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View ref={ref} role="alert" testID={testID} className="overflow-hidden rounded-3xl bg-surface">
      <View className={`gap-2 px-4 py-3 ${TONES.warning.tint}`}>
        <View className="flex-row gap-3">
          {!cramped && <Icon icon={OctagonAlert} tone="warning" />}
          <Caption tone="default" className="flex-1 font-medium">
            {message}
          </Caption>
        </View>
        <OnTintContext value>{children}</OnTintContext>
      </View>
    </View>
  );
}
