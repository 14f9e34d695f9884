import { formatGlucose, formatUnits, type Proposal } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGlucoseUnit } from '@/stores/engine';
import { ValueLine } from '../ValueLine';

type Props = Pick<Proposal, 'carbsG' | 'glucoseMgdl' | 'calculation' | 'suggestedU'>;

/** The terms of a suggestion, with the settings that it was made under. */
export function BolusCalculation(props: Props): ReactNode {
  const { carbsG, glucoseMgdl, calculation, suggestedU } = props;
  const { carbsU, correctionU, activeU, carbRatio, sensitivity, targetHigh } = calculation;
  const unit = useGlucoseUnit();
  const show = (valueMgdl: number): string => formatGlucose(valueMgdl, unit);

  function correctionNote(): string {
    if (glucoseMgdl === undefined) return 'No glucose value';
    const [glucose, target] = [show(glucoseMgdl), show(targetHigh)];
    if (glucoseMgdl <= targetHigh) return `${glucose} ${unit} is not above ${target}`;
    const factor = unit === 'mg/dL' ? Number(sensitivity.toFixed(1)) : show(sensitivity);
    return `(${glucose} − ${target} ${unit}) ÷ ${factor} ${unit} per U`;
  }

  return (
    <View testID="bolus-calculation" className="gap-3">
      <ValueLine
        label="For carbs"
        value={`${formatUnits(carbsU)} U`}
        note={carbsG === undefined ? 'No carbs' : `${carbsG} g ÷ ${carbRatio} g per U`}
      />
      <ValueLine
        label="Correction"
        value={`+ ${formatUnits(correctionU)} U`}
        note={correctionNote()}
      />
      <ValueLine
        label="Active insulin"
        value={`− ${formatUnits(activeU)} U`}
        note="From this app’s boluses only"
      />
      <View className="h-px bg-border" />
      <ValueLine
        label="Suggestion"
        value={`${formatUnits(suggestedU)} U`}
        note={activeU > carbsU + correctionU ? 'Never under 0' : 'Rounded down to 0.05 U'}
      />
    </View>
  );
}
