import { FAILURE_REASONS, formatUnits, NOT_DELIVERED, type Bolus } from '@companion/core';

export interface BolusDescription {
  title: string;
  tone: 'info' | 'good' | 'caution' | 'warning';
  /** The amounts, then the reason, a sentence each. */
  lines: string[];
}

/** What became of a bolus, in the same words on every screen. Unknown is never worded as none. */
export function describeBolus(bolus: Bolus): BolusDescription {
  const [requested, delivered] = [formatUnits(bolus.requestedU), formatUnits(bolus.deliveredU)];
  const amounts = `${delivered} of ${requested} U delivered`;
  const notes = [
    bolus.failure && FAILURE_REASONS[bolus.failure],
    bolus.corrected && 'It was first shown as not delivered, but the patch did take it.',
  ].filter((note) => typeof note === 'string');
  const describe = (
    title: string,
    tone: BolusDescription['tone'],
    line: string,
  ): BolusDescription => ({ title, tone, lines: [line, ...notes] });

  if (bolus.unconfirmed) {
    const title = bolus.failure === 'noAcknowledgement' ? NOT_DELIVERED : 'Outcome unknown';
    return describe(title, 'warning', `Unconfirmed: up to ${requested} U may have been delivered.`);
  }
  switch (bolus.state) {
    case 'pending':
      return describe('Sending', 'info', `Waiting for the patch to acknowledge ${requested} U.`);
    case 'delivering':
      return describe('Delivering', 'info', `${amounts}, as last reported.`);
    case 'completed':
      return describe('Delivered', bolus.corrected ? 'caution' : 'good', `${amounts}.`);
    case 'cancelled':
      return describe('Cancelled', 'caution', `${amounts}.`);
    case 'failed':
      return describe(
        bolus.deliveredU > 0 ? 'Stopped early' : NOT_DELIVERED,
        'warning',
        `${amounts}.`,
      );
  }
}
