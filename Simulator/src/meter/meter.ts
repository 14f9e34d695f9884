import {
  CURRENT_TIME,
  dateTimeBytes,
  METER_CONTEXT,
  METER_DATE_TIME,
  METER_FEATURE,
  METER_MEASUREMENT,
  METER_RECORDS,
  METER_SERVICE,
  MGDL_PER_MMOL,
  u16Bytes,
  type Clock,
  type Live,
  type Storage,
} from '@companion/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Central, Peripheral } from '../radio';
import { openSaved } from '../saved';
import { selectRecords, sfloatBytes } from '../sig';

const KEPT_RECORDS = 100;
const FINGER_BLOOD = 0x11;
const CONTROL_SOLUTION = 0x4a;
const CONTEXT_FOLLOWS = 0x10;
const HAS_MEAL = 0x02;
const KETONE_MEAL = 6;

const stateSchema = z.object({
  paired: z.boolean(),
  /** The characteristic that gives its time. */
  clock: z.enum(['currentTime', 'dateTime', 'none']).default('currentTime'),
  clockShiftMs: z.number().default(0),
  sendsOnlyWhenAsked: z.boolean().default(false),
  records: z.array(
    z.object({
      position: z.number(),
      bytes: z.array(z.number()),
      context: z.array(z.number()).optional(),
    }),
  ),
});
type MeterState = z.infer<typeof stateSchema>;

export type MeterHabits = Pick<MeterState, 'clock' | 'sendsOnlyWhenAsked'>;

export interface MeterExtras {
  /** Sends mol/L, to a tenth of a millimole, in place of kg/L. */
  molar?: boolean;
  controlSolution?: boolean;
  /** The profile's 16 status bits. */
  status?: number;
  /** Sends a context record with this value in its meal field. */
  meal?: number;
}

export interface SimulatedMeter extends Peripheral {
  readonly panel: Live<MeterHabits & { paired: boolean }>;
  /** Tests a strip now. NaN is an error code, and an infinite value is off the scale. */
  send(mgdl: number, extras?: MeterExtras): void;
  /** As some meters do: a glucose record at ten times the value, marked only by its context. */
  sendKetones(mmolPerL: number): void;
  setHabits(habits: Partial<MeterHabits>): void;
  /** Its owner sets its clock forward, or back if negative. */
  shiftClock(byMs: number): void;
}

export function createSimulatedMeter(options: {
  serial: string;
  clock: Clock;
  storage?: Storage;
}): SimulatedMeter {
  const { serial, clock, storage } = options;
  const saved = openSaved(storage, `meter.${serial}`, stateSchema);
  const state = saved.value ?? stateSchema.parse({ paired: false, records: [] });
  const describe = (): MeterHabits & { paired: boolean } => ({
    paired: state.paired,
    clock: state.clock,
    sendsOnlyWhenAsked: state.sendsOnlyWhenAsked,
  });
  const panel = createStore(describe);
  let central: Central | undefined;

  const timeBytes = (): number[] => dateTimeBytes(clock.wallMs() + state.clockShiftMs);

  function change(changes: Partial<MeterState>): void {
    saved.write(Object.assign(state, changes));
    panel.setState(describe());
  }

  function notify({ bytes, context }: MeterState['records'][number]): void {
    central?.notify(METER_MEASUREMENT, Uint8Array.from(bytes));
    if (context) central?.notify(METER_CONTEXT, Uint8Array.from(context));
  }

  function send(mgdl: number, extras: MeterExtras = {}): void {
    const { molar, controlSolution, status = 0, meal } = extras;
    const position = (state.records.at(-1)?.position ?? 0) + 1;
    const context = meal === undefined ? undefined : [HAS_MEAL, ...u16Bytes(position), meal];
    const bytes = [
      (molar ? 0x0e : 0x0a) | (context ? CONTEXT_FOLLOWS : 0),
      ...u16Bytes(position),
      ...timeBytes(),
      ...(molar ? sfloatBytes((mgdl / MGDL_PER_MMOL) * 10, -4) : sfloatBytes(mgdl, -5)),
      controlSolution ? CONTROL_SOLUTION : FINGER_BLOOD,
      ...u16Bytes(status),
    ];
    const record = { position, bytes, context };
    change({ records: [...state.records, record].slice(-KEPT_RECORDS) });
    if (!state.sendsOnlyWhenAsked) notify(record);
  }

  return {
    serial,
    services: [METER_SERVICE],
    panel,
    send,
    sendKetones: (mmolPerL) => send(mmolPerL * 10, { meal: KETONE_MEAL }),
    setHabits: change,
    shiftClock: (byMs) => change({ clockShiftMs: state.clockShiftMs + byMs }),

    connect(connected) {
      central = connected;
      change({ paired: true });
    },

    disconnect: () => (central = undefined),

    read({ uuid }) {
      if (uuid === METER_FEATURE.uuid) return Uint8Array.of(0xff, 0x03);
      if (uuid === CURRENT_TIME.uuid && state.clock === 'currentTime') {
        return Uint8Array.of(...timeBytes(), 0, 0, 0);
      }
      if (uuid === METER_DATE_TIME.uuid && state.clock === 'dateTime') {
        return Uint8Array.from(timeBytes());
      }
      throw new Error('The meter has no such characteristic');
    },

    write(_, request) {
      const { selected, response } = selectRecords(request, state.records);
      selected.forEach(notify);
      central?.notify(METER_RECORDS, response);
    },
  };
}
