import { formatAmount, type DraftView, type Trend } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/fields/TextField';
import { ARROWS } from '@/components/GlucoseDisplay';
import { Icon } from '@/components/Icon';
import { Caption, Strong } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import { useGlucoseUnit } from '@/stores/engine';
import { describeMeal, describeMealInsulin, describeSource } from '../describe-inputs';
import type { BolusEntry } from '../hooks/useBolusDraft';
import { LastDose } from './LastDose';

function glucoseHint({ reading, texts }: DraftView): string {
  if (reading?.used) return describeSource(reading);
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

function MealRow(props: { title: string; note: string; children: ReactNode }): ReactNode {
  const cramped = useCramped();
  return (
    <View
      testID="logged-meal"
      className={cn('gap-2 border-t border-border pt-3', !cramped && 'flex-row items-center')}
    >
      <View accessible className={cn(!cramped && 'flex-1')}>
        <Strong className="text-sm">{props.title}</Strong>
        <Caption>{props.note}</Caption>
      </View>
      {props.children}
    </View>
  );
}

export function MealCard({ draft, view, field }: BolusEntry): ReactNode {
  const unit = useGlucoseUnit();
  const cramped = useCramped();
  const { reading, takenMeal } = view;
  const hasChoice = view.doseAgeQuestion ?? view.offeredMeals.some((meal) => !meal.bolusCompleted);
  const carbsG = view.proposal?.carbsG;
  const trend = reading?.used ? reading.trend : undefined;

  function take(mealId: string): void {
    draft.takeMeal(mealId);
    Keyboard.dismiss();
  }

  return (
    <Card>
      <View className={cn('gap-3', !cramped && 'flex-row')}>
        <View className={cn(!cramped && 'flex-4')}>
          <NumberField
            label="Carbs (g)"
            large
            // On the way back from the confirmation, a keypad would hide what there is to check.
            autoFocus={!view.edited && view.texts.carbs === '' && !hasChoice}
            {...field('carbs')}
          />
        </View>
        <View className={cn(!cramped && 'flex-5')}>
          <NumberField
            label={`Glucose (${unit})`}
            large
            selectTextOnFocus={reading?.used}
            hint={glucoseHint(view)}
            trailing={trend && <TrendArrow trend={trend} />}
            {...field('glucose')}
          />
        </View>
      </View>
      {view.offeredReadings.map((offered) => (
        <MinorButton
          key={offered.key}
          label={`Use ${offered.text} (${describeSource(offered).toLowerCase()})`}
          onPress={() => draft.followReading(offered.key)}
        />
      ))}
      {view.offeredMeals.map((meal) => (
        <MealRow
          key={meal.id}
          title={`Logged: ${describeMeal(meal)}`}
          note={describeMealInsulin(meal)}
        >
          <MinorButton label={`Use ${formatAmount(meal.grams)} g`} onPress={() => take(meal.id)} />
        </MealRow>
      ))}
      {takenMeal && (
        <MealRow
          title={`Same meal: ${describeMeal(takenMeal)}`}
          note={
            carbsG && carbsG !== takenMeal.grams
              ? `That entry will become ${formatAmount(carbsG)} g`
              : describeMealInsulin(takenMeal)
          }
        >
          <Button
            label="More food"
            variant="quiet"
            size="small"
            onPress={() => draft.answerSameMeal(false)}
          />
        </MealRow>
      )}
      <LastDose />
    </Card>
  );
}
