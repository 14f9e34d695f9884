import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useCramped } from '@/lib/useCramped';
import { Strong } from '../Text';
import { choiceProps } from './choice';
import { Field, type FieldProps } from './Field';

interface SegmentedProps<T> extends FieldProps {
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** One of two to four short choices. */
export function Segmented<T extends string | number>(props: SegmentedProps<T>): ReactNode {
  const { options, value, onChange, ...field } = props;
  const cramped = useCramped();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={cn('rounded-[26px] bg-default p-1', !cramped && 'flex-row')}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              {...choiceProps('radio', chosen, () => onChange(option.value))}
              className={cn(
                'min-h-11 justify-center rounded-[22px] border border-transparent px-2 py-1 active:opacity-70',
                !cramped && 'flex-1',
                chosen && 'border-field-line bg-segment',
              )}
            >
              <Strong tone={chosen ? 'default' : 'muted'} className="text-center">
                {option.label}
              </Strong>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
