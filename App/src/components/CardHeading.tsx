import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { Icon, TintedIcon } from './Icon';
import { Tappable } from './Tappable';
import { Caption, Title } from './Text';

interface CardHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** The first row of a card. With `onPress` it leads to the card's own screen. */
export function CardHeading({ icon, tone, title, detail, onPress }: CardHeadingProps): ReactNode {
  const cramped = useCramped();
  return (
    <Tappable className="min-h-11 flex-row items-center gap-3" onPress={onPress}>
      {!cramped && <TintedIcon icon={icon} tone={tone} size={44} />}
      <View className="flex-1">
        <Title
          role={onPress ? undefined : 'heading'}
          className="text-[18px] leading-[1.3] web:text-[min(1.125rem,28px)]"
        >
          {title}
        </Title>
        {detail && <Caption>{detail}</Caption>}
      </View>
      {onPress && <Icon icon={ChevronRight} tone="muted" />}
    </Tappable>
  );
}
