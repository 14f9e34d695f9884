import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Caption, Strong } from '../Text';
import { choiceProps } from './choice';
import { FieldMessage } from './Field';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

// The whole row is the control, so that the label is part of the target.
const ROW = 'min-h-11 flex-row items-center gap-3 active:opacity-70';

function Words({ label, detail }: Pick<ToggleProps, 'label' | 'detail'>): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      <Strong>{label}</Strong>
      {detail && <Caption>{detail}</Caption>}
    </View>
  );
}

export function CheckboxField(props: ToggleProps & { error?: string }): ReactNode {
  const { label, detail, value, onChange, error, className } = props;
  return (
    <View className={cn('gap-1.5', className)}>
      <Pressable {...choiceProps('checkbox', value, () => onChange(!value))} className={ROW}>
        <View
          className={cn(
            'size-7 items-center justify-center rounded-lg border-2',
            error ? 'border-danger-ink' : 'border-field-line',
            value && 'border-accent bg-accent',
          )}
        >
          {value && <Icon icon={Check} tone="inverse" size={18} strokeWidth={3} />}
        </View>
        <Words label={label} detail={detail} />
      </Pressable>
      <FieldMessage error={error} />
    </View>
  );
}

export function SwitchField({ label, detail, value, onChange, className }: ToggleProps): ReactNode {
  return (
    <Pressable
      {...choiceProps('switch', value, () => onChange(!value))}
      className={cn(ROW, className)}
    >
      <Words label={label} detail={detail} />
      <View
        className={cn(
          'h-7 w-13 justify-center rounded-full px-0.5',
          value ? 'items-end bg-accent' : 'items-start bg-field-line',
        )}
      >
        <View className="h-6 w-7 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}

/** A switch as a row of a `ListSection`. */
export function SwitchRow(props: ToggleProps): ReactNode {
  return <SwitchField className="px-4 py-3" {...props} />;
}
