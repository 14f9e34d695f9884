import { isBlank, type BolusDraft, type BolusField, type DraftView } from '@companion/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useForm, type FieldBinding, type Form } from '@/lib/useForm';
import { usePatient, useRecordChanges } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';

/** What a valid amount passes through as it is typed: ".", "0", "0.0". */
const UNFINISHED = /^0?[.,]?0?$/;

export interface BolusEntry {
  draft: BolusDraft;
  view: DraftView;
  /** Why the last tap on a button did not act, until something is typed. */
  form: Pick<Form<BolusField>, 'errors' | 'report' | 'clearErrors'>;
  field: (name: BolusField) => FieldBinding & { onFocus: () => void; onBlur: () => void };
}

/** Core's draft of a bolus, kept current, and when each of its errors is shown. */
export function useBolusDraft(retryOf?: string): BolusEntry {
  const { calculator } = usePatient();
  const [draft] = useState(() => calculator.openDraft(retryOf));
  const [focused, setFocused] = useState<BolusField>();
  useStore(draft.state);
  useRecordChanges('carb', 'glucose');
  usePumpNow();
  const view = draft.view();
  const form = useForm(view.texts);

  const field: BolusEntry['field'] = (name) => {
    const text = view.texts[name];
    // Nearly every glucose value begins with digits that are out of range.
    const isTyping = focused === name && (name === 'glucose' || UNFINISHED.test(text.trim()));
    return {
      ...form.field(name),
      error: form.errors[name] || !(isTyping || isBlank(text)) ? view.errors[name] : undefined,
      onChangeText(typed) {
        draft.type(name, typed);
        form.clearErrors();
      },
      onFocus: () => setFocused(name),
      onBlur: () => setFocused(undefined),
    };
  };
  return { draft, view, form, field };
}
