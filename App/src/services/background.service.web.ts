import { createStore } from 'zustand/vanilla';
import type { background as phoneBackground } from './background.service';

/** A browser has no background service: the app runs while its tab is open. */
export const background: typeof phoneBackground = {
  state: createStore(() => ({})),
  runFor: () => Promise.resolve(),
  describe: () => undefined,
};
