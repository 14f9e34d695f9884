import {
  accept,
  inviteCodeSchema,
  LIMITS,
  NOT_A_CODE,
  refuse,
  type Outcome,
  type Share,
} from '../../model';
import { BackendError, type Backend } from '../../ports';
import { reasonOf } from '../sharing';

/** A code that cannot be right is refused here, so a slip of the thumb costs no attempt. */
export async function redeemCode(backend: Backend, typed: string): Promise<Outcome<Share>> {
  const code = inviteCodeSchema.safeParse(typed).data;
  if (!code) return refuse(NOT_A_CODE);
  try {
    return accept(await backend.redeem(code));
  } catch (error) {
    const isThrottled = error instanceof BackendError && error.failure === 'throttled';
    const limit = isThrottled ? ` You can try ${LIMITS.redeemAttemptsPerHour} codes an hour.` : '';
    return refuse(reasonOf(error) + limit);
  }
}
