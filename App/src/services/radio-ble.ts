import { singleFlight, type Clock, type Radio, type RadioState } from '@companion/core';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Watch } from './radio-connector';
import { createPermissionCheck } from './radio-permission';
import { startStack, type Stack } from './radio-stack';

/** The phone's own radio. Nothing native is touched until a device is paired or looked for. */
export function createBleRadio(clock: Clock): Radio {
  const state = createStore<RadioState>(() => 'closed');
  const watches = new Map<string, Watch>();
  let checkPermission = createPermissionCheck();
  let stack: Stack | undefined;
  let isOpen = false;
  let stopScan = (): void => {};

  const show = (next: RadioState): void => state.setState(isOpen ? next : 'closed', true);

  const findState = singleFlight(async (): Promise<RadioState> => {
    if (!(await checkPermission().catch(() => false))) return 'denied';
    if (!isOpen) return 'closed';
    stack ??= startStack({ clock, watches, onState: show });
    await stack.started;
    return stack.power();
  });

  async function open(): Promise<RadioState> {
    isOpen = true;
    // A build without the native module throws when the manager is made.
    show(await findState().catch((): RadioState => 'unsupported'));
    return state.getState();
  }

  return {
    state,
    open,

    scan: (services, onFound) =>
      (stopScan = stack?.scanForPairing(services, onFound) ?? (() => {})),

    async connect(address) {
      if (!isOpen || stack?.power() !== 'ready') throw new Error('Bluetooth is not ready.');
      const link = await stack.connect(address);
      if (!isOpen) link.close();
      return link;
    },

    watch(device, onReachable) {
      const { address } = device;
      const watch = { ...device, onReachable };
      watches.set(address, watch);
      stack?.follow(address);
      // An app that iOS relaunches in the background is suspended before a long pause ends.
      if (Platform.OS === 'ios') void open();
      return () => {
        if (watches.get(address) !== watch) return;
        watches.delete(address);
        stack?.follow(address);
      };
    },

    close() {
      isOpen = false;
      checkPermission = createPermissionCheck();
      show('closed');
      stopScan();
      stack?.closeLinks();
    },
  };
}
