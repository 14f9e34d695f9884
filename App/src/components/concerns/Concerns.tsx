import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '@/lib/useCramped';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { Sheet } from '../overlays/Sheet';
import { StatusLine } from '../StatusLine';
import { Body, Caption } from '../Text';
import { mostUrgent, type Concern } from './concern';

function ConcernCard({ concern }: { concern: Concern }): ReactNode {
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

/** One card for the most urgent thing, and one line that opens for each of the others. */
export function Concerns({ concerns }: { concerns: Concern[] }): ReactNode {
  const [openedId, setOpenedId] = useState<string>();
  const card = mostUrgent(concerns);
  const lines = concerns.filter((concern) => concern !== card);
  const opened = concerns.find(({ id }) => id === openedId);
  if (openedId !== undefined && !opened) setOpenedId(undefined);
  // A button in the sheet may lead to another screen, which the sheet would cover.
  useFocusEffect(useCallback(() => () => setOpenedId(undefined), []));

  return (
    <>
      {card && <ConcernCard key={card.id} concern={card} />}
      {lines.length > 0 && (
        <View className="gap-2">
          {lines.map(({ id, tone, icon, title, line = title, open, detail, message, actions }) => (
            <StatusLine
              key={id}
              testID={id}
              tone={tone}
              icon={icon}
              title={line}
              onPress={open ?? ((detail ?? message ?? actions) ? () => setOpenedId(id) : undefined)}
            />
          ))}
        </View>
      )}
      {opened && (
        <Sheet open title={opened.title} onClose={() => setOpenedId(undefined)}>
          <View className="gap-1 px-1">
            {opened.detail && <Caption>{opened.detail}</Caption>}
            {opened.message && <Body>{opened.message}</Body>}
          </View>
          {opened.actions}
        </Sheet>
      )}
    </>
  );
}
