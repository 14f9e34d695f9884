import type {
  FormOutcome,
  GlucoseUnit,
  Live,
  Outcome,
  SettingsBody,
  TherapySettings,
} from '../../model';

export interface SettingsState {
  glucoseUnit: GlucoseUnit;
  /** There are no defaults: absent until the patient has entered them. */
  therapy?: TherapySettings;
  /** What a change from another phone or the portal altered, a line each, until dismissed. */
  changedElsewhere: string[];
}

export type TherapyField = keyof TherapySettings;

/** The text of each field, with glucose values in the user's unit. */
export type TherapyForm = Record<TherapyField, string>;

export interface Settings {
  readonly state: Live<SettingsState>;
  /** The stored settings as field text. Saving it untouched changes nothing. */
  therapyForm(): TherapyForm;
  saveTherapy(form: TherapyForm): FormOutcome<TherapySettings, TherapyField>;
  setGlucoseUnit(unit: GlucoseUnit): Outcome;
  dismissChange(): void;
  /** For sync: this phone's edit, until the server has answered it. */
  unsent(): SettingsBody | undefined;
  /** For sync: takes the settings that stand on the server, unless an edit here is later. May throw. */
  merge(standing: SettingsBody): void;
}
