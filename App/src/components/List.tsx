import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { Card } from './Card';
import { Icon, TintedIcon } from './Icon';
import { Tappable } from './Tappable';
import { Caption, Strong } from './Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows on one card, between hairlines. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title && (
        <Caption role="heading" className="px-4 font-medium">
          {title}
        </Caption>
      )}
      <Card className="gap-0 p-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && <Caption className="px-4">{footnote}</Caption>}
    </View>
  );
}

export const PRESSED_ROW = 'active:bg-default active:opacity-100';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Of the icon. */
  tone?: Tone;
  onPress?: () => void;
  /** For a row that folds others away. */
  expanded?: boolean;
  /** At the right, in place of the chevron. Give a row with a control here no `onPress`. */
  trailing?: ReactNode;
  /** Beneath the text: badges, say. */
  children?: ReactNode;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, tone, onPress, trailing, children } = props;
  const cramped = useCramped();
  return (
    <Tappable
      testID={props.testID}
      aria-expanded={props.expanded}
      className={cn('min-h-14 flex-row items-center gap-3 px-4 py-3', onPress && PRESSED_ROW)}
      onPress={onPress}
    >
      {icon && !cramped && <TintedIcon icon={icon} tone={tone} size={36} />}
      <View className="flex-1 gap-0.5">
        <Strong>{title}</Strong>
        {detail && <Caption>{detail}</Caption>}
        {children}
        {cramped && trailing}
      </View>
      {!cramped && Boolean(trailing) && <View className="max-w-[55%] items-end">{trailing}</View>}
      {onPress && !trailing && <Icon icon={ChevronRight} tone="muted" />}
    </Tappable>
  );
}
