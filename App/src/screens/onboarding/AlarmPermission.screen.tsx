import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, ListSection } from '@/components/List';
import { Screen } from '@/layouts/Screen.layout';
import { leaveAlarmStep } from '@/navigation/firstSteps';
import { applyFix } from '@/screens/app/readiness/fixes';
import { NotificationTest } from '@/screens/app/readiness/NotificationTest';
import { useEngine } from '@/stores/engine';
import { readinessStore } from '@/stores/readiness.store';

interface StepProps {
  onDone: () => void;
}

/** Explains before the system asks, since iOS asks only once. No answer blocks anything. */
function PermissionStep({ onDone }: StepProps): ReactNode {
  return (
    <Screen
      title="Alarms"
      onBack={null}
      footer={
        <>
          <Button label="Allow notifications" onPress={() => applyFix('ask').then(onDone)} />
          <Button label="Not now" variant="secondary" onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon={BellRing}
        title="Let alarms reach you"
        message="Without notifications, no alarm shows on a locked phone, and none comes if the app stops."
      />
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
          detail="Low or high glucose, missing readings, or a patch to change soon. An unanswered low turns into the siren."
        />
      </ListSection>
    </Screen>
  );
}

function TestStep({ onDone }: StepProps): ReactNode {
  return (
    <Screen
      title="Alarms"
      onBack={null}
      footer={
        <>
          <NotificationTest onlyDelayed />
          <Button label="Continue" variant="secondary" onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon={Moon}
        title="Would it wake you?"
        message="Start a test, lock the phone, and hear a warning as it would come at night. Nobody else is told."
      />
    </Screen>
  );
}

export function AlarmPermissionScreen(): ReactNode {
  const engine = useEngine();
  const checked = useStore(readinessStore, (state) => state.readiness !== undefined);
  const permission = useStore(readinessStore, (state) => state.status?.permission);
  const canAsk = permission === 'notAsked' || permission === 'denied';
  const [question, setQuestion] = useState<'open' | 'answered'>();
  if (canAsk && !question) setQuestion('open');
  const isAsking = !checked || (canAsk && question !== 'answered');
  // A browser has no lock screen, so there the test only follows a permission just given.
  const offersTest = Platform.OS !== 'web' || (question !== undefined && permission === 'granted');

  // With nothing to ask or offer, Home's banner names whatever is wrong.
  useEffect(() => {
    if (!isAsking && !offersTest) leaveAlarmStep(engine);
  }, [isAsking, offersTest, engine]);

  return !isAsking && offersTest ? (
    <TestStep onDone={() => leaveAlarmStep(engine)} />
  ) : (
    <PermissionStep onDone={() => setQuestion('answered')} />
  );
}
