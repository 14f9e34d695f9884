import type {
  EndedShare,
  GlucoseUnit,
  PatientSummary,
  RecordType,
  Role,
  SettingsBody,
  Share,
  TherapySettings,
} from '@companion/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import type { FeedState, Published } from '../types/feed.types';

/** Compared byte by byte, which is quicker and the same in every locale. */
const key = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

const WHOLE = { mode: 'number' } as const;
const UTC = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

const stamps = {
  createdAt: timestamp(UTC).notNull().defaultNow(),
  updatedAt: timestamp(UTC).notNull().defaultNow(),
};

export const users = pgTable('users', {
  id: key().primaryKey(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  role: text().$type<Role>().notNull(),
  disclaimerAcceptedAt: timestamp(UTC).notNull(),
  pushToken: text(),
  glucoseUnit: text().$type<GlucoseUnit>().notNull(),
  therapy: jsonb().$type<TherapySettings>(),
  settingsAtMs: bigint(WHOLE).notNull().default(0),
  settingsFieldsAt: jsonb().$type<SettingsBody['fieldsUpdatedAt']>(),
  ...stamps,
});

const owner = (): typeof users.id => users.id;

export const credentials = pgTable(
  'credentials',
  {
    id: key().primaryKey(),
    userId: key().notNull().references(owner, CASCADE),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    // better-auth expects these, though they serve only sign-in through other providers.
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: timestamp(UTC),
    refreshTokenExpiresAt: timestamp(UTC),
    scope: text(),
    ...stamps,
  },
  (table) => [index().on(table.userId)],
);

export const signIns = pgTable(
  'sign_ins',
  {
    id: key().primaryKey(),
    userId: key().notNull().references(owner, CASCADE),
    token: key().notNull().unique(),
    expiresAt: timestamp(UTC).notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...stamps,
  },
  (table) => [index().on(table.userId)],
);

const signIn = (): typeof signIns.id => signIns.id;

/** Empty, since nothing here sends e-mail. better-auth does not start without it. */
export const verifications = pgTable('verifications', {
  id: key().primaryKey(),
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: timestamp(UTC).notNull(),
  ...stamps,
});

export const secrets = pgTable('secrets', { name: text().primaryKey(), value: text().notNull() });

/** The layout that rate-limiter-flexible reads and writes. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint(WHOLE),
});

/** One row for each patient. Every write to that patient's records goes through it. */
export const feeds = pgTable(
  'feeds',
  {
    userId: key().primaryKey().references(owner, CASCADE),
    seq: bigint(WHOLE).notNull().default(0),
    state: jsonb().$type<FeedState>().notNull().default({}),
    published: json().$type<Published>(),
    /** When the dosing phone will have been silent for too long. */
    silentAtMs: bigint(WHOLE),
    /** Rises with each write, so that a writer can tell that another came first. */
    version: bigint(WHOLE).notNull().default(0),
    /** Names the latest change to the records. */
    mark: key(),
    /** The size of the records, as JSON. */
    bytes: bigint(WHOLE).notNull().default(0),
    /** When the dosing phone's last sign-in ended and, unless the patient signed out, why. */
    signInEndedAtMs: bigint(WHOLE),
    signInEndedBy: text().$type<NonNullable<PatientSummary['signInEndedBy']>>(),
  },
  (table) => [index().on(table.silentAtMs)],
);

/** The marks that a feed has had. A client with any other one holds changes that were lost. */
export const earlierMarks = pgTable(
  'earlier_marks',
  {
    userId: key().notNull().references(owner, CASCADE),
    mark: key().notNull(),
    replacedAt: timestamp(UTC).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mark] }), index().on(table.replacedAt)],
);

/** Only their ids are kept, so that a phone can learn that its account was deleted (S12). */
export const deletedAccounts = pgTable('deleted_accounts', { userId: key().primaryKey() });

/** Deleted accounts whose records are still being deleted. */
export const removedAccounts = pgTable('removed_accounts', { userId: key().primaryKey() });

export const records = pgTable(
  'records',
  {
    // No foreign key: the feed already proves the owner, and a check per row slows uploads.
    userId: key().notNull(),
    id: key().notNull(),
    type: text().$type<RecordType>().notNull(),
    /** The record's own time. */
    atMs: bigint(WHOLE).notNull(),
    seq: bigint(WHOLE).notNull(),
    firstSeq: bigint(WHOLE).notNull(),
    changedAt: timestamp(UTC).notNull().defaultNow(),
    deleted: boolean().notNull(),
    /** Raised by the watchdog, for caregivers only. */
    byServer: boolean().notNull(),
    /** The whole record as it is sent, so that reads pass it on unparsed. */
    body: json().notNull(),
    /** From when its age counts, on the server's clock, if it has one. */
    sinceMs: bigint(WHOLE),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    // Each has a condition that a search by id lacks. Otherwise, for an account that its statistics
    // do not know, the planner may search through any of them, reading the whole account each time.
    index('records_by_seq')
      .on(table.userId, table.seq)
      .where(sql`seq > 0 and not by_server`),
    index('records_by_time')
      .on(table.userId, table.atMs, table.id)
      .where(sql`not deleted`),
    index('events_by_time')
      .on(table.userId, table.atMs, table.id)
      .where(sql`type not in ('glucose', 'basalSpan')`),
    index('alarms_by_seq')
      .on(table.userId, table.seq)
      .where(sql`type = 'alarm'`),
  ],
);

export const shares = pgTable(
  'shares',
  {
    id: key().primaryKey(),
    patientId: key().notNull().references(owner, CASCADE),
    caregiverId: key().references(owner, CASCADE),
    inviteEmail: text().notNull(),
    code: text().notNull(),
    expiresAt: timestamp(UTC).notNull(),
    state: text().$type<Share['state']>().notNull(),
    /** Alarms first stored after this point of the patient's feed are relayed. */
    startSeq: bigint(WHOLE).notNull().default(0),
    /** So are these earlier ones, which were still active when the share began. */
    carriedAlarmIds: text().array().notNull().default([]),
    createdAt: stamps.createdAt,
    /** When it was accepted or revoked. */
    changedAt: timestamp(UTC),
    pausedUntilMs: bigint(WHOLE),
  },
  (table) => [
    index().on(table.patientId),
    index().on(table.caregiverId),
    index().on(table.inviteEmail),
    index().on(table.pausedUntilMs),
    uniqueIndex('one_invite_per_code')
      .on(table.inviteEmail, table.code)
      .where(sql`state = 'invited'`),
    uniqueIndex('one_share_per_pair')
      .on(table.patientId, table.caregiverId)
      .where(sql`state = 'active'`),
  ],
);

/** Word for a user that the other person ended a share. It is kept until they confirm it. */
export const endedShares = pgTable(
  'ended_shares',
  {
    userId: key().notNull().references(owner, CASCADE),
    otherId: key().notNull(),
    shareId: key().notNull(),
    displayName: text().notNull(),
    reason: text().$type<EndedShare['reason']>().notNull(),
    endedAt: timestamp(UTC).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.otherId] })],
);

/** For each source of alarms, the place in its feed up to which one sign-in is owed nothing. */
export const relayPositions = pgTable(
  'relay_positions',
  {
    signInId: key().notNull().references(signIn, CASCADE),
    source: key().notNull(),
    seq: bigint(WHOLE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.signInId, table.source] })],
);

/** The version of each alarm that one sign-in has confirmed. */
export const receipts = pgTable(
  'receipts',
  {
    signInId: key().notNull().references(signIn, CASCADE),
    /** The share that it came through or, for a patient's own alarm, the patient. */
    source: key().notNull(),
    alarmId: key().notNull(),
    seq: bigint(WHOLE).notNull(),
    createdAt: stamps.createdAt,
  },
  (table) => [primaryKey({ columns: [table.signInId, table.source, table.alarmId] })],
);

/** One row for each open socket or polling sign-in, on any server. */
export const presence = pgTable(
  'presence',
  {
    id: key().primaryKey(),
    signInId: key().notNull().references(signIn, CASCADE),
    until: timestamp(UTC).notNull(),
  },
  (table) => [index().on(table.signInId)],
);
