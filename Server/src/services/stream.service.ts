import { setTimeout as sleep } from 'node:timers/promises';
import {
  SECOND_MS,
  STREAM_UNAUTHORIZED,
  streamHelloSchema,
  streamReplySchema,
} from '@companion/core';
import { HTTPException } from 'hono/http-exception';
import type { RawData, WebSocket } from 'ws';
import { SERVER_LIMITS } from '../config/limits.config';
import type { Runtime } from '../types/app.types';
import { createConnection, type Connection } from './connection.service';
import { NOTIFY_CHANNEL, type Topic } from './notify.service';
import { renewPresence, endPresence } from './presence.service';
import { SIGN_IN_AGAIN, type SignIns } from './sign-in.service';

export const STREAM_PATH = '/alerts/stream';

const HELLO_WITHIN_MS = 10 * SECOND_MS;
const TRY_AGAIN_LATER = 1013;
const BEATS_AT_ONCE = 40;
const BETWEEN_BEATS_MS = 8;

/** This server's sockets. What they are sent comes from the database, whichever server wrote it. */
export interface Stream {
  accept(socket: WebSocket): void;
  beat(): Promise<void>;
  /** Resolves once the sockets that have closed no longer count as reachable, and run no query. */
  departed(): Promise<void>;
}

function parseJson(data: RawData): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/** The newest stay, since a phone that reconnects leaves dead sockets behind. */
function dropOldest(sockets: WebSocket[], most: number): void {
  for (const socket of sockets.slice(0, -most)) socket.terminate();
}

export async function openStream(runtime: Runtime, signIns: SignIns): Promise<Stream> {
  const byUser = new Map<string, Set<Connection>>();
  const withoutHello = new Set<WebSocket>();
  const departures = new Set<Promise<void>>();
  let listening = false;

  const everyone = (): Connection[] => [...byUser.values()].flatMap((own) => [...own]);
  const report = (err: unknown): void => runtime.log.error({ err }, 'The alert stream failed');

  /** Renews their presence, and closes those whose sign-in has ended. Resolves to the rest. */
  async function check(connections: Connection[]): Promise<Connection[]> {
    if (connections.length === 0) return [];
    const standing = await renewPresence(runtime, connections);
    for (const { id, socket } of connections) {
      if (!standing.has(id)) socket.close(STREAM_UNAUTHORIZED, SIGN_IN_AGAIN);
    }
    // One that closed meanwhile has just been renewed after it left.
    const gone = connections.filter(({ socket }) => socket.readyState === socket.CLOSED);
    for (const connection of gone) depart(connection);
    return connections.filter(({ socket }) => socket.readyState === socket.OPEN);
  }

  function depart({ id, idle }: Connection): void {
    const departure = endPresence(runtime.db, id)
      .then(idle)
      .catch(report)
      .finally(() => departures.delete(departure));
    departures.add(departure);
  }

  async function join(connection: Connection): Promise<void> {
    const { socket, caller } = connection;
    const own = byUser.get(caller.userId) ?? new Set();
    byUser.set(caller.userId, own.add(connection));
    dropOldest(
      [...own].map((other) => other.socket),
      SERVER_LIMITS.socketsPerAccount,
    );
    socket.on('message', (data) => {
      const reply = streamReplySchema.safeParse(parseJson(data)).data;
      if (reply) connection.receive(reply);
    });
    socket.once('close', () => {
      own.delete(connection);
      if (own.size === 0) byUser.delete(caller.userId);
      depart(connection);
    });
    await check([connection]);
    // It may have been polling, and must not count as reachable for that after this socket closes.
    await endPresence(runtime.db, caller.signInId);
    await connection.refreshAll();
  }

  async function greet(socket: WebSocket, message: unknown): Promise<void> {
    const hello = streamHelloSchema.safeParse(message).data;
    const bearer = hello && (await signIns.readToken(hello.token));
    if (!hello || !bearer) return socket.close(STREAM_UNAUTHORIZED, SIGN_IN_AGAIN);
    const inTurn = runtime.queues.account(bearer.userId, 'greetings');
    await inTurn(async () => {
      if (socket.readyState !== socket.OPEN) return;
      const caller = await signIns.identify(bearer);
      if (!caller) return socket.close(STREAM_UNAUTHORIZED, SIGN_IN_AGAIN);
      if (socket.readyState !== socket.OPEN) return;
      await join(createConnection(runtime, socket, caller, hello));
    });
  }

  runtime.newAlarms.on('accepted', (caregiverId, delivery) => {
    for (const connection of byUser.get(caregiverId) ?? []) connection.offer(delivery);
  });
  await runtime.listen(NOTIFY_CHANNEL, {
    onPayload(payload) {
      const [topic, userId] = payload.split(':') as [Topic, string];
      const connections = [...(byUser.get(userId) ?? [])];
      // The embedded database calls this in the middle of a commit.
      if (topic === 'signIns') queueMicrotask(() => void check(connections).catch(report));
      else for (const connection of connections) connection.refresh(topic);
    },
    onListening() {
      listening = true;
      const all = everyone();
      check(all)
        .catch(report)
        .finally(() => all.forEach((connection) => void connection.refreshAll()));
    },
    onLost() {
      if (listening) runtime.log.warn('Lost the database connection; reconnecting');
      listening = false;
    },
  });

  return {
    accept(socket) {
      const deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
      function stopWaiting(): void {
        clearTimeout(deadline);
        withoutHello.delete(socket);
      }
      withoutHello.add(socket);
      if (withoutHello.size > SERVER_LIMITS.socketsWithoutHello) {
        dropOldest([...withoutHello], SERVER_LIMITS.socketsWithoutHello);
      }
      // A faulty frame closes its socket. Without a listener it would end the process too.
      socket.on('error', () => undefined);
      socket.once('close', stopWaiting);
      socket.once('message', (data) => {
        stopWaiting();
        greet(socket, parseJson(data)).catch((error: unknown) => {
          if (!(error instanceof HTTPException)) report(error);
          socket.close(TRY_AGAIN_LATER);
        });
      });
    },
    async beat() {
      // With no heartbeat, phones turn to polling, and tell their owners if that fails too.
      if (!listening) return;
      for (const [index, connection] of (await check(everyone())).entries()) {
        // Thousands of heartbeats and their answers in one go would hold up an alarm.
        if (index > 0 && index % BEATS_AT_ONCE === 0) await sleep(BETWEEN_BEATS_MS);
        connection.beat();
      }
    },
    async departed() {
      await Promise.all(departures);
    },
  };
}
