import * as z from 'zod';
import type { Settings } from '../../data/settings';
import { attempt, NOT_SAVED, type RecordStore } from '../../data/store';
import type { Sync } from '../../data/sync';
import {
  basalProgramSchema,
  dateIso,
  DONE,
  newId,
  refuse,
  type Clock,
  type FormOutcome,
  type Outcome,
  type Random,
  type TherapyChange,
} from '../../model';
import {
  isSameProgram,
  refusal,
  type ProgramContents,
  type PumpCore,
  type RunningProgram,
} from '../pump';
import { readProgramForm, type ProgramField, type ProgramForm } from './program-form';

export interface ProgramsOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  sync: Pick<Sync, 'state'>;
  pump: PumpCore;
}

/** On a refusal: the command did leave the phone, and the pump's state tells how it ends. */
interface Sent {
  sent?: boolean;
}

export type BasalOutcome = Outcome & Sent;

export interface ListedProgram extends ProgramContents {
  id: string;
  active: boolean;
  /** It runs on a patch that another phone controls, so this phone cannot edit it (B3). */
  elsewhere?: true;
  /** What was saved on this phone, and then overtaken by another phone's version. */
  lostEdit?: ProgramContents;
}

export interface Programs {
  /** By name. `active` is true of the one that the account's patch runs. */
  programs(): ListedProgram[];
  /** The program that the form describes, or what is wrong with it. Saves nothing. */
  checkProgram(form: ProgramForm, id?: string): FormOutcome<ProgramContents, ProgramField>;
  /** Gives the program's id. An edit of the running program stands only once the patch takes it. */
  saveProgram(form: ProgramForm, id?: string): Promise<FormOutcome<string, ProgramField> & Sent>;
  deleteProgram(id: string): Outcome;
  dismissLostEdit(id: string): void;
  activate(id: string): Promise<BasalOutcome>;
}

const editsSchema = z.record(z.string(), basalProgramSchema.omit({ active: true }).optional());

const RUNS_ELSEWHERE = 'This program is running. Edit it on the phone that controls the patch.';

/** The account's programs, and which of them runs (B3). `send` puts one on the patch. */
export function createPrograms(
  options: ProgramsOptions,
  send: (program: RunningProgram) => Promise<BasalOutcome>,
): Programs {
  const { clock, random, records, settings, sync, pump } = options;
  // An edit can be overtaken by another phone that starts or changes the program before hearing of
  // it. So each edit is remembered until the patch runs it, and one that was overtaken is told (B3).
  const editsSlot = records.slot('basal.edits', editsSchema);
  const edits = new Map(Object.entries(editsSlot.read() ?? {}));

  function noteEdit(programId: string, edit: ProgramContents | undefined): void {
    edits.set(programId, edit);
    editsSlot.tryWrite(Object.fromEntries(edits));
  }

  records.subscribe((changes) => {
    for (const { record } of changes) {
      if (record.type !== 'basalProgram' || !record.data.active) continue;
      const edit = edits.get(record.id);
      if (edit && isSameProgram(edit, record.data)) noteEdit(record.id, undefined);
    }
  });

  /** For History. What changes on the patch is logged by the pump. */
  function logChange(
    kind: TherapyChange['kind'],
    { programId, name, segments }: RunningProgram,
  ): void {
    const change = { kind, changedAt: dateIso(clock), programId, program: { name, segments } };
    attempt(() => records.put('therapyChange', newId(random), change));
  }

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
    for (const program of listed) {
      const edit = edits.get(program.id);
      program.lostEdit = edit && !isSameProgram(edit, program) ? edit : undefined;
    }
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

  const checkProgram: Programs['checkProgram'] = (form, id) => {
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
    if (existing) noteEdit(programId, program);
    logChange(existing ? 'programEdited' : 'programCreated', { programId, ...program });
    return DONE;
  }

  return {
    programs,
    checkProgram,
    dismissLostEdit: (id) => noteEdit(id, undefined),

    async activate(id) {
      const program = find(id);
      if (!program) return refuse('That program no longer exists.');
      return send({ programId: id, name: program.name, segments: program.segments });
    },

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
      if (program) logChange('programDeleted', { programId: id, ...program });
      return DONE;
    },
  };
}
