import {
  mergeSettings,
  recordMs,
  SECOND_MS,
  supersedes,
  toIso,
  type AccountVersion,
  type Alarm,
  type AlertEvent,
  type Clock,
  type HistoryQuery,
  type PatientSummary,
  type PushReply,
  type RecordOf,
  type RecordPage,
  type Role,
  type SettingsBody,
  type Share,
  type SyncRecord,
  type User,
} from '@companion/core';
import { CAREGIVER, PATIENT } from './users';
import { createWatchdog, isServersOwn, type Watchdog } from './watchdog';

type AlarmRecord = RecordOf<'alarm'>;

/** The server in memory, for one patient who shares with one caregiver. Nobody signs in to it. */
export interface StandInServer {
  readonly clock: Clock;
  readonly patient: User;
  /** The version of each record that stands, in the order of their changes. */
  readonly records: ReadonlyMap<string, SyncRecord>;
  readonly watchdog: Watchdog;
  heartbeatMs: number;
  isUp(): boolean;
  setUp(up: boolean): void;
  /** Called when anything that it holds changes, and when the server goes down or comes back. */
  subscribe(listener: () => void): void;
  /** `phoneMs` is the sender's clock. Without it, that clock is taken to be right. */
  push(records: SyncRecord[], phoneMs?: number): PushReply;
  pull(since: string): RecordPage;
  cursor(): string;
  history(query: HistoryQuery): RecordPage;
  settingsOf(user: User): SettingsBody;
  saveSettings(user: User, settings: SettingsBody): SettingsBody;
  shares(): Share[];
  /** The same object for as long as nothing in it changes. */
  overviewFor(user: User): AlertEvent;
  /** The same object for as long as nothing in it changes. */
  versionFor(user: User): AccountVersion;
  /** That user's phone has been in contact. */
  hear(user: User): void;
  alarmsFor(user: User): AlarmRecord[];
  markReceived(alarm: AlarmRecord, user: User): AlarmRecord;
  markSeen(alarmId: string, user: User): Alarm;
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
const SHARES: AlertEvent = { kind: 'shares', shares: [SHARE] };

export function createStandInServer(clock: Clock): StandInServer {
  const records = new Map<string, SyncRecord>();
  const alarms = new Map<string, AlarmRecord>();
  /** Every stored version. A cursor is a place in it. */
  const changes: SyncRecord[] = [];
  const settings = new Map<string, SettingsBody>();
  const listeners: (() => void)[] = [];
  let summary: PatientSummary = {
    id: PATIENT.id,
    displayName: PATIENT.displayName,
    monitoring: 'on',
  };
  let patients: AlertEvent = { kind: 'patients', patients: [summary] };
  let isUp = true;
  const versions: Record<Role, AccountVersion> = {
    patient: { mark: '0', settings: '' },
    caregiver: { settings: '' },
  };

  const announce = (): void => listeners.forEach((listener) => listener());
  const cursor = (): string => String(changes.length);

  function store(record: SyncRecord): void {
    records.delete(record.id);
    records.set(record.id, record);
    changes.push(record);
    versions.patient = { ...versions.patient, mark: cursor() };
    if (record.type === 'alarm') alarms.set(record.id, record);
    announce();
  }

  const watchdog = createWatchdog({ clock, alarms, store });

  function updateSummary(record: SyncRecord, observedMs: number): void {
    if (record.type === 'bolus') summary = { ...summary, lastBolus: record.data };
    else if (record.type !== 'glucose') return;
    else if (observedMs < Date.parse(summary.glucoseObservedAt ?? '')) return;
    else summary = { ...summary, latestGlucose: record.data, glucoseObservedAt: toIso(observedMs) };
    patients = { kind: 'patients', patients: [summary] };
  }

  function accept(sent: SyncRecord, skewMs: number): void {
    const held = records.get(sent.id);
    if (held && !isServersOwn(held) && !supersedes(sent, held)) return;
    const { seenBy = [], receivedBy } = alarms.get(sent.id)?.data ?? {};
    store(sent.type === 'alarm' ? { ...sent, data: { ...sent.data, seenBy, receivedBy } } : sent);
    const observedMs = Math.min(recordMs(sent) - skewMs, clock.wallMs());
    updateSummary(sent, observedMs);
    watchdog.follow(sent, observedMs);
  }

  function addTo(list: 'seenBy' | 'receivedBy', alarmId: string, user: User): AlarmRecord {
    const held = alarms.get(alarmId);
    if (!held) throw new Error(`The server holds no alarm ${alarmId}`);
    if (user.role === 'patient' || held.data[list]?.includes(user.id)) return held;
    const next = { ...held, data: { ...held.data, [list]: [...(held.data[list] ?? []), user.id] } };
    store(next);
    return next;
  }

  function settingsOf({ id, glucoseUnit }: User): SettingsBody {
    return settings.get(id) ?? { glucoseUnit, updatedAt: '2027-01-01T00:00:00.000Z' };
  }

  return {
    clock,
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
    push(sent, phoneMs = clock.wallMs()) {
      for (const record of sent) accept(record, phoneMs - clock.wallMs());
      return { accepted: sent.map(({ id }) => id), rejected: [] };
    },
    pull: (since) => ({
      records: changes.slice(Number(since)).filter((record) => records.get(record.id) === record),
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
      return { records: page, cursor: String(end), more: end < matching.length };
    },
    settingsOf,
    saveSettings(user, sent) {
      settings.set(user.id, mergeSettings(sent, settingsOf(user)));
      versions[user.role] = { ...versions[user.role], settings: JSON.stringify(settingsOf(user)) };
      announce();
      return settingsOf(user);
    },
    shares: () => [SHARE],
    overviewFor: ({ role }) => (role === 'patient' ? SHARES : patients),
    versionFor: ({ role }) => versions[role],
    hear: ({ role }) => void (role === 'patient' && watchdog.hear()),
    alarmsFor: ({ role }) =>
      [...alarms.values()].filter((alarm) => role === 'caregiver' || !isServersOwn(alarm)),
    markReceived: ({ id }, user) => addTo('receivedBy', id, user),
    markSeen: (id, user) => ({ ...addTo('seenBy', id, user).data, id, userId: PATIENT.id }),
  };
}
