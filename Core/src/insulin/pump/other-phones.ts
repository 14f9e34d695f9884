import { actionTimeMs } from '../formula/suggest';
import { DAY_MS, HOUR_MS, LIMITS, toIso, type Bolus } from '../../model';
import type { Stored } from '../../data/store';
import type { PumpContext } from './context';
import { longestBolusMs } from './deadlines';
import { isOwn, type Journal } from './journal';

// Patches and boluses that came by sync. They count as insulin, but command and block nothing.

const LONGEST_ACTION_MS = LIMITS.actionHours.max * HOUR_MS;

export function startDoubt({ journal, ages }: PumpContext, unlessNeverPaired = false): void {
  journal.doubt = { age: ages.start(0), actionHours: 0, unlessNeverPaired };
}

/** Like a bolus, a doubt lasts for the longest action time that has been set during it. */
export function prolongDoubt({ doubt }: Journal, actionHours: number): void {
  if (doubt) doubt.actionHours = Math.max(doubt.actionHours, actionHours);
}

function otherPatches({ journal, records }: PumpContext): Stored<'device'>[] {
  return records
    .all('device')
    .filter(({ id, data }) => data.kind === 'patch' && !isOwn(journal, id));
}

/** The account's newest patch, if another phone holds it and it has not been replaced from here. */
export function patchElsewhere(context: PumpContext): Stored<'device'> | undefined {
  const [newest] = otherPatches(context).sort(
    (a, b) => Date.parse(b.data.pairedAt) - Date.parse(a.data.pairedAt),
  );
  const live = newest && newest.data.state !== 'removed';
  return live && !context.journal.otherPatches[newest.id] ? newest : undefined;
}

export function replaceOtherPatches(context: PumpContext): void {
  for (const { id } of otherPatches(context)) context.journal.otherPatches[id] = true;
}

/** True while recent boluses may be missing from this phone. */
export function isInDoubt(context: PumpContext, actionHours: number): boolean {
  const { doubt } = context.journal;
  if (patchElsewhere(context)) return true;
  if (!doubt || doubt.age.ms >= actionTimeMs(doubt, actionHours)) return false;
  return !doubt.unlessNeverPaired || otherPatches(context).length > 0;
}

/** The other phone may never tell how it ended, so an open bolus is taken at its worst. */
function asFinished(bolus: Bolus): Bolus & { finishedAt: string } {
  const latest = toIso(Date.parse(bolus.createdAt) + longestBolusMs(bolus.requestedU));
  const finishedAt = bolus.finishedAt ?? latest;
  if (bolus.state === 'pending') return { ...bolus, finishedAt, unconfirmed: true };
  if (bolus.state !== 'delivering') return { ...bolus, finishedAt };
  return { ...bolus, finishedAt, state: 'completed', deliveredU: bolus.requestedU };
}

/** Takes in a record if it is another phone's and matters now. `nowMs` is the best time known. */
export function notice(context: PumpContext, record: Stored, nowMs: number): boolean {
  const { journal, ages } = context;
  if (isOwn(journal, record.id)) return false;

  if (record.type === 'device' && record.data.kind === 'patch') {
    const { state, removedAt = record.updatedAt } = record.data;
    const longGone = state === 'removed' && nowMs - Date.parse(removedAt) > LONGEST_ACTION_MS;
    if (longGone || record.id in journal.otherPatches) return false;
    const pairedAtMs = Date.parse(record.data.pairedAt);
    journal.otherPatches[record.id] = pairedAtMs < (journal.patch?.pairedAtMs ?? -Infinity);
    startDoubt(context);
    return true;
  }

  if (record.type !== 'bolus') return false;
  const bolus = asFinished(record.data);
  const known = journal.boluses.find(({ id }) => id === record.id);
  const ageMs = nowMs - Date.parse(bolus.finishedAt);
  if (known) known.bolus = bolus;
  else if (ageMs >= LONGEST_ACTION_MS) return false;
  else journal.boluses.push({ id: record.id, bolus, age: ages.start(ageMs), dismissed: true });
  return true;
}

/** At start-up: the app may have died between storing a record and noticing it. */
export function noticeStored(context: PumpContext): void {
  const nowMs = context.clock.wallMs();
  const boluses = context.records.between(['bolus'], nowMs - DAY_MS, nowMs + DAY_MS);
  for (const record of [...otherPatches(context), ...boluses]) notice(context, record, nowMs);
}
