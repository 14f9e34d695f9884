import type { ReadinessCheck, ReadinessFix } from './types';

type MakeCheck = (id: string, title: string, detail: string, fix?: ReadinessFix) => ReadinessCheck;

function inState(state: ReadinessCheck['state']): MakeCheck {
  return (id, title, detail, fix) => ({ id, state, title, detail, fix });
}

export const ok = inState('ok');
export const note = inState('note');
export const problem = inState('problem');

/** A check that does not apply is false or undefined. */
export type Checks = (ReadinessCheck | false | undefined)[];
