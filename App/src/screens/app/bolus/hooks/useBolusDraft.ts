import { isBlank, type BolusDraft, type BolusField, type DraftView } from '@companion/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { usePatient, useRecordChanges } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';

/** What a valid amount passes through as it is typed: ".", "0", "0.0". */
const UNFINISHED = /^0?[.,]?0?$/;

export interface FieldBinding {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

export interface BolusEntry {
  draft: BolusDraft;
  view: DraftView;
  field(name: BolusField): FieldBinding;
  /** Why the last tap on a button did not act, until something is typed. */
  refusal?: string;
  /** Shows a refusal, and with it the error of every field, even one that is still empty. */
  refuse(message?: string): void;
  clearRefusal(): void;
}

/** Core's draft of a bolus, kept current, and when each of its errors is shown. */
export function useBolusDraft(retryOf?: string): BolusEntry {
  const { calculator } = usePatient();
  const [draft] = useState(() => calculator.openDraft(retryOf));
  const [focused, setFocused] = useState<BolusField>();
  const [refused, setRefused] = useState<{ message?: string }>();
  useStore(draft.state);
  useRecordChanges('carb', 'glucose');
  usePumpNow();
  const view = draft.view();

  function shownError(name: BolusField): string | undefined {
    const text = view.texts[name];
    // Nearly every glucose value begins with digits that are out of range.
    const isTyping = focused === name && (name === 'glucose' || UNFINISHED.test(text.trim()));
    return refused || !(isTyping || isBlank(text)) ? view.errors[name] : undefined;
  }

  return {
    draft,
    view,
    refusal: refused?.message,
    refuse: (message) => setRefused({ message }),
    clearRefusal: () => setRefused(undefined),
    field: (name) => ({
      value: view.texts[name],
      error: shownError(name),
      onChangeText(text) {
        draft.type(name, text);
        setRefused(undefined);
      },
      onFocus: () => setFocused(name),
      onBlur: () => setFocused(undefined),
    }),
  };
}
