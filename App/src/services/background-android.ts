import { createTimer, SECOND_MS, type Role } from '@companion/core';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import type BackgroundActions from 'react-native-background-actions';
import { clock } from './clock.service';

type ServiceOptions = Parameters<typeof BackgroundActions.start>[1];

export interface StandingText {
  title: string;
  body: string;
}

interface AndroidService {
  runFor(role: Role | undefined): Promise<void>;
  describe(text: StandingText): void;
}

/** RestartReceiver.kt starts the task under this name too. */
const TASK_NAME = 'alarms';
const START_TIMEOUT_MS = 5 * SECOND_MS;
/** The library names its notification channel after the title that the service starts with. */
const STARTING: StandingText = { title: 'Running in the background', body: 'Starting…' };
const SERVICE_TYPES = { patient: 'connectedDevice', caregiver: 'specialUse' } as const;

function toOptions({ title, body }: StandingText): ServiceOptions {
  const taskIcon = { name: 'notification_icon', type: 'drawable' };
  return { taskName: TASK_NAME, taskTitle: title, taskDesc: body, taskIcon };
}

/** The foreground service. Make it as the bundle loads, since Android may be waiting for its task. */
export function createAndroidService(report: (running?: boolean) => void): AndroidService {
  // The library's JavaScript numbers each task and registers it only on start, so a service that
  // Android restarts would find no task. Its native module takes our one fixed name.
  const native: Record<
    'start' | 'updateNotification',
    (options: ServiceOptions) => Promise<void>
  > & {
    stop(): Promise<void>;
  } = NativeModules.RNBackgroundActions;

  /** `unknown` until the account has loaded, as after Android starts the service by itself. */
  let wanted: Role | 'none' | 'unknown' = 'unknown';
  let phase: 'stopped' | 'starting' | 'running' | 'refused' = 'stopped';
  let text: StandingText | undefined;
  let endTask: (() => void) | undefined;
  const startTimeout = createTimer(clock, () => enter('refused'));

  function enter(next: typeof phase): void {
    phase = next;
    // A refused start can still resolve, so only the task's own beginning counts as running.
    if (phase === 'starting') startTimeout.restart(START_TIMEOUT_MS);
    else startTimeout.cancel();
    report({ stopped: undefined, starting: undefined, running: true, refused: false }[phase]);
    showText();
  }

  function showText(): void {
    // Without the service, an update would post a notification that nothing ever takes away.
    if (phase === 'running' && text) native.updateNotification(toOptions(text)).catch(() => {});
  }

  // JavaScript timers run in the background only while this task is unfinished.
  AppRegistry.registerHeadlessTask(TASK_NAME, () => () => {
    if (wanted === 'none') return Promise.resolve();
    endTask?.();
    enter('running');
    return new Promise((resolve) => (endTask = resolve));
  });

  async function start(role: Role): Promise<void> {
    // Android refuses a start from the background, and trying would first stop a running service.
    if (AppState.currentState !== 'active' || phase === 'starting' || phase === 'running') return;
    enter('starting');
    await native.start({ ...toOptions(STARTING), foregroundServiceType: [SERVICE_TYPES[role]] });
  }

  async function stop(): Promise<void> {
    endTask?.();
    endTask = text = undefined;
    enter('stopped');
    await native.stop();
  }

  return {
    async runFor(role) {
      wanted = role ?? 'none';
      await (role ? start(role) : stop()).catch(() => enter('refused'));
    },
    describe(next) {
      if (next.title === text?.title && next.body === text.body) return;
      text = next;
      showText();
    },
  };
}
