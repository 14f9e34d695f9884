import type { CaregiverEngine, PatientEngine } from '../types';
import type {
  FormOutcome,
  GlucoseUnit,
  Live,
  Outcome,
  PasswordChange,
  Role,
  User,
} from '../../model';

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
  /** Why the account could not be opened, or that it was deleted, to show on the sign-in screen. */
  problem?: string;
}

export interface Account {
  readonly state: Live<AccountState>;
  /** The engine's user, with any change of name made since it started, on any phone. */
  readonly user: Live<User | undefined>;
  register(form: RegistrationForm): Promise<FormOutcome<undefined, keyof RegistrationForm>>;
  signIn(form: SignInForm): Promise<FormOutcome<undefined, keyof SignInForm>>;
  continueOffline(): void;
  /** Leaves `offline` for the sign-in screen. */
  returnToSignIn(): void;
  /** Refused while a bolus is pending, running or unconfirmed. */
  signOut(): Promise<Outcome>;
  rename(displayName: string): Promise<FormOutcome<undefined, 'displayName'>>;
  /** Ends the account's sign-ins on every other phone. */
  changePassword(form: PasswordChange): Promise<FormOutcome<undefined, keyof PasswordChange>>;
  /** Erases the account and its data, on the server and this phone. Refused while a patch is paired. */
  deleteAccount(password: string): Promise<FormOutcome<undefined, 'password'>>;
}
