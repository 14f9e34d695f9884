import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Caption } from './Text';

interface StatusLineProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  /** What a tap does, in a word or two. Without it, a chevron says that the line opens. */
  action?: string;
  onPress?: () => void;
  testID?: string;
}

/** Something that is running or wrong, in one line that opens. */
export function StatusLine(props: StatusLineProps): ReactNode {
  const { tone, icon, title, action, onPress, testID } = props;
  const cramped = useCramped();
  const row = cn('min-h-12 px-4 py-2', TONES[tone].tint, !cramped && 'flex-row items-center gap-3');
  return (
    <View role="status" testID={testID} className="overflow-hidden rounded-3xl bg-surface">
      <Tappable className={row} onPress={onPress}>
        {!cramped && <Icon icon={icon} tone={tone} />}
        <Caption tone="default" className={cn('font-medium', !cramped && 'flex-1')}>
          {title}
        </Caption>
        {action ? (
          <Caption tone="accent" className="font-semibold">
            {action}
          </Caption>
        ) : (
          onPress && !cramped && <Icon icon={ChevronRight} tone="muted" size={18} />
        )}
      </Tappable>
    </View>
  );
}
