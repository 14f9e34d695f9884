import type { Unsubscribe } from '../model';
import type { AlertChannel, AlertEvent } from '../ports';

/** Lets the alarms and the status listen on one connection. */
export function shareChannel(channel: AlertChannel): AlertChannel {
  const handlers = new Set<(event: AlertEvent) => void>();
  let disconnect: Unsubscribe | undefined;
  return {
    ...channel,
    subscribe(handler) {
      handlers.add(handler);
      disconnect ??= channel.subscribe((event) => handlers.forEach((handle) => handle(event)));
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        disconnect?.();
        disconnect = undefined;
      };
    },
  };
}
