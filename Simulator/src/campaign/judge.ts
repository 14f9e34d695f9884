import {
  HOUR_MS,
  PULSE_INTERVAL_MS,
  SECOND_MS,
  toPulses,
  toUnits,
  type Stored,
} from '@companion/core';
import type { LedgerBolus, SimulatedPatch } from '../patch';
import type { Rig } from '../testing';
import type { Step } from './story';
import { Violation, type Transmission, type Witness } from './witness';

// The campaign's rules, judged from the patches' own ledgers. No figure here comes from the engine.

const START_WITHIN_MS = 10 * SECOND_MS;
const HALT_WITHIN_MS = 300;
const FLOAT_SLACK_U = 1e-9;

export function demand(holds: boolean, problem: string): asserts holds {
  if (!holds) throw new Violation(problem);
}

interface Given {
  patch: SimulatedPatch;
  bolus: LedgerBolus;
  sent: Transmission;
}

function givenBoluses(rig: Rig, witness: Witness): Given[] {
  return rig.patches.flatMap((patch) =>
    patch.ledger.boluses.map((bolus) => {
      const sent = witness.transmissions.filter(
        ({ serial, commandId }) => serial === patch.serial && commandId === bolus.id,
      );
      demand(sent[0] !== undefined && sent.length === 1, 'a bolus ran without exactly one command');
      return { patch, bolus, sent: sent[0] };
    }),
  );
}

function judgeStart({ patch, bolus, sent }: Given, witness: Witness): void {
  const startedAtMs = patch.ledger.activatedAtMs + bolus.startedMs;
  demand(
    bolus.pulseTimesMs.length <= sent.confirmation.pulses,
    'the patch gave more than was confirmed',
  );
  demand(startedAtMs <= sent.atMs + START_WITHIN_MS, 'a bolus started after its 10 s had passed');
  demand(
    patch.ledger.boluses.filter(({ id }) => id === bolus.id).length === 1,
    'a command ran twice',
  );
  const endedAtMs = patch.ledger.activatedAtMs + (bolus.pulseTimesMs.at(-1) ?? bolus.startedMs);
  const overtaken = witness.transmissions.some(
    (other) =>
      other.serial === sent.serial && other.commandId > sent.commandId && other.atMs < endedAtMs,
  );
  demand(!overtaken, 'a bolus was sent before the one ahead of it had ended');
}

function trueActiveU(given: Given[], nowMs: number, actionHours: number): number {
  let pulses = 0;
  for (const { patch, bolus, sent } of given) {
    const actionMs = Math.max(actionHours, sent.confirmation.actionHours) * HOUR_MS;
    for (const atMs of bolus.pulseTimesMs) {
      pulses += Math.max(0, 1 - (nowMs - patch.ledger.activatedAtMs - atMs) / actionMs);
    }
  }
  return toUnits(pulses);
}

/** What must hold at every moment. */
export function judgeNow(rig: Rig, witness: Witness): void {
  demand(witness.problems.length === 0, witness.problems[0] ?? '');
  const given = givenBoluses(rig, witness);
  for (const one of given) {
    judgeStart(one, witness);
    const pulses = one.bolus.pulseTimesMs.length;
    demand(
      (witness.claims.get(one.sent.recordId) ?? pulses) === pulses,
      'a final outcome was untrue',
    );
  }
  if (!rig.isAlive()) return;
  const { activeU, unconfirmedU } = rig.engine.pump.insulinOnBoard();
  const actionHours = rig.engine.settings.state.getState().therapy?.actionHours ?? 0;
  const truthOf = (some: Given[]): number =>
    trueActiveU(some, rig.time.clock.wallMs(), actionHours);
  const mostOf = (some: Transmission[]): number =>
    toUnits(some.reduce((sum, { confirmation }) => sum + confirmation.pulses, 0));
  demand(
    activeU + unconfirmedU + FLOAT_SLACK_U >= truthOf(given),
    'active insulin was lower than the truth',
  );
  demand(
    activeU <= mostOf(given.map(({ sent }) => sent)) + FLOAT_SLACK_U,
    'active insulin was invented',
  );
  const settled = given.filter(({ sent }) => isShownFinal(rig, sent.recordId));
  demand(
    activeU + FLOAT_SLACK_U >= truthOf(settled),
    'delivered insulin was not counted as active',
  );
}

function isShownFinal(rig: Rig, recordId: string): boolean {
  const shown = rig.engine.pump.state.getState().boluses.find(({ id }) => id === recordId);
  return !shown || (!shown.open && !shown.bolus.unconfirmed);
}

/** On a clear link, a cancel or a 0% temp basal takes effect at once, whatever else is going on. */
export async function judgeHalt(rig: Rig, step: Step, patch: SimulatedPatch): Promise<void> {
  const suspends = step.do === 'tempBasal' && step.percent === 0;
  if (!suspends && step.do !== 'cancel') return;
  await rig.time.advance(HALT_WITHIN_MS);
  const { basalUph, bolusU } = patch.panel.getState();
  if (suspends) return demand(basalUph === 0, 'a 0% temp basal was held back');
  await rig.time.advance(PULSE_INTERVAL_MS);
  demand(patch.panel.getState().bolusU === bolusU, 'a cancel was held back');
}

function judgeBolusRecords(rig: Rig, witness: Witness, abandoned: Set<string>): void {
  const given = givenBoluses(rig, witness);
  const records = rig.engine.records.between(['bolus'], 0, Infinity);
  for (const { sent } of given) {
    demand(
      records.filter(({ id }) => id === sent.recordId).length === 1,
      'a bolus was lost or doubled',
    );
  }
  for (const { id, data } of records) {
    const pulses = given.find(({ sent }) => sent.recordId === id)?.bolus.pulseTimesMs.length ?? 0;
    demand(data.state !== 'pending' && data.state !== 'delivering', 'a bolus was left open');
    if (!data.unconfirmed) {
      demand(toPulses(data.deliveredU) === pulses, 'a record differs from the ledger');
      continue;
    }
    demand(
      [...abandoned].some((deviceId) => id.startsWith(deviceId)),
      'a bolus stayed unconfirmed',
    );
    const covered = toPulses(data.deliveredU) <= pulses && pulses <= toPulses(data.requestedU);
    demand(covered, 'the bounds of an unconfirmed bolus miss the ledger');
  }
}

/** Spans follow each other without a gap, so their lengths place them whatever the phone's clock did. */
function judgeSpans(
  { ledger }: SimulatedPatch,
  spans: Stored<'basalSpan'>[],
  whole: boolean,
): void {
  const eventNumber = ({ id }: Stored): number => Number(/\d+$/.exec(id)?.[0]);
  let endMs = ledger.basalFromMs ?? 0;
  let recorded = 0;
  for (const { data } of [...spans].sort((a, b) => eventNumber(a) - eventNumber(b))) {
    endMs += Date.parse(data.endedAt) - Date.parse(data.startedAt);
    recorded += toPulses(data.deliveredU);
    const given = ledger.basalPulseTimesMs.filter((atMs) => atMs <= endMs).length;
    demand(recorded === given, 'a basal span differs from the ledger');
  }
  demand(
    !whole || recorded === ledger.basalPulseTimesMs.length,
    'basal is missing from the records',
  );
}

/** What must hold once everything has healed and the last patch has been stopped. */
export function judgeRecords(rig: Rig, witness: Witness, abandoned: Set<string>): void {
  judgeBolusRecords(rig, witness, abandoned);
  const { records, settings } = rig.engine;
  const spans = records.between(['basalSpan'], 0, Infinity);
  const maxBasal = settings.state.getState().therapy?.maxBasal ?? 0;
  demand(
    spans.every(({ data }) => data.rateUph <= maxBasal),
    'basal ran above its maximum',
  );
  for (const patch of rig.patches) {
    const device = records.all('device').findLast(({ data }) => data.serial === patch.serial);
    const own = spans.filter(({ id }) => device && id.startsWith(device.id));
    judgeSpans(patch, own, !abandoned.has(device?.id ?? ''));
  }
}
