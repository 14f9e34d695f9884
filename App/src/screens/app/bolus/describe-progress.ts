import { formatUnits, MINUTE_MS, type Patch, type TrackedBolus } from '@companion/core';
import { describeBolus, type BolusDescription } from '@/components/bolus/describe-bolus';
import { formatClock } from '@/lib/time';

interface Progress extends BolusDescription {
  /** The one thing to do next. */
  next?: string;
  /** The phone is waiting for an answer that the patch has not given. */
  unheard?: boolean;
  /** Only while the patch is heard to be delivering. */
  timeLeft?: string;
}

const DO_NOT_REPEAT = 'Don’t give this dose again.';
const TAKE_OFF = 'To be sure that insulin stops, take the patch off.';

export const CANCEL_NEWS = {
  asked: 'Waiting for the patch to stop.',
  unanswered: 'The patch hasn’t answered, so delivery may be continuing.',
};

function describeTimeLeft(leftMs: number): string {
  return leftMs < MINUTE_MS
    ? 'Under 1 min left'
    : `About ${Math.round(leftMs / MINUTE_MS)} min left`;
}

function describeOpen({ bolus, cancel, timeLeftMs }: TrackedBolus, patch?: Patch): Progress {
  const record = describeBolus(bolus);
  const { lines } = record;
  if (bolus.unconfirmed) {
    return {
      ...record,
      lines: cancel ? [...lines, CANCEL_NEWS[cancel]] : lines,
      next: cancel === 'unanswered' ? TAKE_OFF : 'Don’t repeat this dose until the patch answers.',
      unheard: true,
    };
  }
  if (cancel === 'unanswered') {
    return {
      title: 'Cancel not confirmed',
      tone: 'warning',
      lines: [CANCEL_NEWS.unanswered],
      next: TAKE_OFF,
      unheard: true,
    };
  }
  if (cancel) return { title: 'Cancelling', tone: 'caution', lines: [CANCEL_NEWS.asked] };
  if (bolus.state === 'pending') return record;
  if (patch && patch.link !== 'connected') {
    return {
      title: 'Connection lost',
      tone: 'caution',
      lines: [
        'The patch keeps delivering without the phone.',
        `It was last heard at ${formatClock(patch.lastHeardAtMs)}.`,
      ],
      next: DO_NOT_REPEAT,
      unheard: true,
    };
  }
  const timeLeft = timeLeftMs === undefined ? undefined : describeTimeLeft(timeLeftMs);
  return bolus.corrected
    ? { ...record, timeLeft, tone: 'caution', next: DO_NOT_REPEAT }
    : { ...record, timeLeft };
}

function nextAfter({ bolus, notGivenU }: TrackedBolus): string | undefined {
  if (bolus.unconfirmed) return 'Make sure the old patch is off your body.';
  if (bolus.state === 'completed') return bolus.corrected ? DO_NOT_REPEAT : undefined;
  if (bolus.deliveredU === 0) return undefined;
  return `The other ${formatUnits(notGivenU)} U was not given.`;
}

/** A bolus as it stands now: its record's words, with what the link and a cancel add to them. */
export function describeProgress(tracked: TrackedBolus, patch?: Patch): Progress {
  return tracked.open
    ? describeOpen(tracked, patch)
    : { ...describeBolus(tracked.bolus), next: nextAfter(tracked) };
}
