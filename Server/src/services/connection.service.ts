import { randomUUID } from 'node:crypto';
import {
  ALARMS_PER_MESSAGE,
  type AlarmReceipt,
  type StreamMessage,
  type StreamReply,
} from '@companion/core';
import type { WebSocket } from 'ws';
import type { Caller, Runtime } from '../types/app.types';
import type { Attendee } from './presence.service';
import { confirm, overviewFor, waitingAlarms } from './relay.service';

const RETRY_MS = 500;
const UNREAD_BYTES = 8 * 1024 * 1024;

/** One signed-in socket. */
export interface Connection extends Attendee {
  readonly socket: WebSocket;
  /** Sends what has changed, unless the client already has it. */
  refresh(...topics: ('overview' | 'alarms')[]): void;
  receive(reply: StreamReply): void;
  /** Sends a heartbeat, and again whatever was not confirmed since the one before. */
  beat(): void;
}

export function createConnection(
  runtime: Runtime,
  socket: WebSocket,
  caller: Caller,
  muted = false,
): Connection {
  const { db, log, timing } = runtime;
  const stale = new Set<'overview' | 'alarms'>();
  /** For each alarm that was sent and not confirmed: its place, and the heartbeat it went in. */
  const unconfirmed = new Map<string, { seq: number; beat: number }>();
  const keyOf = ({ source, alarmId }: AlarmReceipt): string => `${source}:${alarmId}`;
  let sent: Record<string, number> = {};
  let lastOverview = '';
  let sending = false;
  let failing = false;
  let beats = 0;
  let unansweredBeats = 0;
  let confirming = Promise.resolve();

  const send = (message: StreamMessage): void => socket.send(JSON.stringify(message));

  async function sendOverview(): Promise<void> {
    const overview = JSON.stringify(await overviewFor(db, caller));
    if (overview !== lastOverview) socket.send(overview);
    lastOverview = overview;
  }

  async function sendAlarms(): Promise<void> {
    const places = sent;
    const alarms = await waitingAlarms(db, caller, places);
    if (alarms.length === 0) return;
    // A client must know of a patient before it gets that patient's first alarm.
    if (caller.role === 'caregiver' && alarms.some((a) => !lastOverview.includes(a.patientId))) {
      await sendOverview();
    }
    send({ kind: 'alarms', alarms });
    for (const { receipt } of alarms) {
      places[receipt.source] = receipt.seq;
      unconfirmed.set(keyOf(receipt), { seq: receipt.seq, beat: beats });
    }
    if (alarms.length === ALARMS_PER_MESSAGE) stale.add('alarms');
  }

  /** One query at a time, so that messages leave in order and a burst of notices costs one. */
  async function flush(): Promise<void> {
    if (sending) return;
    sending = true;
    try {
      while (stale.size > 0 && socket.readyState === socket.OPEN) {
        if (stale.delete('overview')) await sendOverview();
        if (stale.delete('alarms')) await sendAlarms();
      }
      failing = false;
    } catch (err) {
      if (!failing) log.error({ err }, 'Relaying failed; retrying');
      failing = true;
      setTimeout(refresh, RETRY_MS, 'overview', 'alarms').unref();
    } finally {
      sending = false;
    }
  }

  function refresh(...topics: ('overview' | 'alarms')[]): void {
    for (const topic of topics) stale.add(topic);
    void flush();
  }

  async function store(receipts: AlarmReceipt[]): Promise<void> {
    await confirm(runtime, caller, receipts);
    for (const receipt of receipts) {
      const key = keyOf(receipt);
      if (unconfirmed.get(key)?.seq === receipt.seq) unconfirmed.delete(key);
    }
  }

  return {
    id: randomUUID(),
    signInId: caller.signInId,
    get muted() {
      return muted;
    },
    socket,
    refresh,
    receive(reply) {
      unansweredBeats = 0;
      if (reply.kind === 'alive') muted = reply.muted === true;
      if (reply.kind !== 'received') return;
      // Reading waits for the database, so that no client can pile up work without bound.
      socket.pause();
      confirming = confirming
        .then(() => store(reply.receipts))
        .catch((err: unknown) => log.error({ err }, 'Storing receipts failed'))
        .finally(() => socket.resume());
    },
    beat() {
      // The app itself must answer: a suspended one can keep its socket and sound nothing.
      if (++unansweredBeats * timing.heartbeatMs >= timing.presenceMs) return socket.terminate();
      if (socket.bufferedAmount > UNREAD_BYTES) return socket.terminate();
      // A heartbeat promises that alarms would get through.
      if (!failing) send({ kind: 'heartbeat' });
      beats++;
      if (![...unconfirmed.values()].some(({ beat }) => beat < beats - 1)) return;
      unconfirmed.clear();
      sent = {};
      refresh('alarms');
    },
  };
}
