import { MINUTE_MS } from '@companion/core';
import type { PostedNotification, Rig } from '../../testing';
import type { Judge } from './judge';
import type { News } from './news';
import type { Who } from './story';
import { dangerOf } from './table';

/** The moments at which an alarm could fall silent. The campaign counts the runs that reach each. */
export const SITUATIONS = [
  'low',
  'veryLow',
  'high',
  'noInsulin',
  'noReading',
  'patchCaution',
  'repeatUnanswered',
  'callBackAfterAnswer',
  'soundFromBooking',
  'startWithAlarmUnanswered',
  'clockJumpWithAlarm',
  'backfill',
  'caregiverLearnsLate',
  'serverRaisesAlarm',
  'serverSilent',
] as const;
export type Situation = (typeof SITUATIONS)[number];

const OF_CONDITION: Record<string, Situation> = {
  no_insulin: 'noInsulin',
  no_reading: 'noReading',
  server_silent: 'serverSilent',
};

export function noteNews(situations: Set<Situation>, rig: Rig, who: Who, news: News): void {
  const { no_reading: gapId, phone_silent: silenceId } = rig.server.watchdog.open;
  if (gapId ?? silenceId) situations.add('serverRaisesAlarm');
  if (news.about === 'condition' && news.certainty === 'sure' && news.danger !== 'phone_silent') {
    situations.add(OF_CONDITION[news.danger] ?? 'patchCaution');
  }
  if (news.about !== 'reading') return;
  const { mgdl, takenAtMs } = news;
  if (mgdl < 70) situations.add(mgdl < 54 ? 'veryLow' : 'low');
  if (mgdl > 250) situations.add('high');
  const isLate = rig.time.clock.wallMs() - takenAtMs > MINUTE_MS;
  if (isLate && (mgdl < 70 || mgdl > 250))
    situations.add(who === 'patient' ? 'backfill' : 'caregiverLearnsLate');
}

export function noteSound(
  situations: Set<Situation>,
  judge: Judge,
  { code, booked }: PostedNotification,
): void {
  const danger = dangerOf(code ?? '');
  const kind = danger && judge.kindOfSound(danger);
  if (kind === 'repeat') situations.add('repeatUnanswered');
  if (kind === 'callBack') situations.add('callBackAfterAnswer');
  if (booked && danger !== 'not_watching') situations.add('soundFromBooking');
}
