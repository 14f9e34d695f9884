import type { TrackedBolus } from '../pump/types';
import { MINUTE_MS } from '../../model';

export const SAME_MEAL_MS = 30 * MINUTE_MS;

/**
 * The carb entry that this bolus is a second try for: that of the bolus it names, or that of the
 * last meal bolus if it did not complete, was recent and was for the same carbs.
 */
export function earlierMealId(
  boluses: TrackedBolus[],
  attempt: { carbsG: number; retryOf?: string; nowMs: number },
): string | undefined {
  const named = boluses.find(({ id }) => id === attempt.retryOf);
  if (named) return named.bolus.carbEntryId;
  const last = boluses.find(({ bolus }) => bolus.carbEntryId)?.bolus;
  if (!last || last.state === 'completed' || last.carbsG !== attempt.carbsG) return undefined;
  return attempt.nowMs - Date.parse(last.createdAt) <= SAME_MEAL_MS ? last.carbEntryId : undefined;
}
