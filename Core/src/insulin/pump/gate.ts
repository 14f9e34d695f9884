import {
  ANSWER_TIMEOUT_MS,
  NO_DEADLINE,
  type PatchCommand,
  type PatchDriver,
} from '../../devices/patch';
import { dateIso, SECOND_MS, toPulses, type Bolus, type CarbEntry } from '../../model';
import { slotRates, type TempBasalRequest } from '../formula/basal-schedule';
import { checkTemp, phoneDayOffsetMs, programRefusal, type PatchNow } from './basal-checks';
import { simulatedMark } from './basal-records';
import { bolusBlock, commandBlock, doseRefusal, linkRefusal, patchBlock } from './blocks';
import { addBolus, endBasalCommand, failBolus, setBolusStatus } from './commands';
import { basalFailureMessage, refusal, type PumpOutcome } from './refusals';
import {
  bolusDetailsSchema,
  openBolus,
  queueRecord,
  recordIdOf,
  type Program,
  type SentBasal,
} from './saved-state';
import type { PumpStore } from './store';

/** How long after its confirmation the patch may still start a command (D5). */
const COMMAND_LIFE_MS = ANSWER_TIMEOUT_MS - SECOND_MS;

type BolusOrder = Pick<
  Bolus,
  'carbsG' | 'glucoseMgdl' | 'suggestedU' | 'requestedU' | 'calculation' | 'carbEntryId'
>;

/** The only way to the patch. It checks every limit again, saves, and then transmits once. */
export interface Gate {
  /** Gives the bolus's id. The meal, if any, is stored under the order's `carbEntryId`. */
  bolus(order: BolusOrder, meal?: CarbEntry): PumpOutcome<string>;
  /** The patch keeps its own time of day unless `usePhoneTime` is set or it has none yet. */
  program(program: Omit<Program, 'dayOffsetMs'>, usePhoneTime?: boolean): Promise<PumpOutcome>;
  tempBasal(request: TempBasalRequest): Promise<PumpOutcome>;
}

interface Target extends PatchNow {
  driver: PatchDriver;
  /** Of the next command. */
  id: number;
}

export function openGate(pump: PumpStore): Gate {
  const { saved, clock, records, therapy } = pump;
  const maxBasalUph = (): number => therapy()?.maxBasal ?? 0;

  function target(): Target | undefined {
    const { driver } = pump;
    const { patch } = saved;
    if (!patch || !driver?.canSend()) return undefined;
    return { patch, driver, id: patch.lastCommandId + 1, clockMs: driver.patchClock().clockMs };
  }

  /** The read that follows bars the command's id, and asks what became of it (D3, D5). */
  function giveUp(markUnconfirmed: () => void): void {
    pump.update(markUnconfirmed);
    pump.driver?.check();
  }

  /** Only a 0% temp basal is sent when it could not be saved (D7). */
  function sendBasal(to: Target, command: SentBasal, frame: PatchCommand): Promise<PumpOutcome> {
    const { patch, driver } = to;
    const isSaved = pump.update(() => {
      patch.lastCommandId = command.id;
      patch.commands.push(command);
      saved.basalOutcome = undefined;
    });
    if (isSaved || frame.deadlineMs === NO_DEADLINE) driver.send(frame);
    else pump.update(() => endBasalCommand(saved, patch, command, 'notSaved'));

    return new Promise((resolve) =>
      pump.waitFor(
        () => command.status !== 'pending',
        () => {
          const { status } = command;
          if (status === 'accepted') return resolve({ ok: true, value: undefined });
          const isSilent = status === 'pending' || status === 'unconfirmed';
          if (isSilent) giveUp(() => (command.status = 'unconfirmed'));
          const code = isSilent ? 'noAcknowledgement' : status;
          resolve({ ok: false, code, message: basalFailureMessage(code), sent: true });
        },
      ),
    );
  }

  async function sendTemp(to: Target, request: TempBasalRequest): Promise<PumpOutcome> {
    const checked = checkTemp(to, request, maxBasalUph());
    if (!checked.ok) return { ...checked, code: 'basalLimit' };
    const { percent, durationMin } = request;
    const deadlineMs = percent === 0 ? NO_DEADLINE : to.clockMs + COMMAND_LIFE_MS;
    const command = { kind: 'tempBasal', id: to.id, percent, durationMin } as const;
    return sendBasal(to, { ...command, status: 'pending' }, { ...command, deadlineMs });
  }

  /** Stopping insulin waits for no other command, save or pause, and is never too late (D7). */
  async function suspend(request: TempBasalRequest): Promise<PumpOutcome> {
    const block = patchBlock(pump);
    if (block) return block;
    if (!target()) {
      pump.driver?.check();
      await pump.until(() => target() !== undefined);
    }
    const to = target();
    return to ? sendTemp(to, request) : linkRefusal(pump, 'notReached');
  }

  async function changeBasal(send: (to: Target) => Promise<PumpOutcome>): Promise<PumpOutcome> {
    const block = commandBlock(pump);
    if (block) return block;
    const to = target();
    return to ? send(to) : linkRefusal(pump, 'notReached');
  }

  return {
    bolus(order, meal) {
      const refused = bolusBlock(pump) ?? doseRefusal(pump, order.requestedU);
      if (refused) return refused;
      const to = target();
      if (!to) return refusal('patchRemoved');
      const { patch, driver } = to;
      const { data: details } = bolusDetailsSchema.safeParse({
        ...order,
        deliveredU: 0,
        actionHours: therapy()?.actionHours,
        createdAt: dateIso(clock),
        simulated: simulatedMark(patch),
      });
      if (!details) return refusal('notSaved');

      const id = recordIdOf(patch, to.id);
      const isSaved = pump.update(() => {
        patch.lastCommandId = to.id;
        addBolus(pump, { id, status: { kind: 'pending' }, details });
        if (meal && order.carbEntryId) {
          queueRecord(saved, { type: 'carb', id: order.carbEntryId, data: meal });
        }
      });
      const entry = openBolus(saved);
      if (!entry) return refusal('notSaved');
      if (!isSaved || !records.find('bolus', id)) {
        pump.update(() => failBolus(pump, entry, 'notSaved'));
        return refusal('notSaved');
      }

      const deadlineMs = to.clockMs + COMMAND_LIFE_MS;
      driver.send({ kind: 'bolus', id: to.id, deadlineMs, pulses: toPulses(order.requestedU) });
      pump.waitFor(
        () => entry.status.kind !== 'pending',
        (answered) =>
          answered || giveUp(() => setBolusStatus(saved, entry, { kind: 'unconfirmed' })),
      );
      return { ok: true, value: id };
    },

    program: (wanted, usePhoneTime) =>
      changeBasal(async (to) => {
        const { id, patch, clockMs } = to;
        const keptMs = usePhoneTime ? undefined : patch.program?.dayOffsetMs;
        const dayOffsetMs = keptMs ?? phoneDayOffsetMs(clock, clockMs);
        const program = { ...wanted, dayOffsetMs, commandId: id };
        const message = programRefusal(to, program, maxBasalUph());
        if (message) return { ok: false, code: 'basalLimit', message };
        const pulsesPerHour = slotRates(program.segments);
        const deadlineMs = clockMs + COMMAND_LIFE_MS;
        const frame = { kind: 'program', id, deadlineMs, dayOffsetMs, pulsesPerHour } as const;
        return sendBasal(to, { kind: 'program', id, status: 'pending', program }, frame);
      }),

    tempBasal: (request) =>
      request.percent === 0 ? suspend(request) : changeBasal((to) => sendTemp(to, request)),
  };
}
