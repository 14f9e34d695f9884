import type { BasalOutcome } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

export interface BasalSender {
  sending: boolean;
  /** Why the last command was not sent. */
  refusal?: string;
  /** `onAccepted` runs only if the patient is still on this screen when the patch answers. */
  send(command: () => Promise<BasalOutcome>, onAccepted?: () => void): void;
}

/** Close any dialog before sending: its Cancel would seem to take back a command that has left. */
export function useBasalCommand(): BasalSender {
  const navigation = useNavigation();
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function run(command: () => Promise<BasalOutcome>, onAccepted?: () => void): Promise<void> {
    setRefusal(undefined);
    setSending(true);
    const outcome = await command();
    setSending(false);
    setRefusal(outcome.ok || outcome.sent ? undefined : outcome.message);
    if (outcome.ok && navigation.isFocused()) onAccepted?.();
  }

  return { sending, refusal, send: (command, onAccepted) => void run(command, onAccepted) };
}
