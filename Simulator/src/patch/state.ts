import { HOUR_MS, toPulses, type PatchCondition, type PatchEvent } from '@companion/core';

/** How the patch misbehaves. Faults of the link belong to the radio. */
export interface PatchFaults {
  /** Ignores doses, so nothing is delivered, and still answers status reads. */
  neverAcknowledges: boolean;
  /** Hears nothing and says nothing, though it stays connected. */
  silent: boolean;
  /** Obeys every command, and from the next one on sends no report. */
  dropsReplies: boolean;
  ignoresCancel: boolean;
}

const RESERVOIR_U = 200;
const LIFE_MS = 84 * HOUR_MS;

export interface LedgerBolus {
  id: number;
  startedMs: number;
  pulseTimesMs: number[];
}

/** What really left the reservoir, on the patch's clock. The phone never sees it. */
export interface Ledger {
  /** True time at the patch's clock zero. */
  activatedAtMs: number;
  boluses: LedgerBolus[];
  /** When it took its first basal program. */
  basalFromMs?: number;
  basalPulseTimesMs: number[];
  /** The id of each bolus command that arrived intact, taken or not. */
  bolusCommandIds: number[];
}

/** Plain data, so that it can be saved and go on after a reload. */
export interface PatchState {
  /** Keys of pairing offers, in hex. The first to authenticate a request becomes `key`. */
  offeredKeys: string[];
  key?: string;
  clockMs: number;
  expiresAtMs: number;
  condition: PatchCondition;
  reservoirPulses: number;
  highestId: number;
  counter: number;
  events: PatchEvent[];
  bolus?: { id: number; pulses: number; given: number; nextPulseMs: number };
  program?: { dayOffsetMs: number; pulsesPerHour: number[] };
  temp?: { id: number; percent: number; endsAtMs: number };
  span?: { startedMs: number; endsByMs: number; pulsesPerHour: number; pulses: number };
  /** Progress towards the next basal pulse: pulses an hour × percent × milliseconds. */
  basalCredit: number;
  fast: boolean;
  faults: PatchFaults;
  /** The `dropsReplies` fault has met a command. */
  muted: boolean;
  ledger: Ledger;
}

export function newPatchState(): PatchState {
  return {
    offeredKeys: [],
    clockMs: 0,
    expiresAtMs: LIFE_MS,
    condition: 'ok',
    reservoirPulses: toPulses(RESERVOIR_U),
    highestId: 0,
    counter: 0,
    events: [],
    basalCredit: 0,
    fast: false,
    faults: { neverAcknowledges: false, silent: false, dropsReplies: false, ignoresCancel: false },
    muted: false,
    ledger: { activatedAtMs: 0, boluses: [], basalPulseTimesMs: [], bolusCommandIds: [] },
  };
}
