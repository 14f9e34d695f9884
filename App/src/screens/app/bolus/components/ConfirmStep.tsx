import {
  formatAmount,
  formatGlucose,
  formatUnits,
  printSum,
  type Proposal,
  type Review,
} from '@companion/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FigureRow } from '@/components/Figure';
import { Notice } from '@/components/Notice';
import { Body, Caption, Display, Overline, Title } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { formatAge } from '@/lib/time';
import { useArmed } from '@/lib/useArmed';
import { useNow } from '@/lib/useNow';
import { LastDose } from './MealCard';
import { Explanations, Warnings } from './ProposalNotices';
import { TrendArrow } from './TrendArrow';

interface ConfirmStepProps {
  review: Review;
  confirmation: 1 | 2;
  onConfirm: () => Promise<void>;
  onChange: () => void;
}

interface InputProps {
  label: string;
  value: string;
  note?: string;
  children?: ReactNode;
}

function Input({ label, value, note, children }: InputProps): ReactNode {
  return (
    <View accessible className="items-center gap-0.5">
      <Overline>{label}</Overline>
      <View className="min-h-7 flex-row items-center gap-0.5">
        <Title role={undefined}>{value}</Title>
        {children}
      </View>
      {note && <Caption className="text-center text-xs">{note}</Caption>}
    </View>
  );
}

/** What the suggestion was worked out from. */
function Inputs({ proposal }: { proposal: Proposal }): ReactNode {
  const { carbsG, glucoseMgdl, glucoseAgeMs, glucoseTrend, calculation } = proposal;
  const { bolusesU, injectedU, unconfirmedU } = printSum(proposal);
  const unit = calculation.glucoseUnit ?? 'mg/dL';
  const nowMs = useNow();
  const [openedMs] = useState(nowMs);
  const origin =
    glucoseAgeMs === undefined ? 'Typed' : formatAge(glucoseAgeMs + Math.abs(nowMs - openedMs));
  return (
    <View testID="bolus-inputs">
      <FigureRow>
        <Input label="Carbs" value={carbsG ? `${formatAmount(carbsG)} g` : 'None'} />
        {glucoseMgdl === undefined ? (
          <Input label="Glucose" value="None" />
        ) : (
          <Input
            label="Glucose"
            value={formatGlucose(glucoseMgdl, unit)}
            note={`${unit}\n${origin}`}
          >
            {glucoseTrend && <TrendArrow trend={glucoseTrend} />}
          </Input>
        )}
        <Input label="Active" value={`${formatUnits(bolusesU + injectedU + unconfirmedU)} U`} />
      </FigureRow>
    </View>
  );
}

/**
 * The final units. Counting rows from the bottom of the screen, Review and then Cancel have the
 * first, the first confirmation has the second and the second confirmation the third, so no double
 * tap passes two steps. Large text moves them all, which is why they also wait to be armed.
 */
export function ConfirmStep(props: ConfirmStepProps): ReactNode {
  const { review, confirmation, onConfirm, onChange } = props;
  const { proposal, doseU, secondConfirmation } = review;
  const armed = useArmed();
  const again = confirmation === 2;
  const dose = formatUnits(doseU);
  return (
    <Screen
      title={again ? 'Confirm again' : 'Confirm bolus'}
      onBack={onChange}
      footer={
        <>
          <Button
            label={again ? `Yes, deliver ${dose} U` : `Deliver ${dose} U`}
            variant={again ? 'danger' : 'primary'}
            size="large"
            disabled={!armed}
            onPress={onConfirm}
          />
          {again && (
            <View className="min-h-13 justify-center">
              <Caption className="text-center">No insulin has been given yet.</Caption>
            </View>
          )}
          <Button label="Change dose" variant="secondary" disabled={!armed} onPress={onChange} />
        </>
      }
    >
      {again ? (
        secondConfirmation.map((reason) => (
          <Notice key={reason} testID="second-confirmation" tone="warning" title={reason} />
        ))
      ) : (
        <Warnings notices={proposal.notices} />
      )}
      <Card outline={again ? 'warning' : 'accent'} className="gap-4">
        <View
          accessible
          aria-live="polite"
          className={again ? 'items-center' : 'items-center py-4'}
        >
          <Display testID="final-dose">{dose}</Display>
          <Body>units of insulin</Body>
          <Caption className="pt-1 text-center">
            {doseU === proposal.suggestedU
              ? 'As suggested'
              : `The suggestion is ${formatUnits(proposal.suggestedU)} U`}
          </Caption>
        </View>
        {!again && (
          <>
            <Inputs proposal={proposal} />
            <Explanations notices={proposal.notices} />
            <LastDose />
          </>
        )}
      </Card>
    </Screen>
  );
}
