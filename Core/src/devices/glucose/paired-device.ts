import * as z from 'zod';
import { keepConnected, type Connection, type LinkState } from '../link';
import {
  dateIso,
  dateMs,
  DONE,
  isSimulatedSerial,
  newId,
  refuse,
  SECOND_MS,
  stampSchema,
  toIso,
  type Outcome,
} from '../../model';
import type { Advertisement, Link } from '../../ports';
import { attempt, NOT_SAVED } from '../../data/store';
import type { Driver, DriverHost } from './driver';
import type { GlucoseDevice, GlucoseDeviceKind, GlucoseOptions } from './types';

/** Long enough to type a passkey into the system's bonding prompt. */
const BONDING_MS = 60 * SECOND_MS;
/** How long pairing waits for the first report. The device is paired either way. */
const FIRST_REPORT_MS = 5 * SECOND_MS;

const bindingSchema = z.object({
  deviceId: z.string(),
  serial: z.string(),
  address: z.string(),
  pairedAtMs: z.number(),
  /** Releases up to 0.2.0 stored none. */
  paired: stampSchema.optional(),
});
type Binding = z.infer<typeof bindingSchema>;

interface PairedDeviceOptions extends GlucoseOptions {
  kind: GlucoseDeviceKind;
  driver: Driver;
  onValue: (serial: string, ...value: Parameters<DriverHost['onValue']>) => void;
  onChange: (device: GlucoseDevice | undefined) => void;
}

export interface PairedDevice {
  pair(found: Advertisement): Promise<Outcome>;
  remove(): Outcome;
  tryNow(): void;
  stop(): void;
}

/** The one sensor, or the one meter, of this phone. While there is none the radio is left alone. */
export function createPairedDevice(options: PairedDeviceOptions): PairedDevice {
  const { kind, clock, ages, random, radio, records, driver, onValue, onChange } = options;
  const slot = records.slot(`glucose.${kind}`, bindingSchema.nullable());
  let connection: Connection | undefined;
  let stopped = false;

  /** A new device replaces the account's others of its kind, but a simulated one no real one (S9). */
  function record(kept: Binding | null | undefined, givenUp: Binding | null | undefined): void {
    if (kept) {
      const { deviceId, serial, pairedAtMs } = kept;
      const pairedAt = toIso(pairedAtMs);
      records.put('device', deviceId, { kind, serial, pairedAt, state: 'active' });
    }
    for (const { id, data } of records.all('device')) {
      if (data.kind !== kind || data.state === 'removed' || id === kept?.deviceId) continue;
      const isReplaced =
        kept && (!isSimulatedSerial(kept.serial) || isSimulatedSerial(data.serial));
      if (!isReplaced && id !== givenUp?.deviceId) continue;
      records.put('device', id, { ...data, state: 'removed', removedAt: dateIso(clock) });
    }
  }

  /** Says whether it is saved. If not, the records go back to the device that stays paired. */
  function bind(binding: Binding | null): boolean {
    const isSaved = attempt(() => {
      record(binding, slot.read());
      slot.write(binding);
    });
    if (!isSaved) attempt(() => record(slot.read(), binding));
    return isSaved;
  }

  function disconnect(): void {
    const ended = connection;
    connection = undefined;
    ended?.stop();
  }

  function connect(binding: Binding, first?: { link: Link; onReady: () => void }): void {
    const { deviceId, serial, address, pairedAtMs } = binding;
    const paired = binding.paired ?? ages.stampByDate(pairedAtMs);
    let linked: LinkState = 'disconnected';
    let fault: string | undefined;

    function show(): void {
      if (connection !== mine) return;
      const link = mine.isConnecting() ? 'connecting' : linked;
      onChange({ deviceId, serial, paired, link, fault });
    }

    const host: DriverHost = {
      deviceId,
      serial,
      onValue: (...value) => connection === mine && onValue(serial, ...value),
      onFault(text) {
        if (text === fault) return;
        fault = text;
        show();
      },
      onReady() {
        if (linked === 'connecting') linked = 'connected';
        show();
        first?.onReady();
      },
    };

    const mine = keepConnected({
      ...options,
      name: kind,
      address,
      service: driver.protectedValue.service,
      urgent: false,
      firstLink: first?.link,
      onLink(link) {
        linked = 'connecting';
        link.onClose(() => {
          linked = 'disconnected';
          show();
        });
        driver.attach(link, host);
      },
      onChange: show,
    });
    connection = mine;
    show();
  }

  /** Connects, and has the system bond with the device. */
  async function bond(address: string): Promise<Link | undefined> {
    const link = await radio.connect(address).catch(() => undefined);
    try {
      await link?.read(driver.protectedValue).finally(clock.after(BONDING_MS, () => link.close()));
      return link;
    } catch {
      link?.close();
      return undefined;
    }
  }

  const saved = slot.read();
  if (saved) connect(saved);

  return {
    async pair({ serial, address }) {
      const link = await bond(address);
      if (!link) return refuse(`The ${kind} did not answer. Hold it near the phone and try again.`);
      const binding = {
        deviceId: newId(random),
        serial,
        address,
        pairedAtMs: dateMs(clock),
        paired: ages.stamp(),
      };
      if (stopped || !bind(binding)) {
        link.close();
        return refuse(NOT_SAVED);
      }
      disconnect();
      await new Promise<void>((resolve) => {
        const cancelWait = clock.after(FIRST_REPORT_MS, resolve);
        connect(binding, { link, onReady: () => resolve(cancelWait()) });
        connection?.tryNow();
      });
      return DONE;
    },
    remove() {
      if (!bind(null)) return refuse(NOT_SAVED);
      disconnect();
      onChange(undefined);
      return DONE;
    },
    tryNow: () => connection?.tryNow(),
    stop() {
      stopped = true;
      disconnect();
    },
  };
}
