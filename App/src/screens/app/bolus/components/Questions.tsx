import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeDose } from '@/components/bolus/describe-last-dose';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/fields/Segmented';
import { Caption, Strong } from '@/components/Text';
import { formatAge } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { describeMeal, describeMealInsulin } from '../describe-inputs';
import type { BolusEntry } from '../hooks/useBolusDraft';

const MEALS = [
  { value: 'same', label: 'Same meal' },
  { value: 'more', label: 'More food' },
] as const;

/** Neither answer is the primary button, since a Yes by habit would raise the dose (C4). */
export function DoseAgeQuestion({ entry: { draft, view } }: { entry: BolusEntry }): ReactNode {
  const cramped = useCramped();
  const dose = view.doseAgeQuestion;
  if (!dose) return null;
  const answer = (label: string, yes: boolean): ReactNode => (
    <Button
      label={label}
      variant="secondary"
      size="small"
      className={cn(!cramped && 'flex-1')}
      onPress={() => draft.answerDoseAge(yes)}
    />
  );
  return (
    <Card testID="dose-age-question" outline="caution">
      <View role="alert" className="gap-1">
        <Strong className="font-semibold">
          Was your last dose really {formatAge(dose.ageMs).toLowerCase()}?
        </Strong>
        <Caption tone="default">
          {describeDose(dose)}. The phone can’t be sure of the time since then.
        </Caption>
      </View>
      <View className={cn('gap-3', !cramped && 'flex-row')}>
        {answer('Yes, it was', true)}
        {answer('Not sure', false)}
      </View>
    </Card>
  );
}

export function SameMealQuestion({ entry }: { entry: BolusEntry }): ReactNode {
  const { sameMeal } = entry.view;
  if (!sameMeal) return null;
  const { meal, answer } = sameMeal;
  return (
    <Card testID="same-meal-question" outline={answer === undefined ? 'caution' : undefined}>
      <View role="alert" className="gap-1">
        <Strong>You logged {describeMeal(meal)}. Is this the same meal?</Strong>
        <Caption tone="default">{describeMealInsulin(meal)}.</Caption>
      </View>
      <Segmented
        hideLabel
        label="Is this the same meal?"
        options={MEALS}
        value={answer === undefined ? undefined : answer ? 'same' : 'more'}
        onChange={(chosen) => {
          entry.draft.answerSameMeal(chosen === 'same');
          entry.refuse(undefined);
        }}
      />
    </Card>
  );
}
