import { formatAmount, isLastKnown, type Status } from '@companion/core';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { formatAgo } from '@/lib/time';
import { describeLastDose } from '../bolus/describe-last-dose';
import { FactRow, ListSection } from '../List';

/** Answers "Did I already bolus?" */
export function LastDoseAndCarbs({ status }: { status?: Status }): ReactNode {
  if (!status) return null;
  const { lastDose, lastCarbs, historyIncomplete } = status;
  const mayMiss = historyIncomplete || isLastKnown(status);
  const [last, none] = mayMiss ? ['Last known', 'None'] : ['Last', 'None in the last day'];
  return (
    <ListSection>
      <FactRow
        testID="last-dose"
        icon={Syringe}
        label={lastDose?.running && !isLastKnown(status) ? 'Bolus under way' : `${last} dose`}
        value={lastDose ? describeLastDose(lastDose) : none}
      />
      <FactRow
        testID="last-carbs"
        icon={Utensils}
        label={`${last} carbs`}
        value={
          lastCarbs ? `${formatAmount(lastCarbs.grams)} g, ${formatAgo(lastCarbs.ageMs)}` : none
        }
      />
    </ListSection>
  );
}
