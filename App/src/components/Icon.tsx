import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useToneColor, type Tone } from '@/lib/tone';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
}

/** Decoration: the words beside it carry its meaning. */
export function Icon({ icon: Glyph, tone = 'default', size = 20, ...rest }: IconProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} {...rest} />
    </View>
  );
}

export function TintedIcon({ icon, tone = 'accent', size = 40 }: IconProps): ReactNode {
  return (
    <View
      className={cn('items-center justify-center', TONES[tone].tint)}
      style={{ width: size, height: size, borderRadius: size * 0.38 }}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
