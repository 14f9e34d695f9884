import type { Link, Radio, Storage } from '@companion/core';

/** Hooks into one run of the app. After its death nothing that it does reaches storage or the air. */
export interface Life {
  isAlive(): boolean;
  /** Called before and after each write. The first may throw, as a full disk does. */
  onWrite(phase: 'before' | 'after'): void;
  /** Called before each fragment goes out or comes in. */
  onFrame(): void;
  onSent(address: string, bytes: Uint8Array): void;
}

export function mortalStorage(storage: Storage, life: Life): Storage {
  function change(write: () => void): void {
    if (life.isAlive()) life.onWrite('before');
    if (!life.isAlive()) return;
    write();
    life.onWrite('after');
  }
  return {
    ...storage,
    set: (key, value) => change(() => storage.set(key, value)),
    remove: (key) => change(() => storage.remove(key)),
  };
}

function mortalLink(link: Link, address: string, life: Life): Link {
  function survivesFrame(): boolean {
    if (life.isAlive()) life.onFrame();
    return life.isAlive();
  }
  return {
    maxWriteBytes: link.maxWriteBytes,
    read: (characteristic) => link.read(characteristic),
    onClose: (listener) => link.onClose(() => life.isAlive() && listener()),
    close: () => link.close(),
    subscribe: (characteristic, onValue) =>
      link.subscribe(characteristic, (bytes) => survivesFrame() && onValue(bytes)),
    write(characteristic, bytes) {
      if (!survivesFrame()) return Promise.resolve();
      life.onSent(address, bytes);
      return link.write(characteristic, bytes);
    },
  };
}

export function mortalRadio(radio: Radio, life: Life): Radio {
  const never = new Promise<never>(() => undefined);
  return {
    state: radio.state,
    open: () => (life.isAlive() ? radio.open() : never),
    scan: (services, onFound) => radio.scan(services, onFound),
    close: () => life.isAlive() && radio.close(),
    connect: (address) =>
      life.isAlive()
        ? radio.connect(address).then((link) => mortalLink(link, address, life))
        : never,
  };
}
