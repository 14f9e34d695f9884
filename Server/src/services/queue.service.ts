import { performance } from 'node:perf_hooks';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';

export const TOO_BUSY = 'Too many requests at once. Try again shortly.';

/** Runs the job when it is its turn. Rejects with a 429 if too many are waiting. */
export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Where work waits, so that no account's load holds up another family's alarm. */
export interface Queues {
  /** Each account has its own of each kind, so that its uploads cannot delay its alarms either. */
  account(userId: string, kind: 'alarms' | 'sockets' | 'polls' | 'requests' | 'greetings'): Queue;
  /** The changes to one patient's feed, one at a time. */
  feed(patientId: string): Queue;
  /** Everyone's large uploads and pages of records. */
  bulk: Queue;
  /** Everyone's password checks. They share Node's four worker threads with token checks. */
  passwords: Queue;
  refreshes: Queue;
}

const LONGEST_REST_MS = 500;

interface QueueRules {
  atOnce: number;
  maxWaiting?: number;
  /** Its jobs carry alarms, so they follow each other without a rest. */
  urgent?: boolean;
}

/**
 * One queue for each key, kept only while it has work. Parsing, and the embedded database, work on
 * the one thread that also relays alarms. So a job that had to wait first leaves that thread free
 * for as long as it was busy during the job before.
 */
function queuesOf({ atOnce, maxWaiting = Infinity, urgent }: QueueRules): (key: string) => Queue {
  const open = new Map<string, { limit: LimitFunction; jobs: number; busyMs: number }>();
  return (key) => async (job) => {
    const queue = open.get(key) ?? { limit: pLimit(atOnce), jobs: 0, busyMs: 0 };
    if (queue.jobs >= atOnce + maxWaiting) throw refusal(429, TOO_BUSY);
    const waits = queue.jobs++ >= atOnce;
    open.set(key, queue);
    try {
      return await queue.limit(async () => {
        if (waits) await (urgent ? nextTurn() : sleep(Math.min(queue.busyMs, LONGEST_REST_MS)));
        const start = performance.eventLoopUtilization();
        try {
          return await job();
        } finally {
          queue.busyMs = performance.eventLoopUtilization(start).active;
        }
      });
    } finally {
      if (--queue.jobs === 0) open.delete(key);
    }
  };
}

export function createQueues({ embedded }: { embedded: boolean }): Queues {
  const {
    waitingRequestsPerAccount: maxWaiting,
    waitingSignIns,
    socketsPerAccount,
  } = SERVER_LIMITS;
  const byAccount = {
    alarms: queuesOf({ atOnce: 2, maxWaiting, urgent: true }),
    sockets: queuesOf({ atOnce: 2, urgent: true }),
    polls: queuesOf({ atOnce: 1, maxWaiting }),
    requests: queuesOf({ atOnce: embedded ? 1 : 2, maxWaiting }),
    greetings: queuesOf({ atOnce: 1, maxWaiting: socketsPerAccount }),
  };
  return {
    account: (userId, kind) => byAccount[kind](userId),
    feed: queuesOf({ atOnce: 1, urgent: true }),
    bulk: queuesOf({ atOnce: embedded ? 1 : 2 })('all'),
    passwords: queuesOf({ atOnce: 2, maxWaiting: waitingSignIns })('all'),
    // After a restart every phone may need one at the same moment, before it can send an alarm.
    refreshes: queuesOf({
      atOnce: embedded ? 1 : 4,
      maxWaiting: 10 * waitingSignIns,
      urgent: true,
    })('all'),
  };
}
