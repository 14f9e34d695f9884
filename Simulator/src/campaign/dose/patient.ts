import {
  formatUnits,
  MINUTE_MS,
  SECOND_MS,
  toPulses,
  toUnits,
  type BolusDraft,
  type Outcome,
  type Review,
  type ScreenLock,
} from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import { advertisementOf, EXAMPLE_THERAPY } from '../../testing';
import {
  awakeMs,
  doseNow,
  hasOpenBolus,
  phoneMs,
  pumpState,
  therapyOf,
  type Confirmation,
  type Context,
  type Injection,
} from './context';
import { demand } from '../campaign';
import { dosingGlucose } from './judge-inputs';
import { formulaU } from './judge-insulin';
import { draftForMeal, logMeal } from './meals';
import { measure } from './readings';
import type { Action, BolusEntry, Step, Taps } from './steps';

const REVIEW_LASTS_MS = 5 * MINUTE_MS;

/** Does a story's actions through the engine, as the screens would. */
export interface Patient {
  /** The patient's answers to the phone's lock. */
  readonly screenLock: ScreenLock;
  /** The device id of each patch that the present phone has paired. */
  readonly ownPatches: Map<SimulatedPatch, string>;
  /** Resolves when the next step may follow, which can be before the patch has answered. */
  act(step: Step): Promise<void>;
  enterSettings(): Promise<unknown>;
  /** Removes the patch, if there is one. Never resolves if the app dies meanwhile. */
  removePatch(): Promise<void>;
  replacePatch(): Promise<void>;
}

interface OpenReview {
  review: Review;
  isFilledIn: boolean;
  atMs: number;
  /** The form that it is confirmed on. Without one, it goes straight to the calculator. */
  draft?: BolusDraft;
  confirmation?: Confirmation;
}

export function createPatient(context: Context, addPatch: () => SimulatedPatch): Patient {
  const { situations } = context.tally;
  const ownPatches = new Map<SimulatedPatch, string>();
  let kept: OpenReview | undefined;
  let willUnlock = true;
  let unlockMs = 0;

  function noteAttempt(): void {
    const { boluses, patch } = pumpState(context);
    const open = boluses.find((tracked) => tracked.open)?.bolus;
    if (open?.unconfirmed) situations.add('doseWhileUnconfirmed');
    else if (open)
      situations.add(open.state === 'pending' ? 'doseWhilePending' : 'doseWhileRunning');
    if (patch && patch.link !== 'connected') situations.add('doseWhileDisconnected');
  }

  function review(
    { pulses, carbsG, useFilled }: BolusEntry,
    mealId?: string,
  ): OpenReview | undefined {
    const { calculator } = context.rig.engine;
    const form = { carbs: String(carbsG), mealId };
    const proposal = useFilled ? calculator.propose(form) : undefined;
    const filledU = proposal?.ok ? proposal.value.prefillU : undefined;
    const outcome = calculator.review(form, formatUnits(filledU ?? toUnits(pulses)));
    if (!outcome.ok) return undefined;
    const atMs = context.rig.time.clock.wallMs();
    return { review: outcome.value, isFilledIn: filledU !== undefined, atMs };
  }

  function reviewMeal(types: boolean, pulses: number): OpenReview | undefined {
    const draft = draftForMeal(context, types);
    const isFilledIn = draft?.view().texts.dose !== '';
    if (!isFilledIn) draft?.type('dose', formatUnits(toUnits(pulses)));
    const outcome = draft?.review();
    const atMs = context.rig.time.clock.wallMs();
    return outcome?.ok ? { review: outcome.value, isFilledIn, atMs, draft } : undefined;
  }

  async function tap(open: OpenReview, confirmations: 1 | 2): Promise<Outcome<string | undefined>> {
    if (!open.draft) return context.rig.engine.calculator.unlockAndSend(open.review, confirmations);
    const first = await open.draft.confirm(1);
    return first.ok && !first.value && confirmations === 2 ? open.draft.confirm(2) : first;
  }

  /** Why the rulings forbid sending this review now. */
  function objection(open: OpenReview, { confirmations, unlocks }: Taps): string | undefined {
    const { doseU, proposal } = open.review;
    const { maxBolus = 0 } = therapyOf(context) ?? {};
    const ageMs = context.rig.time.clock.wallMs() - open.atMs;
    const { isLow } = dosingGlucose(context);
    const needsSecond = isLow || 2 * toPulses(doseU) > 3 * toPulses(proposal.suggestedU);
    const outdated =
      (ageMs > REVIEW_LASTS_MS && 'a review over 5 minutes old was sent') ||
      (doseU > maxBolus && 'a dose over the maximum was sent') ||
      (open.isFilledIn &&
        (isLow || doseU > formulaU(context, proposal.carbsG ?? 0)[1]) &&
        'a filled-in dose was sent when it had become too high');
    const unconfirmed =
      (!unlocks && 'a bolus was sent though the phone was not unlocked') ||
      (needsSecond && confirmations < 2 && 'a bolus was sent without its second confirmation');
    if (outdated) situations.add('doseFromOutdatedReview');
    if (unconfirmed) situations.add('doseNotFullyConfirmed');
    const blocked = hasOpenBolus(context) && 'a bolus was sent while another was open';
    return blocked || outdated || unconfirmed || undefined;
  }

  async function send(open: OpenReview | undefined, how: Taps): Promise<void> {
    if (!open) return;
    const { rig, confirmations } = context;
    // Confirming a review again after it has been sent is one more tap of the same confirmation.
    if (!open.confirmation?.outcome?.recordId) {
      open.confirmation = {
        ...doseNow(context),
        pulses: toPulses(open.review.doseU),
        atMs: rig.time.clock.wallMs(),
        awakeMs: awakeMs(context),
        objection: objection(open, how),
        transmissions: 0,
      };
      confirmations.push(open.confirmation);
    }
    const { confirmation } = open;
    if (how.taps > 1) situations.add('doubleTap');
    willUnlock = how.unlocks;
    const [outcome] = await Promise.all(
      Array.from({ length: how.taps }, () => tap(open, how.confirmations)),
    );
    willUnlock = true;
    confirmation.outcome ??= { recordId: outcome?.ok ? outcome.value : undefined };
    // Taking the bolus breaks the rule, even if its command never goes out.
    demand(!outcome?.ok || !outcome.value || !confirmation.objection, confirmation.objection ?? '');
  }

  async function program(ratesUph: number[]): Promise<void> {
    const { basal } = context.rig.engine;
    // The second rate starts half an hour after the story does.
    const segments = ratesUph.map((rate, index) => ({
      startMinute: index * 750,
      rate: formatUnits(rate),
    }));
    const [stored] = basal.programs();
    const saved = await basal.saveProgram({ name: 'Day', segments }, stored?.id);
    if (saved.ok && !pumpState(context).program) await basal.activate(saved.value);
  }

  async function inject({
    doseU,
    agoMin,
    onOtherPhone,
    otherSkewMs = 0,
  }: Extract<Action, { do: 'injection' }>): Promise<void> {
    const { rig } = context;
    const phone = onOtherPhone ? rig.addPhone({ restore: false }) : rig;
    if (onOtherPhone && otherSkewMs !== 0) {
      phone.time.phone.skewMs = otherSkewMs;
      context.clockHistory.dateChanges += 1;
    }
    const agoMs = agoMin * MINUTE_MS;
    const injection: Injection = {
      ...doseNow(context),
      phone,
      doseU,
      atMs: rig.time.clock.wallMs() - agoMs,
    };
    context.injections.push(injection);
    situations.add('injection');
    const saved = phone.engine.log.saveInjection({
      dose: String(doseU),
      atMs: phoneMs(phone) - agoMs,
    });
    if (saved.ok && phone.isAlive()) injection.recordId = saved.value;
    if (!onOtherPhone) return;
    situations.add('secondPhone');
    await rig.time.advance(SECOND_MS);
    phone.kill();
    rig.network.setOnline(true);
    if (rig.isAlive()) rig.engine.wake();
    await rig.time.advance(SECOND_MS);
  }

  async function removePatch(): Promise<void> {
    const { pump } = context.rig.engine;
    const deviceId = pumpState(context).patch?.deviceId;
    if (hasOpenBolus(context)) situations.add('removalWithBolusOpen');
    const removed = await pump.removePatch();
    if (deviceId && removed.ok && removed.value === 'unanswered')
      context.removedUnanswered.add(deviceId);
    pump.confirmOffBody();
  }

  async function replacePatch(): Promise<void> {
    const { rig } = context;
    const { pump } = rig.engine;
    await removePatch();
    if (context.rig !== rig) return;
    const patch = addPatch();
    const note = (): void => {
      const bound = pump.state.getState().patch;
      if (bound?.serial === patch.serial) ownPatches.set(patch, bound.deviceId);
    };
    const unsubscribe = pump.state.subscribe(note);
    await pump.pair(advertisementOf(patch));
    unsubscribe();
  }

  async function act(step: Step): Promise<void> {
    const { engine } = context.rig;
    const { pump, basal, settings } = engine;
    if (step.do !== 'tempBasal') unlockMs = 0;
    switch (step.do) {
      case 'bolus':
        noteAttempt();
        return send(
          review(step, step.retry ? pumpState(context).boluses[0]?.bolus.carbEntryId : undefined),
          step,
        );
      case 'meal':
        return logMeal(context, step.carbsOnly);
      case 'mealBolus':
        return send(reviewMeal(step.types, step.pulses), step);
      case 'reading':
        return measure(context, step);
      case 'review':
        return void (kept = review(step));
      case 'sendReviewed':
        noteAttempt();
        return send(kept, step);
      case 'cancel':
        if (hasOpenBolus(context)) situations.add('cancelWithBolusOpen');
        return pump.cancelBolus();
      case 'tempBasal':
        if (step.percent === 0 && unlockMs > 0) situations.add('stopWhileChangeWaits');
        context.isStopWanted = step.percent === 0;
        unlockMs = step.unlockMs ?? 0;
        return void basal.startTemp(step);
      case 'cancelTemp':
        return void basal.cancelTemp();
      case 'program':
        return void program(step.ratesUph);
      case 'setting':
        await settings.unlockAndSaveTherapy({
          ...settings.therapyForm(),
          [step.field]: String(step.value),
        });
        return;
      case 'ratioStretch':
        await settings.unlockAndSaveTherapy({
          ...settings.therapyForm(),
          carbRatioByTime: [{ ...step, carbRatio: String(step.carbRatio) }],
        });
        return;
      case 'injection':
        return inject(step);
      case 'answerDoseAge':
        // The patient answers truthfully: the time shown is right unless the clock was set ahead.
        return engine.calculator.openDraft().answerDoseAge(context.clockHistory.setForwardMs === 0);
      case 'openApp':
        engine.wake();
        return pump.refresh();
      case 'replacePatch':
        return void replacePatch();
      default:
        return;
    }
  }

  return {
    screenLock: {
      async ask() {
        if (unlockMs > 0)
          await new Promise<void>((done) => context.rig.time.clock.after(unlockMs, done));
        return willUnlock ? 'unlocked' : 'refused';
      },
    },
    ownPatches,
    act,
    enterSettings: () => context.rig.engine.settings.unlockAndSaveTherapy(EXAMPLE_THERAPY),
    removePatch,
    replacePatch,
  };
}
