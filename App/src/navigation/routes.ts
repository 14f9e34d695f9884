import type { Role } from '@companion/core';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Trends: undefined;
  History: undefined;
};

export type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
  ChooseRole: { noticeAccepted: boolean };
  AccountDetails: { noticeAccepted: boolean; role: Role };
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AlarmPermission: undefined;
  Alerts: { alarmId?: string } | undefined;
  Settings: undefined;
  Account: undefined;
  Notice: undefined;
  Readiness: undefined;
  // A patient's
  Pairing: undefined;
  /**
   * Stop and remove, pair, resume basal; then back to the screen that opened it. `keepPatch` goes
   * straight to the last step, for a new patch with no program.
   */
  PatchChange: { keepPatch?: boolean } | undefined;
  /** `then` is where the patient was going when settings turned out to be missing. */
  Therapy: { then?: 'Bolus' | 'BasalPrograms' | 'TempBasal'; afterPairing?: boolean } | undefined;
  Bolus: { retryOf?: string } | undefined;
  BolusProgress: { id: string };
  BasalPrograms: { afterPairing?: boolean } | undefined;
  BasalProgram: { id?: string } | undefined;
  TempBasal: undefined;
  Sharing: undefined;
  // A caregiver's
  Watch: undefined;
};

type Routes = SignedOutRoutes & SignedInRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the way to type `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

/** For code outside a screen, such as a tapped notification. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<Routes>();
