import type { Alerts } from '../../alarms';
import type { RealAccount, RecordStore, Settings } from '../../data';
import { trustOf, type Glucose } from '../../devices';
import { timeLeftMs, type Basal, type Calculator, type PumpCore } from '../../insulin';
import {
  isOld,
  isSimulatedSerial,
  STATUS_TRACE,
  type Ages,
  type AlarmCode,
  type Status,
} from '../../model';

export interface StatusSources {
  ages: Ages;
  records: RecordStore;
  realAccount: RealAccount;
  settings: Pick<Settings, 'state'>;
  glucose: Glucose;
  pump: PumpCore;
  basal: Pick<Basal, 'rateNowUph'>;
  calculator: Pick<Calculator, 'lastMeal'>;
  alerts: Alerts;
}

/**
 * A removed device counts too, since its readings and doses stay. A real account's data is never
 * marked as simulated, whatever was paired before (S9).
 */
export function hasSimulatedData({ records, realAccount }: StatusSources): boolean {
  if (realAccount.state.getState()) return false;
  return records.all('device').some(({ data }) => isSimulatedSerial(data.serial));
}

function glucoseStatus(glucose: Glucose): Status['glucose'] {
  const latest = glucose.latest();
  if (!latest) return undefined;
  const { valueMgdl, source, flag, trend, trendUnknown } = latest.reading;
  const { isCurrent, isFlagged } = trustOf(latest);
  return {
    valueMgdl,
    source,
    isCurrent,
    ageMs: latest.ageMs,
    flag: isFlagged ? flag : undefined,
    trend: isCurrent && !trendUnknown ? trend : undefined,
    changeMgdl: isCurrent ? glucose.change()?.deltaMgdl : undefined,
  };
}

function patchStatus({ ages, pump, alerts }: StatusSources): Status['patch'] {
  const { patch } = pump.state.getState();
  if (!patch) return undefined;
  const holds = (code: AlarmCode): boolean =>
    alerts.state.getState().active.some(({ alarm }) => alarm.code === code);
  const { mostMs: ageMs } = ages.of(patch.heard);
  return {
    serial: patch.serial,
    fault: patch.condition === 'ok' ? undefined : patch.condition,
    connected: patch.link === 'connected' && !isOld({ ageMs }),
    ageMs,
    leftMs: patch.expiry && timeLeftMs(ages, patch.expiry),
    expiring: holds('patch_expiring'),
    reservoirLow: holds('reservoir_low'),
  };
}

/** Claimed only once the patch is known to have stopped (D6). */
function noInsulinStatus({ ages, pump, alerts }: StatusSources): Status['noInsulin'] {
  const { noInsulin } = pump.state.getState();
  if (!noInsulin || noInsulin.unconfirmed) return undefined;
  return {
    cause: noInsulin.cause,
    ageMs: ages.of(noInsulin.since).mostMs,
    injectionsLeftMs: alerts.injectionsLeftMs(),
  };
}

/** How the patient is now, by this phone's own devices and doses (A10). */
export function ownStatus(sources: StatusSources): Status {
  const { ages, settings, glucose, pump, basal, calculator } = sources;
  const { patch, patchElsewhere, awaitingOffBody, tempBasal, basalCommand } = pump.state.getState();
  const { therapy } = settings.state.getState();
  const { sensor } = glucose.state.getState();
  const meal = calculator.lastMeal();
  const temp = tempBasal && { percent: tempBasal.percent, leftMs: timeLeftMs(ages, tempBasal.end) };
  return {
    ageMs: 0,
    simulated: hasSimulatedData(sources),
    hasSensor: sensor !== undefined,
    target: therapy && { targetLow: therapy.targetLow, targetHigh: therapy.targetHigh },
    glucose: glucoseStatus(glucose),
    trace: glucose.trace(STATUS_TRACE.spanMs).slice(-STATUS_TRACE.points),
    // With no action time, nobody knows how much of a dose is left.
    ...(therapy && pump.insulinOnBoard()),
    historyIncomplete: pump.isHistoryIncomplete(),
    basalUph: basal.rateNowUph(),
    highestBasalUph: pump.highestRateUph(),
    basalUnconfirmed: basalCommand?.state === 'unconfirmed' || tempBasal?.cancel === 'unanswered',
    tempBasal: temp && temp.leftMs > 0 ? temp : undefined,
    reservoirU: patch?.reservoirU,
    patch: patchStatus(sources),
    oldPatchMayDeliver: Boolean(awaitingOffBody ?? patchElsewhere),
    noInsulin: noInsulinStatus(sources),
    lastDose: pump.lastDose(),
    lastCarbs: meal && { grams: meal.grams, ageMs: meal.ageMs },
  };
}
