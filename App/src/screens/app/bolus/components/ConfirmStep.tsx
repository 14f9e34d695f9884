import {
  formatAmount,
  formatGlucose,
  formatUnits,
  printSum,
  type Proposal,
  type Review,
} from '@companion/core';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { carbsWorking } from '@/components/bolus/BolusCalculation';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure, FigureRow } from '@/components/Figure';
import { ARROWS } from '@/components/GlucoseDisplay';
import { Notice } from '@/components/Notice';
import { Body, Caption, Display } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { useArmed } from '@/lib/useArmed';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';
import { describeSource } from '../describe-inputs';
import { LastDose } from './LastDose';
import { Explanations, Warnings } from './ProposalNotices';

interface ConfirmStepProps {
  review: Review;
  confirmation: 1 | 2;
  onConfirm: () => Promise<void>;
  onChange: () => void;
}

/** What the suggestion was worked out from. */
function Inputs({ proposal }: { proposal: Proposal }): ReactNode {
  const { carbsG, glucoseMgdl, reading, calculation, notices } = proposal;
  const { bolusesU, injectedU, unconfirmedU } = printSum(proposal);
  const unit = calculation.glucoseUnit ?? 'mg/dL';
  const { ages } = usePatient();
  const [opened] = useState(() => ages.stamp());
  useNow();
  const arrow = reading?.trend && ARROWS[reading.trend];
  const source = reading
    ? describeSource({ ...reading, ageMs: reading.ageMs + ages.of(opened).mostMs })
    : 'Typed by you';
  const isAlarming = notices.some(({ kind }) => kind === 'lowGlucose' || kind === 'fallingFast');
  return (
    <View testID="bolus-inputs">
      <FigureRow>
        <Figure
          icon={Utensils}
          label="Carbs"
          value={formatAmount(carbsG ?? 0)}
          unit="g"
          note={calculation.carbRatioHours && carbsWorking(proposal)}
        />
        {glucoseMgdl === undefined ? (
          <Figure icon={Droplet} label="Glucose" value="None" />
        ) : (
          <Figure
            icon={arrow?.icon ?? Droplet}
            tone={isAlarming ? 'warning' : undefined}
            label={arrow?.label ?? 'Glucose'}
            value={formatGlucose(glucoseMgdl, unit)}
            unit={unit}
            note={source}
          />
        )}
        <Figure
          icon={Activity}
          label="Active"
          value={formatUnits(bolusesU + injectedU + unconfirmedU)}
          unit="U"
        />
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
          className={again ? 'items-center' : 'items-center pt-2 pb-1'}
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
