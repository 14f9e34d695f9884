import {
  ALARMS_PER_MESSAGE,
  createTimer,
  pollReplySchema,
  SECOND_MS,
  type AccountVersion,
  type AlertChannel,
  type AlertEvent,
  type ChannelLink,
  type Receipts,
  type StreamMessage,
  type Unsubscribe,
} from '@companion/core';
import { createNanoEvents } from 'nanoevents';
import { receive } from './alert-channel-receiver';
import { keepSocketOpen, SOCKET_TIMING, type SocketClass } from './alert-channel-socket';
import { expectNoContent, parseReply } from './api-errors';
import type { Api } from './api.service';
import { clock } from './clock.service';

const TIMING = { ...SOCKET_TIMING, pollMs: 4 * SECOND_MS, requestMs: 8 * SECOND_MS };

interface ChannelOptions {
  api: Pick<Api, 'http' | 'accessToken'>;
  /** Whether an alarm that arrived now might go unheard. The server tells the patient. */
  isMuted?: () => boolean;
  /** The platform's own, unless given. */
  WebSocket?: SocketClass;
  timing?: Partial<typeof TIMING>;
}

export function createAlertChannel(options: ChannelOptions): AlertChannel {
  const { http, accessToken } = options.api;
  const { isMuted = (): boolean => false } = options;
  const timing = { ...TIMING, ...options.timing };
  const quickly = { timeout: timing.requestMs };
  const events = createNanoEvents<{ account(version: AccountVersion | undefined): void }>();

  function subscribe(handler: (event: AlertEvent) => void): Unsubscribe {
    let stopped = false;
    let isSocketLive = false;
    /** The present stretch of polling. An answer to an earlier one may be out of date. */
    let polling: object | undefined;
    let account: AccountVersion | undefined;
    const pollTimer = createTimer(clock, poll);

    /** A handler that fails on one event must still get the next. */
    function handled(event: AlertEvent): boolean {
      if (stopped) return false;
      try {
        handler(event);
        return true;
      } catch {
        return false;
      }
    }

    function take(message: StreamMessage): Receipts | undefined {
      if (message.kind === 'account') account = message;
      return receive(message, handled);
    }

    function report(link: ChannelLink): void {
      if (link === 'down') account = undefined;
      handled({ kind: 'link', link });
      events.emit('account', account);
    }

    const confirm = (receipts: Receipts): Promise<number> =>
      http.post('/alerts/received', receipts, quickly).then(
        () => receipts.receipts.length,
        () => 0,
      );

    /** A poll also renews an expired token, which the socket's next attempt then uses. */
    async function poll(): Promise<void> {
      const stretch = (polling ??= {});
      const params = { muted: isMuted() };
      const reply = await http
        .get('/alerts/poll', { ...quickly, params })
        .then((response) => parseReply(pollReplySchema, response))
        .catch(() => undefined);
      if (polling !== stretch) return;
      const answers = reply?.messages.flatMap((message) => take(message) ?? []) ?? [];
      report(reply ? 'polling' : 'down');

      const confirmed = await Promise.all(answers.map(confirm));
      if (polling !== stretch) return;
      pollTimer.restart(confirmed.includes(ALARMS_PER_MESSAGE) ? 0 : timing.pollMs);
    }

    function stopPolling(): void {
      pollTimer.cancel();
      polling = undefined;
    }

    const closeSocket = keepSocketOpen({
      url: http.getUri({ url: '/alerts/stream' }).replace(/^http/, 'ws'),
      Socket: options.WebSocket ?? WebSocket,
      timing,
      accessToken,
      isMuted,
      onMessage(message) {
        stopPolling();
        const receipts = take(message);
        if (message.kind === 'heartbeat' || !isSocketLive) report('socket');
        else if (message.kind === 'account') events.emit('account', account);
        isSocketLive = true;
        if (message.kind === 'heartbeat') return { kind: 'alive', muted: isMuted() };
        return receipts && { kind: 'received', ...receipts };
      },
      onLost() {
        isSocketLive = false;
        if (!polling) void poll();
      },
    });

    return () => {
      stopped = true;
      stopPolling();
      closeSocket();
    };
  }

  return {
    register: (token) => http.put('/alerts/push-token', { token }).then(expectNoContent),
    publish: (alarm) => http.post('/alarms', alarm, quickly).then(expectNoContent),
    subscribe,
    onAccountVersion: (listener) => events.on('account', listener),
  };
}
