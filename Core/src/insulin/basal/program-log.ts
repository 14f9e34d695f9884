import * as z from 'zod';
import { attempt, type RecordStore } from '../../data/store';
import {
  basalProgramSchema,
  dateIso,
  isSimulatedSerial,
  newId,
  type Clock,
  type Random,
  type TherapyChange,
} from '../../model';
import type { PumpCore } from '../pump';
import type { ProgramContents } from './types';

type Kind = Exclude<TherapyChange['kind'], 'settings'>;

/** The program that a patch of this phone was last seen to run. */
const lastRunSchema = basalProgramSchema
  .omit({ active: true })
  .extend({ programId: z.string(), deviceId: z.string() });
type LastRun = z.infer<typeof lastRunSchema>;

export function isSameProgram(one: ProgramContents, other: ProgramContents): boolean {
  return (
    one.name === other.name &&
    one.segments.length === other.segments.length &&
    one.segments.every(({ startMinute, rateUph }, index) => {
      const segment = other.segments[index];
      return segment?.startMinute === startMinute && segment.rateUph === rateUph;
    })
  );
}

type LogChange = (kind: Kind, programId: string, program: ProgramContents) => void;

interface Options {
  clock: Clock;
  random: Random;
  records: RecordStore;
  pump: Pick<PumpCore, 'state'>;
}

/**
 * Keeps each change of a program as an event for History. Changes on the patch are taken from the
 * pump's state, so one that the patch confirms late, or after a restart, is logged as well.
 */
export function openProgramLog({ clock, random, records, pump }: Options): LogChange {
  const slot = records.slot('basal.lastRun', lastRunSchema);

  function add(kind: Kind, programId: string, program: ProgramContents, simulated?: true): boolean {
    const change = {
      kind,
      changedAt: dateIso(clock),
      programId,
      program: { name: program.name, segments: program.segments },
      simulated,
    };
    return attempt(() => records.put('therapyChange', newId(random), change));
  }

  function runningNow(): LastRun | undefined {
    const { patch, program } = pump.state.getState();
    if (!patch || !program) return undefined;
    const { programId, name, segments } = program;
    return { programId, name, segments, deviceId: patch.deviceId };
  }

  function logPatchChange(): void {
    const [before, now] = [lastRun, runningNow()];
    if (!now) return;
    const continues = before?.deviceId === now.deviceId && before.programId === now.programId;
    if (continues && isSameProgram(before, now)) return;
    // Set first, since storing a record can make the pump publish again.
    lastRun = now;
    const simulated = isSimulatedSerial(pump.state.getState().patch?.serial ?? '') || undefined;
    const kind = continues ? 'programEdited' : 'programActivated';
    if (add(kind, now.programId, now, simulated)) slot.tryWrite(now);
    else lastRun = before;
  }

  const stored = slot.read();
  // A program that was already running before any was logged started at an unknown time.
  let lastRun = stored ?? runningNow();
  if (lastRun && !stored) slot.tryWrite(lastRun);
  logPatchChange();
  pump.state.subscribe(logPatchChange);

  return add;
}
