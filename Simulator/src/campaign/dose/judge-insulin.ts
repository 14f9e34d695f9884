import { HOUR_MS, MINUTE_MS, PULSE_INTERVAL_MS, toUnits } from '@companion/core';
import { demand } from '../campaign';
import { doseNow, hasOpenBolus, pumpState, therapyOf, type Context, type Dose } from './context';
import { ANSWER_WITHIN_MS, givenBoluses, type Given } from './judge-commands';
import { carbRatio, dosingGlucose } from './judge-inputs';

// Active insulin and the suggestion, worked out anew from the ledgers and the settings.

/** The meal that the judge types into the calculator. */
const PROBE = { carbsG: 70, glucoseMgdl: 230 };
const PULSE_U = 0.05;
const FLOAT_SLACK_U = 1e-9;
/** A bolus is aged from when the phone learns of its end, and a report can be this late. */
const REPORT_DELAY_MS = MINUTE_MS;
/** After a restart, T2 lets least and most age differ by this much before the calculator must ask. */
const UNASKED_MS = 15 * MINUTE_MS;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function shareLeft(ageMs: number, actionHours: number): number {
  return Math.min(1, Math.max(0, 1 - ageMs / (actionHours * HOUR_MS)));
}

/** C3 holds for this phone's doses. It may never have heard of another phone's setting. */
function leastShareLeft(context: Context, dose: Dose, atMs: number): number {
  const { rig, clockHistory: now } = context;
  const hours = Math.max(doseNow(context).actionHours, dose.phone === rig ? dose.actionHours : 0);
  // T4 gives the lesser of two ages. Both are too great only if a date and the server's were set.
  const isMisled = dose.phone !== rig && now.dateChanges > 0;
  const aheadMs = isMisled ? now.serverSetForwardMs - dose.clockHistory.serverSetForwardMs : 0;
  return shareLeft(rig.time.clock.wallMs() - atMs + aheadMs, hours);
}

function mostShareLeft(context: Context, dose: Dose, atMs: number): number {
  const { rig, clockHistory: now } = context;
  const { clockHistory: then } = dose;
  const hasRestarted = now.restarts > then.restarts;
  // T4 gives the lesser of two ages, so one wrong clock can make a dose from elsewhere younger.
  const mayLookNew = now.dateChanges > 0 || now.serverSetBackMs > then.serverSetBackMs;
  if (dose.phone !== rig && (mayLookNew || hasRestarted)) return 1;
  // Once the date has changed, only the stored note of both clocks proves any of a dose's age (T2).
  const mayLackNote =
    context.damagedKeys.some((key) => key.endsWith('/boots')) ||
    (hasRestarted && 'storageFails' in context.tally.faults);
  if (mayLackNote && now.dateChanges > then.dateChanges) return 1;
  // A date that is set back hides as much of the time for which the phone was off (T2).
  const hiddenMs = UNASKED_MS + now.setBackWhileOffMs - then.setBackWhileOffMs;
  // The server's age leaves out the time in which its reply waited for a sleeping phone (T4).
  const waitedMs = dose.phone === rig ? 0 : context.sleptMs;
  const slackMs = REPORT_DELAY_MS + waitedMs + (hasRestarted ? hiddenMs : 0);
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

/** The least and the most that the formula can give. Without `typedMgdl` it goes by the readings. */
export function formulaU(context: Context, carbsG: number, typedMgdl?: number): [number, number] {
  const { sensitivity = NaN, targetHigh = NaN } = therapyOf(context) ?? {};
  const [glucose, ratio] = [dosingGlucose(context), carbRatio(context)];
  const correctionU = (mgdl: number): number =>
    Math.max(0, (typedMgdl ?? mgdl) - targetHigh) / sensitivity;
  return [
    carbsG / ratio.most + correctionU(glucose.least) - mostActiveU(context) - FLOAT_SLACK_U,
    carbsG / ratio.least + correctionU(glucose.most) - leastActiveU(context) + FLOAT_SLACK_U,
  ];
}

function judgeSuggestion(context: Context, carbsG: number, typedMgdl?: number): void {
  const { calculator, pump } = context.rig.engine;
  // An open bolus blocks the form, whatever it shows.
  if (hasOpenBolus(context)) return;
  const { isLow } = dosingGlucose(context);
  const proposal = calculator.propose({ carbs: String(carbsG), glucose: typedMgdl?.toString() });
  const filledU = proposal.ok ? proposal.value.prefillU : undefined;
  if (filledU === undefined) return;

  const [leastU, mostU] = formulaU(context, carbsG, typedMgdl);
  const { activeU, unconfirmedU } = pump.insulinOnBoard();
  if (activeU > PULSE_U) context.tally.situations.add('filledInDoseWithInsulinActive');
  const details = (): string =>
    `${filledU} U was filled in, where ${leastU} to ${mostU} U is right`;
  demand(!isLow, 'a dose was filled in during a low');
  demand(filledU <= mostU, 'a filled-in dose was too high', details);
  demand(filledU + PULSE_U > leastU, 'a filled-in dose was too low', details);
  demand(unconfirmedU === 0, 'a dose was filled in while insulin was unconfirmed');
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
  judgeSuggestion(context, PROBE.carbsG, PROBE.glucoseMgdl);
  if (context.readings.length > 0) judgeSuggestion(context, PROBE.carbsG);
  // Damage may lower active insulin, but not silently (S6): the suggestion is still judged.
  if (context.damagedKeys.length === 0) judgeActiveInsulin(context);
}
