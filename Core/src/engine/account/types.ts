import type { CaregiverEngine, PatientEngine } from '../types';
import type { FormOutcome, GlucoseUnit, Live, Outcome, Role } from '../../model';

export interface SignInForm {
  email: string;
  password: string;
}

export interface RegistrationForm extends SignInForm {
  displayName: string;
  role: Role;
  glucoseUnit: GlucoseUnit;
  noticeAccepted: boolean;
}

export interface AccountState {
  /** It keeps running after the server ends the sign-in, so dosing and local alarms go on. */
  engine?: PatientEngine | CaregiverEngine;
  /** `ended` shows sign-in over the running engine; `offline` is after "Continue offline". */
  signIn: 'none' | 'valid' | 'ended' | 'offline';
  /** Why the signed-in account could not be opened at start-up, to show on the sign-in screen. */
  problem?: string;
}

export interface Account {
  readonly state: Live<AccountState>;
  register(form: RegistrationForm): Promise<FormOutcome<undefined, keyof RegistrationForm>>;
  signIn(form: SignInForm): Promise<FormOutcome<undefined, keyof SignInForm>>;
  continueOffline(): void;
  /** Leaves `offline` for the sign-in screen. */
  returnToSignIn(): void;
  /** Refused while a bolus is pending, running or unconfirmed. */
  signOut(): Promise<Outcome>;
}
