import type { PhoneStatus } from '@companion/core';
import { createStore } from 'zustand/vanilla';

type PhoneState = Pick<PhoneStatus, 'soundRefused' | 'backgroundRunning'>;

/** What the app has found out by trying, since no setting tells it. Alarm readiness says it. */
export const phoneState = createStore<PhoneState>(() => ({}));

export function reportRunning(backgroundRunning: boolean | undefined): void {
  const before = phoneState.getState().backgroundRunning;
  if (backgroundRunning !== before) phoneState.setState({ backgroundRunning });
}

export function reportSound(hasPlayed: boolean, isInBackground = false): void {
  const before = phoneState.getState().soundRefused;
  // A sound in front does not show that the next would play on a locked phone.
  if (before === 'inBackground' && !isInBackground) return;
  const place = isInBackground ? 'inBackground' : 'inFront';
  const soundRefused = hasPlayed ? undefined : place;
  if (soundRefused !== before) phoneState.setState({ soundRefused });
}
