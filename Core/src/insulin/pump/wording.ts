import type { PatchRefusal } from '../../devices/patch';
import type { BolusFailure } from '../../model';

export const NOT_DELIVERED = 'Not delivered – check patch';

/** Why a command failed, as a sentence. */
export const FAILURE_REASONS: Record<BolusFailure, string> = {
  notSaved: 'The phone could not save it, so nothing was sent.',
  noAcknowledgement: 'The patch did not answer within 10 seconds. It may still have taken it.',
  neverReceived: 'The patch has confirmed that it never received it.',
  tooLate: 'It reached the patch too late, and the patch refused it.',
  busy: 'The patch was already delivering a bolus.',
  invalid: 'The patch refused it as outside its limits.',
  notEnoughInsulin: 'The patch does not hold enough insulin.',
  occluded: 'The patch is blocked and delivers no insulin. Replace it.',
  empty: 'The patch is empty and delivers no insulin. Replace it.',
  expired: 'The patch has expired and delivers no insulin. Replace it.',
  patchRemoved: 'The patch was removed.',
};

export function failureOf(cause: PatchRefusal): BolusFailure {
  return cause === 'stopped' ? 'patchRemoved' : cause;
}
