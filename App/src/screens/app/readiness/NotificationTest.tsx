import type { Outcome } from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEngine } from '@/stores/engine';
import { readinessStore } from '@/stores/readiness.store';

function TestButton(): ReactNode {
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
          title="The test was sent"
          message="Did you see and hear a notification? If not, you could miss a real alarm."
        />
      )}
      {outcome?.ok === false && (
        <Notice tone="warning" title="The test failed" message={outcome.message} />
      )}
      <Button label="Send a test notification" icon={BellRing} variant="secondary" onPress={send} />
    </>
  );
}

/** A result is about the settings that it was made under, so it goes when they change. */
export function NotificationTest(): ReactNode {
  const settings = useStore(readinessStore, ({ status }) =>
    JSON.stringify([
      status?.permission,
      status?.soundAllowed,
      status?.channels,
      status?.doNotDisturb,
    ]),
  );
  return <TestButton key={settings} />;
}
