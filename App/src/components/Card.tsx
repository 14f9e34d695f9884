import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

const OUTLINES = {
  accent: 'border-2 border-accent',
  caution: 'border-2 border-warning',
  warning: 'border-2 border-danger',
};

interface CardProps extends ViewProps {
  /** `accent` marks what is running now. */
  outline?: keyof typeof OUTLINES;
}

export function Card({ outline, className, ...props }: CardProps): ReactNode {
  return <Surface className={cn('gap-3', outline && OUTLINES[outline], className)} {...props} />;
}
