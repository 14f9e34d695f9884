import { SECOND_MS } from '@companion/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Renders again at this interval and on a return to the front, so that "Today" stays true. */
export function useNow(intervalMs: number = 10 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNowMs(Date.now());
    const timer = setInterval(renew, intervalMs);
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}
