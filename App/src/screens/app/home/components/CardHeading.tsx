import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, TintedIcon } from '@/components/Icon';
import { Caption, Title } from '@/components/Text';
import type { Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';

interface CardHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
  onPress?: () => void;
}

/** The first row of a card. With `onPress` it leads to the card's own screen. */
export function CardHeading({ icon, tone, title, detail, onPress }: CardHeadingProps): ReactNode {
  const cramped = useCramped();
  const row = 'min-h-11 flex-row items-center gap-3';
  const content = (
    <>
      {!cramped && <TintedIcon icon={icon} tone={tone} size={44} />}
      <View className="flex-1">
        <Title role={onPress ? undefined : 'heading'}>{title}</Title>
        <Caption>{detail}</Caption>
      </View>
    </>
  );
  return onPress ? (
    <Pressable role="button" className={`${row} active:opacity-60`} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} tone="muted" />
    </Pressable>
  ) : (
    <View className={row}>{content}</View>
  );
}
