import { PULSE_INTERVAL_MS, SECOND_MS } from '@companion/core';
import type { LedgerBolus, SimulatedPatch } from '../../patch';
import { demand } from '../campaign';
import { awakeMs, pumpState, type Context, type Transmission } from './context';
import type { Step } from './steps';

// What went to the patch and what it did, judged from its own ledger.

export const ANSWER_WITHIN_MS = 10 * SECOND_MS;
const HALT_WITHIN_MS = 300;

/** A bolus that a patch started. */
export interface Given {
  patch: SimulatedPatch;
  bolus: LedgerBolus;
  sent: Transmission;
}

export function givenBoluses({ rig, transmissions }: Context): Given[] {
  return rig.patches.flatMap((patch) =>
    patch.ledger.boluses.map((bolus) => {
      const sent = transmissions.filter(
        ({ serial, commandId }) => serial === patch.serial && commandId === bolus.id,
      );
      demand(sent[0] !== undefined && sent.length === 1, 'a bolus ran without exactly one command');
      return { patch, bolus, sent: sent[0] };
    }),
  );
}

function judgeGiven({ transmissions, shownFinal }: Context, { patch, bolus, sent }: Given): void {
  const { activatedAtMs, boluses } = patch.ledger;
  const pulses = bolus.pulseTimesMs.length;
  demand(pulses <= sent.confirmation.pulses, 'the patch gave more than was confirmed');
  demand(
    activatedAtMs + bolus.startedMs <= sent.confirmation.atMs + ANSWER_WITHIN_MS,
    'a bolus started after its 10 s had passed',
  );
  demand(boluses.filter(({ id }) => id === bolus.id).length === 1, 'a command ran twice');
  const endedAtMs = activatedAtMs + (bolus.pulseTimesMs.at(-1) ?? bolus.startedMs);
  const overtaken = transmissions.some(
    (other) =>
      other.serial === sent.serial && other.commandId > sent.commandId && other.atMs < endedAtMs,
  );
  demand(!overtaken, 'a bolus was sent before the one ahead of it had ended');
  demand((shownFinal.get(sent.recordId) ?? pulses) === pulses, 'a final outcome was untrue');
}

export function judgeCommands(context: Context): void {
  if (context.violation) throw context.violation;
  for (const given of givenBoluses(context)) judgeGiven(context, given);
  const pending = pumpState(context).boluses.find(({ bolus }) => bolus.state === 'pending');
  const tap =
    pending && context.confirmations.findLast(({ outcome }) => outcome?.recordId === pending.id);
  demand(
    !tap || awakeMs(context) - tap.awakeMs <= ANSWER_WITHIN_MS + HALT_WITHIN_MS,
    'a bolus was still pending after 10 s',
  );
}

/** On a clear link, a cancel or a 0% temp basal takes effect at once, whatever else is going on. */
export async function judgeHalt(
  { rig }: Context,
  step: Step,
  patch: SimulatedPatch,
): Promise<void> {
  const suspends = step.do === 'tempBasal' && step.percent === 0;
  if (!suspends && step.do !== 'cancel') return;
  await rig.time.advance(HALT_WITHIN_MS);
  const { basalUph, bolusU } = patch.panel.getState();
  if (suspends) return demand(basalUph === 0, 'a 0% temp basal was held back');
  await rig.time.advance(PULSE_INTERVAL_MS);
  demand(patch.panel.getState().bolusU === bolusU, 'a cancel was held back');
}
