import { MINUTE_MS, SECOND_MS, type Clock, type Unsubscribe } from '../../model';
import type { Characteristic, Link } from '../../ports';
import { attempt, type Slot } from '../../data/store';
import { decodeRacpReply, type Decoded } from './sig';
import type { GlucoseValue } from './values';

/** Bluetooth's own limit for an answer. */
const ANSWER_MS = 30 * SECOND_MS;
const READ_TRIES = 3;

/** Of what a device measured before it was paired, only this much is taken as the patient's. */
export const BEFORE_PAIRING_MS = 15 * MINUTE_MS;

/** Where a driver reports to. */
export interface DriverHost {
  serial: string;
  onValue(id: string, value: GlucoseValue, age: { ageMs: number; ageUnproven?: boolean }): void;
  onFault(text: string | undefined): void;
  /** The device has answered over the path that readings take. */
  onReady(): void;
}

export interface Driver {
  /** A protected value. Reading it shows what the device is, and starts any bonding. */
  readonly proof: Characteristic;
  /** Serves the link until it closes. */
  attach(link: Link, host: DriverHost): void;
}

/** Notes how far a driver has got, unless a reading is still unsaved: a restart must fetch that. */
export function noteProgress<T>(slot: Slot<T>, progress: T, isAllSaved: () => boolean): void {
  // If this fails, the next run fetches some readings again, and knows them by their ids.
  if (isAllSaved()) attempt(() => slot.write(progress));
}

/** Requests on one link. One that goes unanswered closes the link, so none waits for ever. */
export interface Dialogue {
  isOpen(): boolean;
  read<T>(characteristic: Characteristic, decode: (bytes: Uint8Array) => Decoded<T>): Promise<T>;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Asks for stored records, and gives the response code that follows the last of them. */
  report(request: Uint8Array): Promise<number>;
  /** A record came, so a long report is still alive. */
  heard(): void;
}

export function openDialogue(clock: Clock, link: Link, controlPoint: Characteristic): Dialogue {
  let isOpen = true;
  let cancelLimit: Unsubscribe | undefined;
  let awaited: { resolve: (code: number) => void; reject: (error: unknown) => void } | undefined;

  const startLimit = (): Unsubscribe => clock.after(ANSWER_MS, () => link.close());

  function restartLimit(): void {
    cancelLimit?.();
    cancelLimit = awaited && startLimit();
  }

  link.subscribe(controlPoint, (bytes) => {
    const reply = decodeRacpReply(bytes);
    if (!reply.ok || !('responseCode' in reply.value)) return;
    awaited?.resolve(reply.value.responseCode);
    awaited = undefined;
    restartLimit();
  });
  link.onClose(() => {
    isOpen = false;
    awaited?.reject(new Error('The link closed.'));
    awaited = undefined;
    restartLimit();
  });

  return {
    isOpen: () => isOpen,
    async read(characteristic, decode) {
      for (let tries = 0; tries < READ_TRIES; tries += 1) {
        const decoded = decode(await link.read(characteristic).finally(startLimit()));
        if (decoded.ok) return decoded.value;
      }
      throw new Error('The device’s answer cannot be read.');
    },
    write: (characteristic, bytes) => link.write(characteristic, bytes).finally(startLimit()),
    report: (request) =>
      new Promise((resolve, reject) => {
        awaited = { resolve, reject };
        restartLimit();
        link.write(controlPoint, request).catch(reject);
      }),
    heard: restartLimit,
  };
}
