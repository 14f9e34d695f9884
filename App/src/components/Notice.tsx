import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { OnTintContext } from './Button';
import { Icon } from './Icon';
import { Caption, Strong } from './Text';

const KINDS = {
  info: { tone: 'accent', icon: Info },
  good: { tone: 'good', icon: CircleCheck },
  caution: { tone: 'caution', icon: TriangleAlert },
  warning: { tone: 'warning', icon: OctagonAlert },
} as const;

interface NoticeProps {
  tone?: keyof typeof KINDS;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Its buttons. */
  children?: ReactNode;
  testID?: string;
}

export function Notice(props: NoticeProps): ReactNode {
  const { tone: kind = 'info', title, message, children, testID } = props;
  const { tone, icon } = KINDS[kind];
  const cramped = useCramped();
  return (
    <View
      role={kind === 'caution' || kind === 'warning' ? 'alert' : 'status'}
      testID={testID}
      className={cn('rounded-3xl bg-surface px-4', title ? 'gap-3 py-4' : 'gap-2 py-3')}
    >
      {/* Over the page’s grey, a tint would look muddy. */}
      <View className={cn('absolute inset-0 rounded-3xl', TONES[tone].tint)} />
      <View className={cramped ? 'gap-2' : 'flex-row gap-3'}>
        <View className={title ? 'pt-0.5' : undefined}>
          <Icon icon={props.icon ?? icon} tone={tone} />
        </View>
        <View className={cn('gap-0.5', !cramped && 'flex-1')}>
          {title && <Strong>{title}</Strong>}
          {message && <Caption tone="default">{message}</Caption>}
        </View>
      </View>
      <OnTintContext value>{children}</OnTintContext>
    </View>
  );
}
