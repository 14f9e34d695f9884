import { expect } from 'vitest';
import { createAnnouncer } from '../../src/alarms/announcer';
import * as rules from '../../src/alarms/rules';
import {
  EMPTY_STATE,
  stepAlarms,
  storedStateSchema,
  type Change,
  type Booking,
  type Condition,
  type Copy,
  type Effects,
  type PatientNews,
  type Reading,
} from '../../src/alarms/rules';
import { viewAlerts, type Reader } from '../../src/alarms/view';
import { trustOf } from '../../src/devices/glucose';
import { alarmSchema, MINUTE_MS, toIso, type Alarm, type GlucoseReading } from '../../src/model';
import type { Notifier } from '../../src/ports';

type Who = 'patient' | 'caregiver';
type ReadingOptions = Partial<Reading> & Pick<GlucoseReading, 'flag'> & { ageMin?: number };
type CopyOptions = Partial<Alarm> & { atMin?: number; revision?: number };
type ConditionOptions = Partial<Condition> & Pick<Condition, 'code'> & { dueMin?: number };

/** Each starts with its minute. */
type Line =
  /** Several values are five minutes apart. */
  | [number, 'read', ...number[]]
  /** They are judged together. */
  | [number, 'arrive', ...ReadingOptions[]]
  | [number, 'conditions', Who, ConditionOptions[], Record<string, string>?]
  /** What is calling, or else the newest alert with the code, or the one that many before it. */
  | [number, 'answer', Who | 'both', string?, number?]
  /** Between the patient's phone and the caregiver's. */
  | [number, 'offline' | 'online']
  /** The server sends the caregiver alarms that the patient's phone did not publish here. */
  | [number, 'receive', ...CopyOptions[]]
  /** The caregiver gets the patient's summary. */
  | [number, 'news', Partial<PatientNews>]
  | [number, 'event', Who, Change]
  /** The app is closed until the given minute. */
  | [number, 'restart', Who, number?, 'unsure'?]
  /** Matched against what the screens get, with `records`, `siren`, `played`, `tray`, `booked`, `seen` and `asks`. */
  | [number, 'expect', Who | 'both', object];

export interface Scenario {
  title: string;
  events: Line[];
  untilMin?: number;
  /** Each is a minute and a code, without "glucose_". "(code)" is due, and gives way to a graver one. */
  sounds: string;
  /** The same as the patient's, unless given. */
  caregiverSounds?: string;
}

/** The boot clock is a day ahead of the date, so that mixing them up shows. */
const WALL_START_MS = Date.UTC(2027, 0, 6);
const START_MS = WALL_START_MS + 24 * 60 * MINUTE_MS;
export const bootAt = (minute: number) => START_MS + Math.round(minute * MINUTE_MS);
export const isoAt = (minute: number) => toIso(WALL_START_MS + Math.round(minute * MINUTE_MS));
const minuteOf = (atMs: number) => Number(((atMs - START_MS) / MINUTE_MS).toFixed(1));
const short = (code: string) => code.replace('glucose_', '');
const codeOf = ({ source }: Booking) => short('alarm' in source ? source.alarm.code : source.code);

function deepFreeze<T>(value: T): T {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(deepFreeze);
  return Object.freeze(value);
}

export function readingAt(minute: number, { ageMin = 0, ...more }: ReadingOptions): Reading {
  const reading = { valueMgdl: 100, ...more };
  const time = { atMs: bootAt(minute - ageMin), takenAt: isoAt(minute - ageMin) };
  const trust = trustOf({ reading, ageMs: ageMin * MINUTE_MS, historyOnly: ageMin > 20 });
  return { id: `${reading.valueMgdl} at ${time.atMs}`, ...time, trust, ...reading };
}

function createPhone(userId: Who) {
  const reader: Reader = {
    userId,
    unit: () => 'mg/dL',
    stoppable: userId === 'patient' ? () => ({ cancelBolus: true, stopBasal: true }) : undefined,
  };
  const tray = new Map<string, string>();
  const speaker = { siren: false, played: [] as string[] };
  const notifier = {
    show: async ({ key, body }) => void tray.set(key, body),
    dismiss: async (key) => void tray.delete(key),
  } as Notifier;
  const sound = {
    async play(name: string) {
      if (!speaker.siren) speaker.played.push(name);
      speaker.siren ||= name === 'siren';
    },
    stop: () => void (speaker.siren = false),
  };
  return {
    ...{ userId, reader, tray, speaker },
    announcer: createAnnouncer({ notifier, sound }, reader, { state: EMPTY_STATE, nowMs: 0 }),
    state: EMPTY_STATE,
    conditions: [] as Condition[],
    bookings: [] as Booking[],
    nextMs: Infinity,
    sounds: [] as string[],
    seen: [] as string[],
    asks: [] as number[],
  };
}
type Phone = ReturnType<typeof createPhone>;

/** Runs the rules for a patient's phone and a caregiver's, with nothing else of the app. */
export function play({ events, untilMin, sounds, caregiverSounds = sounds }: Scenario): void {
  const phones = { patient: createPhone('patient'), caregiver: createPhone('caregiver') };
  const records = new Map<string, Alarm>();
  const unsent = new Set<string>();
  let unshared: Reading | undefined;
  let news: PatientNews[] = [];
  let isOnline = true;
  let nowMs = START_MS;
  let count = 0;

  function perform(phone: Phone, { published, replies, asks }: Effects): void {
    for (const { patientId, alarmId } of replies) if (alarmId) phone.seen.push(patientId);
    if (asks) phone.asks.push(minuteOf(nowMs));
    for (const alarm of published) {
      const { id, userId } = alarm;
      expect([phone.userId, userId]).toEqual(['patient', 'patient']);
      records.set(id, { ...alarmSchema.parse(alarm), id, userId });
      unsent.add(id);
    }
  }

  /** Gives the codes that were due. */
  function step(phone: Phone, change: Change): string[] {
    const wasEnded = (id: string) => phone.userId === 'patient' && !!records.get(id)?.endedAt;
    const dateOf = (atMs: number) => toIso(atMs - START_MS + WALL_START_MS);
    const context = { userId: phone.userId, nowMs, dateOf, wasEnded };
    const { effects, sounds, ...result } = stepAlarms(deepFreeze(phone.state), change, context);
    Object.assign(phone, result);
    phone.announcer.announce({ state: phone.state, nowMs }, sounds);
    const note = (code: string, isHeard: boolean) =>
      phone.sounds.push(`${minuteOf(nowMs)} ${isHeard ? code : `(${code})`}`);
    for (const one of sounds.due) note(short(one.alarm.code), one === sounds.heard);
    if (sounds.summary) note('missed', sounds.summary === 'heard');
    perform(phone, effects);
    return sounds.due.map(({ alarm }) => short(alarm.code));
  }

  const receive = (copies: Copy[]) =>
    step(phones.caregiver, (one) => rules.receive(one, deepFreeze(copies), deepFreeze(news)));

  function tell(more: Partial<PatientNews>): void {
    news = [{ id: 'patient', unmonitored: '', ...more }];
    receive([]);
  }

  const tick = (phone: Phone, endings?: Record<string, string>) =>
    step(phone, (one) =>
      rules.followConditions(
        one,
        deepFreeze(phone.conditions),
        (subject = '') => endings?.[subject],
      ),
    );

  function relay(): void {
    if (!isOnline) return;
    const copies = [...unsent].map((id) => {
      const { raisedMs } = phones.patient.state.alarms.find(({ alarm }) => alarm.id === id)!;
      return { alarm: records.get(id)!, raisedMs };
    });
    unsent.clear();
    if (copies.length > 0) receive(copies);
    if (unshared) tell({ reading: unshared });
    unshared = undefined;
  }

  /** With no news, each phone sounds just what it had booked. */
  function advance(toMs: number): void {
    for (let turn = 0; ; turn += 1) {
      expect(turn).toBeLessThan(500);
      const [phone] = Object.values(phones).sort((a, b) => a.nextMs - b.nextMs);
      if (phone!.nextMs >= toMs) break;
      nowMs = Math.max(nowMs, phone!.nextMs);
      const booked = phone!.bookings.filter(({ dueMs }) => dueMs <= nowMs).map(codeOf);
      const unbooked = phone!.conditions.filter((one) => one.neverBooked).map(({ code }) => code);
      const sounded = tick(phone!);
      expect(
        sounded.filter((code) => !booked.includes(code) && !unbooked.includes(code as never)),
      ).toEqual([]);
      relay();
    }
    nowMs = toMs;
  }

  function arrive(given: ReadingOptions[]): void {
    const readings = given.map((one) => readingAt((nowMs - START_MS) / MINUTE_MS, one));
    step(phones.patient, (one) => rules.judgeReadings(one, deepFreeze(readings)));
    unshared = readings.reduce((a, b) => (b.atMs > a.atMs ? b : a));
  }

  function view(phone: Phone) {
    const { view, staleMs } = viewAlerts(phone.state, phone.reader, nowMs);
    return {
      ...{ ...view, ...phone.speaker, seen: phone.seen, asks: phone.asks },
      noInsulin: view.active
        .filter(({ alarm }) => rules.isNoInsulin(alarm.code))
        .map(({ alarm: { userId: patientId }, raisedBootMs, sinceBootMs = raisedBootMs }) => {
          const endMs = rules.injectionsEndMs(phone.state, patientId);
          return { patientId, sinceBootMs, injectionsEndBootMs: endMs > nowMs ? endMs : undefined };
        }),
      summary: phone.tray.get('alarm:late'),
      changesAtMin: minuteOf(staleMs),
      codes: [...records.values()].map(({ code }) => short(code)).join(' '),
      records: [...records.values()],
      openRecords: [...records.values()].filter(({ endedAt }) => !endedAt).length,
      tray: [...phone.tray.keys()].map((key) => short(key.split(':').at(-1)!)),
      booked: phone.bookings.map(
        (one) => `${minuteOf(one.dueMs)} ${codeOf(one)} ${(one.everyMs ?? 0) / MINUTE_MS}`,
      ),
    };
  }

  const each = (who: Who | 'both') => (who === 'both' ? Object.values(phones) : [phones[who]]);

  function act(line: Line): void {
    if (line[1] === 'read') arrive([{ valueMgdl: line[2] }]);
    else if (line[1] === 'arrive') arrive(line.slice(2) as ReadingOptions[]);
    else if (line[1] === 'conditions') {
      phones[line[2]].conditions = line[3].map(({ dueMin, ...more }) => {
        const dueMs = dueMin === undefined ? -Infinity : bootAt(dueMin);
        return { subject: 'patch', details: { message: 'A message.' }, dueMs, ...more };
      });
      tick(phones[line[2]], line[4]);
    } else if (line[1] === 'answer') {
      const [, , who, code, older = 0] = line;
      for (const phone of each(who)) {
        const { takeover, banner, alerts } = view(phone);
        const alert = code
          ? alerts.filter(({ alarm }) => short(alarm.code) === code)[older]
          : (takeover ?? banner);
        step(phone, (one) => rules.answerAlerts(one, [alert!.id]));
      }
    } else if (line[1] === 'receive') {
      const usual = { userId: 'patient', level: 'warning', code: 'glucose_very_low' } as const;
      receive(
        (line.slice(2) as CopyOptions[]).map(({ atMin = line[0], revision, ...more }) => {
          const text = { message: 'A message.', raisedAt: isoAt(atMin), seenBy: [] };
          const alarm = { id: `alarm ${++count}`, ...usual, ...text, ...more };
          return { alarm, revision, raisedMs: bootAt(atMin) };
        }),
      );
    } else if (line[1] === 'event') step(phones[line[2]], line[3]);
    else if (line[1] === 'news') tell(line[2]);
    else if (line[1] === 'restart') {
      const phone = phones[line[2]];
      const stored = storedStateSchema.parse(JSON.parse(JSON.stringify(phone.state)));
      phone.state = { ...EMPTY_STATE, ...stored };
      phone.nextMs = Infinity;
      advance(bootAt(line[3] ?? line[0]));
      step(phone, (one) => rules.start(one, line[4] === undefined));
      tick(phone);
    } else if (line[1] === 'expect') {
      for (const phone of each(line[2]))
        expect(view(phone), `${phone.userId} at ${line[0]}`).toMatchObject(line[3]);
    } else isOnline = line[1] === 'online';
  }

  const lines = events.flatMap((line): Line[] =>
    line[1] === 'read'
      ? line.slice(2).map((value, i) => [line[0] + 5 * i, 'read', value as number])
      : [line],
  );
  for (const line of lines.sort((a, b) => a[0] - b[0])) {
    advance(Math.max(nowMs, bootAt(line[0])));
    act(line);
    relay();
  }
  advance(untilMin === undefined ? nowMs + 2000 : bootAt(untilMin) + 1);
  expect(phones.patient.sounds.join(', '), 'the patient').toBe(sounds);
  expect(phones.caregiver.sounds.join(', '), 'the caregiver').toBe(caregiverSounds);
}
