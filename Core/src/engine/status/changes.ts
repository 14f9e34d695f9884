import { MINUTE_MS, type Status } from '../../model';

/** These move all the time, so a smaller step waits for the next status. */
const LEAST_STEPS: Record<string, number | undefined> = {
  activeU: 0.1,
  reservoirU: 0.5,
  ageMs: MINUTE_MS,
  leftMs: MINUTE_MS,
  injectionsLeftMs: MINUTE_MS,
};

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object';

function differs(before: unknown, after: unknown, leastStep = 0): boolean {
  if (typeof before === 'number' && typeof after === 'number') {
    return Math.abs(after - before) > leastStep;
  }
  if (!isObject(before) || !isObject(after)) return before !== after;
  return Object.keys({ ...before, ...after }).some((name) =>
    differs(before[name], after[name], LEAST_STEPS[name]),
  );
}

/** The trace changes with a reading, and that the patch was heard again is no news. */
function compared(status: Status): Status {
  const { patch } = status;
  return { ...status, ageMs: 0, trace: undefined, patch: patch && { ...patch, ageMs: 0 } };
}

/** Whether followers, who show `published`, must be told. */
export function hasChanged(published: Status, own: Status): boolean {
  return differs(compared(published), compared(own));
}
