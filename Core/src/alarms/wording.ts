import {
  formatGlucose,
  formatReading,
  toIso,
  toLocalMs,
  type AlarmCode,
  type AlarmData,
  type Clock,
  type GlucoseUnit,
} from '../model';
import type { Notice } from '../ports';
import { GLUCOSE_ALARMS, isGlucoseCode, type GlucoseCode } from './glucose-rules';

/** Alarms that a phone raises for its own reader alone. They are never records. */
export type LocalCode = 'test' | 'server_silent' | 'alerts_ended';

const TITLES = new Map<string, string>(
  Object.entries({
    glucose_very_low: 'Very low glucose',
    glucose_very_high: 'Very high glucose',
    occlusion: 'Patch blocked',
    reservoir_empty: 'Reservoir empty',
    patch_expired: 'Patch expired',
    bolus_corrected: 'Bolus record corrected',
    no_basal: 'No basal running',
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

export interface AlarmText {
  title: string;
  body: string;
}

type Wordable = Pick<AlarmData, 'level' | 'code' | 'message' | 'valueMgdl' | 'simulated'>;

export function glucoseMessage(code: GlucoseCode, valueMgdl: number, unit: GlucoseUnit): string {
  const { side, thresholdMgdl } = GLUCOSE_ALARMS[code];
  const value = formatReading(valueMgdl, unit);
  if (value !== formatGlucose(valueMgdl, unit)) {
    const threshold = `${formatGlucose(thresholdMgdl, unit)} ${unit}`;
    return `Glucose reads ${value}, far ${side === 'low' ? 'under' : 'over'} ${threshold}.`;
  }
  return `Glucose is ${value} ${unit}.`;
}

/** An alarm in the reader's own unit. It states facts, and gives no advice. */
export function describeAlarm(alarm: Wordable, unit: GlucoseUnit): AlarmText {
  const { code, valueMgdl } = alarm;
  return {
    title: TITLES.get(code) ?? (alarm.level === 'warning' ? 'Warning' : 'Caution'),
    body:
      isGlucoseCode(code) && valueMgdl !== undefined
        ? glucoseMessage(code, valueMgdl, unit)
        : alarm.message,
  };
}

/** "03:12" in the phone's zone, after its date unless that is today. */
export function timeOfDay(at: string, clock: Clock): string {
  const local = (atMs: number): string => toIso(toLocalMs(clock, atMs));
  const then = local(Date.parse(at));
  const date = then.slice(0, 10);
  const time = then.slice(11, 16);
  return local(clock.wallMs()).startsWith(date) ? time : `${date} ${time}`;
}

export type NoticeText = Omit<Notice, 'key' | 'silent'>;

/** A notification has no badge or heading, so its title says whose it is and if it is simulated. */
export function noticeText(alarm: Wordable, unit: GlucoseUnit, patientName?: string): NoticeText {
  const { title, body } = describeAlarm(alarm, unit);
  const whose = patientName === undefined ? '' : `${patientName}: `;
  return {
    level: alarm.level,
    title: `${whose}${title}${alarm.simulated ? ' (simulated)' : ''}`,
    body,
  };
}
