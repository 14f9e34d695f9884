import { MINUTE_MS } from '@companion/core';
import type { PostedNotification } from '../../testing';
import type { News } from './news';
import type { Person } from './person';
import { dangerOf, GAP_MS, LATE_MS, LOW_SIREN_SOUND, type Danger } from './table';

/** The moments at which an alarm could fall silent. The campaign counts the runs that reach each. */
export const SITUATIONS = [
  'low',
  'veryLow',
  'high',
  'noInsulin',
  'noReading',
  'patchCaution',
  'sensorEveryMinute',
  'sensorEvery15Minutes',
  'repeatUnanswered',
  'lowReachesSiren',
  'callBackAfterAnswer',
  'callBackWithoutReadings',
  'soundFromBooking',
  'soundAfterPause',
  'startWithAlarmUnanswered',
  'phoneRestart',
  'restartWithNewDate',
  'clockJumpWithAlarm',
  'backfill',
  'caregiverLearnsLate',
  'serverRaisesAlarm',
  'serverSilent',
] as const;
export type Situation = (typeof SITUATIONS)[number];

const OF_CONDITION: Partial<Record<Danger, Situation>> = {
  no_insulin: 'noInsulin',
  no_reading: 'noReading',
  phone_silent: 'serverRaisesAlarm',
  server_silent: 'serverSilent',
};

export function noteNews(situations: Set<Situation>, { who, phone }: Person, news: News): void {
  if (news.about === 'condition' && news.certainty === 'sure')
    situations.add(OF_CONDITION[news.danger] ?? 'patchCaution');
  if (news.about !== 'reading') return;
  const { mgdl, takenAtMs } = news;
  if (mgdl < 70) situations.add(mgdl < 54 ? 'veryLow' : 'low');
  if (mgdl > 250) situations.add('high');
  const isLate = phone.time.clock.wallMs() - takenAtMs > MINUTE_MS;
  if (isLate && (mgdl < 70 || mgdl > 250))
    situations.add(who === 'patient' ? 'backfill' : 'caregiverLearnsLate');
}

/** Called before the judge hears it. */
export function noteSound(
  situations: Set<Situation>,
  { judge, readings }: Person,
  { code, booked, atMs }: PostedNotification,
): void {
  const danger = dangerOf(code ?? '');
  if (!danger || danger === 'not_watching') return;
  const { sounds, quiet, pause } = judge.of[danger];
  const isNow = (endMs: number): boolean => Math.abs(atMs - endMs) <= LATE_MS;
  if (booked) situations.add('soundFromBooking');
  if (sounds > 0) situations.add('repeatUnanswered');
  if (danger === 'glucose_low' && sounds + 1 >= LOW_SIREN_SOUND) situations.add('lowReachesSiren');
  if (isNow(pause.byMs)) situations.add('soundAfterPause');
  if (!isNow(quiet.byMs)) return;
  situations.add('callBackAfterAnswer');
  if (danger.startsWith('glucose_') && atMs - (readings.at(-1)?.takenAtMs ?? atMs) > GAP_MS)
    situations.add('callBackWithoutReadings');
}
