import {
  createTimer,
  MINUTE_MS,
  SECOND_MS,
  type Advertisement,
  type Clock,
  type Unsubscribe,
} from '@companion/core';
import { BleErrorCode, ScanMode, type BleManager, type Device } from 'react-native-ble-plx';

/** Android silently ignores an app that starts more than five scans in 30 seconds. */
const RETRY_MS = 10 * SECOND_MS;
/** Android stops giving results to a scan that has run for 30 minutes. */
const RESTART_MS = 20 * MINUTE_MS;
const LONGEST_SERIAL = 64;
const WEAKEST_DBM = -100;

interface ScannerOptions {
  clock: Clock;
  manager: BleManager;
  /** Any scan has heard this device. */
  onHeard: (address: string) => void;
  onBlocked: (reason: 'denied' | 'locationOff') => void;
}

/** The library runs one scan at a time. Pairing's takes the place of the background search. */
export interface Scanner {
  /** Fast, because someone is watching the list. */
  scanForPairing(services: string[], onFound: (found: Advertisement) => void): Unsubscribe;
  /** Listens at low power for these services. An empty list ends the search. */
  search(services: string[]): void;
}

function toAdvertisement(device: Device): Advertisement {
  // An iPhone lists a service here when it finds no room for it in the advertisement proper.
  const services = [...(device.serviceUUIDs ?? []), ...(device.overflowServiceUUIDs ?? [])];
  return {
    address: device.id,
    serial: (device.localName?.trim() || device.name?.trim() || device.id).slice(0, LONGEST_SERIAL),
    services: services.map((service) => service.toLowerCase()),
    rssi: device.rssi ?? WEAKEST_DBM,
  };
}

export function createScanner({ clock, manager, onHeard, onBlocked }: ScannerOptions): Scanner {
  let pairing: { services: string[]; onFound: (found: Advertisement) => void } | undefined;
  let searched: string[] = [];
  /** Stands for the scan that is running, so that an earlier one's results are ignored. */
  let running: object | undefined;
  const nextStart = createTimer(clock, restart);

  function halt(): void {
    nextStart.cancel();
    if (running) manager.stopDeviceScan().catch(() => {});
    running = undefined;
  }

  function restart(): void {
    halt();
    const services = pairing?.services ?? searched;
    if (services.length === 0) return;
    const mine = (running = {});
    nextStart.start(RESTART_MS);

    function onError({ errorCode }: { errorCode?: BleErrorCode }): void {
      if (running !== mine) return;
      halt();
      nextStart.start(RETRY_MS);
      // A paired device can connect without a scan, so only Pairing is blocked.
      if (!pairing) return;
      if (errorCode === BleErrorCode.LocationServicesDisabled) onBlocked('locationOff');
      if (errorCode === BleErrorCode.BluetoothUnauthorized) onBlocked('denied');
    }

    const scanMode = pairing ? ScanMode.LowLatency : ScanMode.LowPower;
    manager
      .startDeviceScan(services, { allowDuplicates: true, scanMode }, (error, device) => {
        if (error) return onError(error);
        if (!device || running !== mine) return;
        pairing?.onFound(toAdvertisement(device));
        onHeard(device.id);
      })
      .catch(onError);
  }

  return {
    scanForPairing(services, onFound) {
      const mine = (pairing = { services, onFound });
      restart();
      return () => {
        if (pairing !== mine) return;
        pairing = undefined;
        restart();
      };
    },

    search(services) {
      if (services.join() === searched.join()) return;
      searched = services;
      if (!pairing) restart();
    },
  };
}
