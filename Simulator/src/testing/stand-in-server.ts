import {
  ageStatus,
  createTimer,
  isNewerClaim,
  isWatched,
  mergeSettings,
  recordMs,
  SECOND_MS,
  supersedes,
  toIso,
  type AccountVersion,
  type Alarm,
  type AlertEvent,
  type Claim,
  type Clock,
  type HistoryQuery,
  type PatientSummary,
  type PhoneReport,
  type PushReply,
  type RecordOf,
  type RecordPage,
  type Role,
  type SettingsBody,
  type Share,
  type Status,
  type SyncRecord,
  type User,
} from '@companion/core';
import { CAREGIVER, PATIENT } from './users';
import { createWatchdog, type Watchdog } from './watchdog';

type AlarmRecord = RecordOf<'alarm'>;

/** The server in memory, for one patient who shares with one caregiver. Nobody signs in to it. */
export interface StandInServer {
  /** True time. */
  readonly clock: Clock;
  /** How far the server's own date is off. */
  skewMs: number;
  readonly patient: User;
  /** The version of each record that stands, in the order of their changes. */
  readonly records: ReadonlyMap<string, SyncRecord>;
  readonly watchdog: Watchdog;
  heartbeatMs: number;
  isUp(): boolean;
  setUp(up: boolean): void;
  /** Called when anything that it holds changes, and when the server goes down or comes back. */
  subscribe(listener: () => void): void;
  push(records: SyncRecord[], phone?: PhoneReport): PushReply;
  pull(since: string): RecordPage;
  cursor(): string;
  history(query: HistoryQuery): RecordPage;
  settingsOf(user: User): SettingsBody;
  saveSettings(user: User, settings: SettingsBody): SettingsBody;
  shares(): Share[];
  /** A dose or an alarm with its age as of now (T4). */
  withAge<R extends SyncRecord>(record: R): R;
  /** The shares or the summary, and the status, aged to now. */
  overviewFor(user: User): AlertEvent[];
  /** Rises when the overview has to be sent again. */
  overviewVersion(): number;
  /** The same object for as long as nothing in it changes. */
  versionFor(user: User): AccountVersion;
  alarmsFor(user: User): AlarmRecord[];
  markReceived(alarm: AlarmRecord, user: User): AlarmRecord;
  markSeen(alarmId: string, user: User, agoMs?: number): Alarm;
  /** The caregiver's pause (A14). */
  pause(leftMs: number): void;
}

const SHARE: Share = {
  id: 'share',
  patientId: PATIENT.id,
  caregiverId: CAREGIVER.id,
  inviteEmail: CAREGIVER.email,
  code: '000000',
  expiresAt: '2027-01-03T00:00:00.000Z',
  state: 'active',
};

/** The date that a dose's or an alarm's age is counted from, if it came without one. */
function agedFromMs(record: SyncRecord): number | undefined {
  if (record.type === 'bolus') return Date.parse(record.data.finishedAt ?? record.data.createdAt);
  return record.type === 'injection' || record.type === 'alarm' ? recordMs(record) : undefined;
}

export function createStandInServer(clock: Clock): StandInServer {
  const records = new Map<string, SyncRecord>();
  const alarms = new Map<string, AlarmRecord>();
  /** Every stored version. A cursor is a place in it. */
  const changes: SyncRecord[] = [];
  const settings = new Map<string, SettingsBody>();
  const listeners: (() => void)[] = [];
  /** The age that each record had on arrival, and the true time then. */
  const arrivals = new Map<string, { ageMs: number; atMs: number }>();
  let published: { status: Status; atMs: number } | undefined;
  let claim: Claim | undefined;
  let pauseEndsMs = 0;
  let overviewVersion = 0;
  let isUp = true;
  const versions: Record<Role, AccountVersion> = {
    patient: { mark: '0', settings: '' },
    caregiver: { settings: '' },
  };

  const announce = (): void => listeners.forEach((listener) => listener());
  const cursor = (): string => String(changes.length);

  const dateMs = (): number => clock.wallMs() + server.skewMs;
  const heldMs = ({ atMs }: { atMs: number }): number => clock.wallMs() - atMs;
  const pauseLeftMs = (): number | undefined =>
    Math.max(0, pauseEndsMs - clock.wallMs()) || undefined;

  function changeOverview(): void {
    overviewVersion += 1;
    announce();
  }

  function store(record: SyncRecord, ageMs?: number): void {
    if (ageMs !== undefined) arrivals.set(record.id, { ageMs, atMs: clock.wallMs() });
    records.delete(record.id);
    records.set(record.id, record);
    changes.push(record);
    versions.patient = { ...versions.patient, mark: cursor() };
    if (record.type === 'alarm') alarms.set(record.id, record);
    announce();
  }

  function withAge<R extends SyncRecord>(record: R): R {
    const arrival = arrivals.get(record.id);
    return arrival ? { ...record, ageMs: arrival.ageMs + heldMs(arrival) } : record;
  }

  const watchdog = createWatchdog({
    clock,
    dateMs,
    alarms,
    isWatched: () => published !== undefined && isWatched(published.status),
    store,
  });
  const pauseEnd = createTimer(clock, changeOverview);

  function accept({ ageMs, ...sent }: SyncRecord): void {
    const held = records.get(sent.id);
    if (held && !supersedes(sent, held)) return;
    const { seenBy = [], receivedBy, answers } = alarms.get(sent.id)?.data ?? {};
    const fromMs = agedFromMs(sent);
    arrivals.delete(sent.id);
    store(
      sent.type === 'alarm'
        ? { ...sent, data: { ...sent.data, seenBy, receivedBy, answers } }
        : sent,
      ageMs ?? (fromMs === undefined ? undefined : Math.max(0, dateMs() - fromMs)),
    );
  }

  function takeReport(phone: PhoneReport): void {
    if (phone.claim && isNewerClaim(phone.claim, claim)) {
      claim = phone.claim;
      versions.patient = { ...versions.patient, claim };
      announce();
    }
    if (phone.installationId !== claim?.installationId) return;
    watchdog.hear();
    if (!phone.status) return;
    published = { status: phone.status, atMs: clock.wallMs() };
    changeOverview();
  }

  function heldAlarm(id: string): AlarmRecord {
    const held = alarms.get(id);
    if (!held) throw new Error(`The server holds no alarm ${id}`);
    return held;
  }

  function amend(held: AlarmRecord, audience: Partial<Alarm>): AlarmRecord {
    const next = { ...held, data: { ...held.data, ...audience } };
    store(next);
    return next;
  }

  function overviewFor({ role }: User): AlertEvent[] {
    const status = published && ageStatus(published.status, heldMs(published));
    if (role === 'patient') {
      const shares: AlertEvent = { kind: 'shares', shares: server.shares() };
      return status ? [shares, { kind: 'status', status }] : [shares];
    }
    const leftMs = pauseLeftMs();
    const summary: PatientSummary = {
      id: PATIENT.id,
      displayName: PATIENT.displayName,
      monitoring: status && !status.hasSensor ? 'noSensor' : 'on',
      status,
      pauses: leftMs ? [{ userId: CAREGIVER.id, displayName: CAREGIVER.displayName, leftMs }] : [],
    };
    return [{ kind: 'patients', patients: [summary] }];
  }

  function settingsOf({ id, glucoseUnit }: User): SettingsBody {
    return settings.get(id) ?? { glucoseUnit, updatedAt: '2027-01-01T00:00:00.000Z' };
  }

  const server: StandInServer = {
    clock,
    skewMs: 0,
    patient: PATIENT,
    records,
    watchdog,
    heartbeatMs: 10 * SECOND_MS,
    isUp: () => isUp,
    setUp(up) {
      isUp = up;
      announce();
    },
    subscribe: (listener) => void listeners.push(listener),
    push(sent, phone) {
      sent.forEach(accept);
      if (phone) takeReport(phone);
      return { accepted: sent.map(({ id }) => id), rejected: [], claim };
    },
    pull: (since) => ({
      records: changes
        .slice(Number(since))
        .filter((record) => records.get(record.id) === record)
        .map(withAge),
      cursor: cursor(),
      mark: cursor(),
      more: false,
    }),
    cursor,
    history({ from, to, types, limit = Infinity, cursor: skipped }) {
      const [fromMs, toMs] = [from ? Date.parse(from) : -Infinity, to ? Date.parse(to) : Infinity];
      const matching = [...records.values()]
        .filter((record) => !record.deleted && types?.includes(record.type) !== false)
        .filter((record) => recordMs(record) >= fromMs && recordMs(record) < toMs)
        .sort((a, b) => recordMs(b) - recordMs(a));
      const start = Number(skipped ?? 0);
      const page = matching.slice(start, start + limit);
      const end = start + page.length;
      return { records: page.map(withAge), cursor: String(end), more: end < matching.length };
    },
    settingsOf,
    saveSettings(user, sent) {
      settings.set(user.id, mergeSettings(sent, settingsOf(user)));
      versions[user.role] = { ...versions[user.role], settings: JSON.stringify(settingsOf(user)) };
      announce();
      return settingsOf(user);
    },
    shares: () => [{ ...SHARE, pauseLeftMs: pauseLeftMs() }],
    withAge,
    overviewFor,
    overviewVersion: () => overviewVersion,
    versionFor: ({ role }) => versions[role],
    alarmsFor: ({ role }) =>
      [...alarms.values()].filter(
        ({ data }) => role === 'caregiver' || data.code !== 'phone_silent',
      ),
    markReceived({ id }, user) {
      const held = heldAlarm(id);
      const isNews = user.role === 'caregiver' && !held.data.receivedBy;
      return isNews ? amend(held, { receivedBy: [user.id] }) : held;
    },
    markSeen(id, { id: userId, displayName }, agoMs = 0) {
      const held = heldAlarm(id);
      const afterMs = (withAge(held).ageMs ?? 0) - agoMs;
      const answers = [{ userId, displayName, answeredAt: toIso(dateMs() - agoMs), afterMs }];
      return { ...amend(held, { seenBy: [userId], answers }).data, id, userId: PATIENT.id };
    },
    pause(leftMs) {
      pauseEndsMs = clock.wallMs() + leftMs;
      pauseEnd.restart(leftMs);
      changeOverview();
    },
  };
  return server;
}
