import { formatReadingWithUnit, type LinkedPatient } from '@companion/core';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { mostUrgent } from '@/components/concerns/concern';
import { choiceProps } from '@/components/fields/choice';
import { Body, Caption } from '@/components/Text';
import { useCaregiver, useGlucoseUnit } from '@/stores/engine';
import { useStatus } from '@/stores/status';
import { usePatientConcerns } from '../hooks/useCareConcerns';

/** It carries that patient's most urgent alert, so that picking one hides none of another. */
function PatientChoice({ patient }: { patient: LinkedPatient }): ReactNode {
  const { care } = useCaregiver();
  const selected = useStore(care.state, (state) => state.selectedId === patient.id);
  const urgent = mostUrgent(usePatientConcerns(patient));
  const reading = useStatus(patient.id)?.glucose;
  const unit = useGlucoseUnit();
  const glucose = reading?.isCurrent
    ? `${formatReadingWithUnit(reading.valueMgdl, unit)}${reading.flag ? ', may be wrong' : ''}`
    : 'No recent reading';
  return (
    <Pressable
      {...choiceProps('radio', selected, () => care.select(patient.id))}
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
        {care.labelOf(patient.id)}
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
}

export function PatientPicker(): ReactNode {
  const { patients } = useStore(useCaregiver().care.state);
  return (
    <View role="radiogroup" aria-label="Patient" className="flex-row flex-wrap gap-2">
      {patients.map((patient) => (
        <PatientChoice key={patient.id} patient={patient} />
      ))}
    </View>
  );
}
