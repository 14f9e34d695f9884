import { DAY_MS, HOUR_MS, MINUTE_MS, type Alert, type Status } from '@companion/core';
import { demand } from '../campaign';
import { isCalling, mayCall } from './expectation';
import type { WornPatch } from './patch';
import type { Person } from './person';
import { BACKFILL_SLACK_MS, DANGERS, dangerOf, GAP_MS, LATE_MS, TABLE } from './table';

// A10: "Every sentence about glucose, insulin or a device is true at the moment when it is read".

/** An age is printed in whole minutes, and may have been worded a minute ago. */
const AGE_SLACK_MS = BACKFILL_SLACK_MS + 2 * MINUTE_MS;

const SPAN = /(perhaps |over )?(?:(\d+) d(?: (?=\d))?)?(?:(\d+) h)? ?(?:(\d+) min)?/.source;
const GLUCOSE_IS = /\bis (\d+) mg/;
const GLUCOSE_JUST_READ = /\b(?:is|measured) (\d+) mg/;
const GLUCOSE_WAS = new RegExp(`[wW]as (\\d+) mg/dL,? ${SPAN} ago`);
const NO_READING_FOR = new RegExp(`no reading [a-z ]*for ${SPAN}`, 'i');
/** A sentence that says how long ago it was claims nothing of the present. */
const NO_INSULIN = /(no (basal )?insulin|insulin is not)(?![^.]* ago)/i;

interface Words {
  title: string;
  body: string;
}

/** The newest reading, and any that was the newest a moment ago. */
function newestReadings({ readings, phone }: Person): Person['readings'] {
  const sinceMs = phone.time.clock.wallMs() - LATE_MS;
  return readings.filter((_, index) => (readings[index + 1]?.learnedAtMs ?? Infinity) >= sinceMs);
}

function isCurrent(person: Person, mgdl: number): boolean {
  const oldestMs = person.phone.time.clock.wallMs() - GAP_MS;
  return newestReadings(person).some((one) => one.mgdl === mgdl && one.takenAtMs >= oldestMs);
}

interface SaidAge {
  leastMs: number;
  mostMs: number;
  /** It is given as doubtful, or is also true of any longer time. */
  mayBeLonger: boolean;
}

function readSpan([doubt, days = '0', hours = '0', minutes = '0']: string[]): SaidAge {
  const leastMs = Number(days) * DAY_MS + Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  const mostMs = leastMs + (days === '0' ? 0 : HOUR_MS);
  return { leastMs, mostMs, mayBeLonger: doubt !== undefined };
}

/** Allowance, T2: after a restart an age's "most is what the date shows", right or wrong. */
function isAge({ patient }: Truth, person: Person, said: SaidAge, sinceMs: number): boolean {
  const trueMs = person.phone.time.clock.wallMs() - sinceMs;
  const miscountMs = (way: 'aheadMs' | 'behindMs'): number =>
    patient.mark()[way] + (person === patient ? 0 : person.mark()[way]);
  const shortMs = said.mayBeLonger ? miscountMs('behindMs') : 0;
  return (
    said.leastMs <= trueMs + AGE_SLACK_MS + miscountMs('aheadMs') &&
    said.mostMs >= trueMs - AGE_SLACK_MS - shortMs
  );
}

interface Truth {
  patient: Person;
  patch?: WornPatch;
  isUpToDate(person: Person): boolean;
}

export function judgeText(truth: Truth, person: Person, where: string, words: Words): void {
  const text = `${words.title}. ${words.body}`;
  const claim = (isTrue: boolean, what: string): void =>
    demand(isTrue, `${where} told the ${person.who} ${what}`, () => text);

  const [, isMgdl] = GLUCOSE_JUST_READ.exec(text) ?? [];
  if (isMgdl) claim(isCurrent(person, Number(isMgdl)), 'an old glucose as the present one');

  const [, wasMgdl, ...age] = GLUCOSE_WAS.exec(text) ?? [];
  if (wasMgdl) {
    const matching = person.readings.filter(({ mgdl }) => mgdl === Number(wasMgdl));
    claim(
      matching.some(({ takenAtMs }) => isAge(truth, person, readSpan(age), takenAtMs)),
      'a wrong age of a reading',
    );
  }

  const [gap, ...span] = NO_READING_FOR.exec(text) ?? [];
  if (gap && truth.isUpToDate(person) && person.judge.of.no_reading.certainty === 'sure') {
    const said = { ...readSpan(span), mayBeLonger: true };
    claim(
      newestReadings(person).some(({ takenAtMs }) => isAge(truth, person, said, takenAtMs)),
      'a wrong time without readings',
    );
  }

  // A phone that has just woken sounds before its news arrives, and must then speak of the past.
  const isOfPast = where === 'a notification' && words.body.startsWith('Last reported:');
  if (NO_INSULIN.test(text) && truth.isUpToDate(person) && !isOfPast)
    claim(!truth.patch?.isUnstopped(), 'that no insulin is given, while a patch gives it');
}

function judgeAlert(truth: Truth, person: Person, alert: Alert): void {
  const { who, judge, phone } = person;
  const danger = dangerOf(alert.alarm.code);
  demand(danger !== undefined, `Alerts showed the ${who} ${alert.alarm.code} without cause`);
  if (!alert.active) {
    return demand(
      !GLUCOSE_IS.test(alert.body),
      `Alerts told the ${who} of an ended ${danger} as present`,
    );
  }
  judgeText(truth, person, 'an alert', alert);
  const nowMs = phone.time.clock.wallMs();
  const expected = judge.of[danger];
  // A caution's record lasts through its warning (A2).
  const holds = [danger, dangerOf(danger.replace('glucose_', 'glucose_very_')) ?? danger].some(
    (one) => judge.of[one].certainty !== 'absent',
  );
  demand(holds, `Alerts showed the ${who} ${danger} as active after its end`);
  const isAnswered = expected.certainty === 'sure' && expected.quiet.fromMs > nowMs + LATE_MS;
  demand(alert.answered || !isAnswered, `Alerts showed the ${who} an answered ${danger} as new`);
  if (alert.glucose?.trend) {
    demand(
      isCurrent(person, alert.glucose.valueMgdl),
      `an old glucose kept its arrow for the ${who}`,
    );
  }
}

function judgeStatus(truth: Truth, person: Person, status: Status | undefined): void {
  const { glucose, noInsulin } = status ?? {};
  const claim = (isTrue: boolean, what: string): void =>
    demand(isTrue, `Home showed the ${person.who} ${what}`, () =>
      JSON.stringify({ glucose, noInsulin }),
    );
  const isUpToDate = truth.isUpToDate(person);
  claim(glucose !== undefined || !isUpToDate || person.readings.length === 0, 'no glucose');
  if (glucose) {
    const { valueMgdl, ageMs } = glucose;
    const said = { leastMs: ageMs, mostMs: ageMs, mayBeLonger: !glucose.isCurrent };
    const known = isUpToDate ? newestReadings(person) : person.readings;
    const matching = known.filter(({ mgdl }) => mgdl === valueMgdl);
    claim(matching.length > 0, 'another glucose than the newest');
    claim(
      matching.some(({ takenAtMs }) => isAge(truth, person, said, takenAtMs)),
      'a wrong age of a reading',
    );
    claim(!glucose.isCurrent || isCurrent(person, valueMgdl), 'an old glucose as the present one');
  }
  if (noInsulin && isUpToDate)
    claim(!truth.patch?.isSurelyDelivering(), 'no insulin, while a patch gives it');
}

/** Reads the takeover, Alerts, Home and the tray of a running app, once all news has settled. */
export function judgeScreens(truth: Truth, person: Person, status: Status | undefined): void {
  const { who, judge, phone } = person;
  const nowMs = phone.time.clock.wallMs();
  const { alerts, takeover, banner, stopUse } = phone.engine.alerts.state.getState();
  for (const alert of alerts) judgeAlert(truth, person, alert);
  judgeStatus(truth, person, status);

  for (const danger of DANGERS.filter((one) => isCalling(judge.of[one], nowMs))) {
    const isListed = alerts.some((one) => dangerOf(one.alarm.code) === danger && !one.answered);
    demand(isListed, `the ${who} could not answer ${danger}`);
    const inFront = TABLE[danger].isWarning ? takeover : (takeover ?? banner);
    demand(inFront !== undefined, `the ${who} had nothing in front for ${danger}`);
  }
  if (takeover) {
    judgeText(truth, person, 'the takeover', takeover);
    const expected = judge.of[dangerOf(takeover.alarm.code) ?? 'not_watching'];
    const isCalled = mayCall(expected, nowMs) || nowMs <= expected.endingUntilMs;
    demand(isCalled, `the takeover showed the ${who} ${expected.danger} without cause`);
  }
  for (const { side, title } of stopUse.filter(({ title }) => title.includes('persists'))) {
    const isPast = newestReadings(person).some(({ mgdl }) =>
      side === 'low' ? mgdl < 70 : mgdl > 250,
    );
    demand(isPast, `the stop-use notice told the ${who} of a danger that is over`, () => title);
  }
  for (const { body } of phone.notifications.tray.values()) {
    const [, mgdl] = GLUCOSE_IS.exec(body) ?? [];
    const rule = `a notification went on telling the ${who} an old glucose as the present one`;
    demand(!mgdl || isCurrent(person, Number(mgdl)), rule, () => body);
  }
}
