import { parseNumber } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { Refusal } from '@/components/Refusal';
import { Screen } from '@/layouts/Screen.layout';
import { useCramped } from '@/lib/useCramped';
import { usePatient } from '@/stores/engine';
import type { BolusEntry } from '../hooks/useBolusDraft';
import { ChangedElsewhere } from './ChangedElsewhere';
import { DoseCard } from './DoseCard';
import { MealCard } from './MealCard';
import { UnblockButton } from './PatchActions';
import { Warnings } from './ProposalNotices';
import { DoseAgeQuestion, SameMealQuestion } from './Questions';

interface EntryStepProps {
  entry: BolusEntry;
  onCarbsSaved: (carbsG: number) => void;
}

export function EntryStep({ entry, onCarbsSaved }: EntryStepProps): ReactNode {
  const { draft, view, form } = entry;
  const { calculator } = usePatient();
  const block = calculator.block();
  const cramped = useCramped();
  const { carbsG = 0, suggestedU } = view.proposal ?? {};
  const typedDose = parseNumber(view.texts.dose);
  const hasNoDose = !typedDose.ok || typedDose.value === 0;
  const isLogged = carbsG === view.takenMeal?.grams || view.sameMeal?.answer === true;
  const isGlucoseTyped = view.proposal?.calculation.glucoseTyped === true;
  const offersSaving =
    carbsG > 0 && (!isLogged || isGlucoseTyped) && (hasNoDose || block !== undefined);
  const isLow = view.notices.some(({ kind }) => kind === 'lowGlucose');
  const savingLeads =
    offersSaving && !block && (isLow || (suggestedU === 0 && !view.doseAgeQuestion));
  const size = offersSaving ? 'medium' : 'large';
  const half = offersSaving && !cramped ? 'min-h-16 flex-1 px-2' : undefined;

  function review(): void {
    const reviewed = draft.review();
    if (!reviewed.ok && reviewed.errors.form) Keyboard.dismiss();
    if (!calculator.block()) form.report(reviewed);
  }

  function saveCarbs(): void {
    const saved = draft.saveCarbs();
    Keyboard.dismiss();
    form.report(saved);
    if (saved.ok) onCarbsSaved(carbsG);
  }

  // Everything that stops the button is in the footer with it, so it cannot be scrolled out of view.
  return (
    <Screen
      title="Bolus"
      footer={
        <>
          <Refusal testID="bolus-block" message={block?.message} />
          <Refusal testID="bolus-refusal" message={form.errors.form} />
          {!form.errors.form && (
            <Refusal testID="dose-refusal" message={entry.field('dose').error} />
          )}
          <View className={cn('gap-3', half && 'flex-row')}>
            {offersSaving && (
              <Button
                label="Save carbs only"
                variant={savingLeads ? 'primary' : 'secondary'}
                className={half}
                onPress={saveCarbs}
              />
            )}
            {block ? (
              <UnblockButton code={block.code} size={size} className={half} />
            ) : (
              <Button
                label="Review bolus"
                variant={savingLeads ? 'secondary' : 'primary'}
                size={size}
                className={half}
                onPress={review}
              />
            )}
          </View>
        </>
      }
    >
      <Warnings notices={view.notices} />
      <ChangedElsewhere />
      <DoseAgeQuestion {...entry} />
      <MealCard {...entry} />
      <SameMealQuestion {...entry} />
      <DoseCard {...entry} />
    </Screen>
  );
}
