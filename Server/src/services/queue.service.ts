import { performance } from 'node:perf_hooks';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';

export const TOO_BUSY = 'Too many requests at once. Try again shortly.';

/** Runs the job when it is its turn. Rejects with a 429 if too many are waiting. */
type Queue = <T>(job: () => Promise<T>) => Promise<T>;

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
/** A job that kept the thread busy for longer is followed by a rest even if nothing was waiting. */
const HEAVY_MS = 50;

interface QueueRules {
  atOnce: number;
  maxWaiting?: number;
  /** Its jobs carry alarms, so they follow each other without a rest. */
  urgent?: boolean;
}

interface OpenQueue {
  limit: LimitFunction;
  jobs: number;
  restUntilMs: number;
}

/**
 * One queue for each key, kept only while it has work. Parsing, and the embedded database, work on
 * the one thread that also relays alarms. So under load each job is followed by a rest, as long as
 * the time for which that thread was busy during it.
 */
function queuesOf(
  { atOnce, maxWaiting = Infinity, urgent }: QueueRules,
  embedded: boolean,
): (key: string) => Queue {
  const open = new Map<string, OpenQueue>();

  async function run<T>(queue: OpenQueue, job: () => Promise<T>): Promise<T> {
    // Without a pause a job can end before the next request is even read, so that a burst would
    // never be seen to wait, and would hold the thread from its first request to its last.
    if (urgent) return embedded ? nextTurn().then(job) : job();
    const restMs = queue.restUntilMs - performance.now();
    await (restMs > 0 ? sleep(restMs) : nextTurn());
    const start = performance.eventLoopUtilization();
    try {
      return await job();
    } finally {
      const busyMs = Math.min(performance.eventLoopUtilization(start).active, LONGEST_REST_MS);
      if (queue.jobs > atOnce || busyMs > HEAVY_MS) queue.restUntilMs = performance.now() + busyMs;
    }
  }

  function closeIfIdle(key: string): void {
    const queue = open.get(key);
    if (!queue || queue.jobs > 0) return;
    const restMs = queue.restUntilMs - performance.now();
    if (restMs > 0) setTimeout(closeIfIdle, restMs, key).unref();
    else open.delete(key);
  }

  return (key) => async (job) => {
    const queue = open.get(key) ?? { limit: pLimit(atOnce), jobs: 0, restUntilMs: 0 };
    if (queue.jobs >= atOnce + maxWaiting) throw refusal(429, TOO_BUSY);
    queue.jobs++;
    open.set(key, queue);
    try {
      return await queue.limit(() => run(queue, job));
    } finally {
      queue.jobs--;
      closeIfIdle(key);
    }
  };
}

export function createQueues({ embedded }: { embedded: boolean }): Queues {
  const {
    waitingRequestsPerAccount: maxWaiting,
    waitingSignIns,
    socketsPerAccount,
  } = SERVER_LIMITS;
  const queues = (rules: QueueRules): ((key: string) => Queue) => queuesOf(rules, embedded);
  const byAccount = {
    alarms: queues({ atOnce: 2, maxWaiting, urgent: true }),
    sockets: queues({ atOnce: 2, urgent: true }),
    polls: queues({ atOnce: 1, maxWaiting }),
    requests: queues({ atOnce: embedded ? 1 : 2, maxWaiting }),
    greetings: queues({ atOnce: 1, maxWaiting: socketsPerAccount }),
  };
  return {
    account: (userId, kind) => byAccount[kind](userId),
    feed: queues({ atOnce: 1, urgent: true }),
    bulk: queues({ atOnce: embedded ? 1 : 2 })('all'),
    passwords: queues({ atOnce: 2, maxWaiting: waitingSignIns })('all'),
    // After a restart every phone may need one at the same moment, before it can send an alarm.
    refreshes: queues({
      atOnce: embedded ? 1 : 4,
      maxWaiting: 10 * waitingSignIns,
      urgent: true,
    })('all'),
  };
}
