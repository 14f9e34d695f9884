import type { Clock, Link } from '@companion/core';
import type { SimulatedRadio } from '@companion/simulator';
import { base64 } from '@scure/base';

type Step = 'connect' | 'mtu' | 'discover' | 'write';
type Listener<T extends unknown[]> = (...args: T) => void;

export const BleErrorCode = {
  BluetoothUnauthorized: 101,
  CharacteristicNotFound: 404,
  LocationServicesDisabled: 601,
};
export const ScanMode = { LowPower: 0, LowLatency: 2 };

const STATES = {
  ready: 'PoweredOn',
  locationOff: 'PoweredOn',
  off: 'PoweredOff',
  denied: 'Unauthorized',
  unsupported: 'Unsupported',
};

/** The phone that the fakes of react-native and react-native-ble-plx stand on. */
export interface FakePhone {
  os: 'android' | 'ios';
  version: number;
  clock: Clock;
  /** The simulated devices are behind this. */
  nearby: SimulatedRadio;
  largestMtu: number;
  granted: Set<string>;
  answer: 'allow' | 'deny' | 'noScreen';
  prompts: string[][];
  managersMade: number;
  manager?: BleManager;
  /** Connections that iOS kept while the app was not running. */
  restored: Map<string, Link>;
  hangs: Set<Step>;
  failsScans: number;
  /** The mode of each scan that was started. */
  scanModes: number[];
  /** Android must hear these devices in a scan before it can connect, each time Bluetooth starts. */
  unbonded: Set<string>;
  /** Characteristics that no device has. */
  absent: Set<string>;
  /** Runs before each event that would wake a suspended iPhone app. */
  onEvent?: () => void;
  /** Uses of the library that crash or misbehave on a phone. */
  misuses: string[];
}

export const phone = {} as FakePhone;

export function resetPhone(setUp: Pick<FakePhone, 'os' | 'clock' | 'nearby'> & Partial<FakePhone>) {
  Object.assign(phone, {
    version: 34,
    largestMtu: 185,
    granted: new Set(),
    answer: 'allow',
    prompts: [],
    managersMade: 0,
    manager: undefined,
    restored: new Map(),
    hangs: new Set(),
    failsScans: 0,
    scanModes: [],
    unbonded: new Set(),
    absent: new Set(),
    onEvent: undefined,
    misuses: [],
    ...setUp,
  });
}

export const reactNative = {
  Platform: {
    get OS() {
      return phone.os;
    },
    get Version() {
      return phone.version;
    },
  },
  PermissionsAndroid: {
    check: async (permission: string) => phone.granted.has(permission),
    async requestMultiple(permissions: string[]) {
      if (phone.answer === 'noScreen') throw new Error('Not attached to an Activity');
      phone.prompts.push(permissions);
      if (phone.answer === 'allow') permissions.forEach((name) => phone.granted.add(name));
    },
  },
};

const bleError = (errorCode: number) => Object.assign(new Error(`BLE ${errorCode}`), { errorCode });
const wait = (ms: number) => new Promise<void>((resolve) => phone.clock.after(ms, resolve));
const unless = (what: Step) =>
  phone.hangs.has(what) ? new Promise<void>(() => {}) : Promise.resolve();
/** An id is not the serial, and differs between phones. */
const serialOf = (id: string) => id.replace('id-', '');
const isAdvertising = (serial: string) => !phone.nearby.panel.getState().faults[serial]?.outOfRange;

interface Connection {
  link: Link;
  mtu: number;
  discovered: boolean;
  monitors: Set<Listener<[Error | null]>>;
}

/** The part of react-native-ble-plx that the adapter uses, with the habits it has on phones. */
export class BleManager {
  readonly connections = new Map<string, Connection>();
  private readonly pending = new Map<string, object>();
  private readonly onDisconnect = new Set<Listener<[string]>>();
  private stopScan?: () => void;
  private isStarted = false;
  private readonly heard = new Set<string>();
  /** Android makes one direct attempt at a time. */
  private directQueue: Promise<unknown> = Promise.resolve();

  constructor(options?: {
    restoreStateIdentifier?: string;
    restoreStateFunction?: Listener<[{ connectedPeripherals: { id: string }[] } | null]>;
  }) {
    if (phone.manager) return phone.manager;
    if (!options?.restoreStateIdentifier) phone.misuses.push('no restore identifier');
    phone.manager = this;
    phone.managersMade += 1;
    void phone.nearby.open();
    for (const [id, link] of phone.restored) this.keep(id, link);
    const connectedPeripherals = [...phone.restored.keys()].map((id) => ({ id }));
    void wait(1).then(() =>
      options?.restoreStateFunction?.(phone.restored.size > 0 ? { connectedPeripherals } : null),
    );
  }

  onStateChange(listener: Listener<[string]>, emitCurrent: boolean) {
    const emit = () => {
      this.heard.clear();
      phone.onEvent?.();
      listener(STATES[phone.nearby.panel.getState().bluetooth]);
    };
    if (emitCurrent) void Promise.resolve().then(() => listener('Unknown'));
    void wait(100).then(() => ((this.isStarted = true), emit()));
    phone.nearby.panel.subscribe((now, before) => now.bluetooth !== before.bluetooth && emit());
  }

  async startDeviceScan(
    services: string[] | null,
    options: { scanMode?: number } | null,
    listener: Listener<[Error | null, object | null]>,
  ) {
    if (!services || !options) phone.misuses.push('null scan argument');
    if (!this.isStarted) phone.misuses.push('scan before PoweredOn');
    if (this.stopScan) phone.misuses.push('second scan');
    if (phone.nearby.state.getState() === 'locationOff') return listener(bleError(601), null);
    if (phone.failsScans-- > 0) return listener(bleError(600), null);
    phone.scanModes.push(options?.scanMode ?? ScanMode.LowPower);
    this.stopScan = phone.nearby.scan(services ?? [], ({ serial, services: uuids, rssi }) => {
      this.heard.add(`id-${serial}`);
      const serviceUUIDs = uuids.map((uuid) => uuid.toUpperCase());
      listener(null, { id: `id-${serial}`, name: 'Cached', localName: serial, serviceUUIDs, rssi });
    });
  }

  get isScanning() {
    return this.stopScan !== undefined;
  }

  async stopDeviceScan() {
    this.stopScan?.();
    this.stopScan = undefined;
  }

  async connectToDevice(id: string, options?: { timeout?: number; autoConnect?: boolean }) {
    if (!options) phone.misuses.push('null connect options');
    if (this.pending.has(id)) phone.misuses.push('two attempts at once');
    if (this.connections.has(id)) {
      if (phone.os === 'ios') throw bleError(203);
      await this.cancelDeviceConnection(id);
    }
    const attempt = {};
    const isWanted = () => this.pending.get(id) === attempt;
    this.pending.set(id, attempt);
    await unless('connect');
    // Android settles the kind of address when the request is made.
    const canFind = !phone.unbonded.has(id) || this.heard.has(id);
    const isDirect = phone.os === 'android' && !options?.autoConnect;
    const endMs = phone.clock.bootMs() + (options?.timeout ?? (isDirect ? 30_000 : Infinity));
    const listen = async () => {
      while (isWanted() && phone.clock.bootMs() < endMs) {
        if (canFind && isAdvertising(serialOf(id))) {
          const link = await phone.nearby.connect(serialOf(id)).catch(() => undefined);
          if (link) return link;
        }
        await wait(500);
      }
      return undefined;
    };
    const link = await (isDirect
      ? ((this.directQueue = this.directQueue.then(listen)) as ReturnType<typeof listen>)
      : listen());
    if (!(isWanted() && this.pending.delete(id)) || !link) {
      link?.close();
      if (phone.os === 'android') this.announceEnd(id, 300);
      throw bleError(200);
    }
    this.keep(id, link);
    phone.onEvent?.();
  }

  async cancelDeviceConnection(id: string) {
    const connection = this.connections.get(id);
    if (!this.pending.delete(id) && !connection) throw bleError(205);
    await wait(5);
    connection?.link.close();
  }

  async isDeviceConnected(id: string) {
    return this.connections.has(id);
  }

  onDeviceDisconnected(id: string, listener: Listener<[null]>) {
    const filtered = (ended: string) => ended === id && listener(null);
    this.onDisconnect.add(filtered);
    return { remove: () => this.onDisconnect.delete(filtered) };
  }

  async requestMTUForDevice(id: string, mtu: number) {
    await unless('mtu');
    const connection = this.connected(id);
    if (phone.os === 'android') connection.mtu = Math.min(mtu, phone.largestMtu);
    return { mtu: connection.mtu };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    await unless('discover');
    await wait(20);
    this.connected(id).discovered = true;
  }

  async readCharacteristicForDevice(id: string, service: string, uuid: string) {
    return { value: base64.encode(await this.discovered(id).link.read({ service, uuid })) };
  }

  async writeCharacteristicWithResponseForDevice(...args: [string, string, string, string]) {
    const [id, service, uuid, value] = args;
    const { link, mtu } = this.discovered(id);
    const bytes = base64.decode(value);
    if (bytes.length > mtu - 3) phone.misuses.push('write past the MTU');
    await unless('write');
    await link.write({ service, uuid }, bytes);
  }

  monitorCharacteristicForDevice(
    id: string,
    service: string,
    uuid: string,
    listener: (error: Error | null, notice?: { value: string }) => void,
  ) {
    const { link, monitors } = this.discovered(id);
    if (phone.absent.has(uuid)) void wait(1).then(() => listener(bleError(404)));
    else monitors.add(listener);
    // It is not ready at once, and nothing says when it is.
    void wait(25).then(() =>
      link.subscribe({ service, uuid }, (bytes) => {
        phone.onEvent?.();
        if (monitors.has(listener)) listener(null, { value: base64.encode(bytes) });
      }),
    );
    return {
      remove: () => monitors.delete(listener) && phone.os === 'android' && listener(bleError(2)),
    };
  }

  failMonitors(id: string, errorCode: number) {
    const { monitors } = this.connected(id);
    for (const monitor of [...monitors]) if (monitors.delete(monitor)) monitor(bleError(errorCode));
  }

  private keep(id: string, link: Link) {
    const mtu = phone.os === 'ios' ? phone.largestMtu : 23;
    this.connections.set(id, { link, mtu, discovered: false, monitors: new Set() });
    link.onClose(() => {
      this.connections.delete(id);
      this.announceEnd(id, 1);
    });
  }

  private announceEnd(id: string, afterMs: number) {
    void wait(afterMs).then(() => {
      phone.onEvent?.();
      [...this.onDisconnect].forEach((listener) => listener(id));
    });
  }

  private connected(id: string) {
    const connection = this.connections.get(id);
    if (!connection) throw bleError(205);
    return connection;
  }

  private discovered(id: string) {
    if (!this.connected(id).discovered) phone.misuses.push('use before discovery');
    return this.connected(id);
  }
}
