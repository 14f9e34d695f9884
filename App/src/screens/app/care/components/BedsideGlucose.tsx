import { formatReading, formatUnits } from '@companion/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { describeReading } from '@/components/glucose/describe-reading';
import { GlucoseDisplay, NO_VALUE } from '@/components/GlucoseDisplay';
import { Body, Strong, Title } from '@/components/Text';
import { formatAge } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useCaregiver, useGlucoseUnit } from '@/stores/engine';
import { patientConcerns } from '../hooks/useCareConcerns';
import type { LinkedPatient } from '../hooks/useOverviews';

const PADDING_PT = 32;

interface BedsideGlucoseProps {
  patient: LinkedPatient;
  /** How many patients share the screen. */
  count: number;
}

/** One patient's number, to be read from a pillow. It is dim until something is wrong. */
export function BedsideGlucose({ patient, count }: BedsideGlucoseProps): ReactNode {
  const { summary, label, latest, insulin } = patient;
  const { width, height } = useWindowDimensions();
  const unit = useGlucoseUnit();
  const concerns = patientConcerns(summary, useStore(useCaregiver().alerts.state), useNow());
  const { old, tone, trend, status } = describeReading(latest);
  return (
    <View testID="bedside" className="items-center gap-1">
      <Body role="heading" tone="muted" className="text-center font-medium text-lg">
        {label}
        {latest?.reading.simulated && ' · Simulated'}
      </Body>
      <GlucoseDisplay
        value={latest ? formatReading(latest.reading.valueMgdl, unit) : NO_VALUE}
        trend={trend}
        tone={tone === 'default' ? 'muted' : tone}
        maxSize={height / (2 + count * 1.5) / (old ? 2 : 1)}
        maxWidth={width - PADDING_PT}
        className={tone === 'warning' || tone === 'caution' ? undefined : 'opacity-70'}
      />
      <Body tone="muted" className="text-center">
        {latest ? `${unit} · ${formatAge(latest.ageMs)}` : 'No reading yet'}
        {insulin && !old && ` · ${formatUnits(insulin.activeU)}\u00a0U active`}
      </Body>
      {old && status && (
        <Title role="alert" tone={status.tone}>
          {status.label}
        </Title>
      )}
      {concerns.map((concern) => (
        <Strong key={concern.id} tone={concern.tone} className="text-center text-lg">
          {concern.title}
        </Strong>
      ))}
    </View>
  );
}
