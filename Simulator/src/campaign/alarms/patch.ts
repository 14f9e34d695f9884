import { HOUR_MS, MINUTE_MS, SECOND_MS, type PatientEngine } from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import { advertisementOf, type Rig } from '../../testing';
import { demand } from '../campaign';
import {
  ABSENT,
  atMostPossible,
  condition,
  surest,
  type Certainty,
  type Condition,
  type Conditions,
} from './news';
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
  /** Unless it is taken off, a patch that did not hear the stop goes on delivering (D6). */
  remove(takesOff: boolean): Promise<void>;
  /** The app has removed a patch that is still delivering into the body. */
  isUnstopped(): boolean;
  /** Insulin is running, and the phone has no ground to think otherwise. */
  isSurelyDelivering(): boolean;
  expireIn(ms: number): void;
  /** A bolus that the patch takes or does not, and in either case does not answer. */
  sendUnansweredBolus(isTaken: boolean): Promise<void>;
  /** Allowance, under the table: "`bolus_corrected` lasts until answered", by whom it does not say. */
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

export function wearPatch(patient: Person<PatientEngine>, rig: Rig): WornPatch {
  const { time } = rig;
  let paired: Paired | undefined;
  /** An earlier patch had stopped delivering, and basal has not run since. */
  let stoppedBefore: Certainty = 'absent';
  let noBasalSince: Mark | undefined;
  /** Removed in the app without an answer, and not yet confirmed to be off the body. */
  let leftOn: SimulatedPatch | undefined;
  let takenOff: Mark | undefined;
  let correctedBefore: Certainty = 'absent';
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
    return leftMs <= 0 ? 'sure' : patient.hasPassed(heard, { ms: leftMs, isBooked: true });
  }

  function stopped(): Certainty {
    if (!paired) return stoppedBefore;
    return surest(
      stoppedBefore,
      paired.heard.condition === 'ok' ? beforeExpiry(paired, 0) : 'sure',
    );
  }

  function noBasal(): Certainty {
    const since = (mark: Mark): Certainty =>
      patient.hasPassed(mark, { ms: NO_BASAL_MS, slackMs: 2 * ANSWER_MS });
    const passed = noBasalSince ? since(noBasalSince) : 'absent';
    // Allowance, A3: "30 minutes ... in which someone who has worn a patch has none". That may count
    // from its removal in the app, or from when it came off the body.
    return leftOn || (takenOff && since(takenOff) !== 'sure') ? atMostPossible(passed) : passed;
  }

  /** Counts the codes that the danger has gained, since each may sound by itself. */
  const causes = { count: 0, last: [] as string[] };
  function noInsulin(): Condition {
    const [lasted, expired] = [noBasal(), paired ? beforeExpiry(paired, 0) : 'absent'];
    const present = [paired?.heard.condition ?? 'ok', `expired ${expired}`, `noBasal ${lasted}`];
    if (present.some((one) => !/ok|absent/.test(one) && !causes.last.includes(one))) causes.count++;
    causes.last = present;
    return condition(surest(stopped(), lasted), causes.count);
  }

  function takeOff(): void {
    if (!leftOn) return;
    leftOn.stop();
    leftOn = undefined;
    takenOff = patient.mark();
    rig.engine.pump.confirmOffBody();
  }

  const isDelivering = (device?: SimulatedPatch): boolean =>
    stopped() === 'absent' && (device?.panel.getState().basalUph ?? 0) > 0;

  function cautions(): Conditions {
    if (!paired)
      return { reservoir_low: ABSENT, patch_expiring: ABSENT, patch_unreachable: ABSENT };
    const { heard, device } = paired;
    // Allowance, A1: "A warning stands in its caution's place", once the patch has stopped.
    const isWorking = heard.condition === 'ok' && beforeExpiry(paired, 0) === 'absent';
    const caution = (certainty: Certainty, cause = device.serial): Condition =>
      condition(isWorking ? certainty : atMostPossible(certainty), cause);
    const unreachable = patient.hasPassed(heard, { ms: UNREACHABLE_MS });
    return {
      reservoir_low: caution(heard.reservoirU < LOW_RESERVOIR_U ? 'sure' : 'absent'),
      patch_expiring: caution(beforeExpiry(paired, EXPIRING_MS)),
      patch_unreachable: caution(unreachable, String(heard.atMs)),
    };
  }

  function bolusConditions(): Conditions {
    if (!bolus) return {};
    const { sent, outcome, isTaken, isKnown } = bolus;
    const corrected = outcome === 'heard' && isTaken ? 'sure' : correctedBefore;
    // Allowance, D4: "A `pending` found at start-up is unconfirmed", before its 10 s are over. And
    // D6: once the patch is removed, "Its open commands then stop blocking", but it "stays marked".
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
    isUnstopped: () => isDelivering(leftOn),
    isSurelyDelivering: () => isDelivering(leftOn ?? paired?.device),
    conditions: () => ({ no_insulin: noInsulin(), ...cautions(), ...bolusConditions() }),

    async pair() {
      if (paired) return;
      takeOff();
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
      noBasalSince = takenOff = undefined;
    },

    async remove(takesOff) {
      if (!paired) return;
      // Its last report, that it has stopped, is no fault.
      stoppedBefore = stopped();
      const hearsStop = isInReach();
      leftOn = paired.device;
      noBasalSince ??= patient.mark();
      paired = undefined;
      if (bolus) bolus.outcome ??= 'removed';
      await time.until(rig.engine.pump.removePatch());
      if (takesOff || hearsStop) takeOff();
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
      if (bolus?.isTaken) correctedBefore = 'possible';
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
