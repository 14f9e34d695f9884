import type { AlertEvent, Receipts, StreamMessage } from '@companion/core';

/**
 * Turns a message into the port's events, whether a socket or a poll brought it. Gives receipts for
 * what was `handled` without throwing, if anything. The rest will come again.
 */
export function receive(
  message: StreamMessage,
  handled: (event: AlertEvent) => boolean,
): Receipts | undefined {
  switch (message.kind) {
    case 'patients':
    case 'status':
    case 'shares':
      return void handled(message);
    case 'alarms': {
      const last = message.alarms.at(-1);
      const taken = message.alarms.filter((delivery) => {
        const { patientId, record } = delivery;
        return handled({ kind: 'alarm', patientId, record, more: delivery !== last || undefined });
      });
      // The handler may store them all at the last, so none is safe if that one failed.
      if (!last || !taken.includes(last)) return undefined;
      return { receipts: taken.map(({ receipt }) => receipt) };
    }
    case 'endedShares': {
      const told = message.ended.filter((ended) => handled({ kind: 'shareEnded', ended }));
      const endedShareIds = told.map(({ shareId }) => shareId);
      return told.length > 0 ? { receipts: [], endedShareIds } : undefined;
    }
    case 'account':
    case 'heartbeat':
      return undefined;
  }
}
