import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/layouts/Screen.layout';
import { leaveAlarmStep } from '@/navigation/firstSteps';
import { useEngine } from '@/stores/engine';

export function AlarmPermissionScreen(): ReactNode {
  const engine = useEngine();
  return (
    <Screen
      title="Alarms"
      onBack={null}
      footer={<Button label="Not now" variant="secondary" onPress={() => leaveAlarmStep(engine)} />}
    />
  );
}
