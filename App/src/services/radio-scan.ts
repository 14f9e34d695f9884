import { SECOND_MS, type Advertisement, type Clock, type Unsubscribe } from '@companion/core';
import { BleErrorCode, type BleManager, type Device } from 'react-native-ble-plx';

/** Android silently ignores an app that starts more than five scans in 30 seconds. */
const RETRY_MS = 10 * SECOND_MS;
const LONGEST_SERIAL = 64;
const WEAKEST_DBM = -100;

interface ScanOptions {
  clock: Clock;
  manager: BleManager;
  services: string[];
  onFound: (advertisement: Advertisement) => void;
  onBlocked: (reason: 'denied' | 'locationOff') => void;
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

/** The library runs one scan at a time, so the caller stops this one before it starts another. */
export function startScan({
  clock,
  manager,
  services,
  onFound,
  onBlocked,
}: ScanOptions): Unsubscribe {
  let stopped = false;
  let cancelRetry: Unsubscribe | undefined;

  function halt(): void {
    cancelRetry?.();
    manager.stopDeviceScan().catch(() => {});
  }

  function onError({ errorCode }: { errorCode?: BleErrorCode }): void {
    if (stopped) return;
    halt();
    cancelRetry = clock.after(RETRY_MS, start);
    if (errorCode === BleErrorCode.LocationServicesDisabled) onBlocked('locationOff');
    if (errorCode === BleErrorCode.BluetoothUnauthorized) onBlocked('denied');
  }

  function start(): void {
    manager
      .startDeviceScan(services, { allowDuplicates: true }, (error, device) => {
        if (error) onError(error);
        else if (device && !stopped) onFound(toAdvertisement(device));
      })
      .catch(onError);
  }

  start();
  return () => {
    if (!stopped) halt();
    stopped = true;
  };
}
