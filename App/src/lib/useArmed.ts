import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read a dose. */
export const DOUBLE_TAP_MS = 500;

/**
 * False just after mounting, and again whenever `round` changes, so that a button which appears
 * under a finger takes no stray tap.
 */
export function useArmed(round = 0): boolean {
  const [armedRound, setArmedRound] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setArmedRound(round), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [round]);
  return armedRound === round;
}
