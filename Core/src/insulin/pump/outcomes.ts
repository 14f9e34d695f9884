import { DONE, refuse, toIso, type BolusFailure } from '../../model';
import type { PumpContext } from './context';
import {
  openBolus,
  reviseBolus,
  type BolusEntry,
  type BoundPatch,
  type Journal,
  type OpenCommand,
} from './journal';
import { FAILURE_REASONS, NOT_DELIVERED } from './wording';

// What can become of a command: taken, not taken, overdue, or abandoned with its patch.

export function bolusOf(journal: Journal, commandId: number): BolusEntry | undefined {
  return journal.boluses.find((entry) => entry.commandId === commandId);
}

/** A wall clock that was set back must not end a bolus before it began. */
export function finishTime(entry: BolusEntry, atMs: number): string {
  return toIso(Math.max(atMs, Date.parse(entry.bolus.createdAt)));
}

export function closeBolus(entry: BolusEntry): void {
  entry.commandId = undefined;
  entry.cancel = undefined;
}

function close(patch: BoundPatch, command: OpenCommand): void {
  patch.commands = patch.commands.filter((other) => other !== command);
}

export function taken(context: PumpContext, patch: BoundPatch, command: OpenCommand): void {
  const { journal } = context;
  close(patch, command);
  context.settle(command.id, DONE);
  const entry = bolusOf(journal, command.id);
  if (entry) {
    reviseBolus(journal, entry, {
      state: 'delivering',
      failure: undefined,
      unconfirmed: undefined,
      corrected: command.overdue || undefined,
    });
  } else if (command.kind !== 'bolus' && command.overdue) {
    const message = 'This change was shown as not delivered, but the patch did take it.';
    journal.basalOutcome = { kind: command.kind, state: 'corrected', message };
  }
}

/** Final: nothing was delivered, and nothing can be. */
export function notTaken(
  context: PumpContext,
  patch: BoundPatch,
  command: OpenCommand,
  failure: BolusFailure,
): void {
  const { journal, clock, ages } = context;
  const message = `${FAILURE_REASONS[failure]} Basal is unchanged.`;
  close(patch, command);
  context.settle(command.id, refuse(message));
  // A later temp basal has changed basal, whatever became of this command.
  if (command.kind !== 'bolus' && (patch.temp?.commandId ?? 0) < command.id) {
    journal.basalOutcome = { kind: command.kind, state: 'failed', message };
  }
  const entry = bolusOf(journal, command.id);
  if (!entry) return;
  const cancelled = entry.cancel !== undefined && !command.overdue && failure === 'neverReceived';
  closeBolus(entry);
  entry.age = ages.start(0);
  reviseBolus(journal, entry, {
    state: cancelled ? 'cancelled' : 'failed',
    failure: cancelled ? undefined : failure,
    unconfirmed: undefined,
    finishedAt: finishTime(entry, clock.wallMs()),
  });
}

/** No acknowledgement came. The command stays open, because the patch may have taken it. */
export function overdue(context: PumpContext, command: OpenCommand): void {
  command.overdue = true;
  context.settle(command.id, refuse(`${NOT_DELIVERED}. ${FAILURE_REASONS.noAcknowledgement}`));
  const entry = bolusOf(context.journal, command.id);
  if (!entry) return;
  reviseBolus(context.journal, entry, {
    state: 'failed',
    failure: 'noAcknowledgement',
    unconfirmed: true,
  });
}

/** The patch is gone without a last word. An open bolus stays marked, at its latest possible finish. */
export function abandoned(context: PumpContext, patch: BoundPatch): void {
  const { journal, clock, ages } = context;
  for (const { id } of patch.commands) context.settle(id, refuse(FAILURE_REASONS.patchRemoved));
  const entry = openBolus(journal);
  if (!entry) return;
  ages.tick();
  closeBolus(entry);
  reviseBolus(journal, entry, {
    state: 'failed',
    failure: 'patchRemoved',
    unconfirmed: true,
    finishedAt: finishTime(entry, clock.wallMs() - entry.age.ms),
  });
}
