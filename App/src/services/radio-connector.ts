import { MINUTE_MS, SECOND_MS, type Clock, type Link, type WatchedDevice } from '@companion/core';
import { Platform } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';
import { createBleLink } from './radio-link';

const CONNECT_MS = 12 * SECOND_MS;
const STEP_MS = 7 * SECOND_MS;
/** A standing request this old is made anew, in case the system has forgotten it. */
const RENEW_MS = 2 * MINUTE_MS;
const SMALLEST_MTU = 23;
const WANTED_MTU = 185;
const ATT_HEADER_BYTES = 3;

export type Watch = WatchedDevice & { onReachable: () => void };

interface ConnectorOptions {
  clock: Clock;
  manager: BleManager;
  /** By address. */
  watches: ReadonlyMap<string, Watch>;
  /** An attempt found the device, or did not. */
  onAttempt: (address: string, isFound: boolean) => void;
}

export interface Connector {
  connect(address: string): Promise<Link>;
  /**
   * Brings a device without a link into line with its watch: it gets a standing request, or is
   * disconnected if nobody watches it. `renew` replaces a request that the system cannot fulfil.
   */
  follow(address: string, renew?: boolean): void;
  closeLinks(): void;
}

/**
 * A standing request has no time limit, and the system fulfils it when the device is back. It wakes
 * a suspended iPhone app, which runs no timer. On Android it stays out of the one queue that all
 * direct attempts share, so an absent meter or sensor cannot hold up the patch.
 */
export function createConnector(options: ConnectorOptions): Connector {
  const { clock, manager, watches, onAttempt } = options;
  const links = new Map<string, Link>();
  /** The last task begun for each device. Two at once would cancel each other. */
  const queues = new Map<string, Promise<unknown>>();
  const standing = new Map<string, { connected: Promise<unknown>; madeMs: number }>();

  function within<T>(limitMs: number, operation: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancelLimit = clock.after(limitMs, () => reject(new Error('The device is silent.')));
      void operation.then(resolve, reject).finally(cancelLimit);
    });
  }

  function enqueue<T>(address: string, task: () => Promise<T>): Promise<T> {
    const result = (queues.get(address) ?? Promise.resolve()).then(task, task);
    queues.set(address, result);
    return result;
  }

  const isConnected = (address: string): Promise<boolean> =>
    manager.isDeviceConnected(address).catch(() => false);

  /** Android's direct attempt is the faster, so the patch and Pairing use it. */
  const usesStanding = (address: string): boolean =>
    Platform.OS === 'ios' || watches.get(address)?.urgent === false;

  /** It fails for a device that is not connected, which is as good. */
  async function disconnect(address: string): Promise<void> {
    standing.delete(address);
    await within(STEP_MS, manager.cancelDeviceConnection(address)).catch(() => {});
  }

  function requestStanding(address: string): Promise<unknown> {
    const known = standing.get(address);
    if (known) return known.connected;
    const connected: Promise<unknown> = manager
      .connectToDevice(address, Platform.OS === 'android' ? { autoConnect: true } : {})
      .then(() => watches.get(address)?.onReachable())
      .finally(() => standing.get(address)?.connected === connected && standing.delete(address));
    standing.set(address, { connected, madeMs: clock.bootMs() });
    return connected;
  }

  async function follow(address: string, renew: boolean): Promise<void> {
    if (links.has(address)) return;
    const watch = usesStanding(address) ? watches.get(address) : undefined;
    if (!watch) return disconnect(address);
    if (await isConnected(address)) return watch.onReachable();
    const request = standing.get(address);
    if (request && (renew || clock.bootMs() - request.madeMs >= RENEW_MS))
      await disconnect(address);
    requestStanding(address).catch(() => {});
  }

  async function reach(address: string): Promise<void> {
    if (!usesStanding(address)) await manager.connectToDevice(address, { timeout: CONNECT_MS });
    else if (!(await isConnected(address))) await requestStanding(address);
  }

  async function prepare(address: string): Promise<number> {
    // Frames of the smallest size work too, only more slowly.
    const { mtu } = await within(STEP_MS, manager.requestMTUForDevice(address, WANTED_MTU)).catch(
      () => ({ mtu: SMALLEST_MTU }),
    );
    await within(STEP_MS, manager.discoverAllServicesAndCharacteristicsForDevice(address));
    return Math.max(SMALLEST_MTU, mtu) - ATT_HEADER_BYTES;
  }

  async function release(address: string): Promise<void> {
    await disconnect(address);
    if (watches.has(address) && usesStanding(address)) requestStanding(address).catch(() => {});
  }

  function onEnd(address: string): void {
    links.delete(address);
    void enqueue(address, () => release(address));
  }

  async function establish(address: string): Promise<Link> {
    let isFound = false;
    try {
      await within(CONNECT_MS, reach(address));
      isFound = true;
      const maxWriteBytes = await prepare(address);
      const ended = (): void => onEnd(address);
      const link = createBleLink({ clock, manager, address, maxWriteBytes, onEnd: ended });
      links.set(address, link);
      return link;
    } catch (error) {
      await (isFound ? release(address) : follow(address, false));
      throw error;
    } finally {
      onAttempt(address, isFound);
    }
  }

  async function connect(address: string): Promise<Link> {
    links.get(address)?.close();
    // An attempt that was under way may have made a link since, which must be closed first too.
    const link = await enqueue(address, async () =>
      links.has(address) ? undefined : establish(address),
    );
    return link ?? connect(address);
  }

  return {
    connect,
    follow: (address, renew = false) => void enqueue(address, () => follow(address, renew)),
    closeLinks: () => [...links.values()].forEach((link) => link.close()),
  };
}
