import { HOUR_MS, MINUTE_MS, SECOND_MS, type PatientEngine } from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import { advertisementOf, type Rig } from '../../testing';
import { demand } from '../campaign';
import { ABSENT, type Certainty, type Condition, type Conditions } from './news';
import type { Mark, Person } from './person';

const LIFE_MS = 84 * HOUR_MS;
const EXPIRING_MS = 8 * HOUR_MS;
const UNREACHABLE_MS = 20 * MINUTE_MS;
const NO_BASAL_MS = 30 * MINUTE_MS;
const ANSWER_MS = 10 * SECOND_MS;
const LOW_RESERVOIR_U = 10;

/** The patch on the body, what the patient does with it, and what their phone has heard from it. */
export interface WornPatch {
  device(): SimulatedPatch | undefined;
  /** The phone could talk to it now. */
  isInReach(): boolean;
  pair(): Promise<void>;
  startBasal(): Promise<void>;
  remove(): Promise<void>;
  expireIn(ms: number): void;
  /** A bolus that the patch takes or does not, and in either case does not answer. */
  sendUnansweredBolus(isTaken: boolean): Promise<void>;
  /** A correction is news, and need not count as lasting once the patient has answered it. */
  answerCorrection(): void;
  onReceived(): void;
  conditions(): Conditions;
}

interface Paired {
  device: SimulatedPatch;
  expiresAtMs: number;
  /** As of its last report. */
  heard: Mark & { expiresAtMs: number; condition: string; reservoirU: number };
}

const surest = (...all: Certainty[]): Certainty =>
  (['sure', 'possible'] as const).find((one) => all.includes(one)) ?? 'absent';
const atMostPossible = (certainty: Certainty): Certainty =>
  certainty === 'sure' ? 'possible' : certainty;
const condition = (certainty: Certainty, cause: string): Condition =>
  certainty === 'absent' ? ABSENT : { certainty, cause };

export function wearPatch(patient: Person<PatientEngine>, rig: Rig): WornPatch {
  const { time } = rig;
  let paired: Paired | undefined;
  /** An earlier patch had stopped delivering, and basal has not run since. */
  let stoppedBefore: Certainty = 'absent';
  let noBasalSince: Mark | undefined;
  let bolus:
    { sent: Mark; isTaken: boolean; outcome?: 'heard' | 'removed'; isKnown?: true } | undefined;

  function isInReach(): boolean {
    const { silent, dropsReplies } = paired?.device.panel.getState().faults ?? {};
    const isAway = !paired || rig.radio.panel.getState().faults[paired.device.serial]?.outOfRange;
    return !isAway && !silent && !dropsReplies;
  }

  function report(device: SimulatedPatch, expiresAtMs: number): Paired['heard'] {
    const { condition, reservoirU } = device.panel.getState();
    return { ...patient.mark(), expiresAtMs, condition, reservoirU };
  }

  function beforeExpiry({ heard }: Paired, ms: number): Certainty {
    const leftMs = heard.expiresAtMs - ms - heard.atMs;
    return leftMs <= 0
      ? 'sure'
      : patient.hasPassed(heard, { ms: leftMs, isBooked: true, canAsk: isInReach() });
  }

  function stopped(): Certainty {
    if (!paired) return stoppedBefore;
    return surest(
      stoppedBefore,
      paired.heard.condition === 'ok' ? beforeExpiry(paired, 0) : 'sure',
    );
  }

  function noInsulin(): Condition {
    const noBasal = noBasalSince
      ? patient.hasPassed(noBasalSince, { ms: NO_BASAL_MS, slackMs: 2 * ANSWER_MS })
      : 'absent';
    const expired = paired && beforeExpiry(paired, 0);
    const cause = `${paired?.device.serial} ${paired?.heard.condition} ${expired} ${noBasal}`;
    return condition(surest(stopped(), noBasal), cause);
  }

  function cautions(): Conditions {
    if (!paired)
      return { reservoir_low: ABSENT, patch_expiring: ABSENT, patch_unreachable: ABSENT };
    const { heard, device } = paired;
    // Once the patch has stopped, its warning says more than any of these.
    const isWorking = heard.condition === 'ok' && beforeExpiry(paired, 0) === 'absent';
    const caution = (certainty: Certainty, cause = device.serial): Condition =>
      condition(isWorking ? certainty : atMostPossible(certainty), cause);
    const unreachable = patient.hasPassed(heard, { ms: UNREACHABLE_MS, canAsk: isInReach() });
    return {
      reservoir_low: caution(heard.reservoirU < LOW_RESERVOIR_U ? 'sure' : 'absent'),
      patch_expiring: caution(beforeExpiry(paired, EXPIRING_MS)),
      patch_unreachable: caution(unreachable, String(heard.atMs)),
    };
  }

  function bolusConditions(): Conditions {
    if (!bolus) return {};
    const { sent, outcome, isTaken, isKnown } = bolus;
    const corrected = outcome === 'heard' && isTaken ? 'sure' : 'absent';
    // A restart makes it unconfirmed before its 10 s are over (D4).
    const waited = surest('possible', patient.hasPassed(sent, { ms: ANSWER_MS }));
    const overdue = outcome === 'heard' ? 'absent' : waited;
    return {
      bolus_unconfirmed: condition(outcome ? atMostPossible(overdue) : overdue, String(sent.atMs)),
      bolus_corrected: condition(
        isKnown ? atMostPossible(corrected) : corrected,
        String(sent.atMs),
      ),
    };
  }

  return {
    device: () => paired?.device,
    isInReach,
    conditions: () => ({ no_insulin: noInsulin(), ...cautions(), ...bolusConditions() }),

    async pair() {
      if (paired) return;
      const device = rig.addPatch();
      const outcome = await time.until(rig.engine.pump.pair(advertisementOf(device)));
      demand(outcome.ok, 'a patch could not be paired', () => JSON.stringify(outcome));
      const expiresAtMs = device.ledger.activatedAtMs + LIFE_MS;
      paired = { device, expiresAtMs, heard: report(device, expiresAtMs) };
      noBasalSince ??= patient.mark();
    },

    async startBasal() {
      if (!isInReach() || paired?.heard.condition !== 'ok' || !noBasalSince) return;
      const { basal } = rig.engine;
      const form = { name: 'Day', segments: [{ startMinute: 0, rate: '0.05' }] };
      const saved = await time.until(basal.saveProgram(form, basal.programs()[0]?.id));
      const outcome = saved.ok ? await time.until(basal.activate(saved.value)) : saved;
      demand(outcome.ok, 'basal could not be started', () => JSON.stringify(outcome));
      stoppedBefore = 'absent';
      noBasalSince = undefined;
    },

    async remove() {
      if (!paired) return;
      // Its last report, that it has stopped, is no fault.
      stoppedBefore = stopped();
      const { device } = paired;
      noBasalSince ??= patient.mark();
      paired = undefined;
      if (bolus) bolus.outcome ??= 'removed';
      await time.until(rig.engine.pump.removePatch());
      rig.engine.pump.confirmOffBody();
      device.stop();
    },

    expireIn(ms) {
      if (!paired) return;
      paired.expiresAtMs = Math.min(paired.expiresAtMs, time.clock.wallMs() + ms);
      paired.device.expireIn(ms);
    },

    async sendUnansweredBolus(isTaken) {
      const { calculator, pump } = rig.engine;
      // Opening the form reads the patch, so that the bolus goes out at once.
      pump.refresh();
      await time.advance(SECOND_MS);

      const review = isInReach() && calculator.review({ carbs: '' }, '0.05');
      if (!review || !review.ok) return;
      paired?.device.setFaults(isTaken ? { dropsReplies: true } : { silent: true });
      demand(calculator.send(review.value, 2).ok, 'a bolus could not be sent');
      bolus = { sent: patient.mark(), isTaken };
    },

    answerCorrection() {
      if (bolus?.outcome) bolus.isKnown = true;
    },

    onReceived() {
      if (!paired) return;
      paired.heard = report(paired.device, paired.expiresAtMs);
      if (bolus && isInReach()) bolus.outcome ??= 'heard';
    },
  };
}
