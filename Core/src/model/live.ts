import type { StoreApi } from 'zustand/vanilla';

/** State that a service owns and anyone may watch. Screens read it with zustand's `useStore`. */
export type Live<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

export type Unsubscribe = () => void;

/** The answer to an intent. A refusal's message is fit to show as it is. */
export type Outcome<T = undefined> = { ok: true; value: T } | Refusal;

export interface Refusal {
  ok: false;
  message: string;
}

export const DONE: Outcome = { ok: true, value: undefined };

export function accept<T>(value: T): Outcome<T> {
  return { ok: true, value };
}

export function refuse(message: string): Refusal {
  return { ok: false, message };
}

/** A submitted form: its value, or a message for each field that is wrong. */
export type FormOutcome<T, Field extends string> =
  { ok: true; value: T } | { ok: false; errors: Partial<Record<Field | 'form', string>> };

/** A part of the engine that holds timers or connections. */
export interface Service {
  /** Checks stored deadlines, since timers stand still while a phone app is suspended. */
  wake(): void;
  stop(): void;
}
