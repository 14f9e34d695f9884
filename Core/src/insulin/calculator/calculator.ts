import type { Unlock } from '../../data';
import type { Settings } from '../../data/settings';
import { READING_FRESH_MS, type Glucose } from '../../devices/glucose';
import {
  formatUnits,
  isBlank,
  LIMITS,
  MINUTE_MS,
  parseInsulin,
  parseNumber,
  PULSES_PER_U,
  refuse,
  singleFlight,
  toUnits,
  type FormOutcome,
  type GlucoseUnit,
  type Outcome,
  type Refusal,
} from '../../model';
import { refusal } from '../pump';
import { createDraft } from './draft';
import { chooseGlucose } from './glucose-choice';
import { createMeals, type Meals, type MealsOptions } from './meal';
import { makeProposal, parseFields, secondConfirmation } from './proposal';
import { whyOutdated, type Basis } from './recheck';
import { describeOutdated, REFUSALS, type OutdatedReason } from './refusals';
import type { BolusForm, Calculator, Review } from './types';

export interface CalculatorOptions extends MealsOptions {
  settings: Pick<Settings, 'state'>;
  unlock: Pick<Unlock, 'state' | 'ask'>;
  glucose: Pick<Glucose, 'recent' | 'enterManual'>;
}

/** What the calculator remembers of a review that it gave out. */
interface IssuedReview {
  form: BolusForm;
  basis: Basis;
  bootMs: number;
  /** Shows one prompt, however often it is called meanwhile. */
  askToUnlock: () => Promise<Outcome>;
  /** Once set, the review is spent. */
  outcome?: Outcome<string>;
}

export function createCalculator(options: CalculatorOptions): Calculator & Pick<Meals, 'ageOf'> {
  const { clock, settings, unlock, glucose, pump } = options;
  const meals = createMeals(options);
  const issued = new WeakMap<Review, IssuedReview>();

  const unit = (): GlucoseUnit => settings.state.getState().glucoseUnit;

  function calculate(form: BolusForm): FormOutcome<Basis, 'carbs' | 'glucose'> {
    const { therapy } = settings.state.getState();
    if (!therapy) return { ok: false, errors: { form: refusal('noSettings').message } };
    const typed = parseFields(form, unit());
    if (!typed.ok) return typed;
    const inputs = {
      therapy,
      unit: unit(),
      minuteOfDay: Math.floor(pump.patchTimeOfDayMs() / MINUTE_MS),
      meal: meals.find(form.mealId),
      glucose: chooseGlucose(glucose.recent(), form.readingKey),
      doses: pump.doses(),
      historyIncomplete: pump.isHistoryIncomplete(),
      doseAgeUnsure: pump.doseAgeQuestion() !== undefined,
    };
    return { ok: true, value: { proposal: makeProposal(form, typed.value, inputs), inputs } };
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

  function typedAgeMs({ glucoseTypedBootMs = clock.bootMs() }: BolusForm): number {
    return clock.bootMs() - glucoseTypedBootMs;
  }

  /** It becomes a reading. The patient has seen it, so its alarm starts answered here (C6). */
  function keepTypedGlucose(form: BolusForm): void {
    const text = form.glucose ?? '';
    if (!isBlank(text)) glucose.enterManual(text, { ageMs: typedAgeMs(form), answered: true });
  }

  function recheck({ form, basis, bootMs }: IssuedReview): OutdatedReason | undefined {
    const now = calculate(form);
    if (!now.ok) return 'settingsChanged';
    const isTooOld = basis.proposal.calculation.glucoseTyped && typedAgeMs(form) > READING_FRESH_MS;
    return (
      whyOutdated(basis, now.value, clock.bootMs() - bootMs) ??
      (isTooOld ? 'typedGlucoseTooOld' : undefined)
    );
  }

  function deliver({ proposal, doseU }: Review, known: IssuedReview): Outcome<string> {
    const outdated = recheck(known);
    if (outdated) return refuse(describeOutdated(outdated));
    const { carbsG, glucoseMgdl, suggestedU, calculation } = proposal;
    const meal = carbsG ? meals.entryFor(carbsG, known.form.mealId) : undefined;
    const sent = pump.gate.bolus(
      { carbsG, glucoseMgdl, suggestedU, calculation, requestedU: doseU, carbEntryId: meal?.id },
      meal?.changed,
    );
    if (sent.ok) keepTypedGlucose(known.form);
    return sent;
  }

  function findConfirmed(review: Review, confirmations: number): IssuedReview | Refusal {
    const known = issued.get(review);
    if (!known) return refuse(REFUSALS.notReviewed);
    const isConfirmed = review.secondConfirmation.length === 0 || confirmations >= 2;
    return isConfirmed ? known : refuse(REFUSALS.notConfirmedTwice);
  }

  const calculator: Calculator = {
    canRetry: (bolusId) => meals.toRetry(bolusId) !== undefined,
    lastMeal: meals.last,
    block: () => pump.block(),

    openDraft(retryOf) {
      const takenMealId = meals.toRetry(retryOf)?.carbEntryId;
      return createDraft({ clock, calculator, meals, pump, unit, keepTypedGlucose, takenMealId });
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
        form: { ...form, glucoseTypedBootMs: form.glucoseTypedBootMs ?? clock.bootMs() },
        basis: basis.value,
        bootMs: clock.bootMs(),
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
  return { ...calculator, ageOf: meals.ageOf };
}
