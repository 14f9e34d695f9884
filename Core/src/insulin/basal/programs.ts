import type { Settings } from '../../data/settings';
import { attempt, NOT_SAVED, type RecordStore } from '../../data/store';
import type { Sync } from '../../data/sync';
import { DONE, newId, refuse, type Clock, type Random } from '../../model';
import { refusal, type PumpCore, type RunningProgram } from '../pump';
import { openOwnEdits } from './own-edits';
import { readProgramForm } from './program-form';
import { isSameProgram, openProgramLog } from './program-log';
import type { Basal, BasalOutcome, ListedProgram } from './types';

export interface ProgramsOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  sync: Pick<Sync, 'state'>;
  pump: PumpCore;
}

type Programs = Pick<
  Basal,
  | 'programs'
  | 'checkProgram'
  | 'saveProgram'
  | 'deleteProgram'
  | 'dismissLostEdit'
  | 'activate'
  | 'resumeLastProgram'
>;

const RUNS_ELSEWHERE = 'This program is running. Edit it on the phone that controls the patch.';

/** The account's programs, and which of them runs (B3). `send` puts one on the patch. */
export function createPrograms(
  options: ProgramsOptions,
  send: (program: RunningProgram) => Promise<BasalOutcome>,
): Programs {
  const { random, records, settings, sync, pump } = options;
  const logChange = openProgramLog(options);
  const ownEdits = openOwnEdits(records);

  /** The patch's own copy stands for the running program, whatever a sync did to its record. */
  function programs(): ListedProgram[] {
    const { patch, patchElsewhere, replacedElsewhere, program: running } = pump.state.getState();
    // During a restore a program can arrive before the record of its patch.
    const mayRunElsewhere = Boolean(
      patch ? replacedElsewhere : (patchElsewhere ?? sync.state.getState().restoring),
    );
    const listed = records
      .all('basalProgram')
      .filter(({ id }) => id !== running?.programId)
      .map(({ id, data }): ListedProgram => {
        const program = { ...data, id, active: data.active && mayRunElsewhere };
        return program.active ? { ...program, elsewhere: true } : program;
      });
    if (running) {
      const { programId: id, name, segments } = running;
      listed.push({ id, name, segments, active: true });
    }
    for (const program of listed) program.lostEdit = ownEdits.lost(program.id, program);
    return listed.sort((a, b) => a.name.localeCompare(b.name) || (a.id < b.id ? -1 : 1));
  }

  const find = (id?: string): ListedProgram | undefined =>
    programs().find((program) => program.id === id);

  /** The patch runs it, or has been sent it and has not yet answered. */
  function mayBeRunning(id: string): boolean {
    const unanswered = pump.now()?.patch.commands ?? [];
    return (
      find(id)?.active === true ||
      unanswered.some((command) => command.kind === 'program' && command.program.programId === id)
    );
  }

  const checkProgram: Basal['checkProgram'] = (form, id) => {
    const maxBasalUph = settings.state.getState().therapy?.maxBasal;
    if (maxBasalUph === undefined)
      return { ok: false, errors: { form: refusal('noSettings').message } };
    const existing = find(id);
    if (existing?.elsewhere) return { ok: false, errors: { form: RUNS_ELSEWHERE } };
    // Two phones can each save the same name offline, and that must not block a change of rates.
    const keepsName = existing?.name === form.name.trim();
    const others = keepsName ? [] : programs().filter((program) => program.id !== id);
    return readProgramForm(
      form,
      maxBasalUph,
      others.map(({ name }) => name),
    );
  };

  function store({ programId, ...program }: RunningProgram): BasalOutcome {
    const existing = find(programId);
    if (existing && isSameProgram(existing, program)) return DONE;
    const data = { ...program, active: false };
    if (!attempt(() => records.put('basalProgram', programId, data))) return refuse(NOT_SAVED);
    if (existing) ownEdits.note(programId, program);
    logChange(existing ? 'programEdited' : 'programCreated', programId, program);
    return DONE;
  }

  async function activate(program: ListedProgram | undefined): Promise<BasalOutcome> {
    if (!program) return refuse('That program no longer exists.');
    return send({ programId: program.id, name: program.name, segments: program.segments });
  }

  return {
    programs,
    checkProgram,
    dismissLostEdit: (id) => ownEdits.note(id),
    activate: (id) => activate(find(id)),
    resumeLastProgram: () => activate(find(pump.state.getState().lastProgram?.id)),

    async saveProgram(form, id = newId(random)) {
      const checked = checkProgram(form, id);
      if (!checked.ok) return checked;
      const program = { programId: id, ...checked.value };
      const saved = mayBeRunning(id) ? await send(program) : store(program);
      if (saved.ok) return { ok: true, value: id };
      return { ok: false, errors: { form: saved.message }, sent: saved.sent };
    },

    deleteProgram(id) {
      if (mayBeRunning(id)) return refuse('The active program cannot be deleted.');
      const program = find(id);
      if (!attempt(() => records.remove('basalProgram', id))) return refuse(NOT_SAVED);
      if (program) logChange('programDeleted', id, program);
      return DONE;
    },
  };
}
