import type { ScreenLock } from '@companion/core';
import { authenticateAsync } from 'expo-local-authentication';

/**
 * The errors in which the lock was offered and not passed. Any other means that the phone has no
 * lock or that the system could not show it. iOS reports a prompt from the background as -1004.
 */
const NOT_PASSED =
  /^(user_cancel|user_fallback|app_cancel|system_cancel|authentication_failed|lockout|timeout|unknown: -1004\b.*)$/;

/** Both systems fall back to the passcode by themselves when a finger or a face is not recognised. */
export const screenLock: ScreenLock | undefined = {
  async ask(reason) {
    const result = await authenticateAsync({ promptMessage: reason });
    if (result.success) return 'unlocked';
    return NOT_PASSED.test(result.error) ? 'refused' : 'unavailable';
  },
};
