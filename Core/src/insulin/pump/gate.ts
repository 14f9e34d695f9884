import { slotRates, type TempBasalRequest } from '../formula/basal-schedule';
import { bolusBlock, commandBlock, doseProblem, NO_SETTINGS, patchBlock } from './bolus-checks';
import {
  accept,
  refuse,
  toIso,
  toPulses,
  type Bolus,
  type CarbEntry,
  type Outcome,
  type TherapySettings,
} from '../../model';
import type { PatchCommand, PatchDriver } from '../../devices/patch';
import { checkTemp, phoneDayOffsetMs, programRefusal } from './basal-checks';
import { simulatedMark } from './basal-events';
import { COMMAND_LIFE_MS, longestBolusMs } from './deadlines';
import {
  draft,
  recordIdOf,
  reviseBolus,
  type BolusEntry,
  type BoundPatch,
  type OpenCommand,
  type Program,
} from './journal';
import { notTaken, overdue } from './outcomes';
import type { Station } from './station';
import { FAILURE_REASONS } from './wording';

type BolusOrder = Pick<
  Bolus,
  'carbsG' | 'glucoseMgdl' | 'suggestedU' | 'requestedU' | 'calculation' | 'carbEntryId'
>;

/** The only way to the patch. It checks every limit again, saves, and then transmits once. */
export interface Gate {
  /** Gives the bolus's id. The meal, if any, is stored under the order's `carbEntryId`. */
  bolus(order: BolusOrder, meal?: CarbEntry): Outcome<string>;
  /** The patch keeps its own time of day unless `usePhoneTime` is set or it has none yet. */
  program(program: Omit<Program, 'dayOffsetMs'>, usePhoneTime?: boolean): Promise<Outcome>;
  tempBasal(request: TempBasalRequest): Promise<Outcome>;
}

interface Ready {
  patch: BoundPatch;
  driver: PatchDriver;
  /** The id and deadline of the next command. */
  head: { id: number; deadlineMs: number };
  clockMs: number;
}

const NOT_REACHED = refuse(
  'The patch could not be reached, so nothing was sent. Basal is unchanged.',
);

export function openGate(station: Station, therapy: () => TherapySettings | undefined): Gate {
  const { journal, clock, records, state } = station;

  function ready(): Ready | undefined {
    const { driver } = station;
    const { patch } = journal;
    if (!patch || !driver?.canSend() || station.stopping) return undefined;
    const clockMs = driver.patchClockMs();
    const head = { id: patch.lastCommandId + 1, deadlineMs: clockMs + COMMAND_LIFE_MS };
    return { patch, driver, clockMs, head };
  }

  /** `maySend` hears whether the command was saved, and has the last word. */
  function transmit(
    { patch, driver }: Ready,
    command: OpenCommand,
    frame: PatchCommand,
    maySend: (saved: boolean) => boolean,
  ): boolean {
    patch.lastCommandId = command.id;
    patch.commands.push(command);
    const send = maySend(station.save());
    if (send) {
      station.deadlines.start(() => {
        if (journal.patch !== patch || !patch.commands.includes(command)) return;
        overdue(station, command);
        station.commit();
        driver.check();
      });
      driver.send(frame);
    } else {
      notTaken(station, patch, command, 'notSaved');
    }
    station.commit();
    return send;
  }

  function transmitBasal(
    to: Ready,
    command: OpenCommand,
    frame: PatchCommand,
    evenUnsaved = false,
  ): Promise<Outcome> {
    const outcome = station.outcomeOf(command.id);
    journal.basalOutcome = undefined;
    transmit(to, command, frame, (saved) => saved || evenUnsaved);
    return outcome;
  }

  function enter({ patch, head }: Ready, order: BolusOrder, actionHours: number): BolusEntry {
    const longestMs = longestBolusMs(order.requestedU);
    const entry: BolusEntry = {
      id: recordIdOf(patch, head.id),
      commandId: head.id,
      dismissed: false,
      age: station.ages.start(-longestMs),
      bolus: {
        ...order,
        actionHours,
        deliveredU: 0,
        state: 'pending',
        createdAt: toIso(clock.wallMs()),
        simulated: simulatedMark(patch),
      },
    };
    for (const earlier of journal.boluses) earlier.dismissed = true;
    journal.boluses.push(entry);
    reviseBolus(journal, entry, {});
    return entry;
  }

  return {
    bolus(order, meal) {
      const settings = therapy();
      if (!settings) return refuse(NO_SETTINGS.message);
      const pump = state.getState();
      const problem =
        bolusBlock(pump)?.message ??
        doseProblem(order.requestedU, settings, pump.patch?.reservoirU);
      if (problem) return refuse(problem);
      const to = ready();
      if (!to) return refuse(FAILURE_REASONS.patchRemoved);

      const { id } = enter(to, order, settings.actionHours);
      if (meal && order.carbEntryId)
        draft(journal, { type: 'carb', id: order.carbEntryId, data: meal });
      const sent = transmit(
        to,
        { kind: 'bolus', id: to.head.id, overdue: false },
        { kind: 'bolus', ...to.head, pulses: toPulses(order.requestedU) },
        (saved) => saved && records.find('bolus', id) !== undefined,
      );
      return sent ? accept(id) : refuse(FAILURE_REASONS.notSaved);
    },

    async program(wanted, usePhoneTime) {
      const settings = therapy();
      if (!settings) return refuse(NO_SETTINGS.message);
      const block = commandBlock(state.getState());
      if (block) return refuse(block.message);
      const to = ready();
      if (!to) return NOT_REACHED;

      const kept = usePhoneTime ? undefined : to.patch.program?.dayOffsetMs;
      const dayOffsetMs = kept ?? phoneDayOffsetMs(clock, to.clockMs);
      const program = { ...wanted, dayOffsetMs };
      const refusal = programRefusal(to, program, settings.maxBasal);
      if (refusal) return refuse(refusal);
      return transmitBasal(
        to,
        { kind: 'program', id: to.head.id, overdue: false, program },
        { kind: 'program', ...to.head, dayOffsetMs, pulsesPerHour: slotRates(program.segments) },
      );
    },

    async tempBasal(request) {
      const { percent, durationMin } = request;
      // Stopping insulin waits for no other command, no save and no pause between connections.
      const suspends = percent === 0;
      const block = (suspends ? patchBlock : commandBlock)(state.getState());
      if (block) return refuse(block.message);
      const isSure = (): boolean => ready()?.driver.isClockCurrent() === true;
      if (suspends && !isSure()) {
        station.driver?.check();
        await station.until(isSure);
      }
      const to = ready();
      if (!to) return NOT_REACHED;

      const checked = checkTemp(to, request, therapy()?.maxBasal ?? 0);
      if (!checked.ok) return checked;
      return transmitBasal(
        to,
        { kind: 'tempBasal', id: to.head.id, overdue: false, percent, durationMin },
        { kind: 'tempBasal', ...to.head, percent, durationMin },
        suspends,
      );
    },
  };
}
