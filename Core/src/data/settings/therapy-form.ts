import {
  accept,
  formatAmount,
  formatGlucose,
  formatSensitivity,
  formatUnits,
  LIMITS,
  parseGlucose,
  parseInsulin,
  parseNumber,
  parseSensitivity,
  parseWithin,
  therapySettingsSchema,
  type FormOutcome,
  type GlucoseUnit,
  type Outcome,
  type Range,
  type TherapySettings,
} from '../../model';
import type { TherapyField, TherapyForm } from './types';

interface Field {
  label: string;
  /** `glucose` stands for the user's glucose unit. */
  unit: string;
  show(value: number, unit: GlucoseUnit): string;
  parse(text: string, unit: GlucoseUnit): Outcome<number>;
}

function target(label: string): Field {
  return {
    label,
    unit: 'glucose',
    show: formatGlucose,
    parse: (text, unit) => parseGlucose(text, unit, LIMITS.targetMgdl),
  };
}

function amount(label: string, range: Range, unit: string): Field {
  return { label, unit, show: formatAmount, parse: (text) => parseWithin(text, range, unit) };
}

function insulin(label: string, range: Range, unit: string): Field {
  const parse = (text: string): Outcome<number> => {
    const within = parseWithin(text, range, unit);
    return within.ok ? parseInsulin(text) : within;
  };
  return { label, unit, show: formatUnits, parse };
}

const FIELDS: Record<TherapyField, Field> = {
  targetLow: target('Low target'),
  targetHigh: target('High target'),
  carbRatio: amount('Carb ratio', LIMITS.carbRatio, 'g/U'),
  sensitivity: {
    label: 'Sensitivity factor',
    unit: 'glucose per U',
    show: formatSensitivity,
    parse: parseSensitivity,
  },
  actionHours: amount('Insulin action time', LIMITS.actionHours, 'h'),
  maxBolus: insulin('Maximum bolus', LIMITS.bolusU, 'U'),
  maxBasal: insulin('Maximum basal', LIMITS.basalUph, 'U/h'),
};

const NAMES = Object.keys(FIELDS) as TherapyField[];

export function therapyLabel(
  name: TherapyField,
  unit: GlucoseUnit,
): { label: string; unit: string } {
  return { label: FIELDS[name].label, unit: FIELDS[name].unit.replace('glucose', unit) };
}

export function showTherapy(therapy: TherapySettings | undefined, unit: GlucoseUnit): TherapyForm {
  const texts = NAMES.map((name) => [name, therapy ? FIELDS[name].show(therapy[name], unit) : '']);
  return Object.fromEntries(texts) as TherapyForm;
}

/** A field that still shows the stored value keeps it, since showing it may have rounded it. */
export function parseTherapy(
  form: TherapyForm,
  stored: TherapySettings | undefined,
  unit: GlucoseUnit,
): FormOutcome<TherapySettings, TherapyField> {
  const values: Partial<TherapySettings> = {};
  const errors: Partial<TherapyForm> = {};
  for (const name of NAMES) {
    const typed = parseNumber(form[name]);
    const isUntouched =
      stored && typed.ok && typed.value === Number(FIELDS[name].show(stored[name], unit));
    const parsed = isUntouched ? accept(stored[name]) : FIELDS[name].parse(form[name], unit);
    if (parsed.ok) values[name] = parsed.value;
    else errors[name] = parsed.message;
  }
  const whole = therapySettingsSchema.safeParse(values);
  if (whole.success) return { ok: true, value: whole.data };
  for (const issue of whole.error.issues) errors[issue.path[0] as TherapyField] ??= issue.message;
  return { ok: false, errors };
}

/** One setting's change, as text. `from` is absent when it was first entered. */
export interface TherapyFieldChange {
  name: TherapyField;
  label: string;
  from?: string;
  to: string;
  unit: string;
}

/** The fields of `after` that differ from `before`, in the form's order. */
export function listChanges(
  before: Partial<TherapySettings>,
  after: Partial<TherapySettings>,
  unit: GlucoseUnit,
): TherapyFieldChange[] {
  return NAMES.flatMap((name) => {
    const [from, to] = [before[name], after[name]];
    if (to === undefined || to === from) return [];
    const { show } = FIELDS[name];
    // 75 and 76 mg/dL are both 4.2 mmol/L, so such a change is given in mg/dL.
    const shownIn = from !== undefined && show(from, unit) === show(to, unit) ? 'mg/dL' : unit;
    return {
      name,
      ...therapyLabel(name, shownIn),
      from: from === undefined ? undefined : show(from, shownIn),
      to: show(to, shownIn),
    };
  });
}

export function describeChanges(
  before: TherapySettings,
  after: TherapySettings,
  unit: GlucoseUnit,
): string[] {
  return listChanges(before, after, unit).map(
    (change) => `${change.label} changed from ${change.from} to ${change.to} ${change.unit}.`,
  );
}
