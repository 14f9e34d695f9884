import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TONES, type Tone } from '@/lib/tone';

type Props = TextProps & { tone?: Tone };

function textStyle(classes: string, defaults: Props = {}): (props: Props) => ReactNode {
  return function StyledText(props) {
    const { tone = 'default', className, ...rest } = { ...defaults, ...props };
    return (
      <Text className={cn('max-w-full min-w-0', classes, TONES[tone].text, className)} {...rest} />
    );
  };
}

// The three largest styles grow less than body text, so that a whole dose always fits a line.

/** The one number that a screen is about. */
export const Display = textStyle(
  'font-semibold text-[64px] leading-[72px] tracking-tighter tabular-nums',
  {
    maxFontSizeMultiplier: 1.1,
  },
);

/** A page's title, or a large figure. */
export const Headline = textStyle(
  'font-semibold text-[30px] leading-[1.2] tracking-tight tabular-nums web:text-[min(1.875rem,36px)]',
  { maxFontSizeMultiplier: 1.2 },
);

/** The heading of a card or a sheet. */
export const Title = textStyle(
  'font-semibold text-[20px] leading-[1.3] tracking-tight tabular-nums web:text-[min(1.25rem,32px)]',
  { maxFontSizeMultiplier: 1.6, role: 'heading' },
);

// Prose goes without tabular numerals, which in Inter also widen every hyphen.
export const Body = textStyle('font-normal text-base');

export const Strong = textStyle('font-medium text-base tabular-nums');

export const Caption = textStyle('font-normal text-sm', { tone: 'muted' });

export const Overline = textStyle('font-medium text-xs uppercase', { tone: 'muted' });
