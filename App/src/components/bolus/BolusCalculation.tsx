import {
  formatAmount,
  formatGlucose,
  formatHours,
  formatSensitivity,
  formatUnits,
  printSum,
  type Calculated,
} from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatMinuteOfDay } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { Caption, Overline, Strong } from '../Text';
import { ValueLine, type ValueLineProps } from '../ValueLine';

/** Three terms side by side need this much of the screen's width, at the usual text size. */
const NARROWEST_PT = 350;

/** In the unit that the sum was done in, which a later switch of units does not change. */
function correctionWorking({ glucoseMgdl, calculation }: Calculated): string {
  const { targetHigh, sensitivity, glucoseUnit: unit = 'mg/dL' } = calculation;
  const usedMgdl = calculation.glucoseMgdl ?? glucoseMgdl;
  if (usedMgdl === undefined) return 'No glucose';
  const target = formatGlucose(targetHigh, unit);
  if (usedMgdl <= targetHigh) return `Not over ${target}`;
  return `(${formatGlucose(usedMgdl, unit)} − ${target}) ÷ ${formatSensitivity(sensitivity, unit)}`;
}

/** The division for carbs, with the ratio's hours beneath unless it holds all day (C15). */
export function carbsWorking({ carbsG, calculation }: Calculated): string {
  if (!carbsG) return 'No carbs';
  const { carbRatio, carbRatioHours: hours } = calculation;
  const division = `${formatAmount(carbsG)} g ÷ ${carbRatio}`;
  return hours ? `${division}\n${formatHours(hours, formatMinuteOfDay)}` : division;
}

function roundingNote(totalU: number, suggestedU: number): string | undefined {
  if (totalU === suggestedU) return undefined;
  if (totalU < 0) return `The sum is −${formatUnits(-totalU)} U, which counts as 0.`;
  return `The sum is ${formatUnits(totalU)} U, rounded down for the patch.`;
}

function Term({ label, value, note }: ValueLineProps): ReactNode {
  return (
    <View accessible className="shrink grow items-center gap-0.5">
      <Overline>{label}</Overline>
      <Strong className="font-semibold text-lg">{value}</Strong>
      <Caption className="text-center text-xs">{note}</Caption>
    </View>
  );
}

/** The terms of a suggestion, printed so that they add up to it (C11). */
export function BolusCalculation(props: Calculated): ReactNode {
  const { calculation, suggestedU } = props;
  const sum = printSum(props);
  const { width, fontScale } = useWindowDimensions();
  const stacked = useCramped() || width / fontScale < NARROWEST_PT;
  const Line = stacked ? ValueLine : Term;
  const divider = !stacked && <View className="w-px bg-border" />;
  const more = (units: number): string => `+ ${formatUnits(units)} U`;
  const less = (units: number): string => `− ${formatUnits(units)} U`;
  return (
    <View testID="bolus-calculation" className="gap-3">
      <View className={cn('gap-2', !stacked && 'flex-row')}>
        <Line label="For carbs" value={`${formatUnits(sum.carbsU)} U`} note={carbsWorking(props)} />
        {divider}
        <Line label="Correction" value={more(sum.correctionU)} note={correctionWorking(props)} />
        {divider}
        <Line label="Active" value={less(sum.bolusesU)} note="From boluses" />
      </View>
      <View className="gap-1.5 border-t border-border pt-3">
        {calculation.injectedU !== undefined && (
          <ValueLine label="Active from injections" value={less(sum.injectedU)} />
        )}
        {calculation.unconfirmedU !== undefined && (
          <ValueLine label="Unconfirmed, as if given" value={less(sum.unconfirmedU)} />
        )}
        <ValueLine
          label="Suggestion"
          value={`${formatUnits(suggestedU)} U`}
          note={roundingNote(sum.totalU, suggestedU)}
        />
      </View>
    </View>
  );
}
