import type { Unlock } from '../../data/unlock';
import { DAY_MS, DONE, MINUTE_MS, refuse, type Ages, type Outcome } from '../../model';
import {
  phoneTimeOfDayMs,
  slotRates,
  timeOfDayMs,
  type TempBasalRequest,
} from '../formula/basal-schedule';
import { refusal, timeLeftMs, type RunningProgram } from '../pump';
import { checkTemp, rateNowUph } from '../pump/basal-checks';
import { createPrograms, type BasalOutcome, type Programs, type ProgramsOptions } from './programs';

/** Under the smallest step between time zones, and well over any drift. */
const TIME_TOLERANCE_MS = 10 * MINUTE_MS;

const UNCHANGED_PERCENT = 100;
const NO_PROGRAM = refuse('No basal program is running.');

export interface BasalOptions extends ProgramsOptions {
  ages: Ages;
  unlock: Unlock;
}

/**
 * Commands resolve once the patch has answered or 10 s have passed. What is in force, and any
 * command whose outcome is unknown, is in the pump's state. A command that can raise basal asks
 * for the screen lock first (D14).
 */
export interface Basal extends Programs {
  /** The rate in force, temp basal included. Undefined when no basal is running. */
  rateNowUph(): number | undefined;
  /** The lowest and highest rate that would result, or why it is refused. */
  previewTemp(request: TempBasalRequest): Outcome<{ minUph: number; maxUph: number }>;
  startTemp(request: TempBasalRequest): Promise<BasalOutcome>;
  /** Cancelling the temp basal would give more insulin, so the patient is asked first (B6). */
  cancelRaisesBasal(): boolean;
  /** Resolves once the cancel is on its way. Refused only at the screen lock. */
  cancelTemp(): Promise<Outcome>;
  /** The patch's time of day in minutes, when it differs from the phone's. */
  patchTimeIfDifferent(): number | undefined;
  adoptPhoneTime(): Promise<BasalOutcome>;
  dismissCommand(): void;
}

export function createBasal(options: BasalOptions): Basal {
  const { clock, ages, settings, pump, unlock } = options;
  let stopsAsked = 0;

  /**
   * A change raises basal if it gives more at any moment than the patch would give without it (D14).
   * One that needs no screen lock is sent before this function returns.
   */
  async function send(
    raisesBasal: boolean,
    command: () => Promise<BasalOutcome>,
  ): Promise<BasalOutcome> {
    if (raisesBasal && pump.state.getState().patch && unlock.state.getState().enabled) {
      const stopsBefore = stopsAsked;
      const unlocked = await unlock.ask('Raise basal insulin');
      if (!unlocked.ok) return unlocked;
      // A change that was still waiting must not undo a stop that was asked for after it (D7).
      if (stopsAsked !== stopsBefore) return refusal('stoppedMeanwhile');
    }
    return command();
  }

  function sendProgram(program: RunningProgram): Promise<BasalOutcome> {
    const running = slotRates(pump.state.getState().program?.segments ?? []);
    const raises = slotRates(program.segments).some((rate, slot) => rate > (running[slot] ?? 0));
    return send(raises, () => pump.gate.program(program));
  }

  /** 0% never counts: nothing may hold it back (D7). */
  function tempRaisesBasal({ percent, durationMin }: TempBasalRequest): boolean {
    const running = pump.state.getState().tempBasal;
    if (!running || running.percent >= UNCHANGED_PERCENT) return percent > UNCHANGED_PERCENT;
    const endsSooner = durationMin * MINUTE_MS < timeLeftMs(ages, running.end);
    return percent !== 0 && (percent > running.percent || endsSooner);
  }

  function cancelRaisesBasal(): boolean {
    const { tempBasal } = pump.state.getState();
    // Repeating a cancel that got no answer asks for nothing new.
    return tempBasal !== undefined && !tempBasal.cancel && tempBasal.percent < UNCHANGED_PERCENT;
  }

  return {
    ...createPrograms(options, sendProgram),
    cancelRaisesBasal,
    dismissCommand: () => pump.dismissBasalOutcome(),

    rateNowUph() {
      const now = pump.now();
      return now && !pump.state.getState().noInsulin ? rateNowUph(now) : undefined;
    },

    previewTemp(request) {
      const now = pump.now();
      const maxBasalUph = settings.state.getState().therapy?.maxBasal ?? 0;
      return now ? checkTemp(now, request, maxBasalUph) : NO_PROGRAM;
    },

    startTemp(request) {
      if (request.percent === 0) stopsAsked += 1;
      return send(tempRaisesBasal(request), () => pump.gate.tempBasal(request));
    },

    cancelTemp: () =>
      send(cancelRaisesBasal(), () => {
        pump.cancelTemp();
        return Promise.resolve(DONE);
      }),

    patchTimeIfDifferent() {
      if (!pump.state.getState().program) return undefined;
      const patchMs = pump.patchTimeOfDayMs();
      const aheadMs = timeOfDayMs(patchMs - phoneTimeOfDayMs(clock));
      const differs = Math.min(aheadMs, DAY_MS - aheadMs) > TIME_TOLERANCE_MS;
      return differs ? Math.floor(patchMs / MINUTE_MS) : undefined;
    },

    async adoptPhoneTime() {
      const program = pump.now()?.patch.program;
      if (!program) return NO_PROGRAM;
      // Moving the patch's time of day shifts every segment, so only a flat program is unaffected.
      const isFlat = new Set(slotRates(program.segments)).size === 1;
      return send(!isFlat, () => pump.gate.program(program, true));
    },
  };
}
