import { isBlank, type BolusField, type Review } from '@companion/core';
import { useRef, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { Refusal } from '@/components/Refusal';
import { Screen } from '@/layouts/Screen.layout';
import { usePatient } from '@/stores/engine';
import type { BolusEntry } from '../hooks/useBolusDraft';
import { BlockRefusal } from './BlockRefusal';
import { ChangedElsewhere } from './ChangedElsewhere';
import { DoseCard } from './DoseCard';
import { MealCard } from './MealCard';
import { Warnings } from './ProposalNotices';
import { DoseAgeQuestion, SameMealQuestion } from './Questions';

interface EntryStepProps {
  entry: BolusEntry;
  onReview: (review: Review) => void;
  onCarbsSaved: (carbsG: number) => void;
}

export function EntryStep({ entry, onReview, onCarbsSaved }: EntryStepProps): ReactNode {
  const { draft, view } = entry;
  const block = usePatient().calculator.block();
  const carbs = useRef<TextInput>(null);
  const glucose = useRef<TextInput>(null);
  const dose = useRef<TextInput>(null);
  const carbsG = view.proposal?.carbsG;
  const hasNoDose = isBlank(view.texts.dose) || Number(view.texts.dose.replace(',', '.')) === 0;

  function showErrors(errors: Partial<Record<BolusField | 'form', string>>): void {
    entry.refuse(errors.form);
    if (errors.carbs) carbs.current?.focus();
    else if (errors.glucose) glucose.current?.focus();
    else if (errors.dose) dose.current?.focus();
    else Keyboard.dismiss();
  }

  function review(): void {
    const reviewed = draft.review();
    if (!reviewed.ok) return showErrors(reviewed.errors);
    entry.clearRefusal();
    onReview(reviewed.value);
  }

  function saveCarbs(grams: number): void {
    const saved = draft.saveCarbs();
    if (saved.ok) onCarbsSaved(grams);
    else showErrors(saved.errors);
  }

  // Everything that stops the button is in the footer with it, so it cannot be scrolled out of view.
  return (
    <Screen
      title="Bolus"
      footer={
        <>
          {block && <BlockRefusal block={block} />}
          {entry.refusal !== block?.message && (
            <Refusal testID="bolus-refusal" message={entry.refusal} />
          )}
          {!entry.refusal && <Refusal testID="dose-refusal" message={entry.field('dose').error} />}
          {carbsG !== undefined && carbsG > 0 && (hasNoDose || block) && (
            <Button label="Save carbs only" variant="secondary" onPress={() => saveCarbs(carbsG)} />
          )}
          <Button label="Review bolus" size="large" disabled={Boolean(block)} onPress={review} />
        </>
      }
    >
      <Warnings notices={view.notices} />
      <ChangedElsewhere />
      <DoseAgeQuestion entry={entry} />
      <MealCard entry={entry} carbsRef={carbs} glucoseRef={glucose} />
      <SameMealQuestion entry={entry} />
      <DoseCard entry={entry} ref={dose} />
    </Screen>
  );
}
