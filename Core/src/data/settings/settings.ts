import { createStore } from 'zustand/vanilla';
import {
  dateIso,
  dateMs,
  DONE,
  fieldChangedMs,
  formatUnits,
  mergeSettings,
  refuse,
  settingsFrom,
  therapySettingsSchema,
  toIso,
  type Clock,
  type GlucoseUnit,
  type SettingsBody,
  type TherapySettings,
  type User,
} from '../../model';
import { attempt, isSame, NOT_SAVED, type RecordStore } from '../store';
import type { Unlock } from '../unlock';
import { storedSettingsSchema, type StoredSettings } from './stored-settings';
import { describeChanges, parseTherapy, showTherapy } from './therapy-form';
import type { Settings, SettingsState, TherapyForm, TherapyOutcome } from './types';

interface SettingsOptions {
  user: User;
  clock: Clock;
  records: RecordStore;
  unlock?: Unlock;
  /** The highest rate that this phone's patch delivers, by its program or a temp basal. */
  highestRateInForceUph?: () => number;
  /** The same by the dosing phone's status. It may be out of date, so it undoes nobody's change. */
  publishedRateUph?: () => number;
}

const KEPT_ANNOUNCEMENTS = 20;

const notSaved = (form: string): TherapyOutcome => ({ ok: false, errors: { form } });

/** The fields of `now` that differ from `was`. */
function changesIn<T extends object>(now: T, was: T | undefined): Partial<T> {
  const fields = Object.entries(now).filter(
    ([key, value]) => !isSame(was?.[key as keyof T], value),
  );
  return Object.fromEntries(fields) as Partial<T>;
}

function stateOf({ settings, changedElsewhere }: StoredSettings): SettingsState {
  const therapy = therapySettingsSchema.safeParse(settings).data;
  return { glucoseUnit: settings.glucoseUnit, therapy, changedElsewhere };
}

/** An edit is dated after the value that it replaces, so that it stands even if the clock is behind. */
function edited(settings: SettingsBody, edit: Partial<SettingsBody>, nowMs: number): SettingsBody {
  return settingsFrom((field) => {
    const value = edit[field] ?? settings[field];
    const heldMs = fieldChangedMs(settings, field);
    return [value, isSame(value, settings[field]) ? heldMs : Math.max(nowMs, heldMs + 1)];
  });
}

function describeArrival(before: StoredSettings, after: StoredSettings): string[] {
  const [was, { therapy, glucoseUnit }] = [stateOf(before), stateOf(after)];
  const lines = was.therapy && therapy ? describeChanges(was.therapy, therapy, glucoseUnit) : [];
  if (before.known && !was.therapy && therapy) {
    lines.push('Therapy settings were entered. Check them in Settings.');
  }
  if (was.glucoseUnit !== glucoseUnit) {
    lines.push(`Glucose unit changed from ${was.glucoseUnit} to ${glucoseUnit}.`);
  }
  return lines;
}

export function createSettings(options: SettingsOptions): Settings {
  const { user, clock, records, unlock, highestRateInForceUph, publishedRateUph } = options;
  const slot = records.slot('settings', storedSettingsSchema);
  let stored = slot.read() ?? {
    settings: { glucoseUnit: user.glucoseUnit, updatedAt: toIso(0) },
    known: false,
    unsent: false,
    changedElsewhere: [],
  };
  const state = createStore(() => stateOf(stored));

  function publish(next: StoredSettings): void {
    stored = next;
    state.setState(stateOf(next));
  }

  function save(edit: Partial<SettingsBody>): boolean {
    if (isSame({ ...stored.settings, ...edit }, stored.settings)) return true;
    const settings = edited(stored.settings, edit, dateMs(clock));
    const next = { ...stored, settings, known: true, unsent: true };
    if (!slot.tryWrite(next)) return false;
    publish(next);
    return true;
  }

  function maxBasalProblem(maxBasal: number | undefined, elsewhereUph = 0): string | undefined {
    if (maxBasal === undefined || maxBasal === stored.settings.maxBasal) return undefined;
    const inForceUph = Math.max(highestRateInForceUph?.() ?? 0, elsewhereUph);
    if (maxBasal >= inForceUph) return undefined;
    return `A basal rate of ${formatUnits(inForceUph)} U/h is in force. Lower that first.`;
  }

  function checkTherapy(typed: Partial<TherapyForm>, unit: GlucoseUnit): TherapyOutcome {
    const { therapy } = state.getState();
    const parsed = parseTherapy({ ...showTherapy(therapy, unit), ...typed }, therapy, unit);
    const maxBasal = parsed.ok && maxBasalProblem(parsed.value.maxBasal, publishedRateUph?.());
    return maxBasal ? { ok: false, errors: { maxBasal } } : parsed;
  }

  /** For History. The settings stand even if this record cannot be saved. */
  function recordChange(was: Partial<TherapySettings>, now: Partial<TherapySettings>): void {
    const after = changesIn(now, was);
    const changed = Object.keys(after) as (keyof TherapySettings)[];
    if (changed.length === 0) return;
    const savedMs = Math.max(...changed.map((field) => fieldChangedMs(stored.settings, field)));
    const id = `settings:${savedMs}:${changed[0]}`;
    const data = { changedAt: dateIso(clock), before: changesIn(was, now), after };
    attempt(() => records.put('therapyChange', id, { kind: 'settings', ...data }));
  }

  function saveChecked(checked: TherapyOutcome): TherapyOutcome {
    if (!checked.ok) return checked;
    const was = state.getState().therapy;
    if (!save(checked.value)) return notSaved(NOT_SAVED);
    const noStretches = checked.value.carbRatioByTime && { carbRatioByTime: [] };
    recordChange(was ? { ...noStretches, ...was } : {}, checked.value);
    return checked;
  }

  function merge(standing: SettingsBody, sent?: SettingsBody): void {
    // The server dates a field from a clock that is ahead anew, so its answer outranks what it answers.
    const own = settingsFrom((field) => {
      const heldMs = fieldChangedMs(stored.settings, field);
      return [stored.settings[field], sent && fieldChangedMs(sent, field) === heldMs ? 0 : heldMs];
    });
    let settings = mergeSettings(standing, own);
    const tooLow = maxBasalProblem(settings.maxBasal);
    if (tooLow) settings = edited(settings, { maxBasal: stored.settings.maxBasal }, 0);
    const unsent = !isSame(settings, mergeSettings(standing, standing));
    const next = { ...stored, settings, known: true, unsent };
    const lines = [...stored.changedElsewhere, ...describeArrival(stored, next)];
    const kept = `A lower maximum basal was set elsewhere, and not taken. ${tooLow}`;
    if (tooLow && !lines.includes(kept)) lines.push(kept);
    next.changedElsewhere = lines.slice(-KEPT_ANNOUNCEMENTS);
    if (isSame(next, stored)) return;
    slot.write(next);
    publish(next);
    // History must not end on a maximum that never held.
    if (tooLow) recordChange({ maxBasal: standing.maxBasal }, { maxBasal: settings.maxBasal });
  }

  return {
    state,
    therapyForm: () => showTherapy(state.getState().therapy, stored.settings.glucoseUnit),
    saveTherapy: (form, opened) =>
      unlock?.state.getState().enabled
        ? notSaved('Unlock the phone to change therapy settings.')
        : saveChecked(checkTherapy(changesIn(form, opened), stored.settings.glucoseUnit)),
    async unlockAndSaveTherapy(form, opened) {
      const { glucoseUnit: typedIn } = stored.settings;
      const check = (): TherapyOutcome => checkTherapy(changesIn(form, opened), typedIn);
      const checked = check();
      if (!checked.ok || isSame(checked.value, state.getState().therapy)) return checked;
      const unlocked = (await unlock?.ask('Change therapy settings')) ?? DONE;
      // Checked again, since another phone's change may have arrived while the lock was showing.
      return unlocked.ok ? saveChecked(check()) : notSaved(unlocked.message);
    },
    setGlucoseUnit: (glucoseUnit) => (save({ glucoseUnit }) ? DONE : refuse(NOT_SAVED)),
    dismissChange() {
      publish({ ...stored, changedElsewhere: [] });
      slot.tryWrite(stored);
    },
    unsent: () => (stored.unsent ? stored.settings : undefined),
    merge,
  };
}
