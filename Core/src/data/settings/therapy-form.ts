import {
  formatAmount,
  formatGlucose,
  formatHours,
  formatSensitivity,
  formatUnits,
  LIMITS,
  parseGlucose,
  parseInsulin,
  parseNumber,
  parseSensitivity,
  parseWithin,
  therapySettingsSchema,
  type GlucoseUnit,
  type Outcome,
  type Range,
  type RatioStretch,
  type TherapySettings,
} from '../../model';
import { isSame } from '../store';
import type { TherapyField, TherapyForm, TherapyOutcome } from './types';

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
  const carbRatioByTime = (therapy?.carbRatioByTime ?? []).map((stretch) => ({
    ...stretch,
    carbRatio: formatAmount(stretch.carbRatio),
  }));
  return { ...Object.fromEntries(texts), carbRatioByTime } as TherapyForm;
}

export function parseTherapy(
  form: TherapyForm,
  stored: TherapySettings | undefined,
  unit: GlucoseUnit,
): TherapyOutcome {
  const errors: Record<string, string> = {};

  /** A field that still shows the stored value keeps it, since showing it may have rounded it. */
  function read(name: string, field: Field, text: string, held?: number): number | undefined {
    const typed = parseNumber(text);
    if (held !== undefined && typed.ok && typed.value === Number(field.show(held, unit)))
      return held;
    const parsed = field.parse(text, unit);
    if (!parsed.ok) errors[name] = parsed.message;
    return parsed.ok ? parsed.value : undefined;
  }

  const values = NAMES.map((name) => [name, read(name, FIELDS[name], form[name], stored?.[name])]);
  const held = stored?.carbRatioByTime;
  const stretches = form.carbRatioByTime?.map((stretch, index) => {
    const was = held?.find(({ startMinute }) => startMinute === stretch.startMinute)?.carbRatio;
    return {
      ...stretch,
      carbRatio: read(`stretch${index}`, FIELDS.carbRatio, stretch.carbRatio, was),
    };
  });
  const whole = therapySettingsSchema.safeParse({
    ...Object.fromEntries(values),
    // A list that was never set stays unset, or it would undo stretches that are yet to sync here.
    ...((held || stretches?.length) && { carbRatioByTime: stretches ?? held }),
  });
  if (whole.success) return { ok: true, value: whole.data };
  for (const { path, message } of whole.error.issues) {
    const [name, index] = path.map(String);
    const inList = index === undefined ? 'form' : `stretch${index}`;
    errors[NAMES.find((one) => one === name) ?? inList] ??= message;
  }
  return { ok: false, errors };
}

/** One setting's change, as text. `from` is absent when it was first entered. */
export interface TherapyFieldChange {
  label: string;
  from?: string;
  to: string;
  /** Empty where `to` names its own. */
  unit: string;
}

function showStretches(stretches: RatioStretch[]): string {
  const shown = stretches.map((one) => `${formatAmount(one.carbRatio)} g/U at ${formatHours(one)}`);
  return shown.join(', ') || 'none';
}

/** The fields of `after` that differ from `before`. */
export function listChanges(
  before: Partial<TherapySettings>,
  after: Partial<TherapySettings>,
  unit: GlucoseUnit,
): TherapyFieldChange[] {
  const changes = NAMES.flatMap((name) => {
    const [from, to] = [before[name], after[name]];
    if (to === undefined || to === from) return [];
    const { show } = FIELDS[name];
    // 75 and 76 mg/dL are both 4.2 mmol/L, so such a change is given in mg/dL.
    const shownIn = from !== undefined && show(from, unit) === show(to, unit) ? 'mg/dL' : unit;
    return {
      ...therapyLabel(name, shownIn),
      from: from === undefined ? undefined : show(from, shownIn),
      to: show(to, shownIn),
    };
  });
  const [from = [], to = from] = [before.carbRatioByTime, after.carbRatioByTime];
  if (isSame(from, to)) return changes;
  const label = 'Carb ratio by time of day';
  return [...changes, { label, from: showStretches(from), to: showStretches(to), unit: '' }];
}

export function describeChanges(
  before: TherapySettings,
  after: TherapySettings,
  unit: GlucoseUnit,
): string[] {
  return listChanges(before, after, unit).map(
    (change) =>
      `${change.label} changed from ${change.from} to ${change.to} ${change.unit}`.trim() + '.',
  );
}
