import type {
  FormOutcome,
  GlucoseUnit,
  Hours,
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

/** The settings that are one number each. */
export type TherapyField = Exclude<keyof TherapySettings, 'carbRatioByTime'>;

export interface StretchForm extends Hours {
  carbRatio: string;
}

/** The text of each field, with glucose values in the user's unit. */
export interface TherapyForm extends Record<TherapyField, string> {
  /** If absent, the stored stretches stay. */
  carbRatioByTime?: StretchForm[];
}

export type TherapyOutcome = FormOutcome<TherapySettings, TherapyField | `stretch${number}`>;

export interface Settings {
  readonly state: Live<SettingsState>;
  /** The stored settings as field text. Saving it untouched changes nothing. */
  therapyForm(): TherapyForm;
  /**
   * `opened` is the form as it was first shown. A field that still has that text is not saved, so
   * a change that came from another phone meanwhile stands. Refused while the screen lock is on.
   */
  saveTherapy(form: TherapyForm, opened?: TherapyForm): TherapyOutcome;
  /** As `saveTherapy`, after asking for the screen lock if the form is valid and changes anything. */
  unlockAndSaveTherapy(form: TherapyForm, opened?: TherapyForm): Promise<TherapyOutcome>;
  setGlucoseUnit(unit: GlucoseUnit): Outcome;
  dismissChange(): void;
  /** For sync: this phone's edit, until the server has answered it. */
  unsent(): SettingsBody | undefined;
  /**
   * For sync: takes each field from the server, unless it was changed here later. `sent` is what
   * `standing` answers, if it is the reply to a save. May throw.
   */
  merge(standing: SettingsBody, sent?: SettingsBody): void;
}
