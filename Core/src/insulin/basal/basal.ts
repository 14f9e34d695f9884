import { NO_SETTINGS } from '../pump/bolus-checks';
import {
  DAY_MS,
  DONE,
  MINUTE_MS,
  newId,
  refuse,
  type BasalProgram,
  type Clock,
  type Outcome,
  type Random,
} from '../../model';
import type { PumpCore } from '../pump';
import { checkTemp, patchTimeOfDayMs, rateNowUph } from '../pump/basal-checks';
import type { Settings } from '../../data/settings';
import { attempt, NOT_SAVED, type RecordStore } from '../../data/store';
import { readProgramForm } from './program-form';
import { phoneTimeOfDayMs, timeOfDayMs } from '../formula/basal-schedule';
import type { Basal } from './types';

/** Under the smallest step between time zones, and well over any drift. */
const TIME_TOLERANCE_MS = 10 * MINUTE_MS;

const NO_PROGRAM = refuse('No basal program is running.');

export interface BasalOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  pump: PumpCore;
}

export function createBasal({ clock, random, records, settings, pump }: BasalOptions): Basal {
  const maxBasalUph = (): number | undefined => settings.state.getState().therapy?.maxBasal;
  const isRunning = (id: string): boolean => pump.now()?.patch.program?.programId === id;

  /** The patch's own copy stands for the running program, whatever a sync did to its record. */
  function programs(): (BasalProgram & { id: string })[] {
    const listed = records
      .all('basalProgram')
      .filter(({ id }) => !isRunning(id))
      .map(({ id, data }) => ({ ...data, id, active: false }));
    const running = pump.now()?.patch.program;
    if (running) {
      listed.push({
        id: running.programId,
        name: running.name,
        segments: running.segments,
        active: true,
      });
    }
    return listed.sort((a, b) => a.name.localeCompare(b.name));
  }

  function store(id: string, program: Omit<BasalProgram, 'active'>): Outcome {
    return attempt(() => records.put('basalProgram', id, { ...program, active: false }))
      ? DONE
      : refuse(NOT_SAVED);
  }

  return {
    programs,
    startTemp: pump.gate.tempBasal,
    cancelTemp: pump.cancelTemp,
    dismissCommand: pump.dismissBasalOutcome,

    rateNowUph() {
      const now = pump.now();
      return now && rateNowUph(now);
    },

    async saveProgram(form, id = newId(random)) {
      const maxUph = maxBasalUph();
      if (maxUph === undefined) return { ok: false, errors: { form: NO_SETTINGS.message } };
      const read = readProgramForm(form, maxUph);
      if (!read.ok) return read;
      const saved = isRunning(id)
        ? await pump.gate.program({ programId: id, ...read.value })
        : store(id, read.value);
      return saved.ok ? { ok: true, value: id } : { ok: false, errors: { form: saved.message } };
    },

    deleteProgram(id) {
      const onItsWay = pump
        .now()
        ?.patch.commands.some((open) => open.kind === 'program' && open.program.programId === id);
      if (isRunning(id) || onItsWay) return refuse('The active program cannot be deleted.');
      return attempt(() => records.remove('basalProgram', id)) ? DONE : refuse(NOT_SAVED);
    },

    async activate(id) {
      const program = programs().find((candidate) => candidate.id === id);
      if (!program) return refuse('That program no longer exists.');
      return pump.gate.program({ programId: id, name: program.name, segments: program.segments });
    },

    previewTemp(request) {
      const now = pump.now();
      return now ? checkTemp(now, request, maxBasalUph() ?? 0) : NO_PROGRAM;
    },

    patchTimeIfDifferent() {
      const now = pump.now();
      if (!now?.patch.program) return undefined;
      const patchMs = patchTimeOfDayMs(now.patch.program, now.clockMs);
      const aheadMs = timeOfDayMs(patchMs - phoneTimeOfDayMs(clock));
      const differs = Math.min(aheadMs, DAY_MS - aheadMs) > TIME_TOLERANCE_MS;
      return differs ? Math.floor(patchMs / MINUTE_MS) : undefined;
    },

    async adoptPhoneTime() {
      const program = pump.now()?.patch.program;
      return program ? pump.gate.program(program, true) : NO_PROGRAM;
    },
  };
}
