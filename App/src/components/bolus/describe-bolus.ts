import {
  FAILURE_REASONS,
  formatUnits,
  NOT_DELIVERED,
  type Bolus,
  type BolusFailure,
} from '@companion/core';

export interface BolusDescription {
  title: string;
  tone: 'info' | 'good' | 'caution' | 'warning';
  /** The amount, then the reason, a sentence each. */
  lines: string[];
}

/** What was wrong with the patch is in the past tense, so that it stays true once it is replaced. */
const CAUSES: Record<BolusFailure, string> = {
  ...FAILURE_REASONS,
  notEnoughInsulin: 'The patch didn’t hold enough insulin.',
  occluded: 'The patch was blocked.',
  empty: 'The patch ran out of insulin.',
  expired: 'The patch had expired.',
};

const CORRECTED = 'It was shown as not delivered, but the patch had started it.';

/** What became of a bolus, in the same words on every screen. Unknown is never worded as none. */
export function describeBolus(bolus: Bolus): BolusDescription {
  const { state, failure, corrected, deliveredU } = bolus;
  const requested = formatUnits(bolus.requestedU);
  if (bolus.unconfirmed) {
    return {
      title: failure === 'noAcknowledgement' ? NOT_DELIVERED : 'Outcome unknown',
      tone: 'warning',
      lines: [`Unconfirmed: up to ${requested} U may have been given.`],
    };
  }

  const waiting = `Waiting for the patch to start ${requested} U.`;
  const share = `${formatUnits(deliveredU)} of ${requested} U delivered`;
  const given = deliveredU > 0 ? `${share}.` : 'No insulin was given.';
  const notes = [...(failure ? [CAUSES[failure]] : []), ...(corrected ? [CORRECTED] : [])];
  const lines = [given, ...notes];
  switch (state) {
    case 'pending':
      return { title: 'Sending', tone: 'info', lines: [waiting] };
    case 'delivering':
      return { title: 'Delivering', tone: 'info', lines: [`${share} so far.`, ...notes] };
    case 'completed':
      return { title: 'Delivered', tone: corrected ? 'caution' : 'good', lines };
    case 'cancelled':
      return { title: 'Cancelled', tone: 'caution', lines };
    case 'failed':
      return { title: deliveredU > 0 ? 'Stopped early' : NOT_DELIVERED, tone: 'warning', lines };
  }
}
