import { expect } from 'vitest';
import {
  EMPTY_STATE,
  listSchema,
  readingsSchema,
  stepAlarms,
  type AlarmEvent,
  type AlarmState,
  type Booking,
  type Condition,
  type Effect,
  type Reading,
} from '../../src/alarms/rules';
import { viewAlerts } from '../../src/alarms/view';
import { alarmSchema, MINUTE_MS, toIso, type Alarm } from '../../src/model';

type Who = 'patient' | 'caregiver';
type ReadingOptions = Partial<Reading> & { ageMin?: number };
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
  | [number, 'receive', ...(Partial<Alarm> & { atMin?: number })[]]
  | [number, 'event', Who, AlarmEvent]
  /** The app is closed until the given minute. */
  | [number, 'restart', Who, number?, 'clock set back'?]
  /** Its steady clock gains this many minutes on the server's, as when it is set forward. */
  | [number, 'caregiverAhead', number]
  /** Matched against what the screens get, with `records`, `tray`, `booked`, `seen` and `asks`. */
  | [number, 'expect', Who | 'both', object];

export interface Scenario {
  title: string;
  events: Line[];
  untilMin?: number;
  /** Each is a minute and a code, without "glucose_". "(code)" is an update that makes no sound. */
  sounds: string;
  /** The same as the patient's, unless given. */
  caregiverSounds?: string;
}

/** The steady clock is a day ahead of the wall clock, so that mixing them up shows. */
const WALL_START_MS = Date.UTC(2027, 0, 6);
const START_MS = WALL_START_MS + 24 * 60 * MINUTE_MS;
export const steadyAt = (minute: number) => START_MS + Math.round(minute * MINUTE_MS);
export const isoAt = (minute: number) => toIso(WALL_START_MS + Math.round(minute * MINUTE_MS));
const minuteOf = (atMs: number) => Number(((atMs - START_MS) / MINUTE_MS).toFixed(1));
const short = (code: string) => code.replace('glucose_', '');
const codeOf = ({ source }: Booking) => short('alarm' in source ? source.alarm.code : source.code);

function deepFreeze<T>(value: T): T {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(deepFreeze);
  return Object.freeze(value);
}

function createPhone(userId: Who) {
  return {
    userId,
    state: EMPTY_STATE as AlarmState,
    conditions: [] as Condition[],
    bookings: [] as Booking[],
    nextMs: Infinity,
    aheadMs: 0,
    sounds: [] as string[],
    tray: new Set<string>(),
    seen: [] as string[],
    asks: [] as number[],
    summary: [] as string[],
  };
}
type Phone = ReturnType<typeof createPhone>;

/** Runs the rules for a patient's phone and a caregiver's, with nothing else of the app. */
export function play({ events, untilMin, sounds, caregiverSounds = sounds }: Scenario): void {
  const phones = { patient: createPhone('patient'), caregiver: createPhone('caregiver') };
  const records = new Map<string, Alarm>();
  const unsent = new Set<string>();
  let unshared: Reading | undefined;
  let isOnline = true;
  let nowMs = START_MS;
  let count = 0;

  function perform(phone: Phone, effect: Effect): void {
    const minute = minuteOf(nowMs);
    if ('group' in effect) {
      const code = short(effect.group.alarm.code);
      phone.sounds.push(`${minute} ${effect.kind === 'sound' ? code : `(${code})`}`);
      const danger = /occlusion|empty|expired|no_basal/.test(code)
        ? 'no_insulin'
        : effect.group.alarm.code;
      phone.tray.add(`alarm:${effect.group.alarm.userId}:${danger}`);
    } else if (effect.kind === 'showMissed') {
      phone.sounds.push(`${minute} ${effect.silent ? '(missed)' : 'missed'}`);
      phone.summary = effect.groups.map(({ alarm }) => short(alarm.code));
      phone.tray.add('alarm:late');
    } else if (effect.kind === 'dismiss') phone.tray.delete(effect.key);
    else if (effect.kind === 'markSeen')
      phone.seen.push(...effect.alarmIds.map(() => effect.patientId));
    else if (effect.kind === 'ask') phone.asks.push(minute);
    else {
      expect(phone.userId).toBe('patient');
      for (const id of effect.ids) {
        expect(records.has(id)).toBe(effect.change !== undefined);
        const record = { ...(records.get(id) ?? effect.alarm), ...effect.change };
        records.set(id, { ...alarmSchema.parse(record), id, userId: 'patient' });
        unsent.add(id);
      }
    }
  }

  function step(phone: Phone, event: AlarmEvent): Effect[] {
    const wasEnded = (id: string) => phone.userId === 'patient' && !!records.get(id)?.endedAt;
    const wallMs = nowMs - START_MS + WALL_START_MS - phone.aheadMs;
    const context = { userId: phone.userId, nowMs, wallMs, wasEnded };
    const { effects, ...result } = stepAlarms(deepFreeze(phone.state), deepFreeze(event), context);
    Object.assign(phone, result);
    for (const effect of effects) perform(phone, effect);
    return effects;
  }

  const tick = (phone: Phone, endings?: Record<string, string>) =>
    step(phone, { kind: 'conditions', conditions: phone.conditions, endings });

  function relay(): void {
    if (!isOnline) return;
    const alarms = [...unsent].map((id) => records.get(id)!);
    unsent.clear();
    if (alarms.length > 0) step(phones.caregiver, { kind: 'alarms', alarms });
    if (unshared)
      step(phones.caregiver, { kind: 'patientNews', patientId: 'patient', reading: unshared });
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
      const sounded = tick(phone!).flatMap((one) =>
        one.kind === 'sound' ? short(one.group.alarm.code) : [],
      );
      expect(
        sounded.filter((code) => !booked.includes(code) && !unbooked.includes(code as never)),
      ).toEqual([]);
      relay();
    }
    nowMs = toMs;
  }

  function arrive(given: ReadingOptions[]): void {
    const readings = given.map(({ ageMin = 0, ...more }): Reading => {
      const minute = (nowMs - START_MS) / MINUTE_MS - ageMin;
      const time = { atMs: steadyAt(minute), takenAt: isoAt(minute) };
      return { id: `reading ${++count}`, valueMgdl: 100, source: 'sensor', ...time, ...more };
    });
    step(phones.patient, { kind: 'readings', readings });
    unshared = readings.reduce((a, b) => (b.atMs > a.atMs ? b : a));
  }

  function view(phone: Phone) {
    const reader = {
      unit: () => 'mg/dL' as const,
      stoppable:
        phone.userId === 'patient' ? () => ({ cancelBolus: true, stopBasal: true }) : undefined,
    };
    const { view, staleMs } = viewAlerts(phone.state.groups, reader, nowMs);
    return {
      ...{ ...view, seen: phone.seen, asks: phone.asks, summary: phone.summary },
      changesAtMin: minuteOf(staleMs),
      codes: [...records.values()].map(({ code }) => short(code)).join(' '),
      records: [...records.values()],
      quietKept: phone.state.quiet.length,
      tray: [...phone.tray].map((key) => short(key.split(':').at(-1)!)),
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
        const dueMs = dueMin === undefined ? -Infinity : steadyAt(dueMin);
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
        step(phone, { kind: 'answer', alertIds: [alert!.id] });
      }
    } else if (line[1] === 'receive') {
      const alarms = (line.slice(2) as (Partial<Alarm> & { atMin?: number })[]).map(
        ({ atMin = line[0], ...more }) => ({
          ...({
            id: `alarm ${++count}`,
            userId: 'patient',
            level: 'warning',
            code: 'glucose_very_low',
          } as const),
          ...{ message: 'A message.', raisedAt: isoAt(atMin), seenBy: [], ...more },
        }),
      );
      step(phones.caregiver, { kind: 'alarms', alarms });
    } else if (line[1] === 'event') step(phones[line[2]], line[3]);
    else if (line[1] === 'caregiverAhead') phones.caregiver.aheadMs += line[2] * MINUTE_MS;
    else if (line[1] === 'restart') {
      const phone = phones[line[2]];
      const stored = JSON.parse(JSON.stringify(phone.state));
      phone.state = {
        ...EMPTY_STATE,
        ...listSchema.parse(stored),
        readings: readingsSchema.parse(stored.readings),
      };
      phone.nextMs = Infinity;
      advance(steadyAt(line[3] ?? line[0]));
      step(phone, { kind: 'started', clockWasSetBack: line[4] !== undefined });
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
    advance(Math.max(nowMs, steadyAt(line[0])));
    act(line);
    relay();
  }
  advance(untilMin === undefined ? nowMs + 2000 : steadyAt(untilMin) + 1);
  expect(phones.patient.sounds.join(', '), 'the patient').toBe(sounds);
  expect(phones.caregiver.sounds.join(', '), 'the caregiver').toBe(caregiverSounds);
}
