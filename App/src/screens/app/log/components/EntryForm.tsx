import {
  formatAmount,
  formatUnits,
  isBlank,
  recordMs,
  type ExerciseEntry,
  type FormOutcome,
  type Injection,
  type LogType,
  type RecordOf,
} from '@companion/core';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Segmented } from '@/components/fields/Segmented';
import { NumberField } from '@/components/fields/TextField';
import { useSheetGuard } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/Toast';
import { Refusal } from '@/components/Refusal';
import { useNow } from '@/lib/useNow';
import { clock } from '@/services/clock.service';
import { usePatient } from '@/stores/engine';
import { INTENSITIES } from '../../history/describe-event';
import { ConfirmInjection } from './ConfirmInjection';

export type LogEntry = RecordOf<LogType>;

/** Each kind keeps its own amount, so grams can never be saved as units of insulin. */
interface Draft {
  type: LogType;
  grams: string;
  minutes: string;
  dose: string;
  intensity: ExerciseEntry['intensity'];
  /** Absent until it is changed: the entry is then timed when it is saved. */
  atMs?: number;
}

const BLANK: Draft = { type: 'carb', grams: '', minutes: '', dose: '', intensity: 'mid' };

const KINDS = {
  carb: {
    name: 'Carbs',
    amount: 'grams',
    label: 'Carbs',
    unit: 'g',
    hint: 'This gives no insulin. Bolus will offer this meal.',
  },
  exercise: {
    name: 'Exercise',
    amount: 'minutes',
    label: 'Duration',
    unit: 'min',
    inputMode: 'numeric',
  },
  injection: {
    name: 'Injection',
    amount: 'dose',
    label: 'Insulin injected',
    unit: 'U',
    hint: 'Only rapid-acting insulin, by pen or syringe. Don’t log long-acting insulin here.',
  },
} as const;

const TYPES = (['carb', 'exercise', 'injection'] as const).map((value) => {
  return { value, label: KINDS[value].name };
});

const LEVELS = (['low', 'mid', 'high'] as const).map((value) => {
  return { value, label: INTENSITIES[value] };
});

function draftOf(entry: LogEntry): Draft {
  const timed = { ...BLANK, type: entry.type, atMs: recordMs(entry) };
  switch (entry.type) {
    case 'carb':
      return { ...timed, grams: formatAmount(entry.data.grams) };
    case 'exercise':
      return { ...timed, minutes: String(entry.data.minutes), intensity: entry.data.intensity };
    case 'injection':
      return { ...timed, dose: formatUnits(entry.data.doseU) };
  }
}

interface EntryFormProps {
  /** The entry to edit. Without one the form adds an entry. */
  entry?: LogEntry;
  /** The caller closes the form, which saves only once. */
  onSaved: () => void;
}

export function EntryForm({ entry, onSaved }: EntryFormProps): ReactNode {
  const { log } = usePatient();
  const nowMs = useNow();
  const [initial] = useState(() => (entry ? draftOf(entry) : BLANK));
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<keyof Draft | 'form', string>>>({});
  const [confirming, setConfirming] = useState<Injection>();
  // A second tap or Enter can come before the render that closes the form.
  const isSaved = useRef(false);
  const { name, amount, ...field } = KINDS[draft.type];
  useSheetGuard(
    entry
      ? JSON.stringify(draft) !== JSON.stringify(initial)
      : !isBlank(draft.grams + draft.minutes + draft.dose),
  );

  function change(changed: Partial<Draft>): void {
    setDraft((before) => ({ ...before, ...changed }));
    setErrors({});
  }

  function saveOnce(write: () => FormOutcome<string, keyof Draft>): void {
    if (isSaved.current) return;
    const outcome = write();
    setConfirming(undefined);
    if (!outcome.ok) return setErrors(outcome.errors);
    isSaved.current = true;
    showToast(`${name} saved`);
    onSaved();
  }

  function submit(): void {
    const form = { ...draft, atMs: draft.atMs ?? clock.wallMs() };
    Keyboard.dismiss();
    if (draft.type === 'carb') return saveOnce(() => log.saveCarbs(form, entry?.id));
    if (draft.type === 'exercise') return saveOnce(() => log.saveExercise(form, entry?.id));
    const reviewed = log.reviewInjection(form, entry?.id);
    if (reviewed.ok) setConfirming(reviewed.value);
    else setErrors(reviewed.errors);
  }

  /** With the time that was read back, however long the question stood. */
  function saveInjection({ takenAt }: Injection): void {
    saveOnce(() => log.saveInjection({ ...draft, atMs: Date.parse(takenAt) }, entry?.id));
  }

  return (
    <>
      {!entry && (
        <Segmented
          hideLabel
          label="Type of entry"
          options={TYPES}
          value={draft.type}
          onChange={(chosen) => change({ type: chosen })}
        />
      )}
      <NumberField
        key={draft.type}
        large
        {...field}
        value={draft[amount]}
        error={errors[amount]}
        onChangeText={(text) => change({ [amount]: text })}
        onSubmitEditing={submit}
      />
      {draft.type === 'exercise' && (
        <Segmented
          label="Intensity"
          options={LEVELS}
          value={draft.intensity}
          onChange={(intensity) => change({ intensity })}
        />
      )}
      <DateTimeField
        mode="datetime"
        label={draft.type === 'exercise' ? 'Start time' : 'Time'}
        valueMs={draft.atMs ?? nowMs}
        error={errors.atMs}
        onChange={(atMs) => change({ atMs })}
      />
      <Refusal message={errors.form} />
      <Button label={draft.type === 'injection' ? 'Review injection' : 'Save'} onPress={submit} />
      {confirming && (
        <ConfirmInjection
          injection={confirming}
          before={entry?.type === 'injection' ? entry.data : undefined}
          onConfirm={() => saveInjection(confirming)}
          onCancel={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
