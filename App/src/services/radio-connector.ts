import { SECOND_MS, type Clock, type Link, type Unsubscribe } from '@companion/core';
import { Platform } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';
import { createBleLink } from './radio-link';

const CONNECT_MS = 12 * SECOND_MS;
const STEP_MS = 7 * SECOND_MS;
/** Longer than the engine's longest pause between attempts. */
const UNCLAIMED_MS = 90 * SECOND_MS;
const SMALLEST_MTU = 23;
const WANTED_MTU = 185;
const ATT_HEADER_BYTES = 3;

export interface Connector {
  connect(address: string): Promise<Link>;
  /** iOS has connected the device by itself. It is let go again unless the engine wants it. */
  holdBriefly(address: string): void;
  closeLinks(): void;
  stop(): void;
}

export function createConnector(clock: Clock, manager: BleManager): Connector {
  const links = new Map<string, Link>();
  /** What was last begun for each device. Two attempts at once would cancel each other. */
  const turns = new Map<string, Promise<unknown>>();
  const standing = new Map<string, Promise<unknown>>();
  const unclaimed = new Map<string, Unsubscribe>();
  let stopped = false;

  function within<T>(limitMs: number, operation: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancelLimit = clock.after(limitMs, () => reject(new Error('The device is silent.')));
      void operation.then(resolve, reject).finally(cancelLimit);
    });
  }

  function inTurn<T>(address: string, task: () => Promise<T>): Promise<T> {
    const result = (turns.get(address) ?? Promise.resolve()).then(task, task);
    turns.set(address, result);
    return result;
  }

  /** It fails for a device that is not connected, which is as good. */
  const disconnect = (address: string): Promise<unknown> =>
    within(STEP_MS, manager.cancelDeviceConnection(address)).catch(() => undefined);

  function holdBriefly(address: string): void {
    unclaimed.get(address)?.();
    const release = (): Promise<unknown> =>
      links.has(address) || stopped ? Promise.resolve() : disconnect(address);
    unclaimed.set(
      address,
      clock.after(UNCLAIMED_MS, () => void inTurn(address, release)),
    );
  }

  /**
   * A suspended iPhone app runs no timer, so it cannot try again later. A request that stays open
   * costs the device nothing, and wakes the app when the device is back.
   */
  function requestStanding(address: string): Promise<unknown> {
    const request: Promise<unknown> =
      standing.get(address) ??
      manager
        .connectToDevice(address, {})
        .then(() => holdBriefly(address))
        .finally(() => standing.get(address) === request && standing.delete(address));
    standing.set(address, request);
    return request;
  }

  async function reach(address: string): Promise<void> {
    if (Platform.OS !== 'ios') await manager.connectToDevice(address, { timeout: CONNECT_MS });
    else if (!(await manager.isDeviceConnected(address).catch(() => false))) {
      await requestStanding(address);
    }
  }

  async function prepare(address: string): Promise<number> {
    // Frames of the smallest size work too, only more slowly.
    const { mtu } = await within(STEP_MS, manager.requestMTUForDevice(address, WANTED_MTU)).catch(
      () => ({ mtu: SMALLEST_MTU }),
    );
    await within(STEP_MS, manager.discoverAllServicesAndCharacteristicsForDevice(address));
    if (stopped) throw new Error('Bluetooth was closed.');
    return Math.max(SMALLEST_MTU, mtu) - ATT_HEADER_BYTES;
  }

  /** An open request is made anew, so that one which the system has forgotten cannot block. */
  async function letGo(address: string, isLost: boolean): Promise<void> {
    standing.delete(address);
    if (!stopped) await disconnect(address);
    if (isLost && !stopped && Platform.OS === 'ios') requestStanding(address).catch(() => {});
  }

  function onEnd(address: string, isLost: boolean): void {
    links.delete(address);
    void inTurn(address, () => letGo(address, isLost));
  }

  async function establish(address: string): Promise<Link> {
    try {
      if (stopped) throw new Error('Bluetooth was closed.');
      await within(CONNECT_MS, reach(address));
      const maxWriteBytes = await prepare(address);
      const ended = (isLost: boolean): void => onEnd(address, isLost);
      const link = createBleLink({ clock, manager, address, maxWriteBytes, onEnd: ended });
      links.set(address, link);
      return link;
    } catch (error) {
      await letGo(address, true);
      throw error;
    }
  }

  async function connect(address: string): Promise<Link> {
    links.get(address)?.close();
    // An attempt that was under way may have made a link since, which must end in its own turn.
    const link = await inTurn(address, async () =>
      links.has(address) ? undefined : establish(address),
    );
    return link ?? connect(address);
  }

  function closeLinks(): void {
    for (const link of [...links.values()]) link.close();
  }

  return {
    connect,
    holdBriefly,
    closeLinks,
    stop() {
      stopped = true;
      closeLinks();
      for (const cancel of unclaimed.values()) cancel();
    },
  };
}
