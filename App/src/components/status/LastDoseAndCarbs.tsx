import { formatAmount, isLastKnown, type Status } from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAgo } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { describeLastDose } from '../bolus/describe-last-dose';
import { TintedIcon } from '../Icon';
import { ListSection } from '../List';
import { Caption, Strong } from '../Text';

interface FactRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  testID?: string;
}

/** A row whose value matters more than its label. */
function FactRow({ icon, label, value, testID }: FactRowProps): ReactNode {
  const cramped = useCramped();
  return (
    <View accessible testID={testID} className="flex-row items-center gap-3 px-4 py-3">
      {!cramped && <TintedIcon icon={icon} size={44} />}
      <View className="flex-1">
        <Caption>{label}</Caption>
        <Strong>{value}</Strong>
      </View>
    </View>
  );
}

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
