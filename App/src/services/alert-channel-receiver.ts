import type {
  AccountVersion,
  AlarmDelivery,
  AlarmReceipt,
  AlertEvent,
  Receipts,
  StreamMessage,
} from '@companion/core';

/** Turns the server's messages into the port's events, whether a socket or a poll brought them. */
export interface Receiver {
  /** Gives receipts for what the handler took, if anything. The rest will come again. */
  take(message: StreamMessage): Receipts | undefined;
  /** Undefined until the server has told it, and again after `disconnect`. */
  accountVersion(): AccountVersion | undefined;
  disconnect(): void;
}

/** `handled` tells whether the handler took the event without throwing. */
export function createReceiver(handled: (event: AlertEvent) => boolean): Receiver {
  let accountVersion: AccountVersion | undefined;

  function takeAlarms(alarms: AlarmDelivery[]): AlarmReceipt[] {
    const taken = alarms.map(({ patientId, record }, index) =>
      handled({
        kind: 'alarm',
        patientId,
        record,
        ...(index < alarms.length - 1 && { more: true }),
      }),
    );
    // The handler may store them all at the last, so none is safe if that one failed.
    return taken.at(-1) ? alarms.filter((_, index) => taken[index]).map((a) => a.receipt) : [];
  }

  function take(message: StreamMessage): Receipts | undefined {
    switch (message.kind) {
      case 'patients':
      case 'status':
      case 'shares':
        return void handled(message);
      case 'alarms': {
        const receipts = takeAlarms(message.alarms);
        return receipts.length > 0 ? { receipts } : undefined;
      }
      case 'endedShares': {
        const told = message.ended.filter((ended) => handled({ kind: 'shareEnded', ended }));
        const endedShareIds = told.map(({ shareId }) => shareId);
        return told.length > 0 ? { receipts: [], endedShareIds } : undefined;
      }
      case 'account':
        accountVersion = message;
        return undefined;
      case 'heartbeat':
        return undefined;
    }
  }

  return {
    take,
    accountVersion: () => accountVersion,
    disconnect() {
      accountVersion = undefined;
    },
  };
}
