import {
  formatGlucose,
  formatUnits,
  GLUCOSE_FRESH_MS,
  isBlank,
  type BolusForm,
  type Proposal,
  type Review,
} from '@companion/core';
import { useState } from 'react';
import { useGlucoseUnit, usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';

const ENTRY_FIELDS = ['carbs', 'glucose', 'dose'] as const;
type EntryField = (typeof ENTRY_FIELDS)[number];

/** What a valid amount passes through as it is typed: ".", "0", "0.0". */
const UNFINISHED = /^0?[.,]?0?$/;

interface FieldBinding {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

export interface BolusEntry {
  /** Absent while carbs or glucose cannot be read. */
  proposal?: Proposal;
  /** The age of the reading in the glucose field, until the patient types there. */
  readingAgeMs?: number;
  /** A typed glucose grew old and was cleared, and neither it nor a dose has been typed since. */
  glucoseCleared: boolean;
  /** The patient has typed something. */
  edited: boolean;
  field(name: EntryField): FieldBinding;
  /** The dose on screen, ready to confirm, or else the first field that is wrong. */
  review(): Review | EntryField | undefined;
  /** Lets a dose that was not typed follow the suggestion again. */
  release(): void;
}

/** The three fields of the bolus form. Core does the reading and the checking. */
export function useBolusEntry(retryOf?: string): BolusEntry {
  const { calculator } = usePatient();
  const { boluses, nowMs } = usePumpNow();
  const unit = useGlucoseUnit();
  const [typed, setTyped] = useState<Partial<Record<EntryField, string>>>({});
  // The filled-in dose as it was when the patient reached for it. It must not change under a finger.
  const [heldU, setHeldU] = useState<number>();
  const [focused, setFocused] = useState<EntryField>();
  const [submitted, setSubmitted] = useState(false);

  const [glucoseTypedAtMs, setGlucoseTypedAtMs] = useState(nowMs);
  const [glucoseCleared, setGlucoseCleared] = useState(false);
  // A form left open must not correct for a value from long ago, nor keep the dose typed for it.
  if (typed.glucose !== undefined && nowMs - glucoseTypedAtMs > GLUCOSE_FRESH_MS) {
    setTyped({ carbs: typed.carbs });
    setGlucoseCleared(!isBlank(typed.glucose));
    setHeldU(undefined);
  }

  const earlierCarbsG = boluses.find(({ id }) => id === retryOf)?.bolus.carbsG;
  const carbs = typed.carbs ?? String(earlierCarbsG ?? '');
  const form: BolusForm = { carbs, glucose: typed.glucose, retryOf };
  const proposed = calculator.propose(form);
  const proposal = proposed.ok ? proposed.value : undefined;
  const unfed = calculator.propose({ carbs: '' });
  const reading = typed.glucose === undefined && unfed.ok ? unfed.value : undefined;
  if (proposal?.prefillU === undefined && heldU !== undefined) setHeldU(undefined);
  const filledU = heldU ?? proposal?.prefillU;

  const texts: Record<EntryField, string> = {
    carbs,
    glucose:
      typed.glucose ??
      (reading?.glucoseMgdl === undefined ? '' : formatGlucose(reading.glucoseMgdl, unit)),
    dose: typed.dose ?? (filledU === undefined ? '' : formatUnits(filledU)),
  };
  const checked = calculator.review(form, texts.dose);

  function shownError(name: EntryField): string | undefined {
    const text = texts[name];
    // Nearly every glucose value begins with digits that are out of range.
    const typing = focused === name && (name === 'glucose' || UNFINISHED.test(text.trim()));
    if (checked.ok || (!submitted && (typing || isBlank(text)))) return undefined;
    return checked.errors[name];
  }

  return {
    proposal,
    readingAgeMs: reading?.glucoseAgeMs,
    glucoseCleared,
    edited: Object.values(typed).some((text) => !isBlank(text)),
    release: () => setHeldU(undefined),

    field: (name) => ({
      value: texts[name],
      error: shownError(name),
      onChangeText(text) {
        setTyped((before) => ({ ...before, [name]: text }));
        if (name === 'glucose') setGlucoseTypedAtMs(nowMs);
        if (name !== 'carbs') setGlucoseCleared(false);
        setHeldU(undefined);
        setSubmitted(false);
      },
      onFocus() {
        setFocused(name);
        if (name === 'dose') setHeldU(filledU);
      },
      onBlur: () => setFocused(undefined),
    }),

    review() {
      const reviewed = calculator.review(form, texts.dose);
      setSubmitted(!reviewed.ok);
      if (!reviewed.ok) return ENTRY_FIELDS.find((name) => reviewed.errors[name]);
      setFocused(undefined);
      return reviewed.value;
    },
  };
}
