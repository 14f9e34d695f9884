import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read a dose. */
export const DOUBLE_TAP_MS = 500;

/**
 * False just after mounting, and again whenever `subject` changes, so that a button which appears
 * under a finger takes no stray tap.
 */
export function useArmed(subject = '', delayMs = DOUBLE_TAP_MS): boolean {
  const [armedFor, setArmedFor] = useState<string>();
  if (armedFor !== undefined && armedFor !== subject) setArmedFor(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(subject), delayMs);
    return () => clearTimeout(timer);
  }, [subject, delayMs]);
  return armedFor === subject;
}
