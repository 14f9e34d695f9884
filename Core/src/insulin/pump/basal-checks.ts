import {
  phoneTimeOfDayMs,
  programProblem,
  ratesDuring,
  scaledRange,
  scaledUph,
  slotRates,
  tempRequestProblem,
  timeOfDayMs,
  type TempBasalRequest,
} from '../formula/basal-schedule';
import { accept, MINUTE_MS, refuse, type Clock, type Outcome } from '../../model';
import { ANSWER_TIMEOUT_MS } from '../../devices/patch';
import type { BoundPatch, Program } from './saved-state';
import type { PumpData } from './types';

/** The bound patch, and the time on its clock. */
export interface PatchNow {
  patch: BoundPatch;
  clockMs: number;
}

/** What the patch's clock shows by now, counted on from its last report. */
export function patchClockMs({ ages }: PumpData, patch: BoundPatch): number {
  return patch.heardMs + ages.of(patch.heard).mostMs;
}

/** The offset that gives the patch the phone's time of day. */
export function phoneDayOffsetMs(clock: Clock, clockMs: number): number {
  return timeOfDayMs(phoneTimeOfDayMs(clock) - clockMs);
}

function ratesAhead(program: Program, clockMs: number, lengthMs: number): number[] {
  return ratesDuring(program.segments, timeOfDayMs(clockMs + program.dayOffsetMs), lengthMs);
}

function latestEndMs({ durationMin }: TempBasalRequest): number {
  return durationMin * MINUTE_MS + ANSWER_TIMEOUT_MS;
}

export function checkTemp(
  { patch, clockMs }: PatchNow,
  request: TempBasalRequest,
  maxBasalUph: number,
): Outcome<{ minUph: number; maxUph: number }> {
  const problem = tempRequestProblem(request);
  if (problem) return refuse(problem);
  if (request.percent === 0) return accept({ minUph: 0, maxUph: 0 });
  if (!patch.program) return refuse('No basal program is running. Activate one first.');
  const rates = ratesAhead(patch.program, clockMs, latestEndMs(request));
  return scaledRange(rates, request.percent, maxBasalUph);
}

export function programRefusal(
  { patch: { temp }, clockMs }: PatchNow,
  program: Program,
  maxBasalUph: number,
): string | undefined {
  const problem = programProblem(program.segments, maxBasalUph);
  if (problem || !temp || temp.endsMs <= clockMs) return problem;
  const range = scaledRange(
    ratesAhead(program, clockMs, temp.endsMs - clockMs),
    temp.percent,
    maxBasalUph,
  );
  return range.ok ? undefined : `${range.message} Change the running temp basal first.`;
}

export function rateNowUph({ patch, clockMs }: PatchNow): number | undefined {
  const { program, temp, condition, expiryMs = Infinity } = patch;
  if (!program || condition !== 'ok' || clockMs >= expiryMs) return undefined;
  const [rate = 0] = ratesAhead(program, clockMs, 1);
  return scaledUph(rate, temp && temp.endsMs > clockMs ? temp.percent : 100);
}

/** Commands that the patch has not yet answered count too, since it may have taken them. */
export function highestRateUph({ saved: { patch }, ages }: PumpData): number {
  if (!patch) return 0;
  // A temp basal counts for as long as it may still be running.
  const clockMs = patch.heardMs + ages.of(patch.heard).leastMs;
  const programs = patch.program ? [patch.program] : [];
  const temps = patch.temp
    ? [{ percent: patch.temp.percent, lengthMs: patch.temp.endsMs - clockMs }]
    : [];
  for (const command of patch.commands) {
    if (command.kind === 'program') programs.push(command.program);
    else temps.push({ percent: command.percent, lengthMs: latestEndMs(command) });
  }
  const rates = programs.flatMap((program) => [
    ...slotRates(program.segments).map((rate) => scaledUph(rate, 100)),
    ...temps
      .filter(({ lengthMs }) => lengthMs > 0)
      .flatMap(({ percent, lengthMs }) =>
        ratesAhead(program, clockMs, lengthMs).map((rate) => scaledUph(rate, percent)),
      ),
  ]);
  return Math.max(0, ...rates);
}
