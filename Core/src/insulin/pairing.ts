import { createStore } from 'zustand/vanilla';
import { CGM_SERVICE, METER_SERVICE, type Glucose } from '../devices/glucose';
import type { DosingPhone, RealAccount } from '../data';
import type { Sync } from '../data/sync';
import {
  DONE,
  isSimulatedSerial,
  refuse,
  type Live,
  type Outcome,
  type DeviceKind,
  type Service,
  type Unsubscribe,
} from '../model';
import { PATCH_SERVICE } from '../devices/patch';
import type { Advertisement, Radio, RadioState } from '../ports';
import type { Pump } from './pump';

export interface FoundDevice extends Advertisement {
  kind: DeviceKind;
}

export interface PairingState {
  /** Follows the radio at all times. `closed` until a device is paired or looked for. */
  radio: RadioState;
  scanning: boolean;
  /** In the order first heard, so that a row never moves under a finger. */
  found: FoundDevice[];
  /** The serial being paired now. */
  pairing?: string;
}

export interface Pairing {
  readonly state: Live<PairingState>;
  /** Asks for Bluetooth permission if need be, then scans until unsubscribed. */
  scan(): Unsubscribe;
  /** S9: refused on a real account, and while a restore has not shown whether it is one. */
  checkSimulatorAllowed(): Outcome;
  /** Pairing it would take the role from another phone, so the patient is asked first (D15). */
  takesRole(device: Pick<FoundDevice, 'kind'>): boolean;
  pair(device: FoundDevice): Promise<Outcome>;
}

/** A device is what its service says, whatever its name. So no other pump counts as a patch. */
const KINDS: { kind: DeviceKind; service: string }[] = [
  { kind: 'patch', service: PATCH_SERVICE },
  { kind: 'sensor', service: CGM_SERVICE },
  { kind: 'meter', service: METER_SERVICE },
];

/** A device advertises many times a second, and its signal wavers by this much lying still. */
const SIGNAL_NOISE_DB = 4;

export interface PairingOptions {
  radio: Radio;
  realAccount: RealAccount;
  dosingPhone: DosingPhone;
  sync: Pick<Sync, 'state'>;
  pump: Pick<Pump, 'pair'>;
  glucose: Pick<Glucose, 'pair'>;
}

export function createPairing(options: PairingOptions): Pairing & Service {
  const { radio, realAccount, dosingPhone, sync, pump, glucose } = options;
  const state = createStore<PairingState>(() => ({
    radio: radio.state.getState(),
    scanning: false,
    found: [],
  }));
  /** One entry for each screen that wants the scan. */
  const watchers = new Set<object>();
  let stopScan: Unsubscribe | undefined;

  function onFound(advertisement: Advertisement): void {
    const kind = KINDS.find(({ service }) => advertisement.services.includes(service))?.kind;
    const { found } = state.getState();
    const known = found.find(({ address }) => address === advertisement.address);
    const isSteady = known && Math.abs(known.rssi - advertisement.rssi) < SIGNAL_NOISE_DB;
    if (!kind || (isSteady && known.serial === advertisement.serial)) return;
    const device = { ...advertisement, kind };
    state.setState({
      found: known ? found.map((other) => (other === known ? device : other)) : [...found, device],
    });
  }

  /** Scans exactly while someone is looking and Bluetooth is ready. */
  function follow(): void {
    const scanning = watchers.size > 0 && radio.state.getState() === 'ready';
    if (scanning) {
      stopScan ??= radio.scan(
        KINDS.map(({ service }) => service),
        onFound,
      );
    } else {
      stopScan?.();
      stopScan = undefined;
    }
    state.setState({ radio: radio.state.getState(), scanning, ...(!scanning && { found: [] }) });
  }

  /** Looks again whether Bluetooth can be used, unless the app has not needed it yet. */
  function recheck(): void {
    const isBlocked = !['ready', 'closed'].includes(radio.state.getState());
    if (watchers.size > 0 || isBlocked) void radio.open().then(follow);
  }

  function checkSimulatorAllowed(): Outcome {
    if (realAccount.state.getState()) {
      return refuse('This account has used a real device, so it cannot use the simulator.');
    }
    // A restore fetches the account's devices before it counts any history.
    if (sync.state.getState().restoring?.records === 0) {
      return refuse('Your account is still loading. Stay online, and try again in a moment.');
    }
    return DONE;
  }

  const unwatchRadio = radio.state.subscribe(follow);

  return {
    state,

    scan() {
      const watcher = {};
      watchers.add(watcher);
      recheck();
      return () => {
        watchers.delete(watcher);
        follow();
      };
    },

    takesRole: ({ kind }) =>
      kind !== 'meter' && ['viewer', 'former'].includes(dosingPhone.state.getState().role),

    async pair(device) {
      if (state.getState().pairing) return refuse('Another device is being paired. Wait for it.');
      const allowed = isSimulatedSerial(device.serial) ? checkSimulatorAllowed() : DONE;
      if (!allowed.ok) return allowed;
      state.setState({ pairing: device.serial });
      try {
        const { kind, address } = device;
        const outcome = await (kind === 'patch' ? pump.pair(device) : glucose.pair(kind, device));
        const others = state.getState().found.filter((other) => other.address !== address);
        if (outcome.ok) state.setState({ found: others });
        return outcome;
      } finally {
        state.setState({ pairing: undefined });
      }
    },

    checkSimulatorAllowed,
    wake: recheck,

    stop() {
      watchers.clear();
      unwatchRadio();
      follow();
    },
  };
}
