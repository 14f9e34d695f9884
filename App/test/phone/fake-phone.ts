/**
 * A stand-in for the phone under expo-notifications and the background service. It follows those
 * libraries' native source, quirks included, and has never been compared with a real phone.
 */
import * as core from '@companion/core';
import { vi } from 'vitest';
import { fakeAudio, type FakePlayer } from './fake-audio';
import { androidBuild } from './native-build';

interface Request {
  identifier: string;
  content: {
    title: string;
    sound?: string | boolean;
    vibrate?: number[];
    interruptionLevel?: string;
    categoryIdentifier?: string;
    data: { alarmId?: string };
  };
  trigger: { channelId?: string; seconds?: number } | null;
}
interface Channel {
  importance: number;
  sound: string | null;
  bypassDnd?: boolean;
  audioAttributes?: { usage: number };
}
type Behavior = { shouldShowBanner: boolean; shouldPlaySound: boolean };
type Action = {
  identifier: string;
  buttonTitle: string;
  options?: { opensAppToForeground?: boolean };
};
type Tap = { actionIdentifier?: string; notification: { date: number; request: Request } };

export const IMPORTANCE = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const IOS = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };

function createPhone(os: 'android' | 'ios', version: number) {
  return {
    os,
    version,
    appState: 'active',
    userAllows: true,
    prompts: [] as { ios: object; channels: number }[],
    ios: {
      status: IOS.NOT_DETERMINED,
      allowsSound: true,
      allowsAlert: true,
      allowsCriticalAlerts: false,
    },
    android: { granted: false, refusals: 0, appSwitch: true, interruptionFilter: 1 },
    batteryOptimised: false,
    exactAlarms: true,
    delivery: { timeSensitive: true, scheduledSummary: false },
    volumes: { ringer: 1, alarm: 1, media: 1 },
    audio: {
      mode: {} as {
        playsInSilentMode?: boolean;
        shouldPlayInBackground?: boolean;
        interruptionMode?: string;
      },
      players: new Set<FakePlayer>(),
      mostPlayers: 0,
      isSessionActive: false,
      headphones: false,
      isInCall: false,
      fails: false,
    },
    /** The title and text of Android's standing notification. */
    standing: [] as string[],
    categories: new Map<string, Action[]>(),
    lastSoundMs: -Infinity,
    channelsFail: false,
    channels: new Map<string, Channel>(),
    tray: new Map<string, Request & { sounded: boolean }>(),
    booked: new Map<string, Request>(),
    handler: undefined as undefined | ((notice: { request: Request }) => Promise<Behavior>),
    lastTap: null as Tap | null,
    tapListeners: new Set<(tap: Tap) => void>(),
    appStateListeners: new Set<(state: string) => void>(),
    tasks: new Map<string, () => () => Promise<void>>(),
    service: { refuses: '' as '' | 'quietly' | 'loudly', types: [] as string[], tasksRunning: 0 },
    intents: [] as unknown[][],
    intentsFail: false,
    vibrations: 0,
    /** An iPhone's background task. */
    holdsTask: false,
    stored: new Map<string, boolean>(),
  };
}
export type Phone = ReturnType<typeof createPhone>;

function permissions({ os, version, ios, android }: Phone) {
  if (os === 'ios') {
    const status =
      { [IOS.AUTHORIZED]: 'granted', [IOS.DENIED]: 'denied' }[ios.status] ?? 'undetermined';
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ios };
  }
  const granted = version < 33 ? android.appSwitch : android.granted;
  return {
    status: granted && android.appSwitch ? 'granted' : 'denied',
    granted,
    canAskAgain: version < 33 ? android.appSwitch : android.refusals < 2,
    android: { interruptionFilter: android.interruptionFilter },
  };
}

/** Android gives an app one sound a second, and from 16 silences what it has to group itself. */
function isMutedByAndroid({ os, version, tray, lastSoundMs }: Phone, { identifier }: Request) {
  const hasOthers = [...tray.keys()].some((key) => key !== identifier);
  const isAutoGrouped = version >= 36 && hasOthers && !androidBuild.setsGroup;
  return os === 'android' && (isAutoGrouped || Date.now() - lastSoundMs < 1000);
}

function hasRoom({ os, tray }: Phone, { identifier }: Request) {
  if (os !== 'android') return true;
  const bookings = [...tray.keys()].filter((key) => key.startsWith('booked:'));
  if (androidBuild.clearsOldBookings) bookings.slice(0, -10).forEach((key) => tray.delete(key));
  return tray.size < 50 || tray.has(identifier);
}

/** Drops a notification without a word, as the systems do. */
export async function present(phone: Phone, request: Request) {
  const channel = phone.channels.get(request.trigger?.channelId ?? '');
  if (permissions(phone).status !== 'granted' || channel?.importance === IMPORTANCE.NONE) return;
  const behavior =
    phone.appState === 'active' ? await phone.handler?.({ request }) : { shouldPlaySound: true };
  if (!behavior || !hasRoom(phone, request)) return;
  // From Android 15, a channel's alarm usage holds only for a notification of the alarm category.
  const isAlarm =
    channel?.audioAttributes?.usage === 4 && (phone.version < 35 || androidBuild.marksAlarms);
  const volume = isAlarm ? phone.volumes.alarm : phone.volumes.ringer;
  const sounded =
    volume > 0 &&
    !isMutedByAndroid(phone, request) &&
    behavior.shouldPlaySound &&
    Boolean(request.content.sound || request.content.vibrate);
  if (sounded) phone.lastSoundMs = Date.now();
  phone.tray.set(request.identifier, { ...request, sounded });
}

/** On the lock screen, where only a button that leaves the app closed works. */
export function pressButton(phone: Phone, title: string) {
  const request = [...phone.tray.values()].find(({ content }) => content.categoryIdentifier)!;
  const action = phone.categories
    .get(request.content.categoryIdentifier!)!
    .find(
      ({ buttonTitle, options }) =>
        buttonTitle === title && options?.opensAppToForeground === false,
    )!;
  const tap = { actionIdentifier: action.identifier, notification: { date: Date.now(), request } };
  phone.lastTap = tap;
  phone.tapListeners.forEach((listener) => listener(tap));
}

export function runTask(phone: Phone, name: string) {
  phone.service.tasksRunning++;
  void phone.tasks.get(name)!()().then(() => phone.service.tasksRunning--);
}

export function setAppState(phone: Phone, state: string) {
  phone.appState = state;
  phone.appStateListeners.forEach((listener) => listener(state));
}

function subscribe<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function fakeNotifications(phone: Phone) {
  return {
    AndroidImportance: IMPORTANCE,
    AndroidAudioUsage: { ALARM: 4 },
    AndroidAudioContentType: { SONIFICATION: 4 },
    IosAuthorizationStatus: IOS,
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    getPermissionsAsync: async () => permissions(phone),
    async requestPermissionsAsync({ ios }: { ios: object }) {
      phone.prompts.push({ ios, channels: phone.channels.size });
      phone.ios.status ||= phone.userAllows ? IOS.AUTHORIZED : IOS.DENIED;
      if (phone.userAllows && phone.android.refusals < 2) phone.android.granted = true;
      else phone.android.refusals++;
    },
    async setNotificationChannelAsync(id: string, channel: Channel) {
      if (phone.channelsFail) throw new Error('refused');
      if (!phone.channels.has(id)) phone.channels.set(id, { ...channel });
    },
    setNotificationCategoryAsync: async (id: string, actions: Action[]) =>
      phone.categories.set(id, actions),
    getNotificationChannelAsync: async (id: string) => phone.channels.get(id) ?? null,
    setNotificationHandler: (handler: { handleNotification: Phone['handler'] }) =>
      (phone.handler = handler.handleNotification),
    async scheduleNotificationAsync(request: Request) {
      const seconds = request.trigger?.seconds;
      if (seconds !== undefined && seconds <= 0) throw new Error('The interval must be above zero');
      if (phone.os === 'ios') phone.booked.delete(request.identifier);
      if (seconds === undefined) await present(phone, request);
      else phone.booked.set(request.identifier, request);
    },
    cancelScheduledNotificationAsync: async (id: string) => phone.booked.delete(id),
    dismissNotificationAsync: async (id: string) => phone.tray.delete(id),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
    addNotificationResponseReceivedListener: (listener: (tap: Tap) => void) =>
      subscribe(phone.tapListeners, listener),
  };
}

function fakeReactNative(phone: Phone) {
  return {
    Platform: { OS: phone.os, Version: phone.version },
    AppState: {
      get currentState() {
        return phone.appState;
      },
      addEventListener: (_: string, listener: (state: string) => void) =>
        subscribe(phone.appStateListeners, listener),
    },
    AppRegistry: { registerHeadlessTask: phone.tasks.set.bind(phone.tasks) },
    Linking: { openSettings: async () => phone.intents.push(['app settings']) },
    PermissionsAndroid: { PERMISSIONS: {}, check: async () => false },
    NativeModules: {
      RNBackgroundActions: {
        async start(options: { taskName: string; foregroundServiceType: string[] }) {
          if (phone.os === 'ios') return void (phone.holdsTask = true);
          if (phone.service.refuses === 'loudly') throw new Error('refused');
          if (phone.service.refuses === 'quietly') return;
          phone.service.types.push(...options.foregroundServiceType);
          runTask(phone, options.taskName);
        },
        stop: async () => void Object.assign(phone, { standing: [], holdsTask: false }),
        async updateNotification({ taskTitle, taskDesc }: Record<string, string>) {
          phone.standing = [taskTitle!, taskDesc!];
        },
      },
    },
  };
}

/** Modules imported after this see the new phone, as a freshly started app would. */
export function installPhone(os: 'android' | 'ios', version = 35) {
  const phone = createPhone(os, version);
  vi.resetModules();
  // Core holds no state, and is slow to load again.
  vi.doMock('@companion/core', () => core);
  vi.doMock('expo-notifications', () => fakeNotifications(phone));
  vi.doMock('react-native', () => fakeReactNative(phone));
  vi.doMock('react-native-mmkv', () => ({
    createMMKV: () => ({
      getBoolean: (key: string) => phone.stored.get(key),
      set: (key: string, value: boolean) => phone.stored.set(key, value),
    }),
  }));
  vi.doMock('expo-audio', () => fakeAudio(phone));
  for (const sound of ['warning', 'caution', 'silence']) {
    vi.doMock(`../../assets/sounds/${sound}.wav`, () => ({ default: sound }));
  }
  vi.doMock('expo', () => ({
    requireNativeModule: () => ({
      vibrate: () => phone.vibrations++,
      readSettings: async () =>
        os === 'ios'
          ? { volume: phone.volumes.media, headphones: phone.audio.headphones, ...phone.delivery }
          : { volume: phone.volumes.alarm, exactAlarms: phone.exactAlarms },
    }),
  }));
  vi.doMock('@/lib/hour-cycle', () => ({ uses24HourClock: () => true }));
  vi.doMock('expo-battery', () => ({
    isBatteryOptimizationEnabledAsync: async () => phone.batteryOptimised,
  }));
  vi.doMock('expo-constants', () => ({
    default: { expoConfig: { android: { package: 'test.app' } } },
  }));
  vi.doMock('expo-intent-launcher', () => ({
    ActivityAction: new Proxy({}, { get: (_, name) => name }),
    async startActivityAsync(...intent: unknown[]) {
      if (phone.intentsFail) throw new Error('No activity found');
      phone.intents.push(intent);
    },
  }));
  return phone;
}
