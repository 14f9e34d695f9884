import { SECOND_MS, warningObstacle, type Outcome, type PhoneStatus } from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { holdAwake } from '@/services/background-task';
import { clock } from '@/services/clock.service';
import { useEngine } from '@/stores/engine';
import { readinessStore, refreshReadiness } from '@/stores/readiness.store';

const DELAY_S = 15;
const MEANWHILE =
  Platform.OS === 'web'
    ? 'Switch to another tab now, and listen.'
    : 'Set the phone as you do at night, lock it, and listen.';

const obstacleOf = (phone: { status?: PhoneStatus }): string | undefined =>
  warningObstacle(phone)?.title;

export function NotificationTest({ onlyDelayed }: { onlyDelayed?: boolean }): ReactNode {
  const { alerts } = useEngine();
  const [result, setResult] = useState<{ outcome: Outcome; obstacle?: string }>();
  const [waiting, setWaiting] = useState(false);
  const obstacle = useStore(readinessStore, obstacleOf);
  // A result is about the settings that it was made under, so it goes when they change.
  const outcome = result?.obstacle === obstacle ? result?.outcome : undefined;

  const send = async (): Promise<void> => {
    setResult(undefined);
    const [sent] = await Promise.all([alerts.test(), refreshReadiness()]);
    setResult({ outcome: sent, obstacle: obstacleOf(readinessStore.getState()) });
  };
  const sendLater = (): void => {
    setWaiting(true);
    holdAwake('test');
    clock.after(DELAY_S * SECOND_MS, () => {
      setWaiting(false);
      void send();
    });
  };

  if (waiting) return <Notice title="A loud test alarm is coming" message={MEANWHILE} />;
  return (
    <>
      {outcome?.ok === true && (
        <Notice
          title="The test was sent"
          message="Did you hear the siren and see a notification? If not, you could miss a real alarm."
        />
      )}
      {outcome?.ok === false && (
        <Notice tone="warning" title="The test failed" message={outcome.message} />
      )}
      {!onlyDelayed && (
        <Button
          label="Send a test notification"
          icon={BellRing}
          variant="secondary"
          onPress={send}
        />
      )}
      <Button
        label={`Test in ${DELAY_S} seconds`}
        icon={Timer}
        variant={onlyDelayed ? 'primary' : 'secondary'}
        onPress={sendLater}
      />
    </>
  );
}
