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
  refuse(message?: string): void;
  /** Shows the error of every field, even one that is still empty, until something is typed. */
  showAllErrors(): void;
}

/** Core's draft of a bolus, kept current, and when each of its errors is shown. */
export function useBolusDraft(retryOf?: string): BolusEntry {
  const { calculator } = usePatient();
  const [draft] = useState(() => calculator.openDraft(retryOf));
  const [focused, setFocused] = useState<BolusField>();
  const [refusal, setRefusal] = useState<string>();
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  useStore(draft.state);
  useRecordChanges('carb', 'glucose');
  usePumpNow();
  const view = draft.view();

  function shownError(name: BolusField): string | undefined {
    const text = view.texts[name];
    // Nearly every glucose value begins with digits that are out of range.
    const isTyping = focused === name && (name === 'glucose' || UNFINISHED.test(text.trim()));
    return showsAllErrors || !(isTyping || isBlank(text)) ? view.errors[name] : undefined;
  }

  return {
    draft,
    view,
    refusal,
    refuse: setRefusal,
    showAllErrors: () => setShowsAllErrors(true),
    field: (name) => ({
      value: view.texts[name],
      error: shownError(name),
      onChangeText(text) {
        draft.type(name, text);
        setRefusal(undefined);
        setShowsAllErrors(false);
      },
      onFocus: () => setFocused(name),
      onBlur: () => setFocused(undefined),
    }),
  };
}
