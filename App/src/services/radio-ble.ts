import type { Clock, Radio, RadioState } from '@companion/core';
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
  let opening: Promise<RadioState> | undefined;
  let destroyed: Promise<unknown> = Promise.resolve();
  let closes = 0;

  const show = (next: RadioState): void => state.setState(next, true);

  async function findState(isWanted: () => boolean): Promise<RadioState> {
    if (!(await checkPermission().catch(() => false))) return 'denied';
    // Until the old manager is gone, the library hands it out again.
    await destroyed;
    if (!isWanted()) return 'closed';
    const mine = (stack ??= startStack({ clock, watches, onState: show }));
    await mine.started;
    return mine.power();
  }

  async function openOnce(): Promise<RadioState> {
    const closesBefore = closes;
    const isWanted = (): boolean => closes === closesBefore;
    // A build without the native module throws when the manager is made.
    const found = await findState(isWanted).catch((): RadioState => 'unsupported');
    if (!isWanted()) return 'closed';
    opening = undefined;
    show(found);
    return found;
  }

  const open = (): Promise<RadioState> => (opening ??= openOnce());

  return {
    state,
    open,

    scan: (services, onFound) => stack?.scanForPairing(services, onFound) ?? (() => {}),

    connect: (address) =>
      stack?.power() === 'ready'
        ? stack.connect(address)
        : Promise.reject(new Error('Bluetooth is not ready.')),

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
      const ended = stack;
      closes += 1;
      stack = undefined;
      opening = undefined;
      checkPermission = createPermissionCheck();
      show('closed');
      destroyed = ended?.destroy() ?? destroyed;
    },
  };
}
