import { createTimer, SECOND_MS, type Unsubscribe } from '@companion/core';
import { NativeModules, Platform } from 'react-native';
import { clock } from './clock.service';

/** About as long as iOS allows. */
const LONGEST_HOLD_MS = 30 * SECOND_MS;

/** On iOS this library holds one background task, which each `start` replaces. */
const native: { start(options: object): Promise<void>; stop(): Promise<void> } | undefined =
  Platform.OS === 'ios' ? NativeModules.RNBackgroundActions : undefined;

const reasons = new Set<string>();
const expiry = createTimer(clock, end);

function end(): void {
  reasons.clear();
  expiry.cancel();
  void native?.stop();
}

/** Keeps an iPhone from suspending the app, which it does about 10 s after Bluetooth woke it. */
export function holdAwake(reason: string): Unsubscribe {
  if (!native) return () => undefined;
  reasons.add(reason);
  expiry.restart(LONGEST_HOLD_MS);
  void native.start({});
  return () => {
    if (reasons.delete(reason) && reasons.size === 0) end();
  };
}
