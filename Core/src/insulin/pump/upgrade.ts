import * as z from 'zod';
import { bolusSchema, bolusStatus, dateMs, DAY_MS } from '../../model';
import { startAge } from './dose-age';
import { bolusDose } from './doses';
import type { DoseAge } from './saved-state';
import type { PumpOptions } from './types';

// The pump's state as earlier releases stored it. What cannot be read is passed on in a form that
// fails today's schema, and so counts as damage.

export type Fields = Record<string, unknown>;

const ageSchema = z.object({
  ms: z.number(),
  wallAtMs: z.number().optional(),
  confirmedMs: z.number().default(0),
  origins: z.record(z.string(), z.number()),
  uncoveredMs: z.record(z.string(), z.number()).default({}),
});

/** 0.1.0 kept all phones' boluses in one list, and a bolus's command among the basal commands. */
function fromVersion1(old: Fields): Fields {
  const bolus = z.looseObject({ id: z.string(), bolus: bolusSchema, age: ageSchema });
  const boluses = z.array(bolus.nullable().catch(null)).safeParse(old.boluses).data;
  const isOwn = (id: string): boolean => id.startsWith(String(old.phoneTag));
  const patch = Object(old.patch) as Fields;
  const commands = z.array(z.looseObject({})).safeParse(patch.commands).data;
  const haltedAtMs = patch.condition === 'ok' ? undefined : patch.lastHeardAtMs;
  return {
    ...old,
    version: 2,
    patch: old.patch && {
      ...patch,
      program: patch.program && { ...patch.program, commandId: patch.lastCommandId },
      commands: commands
        ?.filter(({ kind }) => kind !== 'bolus')
        .map((command) => ({ ...command, status: 'unconfirmed' })),
    },
    boluses: boluses?.flatMap((entry) => {
      if (!entry || !isOwn(entry.id)) return entry ? [] : null;
      const age = { ...entry.age, wallAtMs: bolusDose(entry.bolus).endedAtMs };
      return { ...entry, details: entry.bolus, status: bolusStatus(entry.bolus), age };
    }),
    otherDoses: boluses?.flatMap((entry) => {
      if (!entry || isOwn(entry.id)) return [];
      const age = entry.age.ms < 0 ? { ms: 0, origins: {} } : entry.age;
      return { id: entry.id, ...bolusDose(entry.bolus), age };
    }),
    historyIncomplete: old.doubt,
    basalStoppedAtMs: patch.program ? haltedAtMs : patch.pairedAtMs,
    unsavedRecords: old.drafts,
  };
}

/** 0.2.0 had dates in place of stamps. A dose starts from the age that it had proved (T2). */
function fromVersion2(old: Fields, { ages, clock }: PumpOptions): Fields {
  const patch = Object(old.patch) as Fields;
  const deviceId = String(patch.deviceId);

  function withAge(entry: unknown): unknown {
    const { data } = ageSchema.safeParse((Object(entry) as Fields).age);
    if (!data) return entry;
    const { ms, wallAtMs = dateMs(clock, ms), confirmedMs, origins, uncoveredMs } = data;
    const { runsMs } = startAge(ages, ms);
    const stamp = ages.stampByDate(wallAtMs - runsMs, ms + runsMs);
    const age: DoseAge = { stamp, runsMs, confirmedMs };
    const endMs = origins[deviceId];
    if (endMs !== undefined) {
      age.onPatch = { latestMs: endMs - runsMs, unsureMs: uncoveredMs[deviceId] ?? 0 };
    }
    return { ...(entry as Fields), age };
  }

  const withAges = (list: unknown): unknown => (Array.isArray(list) ? list.map(withAge) : list);
  const { basalStoppedAtMs: sinceMs, tempBasalNotCarried: notCarried } = old;
  const endsAtMs = Number((Object(notCarried) as Fields).endsAtMs);
  return {
    ...old,
    version: 3,
    patch: old.patch && {
      ...patch,
      heard: ages.stampByDate(Number(patch.lastHeardAtMs)),
      heardMs: Number(patch.lastHeardAtMs) - Number(patch.zeroAtMs),
    },
    boluses: withAges(old.boluses),
    otherDoses: withAges(old.otherDoses),
    historyIncomplete: withAge(old.historyIncomplete),
    basalStopped: sinceMs && { sinceMs, since: ages.stampByDate(Number(sinceMs)) },
    tempBasalNotCarried: notCarried && {
      ...notCarried,
      end: { from: ages.stampByDate(endsAtMs - DAY_MS), lengthMs: DAY_MS },
    },
  };
}

export function upgradeState(stored: Fields, options: PumpOptions): Fields {
  const second = stored.version === 1 ? fromVersion1(stored) : stored;
  return second.version === 2 ? fromVersion2(second, options) : second;
}
