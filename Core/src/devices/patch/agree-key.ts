import { equalBytes } from '@noble/curves/utils.js';
import { accept, refuse, SECOND_MS, type Clock, type Outcome } from '../../model';
import type { Advertisement, Link, Radio } from '../../ports';
import { openFrameLink } from './frames';
import { PATCH_VERSION } from './gatt';
import { ALREADY_PAIRED, pairingOffer, readPairingAnswer, type KeyPair } from './keys';

/** Long enough for the system's own Bluetooth pairing dialog. */
const TIMEOUT_MS = 60 * SECOND_MS;
const REPEAT_MS = 2 * SECOND_MS;

const NO_ANSWER = refuse('The patch did not answer. Hold the phone next to it and try again.');
const BOUND_ELSEWHERE = refuse('This patch is already paired with a phone. Use a new patch.');

/** Bonds, and makes the key that authenticates every later frame. Its first use binds the patch. */
export function agreePatchKey(
  { clock, radio }: { clock: Clock; radio: Radio },
  found: Advertisement,
  phone: KeyPair,
): Promise<Outcome<Uint8Array>> {
  return new Promise((resolve) => {
    let link: Link | undefined;
    let finished = false;
    const cancelTimeout = clock.after(TIMEOUT_MS, () => finish(NO_ANSWER));

    function finish(outcome: Outcome<Uint8Array>): void {
      finished = true;
      cancelTimeout();
      resolve(outcome);
      link?.close();
    }

    function onFrame(frame: Uint8Array): void {
      if (equalBytes(frame, ALREADY_PAIRED)) return finish(BOUND_ELSEWHERE);
      const key = readPairingAnswer(frame, phone, found.serial);
      if (key) finish(accept(key));
    }

    async function offer(opened: Link): Promise<void> {
      if (finished) return opened.close();
      link = opened;
      opened.onClose(() => {
        link = undefined;
        finish(NO_ANSWER);
      });
      // Without a bond, a phone that has restarted may never find the patch again.
      await opened.read(PATCH_VERSION);
      const send = openFrameLink(opened, onFrame);
      const repeat = (): void => {
        if (finished) return;
        send(pairingOffer(phone));
        clock.after(REPEAT_MS, repeat);
      };
      repeat();
    }

    radio
      .open()
      .then(() => radio.connect(found.address))
      .then(offer)
      .catch(() => finish(NO_ANSWER));
  });
}
