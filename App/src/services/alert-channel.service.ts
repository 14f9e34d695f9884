import {
  ALARMS_PER_MESSAGE,
  pollReplySchema,
  SECOND_MS,
  type AlertChannel,
  type AlertEvent,
  type AlarmReceipt,
  type StreamMessage,
  type Unsubscribe,
} from '@companion/core';
import { keepSocketOpen, SOCKET_TIMING, type SocketClass } from './alert-channel-socket';
import { expectNoContent, parseReply } from './api-errors';
import type { Api } from './api.service';

const TIMING = { ...SOCKET_TIMING, pollMs: 4 * SECOND_MS, requestMs: 8 * SECOND_MS };

interface ChannelOptions {
  api: Pick<Api, 'http' | 'accessToken'>;
  /** Whether an alarm that arrived now might go unheard. The server tells the patient. */
  isMuted?: () => boolean;
  /** The platform's own, unless given. */
  WebSocket?: SocketClass;
  timing?: Partial<typeof TIMING>;
}

type Handler = (event: AlertEvent) => void;

export function createAlertChannel(options: ChannelOptions): AlertChannel {
  const { http, accessToken } = options.api;
  const { isMuted = (): boolean => false } = options;
  const timing = { ...TIMING, ...options.timing };
  const quickly = { timeout: timing.requestMs };

  function subscribe(handler: Handler): Unsubscribe {
    let stopped = false;
    /** The present stretch of polling. An answer to an earlier one may be out of date. */
    let polling: { timer?: ReturnType<typeof setTimeout> } | undefined;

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

    /** Returns receipts for the alarms that the handler took. The rest will come again. */
    function deliver(message: StreamMessage): AlarmReceipt[] {
      if (message.kind === 'patients' || message.kind === 'shares') handled(message);
      if (message.kind !== 'alarms') return [];
      return message.alarms
        .filter(({ patientId, record }) => handled({ kind: 'alarm', patientId, record }))
        .map(({ receipt }) => receipt);
    }

    /** A poll also renews an expired token, which the socket's next attempt then uses. */
    async function poll(stretch: NonNullable<typeof polling>): Promise<void> {
      const reply = await http
        .get('/alerts/poll', { ...quickly, params: { muted: isMuted() } })
        .then((response) => parseReply(pollReplySchema, response))
        .catch(() => undefined);
      if (polling !== stretch) return;
      const receipts = reply?.messages.flatMap(deliver) ?? [];
      handled({ kind: 'link', link: reply ? 'polling' : 'down' });

      const confirmed =
        receipts.length > 0 &&
        (await http.post('/alerts/received', { receipts }, quickly).catch(() => false));
      if (polling !== stretch) return;
      const moreWaiting = confirmed && receipts.length === ALARMS_PER_MESSAGE;
      stretch.timer = setTimeout(() => void poll(stretch), moreWaiting ? 0 : timing.pollMs);
    }

    function stopPolling(): void {
      clearTimeout(polling?.timer);
      polling = undefined;
    }

    let socketLive = false;
    const closeSocket = keepSocketOpen({
      url: http.getUri({ url: '/alerts/stream' }).replace(/^http/, 'ws'),
      Socket: options.WebSocket ?? WebSocket,
      timing,
      accessToken,
      isMuted,
      onMessage(message) {
        stopPolling();
        const receipts = deliver(message);
        const isHeartbeat = message.kind === 'heartbeat';
        if (isHeartbeat || !socketLive) handled({ kind: 'link', link: 'socket' });
        socketLive = true;
        if (isHeartbeat) return { kind: 'alive', muted: isMuted() };
        return receipts.length > 0 ? { kind: 'received', receipts } : undefined;
      },
      onLost() {
        socketLive = false;
        if (!polling) void poll((polling = {}));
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
  };
}
