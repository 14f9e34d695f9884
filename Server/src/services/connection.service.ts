import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  ALARMS_PER_MESSAGE,
  type AlarmDelivery,
  type AlarmReceipt,
  type Receipts,
  type StreamMessage,
  type StreamReply,
} from '@companion/core';
import type { WebSocket } from 'ws';
import { isOwnerGone } from '../middleware/errors';
import type { Caller, Runtime } from '../types/app.types';
import type { Topic } from './notify.service';
import { accountMessages, peopleMessages } from './overview.service';
import type { Presence } from './presence.service';
import { confirm } from './receipt.service';
import { skipConfirmed, waitingAlarms } from './relay.service';

const RETRY_MS = 500;
const UNREAD_BYTES = 8 * 1024 * 1024;

/** One signed-in socket. */
export interface Connection extends Presence {
  readonly socket: WebSocket;
  /** Sends what has changed. */
  refresh(topic: Exclude<Topic, 'signIns'>): void;
  /** Looks at everything again, as after changes may have been missed. Never rejects. */
  refreshAll(): Promise<void>;
  /** Sends an alarm that is being stored. The stored one follows. */
  offer(delivery: AlarmDelivery): void;
  receive(reply: StreamReply): void;
  /** Resolves once no query of its own is under way. */
  idle(): Promise<void>;
  /** Sends a heartbeat, and again whatever was not confirmed since the one before. */
  beat(): void;
}

/** In the order in which they are done. `allAlarms` includes those that were sent before. */
const JOBS = ['confirmations', 'allAlarms', 'alarms', 'overview', 'account'] as const;
type Job = (typeof JOBS)[number];

export function createConnection(
  runtime: Runtime,
  socket: WebSocket,
  caller: Caller,
  hello: { muted?: boolean },
): Connection {
  const { db, log, timing, queues } = runtime;
  const due = new Set<Job>();
  const confirmations: Receipts[] = [];
  /** For each alarm that was sent and not confirmed: its place, and the heartbeat it went in. */
  const unconfirmed = new Map<string, { seq: number; beat: number }>();
  const keyOf = ({ source, alarmId }: AlarmReceipt): string => `${source}:${alarmId}`;
  /** For each source, the place up to which alarms have been sent. */
  let sent: Record<string, number> = {};
  /** A full message left older alarms out. They follow once it is confirmed. */
  let hasBacklog = false;
  let working: Promise<void> | undefined;
  let isGreeted = false;
  /** Those whose alarms the client can place. */
  let knownIds = [caller.userId];
  let failing = false;
  let muted = hello.muted === true;
  let beats = 0;
  let unansweredBeats = 0;

  const send = (message: StreamMessage): void => socket.send(JSON.stringify(message));

  async function sendOverview(): Promise<void> {
    for (const message of await peopleMessages(db, caller)) {
      send(message);
      if (message.kind === 'patients') knownIds = message.patients.map(({ id }) => id);
    }
    isGreeted = true;
  }

  async function sendAlarms(): Promise<void> {
    const waiting = await waitingAlarms(db, caller, sent);
    // A client must know of a patient before it gets that patient's first alarm.
    if (!waiting.every(({ patientId }) => knownIds.includes(patientId))) await sendOverview();
    const alarms = waiting.filter(
      ({ receipt }) => unconfirmed.get(keyOf(receipt))?.seq !== receipt.seq,
    );
    if (alarms.length > 0) send({ kind: 'alarms', alarms });
    for (const { receipt } of alarms) {
      unconfirmed.set(keyOf(receipt), { seq: receipt.seq, beat: beats });
      sent[receipt.source] = Math.max(receipt.seq, sent[receipt.source] ?? 0);
    }
    hasBacklog ||= waiting.length === ALARMS_PER_MESSAGE;
  }

  /** Between searches, so that none finds the version which only adds this client's own receipt. */
  async function storeConfirmations(): Promise<void> {
    // One that fails is not tried again: the alarms that it names are sent again instead.
    const taken = confirmations.splice(0, 1);
    if (confirmations.length > 0) due.add('confirmations');
    else socket.resume();
    for (const answer of taken) {
      await confirm(runtime, caller, answer);
      for (const receipt of answer.receipts) {
        const key = keyOf(receipt);
        if (unconfirmed.get(key)?.seq === receipt.seq) unconfirmed.delete(key);
      }
    }
    if (hasBacklog && unconfirmed.size === 0) due.add('allAlarms');
  }

  const jobs: Record<Job, () => Promise<void>> = {
    confirmations: storeConfirmations,
    async allAlarms() {
      if (!isGreeted) await sendOverview();
      unconfirmed.clear();
      [sent, hasBacklog] = [{}, false];
      await sendAlarms();
      await skipConfirmed(db, caller);
    },
    alarms: sendAlarms,
    overview: sendOverview,
    account: async () => (await accountMessages(db, caller)).forEach(send),
  };

  /** A receipt that has arrived is stored even if the socket has closed since. */
  const nextJob = (): Job | undefined =>
    JOBS.find(
      (job) => due.has(job) && (job === 'confirmations' || socket.readyState === socket.OPEN),
    );

  /** One query at a time, so that messages leave in order and a burst of changes costs one. */
  async function work(): Promise<void> {
    try {
      for (let job = nextJob(); job; job = nextJob()) {
        due.delete(job);
        // A long backlog takes rests, as polls do, so that it holds up no other family's alarm.
        await queues.account(caller.userId, hasBacklog ? 'polls' : 'sockets')(jobs[job]);
      }
      failing = false;
    } catch (err) {
      if (!failing && !isOwnerGone(err)) log.error({ err }, 'Relaying failed; retrying');
      failing = true;
      setTimeout(() => void refreshAll(), RETRY_MS).unref();
    } finally {
      working = undefined;
    }
  }

  function run(...wanted: Job[]): Promise<void> {
    for (const job of wanted) due.add(job);
    // The database tells of a change before it answers the writer, whose alarm should leave first.
    return (working ??= nextTurn().then(work));
  }

  const refreshAll = (): Promise<void> =>
    run('allAlarms', 'account', ...(isGreeted ? (['overview'] as const) : []));

  return {
    id: randomUUID(),
    caller,
    get muted() {
      return muted;
    },
    socket,
    refresh: (topic) => void run(topic),
    refreshAll,
    offer(delivery) {
      if (knownIds.includes(delivery.patientId)) send({ kind: 'alarms', alarms: [delivery] });
    },
    idle: async () => working,
    receive(reply) {
      unansweredBeats = 0;
      if (reply.kind === 'alive') muted = reply.muted === true;
      if (reply.kind !== 'received') return;
      // Reading waits for the database, so that no client can pile up work without bound.
      socket.pause();
      confirmations.push(reply);
      void run('confirmations');
    },
    beat() {
      // The app itself must answer: a suspended one can keep its socket and sound nothing.
      if (++unansweredBeats * timing.heartbeatMs >= timing.presenceMs) return socket.terminate();
      if (socket.bufferedAmount > UNREAD_BYTES) return socket.terminate();
      // A heartbeat promises that alarms would get through.
      if (isGreeted && !failing) send({ kind: 'heartbeat' });
      beats++;
      const isOverdue = [...unconfirmed.values()].some(({ beat }) => beat < beats - 1);
      // Places are soon forgotten, since a database restored from a backup uses them again.
      const isDone = unconfirmed.size === 0 && Object.keys(sent).length > 0;
      if (isOverdue || isDone) void run('allAlarms');
    },
  };
}
