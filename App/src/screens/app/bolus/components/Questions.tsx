import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeDose } from '@/components/bolus/describe-last-dose';
import { MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/fields/Segmented';
import { Caption, Strong } from '@/components/Text';
import { formatAgo } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { describeMeal, describeMealInsulin } from '../describe-inputs';
import type { BolusEntry } from '../hooks/useBolusDraft';

const MEALS = [
  { value: 'same', label: 'Same meal', answer: true },
  { value: 'more', label: 'More food', answer: false },
] as const;

/** Neither answer is the primary button, since a Yes by habit would raise the dose (C4). */
export function DoseAgeQuestion({ draft, view }: BolusEntry): ReactNode {
  const cramped = useCramped();
  const dose = view.doseAgeQuestion;
  if (!dose) return null;
  const answer = (yes: boolean): void => draft.answerDoseAge(yes);
  const half = cn(!cramped && 'flex-1');
  return (
    <Card testID="dose-age-question" outline="caution">
      <View role="alert" className="gap-1">
        <Strong className="font-semibold">
          Was your last dose really {formatAgo(dose.ageMs)}?
        </Strong>
        <Caption tone="default">
          {describeDose(dose)}. The phone can’t be sure of the time since then.
        </Caption>
      </View>
      <View className={cn('gap-3', !cramped && 'flex-row')}>
        <MinorButton label="Yes, it was" className={half} onPress={() => answer(true)} />
        <MinorButton label="Not sure" className={half} onPress={() => answer(false)} />
      </View>
    </Card>
  );
}

export function SameMealQuestion({ draft, view, form }: BolusEntry): ReactNode {
  if (!view.sameMeal) return null;
  const { meal, answer } = view.sameMeal;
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
        value={MEALS.find((option) => option.answer === answer)?.value}
        onChange={(chosen) => {
          draft.answerSameMeal(chosen === 'same');
          form.clearErrors();
        }}
      />
    </Card>
  );
}
