import { accept, LIMITS, refuse, type Outcome, type Share } from '../../model';
import { BackendError, type Backend } from '../../ports';
import { reasonOf } from '../sharing';

/** A code that cannot be right is refused here, so a slip of the thumb costs no attempt. */
export async function redeemCode(backend: Backend, typed: string): Promise<Outcome<Share>> {
  const code = typed.normalize('NFKC').replace(/[\s\u2010-\u2015-]/g, '');
  if (!/^\d{6}$/.test(code)) return refuse('Enter the six digits of the invite code.');
  try {
    return accept(await backend.redeem(code));
  } catch (error) {
    const isThrottled = error instanceof BackendError && error.failure === 'throttled';
    const limit = isThrottled ? ` You can try ${LIMITS.redeemAttemptsPerHour} codes an hour.` : '';
    return refuse(reasonOf(error) + limit);
  }
}
