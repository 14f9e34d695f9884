import type { DraftView } from '@companion/core';
import { cn } from 'heroui-native/utils';
import History from 'lucide-react-native/icons/history';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { describeLastDose } from '@/components/bolus/describe-last-dose';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import { Caption } from '@/components/Text';
import { formatAge } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useGlucoseUnit, usePatient } from '@/stores/engine';
import type { BolusEntry } from '../hooks/useBolusDraft';
import { TrendArrow } from './TrendArrow';

function glucoseHint({ reading, texts }: DraftView): string {
  if (reading) return `Read ${formatAge(reading.ageMs).toLowerCase()}`;
  return texts.glucose === '' ? 'Optional' : 'Typed by you';
}

export function LastDose(): ReactNode {
  const lastDose = usePatient().pump.lastDose();
  const cramped = useCramped();
  return (
    <View testID="last-dose" className="flex-row items-center gap-2 border-t border-border pt-3">
      {!cramped && <Icon icon={History} tone="muted" size={16} />}
      <Caption className="flex-1">
        {lastDose ? 'Last dose: ' : 'No recent dose'}
        {lastDose && (
          <Caption tone="default" className="font-medium">
            {describeLastDose(lastDose)}
          </Caption>
        )}
      </Caption>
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
  const half = cramped ? undefined : 'flex-1';
  const trend = view.reading?.trend;
  return (
    <Card>
      <View className={cn('gap-3', !cramped && 'flex-row')}>
        <View className={half}>
          <NumberField
            ref={carbsRef}
            label="Carbs (g)"
            large
            // On the way back from the confirmation, a keypad would hide what there is to check.
            autoFocus={!view.edited && view.texts.carbs === '' && !view.doseAgeQuestion}
            {...entry.field('carbs')}
          />
        </View>
        <View className={half}>
          <NumberField
            ref={glucoseRef}
            label={`Glucose (${unit})`}
            large
            selectTextOnFocus={view.reading !== undefined}
            hint={glucoseHint(view)}
            trailing={trend && <TrendArrow trend={trend} className="pr-2" />}
            {...entry.field('glucose')}
          />
        </View>
      </View>
      <LastDose />
    </Card>
  );
}
