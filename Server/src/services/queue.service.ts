import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';

export const TOO_BUSY = 'Too many requests at once. Try again shortly.';

/** Runs the job when it is its turn. Rejects with a 429 if too many are waiting. */
export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Where work waits, so that no account's load holds up another family's alarm. */
export interface Queues {
  /** Each account has its own of each kind, so that its uploads cannot delay its alarms either. */
  account(userId: string, kind: 'requests' | 'alarms' | 'greetings' | 'sockets'): Queue;
  /** The changes to one patient's feed, one at a time. */
  feed(patientId: string): Queue;
  /** Everyone's large uploads and pages of records. */
  bulk: Queue;
  /** Everyone's password checks. They share Node's four worker threads with token checks. */
  passwords: Queue;
  refreshes: Queue;
}

/** One queue for each key, kept only while it has work. */
function queuesOf(atOnce: number, maxWaiting = Infinity): (key: string) => Queue {
  const open = new Map<string, { limit: LimitFunction; jobs: number }>();
  return (key) => async (job) => {
    const queue = open.get(key) ?? { limit: pLimit(atOnce), jobs: 0 };
    if (queue.jobs >= atOnce + maxWaiting) throw refusal(429, TOO_BUSY);
    const waits = queue.jobs++ >= atOnce;
    open.set(key, queue);
    try {
      // The embedded database works on this thread, so without a pause between two jobs no other
      // request would be read until the queue was empty.
      return await queue.limit(waits ? () => nextTurn().then(job) : job);
    } finally {
      if (--queue.jobs === 0) open.delete(key);
    }
  };
}

export function createQueues({ embedded }: { embedded: boolean }): Queues {
  const requests = queuesOf(2, SERVER_LIMITS.waitingRequestsPerAccount);
  const greetings = queuesOf(1, SERVER_LIMITS.socketsPerAccount);
  const signIns = queuesOf(2, SERVER_LIMITS.waitingSignIns);
  return {
    account: (userId, kind) => (kind === 'greetings' ? greetings : requests)(`${kind}:${userId}`),
    feed: queuesOf(1),
    bulk: queuesOf(embedded ? 1 : 3)('all'),
    passwords: signIns('passwords'),
    // After a restart every phone may need one at the same moment.
    refreshes: queuesOf(embedded ? 1 : 4, 10 * SERVER_LIMITS.waitingSignIns)('all'),
  };
}
