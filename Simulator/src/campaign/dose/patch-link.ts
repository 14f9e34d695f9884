import { decodeReport, joinFragments, TAG_BYTES } from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import type { Central } from '../../radio';
import type { Context } from './context';
import { ANSWER_WITHIN_MS } from './judge-commands';

/** A report of no more bytes holds no event, and is not worth decoding. */
const STATUS_FRAME_BYTES = 48;

/** The next frame to a patch waits this long. */
export interface FrameHold {
  ms: number;
  overtaken: boolean;
  /** When that frame reached the hold. */
  startedAtMs?: number;
}

/** Adds a patch whose frames pass the campaign, to be held back and to show which situations arise. */
export function addWatchedPatch(
  context: Context,
  hold: () => FrameHold | undefined,
): SimulatedPatch {
  const { rig, tally, transmissions } = context;
  const { clock } = rig.time;
  const patch = rig.addPatch();
  const eventTimesMs: number[] = [];
  context.eventTimesMs.set(patch, eventTimesMs);

  function onReport(frame: Uint8Array): void {
    const report = frame.length > STATUS_FRAME_BYTES && decodeReport(frame.subarray(0, -TAG_BYTES));
    if (!report) return;
    const { firstEvent, eventCount } = report.status;
    if (firstEvent + report.events.length < eventCount) tally.situations.add('partialHistory');
    report.events.forEach(({ atMs }, index) => (eventTimesMs[firstEvent + index] = atMs));
  }

  function connect(central: Central): void {
    const join = joinFragments(onReport);
    patch.connect({
      maxNotifyBytes: central.maxNotifyBytes,
      notify(characteristic, bytes) {
        join(bytes);
        central.notify(characteristic, bytes);
      },
    });
  }

  const write: SimulatedPatch['write'] = (characteristic, bytes) => {
    const { bolusCommandIds } = patch.ledger;
    const arrived = bolusCommandIds.length;
    patch.write(characteristic, bytes);
    const id = bolusCommandIds[arrived];
    const sent =
      id &&
      transmissions.find(({ serial, commandId }) => serial === patch.serial && commandId === id);
    if (sent && clock.wallMs() > sent.atMs + ANSWER_WITHIN_MS)
      tally.situations.add('commandPastDeadline');
  };

  function writeOrHold(...frame: Parameters<typeof write>): void {
    const held = hold();
    if (!held) return write(...frame);
    const sinceMs = clock.wallMs() - (held.startedAtMs ??= clock.wallMs());
    // The fragments of one frame arrive in the same millisecond.
    const waits = sinceMs === 0 || (!held.overtaken && sinceMs < held.ms);
    if (waits) clock.after(held.ms - sinceMs, () => write(...frame));
    else write(...frame);
  }

  rig.radio.add({ ...patch, connect, write: writeOrHold });
  return patch;
}
