import type { Unlock } from '../../data';
import type { Settings } from '../../data/settings';
import type { RecordStore } from '../../data/store';
import { READING_FRESH_MS, type Glucose } from '../../devices/glucose';
import {
  elapsedSince,
  formatGlucose,
  formatUnits,
  isBlank,
  LIMITS,
  momentNow,
  parseInsulin,
  parseNumber,
  PULSES_PER_U,
  refuse,
  singleFlight,
  toUnits,
  type Clock,
  type FormOutcome,
  type GlucoseUnit,
  type Moment,
  type Outcome,
  type Random,
  type Refusal,
} from '../../model';
import { refusal, type PumpCore } from '../pump';
import { createDraft, type TypedGlucose } from './draft';
import { chooseGlucose } from './glucose-choice';
import { createMeals } from './meal';
import { makeProposal, secondConfirmation } from './proposal';
import { whyOutdated, type Basis } from './recheck';
import type { BolusForm, Calculator, Review } from './types';
import { describeOutdated, REFUSALS, type OutdatedReason } from './wording';

export interface CalculatorOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  unlock: Pick<Unlock, 'state' | 'ask'>;
  glucose: Pick<Glucose, 'recent'>;
  pump: PumpCore;
}

/** What the calculator remembers of a review that it gave out. */
interface IssuedReview {
  form: BolusForm;
  basis: Basis;
  at: Moment;
  /** What was logged for the meal that is tried again. */
  loggedCarbsG?: number;
  /** Shows one prompt, however often it is called meanwhile. */
  askToUnlock: () => Promise<Outcome>;
  /** Once set, the review is spent. */
  outcome?: Outcome<string>;
}

export function createCalculator(options: CalculatorOptions): Calculator {
  const { clock, settings, unlock, glucose, pump } = options;
  const meals = createMeals(options);
  const issued = new WeakMap<Review, IssuedReview>();
  /** When the glucose of the last bolus was typed, for "Try again". */
  let lastTyped: { bolusId: string; at: Moment } | undefined;

  const unit = (): GlucoseUnit => settings.state.getState().glucoseUnit;

  function calculate(form: BolusForm): FormOutcome<Basis, 'carbs' | 'glucose'> {
    const { therapy } = settings.state.getState();
    if (!therapy) return { ok: false, errors: { form: refusal('noSettings').message } };
    const inputs = {
      therapy,
      unit: unit(),
      glucose: chooseGlucose(glucose.recent()),
      doses: pump.doses(),
      historyIncomplete: pump.isHistoryIncomplete(),
      doseAgeUnsure: pump.doseAgeQuestion() !== undefined,
    };
    const proposed = makeProposal(form, inputs);
    return proposed.ok ? { ok: true, value: { proposal: proposed.value, inputs } } : proposed;
  }

  function parseDose(text: string): Outcome<number> {
    if (isBlank(text)) return refuse(REFUSALS.noDose);
    const typed = parseNumber(text);
    if (!typed.ok) return typed;
    const dose = parseInsulin(text);
    // A dose off the step is offered its neighbours only if both are allowed.
    const upperU = dose.ok ? dose.value : toUnits(Math.ceil(typed.value * PULSES_PER_U));
    const checkedU = typed.value < LIMITS.bolusU.min ? 0 : upperU;
    return pump.doseRefusal(checkedU) ?? dose;
  }

  function recheck({ form, basis, at, loggedCarbsG }: IssuedReview): OutdatedReason | undefined {
    const { glucoseTyped } = basis.proposal.calculation;
    const now = calculate(form);
    if (!now.ok) return 'settingsChanged';
    if (meals.carbsOf(form.retryOf) !== loggedCarbsG) return 'mealChanged';
    const isTooOld =
      glucoseTyped && elapsedSince(clock, form.glucoseTypedAt ?? at) > READING_FRESH_MS;
    return (
      whyOutdated(basis, now.value, elapsedSince(clock, at)) ??
      (isTooOld ? 'typedGlucoseTooOld' : undefined)
    );
  }

  function deliver({ proposal, doseU }: Review, known: IssuedReview): Outcome<string> {
    const outdated = recheck(known);
    if (outdated) return refuse(describeOutdated(outdated));
    const { carbsG, glucoseMgdl, suggestedU, calculation } = proposal;
    const meal = carbsG ? meals.entryFor(carbsG, known.form.retryOf) : undefined;
    const sent = pump.gate.bolus(
      { carbsG, glucoseMgdl, suggestedU, calculation, requestedU: doseU, carbEntryId: meal?.id },
      meal?.changed,
    );
    if (sent.ok) lastTyped = { bolusId: sent.value, at: known.form.glucoseTypedAt ?? known.at };
    return sent;
  }

  function findConfirmed(review: Review, confirmations: number): IssuedReview | Refusal {
    const known = issued.get(review);
    if (!known) return refuse(REFUSALS.notReviewed);
    const isConfirmed = review.secondConfirmation.length === 0 || confirmations >= 2;
    return isConfirmed ? known : refuse(REFUSALS.notConfirmedTwice);
  }

  function glucoseTypedFor(bolusId: string): TypedGlucose | undefined {
    const { bolus } = pump.state.getState().boluses.find(({ id }) => id === bolusId) ?? {};
    if (!bolus?.calculation?.glucoseTyped || bolus.glucoseMgdl === undefined) return undefined;
    const at = lastTyped?.bolusId === bolusId ? lastTyped.at : undefined;
    return { text: formatGlucose(bolus.glucoseMgdl, unit()), unit: unit(), at };
  }

  const calculator: Calculator = {
    canRetry: meals.canRetry,
    block: () => pump.block(),

    openDraft(bolusId) {
      const retry =
        bolusId !== undefined && meals.canRetry(bolusId)
          ? { bolusId, glucose: glucoseTypedFor(bolusId) }
          : undefined;
      return createDraft({ clock, calculator, meals, pump, unit, retry });
    },

    propose(form) {
      const basis = calculate(form);
      return basis.ok ? { ok: true, value: basis.value.proposal } : basis;
    },

    review(form, doseText) {
      const basis = calculate(form);
      if (!basis.ok) return basis;
      const block = pump.block();
      if (block) return { ok: false, errors: { form: block.message } };
      const { proposal } = basis.value;
      const dose = parseDose(doseText);
      if (!dose.ok) return { ok: false, errors: { dose: dose.message } };

      const doseU = dose.value;
      const review = { proposal, doseU, secondConfirmation: secondConfirmation(proposal, doseU) };
      issued.set(review, {
        form: { ...form },
        basis: basis.value,
        at: momentNow(clock),
        loggedCarbsG: meals.carbsOf(form.retryOf),
        askToUnlock: singleFlight(() => unlock.ask(`Deliver ${formatUnits(doseU)} U of insulin`)),
      });
      return { ok: true, value: Object.freeze(review) };
    },

    send(review, confirmations) {
      const known = findConfirmed(review, confirmations);
      if ('ok' in known) return known;
      if (!known.outcome && unlock.state.getState().enabled) return refuse(REFUSALS.notUnlocked);
      return (known.outcome ??= deliver(review, known));
    },

    async unlockAndSend(review, confirmations) {
      const known = findConfirmed(review, confirmations);
      if ('ok' in known) return known;
      if (!known.outcome && !(await known.askToUnlock()).ok) return refuse(REFUSALS.notUnlocked);
      return (known.outcome ??= deliver(review, known));
    },
  };
  return calculator;
}
