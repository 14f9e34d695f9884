import { SECOND_MS, type Clock, type Link } from '@companion/core';
import { base64 } from '@scure/base';
import { createNanoEvents } from 'nanoevents';
import { BleErrorCode, type BleManager, type Subscription } from 'react-native-ble-plx';

const WRITE_MS = 30 * SECOND_MS;
/** The first read of a protected value waits for the user to accept the bonding prompt. */
const READ_MS = 60 * SECOND_MS;

interface BleLinkOptions {
  clock: Clock;
  manager: BleManager;
  address: string;
  maxWriteBytes: number;
  /** Runs before the link's own listeners. */
  onEnd: () => void;
}

/** Wraps a device that is connected and whose services are discovered. */
export function createBleLink(options: BleLinkOptions): Link {
  const { clock, manager, address, maxWriteBytes, onEnd } = options;
  const subscriptions: Subscription[] = [];
  const events = createNanoEvents<{ close: () => void }>();
  let isOpen = true;

  function end(): void {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    onEnd();
    events.emit('close');
  }

  /** The library cannot recall an operation, so one that overruns is ended with its link. */
  function operate<T>(limitMs: number, start: () => Promise<T>): Promise<T> {
    if (!isOpen) return Promise.reject(new Error('The link is closed.'));
    const cancelLimit = clock.after(limitMs, end);
    return new Promise<T>((resolve, reject) => {
      const unsubscribe = events.on('close', () => reject(new Error('The link closed.')));
      void start().then(resolve, reject).finally(unsubscribe);
    }).finally(cancelLimit);
  }

  function checkConnection(): void {
    manager.isDeviceConnected(address).then((isConnected) => isConnected || end(), end);
  }

  // Android also sends this for an earlier attempt that failed, so the event alone proves nothing.
  subscriptions.push(manager.onDeviceDisconnected(address, checkConnection));
  checkConnection();

  return {
    maxWriteBytes,

    read: ({ service, uuid }) =>
      operate(READ_MS, async () => {
        const { value } = await manager.readCharacteristicForDevice(address, service, uuid);
        return base64.decode(value ?? '');
      }),

    write: ({ service, uuid }, bytes) =>
      operate(WRITE_MS, async () => {
        if (bytes.length > maxWriteBytes) throw new Error(`A frame holds ${maxWriteBytes} bytes.`);
        const value = base64.encode(bytes);
        await manager.writeCharacteristicWithResponseForDevice(address, service, uuid, value);
      }),

    subscribe({ service, uuid }, onValue, { optional } = {}) {
      if (!isOpen) return;
      subscriptions.push(
        manager.monitorCharacteristicForDevice(address, service, uuid, (error, sent) => {
          if (optional && error?.errorCode === BleErrorCode.CharacteristicNotFound) return;
          // An error ends the monitor, and a link that hears nothing must not look alive.
          if (error) end();
          else if (isOpen && sent?.value) onValue(base64.decode(sent.value));
        }),
      );
    },

    onClose(listener) {
      if (isOpen) events.on('close', listener);
      else clock.after(0, listener);
    },

    close: end,
  };
}
