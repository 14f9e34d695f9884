import {
  DAY_MS,
  isWithin,
  LIMITS,
  MINUTE_MS,
  toUnits,
  type PatchAction,
  type PatchCommand,
  type PatchRefusal,
  type PatchReport,
} from '@companion/core';
import { changeBasal, endBolus, endTemp, halt, nextPulseMs } from './motor';
import type { PatchState } from './state';

// How the patch answers authenticated requests: the rules of docs/patch-protocol.md.

const EVENTS_PER_REPORT = 8;
const CLOCK_MAX_MS = 0xffffffff;

function isValid(command: PatchCommand): boolean {
  switch (command.kind) {
    case 'bolus':
      return isWithin(toUnits(command.pulses), LIMITS.bolusU);
    case 'program':
      return (
        command.dayOffsetMs < DAY_MS &&
        command.pulsesPerHour.every((rate) => isWithin(toUnits(rate), LIMITS.basalUph))
      );
    case 'tempBasal':
      return (
        isWithin(command.percent, LIMITS.tempBasalPercent) &&
        isWithin(command.durationMin, LIMITS.tempBasalMin)
      );
  }
}

function refusalOf(patch: PatchState, command: PatchCommand): PatchRefusal | undefined {
  if (patch.clockMs > command.deadlineMs) return 'tooLate';
  if (patch.condition !== 'ok') return patch.condition;
  if (!isValid(command)) return 'invalid';
  if (command.kind !== 'bolus') return undefined;
  if (patch.bolus) return 'busy';
  return command.pulses > patch.reservoirPulses ? 'notEnoughInsulin' : undefined;
}

function carryOut(patch: PatchState, command: PatchCommand): void {
  const { id } = command;
  const atMs = patch.clockMs;
  if (command.kind === 'bolus') {
    const { pulses } = command;
    patch.bolus = { id, pulses, given: 0, nextPulseMs: nextPulseMs(patch) };
    patch.events.push({ kind: 'bolusStarted', atMs, id, pulses });
    patch.ledger.boluses.push({ id, startedMs: atMs, pulseTimesMs: [] });
  } else if (command.kind === 'program') {
    const { dayOffsetMs, pulsesPerHour } = command;
    changeBasal(patch, () => (patch.program = { dayOffsetMs, pulsesPerHour }));
    patch.events.push({ kind: 'programSet', atMs, id });
    patch.ledger.basalFromMs ??= atMs;
  } else {
    const { percent, durationMin } = command;
    endTemp(patch, 'cancelled');
    changeBasal(
      patch,
      () => (patch.temp = { id, percent, endsAtMs: atMs + durationMin * MINUTE_MS }),
    );
    patch.events.push({ kind: 'tempStarted', atMs, id, percent, durationMin });
  }
}

export function handleRequest(patch: PatchState, action: PatchAction): void {
  switch (action.kind) {
    case 'read':
      patch.highestId = Math.max(patch.highestId, action.barThrough);
      return;
    case 'cancel':
      patch.highestId = Math.max(patch.highestId, action.id);
      if (patch.bolus?.id === action.id) endBolus(patch, 'cancelled');
      if (patch.temp?.id === action.id) endTemp(patch, 'cancelled');
      return;
    case 'stop':
      return halt(patch, 'stopped');
    default: {
      if (action.id <= patch.highestId) return;
      patch.highestId = action.id;
      const refusal = refusalOf(patch, action);
      if (!refusal) return carryOut(patch, action);
      patch.events.push({ kind: 'refused', atMs: patch.clockMs, id: action.id, refusal });
    }
  }
}

export function makeReport(patch: PatchState, echo: number, historyFrom: number): PatchReport {
  const firstEvent = Math.min(historyFrom, patch.events.length);
  patch.counter += 1;
  return {
    status: {
      kind: 'status',
      echo,
      counter: patch.counter,
      clockMs: Math.min(patch.clockMs, CLOCK_MAX_MS),
      expiresAtMs: patch.expiresAtMs,
      condition: patch.condition,
      reservoirPulses: patch.reservoirPulses,
      highestId: patch.highestId,
      bolusId: patch.bolus?.id ?? 0,
      bolusPulses: patch.bolus?.given ?? 0,
      eventCount: patch.events.length,
      firstEvent,
    },
    events: patch.events.slice(firstEvent, firstEvent + EVENTS_PER_REPORT),
  };
}
