import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '@/lib/useCramped';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { Body } from '../Text';
import type { Concern } from './concern';

export function ConcernCard({ concern }: { concern: Concern }): ReactNode {
  const { id, tone, icon, title, detail, message, actions, open } = concern;
  // Large text would push the buttons out of view, so there they come before the words.
  const cramped = useCramped();
  const words = message && <Body>{message}</Body>;
  return (
    <Card testID={id} outline={tone} className="gap-2.5 p-3.5">
      <View role={tone === 'accent' ? undefined : 'alert'}>
        <CardHeading icon={icon} tone={tone} title={title} detail={detail} onPress={open} />
      </View>
      {!cramped && words}
      {actions}
      {cramped && words}
    </Card>
  );
}
