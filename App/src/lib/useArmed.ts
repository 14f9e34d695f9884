import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read a dose. */
const ARMING_MS = 500;

/** False just after mounting, so that a button which appears under a finger takes no stray tap. */
export function useArmed(): boolean {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}
