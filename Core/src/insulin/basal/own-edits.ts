import * as z from 'zod';
import type { RecordStore } from '../../data/store';
import { basalProgramSchema } from '../../model';
import { isSameProgram } from './program-log';
import type { ProgramContents } from './types';

const editsSchema = z.record(z.string(), basalProgramSchema.omit({ active: true }).optional());

interface OwnEdits {
  /** Without an edit, it forgets the last one. */
  note(programId: string, edit?: ProgramContents): void;
  /** This phone's edit, if another phone's version has taken its place. */
  lost(programId: string, standing: ProgramContents): ProgramContents | undefined;
}

/**
 * An edit can be overtaken by another phone that starts or changes the program before hearing of
 * it. So each edit is remembered until the patch runs it, and one that was overtaken is told (B3).
 */
export function openOwnEdits(records: RecordStore): OwnEdits {
  const slot = records.slot('basal.edits', editsSchema);
  const edits = new Map(Object.entries(slot.read() ?? {}));

  const note: OwnEdits['note'] = (programId, edit) => {
    edits.set(programId, edit);
    slot.tryWrite(Object.fromEntries(edits));
  };

  records.subscribe((changes) => {
    for (const { record } of changes) {
      if (record.type !== 'basalProgram') continue;
      const edit = edits.get(record.id);
      if (edit && record.data.active && isSameProgram(edit, record.data)) note(record.id);
    }
  });

  return {
    note,
    lost(programId, standing) {
      const edit = edits.get(programId);
      return edit && !isSameProgram(edit, standing) ? edit : undefined;
    },
  };
}
