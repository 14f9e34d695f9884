import { scaledUph } from '../formula/basal-schedule';
import { NO_TEMP_BASAL, type PatchEvent } from '../../devices/patch';
import { isSimulatedSerial, MINUTE_MS, toIso, toUnits, type TempBasal } from '../../model';
import type { PumpContext } from './context';
import { draft, recordIdOf, type BoundPatch, type Journal, type Program } from './journal';

// What ran as basal, from the patch's events to the journal and its records.

type EventOf<K> = Extract<PatchEvent, { kind: K }>;

export function simulatedMark(patch: BoundPatch): true | undefined {
  return isSimulatedSerial(patch.serial) || undefined;
}

/** Marks the program that the patch runs as the one active program, or none. */
export function setProgram(context: PumpContext, patch: BoundPatch, program?: Program): void {
  const { journal, records } = context;
  const stored = records.all('basalProgram').map(({ id, data }) => ({ id, data }));
  const drafted = journal.drafts.filter((record) => record.type === 'basalProgram');
  for (const { id, data } of [...stored, ...drafted]) {
    if (data.active) draft(journal, { type: 'basalProgram', id, data: { ...data, active: false } });
  }
  patch.program = program;
  if (!program) return;
  const { programId: id, name, segments } = program;
  draft(journal, { type: 'basalProgram', id, data: { name, segments, active: true } });
}

function draftTemp(
  journal: Journal,
  patch: BoundPatch,
  ending: Pick<TempBasal, 'state' | 'endedAt'>,
): void {
  if (!patch.temp) return;
  const { commandId, percent, durationMin, startedAt } = patch.temp;
  draft(journal, {
    type: 'tempBasal',
    id: `${recordIdOf(patch, commandId)}t`,
    data: { percent, durationMin, startedAt, ...ending, simulated: simulatedMark(patch) },
  });
}

export function startTemp(
  journal: Journal,
  patch: BoundPatch,
  event: EventOf<'tempStarted'>,
): void {
  const { id: commandId, atMs, percent, durationMin } = event;
  const startedAt = toIso(patch.zeroAtMs + atMs);
  patch.temp = {
    commandId,
    percent,
    durationMin,
    startedAt,
    endsMs: atMs + durationMin * MINUTE_MS,
  };
  draftTemp(journal, patch, { state: 'running' });
}

export function endTemp(journal: Journal, patch: BoundPatch, atMs: number): void {
  if (!patch.temp) return;
  const { endsMs } = patch.temp;
  draftTemp(journal, patch, {
    state: atMs >= endsMs ? 'completed' : 'cancelled',
    endedAt: toIso(patch.zeroAtMs + Math.min(atMs, endsMs)),
  });
  patch.temp = undefined;
}

export function logSpan(journal: Journal, patch: BoundPatch, event: EventOf<'basalSpan'>): void {
  const percent = event.percent === NO_TEMP_BASAL ? undefined : event.percent;
  draft(journal, {
    type: 'basalSpan',
    id: `${patch.deviceId}:s${patch.eventsRead}`,
    data: {
      startedAt: toIso(patch.zeroAtMs + event.startedMs),
      endedAt: toIso(patch.zeroAtMs + event.atMs),
      rateUph: scaledUph(event.pulsesPerHour, percent ?? 100),
      deliveredU: toUnits(event.pulses),
      percent,
      simulated: simulatedMark(patch),
    },
  });
}
