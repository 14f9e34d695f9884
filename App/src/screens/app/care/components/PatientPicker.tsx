import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { mostUrgent } from '@/components/concerns/concern';
import { choiceProps } from '@/components/fields/choice';
import { Caption, Strong } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import { patientConcerns } from '../hooks/useCareConcerns';
import { useOverviews } from '../hooks/useOverviews';

/** Each name carries that patient's most urgent alert, so that picking one hides none of another. */
export function PatientPicker(): ReactNode {
  const { care, alerts } = useCaregiver();
  const selectedId = useStore(care.state, (state) => state.selectedId);
  const alertsState = useStore(alerts.state);
  const patients = useOverviews();
  const nowMs = useNow();
  const cramped = useCramped();
  if (patients.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Patient" className="flex-row flex-wrap gap-2">
      {patients.map(({ summary, label }) => {
        const selected = summary.id === selectedId;
        const urgent = mostUrgent(patientConcerns(summary, alertsState, nowMs));
        return (
          <Pressable
            key={summary.id}
            {...choiceProps('radio', selected, () => care.select(summary.id))}
            className={cn(
              'min-h-11 grow justify-center rounded-3xl border-2 bg-surface px-4 py-2 active:opacity-70',
              cramped ? 'basis-full' : 'basis-2/5',
              selected ? 'border-accent' : 'border-transparent',
            )}
          >
            <Strong tone={selected ? 'accent' : 'default'}>{label}</Strong>
            <Caption tone={urgent?.tone ?? 'muted'} className={urgent && 'font-medium'}>
              {urgent?.title ?? 'No alerts'}
            </Caption>
          </Pressable>
        );
      })}
    </View>
  );
}
