import { formatUnits, type DraftView } from '@companion/core';
import { cn } from 'heroui-native/utils';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { BolusCalculation } from '@/components/bolus/BolusCalculation';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Caption, Overline, Title } from '@/components/Text';
import { TONES } from '@/lib/tone';
import type { BolusEntry, FieldBinding } from '../hooks/useBolusDraft';
import { Explanations } from './ProposalNotices';

function heading({ doseTyped, proposal, doseAgeQuestion }: DraftView): string {
  if (doseTyped) return 'Your dose';
  if (doseAgeQuestion) return 'Answer the question above';
  const isHeldBack = proposal && proposal.suggestedU > 0 && proposal.prefillU === undefined;
  return isHeldBack
    ? `${formatUnits(proposal.suggestedU)} U calculated, not filled in`
    : 'Suggested dose';
}

interface DoseFieldProps extends FieldBinding {
  placeholder: string;
  /** The first key replaces a dose that was filled in, and does not add digits to it. */
  isFilledIn: boolean;
  ref: Ref<TextInput>;
}

function DoseField({ error, isFilledIn, onFocus, onBlur, ...input }: DoseFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const tone = error ? 'warning' : isFilledIn ? 'accent' : 'default';
  return (
    <View
      className={cn(
        'justify-center rounded-3xl border border-field-line bg-field',
        focused && 'border-accent outline-1 outline-accent',
        error && 'border-danger-ink outline-danger-ink',
      )}
    >
      <TextInput
        aria-label="Dose"
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? 'In units of insulin'}
        inputMode="decimal"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={isFilledIn}
        maxFontSizeMultiplier={1}
        placeholderTextColorClassName="accent-muted"
        className={cn(
          'h-21 min-w-0 px-9 text-center font-semibold text-[64px] tracking-tighter tabular-nums web:outline-none',
          TONES[tone].text,
        )}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        {...input}
      />
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute inset-x-4 flex-row items-center justify-between"
      >
        <Icon icon={Pencil} tone="muted" size={18} />
        <Title role={undefined} tone="muted">
          U
        </Title>
      </View>
    </View>
  );
}

/** The dose, with the sum that it came from beneath it. */
export function DoseCard({ entry, ref }: { entry: BolusEntry; ref: Ref<TextInput> }): ReactNode {
  const { draft, view } = entry;
  const { proposal, doseTyped, texts } = view;
  const suggestion = proposal?.prefillU === undefined ? undefined : formatUnits(proposal.prefillU);
  const suggestsNothing = proposal?.suggestedU === 0 && !doseTyped && !view.doseAgeQuestion;

  function takeSuggestion(): void {
    draft.followSuggestion();
    entry.refuse(undefined);
  }

  return (
    <Card>
      <Overline className="text-center">{heading(view)}</Overline>
      <DoseField
        ref={ref}
        isFilledIn={!doseTyped}
        placeholder={suggestsNothing ? formatUnits(0) : '– –'}
        {...entry.field('dose')}
      />
      <Explanations notices={view.notices} />
      {proposal ? (
        <BolusCalculation {...proposal} />
      ) : (
        <Caption className="text-center">Check the numbers above to get a suggestion.</Caption>
      )}
      {doseTyped && suggestion && suggestion !== texts.dose && (
        <Button
          label={`Use ${suggestion} U`}
          variant="secondary"
          size="small"
          onPress={takeSuggestion}
        />
      )}
    </Card>
  );
}
