import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { describeLastDose } from '@/components/bolus/describe-last-dose';
import { FactRow, ListSection } from '@/components/List';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';

/** Answers "Did I already bolus?" */
export function LastDose(): ReactNode {
  const { pump, sync } = usePatient();
  usePumpNow();
  const restoring = useStore(sync.state, (state) => state.restoring !== undefined);
  const none = restoring ? 'Not known yet' : 'None in the last day';
  const last = pump.lastDose();
  return (
    <ListSection>
      <FactRow
        testID="last-dose"
        icon={Syringe}
        label="Last dose"
        value={last ? describeLastDose(last) : none}
      />
    </ListSection>
  );
}
