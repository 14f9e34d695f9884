import { createStore } from 'zustand/vanilla';
import { READING_FRESH_MS } from '../../devices/glucose';
import {
  accept,
  createTimer,
  formatAmount,
  formatUnits,
  isBlank,
  parseCarbs,
  refuse,
  type Clock,
  type GlucoseUnit,
} from '../../model';
import type { PumpCore } from '../pump';
import type { Meals } from './meal';
import { explainsResult } from './notices';
import { parseFields } from './proposal';
import { REFUSALS } from './refusals';
import type { BolusDraft, BolusForm, BolusNotice, Calculator, DraftView, Proposal } from './types';

/** Typing 230 passes through 23. The warnings wait for this pause, so that no low flashes up. */
const TYPING_PAUSE_MS = 500;

const TOO_OLD = 'The glucose you typed is too old to use, so it was cleared.';
const OTHER_UNIT = 'The glucose unit was changed, so the value you typed was cleared.';
const UNANSWERED = { ok: false, errors: { form: REFUSALS.sameMealUnanswered } } as const;

interface TypedGlucose {
  text: string;
  unit: GlucoseUnit;
  bootMs: number;
}

/** What the patient has done in the form. A field that is absent is filled in for them. */
interface Typed extends Pick<DraftView, 'confirming'> {
  carbs?: string;
  glucose?: TypedGlucose;
  /** `glucose` as it was at the last pause in typing. */
  settledGlucose?: TypedGlucose;
  readingKey?: string;
  dose?: string;
  doseAgeDenied?: boolean;
  takenMealId?: string;
  /** The answer holds for that meal only. */
  sameMeal?: { mealId: string; answer: boolean };
}

interface DraftOptions {
  clock: Clock;
  calculator: Pick<Calculator, 'propose' | 'review' | 'unlockAndSend'>;
  meals: Meals;
  pump: Pick<PumpCore, 'doseAgeQuestion' | 'confirmDoseAge'>;
  unit: () => GlucoseUnit;
  keepTypedGlucose: (form: BolusForm) => void;
  takenMealId?: string;
}

export function createDraft(options: DraftOptions): BolusDraft {
  const { clock, calculator, meals, pump, unit, keepTypedGlucose, takenMealId } = options;
  const state = createStore<Typed>(() => ({ takenMealId }));
  const pause = createTimer(clock, () =>
    state.setState({ settledGlucose: state.getState().glucose }),
  );

  /** Why a typed glucose no longer counts. A field that was emptied stays empty. */
  function whyCleared(glucose: TypedGlucose | undefined): string | undefined {
    if (!glucose || isBlank(glucose.text)) return undefined;
    if (glucose.unit !== unit()) return OTHER_UNIT;
    return clock.bootMs() - glucose.bootMs > READING_FRESH_MS ? TOO_OLD : undefined;
  }

  const textOf = (glucose: TypedGlucose | undefined): string | undefined =>
    whyCleared(glucose) ? undefined : glucose?.text;

  /** An answer outlasts the 30 minutes in which its meal is asked about. */
  function askSameMeal(carbs: string): DraftView['sameMeal'] {
    const { mealId, answer } = state.getState().sameMeal ?? {};
    const grams = parseCarbs(carbs);
    if (!grams.ok) return undefined;
    const meal = [...meals.recent(), meals.find(mealId)].find((one) => one?.grams === grams.value);
    return meal && { meal, answer: meal.id === mealId ? answer : undefined };
  }

  function read(): { form: BolusForm } & Pick<DraftView, 'takenMeal' | 'sameMeal'> {
    const typed = state.getState();
    const takenMeal = meals.find(typed.takenMealId);
    const carbs = typed.carbs ?? (takenMeal ? formatAmount(takenMeal.grams) : '');
    const sameMeal = takenMeal ? undefined : askSameMeal(carbs);
    const form = {
      carbs,
      glucose: textOf(typed.glucose),
      glucoseTypedBootMs: typed.glucose?.bootMs,
      readingKey: typed.readingKey,
      // Until the patient says that it is more food, no second dose is filled in for one meal.
      mealId: takenMeal?.id ?? (sameMeal?.answer === false ? undefined : sameMeal?.meal.id),
    };
    return { form, takenMeal, sameMeal };
  }

  function propose(form: BolusForm): Proposal | undefined {
    const proposed = calculator.propose(form);
    return proposed.ok ? proposed.value : undefined;
  }

  function doseText(proposal: Proposal | undefined): string {
    const filledU = proposal?.prefillU;
    return state.getState().dose ?? (filledU === undefined ? '' : formatUnits(filledU));
  }

  /** While a field cannot be read, a low and the other warnings must still show. */
  function warningsFor(form: BolusForm): BolusNotice[] {
    const settled = { ...form, glucose: textOf(state.getState().settledGlucose) };
    const proposal =
      propose(settled) ?? propose({ ...settled, carbs: '' }) ?? propose({ carbs: '', glucose: '' });
    return proposal?.notices.filter((notice) => !explainsResult(notice)) ?? [];
  }

  const followReading: BolusDraft['followReading'] = (readingKey) =>
    state.setState({ glucose: undefined, settledGlucose: undefined, readingKey });

  const edit = (): void => state.setState({ confirming: undefined });

  return {
    state,
    edit,
    followReading,
    followSuggestion: () => state.setState({ dose: undefined }),
    takeMeal: (id) => state.setState({ takenMealId: id, carbs: undefined }),

    type(field, text) {
      if (field !== 'glucose') return state.setState({ [field]: text });
      state.setState({ glucose: { text, unit: unit(), bootMs: clock.bootMs() } });
      pause.restart(TYPING_PAUSE_MS);
    },

    answerDoseAge(yes) {
      if (yes) pump.confirmDoseAge();
      state.setState({ doseAgeDenied: !yes });
    },

    answerSameMeal(answer) {
      const { form, takenMeal, sameMeal } = read();
      const mealId = (takenMeal ?? sameMeal?.meal)?.id;
      if (mealId === undefined || (takenMeal && answer)) return;
      state.setState({ sameMeal: { mealId, answer }, takenMealId: undefined, carbs: form.carbs });
    },

    saveCarbs() {
      const { form, sameMeal } = read();
      const parsed = parseFields(form, unit());
      if (!parsed.ok) return parsed;
      const { carbsG } = parsed.value;
      if (!carbsG) return { ok: false, errors: { carbs: REFUSALS.noCarbs } };
      if (sameMeal && sameMeal.answer === undefined) return UNANSWERED;
      // A low must reach the caregivers even if the carbs cannot be saved.
      keepTypedGlucose(form);
      if (parsed.value.glucoseMgdl !== undefined) followReading();
      const saved = meals.save(carbsG, form.mealId);
      if (!saved.ok) return { ok: false, errors: { form: saved.message } };
      // A second call then finds these carbs in their entry, and adds none.
      state.setState({ takenMealId: saved.value });
      return saved;
    },

    review() {
      const { form, sameMeal } = read();
      if (sameMeal && sameMeal.answer === undefined) return UNANSWERED;
      const reviewed = calculator.review(form, doseText(propose(form)));
      if (reviewed.ok) state.setState({ confirming: { review: reviewed.value, confirmation: 1 } });
      return reviewed;
    },

    async confirm(confirmation) {
      const { confirming } = state.getState();
      if (!confirming || confirmation > confirming.confirmation)
        return refuse(REFUSALS.notReviewed);
      const { review } = confirming;
      if (confirmation === 1 && review.secondConfirmation.length > 0) {
        state.setState({ confirming: { review, confirmation: 2 } });
        return accept(undefined);
      }
      const sent = await calculator.unlockAndSend(review, confirmation);
      if (!sent.ok) edit();
      return sent;
    },

    view() {
      const typed = state.getState();
      const { form, takenMeal, sameMeal } = read();
      const proposal = propose(form);
      const { reading, otherReading } = propose({ carbs: '', readingKey: form.readingKey }) ?? {};
      const isTypedOver = form.glucose !== undefined;
      const cleared = whyCleared(typed.glucose);
      const checked = calculator.review(form, doseText(proposal));
      const doseAgeQuestion = typed.doseAgeDenied ? undefined : pump.doseAgeQuestion();
      return {
        texts: {
          carbs: form.carbs,
          glucose: form.glucose ?? reading?.text ?? '',
          dose: doseText(proposal),
        },
        proposal,
        reading: reading && { ...reading, used: !isTypedOver },
        offeredReadings: [isTypedOver ? reading : undefined, otherReading].flatMap(
          (one) => one ?? [],
        ),
        notices: [
          ...warningsFor(form).filter(({ kind }) => !(doseAgeQuestion && kind === 'doseAgeUnsure')),
          ...(proposal?.notices.filter(explainsResult) ?? []),
          ...(cleared ? [{ kind: 'typedGlucoseCleared' as const, message: cleared }] : []),
        ],
        doseAgeQuestion,
        offeredMeals: takenMeal || sameMeal ? [] : meals.recent(),
        takenMeal,
        sameMeal,
        confirming: typed.confirming,
        errors: checked.ok ? {} : checked.errors,
        doseTyped: typed.dose !== undefined,
        edited: [typed.carbs, form.glucose, typed.dose].some((text) => !isBlank(text ?? '')),
      };
    },
  };
}
