import { formatGlucose, formatUnits, type Review } from '@companion/core';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TintedIcon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Body, Caption, Display } from '@/components/Text';
import { ValueLine } from '@/components/ValueLine';
import { Screen } from '@/layouts/Screen.layout';
import { useArmed } from '@/lib/useArmed';
import { useGlucoseUnit } from '@/stores/engine';
import { ProposalNotices } from './ProposalNotices';

interface ConfirmStepProps {
  review: Review;
  confirmation: 1 | 2;
  onConfirm: () => void;
  onChange: () => void;
}

function Summary({ proposal }: Review): ReactNode {
  const { carbsG, glucoseMgdl, calculation, suggestedU } = proposal;
  const unit = useGlucoseUnit();
  return (
    <Card>
      <ValueLine label="Carbs" value={carbsG === undefined ? 'None' : `${carbsG} g`} />
      <ValueLine
        label="Glucose"
        value={glucoseMgdl === undefined ? 'None' : `${formatGlucose(glucoseMgdl, unit)} ${unit}`}
      />
      <ValueLine label="Active insulin" value={`${formatUnits(calculation.activeU)} U`} />
      <ValueLine label="Suggestion" value={`${formatUnits(suggestedU)} U`} />
    </Card>
  );
}

/**
 * The final units. Counting rows from the bottom of the screen, Review and then Cancel have the
 * first, the first confirmation has the second and the second confirmation the third, so no double
 * tap passes two steps. Large text moves them all, which is why they also wait to be armed.
 */
export function ConfirmStep(props: ConfirmStepProps): ReactNode {
  const { review, confirmation, onConfirm, onChange } = props;
  const armed = useArmed();
  const again = confirmation === 2;
  const dose = formatUnits(review.doseU);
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
              <Caption className="text-center">Nothing has been sent yet.</Caption>
            </View>
          )}
          <Button label="Change dose" variant="secondary" disabled={!armed} onPress={onChange} />
        </>
      }
    >
      {again &&
        review.secondConfirmation.map((reason) => (
          <Notice key={reason} testID="second-confirmation" tone="warning" title={reason} />
        ))}
      <Card
        accessible
        aria-live="polite"
        outline={again ? 'warning' : 'accent'}
        className="items-center gap-1 py-6"
      >
        {!again && <TintedIcon icon={Syringe} size={48} />}
        <Display testID="final-dose">{dose}</Display>
        <Body tone="muted">units of insulin</Body>
      </Card>
      {!again && (
        <>
          <ProposalNotices notices={review.proposal.notices} />
          <Summary {...review} />
        </>
      )}
    </Screen>
  );
}
