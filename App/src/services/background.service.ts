import type { Live, Role, Unsubscribe } from '@companion/core';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import silence from '../../assets/sounds/silence.wav';
import { playLooped, prepareAudio } from './audio';
import { createAndroidService, type StandingText } from './background-android';

interface BackgroundState {
  /** Absent where nothing needs to run, and while it is starting. */
  running?: boolean;
}

export interface BackgroundUser {
  role: Role;
  /** A caregiver has a patient, or a patient has a caregiver. */
  isLinked: boolean;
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
function runOnIphone(user: BackgroundUser | undefined): Promise<void> {
  if (MAY_PLAY_SILENCE && user?.role === 'caregiver' && user.isLinked) {
    stopSilence ??= playLooped(silence, report);
  } else {
    stopSilence?.();
    stopSilence = undefined;
    report(undefined);
  }
  // The volume can be read only once the audio mode is set.
  return prepareAudio();
}

/** Keeps the app running while it is not in front. */
export const background = {
  state: state as Live<BackgroundState>,

  /** Runs for this user, or ends. Calling again retries a refused start. */
  runFor: (user: BackgroundUser | undefined): Promise<void> =>
    android ? android.runFor(user?.role) : runOnIphone(user),

  /** Sets the words of Android's standing notification. */
  describe: (text: StandingText): void => android?.describe(text),
};
