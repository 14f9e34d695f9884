import type { Alert } from '@companion/core';
import { useEffect, useState } from 'react';
import { useArmed } from '@/lib/useArmed';

/** Longer than it takes to see a new screen and stop a finger that is already moving. */
const ARMING_MS = 1000;
/** Longer than the gap in a double tap. */
const LEAVING_MS = 800;

interface TapGuard {
  shown?: Alert;
  /** False while a tap could still be meant for the screen beneath. */
  armed: boolean;
  /** Each touch keeps a takeover that is leaving in place a little longer. */
  onTouch(): void;
}

/** Keeps taps from crossing between a takeover and the dose buttons that may lie beneath it. */
export function useTapGuard(takeover: Alert | undefined): TapGuard {
  const [shown, setShown] = useState(takeover);
  const [touches, setTouches] = useState(0);
  const id = takeover?.id;
  if (takeover && takeover !== shown) setShown(takeover);

  useEffect(() => {
    if (id !== undefined) return;
    const timer = setTimeout(() => setShown(undefined), LEAVING_MS);
    return () => clearTimeout(timer);
  }, [id, touches]);

  return {
    shown,
    armed: useArmed(id, ARMING_MS) && id !== undefined,
    onTouch: () => setTouches((count) => count + 1),
  };
}
