import {
  attempt,
  createTimer,
  SECOND_MS,
  streamMessageSchema,
  type StreamMessage,
  type StreamReply,
  type Unsubscribe,
} from '@companion/core';
import { clock } from './clock.service';

export type SocketClass = new (url: string) => WebSocket;

export const SOCKET_TIMING = {
  /** A socket with no first message by then is late. It may still open. */
  openWithinMs: 4 * SECOND_MS,
  /** The server's heartbeat comes every 10 s. A socket that misses two is dead. */
  silenceMs: 25 * SECOND_MS,
  firstRetryMs: 250,
  slowestRetryMs: 10 * SECOND_MS,
};

interface SocketOptions {
  url: string;
  Socket: SocketClass;
  timing: typeof SOCKET_TIMING;
  accessToken(): string;
  isMuted(): boolean;
  onMessage(message: StreamMessage): StreamReply | undefined;
  /** The socket has failed or is late, and is of no use until its next message. */
  onLost(): void;
}

/** A newer server may send kinds that this app does not know. */
function readMessage(data: unknown): StreamMessage | undefined {
  try {
    return streamMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/**
 * Keeps one socket open until stopped. It uses only what React Native's own WebSocket offers:
 * partysocket, for one, needs a global `MessageEvent`, which phones do not have.
 */
export function keepSocketOpen(options: SocketOptions): Unsubscribe {
  const { url, Socket, timing } = options;
  let retryMs = timing.firstRetryMs;
  /** Events from any socket but this one are ignored. */
  let current: WebSocket | undefined;
  const retry = createTimer(clock, connect);
  const silence = createTimer(clock, giveUp);
  // Giving up on a late socket would add load to a server that is slow because it is busy.
  const lateness = createTimer(clock, () => {
    silence.restart(timing.silenceMs);
    options.onLost();
  });

  function abandon(): void {
    const socket = current;
    current = undefined;
    for (const timer of [retry, silence, lateness]) timer.cancel();
    socket?.close();
  }

  function giveUp(): void {
    abandon();
    // Spread out, so that a server's restart does not bring every phone back in one instant.
    retry.start(retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(2 * retryMs, timing.slowestRetryMs);
    options.onLost();
  }

  function open(): void {
    const token = options.accessToken();
    const socket = (current = new Socket(url));
    socket.onopen = () => socket.send(JSON.stringify({ token, muted: options.isMuted() }));
    socket.onerror = socket.onclose = () => current === socket && giveUp();
    socket.onmessage = ({ data }) => {
      const message = current === socket ? readMessage(data) : undefined;
      if (!message) return;
      lateness.cancel();
      silence.restart(timing.silenceMs);
      retryMs = timing.firstRetryMs;
      const reply = options.onMessage(message);
      if (reply && socket.readyState === socket.OPEN) socket.send(JSON.stringify(reply));
    };
  }

  function connect(): void {
    lateness.start(timing.openWithinMs);
    if (!attempt(open)) giveUp();
  }

  connect();
  return abandon;
}
