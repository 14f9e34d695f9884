import { EventEmitter, once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ACCESS_TOKEN_SECONDS, MINUTE_MS, SECOND_MS } from '@companion/core';
import { createAdaptorServer } from '@hono/node-server';
import type { DestinationStream } from 'pino';
import { WebSocketServer } from 'ws';
import { createApp, type AppOptions } from './app';
import { openDatabase } from './config/db.config';
import { SERVER_LIMITS } from './config/limits.config';
import { createLogger } from './config/logger.config';
import { DEFAULT_TIMING, type Timing } from './config/timing.config';
import { replacePassword } from './services/account.service';
import { createQueues } from './services/queue.service';
import { createSignIns, loadSecret } from './services/sign-in.service';
import { openStream, STREAM_PATH } from './services/stream.service';
import { startUpkeep } from './services/upkeep.service';
import type { Runtime } from './types/app.types';
import type { DatabaseOptions } from './types/database.types';

const GOING_AWAY = 1001;
/** Past Node's own 511, a phone's attempt to connect is dropped and repeated a second later. */
const WAITING_CONNECTIONS = 4096;
const DRAIN_MS = 3 * SECOND_MS;

export interface ServerOptions extends DatabaseOptions, AppOptions {
  /** Any free port, unless given. */
  port?: number;
  host?: string;
  accessTokenSeconds?: number;
  timing?: Partial<Timing>;
  /** Standard error, unless given. */
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  /** Lets requests finish, closes the sockets and then the database. */
  close(): Promise<void>;
}

async function drain(http: Server, sockets: WebSocketServer): Promise<void> {
  const closed = [http, ...sockets.clients].map(
    (open) => new Promise((resolve) => open.once('close', resolve)),
  );
  http.close();
  for (const socket of sockets.clients) socket.close(GOING_AWAY);
  const reaper = setInterval(() => http.closeIdleConnections(), 20);
  const deadline = setTimeout(() => {
    http.closeAllConnections();
    for (const socket of sockets.clients) socket.terminate();
  }, DRAIN_MS);
  await Promise.all(closed);
  clearInterval(reaper);
  clearTimeout(deadline);
}

async function serve(runtime: Runtime, options: ServerOptions): Promise<RunningServer> {
  const { port = 0, host = '127.0.0.1', accessTokenSeconds = ACCESS_TOKEN_SECONDS } = options;
  const signIns = createSignIns(runtime, accessTokenSeconds);
  const stream = await openStream(runtime, signIns);
  const app = createApp(runtime, signIns, options);

  const http = createAdaptorServer({ fetch: app.fetch }) as Server;
  // Sockets bypass the router. A new connection waits behind all that came before it, so each must
  // cost little.
  const maxPayload = SERVER_LIMITS.receiptBytes;
  const sockets = new WebSocketServer({ noServer: true, path: STREAM_PATH, maxPayload });
  http.on('upgrade', (request, socket, head) =>
    sockets.handleUpgrade(request, socket, head, stream.accept),
  );
  // Longer than a proxy keeps an idle connection, so that none is reused just as it closes.
  http.keepAliveTimeout = 2.5 * MINUTE_MS;
  // A body that has stopped arriving holds memory. Node's own limit is five minutes.
  http.requestTimeout = MINUTE_MS;
  await once(http.listen({ port, host, backlog: WAITING_CONNECTIONS }), 'listening');
  const stopUpkeep = startUpkeep(runtime, stream);

  async function shutDown(): Promise<void> {
    await Promise.all([drain(http, sockets), stopUpkeep()]);
    await stream.departed();
    await runtime.close();
  }
  let closing: Promise<void> | undefined;
  const address = host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${address}:${(http.address() as AddressInfo).port}`,
    close: () => (closing ??= shutDown()),
  };
}

export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const log = createLogger(options.logTo);
  const database = await openDatabase(options, log);
  const timing = { ...DEFAULT_TIMING, ...options.timing };
  const queues = createQueues({ embedded: !options.databaseUrl });
  const newAlarms: Runtime['newAlarms'] = new EventEmitter();
  try {
    const secret = await loadSecret(database.db);
    return await serve({ ...database, log, timing, queues, newAlarms, secret }, options);
  } catch (error) {
    await database.close();
    throw error;
  }
}

/**
 * Sets a new password and ends every sign-in of that account. Rejects with a message for the
 * operator. On the embedded database the server must be stopped first.
 */
export async function resetPassword(
  options: DatabaseOptions,
  email: string,
  password: string,
): Promise<void> {
  const database = await openDatabase(options, createLogger());
  try {
    await replacePassword(database, email, password);
  } finally {
    await database.close();
  }
}
