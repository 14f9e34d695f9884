import type { Outcome } from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEngine } from '@/stores/engine';

export function NotificationTest(): ReactNode {
  const { alerts } = useEngine();
  const [outcome, setOutcome] = useState<Outcome>();
  const send = async (): Promise<void> => {
    setOutcome(undefined);
    setOutcome(await alerts.test());
  };
  return (
    <>
      {outcome?.ok === true && (
        <Notice
          title="The system took the test"
          message="If you did not both see and hear a notification, you could miss a real alarm."
        />
      )}
      {outcome?.ok === false && (
        <Notice tone="warning" title="The test failed" message={outcome.message} />
      )}
      <Button label="Send a test notification" icon={BellRing} variant="secondary" onPress={send} />
    </>
  );
}
