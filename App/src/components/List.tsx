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
import { Body, Caption, Strong } from './Text';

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

interface ListRowProps {
  title: string;
  detail?: string;
  value?: string;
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
  const { title, detail, value, icon, tone, onPress, trailing, children, testID } = props;
  const cramped = useCramped();
  const classes = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
  const ending = (
    <>
      {value && <Body tone="muted">{value}</Body>}
      {trailing}
    </>
  );
  const content = (
    <>
      {icon && !cramped && <TintedIcon icon={icon} tone={tone} size={36} />}
      <View className="flex-1 gap-0.5">
        <Strong>{title}</Strong>
        {detail && <Caption>{detail}</Caption>}
        {children}
        {cramped && ending}
      </View>
      {!cramped && (value || trailing) && <View className="max-w-[55%] items-end">{ending}</View>}
      {onPress && !trailing && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );
  return onPress ? (
    <Tappable
      testID={testID}
      aria-expanded={props.expanded}
      className={cn(classes, 'active:bg-default')}
      onPress={onPress}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={testID} className={classes}>
      {content}
    </View>
  );
}

interface FactRowProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  value: string;
  testID?: string;
}

/** A row whose value matters more than its label. */
export function FactRow({ icon, tone, label, value, testID }: FactRowProps): ReactNode {
  const cramped = useCramped();
  return (
    <View accessible testID={testID} className="flex-row items-center gap-3 px-4 py-3">
      {!cramped && <TintedIcon icon={icon} tone={tone} size={44} />}
      <View className="flex-1">
        <Caption>{label}</Caption>
        <Strong tone={tone}>{value}</Strong>
      </View>
    </View>
  );
}
