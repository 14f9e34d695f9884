import type { Live, Role, Unsubscribe } from '@companion/core';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import silence from '../../assets/sounds/silence.wav';
import { prepareAudio, startPlayback } from './audio';
import { createAndroidService, type StandingText } from './background-android';

interface BackgroundState {
  /** Absent where nothing needs to run, and while it is starting. */
  running?: boolean;
}

interface BackgroundUser {
  role: Role;
  hasPatients: boolean;
}

/** Some stores refuse an app that plays silence, so a build can leave it out. */
const MAY_PLAY_SILENCE = process.env.EXPO_PUBLIC_IOS_KEEP_ALIVE !== '0';

const state = createStore<BackgroundState>(() => ({}));

function report(running: boolean | undefined): void {
  if (running !== state.getState().running) state.setState({ running });
}

const android = Platform.OS === 'android' ? createAndroidService(report) : undefined;
let stopSilence: Unsubscribe | undefined;

/** Bluetooth wakes a patient's iPhone. Only audio keeps a caregiver's running without a push vendor. */
function runOnIphone(user: BackgroundUser | undefined): void {
  if (MAY_PLAY_SILENCE && user?.hasPatients) {
    stopSilence ??= startPlayback(silence, {
      loop: true,
      onCheck: (isPlaying) => report(isPlaying ?? true),
    });
  } else {
    stopSilence?.();
    stopSilence = undefined;
    report(undefined);
  }
}

/** Keeps the app running while it is not in front. */
export const background = {
  state: state as Live<BackgroundState>,

  /** Runs for this user, or ends. Calling again retries a refused start. */
  async runFor(user: BackgroundUser | undefined): Promise<void> {
    if (android) await android.runFor(user?.role);
    else runOnIphone(user);
    // An iPhone's volume can be read only once the audio mode is set.
    await prepareAudio();
  },

  /** Sets the words of Android's standing notification. */
  describe: (text: StandingText): void => android?.describe(text),
};
