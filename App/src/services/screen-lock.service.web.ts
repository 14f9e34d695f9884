import type { ScreenLock } from '@companion/core';

/** A browser cannot ask for the device's lock. */
export const screenLock: ScreenLock | undefined = undefined;
