import {
  BASAL_SLOT_MS,
  DAY_MS,
  HOUR_MS,
  NO_TEMP_BASAL,
  PULSE_INTERVAL_MS,
  type PatchCondition,
  type PatchEnding,
} from '@companion/core';
import type { PatchState } from './state';

// Everything that the patch does by itself as time passes.

const CREDIT_PER_PULSE = HOUR_MS * 100;
const FAST_FACTOR = 20;

export function nextPulseMs(patch: PatchState): number {
  return patch.clockMs + PULSE_INTERVAL_MS / (patch.fast ? FAST_FACTOR : 1);
}

export function endBolus(patch: PatchState, ending: PatchEnding): void {
  if (!patch.bolus) return;
  const { id, given } = patch.bolus;
  patch.events.push({ kind: 'bolusEnded', atMs: patch.clockMs, id, pulses: given, ending });
  patch.bolus = undefined;
}

/** Logs the span so far, makes the change, and opens a span at the rate that then applies. */
export function changeBasal(patch: PatchState, change?: () => void): void {
  const { span, clockMs } = patch;
  if (span && span.startedMs < clockMs) {
    const { startedMs, pulsesPerHour, pulses } = span;
    const percent = patch.temp?.percent ?? NO_TEMP_BASAL;
    patch.events.push({
      kind: 'basalSpan',
      atMs: clockMs,
      startedMs,
      pulsesPerHour,
      percent,
      pulses,
    });
  }
  patch.span = undefined;
  change?.();
  if (!patch.program || patch.condition !== 'ok') return;
  const timeOfDayMs = (clockMs + patch.program.dayOffsetMs) % DAY_MS;
  patch.span = {
    startedMs: clockMs,
    endsByMs: clockMs + BASAL_SLOT_MS - (timeOfDayMs % BASAL_SLOT_MS),
    pulsesPerHour: patch.program.pulsesPerHour[Math.floor(timeOfDayMs / BASAL_SLOT_MS)] ?? 0,
    pulses: 0,
  };
}

export function endTemp(patch: PatchState, ending: PatchEnding): void {
  const { temp } = patch;
  if (!temp) return;
  changeBasal(patch, () => {
    patch.events.push({ kind: 'tempEnded', atMs: patch.clockMs, id: temp.id, ending });
    patch.temp = undefined;
  });
}

/** Ends all delivery for good. Only a stop can follow another halt. */
export function halt(patch: PatchState, condition: Exclude<PatchCondition, 'ok'>): void {
  if (patch.condition !== 'ok' && condition !== 'stopped') return;
  patch.condition = condition;
  endBolus(patch, condition);
  endTemp(patch, condition);
  changeBasal(patch);
}

export function creditPerMs(patch: PatchState): number {
  return (patch.span?.pulsesPerHour ?? 0) * (patch.temp?.percent ?? 100);
}

/** When the patch next acts by itself: Infinity if never. */
export function nextStepMs(patch: PatchState): number {
  if (patch.condition !== 'ok') return Infinity;
  return Math.min(
    patch.expiresAtMs,
    patch.bolus?.nextPulseMs ?? Infinity,
    patch.temp?.endsAtMs ?? Infinity,
    patch.span?.endsByMs ?? Infinity,
    patch.clockMs + Math.ceil((CREDIT_PER_PULSE - patch.basalCredit) / creditPerMs(patch)),
  );
}

function moveClock(patch: PatchState, toMs: number): void {
  patch.basalCredit += (toMs - patch.clockMs) * creditPerMs(patch);
  patch.clockMs = toMs;
}

function step(patch: PatchState): void {
  const { bolus, span, clockMs, ledger } = patch;
  if (bolus?.nextPulseMs === clockMs) {
    patch.reservoirPulses -= 1;
    bolus.given += 1;
    bolus.nextPulseMs = nextPulseMs(patch);
    ledger.boluses.at(-1)?.pulseTimesMs.push(clockMs);
    if (bolus.given === bolus.pulses) endBolus(patch, 'completed');
  }
  if (span && patch.basalCredit >= CREDIT_PER_PULSE && patch.reservoirPulses > 0) {
    patch.reservoirPulses -= 1;
    patch.basalCredit -= CREDIT_PER_PULSE;
    span.pulses += 1;
    ledger.basalPulseTimesMs.push(clockMs);
  }
  if (patch.reservoirPulses === 0) halt(patch, 'empty');
  if (clockMs >= patch.expiresAtMs) halt(patch, 'expired');
  if (patch.temp?.endsAtMs === clockMs) endTemp(patch, 'completed');
  if (patch.span?.endsByMs === clockMs) changeBasal(patch);
}

export function runUntil(patch: PatchState, clockMs: number): void {
  for (let next = nextStepMs(patch); next <= clockMs; next = nextStepMs(patch)) {
    moveClock(patch, next);
    step(patch);
  }
  moveClock(patch, clockMs);
}
