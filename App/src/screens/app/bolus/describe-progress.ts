import { formatUnits, type Patch, type TrackedBolus } from '@companion/core';
import { describeBolus, type BolusDescription } from '@/components/bolus/describe-bolus';
import { formatClock } from '@/lib/time';

interface Progress extends BolusDescription {
  /** What to do next. */
  next?: string;
  /** The phone is waiting for word that the patch has not given. */
  unheard?: boolean;
}

const KEEP_CLOSE = 'Keep the phone next to the patch.';
const TAKE_OFF = 'To be sure that insulin stops, take the patch off your body.';

export const CANCEL_NEWS = {
  asked: 'Waiting for the patch to confirm the cancel.',
  unanswered: 'The patch has not answered the cancel, so delivery may be continuing.',
};

function describeOpen({ bolus, cancel }: TrackedBolus, patch?: Patch): Progress {
  const record = describeBolus(bolus);
  const { lines } = record;
  if (bolus.unconfirmed) {
    return {
      ...record,
      lines: cancel ? [...lines, CANCEL_NEWS[cancel]] : lines,
      next:
        cancel === 'unanswered'
          ? `${KEEP_CLOSE} ${TAKE_OFF}`
          : `Do not give this dose again yet. ${KEEP_CLOSE} The app keeps checking, and resends nothing.`,
      unheard: true,
    };
  }
  if (cancel === 'unanswered') {
    return {
      title: 'Cancel not confirmed',
      tone: 'warning',
      lines: [CANCEL_NEWS.unanswered, ...lines],
      next: `${KEEP_CLOSE} Cancel again. ${TAKE_OFF}`,
      unheard: true,
    };
  }
  if (cancel) return { title: 'Cancelling', tone: 'caution', lines: [CANCEL_NEWS.asked, ...lines] };
  if (bolus.state === 'pending') return record;
  if (patch && patch.link !== 'connected') {
    const since = `Last heard at ${formatClock(patch.lastHeardAtMs)}.`;
    return {
      title: 'Connection lost',
      tone: 'caution',
      lines: [...lines, `${since} The patch goes on delivering without the phone.`],
      next: `Do not give this dose again. ${KEEP_CLOSE}`,
      unheard: true,
    };
  }
  return bolus.corrected
    ? { ...record, tone: 'caution', next: 'Do not give this dose again.' }
    : record;
}

function nextAfter({ bolus }: TrackedBolus): string | undefined {
  if (bolus.unconfirmed) {
    return 'Make sure that the old patch is off your body. The calculator shows this amount for as long as it could be acting.';
  }
  if (bolus.state === 'completed') {
    return bolus.corrected ? 'Do not give this dose again.' : undefined;
  }
  if (bolus.deliveredU > 0) {
    const restU = formatUnits(bolus.requestedU - bolus.deliveredU);
    return `${restU} U was not delivered, and will not be sent by itself. The delivered part counts as active insulin.`;
  }
  return 'No insulin was delivered, and nothing is sent again by itself.';
}

/** A bolus as it stands now: its record's words, with what the link and a cancel add to them. */
export function describeProgress(tracked: TrackedBolus, patch?: Patch): Progress {
  return tracked.open
    ? describeOpen(tracked, patch)
    : { ...describeBolus(tracked.bolus), next: nextAfter(tracked) };
}
