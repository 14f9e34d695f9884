import type { Clock, Link } from '@companion/core';
import { createNanoEvents } from 'nanoevents';
import { FRAME_MS, type Transmit } from './transmission';
import type { Peripheral } from './peripheral';

export interface SimulatedLink {
  readonly link: Link;
  /** Ends both sides at once, and loses the frames under way. */
  drop(): void;
}

interface LinkOptions {
  clock: Clock;
  peripheral: Peripheral;
  transmit: Transmit;
  frameBytes: number;
  /** The device has noticed the end, and can be connected again. */
  onFree: () => void;
}

export function openLink(options: LinkOptions): SimulatedLink {
  const { clock, peripheral, transmit, frameBytes, onFree } = options;
  const subscribers = new Map<string, (bytes: Uint8Array) => void>();
  const events = createNanoEvents<{ close: () => void }>();
  let phoneIsOn = true;
  let deviceIsOn = true;

  function endPhoneSide(): void {
    if (!phoneIsOn) return;
    phoneIsOn = false;
    events.emit('close');
  }

  function drop(): void {
    if (deviceIsOn) {
      deviceIsOn = false;
      peripheral.disconnect();
      onFree();
    }
    endPhoneSide();
  }

  function close(): void {
    // Closing recalls nothing: a frame that has just left still reaches the device.
    if (phoneIsOn) clock.after(FRAME_MS, drop);
    endPhoneSide();
  }

  function request<T>(
    start: (resolve: (value: T) => void, reject: (error: unknown) => void) => void,
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      if (!phoneIsOn) throw new Error('The link is closed.');
      const unsubscribe = events.on('close', () => reject(new Error('The link closed.')));
      start((value) => {
        unsubscribe();
        resolve(value);
      }, reject);
    });
  }

  peripheral.connect({
    maxNotifyBytes: frameBytes,
    notify({ uuid }, bytes) {
      if (!phoneIsOn) return;
      // A real stack cuts a notification to the frame size without a word.
      transmit(
        bytes.subarray(0, frameBytes),
        (frame) => phoneIsOn && subscribers.get(uuid)?.(frame),
      );
    },
  });

  const link: Link = {
    maxWriteBytes: frameBytes,
    read: (characteristic) =>
      request((resolve, reject) =>
        clock.after(FRAME_MS, () => {
          try {
            if (deviceIsOn) transmit(peripheral.read(characteristic), resolve);
          } catch (error) {
            reject(error);
          }
        }),
      ),
    write: (characteristic, bytes) =>
      request((resolve) => {
        if (bytes.length > frameBytes) throw new Error(`A frame holds ${frameBytes} bytes.`);
        transmit(bytes, (frame) => deviceIsOn && peripheral.write(characteristic, frame));
        clock.after(FRAME_MS, resolve);
      }),
    subscribe({ service, uuid }, onValue) {
      if (peripheral.services.includes(service)) subscribers.set(uuid, onValue);
      else clock.after(FRAME_MS, close);
    },
    onClose(listener) {
      if (phoneIsOn) events.on('close', listener);
      else clock.after(0, listener);
    },
    close,
  };
  return { link, drop };
}
