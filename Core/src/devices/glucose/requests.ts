import { createTimer, SECOND_MS, type Clock, type Unsubscribe } from '../../model';
import type { Characteristic, Link } from '../../ports';
import { decodeRacpReply, type Decoded } from './sig';

/** Bluetooth's own limit for an answer. */
const ANSWER_MS = 30 * SECOND_MS;
const READ_TRIES = 3;

/** Requests on one link. One that goes unanswered closes the link, so none waits for ever. */
export interface Requests {
  read<T>(characteristic: Characteristic, decode: (bytes: Uint8Array) => Decoded<T>): Promise<T>;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Asks for stored records, and gives the response code that follows the last of them. */
  report(request: Uint8Array): Promise<number>;
  /** Call this for each record that arrives, so that a long report does not time out. */
  extendReport(): void;
}

export function openRequests(clock: Clock, link: Link, controlPoint: Characteristic): Requests {
  let awaited: { resolve: (code: number) => void; reject: (error: unknown) => void } | undefined;
  const reportTimeout = createTimer(clock, () => link.close());

  const startTimeout = (): Unsubscribe => clock.after(ANSWER_MS, () => link.close());

  link.subscribe(controlPoint, (bytes) => {
    const reply = decodeRacpReply(bytes);
    if (!reply.ok || !('responseCode' in reply.value)) return;
    reportTimeout.cancel();
    awaited?.resolve(reply.value.responseCode);
    awaited = undefined;
  });
  link.onClose(() => {
    reportTimeout.stop();
    awaited?.reject(new Error('The link closed.'));
  });

  return {
    async read(characteristic, decode) {
      for (let tries = 0; tries < READ_TRIES; tries += 1) {
        const decoded = decode(await link.read(characteristic).finally(startTimeout()));
        if (decoded.ok) return decoded.value;
      }
      throw new Error('The device’s answer cannot be read.');
    },
    write: (characteristic, bytes) => link.write(characteristic, bytes).finally(startTimeout()),
    report: (request) =>
      new Promise((resolve, reject) => {
        awaited = { resolve, reject };
        reportTimeout.restart(ANSWER_MS);
        link.write(controlPoint, request).catch(reject);
      }),
    extendReport() {
      if (awaited) reportTimeout.restart(ANSWER_MS);
    },
  };
}
