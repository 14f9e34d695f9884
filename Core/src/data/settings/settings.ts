import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  DONE,
  formatUnits,
  glucoseUnitSchema,
  refuse,
  therapySettingsSchema,
  timeSchema,
  type Clock,
  type SettingsBody,
  type User,
} from '../../model';
import { attempt, isSame, NOT_SAVED, timeAfter, type RecordStore } from '../store';
import { describeChanges, parseTherapy, showTherapy } from './therapy-form';
import type { Settings, SettingsState } from './types';

interface SettingsOptions {
  user: User;
  clock: Clock;
  records: RecordStore;
  /** The highest rate that the active program or a running temp basal delivers. */
  highestRateInForceUph?: () => number;
}

const savedSchema = z.object({
  glucoseUnit: glucoseUnitSchema,
  therapy: therapySettingsSchema.optional(),
  /** Absent until settings were first entered here or fetched. */
  updatedAt: timeSchema.optional(),
  /** The parts edited here that the server has not answered yet. */
  unsent: z.array(z.enum(['glucoseUnit', 'therapy'])),
  changedElsewhere: z.array(z.string()),
});
type Saved = z.infer<typeof savedSchema>;

const KEPT_ANNOUNCEMENTS = 20;

function stateOf({ glucoseUnit, therapy, changedElsewhere }: Saved): SettingsState {
  return { glucoseUnit, therapy, changedElsewhere };
}

function announce(before: Saved, { therapy, glucoseUnit }: Saved): string[] {
  const lines =
    before.therapy && therapy ? describeChanges(before.therapy, therapy, glucoseUnit) : [];
  if (before.updatedAt !== undefined && !before.therapy && therapy) {
    lines.push('Therapy settings were entered. Check them in Settings.');
  }
  if (before.glucoseUnit !== glucoseUnit) {
    lines.push(`Glucose unit changed from ${before.glucoseUnit} to ${glucoseUnit}.`);
  }
  return [...before.changedElsewhere, ...lines].slice(-KEPT_ANNOUNCEMENTS);
}

export function createSettings(options: SettingsOptions): Settings {
  const { user, clock, records, highestRateInForceUph } = options;
  const slot = records.slot('settings', savedSchema);
  let saved = slot.read() ?? { glucoseUnit: user.glucoseUnit, unsent: [], changedElsewhere: [] };
  const state = createStore(() => stateOf(saved));

  function show(next: Saved): void {
    saved = next;
    state.setState(stateOf(next));
  }

  function edit<Part extends Saved['unsent'][number]>(part: Part, value: Saved[Part]): boolean {
    if (isSame(saved[part], value)) return true;
    const updatedAt = timeAfter(saved.updatedAt, clock.wallMs());
    const unsent = [...new Set([...saved.unsent, part])];
    const next = { ...saved, [part]: value, updatedAt, unsent };
    if (!attempt(() => slot.write(next))) return false;
    show(next);
    return true;
  }

  function maxBasalProblem(maxBasal: number): string | undefined {
    if (maxBasal === saved.therapy?.maxBasal) return undefined;
    const inForceUph = highestRateInForceUph?.() ?? 0;
    if (maxBasal >= inForceUph) return undefined;
    return `A basal rate of ${formatUnits(inForceUph)} U/h is in force. Lower that first.`;
  }

  function merge(standing: SettingsBody): void {
    const theirs = {
      glucoseUnit: standing.glucoseUnit,
      therapy: therapySettingsSchema.safeParse(standing).data,
    };
    const isLaterHere = Date.parse(saved.updatedAt ?? '') > Date.parse(standing.updatedAt);
    const serverLostThem = isLaterHere && saved.unsent.length === 0;
    // Each part stands by itself, so that switching units on a phone that was offline cannot bring
    // back its old carb ratio. Therapy settings are never given up for none.
    const keeps = (part: 'glucoseUnit' | 'therapy'): boolean =>
      theirs[part] === undefined ||
      (isLaterHere && (serverLostThem || saved.unsent.includes(part)));
    const next: Saved = {
      ...saved,
      glucoseUnit: keeps('glucoseUnit') ? saved.glucoseUnit : theirs.glucoseUnit,
      therapy: keeps('therapy') ? saved.therapy : theirs.therapy,
    };
    const lowered = next.therapy;
    const tooLow = lowered && maxBasalProblem(lowered.maxBasal);
    if (tooLow && saved.therapy) next.therapy = { ...lowered, maxBasal: saved.therapy.maxBasal };
    next.unsent = (['glucoseUnit', 'therapy'] as const).filter(
      (part) => !isSame(next[part], theirs[part]),
    );
    if (next.unsent.length === 0) next.updatedAt = standing.updatedAt;
    else if (!isLaterHere) next.updatedAt = timeAfter(standing.updatedAt, 0);
    next.changedElsewhere = announce(saved, next);
    const kept = `A lower maximum basal was set elsewhere, and not taken. ${tooLow}`;
    if (tooLow && !next.changedElsewhere.includes(kept)) next.changedElsewhere.push(kept);
    if (isSame(next, saved)) return;
    slot.write(next);
    show(next);
  }

  return {
    state,
    therapyForm: () => showTherapy(saved.therapy, saved.glucoseUnit),
    saveTherapy(form) {
      const parsed = parseTherapy(form, saved.therapy, saved.glucoseUnit);
      if (!parsed.ok) return parsed;
      const maxBasal = maxBasalProblem(parsed.value.maxBasal);
      if (maxBasal) return { ok: false, errors: { maxBasal } };
      return edit('therapy', parsed.value) ? parsed : { ok: false, errors: { form: NOT_SAVED } };
    },
    setGlucoseUnit: (unit) => (edit('glucoseUnit', unit) ? DONE : refuse(NOT_SAVED)),
    dismissChange() {
      show({ ...saved, changedElsewhere: [] });
      attempt(() => slot.write(saved));
    },
    unsent() {
      const { therapy, glucoseUnit, updatedAt, unsent } = saved;
      return unsent.length > 0 && updatedAt ? { ...therapy, glucoseUnit, updatedAt } : undefined;
    },
    merge,
  };
}
