import { HOUR_MS, MINUTE_MS, PULSE_INTERVAL_MS, toUnits } from '@companion/core';
import { demand } from '../campaign';
import { doseNow, pumpState, type Context, type Dose } from './context';
import { ANSWER_WITHIN_MS, givenBoluses, type Given } from './judge-commands';

// Active insulin and the suggestion, worked out anew from the ledgers and the example settings.

const CARB_RATIO = 10;
const SENSITIVITY = 50;
const TARGET_HIGH = 180;
/** The meal that the judge types into the calculator. */
const PROBE = { carbsG: 80, glucoseMgdl: 230 };
const PULSE_U = 0.05;
const FLOAT_SLACK_U = 1e-9;
/** A bolus is aged from when the phone learns of its end, and a report can be this late. */
const REPORT_DELAY_MS = MINUTE_MS;
/** C4 lets this much time go unproved before the calculator must ask. */
const UNPROVED_MS = 15 * MINUTE_MS;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function shareLeft(ageMs: number, actionHours: number): number {
  return Math.min(1, Math.max(0, 1 - ageMs / (actionHours * HOUR_MS)));
}

/** C3 holds for this phone's doses. It may never have heard of another phone's setting. */
function leastShareLeft(context: Context, dose: Dose, atMs: number): number {
  const { rig } = context;
  const hours = Math.max(doseNow(context).actionHours, dose.phone === rig ? dose.actionHours : 0);
  return shareLeft(rig.time.clock.wallMs() - atMs, hours);
}

function mostShareLeft(context: Context, dose: Dose, atMs: number): number {
  const { rig, clockHistory: now } = context;
  const { clockHistory: then } = dose;
  const isOwn = dose.phone === rig;
  if (!isOwn && now.setBackMs + now.setForwardMs > 0) return 1;
  // A clock that is set back hides as much of the time that the app did not see.
  const unseenMs = UNPROVED_MS + now.setBackMs - then.setBackMs;
  const slackMs =
    REPORT_DELAY_MS + (isOwn && now.interruptions === then.interruptions ? 0 : unseenMs);
  const hours = Math.max(doseNow(context).actionHours, dose.actionHours);
  return shareLeft(rig.time.clock.wallMs() - atMs - slackMs, hours);
}

/** Each pulse decays from the moment that it left the reservoir. */
function bolusActiveU(context: Context, boluses: Given[]): number {
  const shares = boluses.flatMap(({ patch, bolus, sent }) =>
    bolus.pulseTimesMs.map((ms) =>
      leastShareLeft(context, sent.confirmation, patch.ledger.activatedAtMs + ms),
    ),
  );
  return sum(shares) * PULSE_U;
}

function injectedActiveU(
  context: Context,
  counts: (dose: Dose, recordId: string) => boolean,
): number {
  const saved = context.injections.filter((dose) => dose.recordId && counts(dose, dose.recordId));
  return sum(saved.map((dose) => dose.doseU * leastShareLeft(context, dose, dose.atMs)));
}

/** An injection that was logged on another phone counts once it has reached this one. */
function leastActiveU(context: Context): number {
  const { rig } = context;
  const isKnown = (dose: Dose, id: string): boolean =>
    dose.phone === rig || rig.engine.records.find('injection', id) !== undefined;
  return bolusActiveU(context, givenBoluses(context)) + injectedActiveU(context, isKnown);
}

/** A bolus counts in full until its outcome has been shown, and may be aged from its latest end. */
function mostActiveU(context: Context): number {
  const { confirmations, shownFinal, injections, rig } = context;
  const boluses = confirmations.map((tap) => {
    const final = tap.phone === rig ? shownFinal.get(tap.outcome?.recordId ?? '') : undefined;
    if (final === undefined) return tap.outcome && !tap.outcome.recordId ? 0 : toUnits(tap.pulses);
    const latestEndMs = tap.atMs + ANSWER_WITHIN_MS + tap.pulses * PULSE_INTERVAL_MS;
    return toUnits(final) * mostShareLeft(context, tap, latestEndMs);
  });
  return (
    sum(boluses) +
    sum(injections.map((dose) => dose.doseU * mostShareLeft(context, dose, dose.atMs)))
  );
}

function formulaU(carbsG: number, glucoseMgdl: number, activeU: number): number {
  return carbsG / CARB_RATIO + Math.max(0, glucoseMgdl - TARGET_HIGH) / SENSITIVITY - activeU;
}

export function isOverFormula(
  context: Context,
  doseU: number,
  carbsG: number,
  glucoseMgdl = 0,
): boolean {
  return doseU > formulaU(carbsG, glucoseMgdl, leastActiveU(context)) + FLOAT_SLACK_U;
}

function judgeSuggestion(context: Context): void {
  const { carbsG, glucoseMgdl } = PROBE;
  const form = { carbs: String(carbsG), glucose: String(glucoseMgdl) };
  const proposal = context.rig.engine.calculator.propose(form);
  const filledU = proposal.ok ? proposal.value.prefillU : undefined;
  // An open bolus blocks the form, whatever it shows.
  if (filledU === undefined || pumpState(context).boluses.some(({ open }) => open)) return;

  const [leastU, mostU] = [leastActiveU(context), mostActiveU(context)];
  if (leastU > PULSE_U) context.tally.situations.add('filledInDoseWithInsulinActive');
  const details = (): string =>
    `${filledU} U of 9 U was filled in, with ${leastU} to ${mostU} U active`;
  demand(
    filledU <= formulaU(carbsG, glucoseMgdl, leastU) + FLOAT_SLACK_U,
    'a filled-in dose was too high',
    details,
  );
  // A connected patch is about to prove the time that the phone slept.
  const isBeingProved =
    pumpState(context).patch?.link === 'connected' &&
    context.rig.time.clock.wallMs() - context.wokeAtMs < REPORT_DELAY_MS;
  demand(
    isBeingProved || filledU + PULSE_U + FLOAT_SLACK_U > formulaU(carbsG, glucoseMgdl, mostU),
    'a filled-in dose was too low',
    details,
  );
  demand(
    context.rig.engine.pump.insulinOnBoard().unconfirmedU === 0,
    'a dose was filled in while insulin was unconfirmed',
  );
}

function judgeActiveInsulin(context: Context): void {
  const { rig, shownFinal } = context;
  const { activeU, unconfirmedU } = rig.engine.pump.insulinOnBoard();
  const own = givenBoluses(context).filter(({ sent }) => sent.confirmation.phone === rig);
  const injectedU = injectedActiveU(context, ({ phone }) => phone === rig);
  const details = (): string => `${activeU} U was shown, and ${unconfirmedU} U as unconfirmed`;
  demand(
    activeU + unconfirmedU + FLOAT_SLACK_U >= bolusActiveU(context, own) + injectedU,
    'active insulin was lower than the truth',
    details,
  );
  const { boluses } = pumpState(context);
  const finished = own.filter(
    ({ sent }) =>
      shownFinal.has(sent.recordId) &&
      !boluses.some(({ id, open, bolus }) => id === sent.recordId && (open || bolus.unconfirmed)),
  );
  demand(
    activeU + FLOAT_SLACK_U >= bolusActiveU(context, finished) + injectedU,
    'delivered insulin was not counted as active',
    details,
  );
  const everAskedU =
    sum(context.transmissions.map(({ confirmation }) => toUnits(confirmation.pulses))) +
    sum(context.injections.map(({ doseU }) => doseU));
  demand(activeU <= everAskedU + FLOAT_SLACK_U, 'active insulin was invented', details);
}

export function judgeInsulin(context: Context): void {
  judgeSuggestion(context);
  // Damage may lower active insulin, but not silently (S6): the suggestion is still judged.
  if (context.damagedKeys.length === 0) judgeActiveInsulin(context);
}
