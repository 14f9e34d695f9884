import {
  formatDuration,
  formatReadingWithUnit,
  formatUnits,
  MINUTE_MS,
  type AlarmCode,
  type AlarmData,
  type GlucoseUnit,
  type PatientSummary,
} from '../model';
import type { LocalCode } from './rules/state';
import { GLUCOSE_ALARMS, isGlucoseCode, type GlucoseCode } from './rules/thresholds';
import type { ExtremeSide } from './types';

// Alarm text states facts and gives no treatment advice (A11). It holds no clock time, since only
// the screens know whether the phone counts 12 hours or 24.

/** A reading younger than this is given without its age. */
const JUST_NOW_MS = 2 * MINUTE_MS;

const TITLES = new Map<string, string>(
  Object.entries({
    glucose_very_low: 'Very low glucose',
    glucose_very_high: 'Very high glucose',
    occlusion: 'Patch blocked',
    reservoir_empty: 'Reservoir empty',
    patch_expired: 'Patch expired',
    bolus_corrected: 'Bolus record corrected',
    no_basal: 'No insulin',
    patch_key_lost: 'Patch cannot be controlled',
    glucose_low: 'Low glucose',
    glucose_high: 'High glucose',
    reservoir_low: 'Reservoir low',
    patch_expiring: 'Patch expires soon',
    no_reading: 'No glucose reading',
    bolus_unconfirmed: 'Bolus unconfirmed',
    patch_unreachable: 'Patch out of reach',
    phone_silent: 'Phone not heard',
    test: 'Test warning',
    server_silent: 'No contact with the server',
    alerts_ended: 'Alerts have stopped',
  } satisfies Record<AlarmCode | LocalCode, string>),
);

export const MESSAGES = {
  occlusion: 'The patch is blocked and delivers no insulin.',
  reservoir_empty: 'The patch is empty and delivers no insulin.',
  patch_expired: 'The patch has expired and delivers no insulin.',
  noPatch: 'No patch is paired, so no insulin is being delivered.',
  noProgram: 'The patch has no basal program, so no basal insulin is running.',
  mayBeDelivering: 'The patch has not answered. It may still be delivering insulin.',
  patch_key_lost: 'The patch is still delivering insulin. This phone can no longer control it.',
  bolus_corrected: 'was shown as not delivered, but the patch did start it.',
  bolus_unconfirmed: 'is unconfirmed. Some or all of it may have been given.',
  reservoir_low: 'Under 10 U is left in the patch.',
  patch_expiring: 'The patch expires within 8 hours.',
  no_reading: 'No reading has come from the sensor for over 20 minutes.',
  patch_unreachable: 'The patch has not been heard for over 20 minutes.',
  server_silent: 'No alarms can reach this phone until the server answers again.',
  signedOut: 'They signed out, so you will get none of their alarms.',
  passwordChange: 'Their password was changed. You get no alarms until they sign in again.',
  disuse: 'Their sign-in has run out. You get no alarms until they sign in again.',
  noSensor: 'They have no sensor paired, so you will get no alarms from one.',
};

/** What an alarm says once it is over. Any other code keeps its message. */
const PAST = new Map<string, string>(
  Object.entries({
    occlusion: 'The patch was blocked and delivered no insulin.',
    reservoir_empty: 'The patch was empty and delivered no insulin.',
    patch_expired: 'The patch had expired and delivered no insulin.',
    no_basal: 'No basal insulin was running.',
    patch_key_lost: 'The phone could no longer control the patch.',
    bolus_unconfirmed: 'A bolus was unconfirmed.',
    reservoir_low: 'Under 10 U was left in the patch.',
    patch_expiring: 'The patch had under 8 hours left.',
    no_reading: 'No reading came from the sensor.',
    patch_unreachable: 'The patch was not heard.',
    phone_silent: 'The patient’s phone was not heard.',
    server_silent: 'No alarms could reach this phone.',
    alerts_ended: 'Some of their alarms could not reach you.',
  } satisfies Partial<Record<AlarmCode | LocalCode, string>>),
);

const SILENCES = new Map<string, (span: string) => string>([
  ['no_reading', (span) => `No reading has come from the sensor for ${span}.`],
  ['patch_unreachable', (span) => `The patch has not been heard for ${span}.`],
  [
    'phone_silent',
    (span) => `Their phone has not been heard for ${span}, so its alarms cannot reach you.`,
  ],
]);

/** Why a caregiver will miss some or all of a patient's alarms, if they will. */
export function describeUnmonitored({
  monitoring,
  signInEndedBy,
}: PatientSummary): string | undefined {
  return monitoring === 'on' ? undefined : MESSAGES[signInEndedBy ?? monitoring];
}

export interface AlarmText {
  title: string;
  body: string;
}

export type Wordable = Pick<AlarmData, 'level' | 'code' | 'message'> & Partial<AlarmData>;

export function glucoseMessage(
  code: GlucoseCode,
  { valueMgdl, ageUnsure }: { valueMgdl: number; ageUnsure?: boolean },
  unit: GlucoseUnit,
  { verb = 'is', when = '' } = {},
): string {
  const { side, thresholdMgdl } = GLUCOSE_ALARMS[code];
  const value = formatReadingWithUnit(valueMgdl, unit);
  if (ageUnsure) return `The meter showed ${value}. It cannot say how long ago.`;
  const far = `, far ${side === 'low' ? 'under' : 'over'} ${formatReadingWithUnit(thresholdMgdl, unit)}`;
  return `Glucose ${verb} ${value}${when}${value.endsWith(unit) ? '' : far}.`;
}

/** True of every reading of a stretch. */
export function thresholdMessage(code: GlucoseCode, unit: GlucoseUnit): string {
  const { side, thresholdMgdl } = GLUCOSE_ALARMS[code];
  const threshold = formatReadingWithUnit(thresholdMgdl, unit);
  return `The last reading was ${side === 'low' ? 'under' : 'over'} ${threshold}.`;
}

function textOf(alarm: Wordable, body: string): AlarmText {
  const { code, level, mayBeDelivering, bolusCutShort: cut } = alarm;
  const title = TITLES.get(code) ?? (level === 'warning' ? 'Warning' : 'Caution');
  return {
    title: mayBeDelivering ? 'Patch may still be delivering' : title,
    body: cut ? `${body} A bolus stopped at ${partOf(cut)}.` : body,
  };
}

/** An alarm in the past tense, which is true whenever it is read. */
export function describeAlarm(alarm: Wordable, unit: GlucoseUnit): AlarmText {
  const { code, message, count = 1, valueMgdl, worstMgdl = valueMgdl, sinceAt, endedAt } = alarm;
  if (alarm.mayBeDelivering) {
    return { title: 'Patch did not answer', body: 'It may have gone on delivering insulin.' };
  }
  if (!isGlucoseCode(code) || worstMgdl === undefined) {
    const lastedMs = sinceAt && endedAt ? Date.parse(endedAt) - Date.parse(sinceAt) : 0;
    const lasted =
      SILENCES.has(code) && lastedMs > 0 ? ` It lasted ${formatDuration(lastedMs)}.` : '';
    return textOf(alarm, (PAST.get(code) ?? message) + lasted);
  }
  if (count === 1) {
    return textOf(
      alarm,
      glucoseMessage(code, { ...alarm, valueMgdl: worstMgdl }, unit, { verb: 'was' }),
    );
  }
  const worst = GLUCOSE_ALARMS[code].side === 'low' ? 'Lowest' : 'Highest';
  return textOf(alarm, `${worst} ${formatReadingWithUnit(worstMgdl, unit)}, in ${count} readings.`);
}

/** How an open alarm stands at the moment when it is read. */
export interface Standing {
  /** Of its latest reading, unless that may be given as the present value. */
  readingAgeMs?: number;
  isAgeUnsure?: boolean;
  /** Since delivery stopped, or the silence began. */
  lastedMs?: number;
  /** The patient's phone is not being heard, so it may have ended. */
  isUnheard?: boolean;
}

function tenseOf({ readingAgeMs, isAgeUnsure }: Standing): { verb?: string; when?: string } {
  if (readingAgeMs === undefined) return {};
  if (readingAgeMs < JUST_NOW_MS) {
    return isAgeUnsure ? { verb: 'was', when: ' some time ago' } : { verb: 'measured' };
  }
  return {
    verb: 'was',
    when: `, ${isAgeUnsure ? 'perhaps ' : ''}${formatDuration(readingAgeMs)} ago`,
  };
}

export function describeOpen(alarm: Wordable, unit: GlucoseUnit, standing: Standing): AlarmText {
  const { code, message, valueMgdl } = alarm;
  const { lastedMs = 0, isUnheard } = standing;
  if (isGlucoseCode(code) && valueMgdl !== undefined) {
    const doubt = alarm.flagged ? ' Its device says that it may be wrong.' : '';
    return textOf(
      alarm,
      glucoseMessage(code, { ...alarm, valueMgdl }, unit, tenseOf(standing)) + doubt,
    );
  }
  if (isUnheard && !alarm.mayBeDelivering)
    return textOf(alarm, `Last reported: ${PAST.get(code) ?? message}`);
  if (lastedMs < MINUTE_MS) return textOf(alarm, message);
  const span = formatDuration(lastedMs);
  return textOf(alarm, SILENCES.get(code)?.(span) ?? `${message} It has been ${span}.`);
}

export function partOf(bolus: { deliveredU: number; requestedU: number }): string {
  const given = bolus.deliveredU === 0 ? '0' : formatUnits(bolus.deliveredU);
  return `${given} of ${formatUnits(bolus.requestedU)} U`;
}

export function describeEnding(alarm: Wordable, unit: GlucoseUnit): string {
  const { endedAt, endMgdl, endMessage } = alarm;
  if (endedAt === undefined) return 'Newer data shows that it is over.';
  if (endMgdl !== undefined) return `Ended at ${formatReadingWithUnit(endMgdl, unit)}.`;
  return endMessage === undefined ? 'Ended.' : `Ended. ${endMessage}`;
}

/** It leads with the professional, and gives the stop rule (A5). */
export function describeStopUse(side: ExtremeSide, when: 'now' | 'lately' | 'past'): AlarmText {
  const verb = { now: 'persists', lately: 'has persisted', past: 'persisted' }[when];
  const title = `Severe ${side} glucose ${verb}`;
  if (when === 'past') {
    return {
      title,
      body: `Three readings within an hour were very ${side}. Tell a health professional.`,
    };
  }
  const rule =
    'Contact a health professional now. ' +
    'Stop using insulin delivery at once if severe low or high glucose persists.';
  const meanwhile = '\n\nGoing without insulin is dangerous too. Ask how to take it meanwhile.';
  return { title, body: side === 'low' ? rule : rule + meanwhile };
}

export function describeRemoval(patientName: string, reason?: string): AlarmText {
  return {
    title: `${patientName}: ${reason === 'accountDeleted' ? 'account deleted' : 'access removed'}`,
    body: 'You no longer get their alarms, and their data has left this phone.',
  };
}
