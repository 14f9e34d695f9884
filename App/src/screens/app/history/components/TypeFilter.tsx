import type { RecordType } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { choiceProps } from '@/components/fields/choice';
import { Strong } from '@/components/Text';

export interface Filter {
  label: string;
  types?: readonly RecordType[];
}

export const EVERYTHING: Filter = { label: 'All' };

const FILTERS: Filter[] = [
  EVERYTHING,
  { label: 'Bolus', types: ['bolus'] },
  { label: 'Injections', types: ['injection'] },
  { label: 'Carbs', types: ['carb'] },
  { label: 'Glucose', types: ['glucose'] },
  { label: 'Alarms', types: ['alarm'] },
  { label: 'Exercise', types: ['exercise'] },
  { label: 'Basal', types: ['basalSpan'] },
  { label: 'Temp basal', types: ['tempBasal'] },
  { label: 'Programs and settings', types: ['therapyChange', 'basalProgram'] },
  { label: 'Devices', types: ['device'] },
];

interface TypeFilterProps {
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Type of event"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {FILTERS.map((filter) => (
        <Pressable
          key={filter.label}
          {...choiceProps('radio', filter === value, () => onChange(filter))}
          className={cn(
            'min-h-11 justify-center rounded-full px-4 active:opacity-70',
            filter === value ? 'bg-accent' : 'bg-default',
          )}
        >
          <Strong tone={filter === value ? 'inverse' : 'default'} className="text-sm">
            {filter.label}
          </Strong>
        </Pressable>
      ))}
    </ScrollView>
  );
}
