import { createStore } from 'zustand/vanilla';
import { READING_FRESH_MS } from '../../devices/glucose';
import {
  elapsedSince,
  formatAmount,
  formatGlucose,
  formatUnits,
  isBlank,
  momentNow,
  parseCarbs,
  type Clock,
  type FormOutcome,
  type GlucoseUnit,
  type Moment,
} from '../../model';
import type { PumpCore } from '../pump';
import type { Meals } from './meal';
import type { BolusDraft, BolusForm, BolusNotice, Calculator, DraftView, Proposal } from './types';
import { NOTICES, REFUSALS } from './wording';

export interface TypedGlucose {
  text: string;
  unit: GlucoseUnit;
  /** Absent when it was typed before the app last started, which makes it too old to use. */
  at?: Moment;
}

/** What the patient has done in the form. A field that is absent is filled in for them. */
interface Typed {
  carbs?: string;
  glucose?: TypedGlucose;
  dose?: string;
  doseAgeDenied?: boolean;
  /** The answer holds for that bolus only. */
  sameMeal?: { bolusId: string; answer: boolean };
}

interface DraftOptions {
  clock: Clock;
  calculator: Pick<Calculator, 'propose' | 'review'>;
  meals: Meals;
  pump: Pick<PumpCore, 'doseAgeQuestion' | 'confirmDoseAge'>;
  unit: () => GlucoseUnit;
  /** The failed bolus that is tried again, and the glucose that was typed for it. */
  retry?: { bolusId: string; glucose?: TypedGlucose };
}

export function createDraft(options: DraftOptions): BolusDraft {
  const { clock, calculator, meals, pump, unit, retry } = options;
  const state = createStore<Typed>(() => ({ glucose: retry?.glucose }));
  let savedCarbs: FormOutcome<string, 'carbs'> | undefined;

  /** Why the typed glucose no longer counts. A field that was emptied stays empty. */
  function whyCleared(): string | undefined {
    const { glucose } = state.getState();
    if (!glucose || isBlank(glucose.text)) return undefined;
    if (glucose.unit !== unit()) return NOTICES.typedGlucoseInOtherUnit;
    const isFresh = glucose.at && elapsedSince(clock, glucose.at) <= READING_FRESH_MS;
    return isFresh ? undefined : NOTICES.typedGlucoseTooOld;
  }

  function read(): { form: BolusForm; sameMeal: DraftView['sameMeal'] } {
    const typed = state.getState();
    const retriedG = meals.carbsOf(retry?.bolusId);
    const carbs = typed.carbs ?? (retriedG === undefined ? '' : formatAmount(retriedG));
    const glucose = whyCleared() ? undefined : typed.glucose;
    const form = { carbs, glucose: glucose?.text, glucoseTypedAt: glucose?.at };

    const grams = parseCarbs(carbs);
    const earlier = !retry && grams.ok && meals.findUnfinished(grams.value);
    if (!earlier) return { form: { ...form, retryOf: retry?.bolusId }, sameMeal: undefined };
    const answer = typed.sameMeal?.bolusId === earlier.bolusId ? typed.sameMeal.answer : undefined;
    return {
      form: { ...form, retryOf: answer ? earlier.bolusId : undefined },
      sameMeal: { carbsG: grams.value, ageMs: earlier.ageMs, answer },
    };
  }

  function propose(form: BolusForm): Proposal | undefined {
    const proposed = calculator.propose(form);
    return proposed.ok ? proposed.value : undefined;
  }

  function doseText(proposal: Proposal | undefined): string {
    const filledU = proposal?.prefillU;
    return state.getState().dose ?? (filledU === undefined ? '' : formatUnits(filledU));
  }

  function usableReading({ glucose }: BolusForm): DraftView['reading'] {
    const { glucoseMgdl, glucoseAgeMs: ageMs, glucoseTrend: trend } = propose({ carbs: '' }) ?? {};
    if (glucoseMgdl === undefined || ageMs === undefined) return undefined;
    return { text: formatGlucose(glucoseMgdl, unit()), ageMs, trend, used: glucose === undefined };
  }

  /** While a field cannot be read, a low and the other warnings must still show. */
  function noticesWithout({ glucose }: BolusForm): BolusNotice[] {
    const proposal = propose({ carbs: '', glucose }) ?? propose({ carbs: '', glucose: '' });
    const aboutResult = ['noCorrection', 'overMaximum', 'offsetByActiveInsulin'];
    return proposal?.notices.filter(({ kind }) => !aboutResult.includes(kind)) ?? [];
  }

  const isUnanswered = (sameMeal: DraftView['sameMeal']): boolean =>
    sameMeal !== undefined && sameMeal.answer === undefined;

  const review: BolusDraft['review'] = () => {
    const { form, sameMeal } = read();
    const reviewed = calculator.review(form, doseText(propose(form)));
    return reviewed.ok && isUnanswered(sameMeal)
      ? { ok: false, errors: { form: REFUSALS.sameMealUnanswered } }
      : reviewed;
  };

  function saveCarbs(): FormOutcome<string, 'carbs'> {
    const { form, sameMeal } = read();
    if (isBlank(form.carbs)) return { ok: false, errors: { carbs: REFUSALS.noCarbs } };
    const grams = parseCarbs(form.carbs);
    if (!grams.ok) return { ok: false, errors: { carbs: grams.message } };
    if (isUnanswered(sameMeal)) return { ok: false, errors: { form: REFUSALS.sameMealUnanswered } };
    const saved = meals.save(grams.value, form.retryOf);
    return saved.ok ? saved : { ok: false, errors: { form: saved.message } };
  }

  return {
    state,
    review,
    saveCarbs: () => (savedCarbs?.ok ? savedCarbs : (savedCarbs = saveCarbs())),
    followReading: () => state.setState({ glucose: undefined }),
    followSuggestion: () => state.setState({ dose: undefined }),

    type(field, text) {
      const value = field === 'glucose' ? { text, unit: unit(), at: momentNow(clock) } : text;
      if (field === 'carbs') savedCarbs = undefined;
      state.setState({ [field]: value });
    },

    answerDoseAge(yes) {
      if (yes) pump.confirmDoseAge();
      state.setState({ doseAgeDenied: !yes });
    },

    answerSameMeal(answer) {
      const grams = parseCarbs(read().form.carbs);
      const earlier = grams.ok && meals.findUnfinished(grams.value);
      if (earlier) state.setState({ sameMeal: { bolusId: earlier.bolusId, answer } });
    },

    view() {
      const typed = state.getState();
      const { form, sameMeal } = read();
      const proposal = propose(form);
      const reading = usableReading(form);
      const cleared = whyCleared();
      const reviewed = review();
      const doseAgeQuestion = typed.doseAgeDenied ? undefined : pump.doseAgeQuestion();
      const notices = proposal?.notices ?? noticesWithout(form);
      return {
        texts: {
          carbs: form.carbs,
          glucose: form.glucose ?? reading?.text ?? '',
          dose: doseText(proposal),
        },
        proposal,
        reading,
        notices: [
          ...notices.filter(({ kind }) => !(doseAgeQuestion && kind === 'doseAgeUnsure')),
          ...(cleared ? [{ kind: 'typedGlucoseCleared' as const, message: cleared }] : []),
        ],
        doseAgeQuestion,
        sameMeal,
        errors: reviewed.ok ? {} : reviewed.errors,
        doseTyped: typed.dose !== undefined,
        edited: [typed.carbs, form.glucose, typed.dose].some((text) => !isBlank(text ?? '')),
      };
    },
  };
}
