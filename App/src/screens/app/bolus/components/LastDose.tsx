import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeLastDose } from '@/components/bolus/describe-last-dose';
import { Icon } from '@/components/Icon';
import { Caption } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import { usePatient } from '@/stores/engine';

/** The last line of a card. */
export function LastDose(): ReactNode {
  const lastDose = usePatient().pump.lastDose();
  const cramped = useCramped();
  return (
    <View testID="last-dose" className="flex-row items-center gap-2 border-t border-border pt-3">
      {!cramped && <Icon icon={History} tone="muted" size={16} />}
      <Caption className="flex-1">
        {lastDose ? 'Last dose: ' : 'No recent dose'}
        {lastDose && (
          <Caption tone="default" className="font-medium">
            {describeLastDose(lastDose)}
          </Caption>
        )}
      </Caption>
    </View>
  );
}
