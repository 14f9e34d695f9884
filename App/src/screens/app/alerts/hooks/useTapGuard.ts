import type { Alert } from '@companion/core';
import { useEffect, useState } from 'react';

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
  const [armedId, setArmedId] = useState<string>();
  const [touches, setTouches] = useState(0);
  const id = takeover?.id;
  if (takeover && takeover !== shown) setShown(takeover);
  if (armedId !== undefined && armedId !== id) setArmedId(undefined);

  useEffect(() => {
    if (id === undefined) return;
    const timer = setTimeout(() => setArmedId(id), ARMING_MS);
    return () => clearTimeout(timer);
  }, [id]);

  useEffect(() => {
    if (id !== undefined) return;
    const timer = setTimeout(() => setShown(undefined), LEAVING_MS);
    return () => clearTimeout(timer);
  }, [id, touches]);

  return {
    shown,
    armed: id !== undefined && armedId === id,
    onTouch: () => setTouches((count) => count + 1),
  };
}
