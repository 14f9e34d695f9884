import type { Glucose } from '../../devices/glucose';
import {
  elapsedSince,
  glucoseSchema,
  isBlank,
  momentNow,
  newId,
  parseInsulin,
  refuse,
  toIso,
  type Clock,
  type FormOutcome,
  type Moment,
  type Outcome,
  type Random,
} from '../../model';
import type { PumpCore } from '../pump';
import type { Settings } from '../../data/settings';
import type { RecordStore } from '../../data/store';
import { bolusBlock, doseProblem, NO_SETTINGS } from '../pump/bolus-checks';
import { earlierMealId } from './meal';
import { makeProposal, secondConfirmation } from './proposal';
import { whyOutdated, type Basis } from './recheck';
import type { BolusForm, Calculator, Review } from './types';

export interface CalculatorOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  glucose: Pick<Glucose, 'latest'>;
  pump: PumpCore;
}

interface Issued {
  form: BolusForm;
  basis: Basis;
  at: Moment;
  /** Once set, the review is spent. */
  outcome?: Outcome<string>;
}

const SOURCES = [undefined, ...glucoseSchema.shape.source.options];

export function createCalculator(options: CalculatorOptions): Calculator {
  const { clock, random, records, settings, glucose, pump } = options;
  const issued = new WeakMap<Review, Issued>();

  function workOut(form: BolusForm): FormOutcome<Basis, 'carbs' | 'glucose'> {
    const { therapy, glucoseUnit } = settings.state.getState();
    if (!therapy) return { ok: false, errors: { form: NO_SETTINGS.message } };
    const doses = pump.doses();
    const proposed = makeProposal(form, {
      therapy,
      unit: glucoseUnit,
      readings: SOURCES.flatMap((source) => glucose.latest(source) ?? []),
      doses,
      unconfirmedU: pump.insulinOnBoard().unconfirmedU,
      historyIncomplete: pump.isHistoryIncomplete(),
    });
    return proposed.ok
      ? { ok: true, value: { proposal: proposed.value, therapy, doses } }
      : proposed;
  }

  function deliver({ proposal, doseU }: Review, retryOf?: string): Outcome<string> {
    const { carbsG, glucoseMgdl, suggestedU, calculation } = proposal;
    const order = { carbsG, glucoseMgdl, suggestedU, calculation, requestedU: doseU };
    if (!carbsG) return pump.gate.bolus(order);
    const nowMs = clock.wallMs();
    const { boluses } = pump.state.getState();
    const carbEntryId = earlierMealId(boluses, { carbsG, retryOf, nowMs }) ?? newId(random);
    const takenAt = records.find('carb', carbEntryId)?.data.takenAt ?? toIso(nowMs);
    return pump.gate.bolus({ ...order, carbEntryId }, { grams: carbsG, takenAt });
  }

  function sendOnce(review: Review, { form, basis, at }: Issued): Outcome<string> {
    const now = workOut(form);
    const change = now.ok
      ? whyOutdated(basis, now.value, elapsedSince(clock, at))
      : 'Your settings have changed.';
    return change
      ? refuse(`${change} Nothing was sent. Check the dose again.`)
      : deliver(review, form.retryOf);
  }

  return {
    block: () =>
      settings.state.getState().therapy ? bolusBlock(pump.state.getState()) : NO_SETTINGS,

    propose(form) {
      const basis = workOut(form);
      return basis.ok ? { ok: true, value: basis.value.proposal } : basis;
    },

    review(form, doseText) {
      const basis = workOut(form);
      if (!basis.ok) return basis;
      const dose = isBlank(doseText) ? refuse('Enter a dose.') : parseInsulin(doseText);
      if (!dose.ok) return { ok: false, errors: { dose: dose.message } };
      const state = pump.state.getState();
      const block = bolusBlock(state);
      if (block) return { ok: false, errors: { form: block.message } };
      const { proposal, therapy } = basis.value;
      const problem = doseProblem(dose.value, therapy, state.patch?.reservoirU);
      if (problem) return { ok: false, errors: { dose: problem } };

      const doseU = dose.value;
      const review = { proposal, doseU, secondConfirmation: secondConfirmation(proposal, doseU) };
      issued.set(review, { form: { ...form }, basis: basis.value, at: momentNow(clock) });
      return { ok: true, value: Object.freeze(review) };
    },

    send(review, confirmations) {
      const known = issued.get(review);
      if (!known) return refuse('Review the dose first.');
      if (review.secondConfirmation.length > 0 && confirmations < 2) {
        return refuse('This dose needs a second confirmation.');
      }
      known.outcome ??= sendOnce(review, known);
      return known.outcome;
    },
  };
}
