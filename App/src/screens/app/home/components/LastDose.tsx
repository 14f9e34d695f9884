import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { describeLastDose } from '@/components/bolus/describe-last-dose';
import { FactRow, ListSection } from '@/components/List';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';

/** Answers "Did I already bolus?" */
export function LastDose(): ReactNode {
  const { pump } = usePatient();
  usePumpNow();
  const last = pump.lastDose();
  return (
    <ListSection>
      <FactRow
        testID="last-dose"
        icon={Syringe}
        label="Last dose"
        value={last ? describeLastDose(last) : 'None in the last day'}
      />
    </ListSection>
  );
}
