import type { PasswordChange } from '../../model';
import { BackendError, type Backend, type BackendFailure } from '../../ports';

const NOT_CHANGED = 'The connection failed, and your password has not changed. Try again.';
const NOT_CONFIRMED =
  'Not confirmed: the server cannot be reached, so your password may have changed. Try again to find out.';

const failedAs = (error: unknown, failure: BackendFailure): boolean =>
  error instanceof BackendError && error.failure === failure;

/** Changes the password, and after a lost reply finds out whether that happened (S12). */
export function createPasswordChanger(
  backend: Pick<Backend, 'changePassword'>,
): (change: PasswordChange) => Promise<void> {
  let unanswered: string | undefined;

  /** Only the password in force can be changed to itself. */
  async function isInForce(password: string): Promise<boolean> {
    try {
      await backend.changePassword({ password, newPassword: password });
      return true;
    } catch (error) {
      if (failedAs(error, 'forbidden')) return false;
      throw new BackendError('unreachable', NOT_CONFIRMED);
    }
  }

  return async (change) => {
    try {
      await backend.changePassword(change);
    } catch (error) {
      const isLost = failedAs(error, 'unreachable');
      const isRepeat = failedAs(error, 'forbidden') && unanswered === change.newPassword;
      if (!isLost && !isRepeat) throw error;
      unanswered = change.newPassword;
      if (!(await isInForce(unanswered))) {
        throw isLost ? new BackendError('unreachable', NOT_CHANGED) : error;
      }
    }
    unanswered = undefined;
  };
}
