import type { Outcome } from '@companion/core';
import { useState } from 'react';
import { usePatient } from '@/stores/engine';

interface BasalSender {
  /** Why the last command was not sent. What became of one that was is in the pump's state. */
  refusal?: string;
  /** True once the patch has taken it. */
  send(command: () => Promise<Outcome<unknown>>): Promise<boolean>;
}

export function useBasalCommand(): BasalSender {
  const { pump } = usePatient();
  const [refusal, setRefusal] = useState<string>();
  const standing = (): string | undefined => pump.state.getState().basalCommand?.message;
  return {
    refusal,
    async send(command) {
      setRefusal(undefined);
      const before = standing();
      const outcome = await command();
      if (outcome.ok) return true;
      // The pump's own account can still be corrected, so no copy of it is kept here.
      const after = standing();
      const told = after !== undefined && (after !== before || after === outcome.message);
      if (!told) setRefusal(outcome.message);
      return false;
    },
  };
}
