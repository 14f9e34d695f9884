import { createStore } from 'zustand/vanilla';
import { DAY_MS, type Clock, type Live } from '../../model';
import type { Storage } from '../../ports';
import { attempt } from './account-storage';
import type { StoreHealth } from './types';

export interface HealthLog {
  readonly state: Live<StoreHealth>;
  /** Keeps a copy of damaged text and reports it. False if storage refused the copy. */
  setAside(key: string, lines: readonly string[]): boolean;
  setFailing(failing: boolean): void;
}

const ASIDE = 'aside/';

export function openHealthLog(storage: Storage, keys: readonly string[], clock: Clock): HealthLog {
  const state = createStore<StoreHealth>(() => ({ setAside: 0, failing: false }));
  const reported = new Set<string>();

  function report(key: string, foundAtMs: number, lines: readonly string[]): void {
    if (foundAtMs < clock.wallMs() - DAY_MS) return;
    for (const line of lines) reported.add(`${key}\n${line}`);
    state.setState({ setAside: reported.size });
  }

  function copyOf(key: string): { foundAtMs: number; lines: string[] } {
    const [time, ...lines] = storage.get(ASIDE + key)?.split('\n') ?? [];
    return { foundAtMs: Number(time) || clock.wallMs(), lines };
  }

  for (const key of keys.filter((name) => name.startsWith(ASIDE))) {
    const { foundAtMs, lines } = copyOf(key.slice(ASIDE.length));
    report(key.slice(ASIDE.length), foundAtMs, lines);
  }

  return {
    state,
    setAside(key, lines) {
      const kept = new Set([...copyOf(key).lines, ...lines]);
      report(key, clock.wallMs(), lines);
      return attempt(() => storage.set(ASIDE + key, [clock.wallMs(), ...kept].join('\n')));
    },
    setFailing(failing) {
      if (state.getState().failing !== failing) state.setState({ failing });
    },
  };
}
