import type { PatchRefusal } from '../../devices/patch';
import { NOT_SAVED } from '../../data/store';
import { formatUnits, type BolusFailure, type Refusal } from '../../model';

export const NOT_DELIVERED = 'Not delivered – check patch';

/** Why a command failed, as a sentence. */
export const FAILURE_REASONS: Record<BolusFailure, string> = {
  notSaved: 'The phone could not save it, so nothing was sent.',
  noAcknowledgement: 'The patch did not answer, so it may have gone through.',
  neverReceived: 'It never reached the patch.',
  tooLate: 'It reached the patch too late.',
  busy: 'The patch was already delivering a bolus.',
  invalid: 'It was outside the patch’s limits.',
  notEnoughInsulin: 'The patch does not hold enough insulin.',
  occluded: 'The patch is blocked and delivers no insulin. Replace it.',
  empty: 'The patch is empty and delivers no insulin. Replace it.',
  expired: 'The patch has expired and delivers no insulin. Replace it.',
  patchRemoved: 'The patch was removed.',
};

const MESSAGES = {
  ...FAILURE_REASONS,
  noSettings: 'Enter your therapy settings first.',
  noPatch: 'No patch is paired.',
  patchElsewhere: 'Your patch is paired with another phone. Replace it to use this one.',
  viewer: 'Use your dosing phone for boluses and basal.',
  keyLost: 'This phone can no longer control your patch, which is still delivering. Replace it.',
  simulatedPatch: 'This account uses real devices, so the simulator cannot be used with it.',
  bluetoothOff: 'Bluetooth is off. Turn it on to reach the patch.',
  bluetoothDenied: 'This app may not use Bluetooth. Allow it in the phone’s settings.',
  notConnected: 'The patch is not connected. Keep the phone close to it.',
  stoppedMeanwhile: 'This change was not sent, because you stopped basal meanwhile.',
  notReached: 'The patch could not be reached, so nothing was sent. Basal is unchanged.',
  bolusPending: 'A bolus is being sent.',
  bolusRunning: 'A bolus is being delivered.',
  bolusUnconfirmed: 'The last bolus is unconfirmed. Nothing can be sent until the patch answers.',
  basalUnconfirmed: 'The patch has not yet confirmed the last basal change.',
  basalLimit: 'That is outside your basal limits.',
  overMaximum: 'That is over your maximum bolus limit of {amount} U.',
  underMinimum: 'The smallest dose is {amount} U.',
  offStep: 'The patch cannot deliver that amount exactly.',
  reservoirUnknown: 'The insulin left in the patch is not known yet.',
  overReservoir: 'The patch holds only {amount} U.',
  notAPatch: 'That is not a matching patch.',
  oldPatchOnBody: 'First confirm that the old patch is off your body.',
  patchStillPaired: 'Remove the current patch first.',
  keyNotSaved: NOT_SAVED,
};

export type RefusalCode = keyof typeof MESSAGES;

export interface PumpRefusal extends Refusal {
  code: RefusalCode;
  /** The command was issued, and the pump's state shows what became of it. */
  sent?: boolean;
}

export type PumpOutcome<T = undefined> = { ok: true; value: T } | PumpRefusal;

export function refusal(code: RefusalCode, amountU = 0): PumpRefusal {
  return { ok: false, code, message: MESSAGES[code].replace('{amount}', formatUnits(amountU)) };
}

export function basalFailureMessage(failure: BolusFailure): string {
  const reason = FAILURE_REASONS[failure];
  return failure === 'noAcknowledgement'
    ? `${NOT_DELIVERED}. ${reason}`
    : `${reason} Basal is unchanged.`;
}

export function failureOf(cause: PatchRefusal): BolusFailure {
  return cause === 'stopped' ? 'patchRemoved' : cause;
}
