/** The phone's own passcode, fingerprint or face check. A browser has none. */
export interface ScreenLock {
  /** `unavailable`: the phone has no screen lock, or the system could not offer it. */
  ask(reason: string): Promise<'unlocked' | 'refused' | 'unavailable'>;
}
