import type { PhoneStatus } from '@companion/core';
import { createStore } from 'zustand/vanilla';

/** What became of the app's latest sound. Alarm readiness says it. */
export const soundState = createStore<Pick<PhoneStatus, 'soundRefused'>>(() => ({}));

export function reportSound(hasPlayed: boolean): void {
  const soundRefused = !hasPlayed;
  if (soundRefused !== soundState.getState().soundRefused) soundState.setState({ soundRefused });
}
