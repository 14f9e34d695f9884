import { SECOND_MS, type Clock, type RadioState } from '@companion/core';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createConnector, type Connector, type Watch } from './radio-connector';
import { createScanner, type Scanner } from './radio-scan';

/** iOS hands a relaunched app its connections under this name, so it must never change. */
const RESTORE_ID = 'insulin-patch-companion';
/** The state is unknown for as long as iOS shows its prompt. */
const FIRST_STATE_MS = 60 * SECOND_MS;
/** A restored connection that nobody wants by then is given up. */
const UNWANTED_MS = 90 * SECOND_MS;

const STATES: Record<string, RadioState | undefined> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

interface StackOptions {
  clock: Clock;
  watches: ReadonlyMap<string, Watch>;
  onState: (state: RadioState) => void;
}

/** The library's one manager. It lasts as long as the app, and is idle while nothing is watched. */
export interface Stack extends Connector, Pick<Scanner, 'scanForPairing'> {
  /** Resolves once `power` is known, or has been waited for long enough. */
  readonly started: Promise<void>;
  power(): RadioState;
}

/** On iOS this shows the Bluetooth prompt. */
export function startStack({ clock, watches, onState }: StackOptions): Stack {
  let power: RadioState = 'off';
  /** Devices whose last attempt failed, and that no scan has heard since. */
  const unheard = new Set<string>();

  const manager = new BleManager({
    restoreStateIdentifier: RESTORE_ID,
    restoreStateFunction: (restored) =>
      restored?.connectedPeripherals.forEach(({ id }) =>
        clock.after(UNWANTED_MS, () => connector.follow(id)),
      ),
  });
  const scanner = createScanner({ clock, manager, onHeard, onBlocked: onState });
  const connector = createConnector({
    clock,
    manager,
    watches,
    onAttempt(address, isFound) {
      if (isFound) unheard.delete(address);
      else unheard.add(address);
      searchForUnheard();
    },
  });

  /**
   * Android forgets an unbonded device's kind of address when Bluetooth goes off, and cannot
   * connect to it again until a scan has heard it.
   */
  function searchForUnheard(): void {
    if (Platform.OS !== 'android') return;
    const sought = [...watches.values()].filter(({ address }) => unheard.has(address));
    scanner.search(power === 'ready' ? sought.flatMap(({ service }) => service ?? []) : []);
  }

  function onHeard(address: string): void {
    const watch = unheard.delete(address) && watches.get(address);
    if (!watch) return;
    searchForUnheard();
    connector.follow(address, true);
    watch.onReachable();
  }

  function onPower(next: RadioState): void {
    power = next;
    searchForUnheard();
    // Standing requests do not outlive a switch-off, and not every phone reports each link's end.
    if (power !== 'ready') connector.closeLinks();
    else for (const address of watches.keys()) connector.follow(address, true);
    onState(power);
  }

  const started = new Promise<void>((resolve) => {
    const cancelWait = clock.after(FIRST_STATE_MS, resolve);
    manager.onStateChange((name) => {
      const next = STATES[name];
      if (!next) return;
      onPower(next);
      cancelWait();
      resolve();
    }, true);
  });

  return {
    started,
    power: () => power,
    connect: connector.connect,
    closeLinks: connector.closeLinks,
    scanForPairing: scanner.scanForPairing,
    follow(address) {
      searchForUnheard();
      if (power === 'ready' || !watches.has(address)) connector.follow(address);
    },
  };
}
