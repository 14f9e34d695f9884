import { SECOND_MS, type Live, type Role } from '@companion/core';
import { AppRegistry, AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import type BackgroundActions from 'react-native-background-actions';
import { createStore } from 'zustand/vanilla';
import { NEARBY_DEVICES_API } from './radio-permission';

type ServiceOptions = Parameters<typeof BackgroundActions.start>[1];
type ServiceType = 'connectedDevice' | 'specialUse';

interface BackgroundState {
  /** Absent where there is no service to run, and while it is starting. */
  running?: boolean;
}

const TASK_NAME = 'alarms';
const START_TIMEOUT_MS = 5 * SECOND_MS;
const DESCRIPTIONS: Record<Role, string> = {
  patient: 'Keeps listening to your patch and sensor.',
  caregiver: 'Keeps listening for the people who share with you.',
};

// The library's JavaScript numbers each task and registers it only on start, so a service that
// Android restarts would find no task. Its native module takes our one fixed name.
const service: { start(options: ServiceOptions): Promise<void>; stop(): Promise<void> } =
  NativeModules.RNBackgroundActions;

const state = createStore<BackgroundState>(() => ({}));
/** `unknown` until the account has loaded, as after Android restarts the service by itself. */
let wanted: Role | 'none' | 'unknown' = 'unknown';
let startedAs: ServiceType | undefined;
let startTimer: ReturnType<typeof setTimeout> | undefined;
let endTask: (() => void) | undefined;

function settle(running: boolean | undefined): void {
  clearTimeout(startTimer);
  startTimer = undefined;
  state.setState({ running });
}

/** JavaScript timers run in the background only while this task is unfinished. */
function holdOpen(): Promise<void> {
  if (wanted === 'none') return Promise.resolve();
  endTask?.();
  settle(true);
  return new Promise((resolve) => (endTask = resolve));
}

if (Platform.OS === 'android') AppRegistry.registerHeadlessTask(TASK_NAME, () => holdOpen);

/** Android 14 crashes an app that starts a `connectedDevice` service without the permission. */
async function serviceType(role: Role): Promise<ServiceType> {
  if (role === 'caregiver') return 'specialUse';
  const allowed =
    Number(Platform.Version) < NEARBY_DEVICES_API ||
    (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT));
  return allowed ? 'connectedDevice' : 'specialUse';
}

async function start(role: Role): Promise<void> {
  const type = await serviceType(role);
  // Android refuses a start from the background, and trying would first stop a running service.
  if (wanted !== role || AppState.currentState !== 'active' || startTimer !== undefined) return;
  if (state.getState().running && startedAs === type) return;
  startedAs = type;
  state.setState({ running: undefined });
  // A refused start can still resolve, so only the task's own beginning counts as running.
  startTimer = setTimeout(() => settle(false), START_TIMEOUT_MS);
  await service.start({
    taskName: TASK_NAME,
    taskTitle: 'Running in the background',
    taskDesc: DESCRIPTIONS[role],
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: [type],
  });
}

async function stop(): Promise<void> {
  endTask?.();
  endTask = undefined;
  settle(undefined);
  await service.stop();
}

/** Android's foreground service. An iPhone has none: Bluetooth events wake a patient's app. */
export const background = {
  state: state as Live<BackgroundState>,

  /** Runs the service for this role, or ends it. Calling again retries a refused start. */
  async runFor(role: Role | undefined): Promise<void> {
    if (Platform.OS !== 'android') return;
    wanted = role ?? 'none';
    await (role ? start(role) : stop()).catch(() => settle(false));
  },
};
