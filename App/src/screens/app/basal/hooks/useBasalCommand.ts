import type { Outcome } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePatient } from '@/stores/engine';

export interface BasalSender {
  sending: boolean;
  /** Why the last command was not sent. What became of one that was is in the pump's state. */
  refusal?: string;
  /** `onTaken` runs only if the patient is still on this screen when the patch answers. */
  send(command: () => Promise<Outcome>, onTaken?: () => void): void;
}

/** Close any dialog before sending: its Cancel would seem to take back a command that has left. */
export function useBasalCommand(): BasalSender {
  const navigation = useNavigation();
  const { pump } = usePatient();
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const standing = (): string | undefined => pump.state.getState().basalCommand?.message;

  async function run(command: () => Promise<Outcome>, onTaken?: () => void): Promise<void> {
    const before = standing();
    setRefusal(undefined);
    setSending(true);
    const outcome = await command();
    setSending(false);
    if (outcome.ok) {
      setRefusal(undefined);
      if (navigation.isFocused()) onTaken?.();
      return;
    }
    // The pump's own account can still be corrected, so no copy of it is kept here.
    const after = standing();
    const told = after !== undefined && (after !== before || after === outcome.message);
    if (!told) setRefusal(outcome.message);
  }

  return { sending, refusal, send: (command, onTaken) => void run(command, onTaken) };
}
