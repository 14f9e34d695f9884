import { toIso } from './time';
import { settingsFieldSchema, type SettingsBody, type SettingsField } from './wire';

const SETTINGS_FIELDS = settingsFieldSchema.options;

export function fieldChangedMs(settings: SettingsBody, field: SettingsField): number {
  return Date.parse(settings.fieldsUpdatedAt?.[field] ?? settings.updatedAt);
}

/** Settings made of one value and one time for each field. A field with no value is left out. */
export function settingsFrom(
  pick: (field: SettingsField) => [value: SettingsBody[SettingsField], changedMs: number],
): SettingsBody {
  const fields = SETTINGS_FIELDS.map((field) => [field, ...pick(field)] as const).filter(
    ([, value]) => value !== undefined,
  );
  return {
    ...Object.fromEntries(fields.map(([field, value]) => [field, value])),
    updatedAt: toIso(Math.max(...fields.map(([, , changedMs]) => changedMs))),
    fieldsUpdatedAt: Object.fromEntries(fields.map(([field, , atMs]) => [field, toIso(atMs)])),
  } as SettingsBody;
}

/**
 * Gives each field its latest value, on phone and server alike (S10). On a tie `preferred` stands.
 * No field is given up for none.
 */
export function mergeSettings(preferred: SettingsBody, other: SettingsBody): SettingsBody {
  const changedMs = (settings: SettingsBody, field: SettingsField): number =>
    settings[field] === undefined ? -Infinity : fieldChangedMs(settings, field);
  const latest = (...fields: SettingsField[]): [SettingsBody, number] => {
    const [preferredMs = 0, otherMs = 0] = [preferred, other].map((settings) =>
      Math.max(...fields.map((field) => changedMs(settings, field))),
    );
    return otherMs > preferredMs ? [other, otherMs] : [preferred, preferredMs];
  };
  const { targetLow = 0 } = latest('targetLow')[0];
  const { targetHigh = Infinity } = latest('targetHigh')[0];

  return settingsFrom((field) => {
    // Targets from two phones can cross. Both then come from the phone that changed one last.
    const crossed = targetLow >= targetHigh && (field === 'targetLow' || field === 'targetHigh');
    const [source, atMs] = crossed ? latest('targetLow', 'targetHigh') : latest(field);
    return [source[field], atMs];
  });
}
