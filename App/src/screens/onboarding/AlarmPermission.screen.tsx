import type { Role } from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, ListSection } from '@/components/List';
import { Screen } from '@/layouts/Screen.layout';
import { leaveAlarmStep } from '@/navigation/firstSteps';
import { applyFix } from '@/screens/app/readiness/fixes';
import { useEngine } from '@/stores/engine';
import { readinessStore } from '@/stores/readiness.store';

const REASONS: Record<Role, string> = {
  patient: 'Without notifications, you get an alarm only while you are looking at the app.',
  caregiver: 'Without notifications, their alarms reach you only while you are looking at the app.',
};

/** Explains before the system asks, since iOS asks only once. No answer blocks anything. */
export function AlarmPermissionScreen(): ReactNode {
  const engine = useEngine();
  const checked = useStore(readinessStore, (state) => state.readiness !== undefined);
  const permission = useStore(readinessStore, (state) => state.status?.permission);
  const canAsk = permission === 'notAsked' || permission === 'denied';

  // With nothing to ask, Home's banner names whatever is wrong.
  useEffect(() => {
    if (checked && !canAsk) leaveAlarmStep(engine);
  }, [checked, canAsk, engine]);

  const ask = async (): Promise<void> => {
    await applyFix('ask');
    leaveAlarmStep(engine);
  };

  return (
    <Screen
      title="Alarms"
      onBack={null}
      footer={
        <>
          <Button label="Allow notifications" onPress={ask} />
          <Button label="Not now" variant="secondary" onPress={() => leaveAlarmStep(engine)} />
        </>
      }
    >
      <EmptyState icon={BellRing} title="Let alarms reach you" message={REASONS[engine.role]} />
      <ListSection footnote="You can change this later, and send a test, in Settings.">
        <ListRow
          icon={OctagonAlert}
          tone="warning"
          title="Warnings repeat until you answer"
          detail="Very low or very high glucose, or a patch that has stopped delivering."
        />
        <ListRow
          icon={TriangleAlert}
          tone="caution"
          title="Cautions are gentler"
          detail="Low or high glucose, missing readings, or a patch to change soon. Lows and missing readings repeat."
        />
      </ListSection>
    </Screen>
  );
}
