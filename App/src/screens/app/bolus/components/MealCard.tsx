import type { DraftView, Trend } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/fields/TextField';
import { ARROWS } from '@/components/GlucoseDisplay';
import { Icon } from '@/components/Icon';
import { formatAge } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useGlucoseUnit } from '@/stores/engine';
import type { BolusEntry } from '../hooks/useBolusDraft';
import { LastDose } from './LastDose';

function glucoseHint({ reading, texts }: DraftView): string {
  if (reading?.used) return `Read ${formatAge(reading.ageMs).toLowerCase()}`;
  return texts.glucose === '' ? 'Optional' : 'Typed by you';
}

function TrendArrow({ trend }: { trend: Trend }): ReactNode {
  const { icon, label } = ARROWS[trend];
  const tone = trend === 'down2' ? 'warning' : 'default';
  return (
    <View role="img" aria-label={label} className="pr-2">
      <Icon icon={icon} tone={tone} size={28} strokeWidth={2.5} />
    </View>
  );
}

interface MealCardProps {
  entry: BolusEntry;
  carbsRef: Ref<TextInput>;
  glucoseRef: Ref<TextInput>;
}

export function MealCard({ entry, carbsRef, glucoseRef }: MealCardProps): ReactNode {
  const { view } = entry;
  const unit = useGlucoseUnit();
  const cramped = useCramped();
  const { reading } = view;
  const trend = reading?.used ? reading.trend : undefined;
  return (
    <Card>
      <View className={cn('gap-3', !cramped && 'flex-row')}>
        <View className={cn(!cramped && 'flex-4')}>
          <NumberField
            ref={carbsRef}
            label="Carbs (g)"
            large
            // On the way back from the confirmation, a keypad would hide what there is to check.
            autoFocus={!view.edited && view.texts.carbs === '' && !view.doseAgeQuestion}
            {...entry.field('carbs')}
          />
        </View>
        <View className={cn(!cramped && 'flex-5')}>
          <NumberField
            ref={glucoseRef}
            label={`Glucose (${unit})`}
            large
            selectTextOnFocus={reading?.used}
            hint={glucoseHint(view)}
            trailing={trend && <TrendArrow trend={trend} />}
            {...entry.field('glucose')}
          />
        </View>
      </View>
      {reading && !reading.used && (
        <Button
          label={`Use the reading: ${reading.text}, ${formatAge(reading.ageMs).toLowerCase()}`}
          variant="secondary"
          size="small"
          onPress={() => entry.draft.followReading()}
        />
      )}
      <LastDose />
    </Card>
  );
}
