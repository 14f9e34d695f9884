import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TintedIcon } from './Icon';
import { Body, Title } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="gap-3 px-2 py-10">
      <View className="items-center">
        <TintedIcon icon={icon} size={64} />
      </View>
      <Title className="text-center">{title}</Title>
      {message && (
        <Body tone="muted" className="text-center">
          {message}
        </Body>
      )}
      {children}
    </View>
  );
}
