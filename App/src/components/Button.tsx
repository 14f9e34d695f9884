import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, View, type GestureResponderEvent } from 'react-native';
import { useToneColor } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { Icon } from './Icon';
import { isFirstTap, Tappable } from './Tappable';
import { Strong } from './Text';

const VARIANTS = {
  primary: { hero: 'primary', tone: 'inverse' },
  secondary: { hero: 'tertiary', tone: 'default' },
  // HeroUI's own ghost variant cannot read the theme's colours in a browser, and logs an error.
  quiet: { hero: 'tertiary', tone: 'accent' },
  danger: { hero: 'danger', tone: 'inverse' },
  dangerSoft: { hero: 'danger-soft', tone: 'warning' },
} as const;

const SIZES = { small: 'min-h-11 py-2', medium: 'min-h-13 py-3', large: 'min-h-16 py-4' };

/** On a tint, a grey button would look muddy. */
export const OnTintContext = createContext(false);

export interface ButtonProps {
  label: string;
  /** While a promise that it returns is open, the button is busy and takes no second press. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where the label alone would not tell two buttons apart. */
  accessibleName?: string;
  /** Each quick tap is meant. Otherwise a double tap counts as one. */
  repeatable?: boolean;
  className?: string;
  testID?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'medium', icon, disabled } = props;
  const { hero, tone } = VARIANTS[variant];
  const color = useToneColor(tone);
  const cramped = useCramped();
  const onTint = use(OnTintContext);
  const [waiting, setWaiting] = useState(false);
  // State alone would let through a second press that comes before the next render.
  const pressed = useRef(false);
  const busy = props.busy || waiting;

  const press = (event: GestureResponderEvent): void => {
    if (busy || pressed.current || !(props.repeatable || isFirstTap(event))) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    pressed.current = true;
    setWaiting(true);
    void result.finally(() => {
      pressed.current = false;
      setWaiting(false);
    });
  };

  return (
    <HeroButton
      variant={hero}
      isDisabled={disabled}
      aria-label={props.accessibleName ?? label}
      aria-busy={busy}
      testID={props.testID}
      className={cn(
        'h-auto max-w-full rounded-4xl',
        SIZES[size],
        onTint && variant === 'secondary' && 'bg-surface',
        variant === 'quiet' && 'bg-transparent',
        props.className,
      )}
      onPress={press}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !cramped && <Icon icon={icon} tone={tone} />
      )}
      <Strong
        tone={tone}
        className={cn('shrink text-center', size === 'large' && !cramped && 'text-lg')}
      >
        {label}
      </Strong>
    </HeroButton>
  );
}

/** A small grey button, for a step that is not the main one. */
export function MinorButton(props: ButtonProps): ReactNode {
  return <Button variant="secondary" size="small" {...props} />;
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  count?: number;
  repeatable?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, count = 0, ...props }: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      className={cn(
        'size-11 items-center justify-center rounded-full bg-default',
        props.disabled && 'opacity-50',
      )}
      {...props}
    >
      <Icon icon={icon} size={22} />
      {count > 0 && (
        <View className="absolute -top-1 -right-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
          <Strong tone="inverse" allowFontScaling={false} className="text-[12px] leading-[16px]">
            {count > 99 ? '99+' : count}
          </Strong>
        </View>
      )}
    </Tappable>
  );
}
