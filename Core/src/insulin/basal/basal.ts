import type { Unlock } from '../../data/unlock';
import { DAY_MS, DONE, MINUTE_MS, refuse, type Ages } from '../../model';
import { phoneTimeOfDayMs, timeOfDayMs } from '../formula/basal-schedule';
import { refusal, timeLeftMs, type RunningProgram } from '../pump';
import { checkTemp, patchTimeOfDayMs, rateNowUph } from '../pump/basal-checks';
import { createPrograms, type ProgramsOptions } from './programs';
import {
  endingRaisesBasal,
  programRaisesBasal,
  tempRaisesBasal,
  timeChangeRaisesBasal,
} from './raises';
import type { Basal, BasalOutcome } from './types';

/** Under the smallest step between time zones, and well over any drift. */
const TIME_TOLERANCE_MS = 10 * MINUTE_MS;

const NO_PROGRAM = refuse('No basal program is running.');

export interface BasalOptions extends ProgramsOptions {
  ages: Ages;
  unlock: Unlock;
}

export function createBasal(options: BasalOptions): Basal {
  const { clock, ages, settings, pump, unlock } = options;
  let stopsAsked = 0;

  /** A change that needs no screen lock is sent before this function returns. */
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
    const running = pump.state.getState().program;
    return send(programRaisesBasal(program.segments, running?.segments), () =>
      pump.gate.program(program),
    );
  }

  function cancelRaisesBasal(): boolean {
    const { tempBasal } = pump.state.getState();
    // Repeating a cancel that got no answer asks for nothing new.
    return tempBasal !== undefined && !tempBasal.cancel && endingRaisesBasal(tempBasal);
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
      const { tempBasal } = pump.state.getState();
      const running = tempBasal && {
        percent: tempBasal.percent,
        leftMs: timeLeftMs(ages, tempBasal.end),
      };
      return send(tempRaisesBasal(request, running), () => pump.gate.tempBasal(request));
    },

    cancelTemp: () =>
      send(cancelRaisesBasal(), () => {
        pump.cancelTemp();
        return Promise.resolve(DONE);
      }),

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
      if (!program) return NO_PROGRAM;
      return send(timeChangeRaisesBasal(program.segments), () => pump.gate.program(program, true));
    },
  };
}
