import { DAY_MS, LIMITS, MINUTE_MS, SECOND_MS } from '../../model';
import { createCodec, type MessageOf } from './layout';

// The wire format of docs/patch-protocol.md. Times are milliseconds on the patch's own clock.

export const PULSE_INTERVAL_MS = 2 * SECOND_MS;
export const HEARTBEAT_MS = 5 * MINUTE_MS;
/** How long the phone waits for the patch to answer a command, a cancel or a stop. */
export const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;
/** The deadline of a command that is never too late. */
export const NO_DEADLINE = 0xffffffff;
export const BASAL_SLOT_MS = LIMITS.basalSegmentMin * MINUTE_MS;
export const BASAL_SLOTS = DAY_MS / BASAL_SLOT_MS;
/** A span's `percent` when no temp basal ran. */
export const NO_TEMP_BASAL = 255;

const HALTS = ['occluded', 'empty', 'expired', 'stopped'] as const;
export const PATCH_CONDITIONS = ['ok', ...HALTS] as const;
const ENDINGS = ['completed', ...HALTS, 'cancelled'] as const;
const REFUSALS = ['tooLate', ...HALTS, 'busy', 'invalid', 'notEnoughInsulin'] as const;

export type PatchCondition = (typeof PATCH_CONDITIONS)[number];
export type PatchEnding = (typeof ENDINGS)[number];
export type PatchRefusal = (typeof REFUSALS)[number];

const REQUEST_HEADER = { header: { code: 0x10, fields: { nonce: 4, historyFrom: 2 } } } as const;

const COMMANDS = {
  bolus: { code: 0x21, fields: { id: 2, deadlineMs: 4, pulses: 2 } },
  program: {
    code: 0x22,
    fields: { id: 2, deadlineMs: 4, dayOffsetMs: 4, pulsesPerHour: { count: BASAL_SLOTS } },
  },
  tempBasal: { code: 0x23, fields: { id: 2, deadlineMs: 4, percent: 1, durationMin: 2 } },
} as const;

/** These can only stop insulin that was asked for, so they are safe to repeat. */
const HALT_REQUESTS = {
  cancel: { code: 0x24, fields: { id: 2 } },
  stop: { code: 0x25, fields: {} },
} as const;

const READ = { read: { code: 0x20, fields: { barThrough: 2 } } } as const;

const STATUS = {
  status: {
    code: 0x90,
    fields: {
      echo: 4,
      counter: 4,
      clockMs: 4,
      expiresAtMs: 4,
      condition: PATCH_CONDITIONS,
      reservoirPulses: 2,
      highestId: 2,
      bolusId: 2,
      bolusPulses: 2,
      eventCount: 2,
      firstEvent: 2,
    },
  },
} as const;

const EVENTS = {
  bolusStarted: { code: 0xa0, fields: { atMs: 4, id: 2, pulses: 2 } },
  bolusEnded: { code: 0xa1, fields: { atMs: 4, id: 2, pulses: 2, ending: ENDINGS } },
  refused: { code: 0xa2, fields: { atMs: 4, id: 2, refusal: REFUSALS } },
  programSet: { code: 0xa3, fields: { atMs: 4, id: 2 } },
  tempStarted: { code: 0xa4, fields: { atMs: 4, id: 2, percent: 1, durationMin: 2 } },
  tempEnded: { code: 0xa5, fields: { atMs: 4, id: 2, ending: ENDINGS } },
  basalSpan: {
    code: 0xa6,
    fields: { atMs: 4, startedMs: 4, pulsesPerHour: 2, percent: 1, pulses: 2 },
  },
} as const;

export type PatchCommand = MessageOf<typeof COMMANDS>;
export type PatchHalt = MessageOf<typeof HALT_REQUESTS>;
export type PatchAction = PatchCommand | PatchHalt | MessageOf<typeof READ>;
export type PatchStatus = MessageOf<typeof STATUS>;
export type PatchEvent = MessageOf<typeof EVENTS>;
export type EventOf<Kind> = Extract<PatchEvent, { kind: Kind }>;

export interface PatchRequest {
  nonce: number;
  /** How many of the patch's events the phone has. */
  historyFrom: number;
  action: PatchAction;
}

export interface PatchReport {
  status: PatchStatus;
  /** Numbered from `status.firstEvent`. */
  events: PatchEvent[];
}

const requests = createCodec({ ...REQUEST_HEADER, ...READ, ...COMMANDS, ...HALT_REQUESTS });
const reports = createCodec({ ...STATUS, ...EVENTS });

export function encodeRequest({ nonce, historyFrom, action }: PatchRequest): Uint8Array {
  return requests.encode([{ kind: 'header', nonce, historyFrom }, action]);
}

export function decodeRequest(bytes: Uint8Array): PatchRequest | undefined {
  const [header, action, extra] = requests.decode(bytes) ?? [];
  if (header?.kind !== 'header' || !action || action.kind === 'header' || extra) return undefined;
  return { nonce: header.nonce, historyFrom: header.historyFrom, action };
}

export function encodeReport({ status, events }: PatchReport): Uint8Array {
  return reports.encode([status, ...events]);
}

export function decodeReport(bytes: Uint8Array): PatchReport | undefined {
  const [status, ...events] = reports.decode(bytes) ?? [];
  if (status?.kind !== 'status' || !events.every((event) => event.kind !== 'status')) {
    return undefined;
  }
  return { status, events };
}
