import type { PhoneStatus } from '@companion/core';
import { createStore } from 'zustand/vanilla';

/** What became of the app's own sounds. Alarm readiness says it. */
export const soundState = createStore<Pick<PhoneStatus, 'soundRefused'>>(() => ({}));

export function reportSound(hasPlayed: boolean, isInBackground = false): void {
  const before = soundState.getState().soundRefused;
  // A sound in front does not show that the next would play on a locked phone.
  if (before === 'inBackground' && !isInBackground) return;
  const place = isInBackground ? 'inBackground' : 'inFront';
  const soundRefused = hasPlayed ? undefined : place;
  if (soundRefused !== before) soundState.setState({ soundRefused });
}
