import { formatUnits, type DraftView } from '@companion/core';
import { cn } from 'heroui-native/utils';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { BolusCalculation } from '@/components/bolus/BolusCalculation';
import { MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Caption, Overline, Title } from '@/components/Text';
import { TONES } from '@/lib/tone';
import type { BolusEntry } from '../hooks/useBolusDraft';
import { Explanations } from './ProposalNotices';

function heading({ doseTyped, proposal, doseAgeQuestion }: DraftView): string {
  if (doseTyped) return 'Your dose';
  if (doseAgeQuestion) return 'Answer the question above';
  const isHeldBack = proposal && proposal.suggestedU > 0 && proposal.prefillU === undefined;
  return isHeldBack
    ? `${formatUnits(proposal.suggestedU)} U calculated, not filled in`
    : 'Suggested dose';
}

function DoseField({ view, field }: BolusEntry): ReactNode {
  const { error, ...input } = field('dose');
  const isFilledIn = !view.doseTyped;
  const suggestsNothing = isFilledIn && view.proposal?.suggestedU === 0 && !view.doseAgeQuestion;
  return (
    <View className="justify-center">
      <TextInput
        aria-label="Dose"
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? 'In units of insulin'}
        inputMode="decimal"
        autoComplete="off"
        autoCorrect={false}
        // The first key replaces a dose that was filled in, and does not add digits to it.
        selectTextOnFocus={isFilledIn}
        maxFontSizeMultiplier={1}
        placeholder={suggestsNothing ? formatUnits(0) : '– –'}
        placeholderTextColorClassName="accent-muted"
        className={cn(
          'h-21.5 min-w-0 rounded-3xl border bg-field px-9 focus:outline-1',
          'text-center font-semibold text-[64px] tracking-tighter tabular-nums',
          TONES[isFilledIn ? 'accent' : 'default'].text,
          error
            ? `border-danger-ink outline-danger-ink ${TONES.warning.text}`
            : 'border-field-line outline-accent focus:border-accent',
        )}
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
export function DoseCard(entry: BolusEntry): ReactNode {
  const { draft, view, form } = entry;
  const { proposal, doseTyped, texts } = view;
  const suggestion = proposal?.prefillU === undefined ? undefined : formatUnits(proposal.prefillU);

  function takeSuggestion(): void {
    draft.followSuggestion();
    form.clearErrors();
  }

  return (
    <Card>
      <Overline className="text-center">{heading(view)}</Overline>
      <DoseField {...entry} />
      <Explanations notices={view.notices} />
      {proposal ? (
        <BolusCalculation {...proposal} />
      ) : (
        <Caption className="text-center">Check the numbers above to get a suggestion.</Caption>
      )}
      {doseTyped && suggestion && suggestion !== texts.dose && (
        <MinorButton label={`Use ${suggestion} U`} onPress={takeSuggestion} />
      )}
    </Card>
  );
}
