import {
  CURRENT_TIME,
  dateTimeBytes,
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

const stateSchema = z.object({
  paired: z.boolean(),
  records: z.array(z.object({ position: z.number(), bytes: z.array(z.number()) })),
});

export interface MeterExtras {
  /** Sends mol/L, to a tenth of a millimole, in place of kg/L. */
  molar?: boolean;
  controlSolution?: boolean;
  /** The profile's 16 status bits. */
  status?: number;
}

export interface SimulatedMeter extends Peripheral {
  readonly panel: Live<{ paired: boolean }>;
  /** Tests a strip now. NaN is an error code, and an infinite value is off the scale. */
  send(mgdl: number, extras?: MeterExtras): void;
}

export function createSimulatedMeter(options: {
  serial: string;
  clock: Clock;
  storage?: Storage;
}): SimulatedMeter {
  const { serial, clock, storage } = options;
  const saved = openSaved(storage, `meter.${serial}`, stateSchema);
  const state = saved.value ?? { paired: false, records: [] };
  const panel = createStore(() => ({ paired: state.paired }));
  let central: Central | undefined;

  return {
    serial,
    services: [METER_SERVICE],
    panel,

    connect(connected) {
      central = connected;
      state.paired = true;
      saved.write(state);
      panel.setState({ paired: true });
    },

    disconnect: () => (central = undefined),

    read({ uuid }) {
      if (uuid === METER_FEATURE.uuid) return Uint8Array.of(0xff, 0x03);
      if (uuid !== CURRENT_TIME.uuid) throw new Error('The meter has no such characteristic');
      return Uint8Array.of(...dateTimeBytes(clock.wallMs()), 0, 0, 0);
    },

    write(_, request) {
      const { selected, response } = selectRecords(request, state.records);
      for (const { bytes } of selected) central?.notify(METER_MEASUREMENT, Uint8Array.from(bytes));
      central?.notify(METER_RECORDS, response);
    },

    send(mgdl, { molar, controlSolution, status = 0 } = {}) {
      const position = (state.records.at(-1)?.position ?? 0) + 1;
      const bytes = [
        molar ? 0x0e : 0x0a,
        ...u16Bytes(position),
        ...dateTimeBytes(clock.wallMs()),
        ...(molar ? sfloatBytes((mgdl / MGDL_PER_MMOL) * 10, -4) : sfloatBytes(mgdl, -5)),
        controlSolution ? CONTROL_SOLUTION : FINGER_BLOOD,
        ...u16Bytes(status),
      ];
      if (state.records.push({ position, bytes }) > KEPT_RECORDS) state.records.shift();
      saved.write(state);
      central?.notify(METER_MEASUREMENT, Uint8Array.from(bytes));
    },
  };
}
