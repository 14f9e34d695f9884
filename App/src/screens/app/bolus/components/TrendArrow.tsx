import type { Trend } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ARROWS } from '@/components/GlucoseDisplay';
import { Icon } from '@/components/Icon';

export function TrendArrow({ trend, className }: { trend: Trend; className?: string }): ReactNode {
  const { icon, label } = ARROWS[trend];
  return (
    <View role="img" aria-label={label} className={className}>
      <Icon
        icon={icon}
        tone={trend === 'down2' ? 'warning' : 'default'}
        size={28}
        strokeWidth={2.5}
      />
    </View>
  );
}
