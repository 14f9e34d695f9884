import { recordMs, type ExerciseEntry, type RecordOf } from '@companion/core';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldMessage } from '@/components/fields/Field';
import { Segmented } from '@/components/fields/Segmented';
import { NumberField } from '@/components/fields/TextField';
import { useSheetGuard } from '@/components/overlays/Sheet';
import { useNow } from '@/lib/useNow';
import { clock } from '@/services/clock.service';
import { usePatient } from '@/stores/engine';
import { INTENSITIES } from '../../history/describe-event';

export type LogEntry = RecordOf<'carb' | 'exercise'>;

interface Draft {
  type: LogEntry['type'];
  grams: string;
  minutes: string;
  intensity: ExerciseEntry['intensity'];
  /** Absent until it is changed: the entry is then timed when it is saved. */
  atMs?: number;
}

const BLANK: Draft = { type: 'carb', grams: '', minutes: '', intensity: 'mid' };

const TYPES = [
  { value: 'carb', label: 'Carbs' },
  { value: 'exercise', label: 'Exercise' },
] as const;

const LEVELS = (['low', 'mid', 'high'] as const).map((value) => {
  return { value, label: INTENSITIES[value] };
});

function draftOf(entry: LogEntry | undefined): Draft {
  if (!entry) return BLANK;
  const timed = { ...BLANK, type: entry.type, atMs: recordMs(entry) };
  return entry.type === 'carb'
    ? { ...timed, grams: String(entry.data.grams) }
    : { ...timed, minutes: String(entry.data.minutes), intensity: entry.data.intensity };
}

interface EntryFormProps {
  /** The entry to edit. Without one the form adds entries, and clears itself after each. */
  entry?: LogEntry;
  onSaved: (saved: Pick<LogEntry, 'type' | 'id'>) => void;
}

export function EntryForm({ entry, onSaved }: EntryFormProps): ReactNode {
  const { log } = usePatient();
  const nowMs = useNow();
  const [initial] = useState(() => draftOf(entry));
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<keyof Draft | 'form', string>>>({});
  // A second tap can come before the render that clears the form.
  const savedDraft = useRef<Draft>(undefined);
  const unsaved = entry
    ? JSON.stringify(draft) !== JSON.stringify(initial)
    : draft.grams + draft.minutes !== '';
  useSheetGuard(unsaved);

  function change(changed: Partial<Draft>): void {
    setDraft((before) => ({ ...before, ...changed }));
    setErrors({});
  }

  function save(): void {
    if (savedDraft.current === draft) return;
    const { type } = draft;
    const form = { ...draft, atMs: draft.atMs ?? clock.wallMs() };
    const outcome =
      type === 'carb' ? log.saveCarbs(form, entry?.id) : log.saveExercise(form, entry?.id);
    if (!outcome.ok) return setErrors(outcome.errors);
    savedDraft.current = draft;
    change({ [type === 'carb' ? 'grams' : 'minutes']: '', atMs: undefined });
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility('Saved');
    onSaved({ type, id: outcome.value });
  }

  return (
    <>
      {!entry && (
        <Segmented
          hideLabel
          label="Type of entry"
          options={TYPES}
          value={draft.type}
          onChange={(type) => change({ type })}
        />
      )}
      {draft.type === 'carb' ? (
        <NumberField
          label="Carbs"
          unit="g"
          hint="Logging gives no insulin. A bolus logs its own carbs."
          value={draft.grams}
          error={errors.grams}
          onChangeText={(grams) => change({ grams })}
          onSubmitEditing={save}
        />
      ) : (
        <>
          <NumberField
            label="Duration"
            unit="min"
            inputMode="numeric"
            value={draft.minutes}
            error={errors.minutes}
            onChangeText={(minutes) => change({ minutes })}
            onSubmitEditing={save}
          />
          <Segmented
            label="Intensity"
            options={LEVELS}
            value={draft.intensity}
            onChange={(intensity) => change({ intensity })}
          />
        </>
      )}
      <DateTimeField
        mode="datetime"
        label={draft.type === 'carb' ? 'Time' : 'Start time'}
        valueMs={draft.atMs ?? nowMs}
        error={errors.atMs}
        onChange={(atMs) => change({ atMs })}
      />
      <FieldMessage error={errors.form} />
      <Button label="Save" onPress={save} />
    </>
  );
}
