import type { Link, Radio, Storage } from '@companion/core';

/** Set these to watch the app, or to fail or kill it at a write or a frame. */
export interface Hooks {
  /** Called before and after each write. The first may throw, as a full disk does. */
  onWrite?(phase: 'before' | 'after', key: string): void;
  /** Called before each fragment goes out or comes in. */
  onFrame?(): void;
  onSent?(address: string, bytes: Uint8Array): void;
  onReceived?(address: string, bytes: Uint8Array): void;
}

/** One run of the app. Once it is killed, nothing that it does has any effect. */
export interface AppProcess {
  isAlive(): boolean;
  /** Hands the app an event: at once, when the phone wakes, or never if the app is dead. */
  deliver(event: () => void): void;
}

/** The promise's result, as an event for the app. */
function deliverResult<T>(app: AppProcess, promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    promise.then(
      (value) => app.deliver(() => resolve(value)),
      (error: Error) => app.deliver(() => reject(error)),
    );
  });
}

export function storageFor(app: AppProcess, storage: Storage, hooks: Hooks): Storage {
  function change(key: string, write: () => void): void {
    if (app.isAlive()) hooks.onWrite?.('before', key);
    if (!app.isAlive()) return;
    write();
    hooks.onWrite?.('after', key);
  }
  return {
    ...storage,
    set: (key, value) => change(key, () => storage.set(key, value)),
    remove: (key) => change(key, () => storage.remove(key)),
  };
}

function linkFor(app: AppProcess, link: Link, address: string, hooks: Hooks): Link {
  function survivesFrame(): boolean {
    if (app.isAlive()) hooks.onFrame?.();
    return app.isAlive();
  }
  return {
    maxWriteBytes: link.maxWriteBytes,
    read: (characteristic) => deliverResult(app, link.read(characteristic)),
    onClose: (listener) => link.onClose(() => app.deliver(listener)),
    close: () => link.close(),
    subscribe: (characteristic, onValue) =>
      link.subscribe(characteristic, (bytes) =>
        app.deliver(() => {
          if (!survivesFrame()) return;
          hooks.onReceived?.(address, bytes);
          onValue(bytes);
        }),
      ),
    write(characteristic, bytes) {
      if (!survivesFrame()) return Promise.resolve();
      hooks.onSent?.(address, bytes);
      return deliverResult(app, link.write(characteristic, bytes));
    },
  };
}

export function radioFor(app: AppProcess, radio: Radio, hooks: Hooks): Radio {
  const never = new Promise<never>(() => undefined);
  return {
    state: radio.state,
    open: () => (app.isAlive() ? radio.open() : never),
    scan: (services, onFound) => radio.scan(services, onFound),
    close: () => app.isAlive() && radio.close(),
    connect: (address) =>
      app.isAlive()
        ? deliverResult(app, radio.connect(address)).then((link) =>
            linkFor(app, link, address, hooks),
          )
        : never,
  };
}
