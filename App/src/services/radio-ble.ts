import {
  SECOND_MS,
  type Clock,
  type Radio,
  type RadioState,
  type Unsubscribe,
} from '@companion/core';
import { BleManager } from 'react-native-ble-plx';
import { createStore } from 'zustand/vanilla';
import { createConnector, type Connector } from './radio-connector';
import { createPermissionCheck } from './radio-permission';
import { startScan } from './radio-scan';

/** iOS hands a relaunched app its connections under this name, so it must never change. */
const RESTORE_ID = 'insulin-patch-companion';
/** The state is unknown for as long as iOS shows its prompt. */
const FIRST_STATE_MS = 60 * SECOND_MS;

const STATES: Record<string, RadioState | undefined> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

interface Stack {
  manager: BleManager;
  connector: Connector;
  power?: RadioState;
  /** Settles once `power` is known, or has been waited for long enough. */
  started: Promise<void>;
}

/** The phone's own radio. Nothing native is touched before `open()`, which a caregiver never calls. */
export function createBleRadio(clock: Clock): Radio {
  const state = createStore<RadioState>(() => 'closed');
  let checkPermission = createPermissionCheck();
  let stack: Stack | undefined;
  let opening: Promise<RadioState> | undefined;
  let destroyed: Promise<unknown> = Promise.resolve();
  let closes = 0;
  let stopScan: Unsubscribe | undefined;

  const show = (next: RadioState): void => state.setState(next, true);

  function startStack(): Stack {
    const manager = new BleManager({
      restoreStateIdentifier: RESTORE_ID,
      restoreStateFunction: (restored) =>
        restored?.connectedPeripherals.forEach(({ id }) => connector.holdBriefly(id)),
    });
    const connector = createConnector(clock, manager);
    const started = new Promise<void>((resolve) => {
      const cancelWait = clock.after(FIRST_STATE_MS, resolve);
      manager.onStateChange((name) => {
        const power = STATES[name];
        if (!power || stack?.manager !== manager) return;
        stack.power = power;
        show(power);
        // Switching Bluetooth off does not report each link's end on every phone.
        if (power !== 'ready') connector.closeLinks();
        cancelWait();
        resolve();
      }, true);
    });
    return { manager, connector, started };
  }

  async function findState(isWanted: () => boolean): Promise<RadioState> {
    if (!(await checkPermission().catch(() => false))) return 'denied';
    // Until the old manager is gone, the library hands it out again.
    await destroyed;
    if (!isWanted()) return 'closed';
    const mine = (stack ??= startStack());
    await mine.started;
    return mine.power ?? 'off';
  }

  async function open(): Promise<RadioState> {
    const closesBefore = closes;
    const isWanted = (): boolean => closes === closesBefore;
    // A build without the native module throws when the manager is made.
    const found = await findState(isWanted).catch((): RadioState => 'unsupported');
    if (!isWanted()) return 'closed';
    opening = undefined;
    show(found);
    return found;
  }

  return {
    state,
    open: () => (opening ??= open()),

    scan(services, onFound) {
      stopScan?.();
      stopScan =
        stack && startScan({ clock, manager: stack.manager, services, onFound, onBlocked: show });
      return stopScan ?? (() => {});
    },

    connect: (address) =>
      stack?.power === 'ready'
        ? stack.connector.connect(address)
        : Promise.reject(new Error('Bluetooth is not ready.')),

    close() {
      const ended = stack;
      closes += 1;
      stack = undefined;
      opening = undefined;
      checkPermission = createPermissionCheck();
      stopScan?.();
      show('closed');
      ended?.connector.stop();
      destroyed = ended?.manager.destroy().catch(() => {}) ?? destroyed;
    },
  };
}
