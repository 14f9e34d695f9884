import { formatReading } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { mostUrgent } from '@/components/concerns/concern';
import { choiceProps } from '@/components/fields/choice';
import { describeReading } from '@/components/glucose/describe-reading';
import { Body, Caption } from '@/components/Text';
import { useNow } from '@/lib/useNow';
import { useCaregiver, useGlucoseUnit } from '@/stores/engine';
import { patientConcerns } from '../hooks/useCareConcerns';
import { useOverviews } from '../hooks/useOverviews';

/** Each name carries that patient's most urgent alert, so that picking one hides none of another. */
export function PatientPicker(): ReactNode {
  const { care, alerts } = useCaregiver();
  const selectedId = useStore(care.state, (state) => state.selectedId);
  const alertsState = useStore(alerts.state);
  const patients = useOverviews();
  const nowMs = useNow();
  const unit = useGlucoseUnit();
  if (patients.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Patient" className="flex-row flex-wrap gap-2">
      {patients.map(({ summary, label, latest }) => {
        const selected = summary.id === selectedId;
        const urgent = mostUrgent(patientConcerns(summary, alertsState, nowMs));
        const glucose =
          latest && !describeReading(latest).old
            ? `${formatReading(latest.reading.valueMgdl, unit)} ${unit}`
            : 'No recent reading';
        return (
          <Pressable
            key={summary.id}
            {...choiceProps('radio', selected, () => care.select(summary.id))}
            className={cn(
              'min-h-11 max-w-full grow justify-center rounded-3xl border-2 bg-surface px-4 py-1.5 active:opacity-70',
              selected ? 'border-accent' : 'border-transparent',
            )}
          >
            <Body
              tone={selected ? 'accent' : 'default'}
              maxFontSizeMultiplier={1.3}
              className="font-medium text-sm web:text-[min(0.875rem,18px)]"
            >
              {label}
            </Body>
            <Caption
              tone={urgent?.tone ?? 'muted'}
              maxFontSizeMultiplier={1.3}
              className={cn('web:text-[min(0.875rem,18px)]', urgent && 'font-medium')}
            >
              {urgent?.title ?? glucose}
            </Caption>
          </Pressable>
        );
      })}
    </View>
  );
}
